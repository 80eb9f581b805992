import { execFileSync } from "node:child_process";
import { mkdir, mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import which from "which";
import { createTemporaryDatabase } from "../databases";
import { createScannedLibrary, listLibraryFiles, waitForScan } from "../libraries";
import { createJpeg, writeFiles } from "../media-fixtures";
import { openHlsStream } from "../playback/hls-client";
import { createLongMovie, HLS_PROFILE, listStreamingProcessIds } from "../playback/videos";
import { startDatabaseRelay } from "./database-relay";
import { startServerProcess } from "./server-process";

const POLL = { timeout: 30_000, interval: 100 };
const PHOTO_COUNT = 300;
const WRITER_COUNT = 8;

const directory = await mkdtemp(path.join(tmpdir(), "mantel-faults-"));
const dataDirectory = path.join(directory, "data");
const database = await createTemporaryDatabase();
const relay = await startDatabaseRelay(database.url);
const environment = {
  DATABASE_URL: relay.url,
  DATA_DIRECTORY: dataDirectory,
  TMPDIR: path.join(directory, "tmp"),
};
await mkdir(environment.TMPDIR);
let server = await startServerProcess(environment);
afterAll(async () => {
  await server.kill("SIGKILL");
  relay.stop();
  await database.drop();
  await rm(directory, { recursive: true, force: true });
});

const image = await createJpeg();
await writeFiles(directory, { "movies/Signal.jpg": image });
const moviePath = await createLongMovie({ temporaryDirectory: directory }, "movies/Signal.mkv");
await createScannedLibrary(server.admin, "movies", path.dirname(moviePath));
const [movie] = (await server.admin.get("/api/items?kind=movie")).body.items;

async function startStream(options = {}) {
  const { body } = await server.admin.post(`/api/playback/${movie.id}`, { profile: HLS_PROFILE, ...options });
  return body.streamUrl;
}

const getSegment = (streamUrl, index) => server.admin.get(streamUrl.replace("master.m3u8", `${index}.m4s`));

async function listTemporaryFiles() {
  return (await readdir(dataDirectory, { recursive: true })).filter((name) =>
    /\.(tmp|partial)$|unpacking-/.test(name),
  );
}

/** Starts a scan, and holds it inside the transaction that stores its first files. */
async function startBlockedScan(name) {
  const photos = Array.from({ length: PHOTO_COUNT }, (_, index) => [`${index % 10}/${index}.jpg`, image]);
  await writeFiles(path.join(directory, name), Object.fromEntries(photos));
  const blocker = new pg.Client(database.url);
  await blocker.connect();
  await blocker.query("begin; lock table media_files in share mode");
  const { body } = await server.admin.post("/api/admin/libraries", {
    name,
    kind: "images",
    paths: [path.join(directory, name)],
  });
  const countBlockedStatements = async () =>
    (
      await blocker.query(
        "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))",
      )
    ).rowCount;
  await expect.poll(countBlockedStatements, POLL).toBeGreaterThan(0);
  return { libraryId: body.id, unblock: () => blocker.end() };
}

/** Creates collections concurrently until the server stops accepting them. */
async function startWriteBurst(name) {
  const acknowledgedNames = [];
  const writers = Array.from({ length: WRITER_COUNT }, async (_, writerIndex) => {
    for (let index = 0; ; index++) {
      const response = await server.admin
        .post("/api/collections", { name: `${name} ${writerIndex} ${index}` })
        .catch(() => null);
      if (response?.status !== 201) return;
      acknowledgedNames.push(response.body.name);
    }
  });
  await expect.poll(() => acknowledgedNames.length, POLL).toBeGreaterThan(50);
  return { acknowledgedNames, completion: Promise.all(writers) };
}

async function expectScanToComplete(libraryId) {
  expect((await waitForScan(server.admin, libraryId, 250)).scan.status).toBe("completed");
  const indexedFiles = await listLibraryFiles(server.admin, libraryId);
  expect(new Set(indexedFiles.map(({ itemId }) => itemId)).size).toBe(PHOTO_COUNT);
}

async function expectWritesToSurvive({ acknowledgedNames }) {
  const names = (await server.admin.get("/api/collections")).body.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(acknowledgedNames));
}

describe("SIGKILL during a scan, a transcode and a burst of writes", () => {
  let scan, burst, streamUrl;

  test("leaves no ffmpeg", async () => {
    streamUrl = await startStream({ forceTranscode: true });
    await (await openHlsStream(server.baseUrl, streamUrl)).fetchSegment(0);
    expect(listStreamingProcessIds(moviePath)).toHaveLength(1);
    scan = await startBlockedScan("killed");
    burst = await startWriteBurst("killed");

    await server.kill("SIGKILL");
    await Promise.all([burst.completion, scan.unblock()]);

    await expect.poll(() => listStreamingProcessIds(moviePath), POLL).toEqual([]);
  });

  test("leaves no temporary file after the next start", async () => {
    // A kill rarely lands inside a write, so these stand for one of each kind.
    await writeFiles(dataDirectory, {
      "cache/artwork/ab/abc/320.jpeg.1.tmp": "",
      "cache/comics/unpacking-1/0": "",
      "backups/mantel.zip.partial": "",
    });

    server = await startServerProcess(environment);

    await expect.poll(listTemporaryFiles, POLL).toEqual([]);
  });

  test("keeps every acknowledged write", () => expectWritesToSurvive(burst));

  test("keeps the stream's URLs working", async () => {
    expect((await getSegment(streamUrl, 1)).status).toBe(200);
  });

  test("is followed by the rest of the scan", () => expectScanToComplete(scan.libraryId));
});

describe("a PostgreSQL restart during a scan and a burst of writes", () => {
  let scan, burst;

  test("gives 503 while it lasts", async () => {
    scan = await startBlockedScan("restarted");
    burst = await startWriteBurst("restarted");

    relay.stop();
    await Promise.all([burst.completion, scan.unblock()]);
    onTestFinished(relay.start);

    expect(await server.admin.get("/api/home")).toMatchObject({
      status: 503,
      body: { error: { code: "database_unavailable" } },
    });
  });

  test("keeps every acknowledged write", () => expectWritesToSurvive(burst));

  test("is followed by the rest of the scan", () => expectScanToComplete(scan.libraryId));
});

// prlimit is part of Linux. With a file size limit of 0, every write of the server's process fails.
describe.skipIf(!which.sync("prlimit", { nothrow: true }))("a full data disk", () => {
  const setFileSizeLimit = (limit) =>
    execFileSync("prlimit", [`--pid=${server.processId}`, `--fsize=${limit}:`]);

  function fillDisk() {
    setFileSizeLimit(0);
    onTestFinished(() => void setFileSizeLimit("unlimited"));
  }

  test("still serves artwork", async () => {
    fillDisk();

    expect((await server.admin.get(`${movie.artworkUrl}&width=96`)).status).toBe(200);
  });

  test("fails a backup with its cause", async () => {
    fillDisk();

    expect(await server.admin.post("/api/admin/backups")).toMatchObject({
      status: 507,
      body: { error: { code: "disk_full" } },
    });
  });

  test("fails a converted stream until there is space again", async () => {
    const streamUrl = await startStream();
    fillDisk();
    expect((await getSegment(streamUrl, 0)).status).toBe(507);

    setFileSizeLimit("unlimited");

    expect((await getSegment(streamUrl, 0)).status).toBe(200);
  });
});

test("after all of these, SIGTERM ends the server without a process or temporary file left", async () => {
  expect(await server.kill("SIGTERM")).toBe(0);

  expect(await listTemporaryFiles()).toEqual([]);
  await expect.poll(() => listStreamingProcessIds(moviePath), POLL).toEqual([]);
});
