import type { Page } from "@playwright/test";
import { createServerHeaders, interceptRequests } from "./network-faults";

const PREPARED_ID = "00000000-0000-4000-8000-000000000000";
const STALLED_FILE = { role: "media", name: "stalled.mp4", url: "/stalled.mp4", sizeBytes: 48e6 };
const EMPTY_DOWNLOAD = { id: PREPARED_ID, percent: 0, error: null, files: [], playback: null, reading: null };

const DOWNLOAD_REPLIES = {
  preparing: () => ({ ...EMPTY_DOWNLOAD, status: "preparing", percent: 35 }),
  transferring: (itemId) => ({ ...EMPTY_DOWNLOAD, status: "ready", files: [{ ...STALLED_FILE, itemId }] }),
  failed: () => ({ ...EMPTY_DOWNLOAD, status: "failed", error: { code: "conversion_failed", message: "" } }),
};

/** Each download of `statesByItemId` stays in that state. Call it before the app starts. */
export async function freezeDownloads(
  page: Page,
  statesByItemId: Record<string, keyof typeof DOWNLOAD_REPLIES>,
) {
  // A route can't send a part of a body, so the page's own `fetch` stalls.
  await page.addInitScript(({ url: stalledPath, sizeBytes }) => {
    const fetchResponse = window.fetch;
    window.fetch = async (url, options) => {
      if (!String(url).endsWith(stalledPath)) return fetchResponse(url, options);
      const body = new ReadableStream({
        start(controller) {
          controller.enqueue(new Uint8Array(sizeBytes * 0.62));
          options.signal.addEventListener("abort", () => controller.error(options.signal.reason));
        },
      });
      return new Response(body);
    };
  }, STALLED_FILE);
  await interceptRequests(page, new RegExp(`/api/downloads(/${PREPARED_ID})?$`), async (route) => {
    const request = route.request();
    const itemId = request.postDataJSON()?.itemId;
    const state = itemId ? statesByItemId[itemId] : "preparing";
    if (!state) return route.fallback();
    const headers = await createServerHeaders(request.url());
    await route.fulfill({ headers, json: DOWNLOAD_REPLIES[state](itemId) }).catch(() => {});
  });
}

/** The demo's videos are tiny. This gives each the sizes of a 4K episode. */
export function enlargeVideoEstimates(page: Page) {
  const sizes = [9.6e9, 3.1e9, 1.5e9, 0.57e9].map((sizeBytes, index) => ({
    sizeBytes,
    isConverted: index > 0,
  }));
  return interceptRequests(page, /\/api\/download-estimates$/, async (route) => {
    const response = await route.fetch();
    const json = (await response.json()).map((estimate) =>
      estimate.width ? { ...estimate, width: 3840, height: 2160, sizes } : estimate,
    );
    await route.fulfill({ response, json });
  });
}

/** Holds from the next start of the app. */
export function setFreeBytes(page: Page, freeBytes: number) {
  return page.addInitScript((quota) => {
    if (navigator.storage) navigator.storage.estimate = async () => ({ quota, usage: 0 });
  }, freeBytes);
}

/** The preview stores downloads asynchronously, so a restart must wait. A read ends after the writes before it. */
export function waitForDownloadStorage(page: Page) {
  return page.evaluate(async () => {
    const opening = indexedDB.open("downloads");
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const counting = opening.result.transaction("storage").objectStore("storage").count();
    await new Promise((resolve) => (counting.onsuccess = resolve));
  });
}
