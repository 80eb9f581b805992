import { http, HttpResponse } from "msw";
import { playAlbum, startEngine, waitUntil } from "../../../test/audio-engine";
import { createFakeAudio } from "../../../test/fake-audio";
import { createFakePlatform, createMemoryStorage } from "../../../test/fake-platform";
import { SERVER_URL } from "../../../test/fixtures";
import { createErrorResponse, mockServer } from "../../../test/mock-server";
import {
  currentEntryAtom,
  failureAtom,
  isPlayingAtom,
  nowPlayingAtom,
  positionMsAtom,
  queueAtom,
} from "./audio-state";

test("the next track starts from a URL that was requested before the end", async () => {
  const { player, playbackRequests, waitForFile } = await playAlbum();
  await player.emitTick(190);
  await waitUntil(() => playbackRequests.length === 2);
  await player.emitFinish();
  await waitForFile("two");
  expect(playbackRequests.map(({ id }) => id)).toEqual(["one", "two"]);
});

test.each(["missing", "corrupt"])("a %s track is skipped", async (trackId) => {
  const { player, store, waitForFile } = await playAlbum({ trackIds: ["one", trackId, "three"] });
  await player.emitFinish();
  await waitForFile("three");
  expect(store.get(currentEntryAtom).id).toBe("three");
});

test("an unreachable server pauses the queue instead of skipping through it", async () => {
  const { player, store } = await playAlbum();
  mockServer.use(http.post(`${SERVER_URL}/api/playback/:id`, () => HttpResponse.error()));
  await player.emitFinish();
  await waitUntil(() => !store.get(isPlayingAtom));
  expect([store.get(currentEntryAtom).id, store.get(failureAtom)]).toEqual(["two", "Server not reachable"]);
});

test("an unavailable file pauses the queue instead of skipping through it", async () => {
  const { player, store } = await playAlbum();
  mockServer.use(
    http.post(`${SERVER_URL}/api/playback/:id`, () => createErrorResponse(404, "file_unavailable")),
  );
  await player.emitFinish();
  await waitUntil(() => !store.get(isPlayingAtom));
  expect([store.get(currentEntryAtom).id, store.get(failureAtom)]).toEqual([
    "two",
    "The file or its disk is unavailable",
  ]);
});

test("the cellular limit applies to audio", async () => {
  const platform = createFakePlatform();
  platform.network.setState({ isCellular: true });
  const { playbackRequests } = await playAlbum({ platform });
  expect(playbackRequests[0].maxBitrate).toBe(260_000);
});

test("the queue is restored, paused, after a restart", async () => {
  const { platform, player } = await playAlbum();
  await player.emitTick(42);
  const { store } = startEngine({ platform: { ...platform, audio: createFakeAudio() } });
  expect([store.get(queueAtom).entries.length, store.get(positionMsAtom), store.get(isPlayingAtom)]).toEqual([
    3,
    42_000,
    false,
  ]);
});

test("the current song is fetched again after the system has purged the cache", async () => {
  const { platform } = await playAlbum();
  const { store } = startEngine({
    platform: { ...platform, audio: createFakeAudio(), cacheStorage: createMemoryStorage() },
  });
  await waitUntil(() => store.get(nowPlayingAtom));
  expect(store.get(nowPlayingAtom)).toMatchObject({ title: "one", source: { title: "Long Wave" } });
});
