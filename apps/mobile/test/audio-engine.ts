import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { getItem } from "../src/api/items";
import { createSessionStore } from "../src/data/saved-servers";
import { activeStoresAtom, saveLoginAtom, saveServerAtom } from "../src/data/session";
import { AudioEngine } from "../src/media/audio/audio-engine";
import { createFakePlatform } from "./fake-platform";
import { MEMBER, SERVER_INFO, SERVER_URL } from "./fixtures";
import { ALBUM, BOOK, mockAudioServer } from "./mock-audio-server";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: async () => true } }));

// As on Android in the background, no timer ever fires; only the clock advances.
beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "performance"] }),
);

export const advanceClock = (durationMs) => jest.setSystemTime(Date.now() + durationMs);

export async function waitUntil(condition) {
  const deadlineMs = performance.now() + 10_000;
  while (!condition()) {
    if (performance.now() > deadlineMs) throw new Error(`Timed out waiting for ${condition}`);
    await yieldToEventLoop();
  }
  await yieldToEventLoop();
}

export function startEngine({ trackIds = undefined, platform = createFakePlatform() } = {}) {
  const store = createSessionStore(platform);
  const signIn = (user) => store.set(saveLoginAtom, SERVER_INFO.id, { token: user.username, user });
  store.set(saveServerAtom, SERVER_URL, SERVER_INFO);
  signIn(MEMBER);
  const stores = store.get(activeStoresAtom);
  stores.responses.receive(getItem(BOOK.id).path, BOOK);
  const engine = new AudioEngine(store);
  const { player } = platform.audio;
  const server = mockAudioServer(trackIds);
  const waitForFile = (name) => waitUntil(() => player.playing && player.uri === `${SERVER_URL}/${name}`);
  const waitForWrite = (positionMs) =>
    waitUntil(() => server.progressWrites.at(-1)?.positionMs === positionMs);
  return { ...server, store, stores, engine, platform, player, signIn, waitForFile, waitForWrite };
}

export async function playAlbum(options = {}) {
  const app = startEngine(options);
  await app.engine.playMusic(ALBUM);
  await app.waitForFile("one");
  return app;
}

export async function playBook(positionMs = 100_000) {
  const app = startEngine();
  app.engine.playAudiobook(BOOK, { positionMs });
  await app.waitForFile("part0");
  await app.waitForWrite(positionMs);
  return app;
}
