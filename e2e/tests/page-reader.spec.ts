import { scanFiles } from "@mantel/server/test/scanned-library";
import { expect, failRequests, refuseRequests, test } from "../harness";
import { dragMouse, setSlider, tapPage } from "../harness/reader";

const getPage = (page, pageNumber) =>
  page.getByRole("img", { name: new RegExp(`^Page ${pageNumber}(\\.|$)`) });

async function openItem({ server, openApp }, kind, title, options = {}) {
  const item = await server.findItem(kind, title);
  const page = await openApp(`/read/${item.id}`, options);
  await expect(getPage(page, 1)).toBeInViewport();
  return { item, page };
}

test("a comic turns by swipe and tap in either direction, and saves its page on exit", async ({
  server,
  openApp,
}) => {
  const { item, page } = await openItem({ server, openApp }, "comic", "Inspector Moth #1");
  await dragMouse(page, [350, 400], [40, 400]);
  await expect(getPage(page, 2)).toBeInViewport();

  await tapPage(page, "center");
  await page.getByRole("button", { name: "Reading settings" }).click();
  await page.getByRole("radio", { name: "Right to left" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await tapPage(page, "left");
  await expect(getPage(page, 3)).toBeInViewport();

  await tapPage(page, "center");
  await page.getByRole("button", { name: "Back" }).click();
  await expect
    .poll(async () => (await server.admin.get(`/api/progress/${item.id}`)).body)
    .toMatchObject({ locator: "2", percent: 25 });
});

test("a page that failed loads after a turn away and back", async ({ page, server, openApp }) => {
  const endFault = await failRequests(page, /\/pages\/\d+$/);
  await openItem({ server, openApp }, "ebook", "An Atlas of Ferns");
  await expect(getPage(page, 1)).toContainText("This page didn’t load");
  await endFault();

  await dragMouse(page, [350, 400], [40, 400]);
  await expect(getPage(page, 2)).toBeInViewport();
  await dragMouse(page, [40, 400], [350, 400]);

  await expect(getPage(page, 1).locator("img").last()).not.toHaveJSProperty("naturalWidth", 0);
});

test("a cached comic opens offline, and its last page offers the next issue", async ({ server, openApp }) => {
  const { page } = await openItem({ server, openApp }, "comic", "Inspector Moth #1");
  await expect(getPage(page, 1).locator("img").last()).toHaveAttribute("src", /^blob:/);

  await refuseRequests(page);
  await page.reload();
  await expect(getPage(page, 1)).toBeInViewport();
  await setSlider(page, "Page", 1);

  await expect(getPage(page, 12).locator("img").last()).not.toHaveJSProperty("naturalWidth", 0);
  await expect(page.getByRole("button", { name: "Next: Inspector Moth #2" })).toBeVisible();
});

test("a zoomed PDF page loads at a higher resolution, paged and scrolling", async ({ server, openApp }) => {
  const { page } = await openItem({ server, openApp }, "ebook", "An Atlas of Ferns");
  const measureZoomedPage = () =>
    getPage(page, 1).evaluate((element) => ({
      isEnlarged: element.getBoundingClientRect().width > 2 * innerWidth,
      pixelWidth: Math.max(...[...element.querySelectorAll("img")].map(({ naturalWidth }) => naturalWidth)),
    }));

  await expect.poll(measureZoomedPage).toEqual({ isEnlarged: false, pixelWidth: 400 });
  await page.mouse.dblclick(195, 400, { delay: 40 });
  await expect.poll(measureZoomedPage).toEqual({ isEnlarged: true, pixelWidth: 1200 });

  await page.getByRole("button", { name: "Reading settings" }).click();
  await page.getByRole("radio", { name: "Scroll" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.mouse.dblclick(195, 300, { delay: 40 });
  await expect.poll(measureZoomedPage).toEqual({ isEnlarged: true, pixelWidth: 1200 });
});

test("a damaged file says so and offers Back", async ({ server, openApp }) => {
  const library = await scanFiles(server, "comics", { "Damaged.cbz": "not an archive" });

  const page = await openApp(`/read/${(await library.getItemOfFile("Damaged.cbz")).id}`);

  await expect(page.getByRole("heading", { name: "This file can’t be opened" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Back" })).toBeVisible();
});

test("the photo viewer swipes to the next photo, and closes on a swipe down", async ({ server, openApp }) => {
  const gallery = await server.findItem("gallery", "Summer in the North");
  const { photos } = (await server.admin.get(`/api/items/${gallery.id}/photos`)).body;
  const page = await openApp(`/gallery/${gallery.id}`);
  await page.getByRole("button", { name: photos[1].title, exact: true }).click();
  await expect(page.getByText(`2 of ${photos.length}`)).toBeVisible();

  await dragMouse(page, [350, 400], [40, 400]);
  await expect(page.getByText(`3 of ${photos.length}`)).toBeVisible();
  await dragMouse(page, [200, 300], [200, 600]);

  await expect(page).toHaveURL(new RegExp(`/gallery/${gallery.id}`));
});

test("a photo that failed offline loads when the server is back", async ({ server, openApp }) => {
  const gallery = await server.findItem("gallery", "Summer in the North");
  const page = await openApp(`/gallery/${gallery.id}`);
  await page.getByTestId("photo-tile").first().waitFor();
  const restoreServer = await refuseRequests(page);
  await page.getByTestId("photo-tile").first().click();
  const failure = page.getByText("This photo will load when you’re back online");
  await expect(failure.first()).toBeAttached();

  await restoreServer();

  await expect(failure).toHaveCount(0);
});

test("the photo viewer's More offers to add the photo to a collection", async ({ server, openApp }) => {
  const gallery = await server.findItem("gallery", "Summer in the North");
  const page = await openApp(`/photos/${gallery.id}`);

  await page.getByRole("button", { name: "More actions" }).click();
  await page.getByRole("button", { name: "Add to collection" }).click();

  await expect(page.getByRole("button", { name: "New collection" })).toBeVisible();
});
