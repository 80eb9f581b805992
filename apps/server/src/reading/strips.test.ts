import { writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createImage, createJpeg, createPdf, createZip } from "../../test/media-fixtures";
import { createRar } from "../../test/rar-fixture";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";
import { withArchive } from "../formats/archive";

const server = await startSuiteServer();
/** Black, except for the last of its 25 slices. */
const strip = await createImage("black", 600, 21_600)
  .extend({ bottom: 900, background: "white" })
  .png()
  .toBuffer();
const PAGES = { "1.png": strip, "2.jpg": await createJpeg(), "3.jpg": Buffer.from("damaged") };
const library = await scanFiles(server, "comics", {
  "Zip.cbz": await createZip(PAGES),
  "Rar.cbr": createRar(PAGES),
  "Paper.pdf": createPdf(),
});

const getResponse = async (name, route) =>
  server.admin.get(`/api/items/${(await library.getFile(name)).itemId}/${route}`);
const getImage = async (name, route) => sharp((await getResponse(name, route)).body);

test.each([
  ["Zip.cbz", "width=1200", 600, 22_500],
  ["Zip.cbz", "width=500", 500, 18_750],
  ["Zip.cbz", "width=1200&sliceIndex=3&sliceCount=25", 600, 900],
  ["Rar.cbr", "width=400&sliceIndex=3&sliceCount=25", 400, 600],
  ["Paper.pdf", "width=400&sliceIndex=1&sliceCount=2", 400, 100],
])("the first page of %s with %s is %i × %i", async (name, query, width, height) => {
  expect(await (await getImage(name, `pages/0?${query}`)).metadata()).toMatchObject({ width, height });
});

test.each([
  [23, 0],
  [24, 255],
])("slice %i has only its own rows", async (sliceIndex, level) => {
  const { channels } = await (
    await getImage("Zip.cbz", `pages/0?sliceIndex=${sliceIndex}&sliceCount=25`)
  ).stats();

  expect(channels[0]).toMatchObject({ min: level, max: level });
});

test("a slice past the last gives 404", async () => {
  expect((await getResponse("Zip.cbz", "pages/0?sliceIndex=25&sliceCount=25")).status).toBe(404);
});

test.each(["Zip.cbz", "Rar.cbr"])("the manifest of %s gets each page's size", async (name) => {
  await expect
    .poll(async () => (await getResponse(name, "reading")).body.pages.sizes, { timeout: 10_000 })
    .toEqual([{ width: 600, height: 22_500 }, { width: 60, height: 90 }, null]);
});

test.each([
  ["pages", ["00000.png", "00001.jpg", "00002.jpg"]],
  [
    "pages?sliced=true",
    [
      ...Array.from({ length: 25 }, (_, index) => `00000-${String(index).padStart(3, "0")}.jpg`),
      "00001.jpg",
      "00002.jpg",
    ],
  ],
])("the download from /%s", async (route, names) => {
  const zipPath = path.join(server.temporaryDirectory, "download.zip");
  await writeFile(zipPath, (await getResponse("Zip.cbz", route)).body);

  expect(await withArchive(zipPath, ({ entries }) => entries.map(({ name }) => name))).toEqual(names);
});
