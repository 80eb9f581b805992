import path from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { createAudio, createEpub, createJpeg, createPdf, createVideo, createZip } from "../media-fixtures";
import { HLS_PROFILE } from "../playback/videos";
import { scanFiles } from "../scanned-library";
import { startSuiteServer } from "../suite-server";
import { startTestServer, TEST_PASSWORD } from "../test-server";
import { SRT } from "./household";
import { hangFile } from "./hung-files";
import { startServerProcess } from "./server-process";

const server = await startSuiteServer({ MEDIA_TIMEOUT_SECONDS: "2" });
const { admin, anonymous } = server;
const video = await createVideo("mp4");
const image = await createJpeg();
const UNAVAILABLE = { status: 404, body: { error: { code: "file_unavailable" } } };
const POLL = { timeout: 20_000 };

const requestPlayback = (itemId, containers = ["mp4"], client = admin) =>
  client.post(`/api/playback/${itemId}`, { profile: { ...HLS_PROFILE, containers } });

async function scanMovie(scannedServer = server) {
  const library = await scanFiles(scannedServer, "movies", { "Tides.mp4": video });
  const [{ id: itemId }] = await library.listItems();
  const { streamUrl } = (await requestPlayback(itemId, ["mp4"], scannedServer.admin)).body;
  return { library, itemId, streamUrl, filePath: path.join(library.rootPath, "Tides.mp4") };
}

/** More requests than the thread pool has threads. */
function sendManyRequests(url) {
  return Promise.all(Array.from({ length: 150 }, () => anonymous.get(url)));
}

async function createUnresponsiveMovie() {
  const movie = await scanMovie();
  const restoreFile = hangFile(movie.filePath);
  await anonymous.get(movie.streamUrl);
  return { ...movie, restoreFile };
}

test("each of many requests for a hung file gets file_unavailable", async () => {
  const { streamUrl, filePath } = await scanMovie();
  hangFile(filePath);

  const responses = await sendManyRequests(streamUrl);

  expect(responses).toMatchObject(responses.map(() => UNAVAILABLE));
});

test("sign-in and another root's stream work after many requests for a hung file", async () => {
  const [hung, healthy] = [await scanMovie(), await scanMovie()];
  hangFile(hung.filePath);
  await sendManyRequests(hung.streamUrl);

  const signIn = await anonymous.post("/api/auth/login", { username: "admin", password: TEST_PASSWORD });
  const stream = await anonymous.get(healthy.streamUrl);

  expect([signIn.status, stream.body]).toEqual([200, video]);
});

describe("a hung file gives file_unavailable when it is read for", () => {
  const getArtworkUrl = (item) => item.artworkUrl;
  const getManifest = async ({ id }) => (await admin.get(`/api/items/${id}/reading`)).body;
  const getPageUrl = async (item) => (await getManifest(item)).pages.urlTemplate.replace("{index}", "0");
  const getSegmentUrl = async ({ id }) =>
    (await requestPlayback(id, ["hls"])).body.streamUrl.replace("master.m3u8", "0.m4s");
  const getSubtitleUrl = async ({ id }) => (await requestPlayback(id)).body.subtitleTracks[0].url;
  const movie = { "Tides.mp4": video };

  test.each([
    ["a poster", "movies", "Tides-poster.jpg", () => image, getArtworkUrl, movie],
    ["a subtitle sidecar", "movies", "Tides.en.srt", () => SRT, getSubtitleUrl, movie],
    ["a remux", "movies", "Tides.mp4", () => video, getSegmentUrl, {}],
    ["a comic's page", "comics", "Tides.cbz", () => createZip({ "1.jpg": image }), getPageUrl, {}],
    ["a PDF's page", "books", "Tides.pdf", () => createPdf({}), getPageUrl, {}],
    [
      "an EPUB's download",
      "books",
      "Tides.epub",
      createEpub,
      async (item) => (await getManifest(item)).downloadUrl,
      {},
    ],
  ])("%s", async (_name, kind, fileName, createContent, getUrl, otherFiles) => {
    const library = await scanFiles(server, kind, { ...otherFiles, [fileName]: await createContent() });
    const url = await getUrl((await library.listItems())[0]);
    hangFile(path.join(library.rootPath, fileName));

    expect(await anonymous.get(url)).toMatchObject(UNAVAILABLE);
  });
});

test("playback of a file on an unresponsive root is refused", async () => {
  const { itemId } = await createUnresponsiveMovie();

  expect(await requestPlayback(itemId)).toMatchObject(UNAVAILABLE);
});

test("the library names its unresponsive root", async () => {
  const { library } = await createUnresponsiveMovie();

  const { body } = await admin.get(`/api/admin/libraries/${library.id}`);

  expect(body.unresponsivePaths).toEqual([library.rootPath]);
});

test("a scan of an unresponsive root fails with the root's name", async () => {
  const { library } = await createUnresponsiveMovie();

  expect(await library.rescan()).toMatchObject({
    status: "failed",
    error: expect.stringContaining(`${library.rootPath} isn't responding`),
  });
});

test("another library is scanned while a root is unresponsive", async () => {
  await createUnresponsiveMovie();

  const library = await scanFiles(server, "music", { "a.mp3": await createAudio("mp3", {}) });

  expect(library.scan).toMatchObject({ status: "completed", changedFileCount: 1 });
});

test("a root serves its files again once the blocked calls have returned", async () => {
  const { streamUrl, restoreFile } = await createUnresponsiveMovie();

  restoreFile();

  await expect.poll(async () => (await anonymous.get(streamUrl)).status, POLL).toBe(200);
});

test("SIGTERM ends a server whose thread is blocked", async () => {
  const firstServer = await startTestServer({ MEDIA_TIMEOUT_SECONDS: "2" });
  onTestFinished(() => firstServer.stop());
  const { streamUrl, filePath } = await scanMovie(firstServer);
  const { databaseUrl, dataDirectory } = firstServer.context.settings;
  const serverProcess = await startServerProcess({
    DATABASE_URL: databaseUrl,
    DATA_DIRECTORY: dataDirectory,
    MEDIA_TIMEOUT_SECONDS: "1",
  });
  hangFile(filePath);
  await serverProcess.admin.get(streamUrl);

  const exitCode = await serverProcess.kill("SIGTERM");

  // A process that a signal ended has no exit code.
  expect(exitCode).toBeNull();
});
