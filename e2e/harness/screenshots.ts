import { REPOSITORY_DIRECTORY } from "@mantel/dev/paths";
import type { Page } from "@playwright/test";
import path from "node:path";
import { getFormFactor } from "./app-page";

const MAXIMUM_CAPTURE_COUNT = 5;
const IMAGE_TIMEOUT_MS = 30_000;

function areVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, right, bottom, left } = image.getBoundingClientRect();
    const isInViewport = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    return image.complete || !isInViewport;
  });
}

/**
 * Writes screenshots/FORM_FACTOR/NAME.png once fonts and images have loaded and the picture has stopped
 * changing. A page that `openApp` didn't open counts as "admin".
 */
export async function saveScreenshot(page: Page, name: string) {
  const outputPath = path.join(
    REPOSITORY_DIRECTORY,
    "screenshots",
    getFormFactor(page) ?? "admin",
    `${name}.png`,
  );
  await page.evaluate(() => document.fonts.ready);
  let previousCapture;
  // The count is bounded because a skeleton or a playing video never stops changing.
  for (let captureCount = 0; captureCount < MAXIMUM_CAPTURE_COUNT; captureCount++) {
    await page.waitForFunction(areVisibleImagesLoaded, undefined, { timeout: IMAGE_TIMEOUT_MS });
    const capture = await page.screenshot({ path: outputPath, animations: "disabled" });
    if (previousCapture?.equals(capture)) return;
    previousCapture = capture;
  }
}

/** Writes NAME-light.png and NAME-dark.png from one page, and leaves it dark. A television has one theme. */
export async function saveThemedScreenshots(page: Page, name: string) {
  if (getFormFactor(page) === "tv") return saveScreenshot(page, name);
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
  }
}
