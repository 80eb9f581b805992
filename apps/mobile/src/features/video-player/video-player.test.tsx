import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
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
import { mockCatalog, mockGet, mockServer } from "../../../test/mock-server";
import { mockVideoServer, MOVIE } from "../../../test/mock-video-server";
import { startPlayer } from "../../../test/video-player";

let server;
beforeEach(() => {
  server = mockVideoServer();
});

async function chooseInPanel(buttonName, optionName) {
  fireEvent.press(screen.getByRole("button", { name: buttonName }));
  await fireEventAsync.press((await screen.findAllByRole("radio", { name: optionName })).at(-1));
  await act(async () => router.back());
}

function waitForWrite(positionMs) {
  return waitFor(() => expect(server.progressWrites.at(-1)).toMatchObject({ positionMs }));
}

test("plays the stream from the saved position", async () => {
  const player = await startPlayer(server);

  expect(player).toMatchObject({ source: { uri: `${SERVER_URL}/api/stream` }, currentTime: 3600 });
});

test("fromStart plays from 0", async () => {
  expect((await startPlayer(server, { query: "?fromStart=true" })).currentTime).toBe(0);
});

test("pausing shows the stream's facts", async () => {
  await startPlayer(server);

  await fireEventAsync.press(screen.getByRole("button", { name: "Pause" }));

  expect(screen.getByLabelText("Stream: Direct")).toBeOnTheScreen();
  expect(screen.getByLabelText("Audio: English · E-AC-3 5.1")).toBeOnTheScreen();
});

test("pausing writes the position", async () => {
  const player = await startPlayer(server);
  act(() => player.advanceTo(3604));

  fireEvent.press(screen.getByRole("button", { name: "Pause" }));

  await waitForWrite(3_604_000);
});

test("going to the background writes the position", async () => {
  AppState.addEventListener.mockClear();
  const player = await startPlayer(server);
  act(() => player.advanceTo(3605));

  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("background");
  });

  await waitForWrite(3_605_000);
});

test("Go back returns to the position before another device's was adopted", async () => {
  const player = await startPlayer(server);
  await act(async () => player.pause());
  const newerRecord = { itemId: "movie", positionMs: 5_000_000, updatedAt: "2025-04-01T00:00:00.000Z" };
  mockGet("/api/progress/movie", createProgress(newerRecord));
  await act(async () => player.play());
  await waitForWrite(5_000_000);

  fireEvent.press(screen.getByRole("button", { name: "Go back to 1:00:00" }));

  expect(player.currentTime).toBe(3600);
  await waitForWrite(3_600_000);
});

test("another audio track ends the session first, and stays paused at the position", async () => {
  const player = await startPlayer(server);
  act(() => player.advanceTo(3700));
  await act(async () => player.pause());

  await chooseInPanel("Audio track", /^French/);

  await waitFor(() => expect(server.sessionEvents).toEqual(["open 1", "end 1", "open 2"]));
  expect(server.playbackRequests[1]).toMatchObject({
    audioTrack: 2,
    versionId: "version",
    startPositionMs: 3_700_000,
  });
  await waitFor(() =>
    expect(player).toMatchObject({ status: "readyToPlay", currentTime: 3700, playing: false }),
  );
});

test("a text subtitle is drawn without a new session", async () => {
  const player = await startPlayer(server);

  await chooseInPanel("Subtitles", "English");
  act(() => player.advanceTo(3602));

  expect(await screen.findByText("Listen.")).toBeOnTheScreen();
  expect(server.playbackRequests).toHaveLength(1);
});

test("a subtitle that was cut off is requested again", async () => {
  const respondPartially = () => new HttpResponse("WEBVTT\n", { headers: { "content-length": "60" } });
  mockServer.use(http.get(`${SERVER_URL}/api/subtitle.vtt`, respondPartially, { once: true }));
  const player = await startPlayer(server);

  await chooseInPanel("Subtitles", "English");
  act(() => player.advanceTo(3602));

  expect(await screen.findByText("Listen.", {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test("a bitmap subtitle is requested from the server", async () => {
  await startPlayer(server);

  await chooseInPanel("Subtitles", /^German/);

  await waitFor(() => expect(server.playbackRequests.at(-1).subtitleTrack).toBe(4));
});

test("a speed chosen while paused waits for playback", async () => {
  const player = await startPlayer(server);
  await act(async () => player.pause());

  await chooseInPanel("Quality", "2.0×");
  expect(player).toMatchObject({ playbackRate: 1, playing: false });

  await act(async () => player.play());
  expect(player.playbackRate).toBe(2);
});

test("a higher speed keeps the pitch", async () => {
  const player = await startPlayer(server);

  await chooseInPanel("Quality", "2.0×");

  expect(player).toMatchObject({ playbackRate: 2, pitch: 1 });
});

test("the subtitle language and the cellular limit are requested", async () => {
  const platform = createFakePlatform();
  platform.network.setState({ isCellular: true });
  platform.durableStorage.setItem(
    `accounts/${SERVER_INFO.id}.${MEMBER.id}/preferences/playback.subtitleLanguage`,
    '"fr"',
  );

  await startPlayer(server, { platform });

  expect(server.playbackRequests).toMatchObject([
    { subtitleLanguage: "fr", maxHeight: 720, maxBitrate: 4_000_000 },
  ]);
});

test("a double tap on the right skips forward", async () => {
  const player = await startPlayer(server);
  const surface = screen.getByRole("button", { name: "Hide controls" });
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now());

  fireEvent.press(surface, { nativeEvent: { pageX: 10_000 } });
  fireEvent.press(surface, { nativeEvent: { pageX: 10_000 } });

  clock.mockRestore();
  expect(player.currentTime).toBe(3610);
});

test("the end offers the next episode", async () => {
  const nextItem = createItem({ id: "next", kind: "episode", title: "Tree Line" });
  mockCatalog([{ ...MOVIE, kind: "episode", nextItem }, createItemDetail(nextItem)]);
  const player = await startPlayer(server);
  act(() => player.playToEnd());

  fireEvent.press(screen.getByRole("button", { name: "Play next episode" }));

  await waitFor(() => expect(server.sessionEvents.toSorted()).toEqual(["end 1", "open 1", "open 2"]));
  expect(screen).toHavePathname("/watch/next");
});

test("closing the player releases it and ends its session", async () => {
  const player = await startPlayer(server);

  fireEvent.press(screen.getByRole("button", { name: "Close player" }));

  await waitFor(() => expect(server.sessionEvents).toEqual(["open 1", "end 1"]));
  expect(player.isReleased).toBe(true);
});

test("a change to cellular continues at the cellular limit", async () => {
  const platform = createFakePlatform();
  await startPlayer(server, { platform });

  act(() => platform.network.setState({ isCellular: true }));

  await waitFor(() =>
    expect(server.playbackRequests.at(-1)).toMatchObject({ maxHeight: 720, startPositionMs: 3_600_000 }),
  );
});
