import { expectFocus, pressKeys, saveScreenshot, selectControl, test, waitForPlayback } from "../harness";
import { captureFlow, PHONE_SIZES } from "../harness/flow-variants";
import { TELEVISION_TOURS, waitForScreen } from "../harness/television-tours";

for (const [tourName, runTour] of Object.entries(TELEVISION_TOURS)) {
  test(`television ${tourName}`, async ({ server, openApp }) => {
    const page = await openApp("/", { device: "tv" });
    await runTour({
      page,
      server,
      async visitScreen(name, text) {
        await waitForScreen(page, text);
        await saveScreenshot(page, name);
      },
    });
  });
}

test("television Home follows the focus", async ({ openApp }) => {
  const page = await openApp("/", { device: "tv" });
  await expectFocus(page, /^Salt Meridian/);
  await page.keyboard.press("ArrowRight");
  await saveScreenshot(page, "home-book");
  await page.keyboard.press("ArrowDown");
  await saveScreenshot(page, "home-movies");
  await pressKeys(page, "ArrowLeft", "ArrowLeft");
  await saveScreenshot(page, "home-rail");
});

test("television rail", async ({ openApp }) => {
  const page = await openApp("/", { device: "tv" });
  await selectControl(page, "Movies", "tab");
  await expectFocus(page, /^The Last Lampkeeper/);
  await pressKeys(page, "ArrowLeft", "ArrowDown");
  await saveScreenshot(page, "rail");
});

captureFlow("television episode", ["television", "televisionLongTitles"], async (flow) => {
  const { page, server, startApp, saveImage } = flow;
  await startApp(`/watch/${(await server.findItem("episode", "Midwinter")).id}`);
  await waitForPlayback(page);
  await page.keyboard.press("Space");
  await expectFocus(page, "Position");
  await pressKeys(page, "ArrowUp", "ArrowRight", "ArrowRight");
  await saveImage("episode-paused");
});

captureFlow("approving a television's code", PHONE_SIZES, async ({ page, startApp, saveImage }) => {
  await startApp("/sign-in-tv");
  await page.getByRole("textbox", { name: "Code on the TV" }).fill("482 913");
  await saveImage("sign-in-tv");
  await page.keyboard.press("Enter");
  await page.getByRole("dialog").getByRole("alert").waitFor();
  await saveImage("sign-in-tv-refused");
});
