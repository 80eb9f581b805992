import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { http, HttpResponse } from "msw";
import { AppState } from "react-native";
import { createFakePlatform } from "../../../test/fake-platform";
import {
  createItem,
  createItemDetail,
  createProgress,
  MEMBER,
  SERVER_INFO,
  SERVER_URL,
} from "../../../test/fixtures";
import { createErrorResponse, mockCatalog, mockGet, mockServer } from "../../../test/mock-server";
import { renderApp } from "../../../test/render-app";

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
const MOVIE = createItemDetail({
  id: "movie",
  progress: createProgress({ itemId: "movie" }),
  versions: [VERSION],
});
const PROGRESS_URL = `${SERVER_URL}/api/progress/movie`;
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

let requests;
/** "open N" and "end N", in order. */
let sessionEvents;
let writes;

beforeEach(() => {
  writes = [];
  requests = [];
  sessionEvents = [];
  mockCatalog([MOVIE]);
  mockServer.use(
    http.post(`${SERVER_URL}/api/playback/:itemId`, async ({ request }) => {
      const body = await request.json();
      const id = String(requests.push(body));
      sessionEvents.push(`open ${id}`);
      return HttpResponse.json({ ...SESSION, ...(body.forceTranscode && TRANSCODE), id });
    }),
    http.delete(`${SERVER_URL}/api/playback-sessions/:id`, ({ params }) => {
      sessionEvents.push(`end ${params.id}`);
      return new HttpResponse(null, { status: 204 });
    }),
    http.get(`${SERVER_URL}/api/subtitle.vtt`, () =>
      HttpResponse.text("WEBVTT\n\n01:00:01.000 --> 01:00:03.000\n<i>Listen.</i>\n"),
    ),
    http.put(`${PROGRESS_URL}/history/:entryId`, () => new HttpResponse(null, { status: 204 })),
    http.put(PROGRESS_URL, async ({ request }) => {
      writes.push(await request.json());
      return HttpResponse.json(createProgress({ itemId: "movie", ...writes.at(-1) }));
    }),
  );
});

async function startPlayer(query = "", options = {}) {
  const { platform } = renderApp(`/watch/movie${query}`, options);
  await screen.findByRole("button", { name: "Pause" });
  await waitFor(() => expect(writes).not.toHaveLength(0));
  return platform.video.players.at(-1);
}

async function chooseInPanel(buttonName, optionName) {
  fireEvent.press(screen.getByRole("button", { name: buttonName }));
  fireEvent.press((await screen.findAllByRole("radio", { name: optionName })).at(-1));
  act(() => router.back());
}

function waitForWrite(positionMs) {
  return waitFor(() => expect(writes.at(-1)).toMatchObject({ positionMs }));
}

test("plays the stream from the saved position", async () => {
  const player = await startPlayer();

  expect(player).toMatchObject({ source: { uri: `${SERVER_URL}/api/stream` }, currentTime: 3600 });
});

test("fromStart plays from 0", async () => {
  expect((await startPlayer("?fromStart=true")).currentTime).toBe(0);
});

test("pausing shows the stream's facts and writes the position", async () => {
  const player = await startPlayer();
  act(() => player.advanceTo(3604));

  fireEvent.press(screen.getByRole("button", { name: "Pause" }));

  expect(screen.getByLabelText("Stream: Direct")).toBeOnTheScreen();
  expect(screen.getByLabelText("Audio: English · E-AC-3 5.1")).toBeOnTheScreen();
  await waitForWrite(3_604_000);
});

test("going to the background writes the position", async () => {
  AppState.addEventListener.mockClear();
  const player = await startPlayer();
  act(() => player.advanceTo(3605));

  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("background");
  });

  await waitForWrite(3_605_000);
});

test("Go back returns to the position before another device's was adopted", async () => {
  const player = await startPlayer();
  act(() => player.pause());
  const newerRecord = { itemId: "movie", positionMs: 5_000_000, updatedAt: "2025-04-01T00:00:00.000Z" };
  mockGet("/api/progress/movie", createProgress(newerRecord));
  act(() => player.play());
  await waitForWrite(5_000_000);

  fireEvent.press(screen.getByRole("button", { name: "Go back to 1:00:00" }));

  expect(player.currentTime).toBe(3600);
  await waitForWrite(3_600_000);
});

test("another audio track ends the session first, and stays paused at the position", async () => {
  const player = await startPlayer();
  act(() => player.advanceTo(3700));
  act(() => player.pause());

  await chooseInPanel("Audio track", /^French/);

  await waitFor(() => expect(sessionEvents).toEqual(["open 1", "end 1", "open 2"]));
  expect(requests[1]).toMatchObject({ audioTrack: 2, versionId: "version", startPositionMs: 3_700_000 });
  await waitFor(() =>
    expect(player).toMatchObject({ status: "readyToPlay", currentTime: 3700, playing: false }),
  );
});

test("a text subtitle is drawn without a new session", async () => {
  const player = await startPlayer();

  await chooseInPanel("Subtitles", "English");
  act(() => player.advanceTo(3602));

  expect(await screen.findByText("Listen.")).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

test("a bitmap subtitle is requested from the server", async () => {
  await startPlayer();

  await chooseInPanel("Subtitles", /^German/);

  await waitFor(() => expect(requests.at(-1).subtitleTrack).toBe(4));
});

test("a speed chosen while paused waits for playback", async () => {
  const player = await startPlayer();
  act(() => player.pause());

  await chooseInPanel("Quality", "2.0×");
  expect(player.playbackRate).toBe(1);

  act(() => player.play());
  expect(player.playbackRate).toBe(2);
});

test("the subtitle language and the cellular limit are requested", async () => {
  const platform = createFakePlatform();
  platform.network.setState({ isCellular: true });
  platform.durableStorage.setItem(
    `accounts/${SERVER_INFO.id}.${MEMBER.id}/preferences/playback.subtitleLanguage`,
    '"fr"',
  );

  await startPlayer("", { platform });

  expect(requests).toMatchObject([{ subtitleLanguage: "fr", maxHeight: 720, maxBitrate: 4_000_000 }]);
});

test("a double tap on the right skips forward", async () => {
  const player = await startPlayer();
  const surface = screen.getByRole("button", { name: "Hide controls" });
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now());

  fireEvent.press(surface, { nativeEvent: { pageX: 10_000 } });
  fireEvent.press(surface, { nativeEvent: { pageX: 10_000 } });

  clock.mockRestore();
  expect(player.currentTime).toBe(3610);
});

test("a player error reloads the original where playback stopped", async () => {
  const player = await startPlayer();
  act(() => player.advanceTo(3700));

  act(() => player.setStatus("error"));

  await waitFor(() =>
    expect(player).toMatchObject({ status: "readyToPlay", currentTime: 3700, playing: true }),
  );
  expect(requests.map(({ forceTranscode }) => forceTranscode)).toEqual([undefined, undefined]);
});

function renderWithPlayableSources(canPlay) {
  const platform = createFakePlatform();
  platform.video.canPlay = canPlay;
  return renderApp("/watch/movie", { platform });
}

test("an undecodable codec is transcoded, and left out of the next profile", async () => {
  renderWithPlayableSources(({ contentType }) => contentType === "hls");
  fireEvent.press(await screen.findByRole("button", { name: "Pause" }));
  expect(screen.getByLabelText("Resolution: 1080p · from 4K")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Close player" }));

  act(() => router.push("/watch/movie"));

  await waitFor(() => expect(requests).toHaveLength(4));
  expect(requests.map(({ profile }) => profile.videoCodecs.includes("hevc"))).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test("a video whose transcode fails too can't be played", async () => {
  renderWithPlayableSources(() => false);

  expect(await screen.findByText("This video can’t be played")).toBeOnTheScreen();
});

test("the transcode limit's message is shown", async () => {
  const refuseRequest = () => createErrorResponse(503, "transcode_limit_reached", "At its limit of 4");
  mockServer.use(http.post(`${SERVER_URL}/api/playback/movie`, refuseRequest));

  renderApp("/watch/movie");

  expect(await screen.findByText("At its limit of 4")).toBeOnTheScreen();
});

test("the end offers the next episode", async () => {
  const nextItem = createItem({ id: "next", kind: "episode", title: "Tree Line" });
  mockCatalog([{ ...MOVIE, kind: "episode", nextItem }, createItemDetail(nextItem)]);
  const player = await startPlayer();
  mockServer.use(
    http.put(`${SERVER_URL}/api/progress/next`, () => HttpResponse.json(createProgress({ itemId: "next" }))),
  );
  act(() => player.emit("playToEnd"));

  fireEvent.press(screen.getByRole("button", { name: "Play next episode" }));

  await waitFor(() => expect(sessionEvents.toSorted()).toEqual(["end 1", "open 1", "open 2"]));
  expect(screen).toHavePathname("/watch/next");
});

test("an unreachable server is named as the cause", async () => {
  mockServer.use(http.post(`${SERVER_URL}/api/playback/movie`, () => HttpResponse.error()));

  renderApp("/watch/movie");

  expect(await screen.findByText("Playback needs the server")).toBeOnTheScreen();
});

test("a refused write is shown after leaving the player", async () => {
  const player = await startPlayer();
  mockServer.use(http.put(PROGRESS_URL, () => createErrorResponse(404, "item_not_found", "No such item")));
  act(() => player.advanceTo(3606));

  fireEvent.press(screen.getByRole("button", { name: "Close player" }));

  expect(await screen.findByText("Save your place in “Far Tethys”: No such item")).toBeOnTheScreen();
});
