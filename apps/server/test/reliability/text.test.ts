import { expect, test } from "vitest";
import { createAudio, createVideo } from "../media-fixtures";
import { openHlsStream } from "../playback/hls-client";
import { createPgsSubtitle } from "../playback/pgs";
import { HLS_PROFILE } from "../playback/videos";
import { scanFiles } from "../scanned-library";
import { collectSignedUrls, createPersonalData, scanEveryMedium } from "./household";
import { callRoute, startServerWithRoutes } from "./route-table";

const { server, routes } = await startServerWithRoutes();

/** Characters that mean something to SQL, LIKE, a shell, a filter graph, a playlist, a header or HTML. */
const SPECIAL_TEXT = `-i O'Neil "x"; 100%_ \\ $1 [a]:b=c,d <b>&amp; #EXT`;
const FILE_NAME = `${SPECIAL_TEXT}\r\nX-Name: y`;
const media = await scanEveryMedium(server, FILE_NAME);

test.each([
  ["special characters", SPECIAL_TEXT],
  ["line breaks", "one\r\ntwo"],
  ["a NUL character", "one\0two"],
  ["half a surrogate pair", "one\ud83dtwo"],
  [
    "5,000 characters",
    Array.from({ length: 5000 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(""),
  ],
])("no field of any route fails on %s", async (_name, text) => {
  const { collectionId, requestId } = await createPersonalData(server.admin, media.movie.id);
  const isCalled = ({ method, url }) =>
    method !== "DELETE" && method !== "HEAD" && !/logout|backups$/.test(url);
  const failures = [];
  for (const route of routes.filter(isCalled)) {
    const knownId =
      { collections: collectionId, requests: requestId }[route.url.split("/")[2]] ?? media.movie.id;
    for (const id of [knownId, text]) {
      const { status } = await callRoute(server.admin, route, (name) => (name === "id" ? id : text));
      if (status >= 500) failures.push(route.name);
    }
  }

  expect(failures).toEqual([]);
});

test("a request's title and note are stored as typed", async () => {
  const request = { title: SPECIAL_TEXT, note: FILE_NAME, kind: "movie" };

  expect((await server.admin.post("/api/requests", request)).body).toMatchObject(request);
});

test("a tag is stored as written, and found by a search for it", async () => {
  const library = await scanFiles(server, "music", {
    "1.flac": await createAudio("flac", { title: SPECIAL_TEXT }),
  });

  const tracks = await library.listItems(String(new URLSearchParams({ kind: "track", q: SPECIAL_TEXT })));

  expect(tracks).toMatchObject([{ title: SPECIAL_TEXT }]);
});

test("a file's name reaches no header and no playlist", async () => {
  const urls = (await collectSignedUrls(server.admin, media)).filter((url) => !url.includes("seek-previews"));

  for (const url of urls) {
    const { status, headers, body } = await server.anonymous.get(url);
    expect(status).toBe(200);
    expect([...headers].join() + (url.includes(".m3u8") ? body : "")).not.toMatch(/Neil|x-name/i);
  }
});

test("a subtitle whose name looks like a filter graph is burned in", async () => {
  const library = await scanFiles(server, "movies", {
    [`${FILE_NAME}.mkv`]: await createVideo(),
    [`${FILE_NAME}.en.sup`]: createPgsSubtitle(0, 1),
  });
  const [movie] = await library.listItems();

  const { body } = await server.admin.post(`/api/playback/${movie.id}`, {
    profile: HLS_PROFILE,
    subtitleTrack: 1000,
  });

  expect(body.reason).toMatch(/burned in/);
  expect(
    (await (await openHlsStream(server.baseUrl, body.streamUrl)).fetchSegment(0)).length,
  ).toBeGreaterThan(0);
});

test("a body past 1 MiB gets 413", async () => {
  const { status, body } = await server.admin.post("/api/requests", { title: "x".repeat(1024 * 1024) });

  expect({ status, code: body.error.code }).toEqual({ status: 413, code: "payload_too_large" });
});
