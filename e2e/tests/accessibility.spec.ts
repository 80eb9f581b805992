import { setTimeout as sleep } from "node:timers/promises";
import { expect, holdRequests, test } from "../harness";

const HALF_PULSE_MS = 450;

test("a skeleton doesn't pulse under Reduce Motion", async ({ page, openApp }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await holdRequests(page);
  await openApp();
  const skeleton = page.getByRole("progressbar", { name: "Loading" });
  await expect(skeleton).toHaveCSS("opacity", "1");

  await sleep(HALF_PULSE_MS);

  expect(await skeleton.evaluate((element) => getComputedStyle(element).opacity)).toBe("1");
});

test("with large text, a grid has fewer columns", async ({ openApp }) => {
  const page = await openApp("/library", { device: "largeTextPhone" });

  const { width } = await page.getByTestId("card").first().boundingBox();

  expect(width).toBeGreaterThan(page.viewportSize().width / 3);
});
