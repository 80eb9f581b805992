import { afterEach, expect, test, vi } from "vitest";
import { HLS_PROFILE } from "../playback/videos";
import { startSuiteServer } from "../suite-server";
import { collectSignedUrls, scanEveryMedium } from "./household";

const HOUR_MS = 60 * 60_000;

const server = await startSuiteServer();
const { admin, anonymous } = server;
const media = await scanEveryMedium(server, "Tides");
const signedUrls = await collectSignedUrls(admin, media);
const imageUrls = signedUrls.filter((url) => /\/(artwork|photos)\//.test(url));
const downloadFileUrl = signedUrls.find((url) => url.startsWith("/api/downloads/"));
const expiringUrls = signedUrls.filter((url) => !imageUrls.includes(url) && url !== downloadFileUrl);

afterEach(() => vi.useRealTimers());

const advanceClock = (durationMs) => vi.setSystemTime(Date.now() + durationMs);
const getStatus = async (url) => (await anonymous.get(url)).status;
const getBookUrl = async (client = admin) =>
  (await client.get(`/api/items/${media.book.id}/reading`)).body.downloadUrl;

async function startHlsSession() {
  const profile = { ...HLS_PROFILE, containers: ["hls"] };
  return (await admin.post(`/api/playback/${media.movie.id}`, { profile })).body.streamUrl;
}

/** The last URL in the playlist at `playlistUrl`. */
async function readLastUrl(playlistUrl) {
  const lines = (await anonymous.get(playlistUrl)).body.toString().trim().split("\n");
  const relativeUrl = lines.findLast((line) => !line.startsWith("#"));
  return playlistUrl.replace(/[^/]+$/, relativeUrl);
}

test("every stream, file and page gets 403 signature_expired after 24 hours", async () => {
  advanceClock(24 * HOUR_MS);

  const responses = await Promise.all(expiringUrls.map((url) => anonymous.get(url)));

  expect(responses.map(({ status, body }) => [status, body.error?.code])).toEqual(
    expiringUrls.map(() => [403, "signature_expired"]),
  );
});

test("a URL works for 23 hours", async () => {
  const url = await getBookUrl();

  advanceClock(23 * HOUR_MS - 60_000);

  expect(await getStatus(url)).toBe(200);
});

test.each([
  [6, 200],
  [7, 403],
])("after %d days, a download's file gets %d", async (dayCount, expectedStatus) => {
  advanceClock(dayCount * 24 * HOUR_MS + 1000);

  expect(await getStatus(downloadFileUrl)).toBe(expectedStatus);
});

test("artwork and photos don't expire", async () => {
  advanceClock(1000 * HOUR_MS);

  expect(await Promise.all(imageUrls.map(getStatus))).toEqual([200, 200]);
});

test("a resource has one URL within an hour", async () => {
  vi.setSystemTime(Math.floor(Date.now() / HOUR_MS) * HOUR_MS);
  const firstUrl = await getBookUrl();

  advanceClock(HOUR_MS - 1);

  expect(await getBookUrl()).toBe(firstUrl);
});

test.each([
  ["changed", "&expires=99999999999"],
  ["removed", ""],
])("a URL whose expiry was %s gets 401", async (_name, replacement) => {
  expect(await getStatus((await getBookUrl()).replace(/&expires=\d+/, replacement))).toBe(401);
});

test("an expired URL of an ended login gets 401", async () => {
  const member = await server.createMember();
  const url = await getBookUrl(member);
  await member.post("/api/auth/logout");

  advanceClock(25 * HOUR_MS);

  expect(await getStatus(url)).toBe(401);
});

test("an HLS stream that has started plays on after its streamUrl expires", async () => {
  const streamUrl = await startHlsSession();
  const segmentUrl = await readLastUrl(await readLastUrl(streamUrl));

  vi.setSystemTime(Number(/expires=(\d+)/.exec(streamUrl)[1]) * 1000);

  expect([await getStatus(streamUrl), await getStatus(segmentUrl)]).toEqual([403, 200]);
});

test("reloading a playlist doesn't extend its URLs", async () => {
  const streamUrl = await startHlsSession();
  advanceClock(22 * HOUR_MS);
  const segmentUrl = await readLastUrl(await readLastUrl(streamUrl));

  advanceClock(3 * HOUR_MS);

  expect(await getStatus(segmentUrl)).toBe(403);
});
