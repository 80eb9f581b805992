import { createZip } from "@mantel/server/test/media-fixtures";
import { scanFiles } from "@mantel/server/test/scanned-library";
import { expect, type Page } from "@playwright/test";

const DRAG_STEP_COUNT = 5;
const SENTENCE = "The tide went out past the marker posts and left the boats leaning on the sand.";

/** Paragraphs that start with "LABEL1.", "LABEL2." and so on. */
export function formatParagraphs(label: string, count: number) {
  return Array.from(
    { length: count },
    (_, index) => `<p>${label}${index + 1}. ${SENTENCE} ${SENTENCE}</p>`,
  ).join("");
}

/** Adds an EPUB. `bodies` maps document names to their markup, and `contents` maps chapter titles to hrefs. */
export async function addBook(server, bodies: Record<string, string>, contents: Record<string, string> = {}) {
  const formatDocument = (body) =>
    `<html xmlns="http://www.w3.org/1999/xhtml"><head><style>p { font: 11px monospace }</style></head><body>${body}</body></html>`;
  const names = Object.keys(bodies);
  const links = Object.entries(contents).map(([title, href]) => `<li><a href="${href}">${title}</a></li>`);
  const epub = await createZip({
    "META-INF/container.xml": `<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container"><rootfiles>
      <rootfile full-path="book.opf" media-type="application/oebps-package+xml"/></rootfiles></container>`,
    "book.opf": `<package xmlns="http://www.idpf.org/2007/opf" version="3.0"><metadata/><manifest>
      <item id="nav" href="nav" properties="nav" media-type="application/xhtml+xml"/>
      ${names.map((name) => `<item id="${name}" href="${name}" media-type="application/xhtml+xml"/>`).join("")}
      </manifest><spine>${names.map((name) => `<itemref idref="${name}"/>`).join("")}</spine></package>`,
    nav: formatDocument(`<nav><ol>${links.join("")}</ol></nav>`),
    ...Object.fromEntries(names.map((name) => [name, formatDocument(bodies[name])])),
  });
  return (await scanFiles(server, "books", { "Tides.epub": epub })).getItemOfFile("Tides.epub");
}

export async function waitForBook(page: Page) {
  await expect(page.getByRole("slider", { name: "Position in book" })).toBeVisible();
}

/** The first of the book's loaded documents, or the one at `index`. */
export function getSection(page: Page, index = 0) {
  return page.frameLocator("iframe").frameLocator(`iframe >> nth=${index}`);
}

/** The text of each paragraph that is at least partly inside the reader's viewport. */
export function listVisibleParagraphs(page: Page) {
  return page.evaluate(() => {
    const view = document.querySelector("iframe")?.contentWindow;
    return [...(view?.document.querySelectorAll("iframe") ?? [])].flatMap((frame) => {
      const { x, y } = frame.getBoundingClientRect();
      if (view.getComputedStyle(frame).visibility === "hidden") return [];
      const isVisible = ({ left, right, top, bottom }) =>
        x + right > 1 && x + left < view.innerWidth - 1 && y + bottom > 1 && y + top < view.innerHeight - 1;
      return [...frame.contentDocument.querySelectorAll("p")]
        .filter((paragraph) => [...paragraph.getClientRects()].some(isVisible))
        .map(({ textContent }) => textContent.split(".")[0]);
    });
  });
}

export function tapPage(page: Page, zone: "left" | "center" | "right") {
  const { width, height } = page.viewportSize();
  return page.mouse.click(width * { left: 0.04, center: 0.5, right: 0.96 }[zone], height / 2);
}

export async function setSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole("slider", { name, exact: true });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: Math.min(width - 1, Math.max(1, width * fraction)), y: height / 2 } });
}

/** Over several frames, so that gesture handlers see a velocity. */
export async function dragMouse(page: Page, [fromX, fromY]: number[], [toX, toY]: number[]) {
  await page.mouse.move(fromX, fromY);
  await page.mouse.down();
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const fraction = step / DRAG_STEP_COUNT;
    await page.mouse.move(fromX + (toX - fromX) * fraction, fromY + (toY - fromY) * fraction, { steps: 3 });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.mouse.up();
}
