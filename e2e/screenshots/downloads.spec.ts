import { expect, failRequests, holdRequests, openRoute, pressButton, refuseRequests, test } from "../harness";
import {
  enlargeVideoEstimates,
  freezeDownloads,
  setFreeBytes,
  waitForDownloadStorage,
} from "../harness/download-states";
import { getFormFactor } from "../harness/app-page";
import { captureFlow, PHONE_SIZES } from "../harness/flow-variants";
import { PATHS_EXCEPT_ARTWORK, waitForContent } from "../harness/screen-states";

const PHONES = ["phone", "lightPhone"];
const DEVICES = [...PHONE_SIZES, "lightPhone", "tablet"];
const ESTIMATES_PATH = /\/api\/download-estimates$/;
const DOWNLOAD_TIMEOUT = { timeout: 90_000 };
const DOWNLOADED_ITEMS = [
  ["gallery", "Summer in the North"],
  ["comic", "Inspector Moth #1"],
  ["ebook", "A Year of Tides"],
  ["audiobook", "The Night Orchard"],
  ["album", "Slow Tide"],
  ["album", "Warm Static"],
  ["episode", "Sundown"],
  ["movie", "Salt Meridian"],
  ["movie", "Slow Train to Varda"],
];

test.slow();

const getSheetButton = (page) => page.getByRole("dialog").getByRole("button", { name: /^Download/ });

async function findItems(server, entries) {
  const items = [];
  for (const [kind, title] of entries) items.push(await server.findItem(kind, title));
  return items;
}

async function restartApp(page, route) {
  await waitForDownloadStorage(page);
  await openRoute(page, route);
}

async function openSheet(page, title) {
  await pressButton(page, `Download ${title}`);
  await getSheetButton(page).waitFor();
}

async function scrollToTop(locator) {
  await locator.evaluate((element) => {
    element.style.scrollMarginTop = "120px";
    element.scrollIntoView();
  });
}

/** Scrolls the list under the middle of the screen. */
async function scrollDown(page, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width * 0.6, height * 0.6);
  await page.mouse.wheel(0, distance);
}

/** Starts the app on a collection of every kind, and downloads it. Ends on Downloads. */
async function downloadEveryKind({ page, server, startApp, saveImage }) {
  const items = await findItems(server, DOWNLOADED_ITEMS);
  const itemIds = items.map(({ id }) => id);
  const collection = (await server.admin.post("/api/collections", { name: "For the train", itemIds })).body;
  await setFreeBytes(page, 0.9e9);
  await startApp(`/collection/${collection.id}`);
  await waitForContent(page);
  await saveImage("downloads-collection");
  await pressButton(page, "Download");
  await getSheetButton(page).waitFor();
  await saveImage("download-sheet-collection");
  await getSheetButton(page).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await restartApp(page, "/downloads");
  await expect(page.getByRole("heading", { name: "Movies" })).toBeVisible(DOWNLOAD_TIMEOUT);
  await expect(page.getByRole("heading", { name: "In progress" })).toHaveCount(0, DOWNLOAD_TIMEOUT);
  return items;
}

captureFlow("the sheet of a season", DEVICES, async ({ page, server, startApp, saveImage }) => {
  const series = await server.findItem("series", "Polar Station");
  await setFreeBytes(page, 24.1e9);
  await enlargeVideoEstimates(page);
  await startApp(`/item/${series.id}`);
  await waitForContent(page);
  await saveImage("downloads-series");
  await openSheet(page, "Season 2");
  await page.getByRole("radio", { name: /^720p/ }).click();
  await saveImage("download-sheet-season");
});

captureFlow("the other sheets", PHONES, async ({ page, server, startApp, saveImage }) => {
  const movie = await server.findItem("movie", "The Last Lampkeeper");
  await setFreeBytes(page, 24.1e9);
  await enlargeVideoEstimates(page);
  await startApp(`/item/${movie.id}`);
  const releaseRequests = await holdRequests(page, ESTIMATES_PATH);
  await pressButton(page, `Download ${movie.title}`);
  await page.getByRole("dialog").getByRole("progressbar").waitFor();
  await saveImage("download-sheet-loading");
  await releaseRequests();
  await getSheetButton(page).waitFor();
  await saveImage("download-sheet-movie");
  await pressButton(page, "Close");

  const endFault = await failRequests(page, ESTIMATES_PATH);
  await pressButton(page, `Download ${movie.title}`);
  await page.getByText("Server error, try again").waitFor();
  await saveImage("download-sheet-error");
  await endFault();

  for (const [name, screen, kind, title, freeBytes] of [
    ["album", "album", "album", "After the Last Set", 24.1e9],
    ["linked-book", "item", "ebook", "A Year of Tides", 24.1e9],
    ["no-space", "item", "movie", movie.title, 0.4e9],
  ]) {
    await setFreeBytes(page, freeBytes);
    await restartApp(page, `/${screen}/${(await server.findItem(kind, title)).id}`);
    await openSheet(page, title);
    await saveImage(`download-sheet-${name}`);
  }
});

captureFlow("no downloads", DEVICES, async ({ page, startApp, saveImage }) => {
  await startApp("/downloads");
  await page.getByText("Take something with you").waitFor();
  await saveImage("downloads-empty");
  await pressButton(page, "Download settings");
  await page.getByRole("switch").waitFor();
  await saveImage("downloads-settings");
});

captureFlow("downloads in progress", DEVICES, async (flow) => {
  const { page, server, saveImage } = flow;
  const [transferred, prepared, paused, failed] = await findItems(
    server,
    ["The Relief Ship", "Midwinter", "Tree Line", "First Sun"].map((title) => ["episode", title]),
  );
  await freezeDownloads(page, {
    [transferred.id]: "transferring",
    [prepared.id]: "preparing",
    [paused.id]: "preparing",
    [failed.id]: "failed",
  });
  await downloadEveryKind(flow);
  await restartApp(page, `/item/${failed.seriesId}`);
  await openSheet(page, "Season 2");
  await page.getByRole("radio", { name: /^Whole season/ }).click();
  await getSheetButton(page).click();
  await page.getByText(/^Failed/).waitFor();
  await restartApp(page, `/download-actions/${paused.id}`);
  await page
    .getByRole("dialog")
    .getByText(/^Preparing/)
    .waitFor();
  await saveImage("downloads-actions");
  await page.getByRole("dialog").getByText("Pause", { exact: true }).click();

  await restartApp(page, `/item/${failed.seriesId}`);
  await scrollToTop(page.getByRole("radio", { name: "Season 2" }));
  await page.getByText(/^62%/).waitFor();
  await saveImage("downloads-episodes");
  await restartApp(page, "/more");
  await page.getByText(/4 in progress/).waitFor();
  await saveImage("downloads-more");
  await pressButton(page, /^Downloads/);
  await page.getByRole("heading", { name: "In progress" }).waitFor();
  await saveImage("downloads-in-progress");
  await scrollDown(page, 720);
  await saveImage("downloads-kinds");
  await pressButton(page, "Edit");
  await saveImage("downloads-editing");
});

captureFlow("downloads without the server", DEVICES, async (flow) => {
  const { page, server, saveImage } = flow;
  const [gallery, , , audiobook, , album, episode, movie] = await downloadEveryKind(flow);
  const otherMovie = await server.findItem("movie", "Wickwood");
  const routesByName = {
    series: `/item/${episode.seriesId}`,
    "missing-movie": `/item/${otherMovie.id}`,
    movie: `/item/${movie.id}`,
    album: `/album/${album.id}`,
    book: `/item/${audiobook.id}`,
    gallery: `/gallery/${gallery.id}`,
  };
  // The cache then has what isn't downloaded.
  for (const route of Object.values(routesByName).slice(0, 2)) {
    await restartApp(page, route);
    await waitForContent(page);
  }
  // The preview keeps artwork only until a restart, so these two go offline while they are open.
  await restartApp(page, "/library");
  await waitForContent(page);
  await page.getByRole("tab", { name: "Home" }).click();
  await saveImage("downloads-home");
  await page.context().setOffline(true);
  await expect(page.getByText("Offline", { exact: true }).last()).toBeVisible();
  await saveImage("offline-home");
  await scrollDown(page, 900);
  await saveImage("offline-home-scrolled");
  await page
    .getByRole("tab", { name: getFormFactor(page) === "phone" ? "Library" : "Movies" })
    .first()
    .click();
  await saveImage("offline-library");
  await page.context().setOffline(false);

  await refuseRequests(page, PATHS_EXCEPT_ARTWORK);
  for (const [name, route] of Object.entries(routesByName)) {
    await restartApp(page, route);
    await expect(page.getByText("Offline", { exact: true }).last()).toBeVisible();
    await saveImage(`offline-${name}`);
  }
});
