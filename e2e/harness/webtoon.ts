import { createImage, createZip } from "@mantel/server/test/media-fixtures";
import { scanFiles } from "@mantel/server/test/scanned-library";
import { expect, type Page } from "@playwright/test";

const STRIP_WIDTH = 800;
const PANEL_HEIGHT = 1000;

function drawPanel(index: number) {
  const hue = (index * 37) % 360;
  return `<g transform="translate(0 ${index * PANEL_HEIGHT})">
    <rect x="40" y="160" width="720" height="760" fill="hsl(${hue},45%,40%)" stroke="black" stroke-width="6"/>
    <circle cx="${200 + ((index * 130) % 400)}" cy="520" r="110" fill="hsl(${hue},80%,85%)"/>
    <path d="M43 917V760l220-130 200 170 294-120v237z" fill="hsl(${hue},40%,18%)"/>
    <ellipse cx="400" cy="170" rx="270" ry="100" fill="white" stroke="black" stroke-width="4"/>
    <text x="400" y="182" font-size="34" font-family="sans-serif" text-anchor="middle">Panel ${index + 1}: further down.</text></g>`;
}

function drawStrip(panelCount: number) {
  const height = panelCount * PANEL_HEIGHT;
  const panels = Array.from({ length: panelCount }, (_, index) => drawPanel(index)).join("");
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${STRIP_WIDTH}" height="${height}">${panels}</svg>`;
  return createImage("white", STRIP_WIDTH, height)
    .composite([{ input: Buffer.from(drawing) }])
    .jpeg()
    .toBuffer();
}

/** Adds a comic of two strips: by default 800 × 30,000 pixels in 25 slices, and 800 × 6,000 in 5. */
export async function addWebtoon(server, firstPanelCount = 30) {
  const archive = await createZip({ "1.jpg": await drawStrip(firstPanelCount), "2.jpg": await drawStrip(6) });
  return (await scanFiles(server, "comics", { "Downward 001.cbz": archive })).getItemOfFile(
    "Downward 001.cbz",
  );
}

export async function chooseScrolling(page: Page) {
  await page.getByRole("button", { name: "Reading settings" }).click();
  await page.getByRole("radio", { name: "Scroll" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function scrollBy(page: Page, distance: number) {
  await page.mouse.move(190, 400);
  await page.mouse.wheel(0, distance);
}
