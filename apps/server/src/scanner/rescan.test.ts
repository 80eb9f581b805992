import { rename, symlink, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { waitForScan } from "../../test/libraries";
import { createAudio, createJpeg, createVideo } from "../../test/media-fixtures";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";
import { updateMetadataLayer } from "../catalog/metadata-layers";
import { queueScan, scanLibraryJob } from "./scan-jobs";
import { scans } from "./schema";

const server = await startSuiteServer();
const [video, betterVideo, track, otherTrack, flacTrack, photo, otherPhoto] = await Promise.all([
  createVideo(),
  createVideo("mp4", "128x72"),
  createAudio(),
  createAudio("mp3", {}, { seconds: 2 }),
  createAudio("flac"),
  createJpeg("red"),
  createJpeg("blue", 80),
]);

test("an unchanged rescan reads no media file", async () => {
  const library = await scanFiles(server, "images", { "a.jpg": photo });
  const filePath = path.join(library.rootPath, "a.jpg");
  await utimes(filePath, 1000, 1000);
  await library.rescan();
  await writeFile(filePath, Buffer.alloc(photo.length));
  await utimes(filePath, 1000, 1000);

  expect(await library.rescan()).toMatchObject({
    processedFileCount: 1,
    changedFileCount: 0,
    unreadableFileCount: 0,
  });
});

test("a renamed movie keeps its item", async () => {
  const library = await scanFiles(server, "movies", { "untitled.mkv": video });
  const [before] = await library.listItems();

  await library.move("untitled.mkv", "Marsh Light (2020)/Marsh Light (2020).mkv");
  const scan = await library.rescan();

  expect(await library.listItems()).toMatchObject([{ id: before.id, title: "Marsh Light" }]);
  expect(scan.missingFileCount).toBe(0);
});

test("a movie that is replaced by a better copy keeps its item", async () => {
  const library = await scanFiles(server, "movies", { "Marsh.Light.2020.720p.mkv": video });
  const [before] = await library.listItems();

  await library.remove("Marsh.Light.2020.720p.mkv");
  await library.write({ "Marsh Light (2020)/Marsh Light (2020).mp4": betterVideo });
  await library.rescan();

  expect(await library.getItem(before.id)).toMatchObject({ versions: [{ container: "mp4", width: 128 }] });
});

test("a movie is described by its remaining version when another directory's is deleted", async () => {
  const library = await scanFiles(server, "movies", { "A/Marsh Light (2020).mkv": video });
  await library.write({ "B/Marsh Light (2020).mp4": betterVideo });
  await library.rescan();

  await library.remove("B");
  await library.rescan();

  expect(await library.listItems()).toMatchObject([{ width: 64 }]);
});

test("a track that is replaced by a lossless copy keeps its item", async () => {
  const library = await scanFiles(server, "music", { "Band/Album/01 Song.mp3": track });
  const before = await library.getItemOfFile("Band/Album/01 Song.mp3");

  await library.remove("Band/Album/01 Song.mp3");
  await library.write({ "Band/Album/01 Song.flac": flacTrack });
  await library.rescan();

  expect(await library.getItem(before.id)).toMatchObject({ versions: [{ container: "flac" }] });
});

test("a track keeps its item when the better copy arrives before the old one is deleted", async () => {
  const library = await scanFiles(server, "music", { "Band/Album/01 Song.mp3": track });
  const before = await library.getItemOfFile("Band/Album/01 Song.mp3");
  await library.write({ "Band/Album/01 Song.flac": flacTrack });
  await library.rescan();

  await library.remove("Band/Album/01 Song.mp3");
  await library.rescan();

  expect(await library.listItems(`parentId=${before.parentId}`)).toMatchObject([{ id: before.id }]);
  expect(await library.getItem(before.id)).toMatchObject({ versions: [{ container: "flac" }] });
});

test("a renamed series keeps its series, season and episode", async () => {
  const library = await scanFiles(server, "series", { "Old Name/Season 1/E01.mkv": video });
  const { id, parentId, seriesId } = await library.getItemOfFile("Old Name/Season 1/E01.mkv");

  await library.move("Old Name", "New Name (2020)");
  await library.rescan();

  expect(await library.getItem(id)).toMatchObject({ parentId, seriesId, seriesTitle: "New Name" });
});

test("a photo that moves out of a gallery leaves that gallery as it was", async () => {
  const library = await scanFiles(server, "images", { "Trip/a.jpg": photo, "Trip/b.jpg": otherPhoto });
  const [trip] = await library.listItems();

  await library.move("Trip/a.jpg", "Best/a.jpg");
  await library.rescan();

  expect(await library.listItems()).toMatchObject([
    { title: "Best" },
    { id: trip.id, title: "Trip", childCount: 1 },
  ]);
});

test("a copy of a file that is still present is another item", async () => {
  const library = await scanFiles(server, "images", { "Trip/a.jpg": photo });

  await library.write({ "Trip/b.jpg": photo });
  await library.rescan();

  expect(await library.listItems()).toMatchObject([{ childCount: 2 }]);
});

test("a vanished album is hidden with its artist, and both return with its files", async () => {
  const library = await scanFiles(server, "music", {
    "One/First/1.mp3": track,
    "Two/Second/1.mp3": otherTrack,
  });
  const listArtists = () => library.listItems(`libraryId=${library.id}&kind=artist`);
  const artists = await listArtists();

  await library.remove("Two");
  await library.rescan();
  expect(await listArtists()).toMatchObject([{ title: "One" }]);
  expect(await library.getFile("Two/Second/1.mp3")).toMatchObject({ status: "missing" });

  await library.write({ "Two/Second/1.mp3": otherTrack });
  await library.rescan();
  expect(await listArtists()).toEqual(artists);
});

test.each([
  ["empty", (library) => library.remove("a.jpg"), /is empty/],
  ["absent", (library) => rename(library.rootPath, `${library.rootPath}-unmounted`), /ENOENT/],
])("an %s root fails the scan and changes nothing", async (_name, breakRoot, error) => {
  const library = await scanFiles(server, "images", { "a.jpg": photo });

  await breakRoot(library);

  expect(await library.rescan()).toMatchObject({ status: "failed", error: expect.stringMatching(error) });
  expect(await library.getFile("a.jpg")).toMatchObject({ status: "indexed" });
});

test("a file that was damaged for a while returns as the same item", async () => {
  // A copy of `photo` would count as the moved content of an earlier test's emptied library.
  const uniquePhoto = await createJpeg("green", 72);
  const library = await scanFiles(server, "images", { "a.jpg": uniquePhoto });
  const { id } = await library.getItemOfFile("a.jpg");
  await library.write({ "a.jpg": "half a file" });
  await library.rescan();

  await library.write({ "a.jpg": uniquePhoto });
  await library.rescan();

  expect(await library.getItem(id)).toMatchObject({ title: "a" });
});

test("symbolic-link loops end, and a linked directory outside the root is indexed once", async () => {
  const outside = await scanFiles(server, "images", { "b.jpg": otherPhoto });
  const library = await scanFiles(server, "images", { "Trip/a.jpg": photo });
  await symlink("..", path.join(library.rootPath, "Trip/root"));
  await symlink("..", path.join(library.rootPath, "parent"));
  await symlink(outside.rootPath, path.join(library.rootPath, "Linked"));
  await symlink(".", path.join(outside.rootPath, "self"));

  expect(await library.rescan()).toMatchObject({ status: "completed", totalFileCount: 2 });
});

test("an edit outranks connected metadata and a changed sidecar, through a rescan", async () => {
  const library = await scanFiles(server, "movies", { "Film (2001).mkv": video });
  const [{ id }] = await library.listItems();
  await updateMetadataLayer(server.database, id, "edits", { title: "Edited" });
  await updateMetadataLayer(server.database, id, "connectedMetadata", { title: "Connected", year: 2002 });

  await library.write({
    "Film (2001).nfo": "<movie><title>NFO</title><year>2003</year><plot>Plot</plot></movie>",
  });
  await library.rescan();

  expect(await library.getItem(id)).toMatchObject({ title: "Edited", year: 2002, overview: "Plot" });
});

test("an album's edited title reaches its tracks, and goes when the edits are removed", async () => {
  const library = await scanFiles(server, "music", { "Band/Album/1.mp3": track });
  const { id, parentId } = await library.getItemOfFile("Band/Album/1.mp3");

  await updateMetadataLayer(server.database, parentId, "edits", { title: "Edited" });
  expect(await library.getItem(id)).toMatchObject({ albumTitle: "Edited" });

  await updateMetadataLayer(server.database, parentId, "edits", null);
  expect(await library.getItem(id)).toMatchObject({ albumTitle: "Album" });
});

test("a scan that a crash left running continues when its job runs again", async () => {
  const library = await scanFiles(server, "images", { "a.jpg": photo });
  await library.write({ "b.jpg": otherPhoto });
  await server.database.update(scans).set({ status: "running" }).where(eq(scans.id, library.scan.id));

  await scanLibraryJob.run(server.context, { scanId: library.scan.id }, new AbortController().signal);

  expect((await waitForScan(server.admin, library.id)).scan).toMatchObject({
    status: "completed",
    processedFileCount: 2,
  });
});

test("the watcher's scan leaves a file that is still being written for a later scan", async () => {
  const library = await scanFiles(server, "images", { "a.jpg": photo });
  await library.write({ "b.jpg": otherPhoto.subarray(0, 10) });
  // A time just ahead keeps the file unsettled for longer, on a slow machine too.
  const modifiedAt = new Date(Date.now() + 4000);
  await utimes(path.join(library.rootPath, "b.jpg"), modifiedAt, modifiedAt);

  const { id } = await queueScan(server.database, library.id, "watcher");

  await expect
    .poll(() => server.database.select().from(scans).where(eq(scans.id, id)), { timeout: 30_000 })
    .toMatchObject([{ status: "completed", changedFileCount: 0 }]);
  expect(await library.getFile("b.jpg")).toBeUndefined();
});

test("the watcher indexes a new file without a request", async () => {
  const library = await scanFiles(server, "images", { "a.jpg": photo });

  await library.write({ "New/b.jpg": otherPhoto });

  await expect
    .poll(() => library.getFile("New/b.jpg"), { timeout: 40_000, interval: 250 })
    .toMatchObject({ status: "indexed" });
});
