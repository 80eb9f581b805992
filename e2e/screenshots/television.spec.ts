import { expectFocus, pressKeys, saveScreenshot, selectControl, test, waitForPlayback } from "../harness";
import { TELEVISION_TOURS, waitForScreen } from "../harness/television-tours";

for (const [tourName, runTour] of Object.entries(TELEVISION_TOURS)) {
  test(`television ${tourName}`, async ({ server, openApp }) => {
    const page = await openApp("/", { device: "tv" });
    await runTour({
      page,
      server,
      async visit(name, text) {
        await waitForScreen(page, text);
        await saveScreenshot(page, name);
      },
    });
  });
}

test("television rail", async ({ openApp }) => {
  const page = await openApp("/", { device: "tv" });
  await selectControl(page, "Movies", "tab");
  await expectFocus(page, /^The Last Lampkeeper/);
  await pressKeys(page, "ArrowLeft", "ArrowDown");
  await saveScreenshot(page, "rail");
});

test("television episode", async ({ server, openApp }) => {
  const { nextItem } = await server.findItem("series", "Polar Station");
  const page = await openApp(`/watch/${nextItem.id}`, { device: "tv" });
  await waitForPlayback(page);
  await page.keyboard.press("Space");
  await expectFocus(page, "Position");
  await pressKeys(page, "ArrowUp", "ArrowRight", "ArrowRight");
  await saveScreenshot(page, "episode-paused");
});

test("approving a television's code", async ({ openApp }) => {
  const page = await openApp("/more");
  await page.getByRole("button", { name: "Sign in a TV" }).click();
  await page.getByRole("textbox", { name: "Code on the TV" }).fill("482 913");
  await saveScreenshot(page, "sign-in-tv");
});
