import { createStore } from "jotai";
import { http, HttpResponse } from "msw";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { createFakeAudio } from "../../../../test/fake-audio";
import { createFakePlatform } from "../../../../test/fake-platform";
import { ADMINISTRATOR, MEMBER, SERVER_INFO, SERVER_URL } from "../../../../test/fixtures";
import { ALBUM, BOOK, mockAudioServer } from "../../../../test/mock-audio-server";
import { mockServer } from "../../../../test/mock-server";
import { providedPlatformAtom } from "../../../api/saved-servers";
import { saveLoginAtom, saveServerAtom, signOutAtom } from "../../../api/session";
import {
  currentEntryAtom,
  failureAtom,
  isPlayingAtom,
  isShuffledAtom,
  nowPlayingAtom,
  positionMsAtom,
  queueAtom,
  repeatModeAtom,
} from "../audio-state";
import { AudioEngine } from "./audio-engine";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: async () => true } }));

// As on Android in the background, no timer ever fires; only the clock advances.
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "performance"] }),
);
const advanceClock = (durationMs) => jest.setSystemTime(Date.now() + durationMs);

async function waitUntil(condition) {
  const deadlineMs = performance.now() + 10_000;
  while (!condition()) {
    if (performance.now() > deadlineMs) throw new Error(`Timed out waiting for ${condition}`);
    await yieldToEventLoop();
  }
  await yieldToEventLoop();
}

function startEngine({ trackIds = undefined, platform = createFakePlatform() } = {}) {
  const store = createStore();
  const signIn = (user) => store.set(saveLoginAtom, SERVER_INFO.id, { token: user.username, user });
  store.set(providedPlatformAtom, platform);
  store.set(saveServerAtom, SERVER_URL, SERVER_INFO);
  signIn(MEMBER);
  const engine = new AudioEngine(store, platform);
  engine.start();
  const { player } = platform.audio;
  const server = mockAudioServer(trackIds);
  const waitForFile = (name) => waitUntil(() => player.playing && player.uri === `${SERVER_URL}/${name}`);
  const waitForWrite = (positionMs) =>
    waitUntil(() => server.progressWrites.at(-1)?.positionMs === positionMs);
  return { ...server, store, engine, platform, player, signIn, waitForFile, waitForWrite };
}

async function playAlbum(options = {}) {
  const app = startEngine(options);
  await app.engine.playMusic(ALBUM);
  await app.waitForFile("one");
  return app;
}

async function playBook(positionMs = 100_000) {
  const app = startEngine();
  app.engine.playAudiobook(BOOK, { positionMs });
  await app.waitForFile("part0");
  await app.waitForWrite(positionMs);
  return app;
}

describe("system controls", () => {
  test("show the song and its artwork", async () => {
    const { player } = await playAlbum();
    expect(player.metadata).toEqual({
      title: "one",
      artist: "Halcyon",
      albumTitle: "Long Wave",
      artworkUrl: `${SERVER_URL}/cover?signature=1&width=720`,
    });
  });

  test("follow the chapter", async () => {
    const { player } = await playBook();
    await player.emitTick(301);
    expect(player.metadata).toMatchObject({ title: "Ebb", albumTitle: "Tides" });
  });

  test("pause writes the book's position", async () => {
    const { player, store, waitForWrite } = await playBook();
    await player.emitTick(104);
    player.pause();
    await waitForWrite(104_000);
    expect(store.get(isPlayingAtom)).toBe(false);
  });

  test("play after a long pause rewinds the book", async () => {
    const { engine, player, store } = await playBook();
    engine.pause();
    advanceClock(6 * 60_000);
    player.play();
    await waitUntil(() => store.get(isPlayingAtom));
    expect(player.currentTime).toBe(90);
  });

  test("seek while paused writes the book's position", async () => {
    const { engine, player, store, waitForWrite } = await playBook();
    await player.emitTick(101);
    engine.pause();
    await player.seekTo(400);
    await waitForWrite(400_000);
    expect(store.get(positionMsAtom)).toBe(400_000);
  });

  test.each([
    [["next"], "two"],
    [["next", "next", "previous"], "two"],
  ])("%j plays track %s", async (commands, expectedId) => {
    const { player, store, waitForFile } = await playAlbum();
    commands.forEach(player.emitRemoteCommand);
    await waitForFile(expectedId);
    expect(store.get(currentEntryAtom).id).toBe(expectedId);
  });

  test.each([
    ["next", 130],
    ["previous", 85],
  ])("%s moves a book to %d s", async (command, expectedSeconds) => {
    const { player } = await playBook();
    player.emitRemoteCommand(command);
    expect(player.currentTime).toBe(expectedSeconds);
  });

  test.each([
    [["shuffleOn"], true, "off"],
    [["shuffleOn", "shuffleOff"], false, "off"],
    [["repeatAll"], false, "all"],
    [["repeatOne"], false, "one"],
    [["repeatOne", "repeatOff"], false, "off"],
  ])("%j sets shuffle to %s and repeat to %s", async (commands, ...expectedModes) => {
    const { player, store } = await playAlbum();
    commands.forEach(player.emitRemoteCommand);
    expect([store.get(isShuffledAtom), store.get(repeatModeAtom)]).toEqual(expectedModes);
    expect(player.setQueueModes).toHaveBeenLastCalledWith(...expectedModes);
  });

  test("are activated only once without the patch", async () => {
    const { engine, player, waitForFile } = await playAlbum({
      platform: createFakePlatform({ audio: createFakeAudio({ isPatched: false }) }),
    });
    engine.playAudiobook(BOOK);
    await waitForFile("part0");
    expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  });
});

describe("with timers stopped", () => {
  test("the next track starts from a URL that was requested before the end", async () => {
    const { player, playbackRequests, waitForFile } = await playAlbum();
    await player.emitTick(190);
    await waitUntil(() => playbackRequests.length === 2);
    await player.emitFinish();
    await waitForFile("two");
    expect(playbackRequests.map(({ id }) => id)).toEqual(["one", "two"]);
  });

  test("progress is reported on the book's timeline in its second file", async () => {
    const { player, progressWrites, waitForFile, waitForWrite } = await playBook();
    await player.emitFinish();
    await waitForFile("part1");
    advanceClock(11_000);
    await player.emitTick(11);
    await waitForWrite(611_000);
    expect(progressWrites.at(-1).percent).toBeCloseTo(50.9, 1);
  });

  test.each([
    [15, 14 * 60_000, 200, true],
    [15, 15 * 60_000, 200, false],
    ["chapterEnd", 0, 299, true],
    ["chapterEnd", 0, 300.2, false],
  ])(
    "a sleep timer of %s, after %d ms and at %d s, leaves playing %s",
    async (length, elapsedMs, seconds, isPlaying) => {
      const { engine, player } = await playBook();
      engine.setSleepTimer(length);
      advanceClock(elapsedMs);
      await player.emitTick(seconds);
      expect(player.playing).toBe(isPlaying);
    },
  );
});

test("a late status from before a seek doesn't move a paused book back", async () => {
  const { engine, player, store, waitForWrite } = await playBook();
  engine.pause();
  engine.seekTo(400_000);
  await waitForWrite(400_000);
  await player.emitTick(100);
  expect(store.get(positionMsAtom)).toBe(400_000);
});

test("a tick doesn't notify readers of what is playing", async () => {
  const { player, store } = await playBook();
  const listener = jest.fn();
  store.sub(nowPlayingAtom, listener);
  await player.emitTick(101);
  expect(listener).not.toHaveBeenCalled();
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

test("the queue carries on where it was after an audiobook", async () => {
  const { engine, player, waitForFile } = await playAlbum();
  await player.emitTick(42);
  engine.playAudiobook(BOOK);
  await waitForFile("part0");
  engine.closeAudiobook();
  engine.play();
  await waitForFile("one");
  expect(player.currentTime).toBe(42);
});

test("a book's speed is remembered, and music doesn't take it", async () => {
  const { engine, player } = await playBook();
  engine.setSpeed(1.5);
  await engine.playMusic(ALBUM);
  const musicRate = player.rate;
  engine.playAudiobook(BOOK);
  expect([musicRate, player.rate]).toEqual([1, 1.5]);
});

test("another account doesn't see the queue", async () => {
  const { store, player, signIn } = await playAlbum();
  signIn(ADMINISTRATOR);
  expect([store.get(nowPlayingAtom), player.metadata, player.playing]).toEqual([null, null, false]);
});

test.each([
  ["switching account", ({ signIn }) => signIn(ADMINISTRATOR)],
  ["signing out", ({ store }) => store.set(signOutAtom, { serverId: SERVER_INFO.id, accountId: MEMBER.id })],
])("%s stops a book and sends its last position to the listener's account", async (_name, leaveAccount) => {
  const app = await playBook();
  await app.player.emitTick(104);
  await leaveAccount(app);
  await app.waitForWrite(104_000);
  expect([app.player.playing, app.progressWrites.at(-1).authorization]).toEqual([false, "Bearer jonah"]);
});

describe("a book's repeat", () => {
  test("one returns to the start of the chapter at its end", async () => {
    const { engine, player, store } = await playBook(299_000);
    engine.setBookRepeatMode("one");
    await player.emitTick(300.2);
    expect(store.get(positionMsAtom)).toBe(0);
  });

  test("one holds a chapter that ends with its file", async () => {
    const { engine, player, store } = await playBook(599_000);
    engine.setBookRepeatMode("one");
    await player.emitFinish();
    expect(store.get(positionMsAtom)).toBe(300_000);
  });

  test("all starts the book again at its end", async () => {
    const { engine, player, waitForFile } = await playBook();
    engine.setBookRepeatMode("all");
    await player.emitFinish();
    await waitForFile("part1");
    await player.emitFinish();
    await waitForFile("part0");
    expect(player.currentTime).toBe(0);
  });

  test("gives way to a sleep timer for the end of the chapter", async () => {
    const { engine, player, store } = await playBook(299_000);
    engine.setBookRepeatMode("one");
    engine.setSleepTimer("chapterEnd");
    await player.emitTick(300.2);
    expect(store.get(isPlayingAtom)).toBe(false);
  });
});
