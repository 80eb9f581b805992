import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createScannedLibrary, listLibraryFiles, rescanLibrary } from "../../../test/libraries";
import { createDistinctCopy, createJpeg, createVideo, writeFiles } from "../../../test/media-fixtures";
import { HLS_PROFILE } from "../../../test/playback/videos";
import { startSuiteServer } from "../../../test/suite-server";

const server = await startSuiteServer();
const { admin } = server;
const VIDEO = await createVideo();

async function createMovies() {
  const directory = path.join(server.temporaryDirectory, randomUUID());
  await writeFiles(directory, {
    "Kept (2001).mkv": VIDEO,
    "Lost (2002).mkv": createDistinctCopy(VIDEO),
  });
  const { id: libraryId } = await createScannedLibrary(admin, "movies", directory);
  const [kept, lost] = (await admin.get(`/api/items?libraryId=${libraryId}`)).body.items;
  return { directory, libraryId, kept, lost };
}

function uploadArtwork(item, body) {
  const headers = { authorization: `Bearer ${admin.token}`, "content-type": "image/jpeg" };
  return fetch(`${server.baseUrl}/api/admin/items/${item.id}/artwork`, { method: "PUT", headers, body });
}

test("an edit survives a rescan, while other fields follow the files", async () => {
  const { directory, libraryId, kept } = await createMovies();
  await admin.patch(`/api/admin/items/${kept.id}`, { title: "Corrected" });

  await writeFiles(directory, {
    "Kept (2001).nfo": "<movie><title>From NFO</title><plot>A plot.</plot></movie>",
  });
  await rescanLibrary(admin, libraryId);

  expect((await admin.get(`/api/items/${kept.id}`)).body).toMatchObject({
    title: "Corrected",
    overview: "A plot.",
  });
});

test("removing the edits restores the scanned values", async () => {
  const { kept } = await createMovies();
  await admin.patch(`/api/admin/items/${kept.id}`, { title: "Corrected", year: null });

  const { body } = await admin.delete(`/api/admin/items/${kept.id}/edits`);

  expect(body).toMatchObject({ title: "Kept", year: 2001, isEdited: false });
});

test("uploaded artwork is served", async () => {
  const { kept } = await createMovies();

  const { artworkUrl } = await (await uploadArtwork(kept, await createJpeg("red", 40, 60))).json();

  expect(await sharp((await server.anonymous.get(artworkUrl)).body).metadata()).toMatchObject({
    width: 40,
    height: 60,
  });
});

test("an upload that isn't an image gets 400", async () => {
  const { kept } = await createMovies();

  expect((await uploadArtwork(kept, "plain text")).status).toBe(400);
});

test("the summary counts what a purge would delete", async () => {
  const { directory, libraryId, lost } = await createMovies();
  await admin.put(`/api/progress/${lost.id}`, {
    percent: 50,
    clientSessionStartedAt: new Date(0).toISOString(),
  });
  await rm(path.join(directory, "Lost (2002).mkv"));
  await rescanLibrary(admin, libraryId);

  const { body } = await admin.get(`/api/admin/libraries/${libraryId}/summary`);

  expect(body).toMatchObject({
    missingFileCount: 1,
    removal: { itemCount: 2 },
    purge: { itemCount: 1, progressCount: 1 },
  });
});

test("a purge forgets only the missing files", async () => {
  const { directory, libraryId } = await createMovies();
  await rm(path.join(directory, "Lost (2002).mkv"));
  await rescanLibrary(admin, libraryId);

  await admin.delete(`/api/admin/libraries/${libraryId}/missing-files`);

  expect(await listLibraryFiles(admin, libraryId)).toMatchObject([{ path: "Kept (2001).mkv" }]);
});

test("the directory picker lists directories in natural order, without files or hidden ones", async () => {
  const directory = path.join(server.temporaryDirectory, "picker");
  await writeFiles(directory, { "Disk 10/a": "", "Disk 2/a": "", ".hidden/a": "", "file.txt": "" });

  const { body } = await admin.get(`/api/admin/directories?path=${encodeURIComponent(directory)}`);

  expect(body.directories.map(({ name }) => name)).toEqual(["Disk 2", "Disk 10"]);
});

test("activity names who plays what, in which mode and why, until the session ends", async () => {
  const { kept } = await createMovies();
  const member = await server.createMember("ada");
  const session = (await member.post(`/api/playback/${kept.id}`, { profile: HLS_PROFILE })).body;

  const whilePlaying = (await admin.get("/api/admin/playbacks")).body;
  await member.delete(`/api/playback-sessions/${session.id}`);

  expect(whilePlaying).toMatchObject([
    {
      username: "ada",
      item: { title: "Kept" },
      mode: "remux",
      reason: "The device doesn't play the mkv container",
    },
  ]);
  expect((await admin.get("/api/admin/playbacks")).body).toEqual([]);
});
