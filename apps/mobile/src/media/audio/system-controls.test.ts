import { advanceClock, playAlbum, playBook, waitUntil } from "../../../test/audio-engine";
import { SERVER_URL } from "../../../test/fixtures";
import {
  currentEntryAtom,
  isPlayingAtom,
  isShuffledAtom,
  positionMsAtom,
  repeatModeAtom,
} from "./audio-state";

test("the system controls show the song and its artwork", async () => {
  const { player } = await playAlbum();
  expect(player.metadata).toEqual({
    title: "one",
    artist: "Halcyon",
    albumTitle: "Long Wave",
    artworkUrl: `${SERVER_URL}/cover?signature=1&width=720`,
  });
});

test("the system controls follow the chapter", async () => {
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
  await player.seekTo(400, 0);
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

test("a progress write doesn't send the system controls their metadata again", async () => {
  const { player, waitForWrite } = await playBook();
  const { metadata } = player;
  advanceClock(11_000);
  await player.emitTick(111);
  await waitForWrite(111_000);
  expect(player.metadata).toBe(metadata);
});
