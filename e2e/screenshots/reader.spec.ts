import { NO_RECORD_TIMESTAMP } from "@mantel/contract/progress";
import { expect, openRoute, pressButton, refuseRequests } from "../harness";
import { ALL_SIZES, captureFlow, PHONE_SIZES } from "../harness/flow-variants";
import { addBook, formatParagraphs, getSection, setSlider, tapPage, waitForBook } from "../harness/reader";
import { captureScreenStates, createItemRoute, REQUEST_STATE_NAMES } from "../harness/screen-states";
import { addWebtoon, chooseScrolling, scrollBy } from "../harness/webtoon";

const LAYOUT_VARIANTS = [...ALL_SIZES, "longTitles"];
const PHOTOS_PATH = /\/photos$/;

const selectOption = (page, name) => page.getByRole("radio", { name, exact: true }).click();

async function openBook({ page, server, startApp }) {
  await startApp(`/read/${(await server.findItem("ebook", "A Year of Tides")).id}?chapterIndex=2`);
  await waitForBook(page);
}

captureFlow("an EPUB", LAYOUT_VARIANTS, async (flow) => {
  const { page, saveImage } = flow;
  await openBook(flow);
  await saveImage("reader");
  await pressButton(page, "Contents");
  await saveImage("reader-contents");
  await pressButton(page, "Close");
  await tapPage(page, "right");
  await saveImage("reader-page");
});

captureFlow("an EPUB's settings and search", [...PHONE_SIZES, "tablet"], async (flow) => {
  const { page, saveImage } = flow;
  await openBook(flow);
  await pressButton(page, "Reading settings");
  await selectOption(page, "Sepia");
  await saveImage("reader-settings");
  await pressButton(page, "Done");
  await saveImage("reader-sepia");
  await pressButton(page, "Search in book");
  await page.getByRole("searchbox").fill("water");
  await expect(page.getByText(/\d matches/)).toBeVisible();
  await saveImage("reader-search");
  await page.getByRole("searchbox").fill("zeppelin");
  await expect(page.getByText(/^Nothing in this book/)).toBeVisible();
  await saveImage("reader-search-empty");
});

captureFlow("an EPUB's links and download", PHONE_SIZES, async ({ page, server, startApp, saveImage }) => {
  const book = await addBook(server, {
    text: `<p>A <a href="notes#one">note</a> and a <a href="https://publisher.invalid/tides">site</a>.</p>`,
    notes: `<p id="one">The tide tables were corrected in 1931.</p>${formatParagraphs("Note ", 3)}`,
  });
  await startApp(`/read/${book.id}`);
  await waitForBook(page);
  await getSection(page).getByText("site").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await saveImage("reader-link");
  await pressButton(page, "Close");
  await getSection(page).getByRole("link", { name: "note" }).click();
  await expect(page.getByText("Back to where you were")).toBeVisible();
  await saveImage("reader-footnote");

  await refuseRequests(page, /\/file$/);
  await openRoute(page, `/read/${(await server.findItem("ebook", "A Year of Tides")).id}`);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await saveImage("reader-download-failed");
});

captureFlow("a comic", LAYOUT_VARIANTS, async ({ page, server, startApp, saveImage }) => {
  await startApp(`/read/${(await server.findItem("comic", "Inspector Moth #2")).id}`);
  await expect(page.getByRole("img", { name: "Page 1" })).toBeVisible();
  await setSlider(page, "Page", 0.6);
  await saveImage("comic");
  await setSlider(page, "Page", 1);
  await saveImage("comic-end");
});

captureFlow("a webtoon", ["phone", "tablet", "television"], async ({ page, server, startApp, saveImage }) => {
  const webtoon = await addWebtoon(server);
  await server.admin.put(`/api/progress/${webtoon.id}`, {
    locator: "0.42",
    percent: 21,
    clientSessionStartedAt: NO_RECORD_TIMESTAMP,
  });
  await startApp(`/read/${webtoon.id}`);
  await expect(page.getByRole("img", { name: "Page 1, part 11 of 25" })).toBeInViewport();
  await saveImage("webtoon");
});

captureFlow("a scrolling webtoon", ["phone", "tablet"], async ({ page, server, startApp, saveImage }) => {
  await startApp(`/read/${(await addWebtoon(server)).id}`);
  await chooseScrolling(page);
  await scrollBy(page, 2300);
  await saveImage("webtoon-scroll");
  await scrollBy(page, 100_000);
  await saveImage("webtoon-end");
});

captureFlow("a PDF", [...PHONE_SIZES, "tablet"], async ({ page, server, startApp, saveImage }) => {
  await startApp(`/read/${(await server.findItem("ebook", "An Atlas of Ferns")).id}?chapterIndex=1`);
  await pressButton(page, "Contents");
  await saveImage("pdf-contents");
  await pressButton(page, "Close");
  await pressButton(page, "Reading settings");
  await saveImage("pdf-settings");
  await selectOption(page, "Scroll");
  await pressButton(page, "Done");
  await saveImage("pdf-scroll");
});

captureFlow("a gallery", LAYOUT_VARIANTS, async ({ page, server, startApp, saveImage }) => {
  await startApp(`/gallery/${(await server.findItem("gallery", "Summer in the North")).id}`);
  const photo = page.getByTestId("photo-tile").nth(3);
  await expect(photo).toBeAttached();
  await saveImage("gallery");
  await photo.click();
  await saveImage("photo-viewer");
});

captureScreenStates(
  "Readers",
  [
    { name: "reader", route: createItemRoute("/read", "ebook", "A Year of Tides"), dataPath: /\/reading$/ },
    {
      name: "gallery",
      route: createItemRoute("/gallery", "gallery", "Lighthouse Walk"),
      dataPath: PHOTOS_PATH,
      emptyText: "No photos here",
      hasOfflineState: true,
    },
    {
      name: "photo-viewer",
      route: createItemRoute("/photos", "gallery", "Lighthouse Walk"),
      dataPath: PHOTOS_PATH,
    },
  ],
  { stateNames: REQUEST_STATE_NAMES },
);
