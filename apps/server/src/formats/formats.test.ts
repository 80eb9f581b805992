import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import fc from "fast-check";
import iconv from "iconv-lite";
import { afterAll, expect, test, vi } from "vitest";
import { createEpub, createPdf, createZip } from "../../test/media-fixtures";
import { withArchive } from "./archive";
import { listComicPages } from "./comic";
import { parseComicInfo } from "./comic-info";
import { readEpub } from "./epub";
import { readImage } from "./image";
import { LIMITS } from "./limits";
import { parseNfo } from "./nfo";
import { parseOpf } from "./opf";
import { readPdfPageText, renderPdfPage } from "./pdf";
import { decodeText, readTextFile } from "./text";

const directory = await mkdtemp(path.join(tmpdir(), "mantel-formats-"));
afterAll(() => rm(directory, { recursive: true }));

async function saveFile(content) {
  const filePath = path.join(directory, randomUUID());
  await writeFile(filePath, await content);
  return filePath;
}

const NFO =
  "<movie>\n<title>L'été à Vaucresse</title>\n<plot>Un été très chaud.\nLa fenêtre reste fermée.</plot>\n</movie>";

test.each([
  ["a byte-order mark", Buffer.from(`\ufeff${NFO}`)],
  ["UTF-16", iconv.encode(NFO, "utf-16le", { addBOM: true })],
  ["Windows-1252", iconv.encode(`<?xml version="1.0" encoding="windows-1252"?>${NFO}`, "windows-1252")],
  ["CRLF", Buffer.from(NFO.replaceAll("\n", "\r\n"))],
  ["upper-case elements", Buffer.from(NFO.replace(/<\/?\w+>/g, (tag) => tag.toUpperCase()))],
  ["stray spaces", Buffer.from(NFO.replaceAll(">", ">  "))],
  ["a URL after the XML", Buffer.from(`${NFO}\nhttps://example.invalid/title`)],
])("an NFO with %s reads like a clean one", (_name, bytes) => {
  expect(parseNfo(decodeText(bytes), "movie")).toMatchObject({
    title: "L'été à Vaucresse",
    overview: "Un été très chaud.\n\nLa fenêtre reste fermée.",
  });
});

test("an NFO of two episodes gives their range", () => {
  const text = [4, 5]
    .map((number) => `<episodedetails><episode>${number}</episode></episodedetails>`)
    .join("");

  expect(parseNfo(text, "episodedetails")).toMatchObject({ episodeNumber: 4, lastEpisodeNumber: 5 });
});

test("a declared XML entity is neither expanded nor loaded", async () => {
  const text = `<!DOCTYPE movie [<!ENTITY other SYSTEM "${await saveFile("content")}">]><movie><title>&other;</title></movie>`;

  expect(parseNfo(text, "movie").title).toBe("&other;");
});

test("a document past the size limit is refused", async () => {
  await expect(readTextFile(await saveFile(Buffer.alloc(LIMITS.documentBytes + 1)))).rejects.toThrow(
    /above the limit/,
  );
});

test("calibre's OPF gives a series and plain paragraphs, and no unknown date", () => {
  const text = `<package><metadata><dc:date>0101-01-01</dc:date>
    <dc:creator opf:role="aut">Ann</dc:creator><dc:creator opf:role="trl">Bo</dc:creator>
    <dc:description>&lt;p&gt;One &amp;amp; two&lt;/p&gt;&lt;p&gt;Three&lt;/p&gt;</dc:description>
    <meta name="calibre:series" content="Fens"/><meta name="calibre:series_index" content="2.0"/></metadata></package>`;

  expect(parseOpf(text)).toMatchObject({
    author: "Ann",
    year: undefined,
    overview: "One & two\n\nThree",
    seriesTitle: "Fens",
    volumeNumber: 2,
  });
});

test("ComicInfo.xml marks a manga as right to left", () => {
  expect(parseComicInfo("<ComicInfo><Manga>YesAndRightToLeft</Manga></ComicInfo>").readingDirection).toBe(
    "rtl",
  );
});

test("no markup makes a sidecar reader throw", () => {
  const fragment = fc.oneof(
    fc.string(),
    fc.constantFrom("<movie>", "<metadata>", "<ComicInfo>", "<title>", "</title>", "<![CDATA[", "&#0;", "</"),
  );
  const property = fc.property(fc.array(fragment), (parts) => {
    const text = parts.join("");
    expect(() => [parseNfo(text, "movie"), parseOpf(text), parseComicInfo(text)]).not.toThrow();
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

test("an NCX link that doesn't resolve is left out of the chapters", async () => {
  const createPoint = (title, source) =>
    `<navPoint><navLabel><text>${title}</text></navLabel><content src="${source}"/></navPoint>`;
  const epub = createEpub({
    manifest: `<item id="ncx" href="toc.ncx" media-type="application/x-dtbncx+xml"/>`,
    files: {
      "toc.ncx": `<ncx><navMap>${createPoint("Gone", "%zz.xhtml")}${createPoint("One", "text/one.xhtml#top")}</navMap></ncx>`,
    },
  });

  const { chapters } = await readEpub(await saveFile(epub), vi.fn());

  expect(chapters).toEqual([{ title: "One", depth: 0, textLocator: "book/text/one.xhtml#top" }]);
});

test("an EPUB with encrypted content is refused as DRM", async () => {
  const epub = createEpub({
    files: {
      "../META-INF/encryption.xml": `<encryption><CipherReference URI="book/text/one.xhtml"/></encryption>`,
    },
  });

  await expect(readEpub(await saveFile(epub), vi.fn())).rejects.toThrow(/DRM/);
});

test("a comic's pages are in natural order, without hidden entries", async () => {
  const names = ["10.jpg", "10-b.jpg", "2.PNG", "__MACOSX/._2.jpg", "notes.txt"];
  const filePath = await saveFile(createZip(Object.fromEntries(names.map((name) => [name, "x"]))));

  expect((await withArchive(filePath, listComicPages)).map(({ name }) => name)).toEqual([
    "2.PNG",
    "10.jpg",
    "10-b.jpg",
  ]);
});

test.each([
  ["entry count", (zip) => zip.writeUInt16LE(LIMITS.archiveEntryCount + 1, zip.length - 12)],
  ["entry size", (zip) => zip.writeUInt32LE(LIMITS.archiveEntryBytes + 1, zip.indexOf("PK\x01\x02") + 24)],
])("an archive that declares an %s past the limit is refused", async (_name, patchZip) => {
  const zip = await createZip({ "1.jpg": "x" });
  patchZip(zip);

  await expect(
    withArchive(await saveFile(zip), (archive) => archive.readEntry(archive.entries[0])),
  ).rejects.toThrow(/above the limit/);
});

test("an image past the pixel limit is refused from its header", async () => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="20000" height="20000"/>`;

  await expect(readImage(Buffer.from(svg))).rejects.toThrow(/pixel count/);
});

test("a PDF page renders at the requested width", async () => {
  const { image } = await renderPdfPage(await saveFile(createPdf()), 0, 400);

  expect(await image.metadata()).toMatchObject({ width: 400, height: 200 });
});

test.each([
  ["Link", false],
  ["Square", true],
])("a PDF's %s annotation is drawn: %s", async (subtype, expected) => {
  const annotation = `<</Type/Annot/Subtype/${subtype}/Rect[10 10 90 90]/Border[0 0 2]/C[1 0 0]>>`;

  const { image } = await renderPdfPage(await saveFile(createPdf({ text: "", annotation })), 0, 400);

  expect((await image.raw().toBuffer()).some((value) => value < 128)).toBe(expected);
});

test("a PDF page gives its text", async () => {
  expect(await readPdfPageText(await saveFile(createPdf()), 0)).toBe("Hello");
});
