import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { eq, sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import {
  DOWNLOAD_PROFILE,
  listFiles,
  prepareDownload,
  requestDownload,
  waitForDownload,
} from "../../test/downloads";
import { createDistinctCopy, createVideo } from "../../test/media-fixtures";
import { createLongMovie } from "../../test/playback/videos";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";
import { deleteExpiredDownloadsJob } from "./cleanup";
import { getPreparationDirectory } from "./directories";
import { prepareDownloadJob } from "./preparations";
import { downloadPreparations, downloads } from "./schema";

const server = await startSuiteServer();
const { admin, database, context } = server;
const longMovie = await readFile(await createLongMovie(server, "long.mkv"));
/** Makes the long movie take seconds. */
const SLOW_CHOICES = { maxHeight: 32 };

async function scanMovie(fileName, bytes = undefined) {
  const content = createDistinctCopy(bytes ?? (await createVideo(path.extname(fileName).slice(1))));
  const library = await scanFiles(server, "movies", { [fileName]: content });
  return { library, filePath: path.join(library.rootPath, fileName), ...(await library.listItems())[0] };
}

async function getDirectory(download) {
  const [{ preparationId }] = await database.select().from(downloads).where(eq(downloads.id, download.id));
  return getPreparationDirectory(context, preparationId);
}

const listNiceValues = (filePath) =>
  execFileSync("ps", ["-A", "-ww", "-o", "ni=,args="], { encoding: "utf8" })
    .split("\n")
    .filter((line) => line.includes(filePath) && line.includes("-progress"))
    .map((line) => parseInt(line));

const getFileStatus = async (download) => (await server.anonymous.get(listFiles(download)[0].url)).status;
const restrictLibraries = ({ id }) => admin.patch(`/api/admin/users/${id}`, { libraryIds: [] });

describe("a preparation", () => {
  test("is shared by equal requests of two accounts", async () => {
    const movie = await scanMovie("Shared.mkv");

    const first = await prepareDownload(admin, movie.id);
    const second = await requestDownload(await server.createMember(), movie.id);

    expect(listFiles(second)[0].name).toBe(listFiles(first)[0].name);
  });

  test("gives a repeated request the same URLs", async () => {
    const movie = await scanMovie("Repeated.mkv");
    const first = await prepareDownload(admin, movie.id);

    expect(await requestDownload(admin, movie.id)).toEqual(first);
  });

  test("stays for another account when one deletes its download", async () => {
    const movie = await scanMovie("Kept.mkv");
    const member = await server.createMember();
    const [own, other] = [await prepareDownload(admin, movie.id), await prepareDownload(member, movie.id)];

    await admin.delete(`/api/downloads/${own.id}`);

    expect(await getFileStatus(other)).toBe(200);
  });

  test("is deleted with its last download", async () => {
    const download = await prepareDownload(admin, (await scanMovie("Deleted.mkv")).id);
    const directory = await getDirectory(download);

    await admin.delete(`/api/downloads/${download.id}`);

    expect(existsSync(directory)).toBe(false);
  });

  test.each([
    ["6 days", true],
    ["8 days", false],
  ])("after %s is kept: %s", async (age, isKept) => {
    const download = await prepareDownload(admin, (await scanMovie("Old.mkv")).id);
    const directory = await getDirectory(download);
    await database
      .update(downloads)
      .set({ createdAt: sql`now() - ${age}::interval` })
      .where(eq(downloads.id, download.id));

    await deleteExpiredDownloadsJob.run(context);

    expect(existsSync(directory)).toBe(isKept);
  });

  test("is made again when its directory is gone", async () => {
    const movie = await scanMovie("Lost.mkv");
    await rm(await getDirectory(await prepareDownload(admin, movie.id)), { recursive: true });

    expect(await getFileStatus(await prepareDownload(admin, movie.id))).toBe(200);
  });

  test("runs at the lowest priority until it is cancelled", async () => {
    const { id, filePath } = await scanMovie("Cancelled.mkv", longMovie);
    const download = await requestDownload(admin, id, SLOW_CHOICES);
    await expect.poll(() => listNiceValues(filePath), { timeout: 60_000 }).toEqual([19]);

    await admin.delete(`/api/downloads/${download.id}`);

    await expect.poll(() => listNiceValues(filePath), { timeout: 5000 }).toEqual([]);
  });

  test("that a shutdown interrupts completes when its job runs again", async () => {
    const download = await prepareDownload(admin, (await scanMovie("Interrupted.mkv")).id);
    const preparationId = path.basename(await getDirectory(download));
    await database
      .update(downloadPreparations)
      .set({ status: "preparing", content: null })
      .where(eq(downloadPreparations.id, preparationId));
    const shutdown = new AbortController();
    const interruptedRun = prepareDownloadJob.run(context, { preparationId }, shutdown.signal);
    shutdown.abort();
    await expect(interruptedRun).rejects.toThrow();

    await prepareDownloadJob.run(context, { preparationId }, new AbortController().signal);

    expect(await getFileStatus(await waitForDownload(admin, download.id))).toBe(200);
  });

  test("that fails says so, and leaves no file", async () => {
    const movie = await scanMovie("Damaged.mkv");
    await prepareDownload(admin, movie.id);
    await writeFile(movie.filePath, "not a video");

    const download = await prepareDownload(admin, movie.id);

    expect([download.error.code, existsSync(await getDirectory(download))]).toEqual([
      "conversion_failed",
      false,
    ]);
  });

  test("that wouldn't fit the disk fails with that cause", async () => {
    const movie = await scanMovie("Huge.mkv");
    await database.execute(
      sql`update media_files set duration_ms = 2e9, bitrate = 2e9 where item_id = ${movie.id}`,
    );

    expect((await prepareDownload(admin, movie.id)).error.code).toBe("server_disk_full");
  });
});

describe("a file", () => {
  test.each(["Range.mp4", "Range.mkv"])("of %s supports Range", async (fileName) => {
    const [{ url, sizeBytes }] = listFiles(await prepareDownload(admin, (await scanMovie(fileName)).id));

    const response = await fetch(server.baseUrl + url, { headers: { range: "bytes=10-" } });

    expect([response.status, (await response.arrayBuffer()).byteLength]).toEqual([206, sizeBytes - 10]);
  });

  test("whose source was edited without a scan is refused, and gets another name", async () => {
    const movie = await scanMovie("Edited.mp4");
    const earlier = await requestDownload(admin, movie.id);

    await writeFile(movie.filePath, await readFile(movie.filePath));

    expect(await getFileStatus(earlier)).toBe(410);
    expect(listFiles(await requestDownload(admin, movie.id))[0].name).not.toBe(listFiles(earlier)[0].name);
  });

  test("follows its source's rename", async () => {
    const movie = await scanMovie("Before.mp4");
    const download = await requestDownload(admin, movie.id);

    await movie.library.move("Before.mp4", "After.mp4");

    expect(await getFileStatus(download)).toBe(200);
  });
});

test("a series has no download of its own", async () => {
  const library = await scanFiles(server, "series", {
    "Tides/S01E01.mkv": createDistinctCopy(await createVideo()),
  });
  const [series] = await library.listItems();

  const { status } = await admin.post("/api/downloads", { itemId: series.id, profile: DOWNLOAD_PROFILE });

  expect(status).toBe(400);
});

test.each([
  ["nothing changes", "allowed", async () => {}],
  ["the account loses its library", "revoked", ({ member }) => restrictLibraries(member)],
  [
    "its file is deleted",
    "missing",
    async ({ movie }) => {
      await movie.library.write({ "Other.mp4": createDistinctCopy(await createVideo("mp4", "32x32")) });
      await movie.library.remove("Access.mp4");
      await movie.library.rescan();
    },
  ],
  [
    "its library is removed",
    "missing",
    ({ movie }) => admin.delete(`/api/admin/libraries/${movie.libraryId}`),
  ],
])("when %s, a download is %s", async (_name, expectedAccess, changeServer) => {
  const [member, movie] = [await server.createMember(), await scanMovie("Access.mp4")];
  await requestDownload(member, movie.id);

  await changeServer({ member, movie });

  expect((await member.post("/api/download-access", { itemIds: [movie.id] })).body).toEqual([expectedAccess]);
});
