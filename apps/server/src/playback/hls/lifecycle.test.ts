import { readdir, rm, stat } from "node:fs/promises";
import path from "node:path";
import { eq } from "drizzle-orm";
import { afterEach, expect, onTestFinished, test } from "vitest";
import { listPackets, openHlsStream } from "../../../test/playback/hls-client";
import {
  createLongMovie,
  HLS_PROFILE,
  insertMediaItem,
  listStreamingProcessIds,
} from "../../../test/playback/videos";
import { startSuiteServer } from "../../../test/suite-server";
import { accounts } from "../../accounts/schema";

const server = await startSuiteServer({ MAX_TRANSCODES: "1", STREAM_CACHE_MEGABYTES: "1" });
const cacheDirectory = path.join(server.context.settings.dataDirectory, "cache", "streams");
const moviePath = await createLongMovie(server, "movie.mkv");
const itemId = await insertMediaItem(server, moviePath);
const TRANSCODE = { maxHeight: 32 };
const POLL = { timeout: 20_000 };

const openSessions = [];
afterEach(() =>
  Promise.all(openSessions.splice(0).map(({ client, id }) => client.delete(`/api/playback-sessions/${id}`))),
);

async function startPlayback(client, request = {}) {
  const { body } = await client.post(`/api/playback/${itemId}`, { profile: HLS_PROFILE, ...request });
  openSessions.push({ client, id: body.id });
  return { ...body, ...(await openHlsStream(server.baseUrl, body.streamUrl)) };
}

test("the media playlist is a complete VOD playlist", async () => {
  const { mediaPlaylist, segments } = await startPlayback(server.admin);

  expect(mediaPlaylist).toMatch(/#EXT-X-PLAYLIST-TYPE:VOD\n[^]*#EXT-X-ENDLIST\n$/);
  expect(segments.at(-1).startSeconds + segments.at(-1).durationSeconds).toBeGreaterThan(600);
});

test("ffmpeg waits 30 s ahead of the viewer", async () => {
  const playback = await startPlayback(server.admin);
  const expectedSegmentCount = playback.segments.findIndex(
    ({ startSeconds }) => startSeconds - playback.segments[1].startSeconds >= 30,
  );

  await playback.fetchSegment(0);

  const countSegments = async () =>
    (await readdir(cacheDirectory)).filter((name) => /_\d+\.mp4$/.test(name)).length;
  await expect.poll(countSegments, POLL).toBe(expectedSegmentCount);
  await (await startPlayback(server.admin)).fetchInit();
  expect((await readdir(cacheDirectory)).filter((name) => name.startsWith(playback.id))).toHaveLength(
    expectedSegmentCount + 1,
  );
});

test("a request with startPositionMs starts ffmpeg there before any segment is requested", async () => {
  const { id, segments } = await startPlayback(server.admin, { startPositionMs: 300_000 });
  const expectedIndex = segments.findLastIndex(({ startSeconds }) => startSeconds <= 300);

  await expect.poll(() => readdir(cacheDirectory), POLL).toContain(`${id}-part0_${expectedIndex}.mp4`);
});

test("ending a session stops ffmpeg and deletes its segments", async () => {
  const playback = await startPlayback(server.admin);
  await playback.fetchSegment(0);

  await server.admin.delete(`/api/playback-sessions/${playback.id}`);

  await expect.poll(() => listStreamingProcessIds(moviePath), POLL).toEqual([]);
  expect(await readdir(cacheDirectory)).toEqual([]);
});

test("concurrent requests for distant segments all succeed", async () => {
  const playback = await startPlayback(server.admin);
  const indexes = [200, 3, 100];

  const bodies = await Promise.all(indexes.map((index) => playback.fetchPlayableSegment(index)));

  for (const [position, index] of indexes.entries()) {
    expect((await listPackets(bodies[position], "v"))[0].time).toBeCloseTo(
      playback.segments[index].startSeconds,
      2,
    );
  }
});

test("the cache stays within its limit", async () => {
  const playback = await startPlayback(server.admin);
  let downloadedBytes = 0;
  for (let index = 0; downloadedBytes < 2 * 1024 * 1024; index += 1)
    downloadedBytes += (await playback.fetchSegment(index)).length;

  const sizes = await Promise.all(
    (await readdir(cacheDirectory)).map((name) =>
      stat(path.join(cacheDirectory, name)).then(
        ({ size }) => size,
        () => 0,
      ),
    ),
  );

  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(1024 * 1024);
});

test("a transcode past the limit is refused with its cause", async () => {
  await (await startPlayback(server.admin, TRANSCODE)).fetchSegment(0);
  const member = await server.createMember();

  const response = await member.post(`/api/playback/${itemId}`, { profile: HLS_PROFILE, ...TRANSCODE });

  expect(response).toMatchObject({ status: 503, body: { error: { code: "transcode_limit_reached" } } });
});

test("a device's new transcode replaces its abandoned one at the limit", async () => {
  await (await startPlayback(server.admin, TRANSCODE)).fetchSegment(0);

  await (await startPlayback(server.admin, TRANSCODE)).fetchSegment(0);

  await expect.poll(() => listStreamingProcessIds(moviePath).length, POLL).toBe(1);
});

test("playback continues after ffmpeg crashes", async () => {
  const playback = await startPlayback(server.admin);
  await playback.fetchSegment(0);

  for (const processId of listStreamingProcessIds(moviePath)) process.kill(processId, "SIGKILL");

  for (let index = 1; index < 40; index += 1)
    expect((await playback.fetchSegment(index)).length).toBeGreaterThan(0);
});

test("playback continues after the cache directory is deleted", async () => {
  const playback = await startPlayback(server.admin);
  const expectedBytes = await playback.fetchSegment(0);

  await rm(cacheDirectory, { recursive: true, maxRetries: 10 });

  expect(await playback.fetchSegment(0)).toEqual(expectedBytes);
});

test("a stream's URLs work on a newly started server", async () => {
  const playback = await startPlayback(server.admin);
  const restartedServer = await server.startSecondInstance();
  onTestFinished(() => restartedServer.stop());

  const stream = await openHlsStream(`http://127.0.0.1:${restartedServer.port}`, playback.streamUrl);

  expect(await stream.fetchSegment(50)).toEqual(await playback.fetchSegment(50));
});

test("a stream ends when its viewer loses the library", async () => {
  const member = await server.createMember();
  const playback = await startPlayback(member);
  await playback.fetchSegment(0);

  await server.database.update(accounts).set({ libraryIds: [] }).where(eq(accounts.id, member.id));

  await expect(playback.fetchSegment(0)).rejects.toThrow("answered 404");
});
