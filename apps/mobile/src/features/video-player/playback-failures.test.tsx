import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { router } from "expo-router";
import { http, HttpResponse } from "msw";
import { createFakePlatform } from "../../../test/fake-platform";
import { SERVER_URL } from "../../../test/fixtures";
import { createErrorResponse, mockServer } from "../../../test/mock-server";
import { mockVideoServer } from "../../../test/mock-video-server";
import { renderApp } from "../../../test/render-app";
import { startPlayer } from "../../../test/video-player";

let server;
beforeEach(() => {
  server = mockVideoServer();
});

test("a player error reloads the original where playback stopped", async () => {
  const player = await startPlayer(server);
  act(() => player.advanceTo(3700));

  act(() => player.setStatus("error"));

  await waitFor(() =>
    expect(player).toMatchObject({ status: "readyToPlay", currentTime: 3700, playing: true }),
  );
  expect(server.playbackRequests.map(({ forceTranscode }) => forceTranscode)).toEqual([undefined, undefined]);
});

function renderWithVideo(overrides) {
  const platform = createFakePlatform();
  Object.assign(platform.video, overrides);
  return renderApp("/watch/movie", { platform });
}

const isForcedTranscode = ({ uri }) => uri.endsWith("master.m3u8");

async function waitForPlayback({ video }, playerCount) {
  await waitFor(() => expect(video.players[playerCount - 1]?.playing).toBe(true));
}

/** Plays each version through its fallback, and closes the player. */
async function failVersions(secondVersionId) {
  const { platform } = renderWithVideo({ canDecode: isForcedTranscode });
  await waitForPlayback(platform, 1);
  fireEvent.press(screen.getByRole("button", { name: "Close player" }));
  act(() => router.push(`/watch/movie?versionId=${secondVersionId}`));
  await waitForPlayback(platform, 2);
  fireEvent.press(screen.getByRole("button", { name: "Close player" }));
}

async function requestVideoCodecs() {
  const requestIndex = server.playbackRequests.length;
  act(() => router.push("/watch/movie"));
  await waitFor(() => expect(server.playbackRequests[requestIndex]).toBeDefined());
  return server.playbackRequests[requestIndex].profile.videoCodecs;
}

test("an undecodable codec is transcoded", async () => {
  const { platform } = renderWithVideo({ canDecode: isForcedTranscode });
  await waitForPlayback(platform, 1);

  await fireEventAsync.press(screen.getByRole("button", { name: "Pause" }));

  expect(screen.getByLabelText("Resolution: 1080p · from 4K")).toBeOnTheScreen();
});

test.each([
  ["4K video", { video: { codec: "h264", width: 3840, height: 2160, hdr: false, reencoded: true } }],
  [
    "surround FLAC",
    {
      video: { codec: "h264", width: 1920, height: 1080, hdr: false, reencoded: true },
      audio: { codec: "flac", channelCount: 8, lossless: true, reencoded: true },
    },
  ],
])("a transcode with %s that fails falls back to a forced one", async (_name, session) => {
  server = mockVideoServer({ mode: "transcode", ...session });

  await waitForPlayback(renderWithVideo({ canPlay: isForcedTranscode }).platform, 1);

  expect(server.playbackRequests.map(({ forceTranscode }) => forceTranscode)).toEqual([
    undefined,
    undefined,
    true,
  ]);
});

test("one file that failed twice doesn't restrict its codec", async () => {
  await failVersions("version");

  expect(await requestVideoCodecs()).toContain("hevc");
});

test("two files that failed restrict their codec", async () => {
  await failVersions("second");

  expect(await requestVideoCodecs()).not.toContain("hevc");
});

test("Clear cache lifts the restriction", async () => {
  jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
  await failVersions("second");
  act(() => router.push("/settings"));

  fireEvent.press(await screen.findByRole("button", { name: /^Clear cache/ }));
  await screen.findByText("Cache cleared");

  expect(await requestVideoCodecs()).toContain("hevc");
});

test("a video whose transcode fails too can't be played", async () => {
  renderWithVideo({ canPlay: () => false });

  expect(await screen.findByText("This video can’t be played")).toBeOnTheScreen();
});

test.each([
  [
    "the transcode limit",
    () => createErrorResponse(503, "transcode_limit_reached", "At its limit of 4"),
    "At its limit of 4",
  ],
  [
    "an unavailable file",
    () => createErrorResponse(404, "file_unavailable"),
    "The file or its disk is unavailable",
  ],
  ["a server error", () => createErrorResponse(500, "internal_error"), "Server error, try again"],
  ["an unreachable server", () => HttpResponse.error(), "Playback needs the server"],
])("%s is named as the cause", async (_name, createResponse, expectedText) => {
  mockServer.use(http.post(`${SERVER_URL}/api/playback/movie`, createResponse));

  renderApp("/watch/movie");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a refused write is shown after leaving the player", async () => {
  const player = await startPlayer(server);
  mockServer.use(
    http.put(`${SERVER_URL}/api/progress/movie`, () =>
      createErrorResponse(404, "item_not_found", "No such item"),
    ),
  );
  act(() => player.advanceTo(3606));

  fireEvent.press(screen.getByRole("button", { name: "Close player" }));

  expect(await screen.findByText("Save your place in “Far Tethys”: No such item")).toBeOnTheScreen();
});
