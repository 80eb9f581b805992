import { expect, test } from "vitest";
import { createVideo } from "../media-fixtures";
import { HLS_PROFILE } from "../playback/videos";
import { scanFiles } from "../scanned-library";
import { startSuiteServer } from "../suite-server";

const server = await startSuiteServer();
const video = await createVideo("mp4");
const library = await scanFiles(server, "movies", { "Tides\\..\\100% #1?.mp4": video });
const [movie] = await library.listItems();
const profile = { ...HLS_PROFILE, containers: ["mp4"] };
const { streamUrl } = (await server.admin.post(`/api/playback/${movie.id}`, { profile })).body;
const { headers: validators } = await server.anonymous.sendRequest("HEAD", streamUrl);
const PAST_DATE = new Date(0).toUTCString();

test("a file whose name has backslashes is played directly", async () => {
  expect((await server.anonymous.get(streamUrl)).body).toEqual(video);
});

test("HEAD gives the file's length", () => {
  expect(validators.get("content-length")).toBe(String(video.length));
});

test.each([
  ["bytes=2-5", 2, 6],
  ["bytes=10-", 10, video.length],
  ["bytes=-4", video.length - 4, video.length],
  ["bytes=-99999999", 0, video.length],
])("Range: %s gives those bytes", async (range, start, end) => {
  const { status, headers, body } = await server.anonymous.get(streamUrl, { range });

  expect([status, headers.get("content-range"), body]).toEqual([
    206,
    `bytes ${start}-${end - 1}/${video.length}`,
    video.subarray(start, end),
  ]);
});

test.each([
  ["a range past the end", { range: "bytes=99999999-" }, 416],
  ["several ranges", { range: "bytes=0-1,5-6" }, 200],
  ["a current If-Range", { range: "bytes=0-1", "if-range": validators.get("etag") }, 206],
  ["an outdated If-Range", { range: "bytes=0-1", "if-range": PAST_DATE }, 200],
  // Without a Cache-Control header, fetch adds `no-cache` to a conditional request.
  ["a current If-None-Match", { "if-none-match": validators.get("etag"), "cache-control": "max-age=0" }, 304],
  ["an outdated If-Match", { "if-match": '"other"' }, 412],
  ["an outdated If-Unmodified-Since", { "if-unmodified-since": PAST_DATE }, 412],
])("a request with %s gets its status", async (_name, headers, expectedStatus) => {
  expect((await server.anonymous.get(streamUrl, headers)).status).toBe(expectedStatus);
});
