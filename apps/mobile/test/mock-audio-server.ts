import { http, HttpResponse } from "msw";
import { createItem, createItemDetail, createProgress, MOVIE_LIBRARY, SERVER_URL } from "./fixtures";
import { createErrorResponse, mockGet, mockServer } from "./mock-server";

export const ALBUM = createItem({
  id: "album",
  kind: "album",
  title: "Long Wave",
  artworkUrl: "/cover?signature=1",
});
/** Two files of 10 minutes, with a chapter every 5 minutes. */
export const BOOK = createItemDetail({
  id: "book",
  kind: "audiobook",
  title: "Tides",
  durationMs: 1_200_000,
  chapters: ["Neap", "Ebb", "Slack", "Flood"].map((title, index) => ({
    itemId: "book",
    index,
    title,
    depth: 0,
    startMs: index * 300_000,
    textLocator: null,
  })),
});

/** Serves `ALBUM` and `BOOK`. The track "missing" is refused, and the fake player fails on "corrupt". */
export function mockAudioServer(trackIds = ["one", "two", "three"]) {
  const playbackRequests = [];
  const progressWrites = [];
  const historyWrites = [];
  const partIds = ["part0", "part1"];
  const tracks = trackIds.map((id) => ({ id, title: id, artist: "Halcyon", durationMs: 200_000 }));
  mockGet("/api/tracks", [{ album: ALBUM, tracks }]);
  mockGet("/api/libraries", [MOVIE_LIBRARY]);
  mockGet("/api/items/book", BOOK);
  mockServer.use(
    http.post(`${SERVER_URL}/api/playback/:id`, async ({ params: { id }, request }) => {
      playbackRequests.push({ id, ...(await request.json()) });
      if (id === "missing") return createErrorResponse(404, "item_not_found");
      const parts = partIds.map((partId, index) => ({
        id: partId,
        mode: "direct",
        streamUrl: `/${partId}`,
        startMs: index * 600_000,
      }));
      return HttpResponse.json({
        id: "session",
        itemId: id,
        versionId: "version",
        mode: "direct",
        streamUrl: `/${id}`,
        reason: null,
        video: null,
        audio: { codec: "flac", channelCount: 2, lossless: true, reencoded: false },
        audioTrack: 0,
        subtitleTrack: null,
        audioTracks: [],
        subtitleTracks: [],
        seekPreviews: null,
        parts: id === "book" ? parts : undefined,
      });
    }),
    http.put(`${SERVER_URL}/api/progress/book/history/:id`, async ({ request }) => {
      historyWrites.push(await request.json());
      return new HttpResponse(null, { status: 204 });
    }),
    http.put(`${SERVER_URL}/api/progress/book`, async ({ request }) => {
      const body = await request.json();
      progressWrites.push({ ...body, authorization: request.headers.get("authorization") });
      return HttpResponse.json(createProgress({ itemId: "book", ...body }));
    }),
  );
  return { playbackRequests, progressWrites, historyWrites, partIds };
}
