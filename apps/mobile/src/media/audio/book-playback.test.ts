import { advanceClock, playBook } from "../../../test/audio-engine";
import { isPlayingAtom, nowPlayingAtom, positionMsAtom } from "./audio-state";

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
