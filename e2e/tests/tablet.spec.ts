import { expect, pressButton, test, waitForAudio } from "../harness";

const FULL_SCREEN = { width: 1180, height: 820 };
const SPLIT_VIEW = { width: 375, height: 820 };

const getTab = (page, name) => page.getByRole("tablist", { name: "Main" }).getByRole("tab", { name });
const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

test("the sidebar opens and marks each destination", async ({ openApp }) => {
  const page = await openApp("/", { device: "tablet" });
  const names = "Movies Series Music Audiobooks Books Comics Images Collections Requests Settings Search";

  for (const name of names.split(" ")) {
    await getTab(page, new RegExp(`^${name}$`)).click();

    await expect(getHeading(page, name)).toBeVisible();
    await expect(page.getByRole("tab", { selected: true })).toHaveText(name);
  }
});

test("a linked album opens under Music, which leads back to the grid", async ({ openApp, server }) => {
  const album = await server.findItem("album", "Warm Static");
  const page = await openApp(`/album/${album.id}`, { device: "tablet" });
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Music");

  await getTab(page, "Music").click();

  await expect(getHeading(page, "Music")).toBeVisible();
});

test("a resize into split view and back keeps the route, text, position and playback", async ({
  openApp,
}) => {
  const page = await openApp("/library?kind=music", { device: "tablet" });
  await pressButton(page, "Shuffle all music");
  await waitForAudio(page);
  await page.evaluate(() => {
    document.querySelector("audio").onpause = () =>
      (window.wasPaused = !document.querySelector("audio").ended);
  });
  await getTab(page, "Search").click();
  await page.getByRole("searchbox").fill("orchard");
  await getTab(page, "Music").click();
  // Four columns, and short enough for the albums to scroll by a whole row.
  await page.setViewportSize({ width: 1000, height: 600 });
  const cards = page.getByTestId("library-grid").getByTestId("card");
  const getCard = async (index) =>
    page.getByRole("button", { name: await cards.nth(index).getAttribute("aria-label"), exact: true });
  await expect.poll(async () => (await cards.nth(4).boundingBox()).y).toBeGreaterThan(300);
  const [firstRowCard, secondRowCard] = [await getCard(3), await getCard(4)];
  await firstRowCard.hover();
  await page.mouse.wheel(0, 240);
  await expect(firstRowCard).not.toBeInViewport();

  await page.setViewportSize(SPLIT_VIEW);

  await expect(getTab(page, "Library")).toHaveAttribute("aria-selected", "true");
  await expect(secondRowCard).toBeInViewport({ ratio: 0.9 });
  await expect(firstRowCard).not.toBeInViewport();
  await getTab(page, "Search").click();
  await expect(page.getByRole("searchbox")).toHaveValue("orchard");

  await page.setViewportSize(FULL_SCREEN);

  await expect(getHeading(page, "Search")).toBeVisible();
  await expect(page.getByRole("searchbox")).toHaveValue("orchard");
  await expect(page.getByTestId("mini-player").getByRole("button", { name: "Pause" })).toBeVisible();
  expect(await page.evaluate(() => window.wasPaused)).toBeFalsy();
});

test("on a television, Home's title follows the focused card", async ({ openApp }) => {
  const page = await openApp("/", { device: "tv" });
  const title = page.getByTestId("spotlight").getByRole("heading");
  await expect(title).toHaveText("Salt Meridian");
  await expect(page.getByRole("button", { name: /^Salt Meridian/ }).first()).toBeFocused();

  await page.keyboard.press("ArrowRight");

  await expect(title).toHaveText("A Year of Tides");
});
