import { http, HttpResponse } from "msw";
import { createItemDetail, createProgress, SERVER_URL } from "./fixtures";
import { mockCatalog, mockServer } from "./mock-server";

const VERSION = {
  id: "version",
  itemId: "movie",
  label: null,
  container: "mp4",
  videoCodec: "hevc",
  audioCodec: "eac3",
  audioChannelCount: 6,
  width: 3840,
  height: 2160,
  bitrate: 20_000_000,
  hdr: false,
  lossless: false,
  sizeBytes: 1,
};
export const MOVIE = createItemDetail({
  id: "movie",
  progress: createProgress({ itemId: "movie" }),
  versions: [VERSION, { ...VERSION, id: "second" }],
});
const TRACK = { language: "eng", languageName: "English", title: null, isDefault: false };
const AUDIO = { codec: "eac3", channelCount: 6, lossless: false };
const SUBTITLE = { ...TRACK, isForced: false, isHearingImpaired: false };
const SESSION = {
  itemId: "movie",
  mode: "direct",
  reason: null,
  streamUrl: "/api/stream",
  versionId: "version",
  video: { codec: "hevc", width: 3840, height: 2160, hdr: false, reencoded: false },
  audio: { ...AUDIO, reencoded: false },
  audioTrack: 1,
  subtitleTrack: null,
  audioTracks: [
    { ...TRACK, ...AUDIO, index: 1 },
    { ...TRACK, ...AUDIO, index: 2, languageName: "French" },
  ],
  subtitleTracks: [
    { ...SUBTITLE, index: 3, codec: "subrip", url: "/api/subtitle.vtt" },
    { ...SUBTITLE, index: 4, codec: "hdmv_pgs_subtitle", languageName: "German" },
  ],
  seekPreviews: null,
};
const TRANSCODE = {
  mode: "transcode",
  streamUrl: "/api/master.m3u8",
  video: { codec: "h264", width: 1920, height: 1080, hdr: false, reencoded: true },
};

/**
 * Serves `MOVIE`, which is half watched. `sessionEvents` holds "open N" and "end N", in order.
 * `sessionOverrides` apply to a session without `forceTranscode`.
 */
export function mockVideoServer(sessionOverrides = {}) {
  const playbackRequests = [];
  const sessionEvents = [];
  const progressWrites = [];
  mockCatalog([MOVIE]);
  mockServer.use(
    http.post(`${SERVER_URL}/api/playback/:itemId`, async ({ request }) => {
      const body = await request.json();
      const id = String(playbackRequests.push(body));
      sessionEvents.push(`open ${id}`);
      return HttpResponse.json({
        ...SESSION,
        ...(body.forceTranscode ? TRANSCODE : sessionOverrides),
        id,
        versionId: body.versionId ?? SESSION.versionId,
      });
    }),
    http.delete(`${SERVER_URL}/api/playback-sessions/:id`, ({ params }) => {
      sessionEvents.push(`end ${params.id}`);
      return new HttpResponse(null, { status: 204 });
    }),
    http.get(`${SERVER_URL}/api/subtitle.vtt`, () =>
      HttpResponse.text("WEBVTT\n\n01:00:01.000 --> 01:00:03.000\n<i>Listen.</i>\n"),
    ),
    http.put(
      `${SERVER_URL}/api/progress/:itemId/history/:entryId`,
      () => new HttpResponse(null, { status: 204 }),
    ),
    http.put(`${SERVER_URL}/api/progress/:itemId`, async ({ params: { itemId }, request }) => {
      const body = await request.json();
      progressWrites.push(body);
      return HttpResponse.json(createProgress({ itemId, ...body }));
    }),
  );
  return { playbackRequests, sessionEvents, progressWrites };
}
