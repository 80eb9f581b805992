import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";
import { AppState } from "react-native";
import { createItemDetail, createProgress, SERVER_URL } from "../../../test/fixtures";
import { createErrorResponse, mockCatalog, mockGet, mockServer } from "../../../test/mock-server";
import { renderApp } from "../../../test/render-app";

const MOVIE = createItemDetail({ id: "movie", progress: createProgress({ itemId: "movie" }) });
const PROGRESS_URL = `${SERVER_URL}/api/progress/movie`;
const SESSION = {
  id: "session",
  itemId: "movie",
  mode: "direct",
  streamUrl: "/api/stream",
  versionId: "version",
  audioTrack: 1,
  subtitleTrack: null,
  audioTracks: [{ index: 1, language: "eng", title: null, codec: "eac3", channelCount: 6, lossless: false }],
  subtitleTracks: [],
};

let writes;

beforeEach(() => {
  writes = [];
  mockCatalog([MOVIE]);
  mockServer.use(
    http.post(`${SERVER_URL}/api/playback/movie`, () => HttpResponse.json(SESSION)),
    http.put(`${PROGRESS_URL}/history/:entryId`, () => new HttpResponse(null, { status: 204 })),
    http.put(PROGRESS_URL, async ({ request }) => {
      writes.push(await request.json());
      return HttpResponse.json(createProgress({ itemId: "movie", ...writes.at(-1) }));
    }),
  );
});

async function startPlayer(query = "") {
  const { platform } = renderApp(`/watch/movie${query}`);
  await screen.findByRole("button", { name: "Pause" });
  await waitFor(() => expect(writes).not.toHaveLength(0));
  return platform.video.players.at(-1);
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

test("Retry after a player error resumes where playback stopped", async () => {
  const player = await startPlayer();
  act(() => player.advanceTo(3700));
  act(() => player.setStatus("error"));

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  await waitFor(() => expect(player).toMatchObject({ status: "readyToPlay", currentTime: 3700 }));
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
