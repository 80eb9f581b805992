import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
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

function renderWithPlayableSources(canPlay) {
  const platform = createFakePlatform();
  platform.video.canPlay = canPlay;
  return renderApp("/watch/movie", { platform });
}

const isTranscode = ({ contentType }) => contentType === "hls";

test("an undecodable codec is transcoded", async () => {
  renderWithPlayableSources(isTranscode);

  await fireEventAsync.press(await screen.findByRole("button", { name: "Pause" }));

  expect(screen.getByLabelText("Resolution: 1080p · from 4K")).toBeOnTheScreen();
});

test("an undecodable codec is left out of the next viewing's profile", async () => {
  renderWithPlayableSources(isTranscode);
  await screen.findByRole("button", { name: "Pause" });
  fireEvent.press(screen.getByRole("button", { name: "Close player" }));

  act(() => router.push("/watch/movie"));

  await waitFor(() => expect(server.playbackRequests[3]).toBeDefined());
  expect(server.playbackRequests[3].profile.videoCodecs).not.toContain("hevc");
});

test("a video whose transcode fails too can't be played", async () => {
  renderWithPlayableSources(() => false);

  expect(await screen.findByText("This video can’t be played")).toBeOnTheScreen();
});

test.each([
  [
    "the transcode limit",
    () => createErrorResponse(503, "transcode_limit_reached", "At its limit of 4"),
    "At its limit of 4",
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
