import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import { createCueSheet } from "../../../test/cue-sheets";
import { listLibraryFiles } from "../../../test/libraries";
import { createAudio, createDistinctCopy } from "../../../test/media-fixtures";
import { scanFiles } from "../../../test/scanned-library";
import { startSuiteServer } from "../../../test/suite-server";

const server = await startSuiteServer();
const audio = await createAudio("flac", {}, { seconds: 6 });
const TRACKS = { Dusk: "00:00:00", Midnight: "00:01:00", Dawn: "00:03:00" };

async function scanAlbum(files = {}) {
  const library = await scanFiles(server, "music", {
    "Set/Set.flac": createDistinctCopy(audio),
    "Set/Set.cue": createCueSheet("Set.wav", TRACKS),
    ...files,
  });
  const listAlbums = () => library.listItems(`libraryId=${library.id}&kind=album`);
  const listTracks = async () => library.listItems(`parentId=${(await listAlbums())[0].id}`);
  const getTrackIds = async () =>
    Object.fromEntries((await listTracks()).map(({ id, title }) => [title, id]));
  return { ...library, listAlbums, listTracks, getTrackIds };
}

describe("a sheet that names the file with a stale extension", async () => {
  const library = await scanAlbum();

  test("gives its tracks", async () => {
    expect(await library.listTracks()).toMatchObject([
      { title: "Dusk", trackNumber: 1, durationMs: 1000, artist: "Ann Reed" },
      { title: "Midnight", trackNumber: 2, durationMs: 2000 },
      { title: "Dawn", trackNumber: 3, durationMs: 3000 },
    ]);
  });

  test("describes the album", async () => {
    expect(await library.listAlbums()).toMatchObject([
      { title: "Night Set", artist: "Ann Reed", durationMs: 6000 },
    ]);
  });

  test("leaves one row in the list of files", async () => {
    expect(await listLibraryFiles(server.admin, library.id)).toMatchObject([
      { path: "Set/Set.flac", status: "indexed" },
    ]);
  });

  test("changes nothing at a rescan", async () => {
    expect(await library.rescan()).toMatchObject({ changedFileCount: 0, missingFileCount: 0 });
  });
});

test("a sheet in a legacy encoding finds its file and gives its titles", async () => {
  const sheet = iconv.encode(
    createCueSheet("Ночь.wav", { Сумерки: "00:00:00", Рассвет: "00:02:00" }),
    "windows-1251",
  );
  const library = await scanFiles(server, "music", {
    "A/Ночь.flac": audio,
    "A/02 Other.flac": audio,
    "A/image.cue": sheet,
  });

  expect(await library.getItemOfFile("A/Ночь.flac")).toMatchObject({ title: "Сумерки", durationMs: 2000 });
});

test("a sheet of two files divides each", async () => {
  const secondSide = createCueSheet("B.flac", { Noon: "00:00:00", Eve: "00:04:00" }, 4);
  const library = await scanAlbum({
    "Set/B.flac": audio,
    "Set/Set.cue": createCueSheet("Set.flac", TRACKS) + secondSide,
  });

  expect((await library.listTracks()).map(({ durationMs }) => durationMs)).toEqual([
    1000, 2000, 3000, 4000, 2000,
  ]);
});

test("a sheet of an image that was already split changes no track", async () => {
  const library = await scanFiles(server, "music", {
    "Set/01 Dusk.flac": audio,
    "Set/Set.cue": createCueSheet("Set.wav", TRACKS),
  });

  expect(await library.listItems(`libraryId=${library.id}&kind=track`)).toMatchObject([{ durationMs: 6000 }]);
});

test("a broken sheet leaves the file whole, and its line is named", async () => {
  const library = await scanAlbum({ "Set/Set.cue": createCueSheet("Set.flac", { Dusk: "soon" }) });

  expect(await library.getFile("Set/Set.flac")).toMatchObject({
    status: "indexed",
    error: 'Set/Set.cue was skipped: Line 6 has "INDEX 01 soon", not "INDEX 01 mm:ss:ff"',
  });
});

test("a track that starts after the file's end is listed as unreadable", async () => {
  const library = await scanAlbum({
    "Set/Set.cue": createCueSheet("Set.flac", { ...TRACKS, Late: "01:00:00" }),
  });

  expect(await library.getFile("Set/Set.flac//4")).toMatchObject({
    status: "unreadable",
    error: "The cue sheet starts track 4 at 60 s, but the file ends at 6 s",
  });
});

test.each([
  ["an inserted track", { Dusk: "00:00:00", Stars: "00:00:30", Midnight: "00:01:00", Dawn: "00:03:00" }],
  ["a moved boundary", { ...TRACKS, Midnight: "00:02:00" }],
])("tracks keep their items after %s", async (_change, tracks) => {
  const library = await scanAlbum();
  const trackIds = await library.getTrackIds();

  await library.write({ "Set/Set.cue": `${createCueSheet("Set.flac", tracks)}\n` });
  await library.rescan();

  expect(await library.getTrackIds()).toMatchObject(trackIds);
});

test("tracks keep their items when their directory moves", async () => {
  const library = await scanAlbum();
  const trackIds = await library.getTrackIds();

  await library.move("Set", "Ann Reed/Night Set (1999)");
  await library.rescan();

  expect(await library.getTrackIds()).toEqual(trackIds);
});

test("a collection that had the whole file has all tracks of an added sheet", async () => {
  const library = await scanFiles(server, "music", { "Set/Set.flac": createDistinctCopy(audio) });
  const itemIds = [(await library.getFile("Set/Set.flac")).itemId];
  await server.admin.post("/api/collections", { id: "night", name: "Night", itemIds });

  await library.write({ "Set/Set.cue": createCueSheet("Set.flac", TRACKS) });
  await library.rescan();

  const { items } = (await server.admin.get("/api/collections/night/items")).body;
  expect(items.map(({ title }) => title)).toEqual(Object.keys(TRACKS));
});

test("the sheet of a skipped file doesn't divide the file beside it", async () => {
  const library = await scanFiles(server, "music", {
    "Set/Image.tak": "unread",
    "Set/Bonus.flac": createDistinctCopy(audio),
    "Set/Set.cue": createCueSheet("Image.wav", TRACKS),
  });

  expect(await library.getItemOfFile("Set/Bonus.flac")).toMatchObject({ title: "Bonus", durationMs: 6000 });
});

describe("a removed sheet", () => {
  async function removeSheet() {
    const library = await scanAlbum();
    const trackIds = await library.getTrackIds();
    await library.remove("Set/Set.cue");
    await library.rescan();
    return { library, trackIds };
  }

  test("leaves the whole file, with the first track's item", async () => {
    const { library, trackIds } = await removeSheet();

    expect(await library.listTracks()).toMatchObject([{ id: trackIds.Dusk, title: "Set", durationMs: 6000 }]);
  });

  test("gives the same items when it returns", async () => {
    const { library, trackIds } = await removeSheet();

    await library.write({ "Set/Set.cue": createCueSheet("Set.flac", TRACKS) });
    await library.rescan();

    expect(await library.getTrackIds()).toEqual(trackIds);
  });

  test("leaves tracks that a purge deletes", async () => {
    const { library } = await removeSheet();

    await server.admin.delete(`/api/admin/libraries/${library.id}/missing-files`);

    expect(await listLibraryFiles(server.admin, library.id)).toHaveLength(1);
  });
});

test.each(["Ann Reed/Book/Book.flac", "Book.flac"])(
  "the sheet of the audiobook %s gives its chapters",
  async (path) => {
    const library = await scanFiles(server, "audiobooks", {
      [path]: createDistinctCopy(audio),
      [path.replace("flac", "cue")]: createCueSheet("Book.flac", TRACKS),
    });

    expect((await library.getItemOfFile(path)).chapters).toMatchObject([
      { title: "Dusk", startMs: 0 },
      { title: "Midnight", startMs: 1000 },
      { title: "Dawn", startMs: 3000 },
    ]);
  },
);
