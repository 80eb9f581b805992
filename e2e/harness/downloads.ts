import { expect, type Locator, type Page } from "@playwright/test";
import { openRoute } from "./app-page";
import { refuseRequests } from "./network-faults";

const DOWNLOAD_TIMEOUT_MS = 60_000;
const MAXIMUM_PLACEHOLDER_WIDTH = 100;

/** Starts on a screen with the item's download button. `choices` are the labels of the sheet's options to select. */
export async function startDownload(page: Page, title: string, choices: (string | RegExp)[] = []) {
  await page.getByRole("button", { name: `Download ${title}`, exact: true }).click();
  const sheet = page.getByRole("dialog");
  for (const name of choices) await sheet.getByRole("radio", { name }).click();
  await sheet.getByRole("button", { name: /^Download/ }).click();
  await expect(sheet).toBeHidden();
}

/** `status` is the start of the status in the label of the item's download button. */
export function getDownloadButton(page: Page, title: string, status: string) {
  return page.getByRole("button", { name: `the download of ${title}, ${status}` });
}

export async function waitForDownload(page: Page, title: string) {
  await getDownloadButton(page, title, "Downloaded").waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
}

export async function downloadItem(page: Page, title: string, choices: (string | RegExp)[] = []) {
  await startDownload(page, title, choices);
  await waitForDownload(page, title);
}

/** Waits until `container` has decoded an image from the device's files. */
export async function expectDownloadedImage(container: Locator | Page) {
  const measureWidths = () =>
    container.locator('img[src^="blob:"]').evaluateAll((images) => images.map((image) => image.naturalWidth));
  await expect
    .poll(async () => Math.max(...(await measureWidths())))
    .toBeGreaterThan(MAXIMUM_PLACEHOLDER_WIDTH);
}

/** Restarts the app at `route` with an unreachable server and an empty cache. Returns the function that ends the fault. */
export async function restartOffline(page: Page, route: string) {
  const restoreServer = await refuseRequests(page);
  // The app must have stopped, or it could write to the cache again.
  const blankUrl = `${process.env.PREVIEW_URL}/blank`;
  await page.route(blankUrl, (request) => request.fulfill({ contentType: "text/html", body: "" }));
  await page.goto(blankUrl);
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith("cache:")) localStorage.removeItem(key);
  });
  await openRoute(page, route);
  return restoreServer;
}
