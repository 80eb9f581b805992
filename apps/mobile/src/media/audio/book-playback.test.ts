import { http } from "msw";
import { advanceClock, playBook, startEngine, waitUntil } from "../../../test/audio-engine";
import { SERVER_URL } from "../../../test/fixtures";
import { BOOK } from "../../../test/mock-audio-server";
import { createErrorResponse, mockServer } from "../../../test/mock-server";
import { createTimePosition } from "../../data/progress/positions";
import { bookAtom, isPlayingAtom, nowPlayingAtom, positionMsAtom } from "./audio-state";

test("progress is reported on the book's timeline in its second file", async () => {
  const { player, progressWrites, waitForFile, waitForWrite } = await playBook();
  await player.emitFinish();
  await waitForFile("part1");
  advanceClock(11_000);
  await player.emitTick(11);
  await waitForWrite(611_000);
  expect(progressWrites.at(-1).percent).toBeCloseTo(50.9, 1);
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

describe("after a reader has moved a paused book to 700 s", () => {
  async function readAhead() {
    const app = await playBook();
    await app.player.emitTick(101);
    app.engine.pause();
    const reader = app.stores.progress.open(BOOK, { onSeek: () => {}, onPause: () => {} });
    reader.reportSeek(createTimePosition(700_000, BOOK.durationMs));
    reader.close();
    await app.waitForWrite(700_000);
    return app;
  }

  test("the player shows the reader's chapter", async () => {
    const { store } = await readAhead();
    expect(store.get(nowPlayingAtom).title).toBe("Slack");
  });

  test("skipping back starts from the reader's position", async () => {
    const { engine, store, waitForWrite } = await readAhead();
    engine.seekBy(-15_000);
    await waitForWrite(685_000);
    expect(store.get(positionMsAtom)).toBe(685_000);
  });

  test("a lock-screen skip from the player's old position doesn't replace it", async () => {
    const { player, store } = await readAhead();
    await player.seekTo(91);
    expect(store.get(positionMsAtom)).toBe(700_000);
  });

  test("the lock screen's Play continues from the reader's position", async () => {
    const { player, waitForFile } = await readAhead();
    player.play();
    await waitForFile("part1");
    expect(player.currentTime).toBe(100);
  });
});

describe("Mark done", () => {
  test("pauses the open book and completes its item", async () => {
    const { stores, store, player } = await playBook();
    await stores.progress.setCompleted(BOOK, true);
    expect([player.playing, store.get(bookAtom).item.progress.completed]).toEqual([false, true]);
  });

  test("makes Play start the open book over", async () => {
    const { stores, engine, player } = await playBook();
    await stores.progress.setCompleted(BOOK, true);
    engine.play();
    await waitUntil(() => player.playing);
    expect(player.currentTime).toBe(0);
  });
});

test("a position that the server hasn't acknowledged resumes without a rewind", async () => {
  const { stores, engine, player, waitForFile } = startEngine();
  mockServer.use(
    http.put(`${SERVER_URL}/api/progress/book`, () => createErrorResponse(500, "internal_error")),
  );
  await stores.progress.restorePosition(BOOK, createTimePosition(100_000, BOOK.durationMs));
  engine.playAudiobook(BOOK);
  await waitForFile("part0");
  expect(player.currentTime).toBe(100);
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
