import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createEpub, createJpeg, createPdf, createZip } from "../../test/media-fixtures";
import { createRar } from "../../test/rar-fixture";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";
import { withArchive } from "../formats/archive";

const server = await startSuiteServer();
const { admin, anonymous } = server;
const [first, second, third] = await Promise.all(
  [100, 200, 300].map((width) => createJpeg("teal", width, 400)),
);
const PAGES = { "p10.jpg": third, "p2.jpg": second, "__MACOSX/._p1.jpg": first, "p1.jpg": first };
const epub = await createEpub();
const library = await scanFiles(server, "books", {
  "Zip.cbz": await createZip(PAGES),
  "Rar.cbr": createRar(PAGES),
  "Removed.cbr": createRar({ "a.jpg": first, "b.jpg": second }),
  "Replaced.cbz": await createZip({ "a.jpg": first }),
  "Damaged.cbz": "not an archive",
  "Paper.pdf": createPdf(),
  "Book.epub": epub,
});

const getItemPath = async (name) => `/api/items/${(await library.getFile(name)).itemId}`;
const measureWidth = async (response) => (await sharp((await response).body).metadata()).width;

async function readZip(bytes) {
  const zipPath = path.join(server.temporaryDirectory, "response.zip");
  await writeFile(zipPath, bytes);
  return withArchive(zipPath, ({ entries, readEntry }) =>
    Promise.all(entries.map(async (entry) => [entry.name, await readEntry(entry)])),
  );
}

test.each(["Zip.cbz", "Rar.cbr"])("%s serves its pages in natural order", async (name) => {
  const itemPath = await getItemPath(name);

  const widths = await Promise.all(
    [0, 1, 2].map((index) => measureWidth(admin.get(`${itemPath}/pages/${index}`))),
  );

  expect(widths).toEqual([100, 200, 300]);
});

test.each([
  ["Zip.cbz", "pages"],
  ["Rar.cbr", "file"],
])("%s downloads from /%s as a CBZ of its pages", async (name, route) => {
  const { body } = await admin.get(`${await getItemPath(name)}/${route}`);

  expect(await readZip(body)).toEqual([
    ["00000.jpg", first],
    ["00001.jpg", second],
    ["00002.jpg", third],
  ]);
});

test("a RAR is unpacked once", async () => {
  const itemPath = await getItemPath("Removed.cbr");
  await admin.get(`${itemPath}/pages/0`);

  await rm(path.join(library.rootPath, "Removed.cbr"));

  expect(await measureWidth(admin.get(`${itemPath}/pages/1`))).toBe(200);
});

test.each(["Zip.cbz", "Paper.pdf"])("a page of %s has the requested width", async (name) => {
  expect(await measureWidth(admin.get(`${await getItemPath(name)}/pages/0?width=80`))).toBe(80);
});

test("a PDF page has its text", async () => {
  expect((await admin.get(`${await getItemPath("Paper.pdf")}/pages/0/text`)).body).toEqual({ text: "Hello" });
});

test("a book's file supports Range", async () => {
  const response = await admin.get(`${await getItemPath("Book.epub")}/file`, { range: "bytes=2-9" });

  expect(response).toMatchObject({ status: 206, body: epub.subarray(2, 10) });
});

const getManifestPages = async (name) => (await admin.get(`${await getItemPath(name)}/reading`)).body.pages;

test("the manifest has the page count and a typical page's shape", async () => {
  expect(await getManifestPages("Zip.cbz")).toMatchObject({ count: 3, aspectRatio: 0.5 });
});

test("the manifest has a PDF's page count and shape", async () => {
  expect(await getManifestPages("Paper.pdf")).toMatchObject({ count: 1, aspectRatio: 2 });
});

test.each([
  ["opens its item's page", "Zip.cbz", 200],
  ["opens no other item's page", "Rar.cbr", 401],
])("the manifest's signature %s without a token", async (_description, name, expectedStatus) => {
  const [, signedQuery] = (await getManifestPages("Zip.cbz")).urlTemplate.split("?");

  const { status } = await anonymous.get(`${await getItemPath(name)}/pages/2?${signedQuery}`);

  expect(status).toBe(expectedStatus);
});

test.each([
  ["Zip.cbz", "pages/3", 404],
  ["Zip.cbz", "pages/-1", 400],
  ["Book.epub", "pages/0", 404],
  ["Damaged.cbz", "file", 422],
  ["Damaged.cbz", "pages/0", 422],
])("%s answers /%s with %i", async (name, route, expectedStatus) => {
  expect((await admin.get(`${await getItemPath(name)}/${route}`)).status).toBe(expectedStatus);
});

test("a file that was damaged after the scan is unreadable", async () => {
  const itemPath = await getItemPath("Replaced.cbz");
  await library.write({ "Replaced.cbz": "not an archive" });

  expect((await admin.get(`${itemPath}/reading`)).body.error.code).toBe("unreadable_file");
});
