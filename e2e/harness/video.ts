import { expect, type Page } from "@playwright/test";
import { createServerHeaders, interceptRequests } from "./network-faults";

export function getVideoSeconds(page: Page) {
  return page.locator("video").evaluate((video: HTMLVideoElement) => video.currentTime);
}

/** Waits until the video has decoded frames and played past `minimumSeconds`. */
export async function waitForPlayback(page: Page, minimumSeconds = 0) {
  await page.waitForFunction((seconds) => {
    const video = document.querySelector("video");
    const hasFrames = video?.getVideoPlaybackQuality().totalVideoFrames > 0;
    return hasFrames && !video.paused && !video.seeking && video.currentTime > seconds + 0.5;
  }, minimumSeconds);
}

/** Shows the controls first if they have hidden themselves. */
export async function pauseVideo(page: Page) {
  await expect(async () => {
    const showButton = page.getByRole("button", { name: "Show controls" });
    if (await showButton.isVisible()) await showButton.click({ position: { x: 200, y: 120 } });
    await page.getByRole("button", { name: "Pause", exact: true }).click({ timeout: 2_000 });
  }).toPass();
  await expect(page.getByLabel(/^Stream: /)).toBeVisible();
}

export async function scrubTo(page: Page, fraction: number) {
  const slider = page.getByRole("slider", { name: "Position" });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

/** Moves the video element to its last moment, as a scrubber can't to the second. */
export async function seekToEnd(page: Page) {
  await page
    .locator("video")
    .evaluate((video: HTMLVideoElement) => (video.currentTime = video.duration - 0.2));
}

/** Answers each request for a stream as a server at its limit does. Returns the function that ends the fault. */
export function refuseTranscodes(page: Page) {
  const message = "The server is at its limit of 4 for simultaneous conversions. Try again when one ends.";
  return interceptRequests(page, /\/api\/playback\//, async (route) =>
    route.fulfill({
      status: 503,
      headers: await createServerHeaders(route.request().url()),
      json: { error: { code: "transcode_limit_reached", message } },
    }),
  );
}
