import { symlink } from "node:fs/promises";
import path from "node:path";
import { eq } from "drizzle-orm";
import { afterEach, expect, test, vi } from "vitest";
import { mediaFiles } from "../../src/catalog/schema";
import { diskFaults } from "../disk-faults";
import { createAudio, createDistinctCopy, createVideo } from "../media-fixtures";
import { scanFiles } from "../scanned-library";
import { startSuiteServer } from "../suite-server";
import { getPercent, savePercent } from "./item-data";

vi.mock("../../src/storage/media-file-system", async (importOriginal) => {
  const { withDiskFaults } = await import("../disk-faults");
  const original = await importOriginal();
  return {
    ...original,
    readdir: withDiskFaults(original.readdir),
    realpath: withDiskFaults(original.realpath),
  };
});

const server = await startSuiteServer();
const { admin } = server;
const [video, sound] = await Promise.all([createVideo(), createAudio()]);
const EPISODE_PATH = "Mount/Season 1/S01E01.mkv";
afterEach(() => diskFaults.failingDirectories.clear());

async function createSeries() {
  const content = createDistinctCopy(video);
  const library = await scanFiles(server, "series", {
    "Kept/S01E01.mkv": createDistinctCopy(video),
    [EPISODE_PATH]: content,
  });
  const episode = await library.getItemOfFile(EPISODE_PATH);
  await savePercent(admin, episode.id, 40);
  return {
    library,
    episode,
    mountPath: path.join(library.rootPath, "Mount"),
    purge: (body?) => admin.sendRequest("DELETE", `/api/admin/libraries/${library.id}/missing-files`, body),
    async emptyMount() {
      await library.remove("Mount/Season 1");
      await library.rescan();
    },
    async restoreFile() {
      await library.write({ [EPISODE_PATH]: content });
    },
  };
}

test("a purge keeps the item of a file that is present but unreadable", async () => {
  const { library, episode, purge, restoreFile } = await createSeries();
  await library.write({ [EPISODE_PATH]: "damaged" });
  await library.rescan();

  await purge();

  await restoreFile();
  await library.rescan();
  expect(await library.getItemOfFile(EPISODE_PATH)).toMatchObject({
    seriesId: episode.seriesId,
    progress: { percent: 40 },
  });
});

test("a purge keeps a missing file that has returned since the scan", async () => {
  const { library, episode, purge, restoreFile } = await createSeries();
  await library.remove("Mount");
  await library.rescan();
  await restoreFile();

  await purge();

  expect(await getPercent(admin, episode.id)).toBe(40);
});

test("a purge keeps a missing file whose directory can't be read", async () => {
  const { episode, mountPath, purge, emptyMount } = await createSeries();
  await emptyMount();
  diskFaults.failingDirectories.add(mountPath);

  await purge({ emptyDirectories: [mountPath] });

  expect(await getPercent(admin, episode.id)).toBe(40);
});

test("a purge takes a deleted directory's series", async () => {
  const { library, episode, purge } = await createSeries();
  await library.remove("Mount");
  await library.rescan();

  await purge();

  expect((await admin.get(`/api/progress/${episode.seriesId}/history`)).status).toBe(404);
});

test("the summary names an empty directory, and counts its items apart", async () => {
  const { library, mountPath, emptyMount } = await createSeries();

  await emptyMount();

  expect((await admin.get(`/api/admin/libraries/${library.id}/summary`)).body).toMatchObject({
    missingFileCount: 1,
    emptyDirectories: [{ path: mountPath, fileCount: 1 }],
    purge: { itemCount: 0 },
    purgeWithEmptyDirectories: { itemCount: 1, progressCount: 1 },
  });
});

test.each([
  ["no directory", () => undefined, "missing"],
  ["another directory", (mountPath) => ({ emptyDirectories: [`${mountPath} 2`] }), "missing"],
  ["the directory", (mountPath) => ({ emptyDirectories: [mountPath] }), undefined],
])("an empty directory's file after a purge that names %s", async (_name, createBody, expectedStatus) => {
  const { library, mountPath, purge, emptyMount } = await createSeries();
  await emptyMount();

  await purge(createBody(mountPath));

  expect((await library.getFile(EPISODE_PATH))?.status).toBe(expectedStatus);
});

test("a link to an absent directory needs the same confirmation", async () => {
  const { library, mountPath } = await createSeries();
  await library.remove("Mount");
  await symlink(`${library.rootPath}-absent`, mountPath);
  await library.rescan();

  const { body } = await admin.get(`/api/admin/libraries/${library.id}/summary`);

  expect(body.emptyDirectories).toEqual([{ path: mountPath, fileCount: 1 }]);
});

test("a directory that fails with EIO is reported, and its items stay", async () => {
  const { library, episode, mountPath } = await createSeries();
  diskFaults.failingDirectories.add(mountPath);

  await library.rescan();

  expect(await library.getFile("Mount")).toMatchObject({
    status: "unreadable",
    error: "It can't be read (EIO)",
  });
  expect(await library.getItemOfFile(EPISODE_PATH)).toMatchObject({ id: episode.id });
});

test("a link whose target fails with EIO keeps its items", async () => {
  const { library, episode, mountPath } = await createSeries();
  await library.move("Mount", `../${library.id}`);
  await symlink(`../${library.id}`, mountPath);
  diskFaults.failingDirectories.add(mountPath);

  await library.rescan();

  expect(await library.getItemOfFile(EPISODE_PATH)).toMatchObject({ id: episode.id });
});

test("an audiobook keeps its timeline while one disc's directory fails", async () => {
  const library = await scanFiles(server, "audiobooks", {
    "Story/Disc 1/01.mp3": createDistinctCopy(sound),
    "Story/Disc 2/01.mp3": createDistinctCopy(sound),
  });
  const [{ durationMs }] = await library.listItems();
  diskFaults.failingDirectories.add(path.join(library.rootPath, "Story/Disc 1"));

  await library.rescan();

  expect(await library.listItems()).toMatchObject([{ durationMs }]);
});

test("a deleted original's position reaches its copy when the copy's mount answers again", async () => {
  const content = createDistinctCopy(video);
  const library = await scanFiles(server, "series", { "Old/S01E01.mkv": content, [EPISODE_PATH]: content });
  await savePercent(admin, (await library.getFile("Old/S01E01.mkv")).itemId, 40);
  diskFaults.failingDirectories.add(path.join(library.rootPath, "Mount"));
  await library.remove("Old");
  await library.rescan();

  diskFaults.failingDirectories.clear();
  await library.rescan();

  expect(await library.getItemOfFile(EPISODE_PATH)).toMatchObject({ progress: { percent: 40 } });
});

test("a position that is written for a missing item is there when it returns", async () => {
  const { library, episode, emptyMount, restoreFile } = await createSeries();
  await emptyMount();

  await savePercent(admin, episode.id, 60);

  await restoreFile();
  await library.rescan();
  expect(await library.getItem(episode.id)).toMatchObject({ progress: { percent: 60 } });
});

test("a missing series can be marked as watched", async () => {
  const { episode, emptyMount } = await createSeries();
  await emptyMount();

  const { body } = await admin.put(`/api/progress/${episode.seriesId}/episodes`, { completed: true });

  expect(body.changedEpisodeIds).toEqual([episode.id]);
});

test("a missing item that is added to a collection is in it when it returns", async () => {
  const { library, episode, emptyMount, restoreFile } = await createSeries();
  const { id } = (await admin.post("/api/collections", { name: "Later" })).body;
  await emptyMount();

  await admin.put(`/api/collections/${id}/items/${episode.id}`);

  await restoreFile();
  await library.rescan();
  expect((await admin.get("/api/collections")).body).toMatchObject([{ itemIds: [episode.id] }]);
});

test("an older scanner's file below an unreadable directory doesn't make scans repeat", async () => {
  const { library, mountPath } = await createSeries();
  await server.database
    .update(mediaFiles)
    .set({ scannerVersion: 0 })
    .where(eq(mediaFiles.libraryId, library.id));
  diskFaults.failingDirectories.add(mountPath);

  await library.rescan();

  expect((await admin.get(`/api/admin/libraries/${library.id}/scans`)).body.length).toBeLessThan(6);
});

test("a skipped file below an unreadable directory stays listed", async () => {
  const { library, mountPath } = await createSeries();
  await library.write({ "Mount/Disc.iso": "x" });
  await library.rescan();
  diskFaults.failingDirectories.add(mountPath);

  await library.rescan();

  expect(await library.getFile("Mount/Disc.iso")).toMatchObject({ status: "skipped" });
});
