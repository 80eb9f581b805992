import { expect, findUnreachableControls, test } from "../harness";
import { TELEVISION_TOURS, waitForScreen } from "../harness/television-tours";

test.use({ contextOptions: { reducedMotion: "reduce" } });

for (const [tourName, runTour] of Object.entries(TELEVISION_TOURS)) {
  test(`arrow keys reach every control: ${tourName}`, async ({ server, openApp }) => {
    const page = await openApp("/", { device: "tv" });

    await runTour({
      page,
      server,
      async visitScreen(name, text) {
        await waitForScreen(page, text);
        const labels = await findUnreachableControls(page, { includesRail: name === "more" });
        expect.soft(labels, `unreachable on ${name}`).toEqual([]);
      },
    });
  });
}

test("the crawl reports a control that takes no focus", async ({ openApp }) => {
  const page = await openApp("/more", { device: "tv" });
  await page.getByRole("button", { name: "Queue" }).evaluate((button) => (button.tabIndex = -1));

  expect(await findUnreachableControls(page)).toEqual(["Queue"]);
});
