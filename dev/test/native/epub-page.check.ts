import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import path from "node:path";
import { createZip } from "@mantel/server/test/media-fixtures";
import { afterAll, expect, test, vi } from "vitest";
import { REPOSITORY_DIRECTORY } from "../../src/paths";
import { startWebKit } from "./webkit";

const CHAPTER_NUMBERS = [1, 2];
const APPEARANCE = {
  fontFamily: "literata",
  fontSize: 18,
  margin: 24,
  lineSpacing: 1.5,
  mode: "paged",
  colors: { background: "#fff", text: "#000", accent: "#00f" },
};

function formatChapter(chapterNumber: number) {
  const paragraphs = Array.from(
    { length: 60 },
    (_, index) =>
      `<p>Paragraph ${chapterNumber}.${index + 1}: ${"the tide comes in and goes out, ".repeat(8)}</p>`,
  );
  return `<html xmlns="http://www.w3.org/1999/xhtml"><head><title>Tides</title></head><body>${paragraphs.join("")}</body></html>`;
}

const book = await createZip({
  mimetype: "application/epub+zip",
  "META-INF/container.xml": `<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container"><rootfiles>
    <rootfile full-path="content.opf" media-type="application/oebps-package+xml"/></rootfiles></container>`,
  "content.opf": `<package xmlns="http://www.idpf.org/2007/opf" version="3.0"><metadata/>
    <manifest>${CHAPTER_NUMBERS.map((number) => `<item id="c${number}" href="${number}.xhtml" media-type="application/xhtml+xml"/>`).join("")}</manifest>
    <spine>${CHAPTER_NUMBERS.map((number) => `<itemref idref="c${number}"/>`).join("")}</spine></package>`,
  ...Object.fromEntries(CHAPTER_NUMBERS.map((number) => [`${number}.xhtml`, formatChapter(number)])),
});

const pageHtml = await readFile(path.join(REPOSITORY_DIRECTORY, "packages/epub-view/dist/page.html"));
const pageServer = createServer((_request, response) =>
  response.setHeader("content-type", "text/html").end(pageHtml),
);
await once(pageServer.listen(0, "127.0.0.1"), "listening");
afterAll(() => void pageServer.close());
const browser = await startWebKit();
afterAll(() => browser.stop());

/** Dispatches the event that react-native-webview's `postMessage` does on iOS. */
function postCommand(command: object) {
  return browser.evaluate(
    (data) => window.dispatchEvent(new MessageEvent("message", { data })),
    JSON.stringify(command),
  );
}

/** Runs `action`, and returns the next event of `expectedType` that the page posts. */
async function waitForEvent(expectedType: string, action: () => Promise<unknown>) {
  await browser.evaluate(() => {
    const events = (window.postedEvents = []);
    window.ReactNativeWebView = { postMessage: (message) => events.push(JSON.parse(message)) };
  });
  await action();
  const event = await vi.waitUntil(
    async () =>
      (await browser.evaluate(() => window.postedEvents)).find(({ type }) =>
        [expectedType, "failed"].includes(type),
      ),
    { timeout: 30_000 },
  );
  if (event.type === "failed") throw new Error(`The page failed: ${event.message}`);
  return event;
}

async function openBook(appearance = APPEARANCE) {
  await browser.openUrl(`http://127.0.0.1:${pageServer.address().port}/`);
  return waitForEvent("opened", async () => {
    await postCommand({ type: "appendChunk", base64: book.toString("base64") });
    await postCommand({
      type: "open",
      appearance,
      chapterLocators: CHAPTER_NUMBERS.map((number) => `${number}.xhtml`),
      target: { percent: 0 },
    });
  });
}

/** The numbers, such as "1.3", of the paragraphs that are at least partly in the window. */
function listVisibleParagraphs() {
  return browser.evaluate(() =>
    [...document.querySelectorAll("iframe")].flatMap((frame) => {
      const { x, y } = frame.getBoundingClientRect();
      const isVisible = ({ left, right, top, bottom }) =>
        x + right > 0 && x + left < innerWidth && y + bottom > 0 && y + top < innerHeight;
      return [...frame.contentDocument.querySelectorAll("p")]
        .filter((paragraph) => [...paragraph.getClientRects()].some(isVisible))
        .map((paragraph) => /\d+\.\d+/.exec(paragraph.textContent)[0]);
    }),
  );
}

const POLL = { timeout: 10_000 };
const turnPage = (step: number) => waitForEvent("pageTurned", () => postCommand({ type: "turnPage", step }));

test.each(["paged", "scroll"])("a book opens at its first paragraph in %s mode", async (mode) => {
  await openBook({ ...APPEARANCE, mode });

  const paragraphs = await listVisibleParagraphs();

  expect(paragraphs[0]).toBe("1.1");
  expect(paragraphs).not.toContain("1.60");
});

test("a page turn continues where the previous page ended", async () => {
  await openBook();
  const nextParagraph = `1.${(await listVisibleParagraphs()).length + 1}`;

  await turnPage(1);

  await expect.poll(listVisibleParagraphs, POLL).not.toContain("1.1");
  await expect.poll(listVisibleParagraphs, POLL).toContain(nextParagraph);
});

test("turning back from a chapter's start shows the previous chapter's end", async () => {
  await openBook();
  const target = { chapterIndex: 1, chapterFraction: 0, percent: 0 };
  await waitForEvent("located", () => postCommand({ type: "goTo", target }));

  await turnPage(-1);

  await expect.poll(listVisibleParagraphs, POLL).toContain("1.60");
});

test("a click on the right of the text turns the page", async () => {
  await openBook();
  const [width, height] = await browser.evaluate(() => [innerWidth, innerHeight]);

  const { position } = await waitForEvent("located", () => browser.clickAt(width * 0.8, height / 2));

  expect(position.percent).toBeGreaterThan(0);
});

test("a search result leads to its paragraph", async () => {
  await openBook();

  const { matches } = await waitForEvent("searched", () =>
    postCommand({ type: "search", query: "paragraph 2.42" }),
  );
  await waitForEvent("located", () => postCommand({ type: "goTo", target: { percent: matches[0].percent } }));

  expect(matches).toMatchObject([{ text: "Paragraph 2.42", chapterIndex: 1 }]);
  await expect.poll(listVisibleParagraphs, POLL).toContain("2.42");
});
