import { http, HttpResponse } from "msw";
import { advanceClock, playAlbum, playBook, startEngine, waitUntil } from "../../../test/audio-engine";
import { createProgress, SERVER_URL } from "../../../test/fixtures";
import { BOOK } from "../../../test/mock-audio-server";
import { createErrorResponse, mockGet, mockServer } from "../../../test/mock-server";
import { getItem } from "../../api/items";
import { createTimePosition } from "../../data/progress/positions";
import { bookAtom, failureAtom, isPlayingAtom, nowPlayingAtom, positionMsAtom } from "./audio-state";

const HOUR_MS = 3_600_000;

function answerPlayback(createResponse) {
  mockServer.use(http.post(`${SERVER_URL}/api/playback/book`, createResponse));
}

/** The book is at 700 s, in its third chapter, and not open. */
async function startWithPosition() {
  const app = startEngine();
  await app.stores.progress.restorePosition(BOOK, createTimePosition(700_000, BOOK.durationMs));
  await app.waitForWrite(700_000);
  return app;
}

test("a wrong chapter keeps the earlier position", async () => {
  const { engine, historyWrites } = await playBook();
  advanceClock(HOUR_MS);
  engine.seekTo(900_000);
  await waitUntil(() => historyWrites.length > 0);
  expect(historyWrites).toMatchObject([{ positionMs: 100_000, reason: "jump" }]);
});

describe("Previous chapter", () => {
  test("waits for the timeline while the book loads", async () => {
    const { engine, progressWrites, waitForWrite } = await startWithPosition();
    engine.playAudiobook(BOOK);
    engine.skipToPrevious();
    await waitForWrite(600_000);
    expect(progressWrites.map(({ positionMs }) => positionMs)).not.toContain(0);
  });

  test("changes nothing while the server is unreachable", async () => {
    const { engine, store } = await startWithPosition();
    answerPlayback(() => HttpResponse.error());
    engine.playAudiobook(BOOK);
    engine.skipToPrevious();
    await waitUntil(() => store.get(failureAtom));
    expect(store.get(positionMsAtom)).toBe(700_000);
  });
});

test("End of chapter, set again on the next night, plays the next chapter", async () => {
  const { engine, player, store } = await playBook(299_000);
  engine.setSleepTimer("chapterEnd");
  await player.emitTick(300.2);
  advanceClock(20 * HOUR_MS);

  engine.setSleepTimer("chapterEnd");
  engine.play();
  await waitUntil(() => player.playing);
  await player.emitTick(player.currentTime + 21);

  expect([store.get(isPlayingAtom), store.get(nowPlayingAtom).title]).toEqual([true, "Ebb"]);
});

test("a removed book says that its file is gone", async () => {
  const { engine, store } = startEngine();
  answerPlayback(() => createErrorResponse(404, "item_not_found", "No such item"));
  engine.playAudiobook(BOOK);
  await waitUntil(() => store.get(failureAtom));
  expect(store.get(failureAtom)).toBe("This file is no longer on the server");
});

describe("after the first file is removed", () => {
  const SHORTER_BOOK = { ...BOOK, durationMs: 600_000 };

  async function removeFirstFile() {
    const app = await playBook();
    app.engine.seekTo(700_000);
    await app.waitForFile("part1");
    app.engine.pause();
    await app.waitForWrite(700_000);
    app.partIds.shift();
    mockGet("/api/items/book", SHORTER_BOOK);
    return app;
  }

  test("a paused player continues in its file", async () => {
    const { engine, stores, player, store, waitForWrite } = await removeFirstFile();
    await stores.responses.fetch(getItem(BOOK.id));
    engine.play();
    await waitForWrite(100_000);
    await waitUntil(() => player.playing);
    expect([player.uri, player.currentTime, store.get(positionMsAtom)]).toEqual([
      `${SERVER_URL}/part1`,
      100,
      100_000,
    ]);
  });

  test("a card follows the record that the server moved", async () => {
    const { stores, progressWrites } = await removeFirstFile();
    const progress = createProgress({
      itemId: "book",
      ...progressWrites.at(-1),
      positionMs: 100_000,
      percent: 16.7,
    });
    stores.responses.receive(getItem(BOOK.id).path, { ...SHORTER_BOOK, progress });
    expect(stores.items.get(BOOK.id).progress.positionMs).toBe(100_000);
  });
});

describe("a restart", () => {
  async function playBookAfterSong() {
    const app = await playAlbum();
    app.engine.playAudiobook(BOOK, { positionMs: 5_000 });
    await app.waitForFile("part0");
    await app.waitForWrite(5_000);
    return app;
  }

  test("restores the book that played last, paused, also below 1%", async () => {
    const { store } = startEngine({ platform: (await playBookAfterSong()).platform });
    const shown = [store.get(nowPlayingAtom).title, store.get(positionMsAtom), store.get(isPlayingAtom)];
    expect(shown).toEqual(["Neap", 5_000, false]);
  });

  test("restores the queue once the book was closed", async () => {
    const { engine, platform } = await playBookAfterSong();
    engine.closeAudiobook();
    expect(startEngine({ platform }).store.get(bookAtom)).toBeNull();
  });
});
