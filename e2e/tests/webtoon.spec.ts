import { expect, refuseRequests, test } from "../harness";
import { tapPage } from "../harness/reader";
import { addWebtoon, chooseScrolling, scrollBy } from "../harness/webtoon";

test.use({ serverContents: "empty" });

const getSlice = (page, partNumber, pageNumber = 1) =>
  page.getByRole("img", { name: `Page ${pageNumber}, part ${partNumber} of` });
const getSliceImage = (page, partNumber) => getSlice(page, partNumber).locator("img").last();
const getTop = async (slice) => (await slice.boundingBox())?.y;
const getProgress = async (server, { id }) => (await server.admin.get(`/api/progress/${id}`)).body;

test("a scrolled strip resumes where the reader stopped, also on another device", async ({
  server,
  openApp,
  openSecondApp,
}) => {
  const webtoon = await addWebtoon(server);
  const page = await openApp(`/read/${webtoon.id}`);
  await chooseScrolling(page);
  await scrollBy(page, 6000);
  await expect(getSlice(page, 11)).toBeInViewport();
  const top = await getTop(getSlice(page, 11));
  await expect
    .poll(() => getProgress(server, webtoon), { timeout: 10_000 })
    .toMatchObject({ locator: expect.stringMatching(/^0\.41/), completed: false });

  await page.reload();
  const tablet = await openSecondApp(`/read/${webtoon.id}`, { device: "tablet" });

  await expect.poll(() => getTop(getSlice(page, 11))).toBeCloseTo(top, -1);
  await expect(getSlice(tablet, 11)).toBeInViewport();
});

test("a cached strip opens offline at its full width, a screen at a time", async ({ server, openApp }) => {
  const page = await openApp(`/read/${(await addWebtoon(server, 6)).id}`);
  await expect(getSliceImage(page, 1)).toHaveAttribute("src", /^blob:/);
  await refuseRequests(page);
  await page.reload();
  await expect(getSlice(page, 1)).toBeInViewport();

  await tapPage(page, "right");

  await expect(getSlice(page, 3)).toBeInViewport();
  await expect(getSliceImage(page, 3)).toHaveJSProperty("naturalWidth", 800);
});

test("a television steps down a strip with the right arrow", async ({ server, openApp }) => {
  const page = await openApp(`/read/${(await addWebtoon(server, 6)).id}`, { device: "tv" });
  await expect(getSlice(page, 1)).toBeInViewport();

  for (let step = 0; step < 3; step++) await page.keyboard.press("ArrowRight");

  await expect(getSlice(page, 3)).toBeInViewport();
  await expect(getSliceImage(page, 3)).toHaveJSProperty("naturalWidth", 800);
});

test("a strip is recognized from its image while the manifest has no sizes", async ({
  page,
  server,
  openApp,
}) => {
  await page.route(/\/reading$/, async (route) => {
    const response = await route.fetch();
    const { pages, ...manifest } = await response.json();
    await route.fulfill({
      response,
      json: { ...manifest, pages: { ...pages, aspectRatio: 0.7, sizes: undefined } },
    });
  });

  await openApp(`/read/${(await addWebtoon(server, 6)).id}`);

  await expect
    .poll(async () => (await getSlice(page, 1).boundingBox()).width)
    .toBe(page.viewportSize().width);
});
