import { expect, test } from "vitest";
import { listLibraryFiles } from "../../test/libraries";
import { createJpeg } from "../../test/media-fixtures";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";
import { describeUnsupportedFile } from "./naming/unsupported";

const server = await startSuiteServer();
const { admin } = server;
const photo = await createJpeg();

async function listSkippedPaths({ id }) {
  return (await admin.get(`/api/admin/libraries/${id}/files?status=skipped`)).body.items.map(
    ({ path }) => path,
  );
}

test.each([
  ["movies", "Film.ISO", /disc images/],
  ["movies", "Film.strm", /link/],
  ["movies", "Film.de.mka", /separate audio/],
  ["movies", "Film.rar", /RAR archives/],
  ["series", "Show S01E01.wtv", /WTV videos/],
  ["music", "Song.tak", /TAK audio/],
  ["music", "Concert.mkv", /doesn't show videos/],
  ["audiobooks", "Book.aax", /copy-protected/],
  ["books", "Book.mobi", /MOBI books/],
  ["books", "Book.azw3", /AZW3 books/],
  ["books", "Book.djvu", /DJVU documents/],
  ["comics", "Moth.cb7", /CB7 comics/],
  ["comics", "Moth.7z", /7Z archives/],
  ["images", "IMG_1.CR3", /RAW photos/],
  ["images", "IMG_1.MOV", /doesn't show videos/],
])("a %s library gives a reason for %s", (kind, name, expected) => {
  expect(describeUnsupportedFile(kind, name)).toMatch(expected);
});

test("sidecars, extras, hidden and other files aren't listed", async () => {
  const names = [
    "theme.mp3",
    "notes.txt",
    "banner.bmp",
    "Film.mkv.part",
    ".Film.iso",
    "@eaDir/Film.iso",
    "A/Extras/Film.iso",
  ];

  const library = await scanFiles(server, "movies", Object.fromEntries(names.map((name) => [name, "x"])));

  expect(await listLibraryFiles(admin, library.id)).toEqual([]);
});

test("a disc structure is listed once", async () => {
  const library = await scanFiles(server, "movies", {
    "Iron (2010)/BDMV/STREAM/00000.m2ts": "x",
    "Iron (2010)/BDMV/STREAM/00001.m2ts": "x",
    "Salt (1999)/VIDEO_TS/VTS_01_1.VOB": "x",
  });

  expect(await listSkippedPaths(library)).toEqual(["Iron (2010)/BDMV", "Salt (1999)/VIDEO_TS"]);
});

test("a skipped file is listed among the others, with its reason", async () => {
  const library = await scanFiles(server, "images", { "a.jpg": photo, "b.dng": "x", "c.jpg": photo });

  expect(await listLibraryFiles(admin, library.id)).toMatchObject([
    { path: "a.jpg", status: "indexed" },
    { path: "b.dng", status: "skipped", itemId: null, error: expect.stringMatching(/RAW/) },
    { path: "c.jpg", status: "indexed" },
  ]);
});

test("the summary counts skipped files", async () => {
  const library = await scanFiles(server, "images", { "a.jpg": photo, "a.dng": "x", "b.mov": "x" });

  expect((await admin.get(`/api/admin/libraries/${library.id}/summary`)).body).toMatchObject({
    fileCount: 1,
    skippedFileCount: 2,
  });
});

test("the list follows a rename and a removal", async () => {
  const library = await scanFiles(server, "images", { "a.dng": "x", "b.dng": "x", "c.dng": "x" });
  await library.move("a.dng", "Trip/a.dng");
  await library.remove("b.dng");

  await library.rescan();

  expect((await listSkippedPaths(library)).sort()).toEqual(["Trip/a.dng", "c.dng"]);
});

test("the list stays while its root is absent", async () => {
  const library = await scanFiles(server, "images", { "Trip/a.jpg": photo, "Trip/a.dng": "x" });
  await library.remove("Trip");

  await library.rescan();

  expect(await listSkippedPaths(library)).toEqual(["Trip/a.dng"]);
});
