import { existsSync } from "node:fs";
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { getCacheDirectory } from "../../src/artwork/cache";
import { storeArtwork } from "../../src/artwork/stored-artwork";
import { DiskCache } from "../../src/disk-cache";
import * as mediaProcesses from "../../src/formats/ffmpeg-process";
import { limitEncoding } from "../../src/formats/image";
import { createJpeg } from "../media-fixtures";
import { createSignalInputs, encodeFile, HLS_PROFILE } from "../playback/videos";
import { createRar } from "../rar-fixture";
import { scanFiles } from "../scanned-library";
import { startSuiteServer } from "../suite-server";
import { SRT } from "./household";

const server = await startSuiteServer();
const { admin, anonymous, context } = server;
const POLL = { timeout: 20_000 };
const subtitlePath = path.join(server.temporaryDirectory, "subtitle.srt");
await writeFile(subtitlePath, SRT);
let movieCount = 0;

async function scanSubtitledMovies(count) {
  const files = {};
  for (let index = 0; index < count; index++) {
    const name = `Movie ${++movieCount}.mkv`;
    const inputs = [...createSignalInputs(1), "-i", subtitlePath, "-metadata", `comment=${name}`];
    files[name] = await readFile(await encodeFile(server, name, inputs));
  }
  return scanFiles(server, "movies", files);
}

async function startPlayback({ id }) {
  return (await admin.post(`/api/playback/${id}`, { profile: HLS_PROFILE })).body;
}

/** Returns a function that disconnects the request. */
function startRequest(url) {
  const request = new AbortController();
  fetch(server.baseUrl + url, { signal: request.signal }).catch(() => undefined);
  return () => request.abort();
}

/** Replaces each subtitle extraction with an ffmpeg that never ends. Returns a function that counts them. */
function prolongExtractions() {
  const { startMediaProcess } = mediaProcesses;
  let runningCount = 0;
  const spy = vi
    .spyOn(mediaProcesses, "startMediaProcess")
    .mockImplementation((program, programArguments, options) => {
      if (!options?.extraOutputCount) return startMediaProcess(program, programArguments, options);
      const endlessOutput = ["-re", "-f", "lavfi", "-i", "anullsrc", "-f", "null", "-"];
      const ffmpeg = startMediaProcess(program, endlessOutput, options);
      runningCount += 1;
      ffmpeg.waitForExit().catch(() => (runningCount -= 1));
      return ffmpeg;
    });
  onTestFinished(() => spy.mockRestore());
  return () => runningCount;
}

async function startExtraction() {
  const library = await scanSubtitledMovies(1);
  const session = await startPlayback((await library.listItems())[0]);
  const countExtractions = prolongExtractions();
  const disconnect = startRequest(session.subtitleTracks[0].url);
  await expect.poll(countExtractions, POLL).toBe(1);
  return { library, session, disconnect, countExtractions };
}

async function listCachedFiles() {
  const entries = await readdir(path.join(context.settings.dataDirectory, "cache"), {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

test("a root has at most two subtitle extractions at a time", async () => {
  const library = await scanSubtitledMovies(4);
  const sessions = await Promise.all((await library.listItems()).map(startPlayback));
  const countExtractions = prolongExtractions();

  for (const { subtitleTracks } of sessions) onTestFinished(startRequest(subtitleTracks[0].url));
  await expect.poll(countExtractions, POLL).toBeGreaterThan(1);
  await sleep(300);

  expect(countExtractions()).toBe(2);
});

test("a subtitle extraction continues without its request while the file is playing", async () => {
  const { disconnect, countExtractions } = await startExtraction();

  disconnect();
  await sleep(2500);

  expect(countExtractions()).toBe(1);
});

test("a subtitle extraction ends with its playback", async () => {
  const { session, disconnect, countExtractions } = await startExtraction();

  disconnect();
  await admin.delete(`/api/playback-sessions/${session.id}`);

  await expect.poll(countExtractions, POLL).toBe(0);
});

test("a subtitle extraction ends with its library", async () => {
  const { library, countExtractions } = await startExtraction();

  await admin.delete(`/api/admin/libraries/${library.id}`);

  await expect.poll(countExtractions, POLL).toBe(0);
});

test("a thumbnail whose request was abandoned isn't rendered", async () => {
  const library = await scanFiles(server, "images", { "a.jpg": await createJpeg("orange") });
  const photo = await library.getItemOfFile("a.jpg");
  let freeSlots;
  const slotRelease = new Promise((resolve) => (freeSlots = resolve));
  for (let index = 0; index < limitEncoding.concurrency; index++) void limitEncoding(() => slotRelease);
  const disconnect = startRequest(`${photo.artworkUrl}&width=96`);
  await sleep(300);

  disconnect();
  await sleep(300);
  freeSlots();
  await anonymous.get(`${photo.artworkUrl}&width=160`);

  expect(await readdir(getCacheDirectory(context.cache, photo.artworkVersion))).toEqual(["160.jpeg"]);
});

test("a removed library's subtitles, segments, comics and artwork leave the cache", async () => {
  const movies = await scanSubtitledMovies(1);
  const comics = await scanFiles(server, "comics", {
    "Rar.cbr": createRar({ "1.jpg": await createJpeg("navy") }),
  });
  const [[movie], [comic]] = [await movies.listItems(), await comics.listItems()];
  const session = await startPlayback(movie);
  await anonymous.get(session.subtitleTracks[0].url);
  await anonymous.get(session.streamUrl.replace("master.m3u8", "0.m4s"));
  await anonymous.get(comic.artworkUrl);
  await admin.get(`/api/items/${comic.id}/pages/0`);
  const namePattern = new RegExp([session.id, session.versionId, comic.artworkVersion, "\\.cbz$"].join("|"));
  const listEntries = async () => (await listCachedFiles()).filter((filePath) => namePattern.test(filePath));
  expect((await listEntries()).length).toBeGreaterThanOrEqual(4);

  for (const { id } of [movies, comics]) await admin.delete(`/api/admin/libraries/${id}`);

  await expect.poll(listEntries, POLL).toEqual([]);
});

test("eviction leaves uploaded artwork", async () => {
  const artworkId = await storeArtwork(context, await createJpeg("purple"));
  const { dataDirectory } = context.settings;
  const cache = new DiskCache(path.join(dataDirectory, "cache"), 1, context.logger);
  const comicPath = cache.getPath("comics", "large.cbz");

  await cache.writeFile(comicPath, Buffer.alloc(100));

  await expect.poll(() => existsSync(comicPath), POLL).toBe(false);
  expect(await readdir(path.join(dataDirectory, "artwork"))).toEqual([`${artworkId}.jpeg`]);
});
