import { advanceClock, playAlbum, playBook } from "../../../test/audio-engine";
import { ADMINISTRATOR, MEMBER, SERVER_INFO } from "../../../test/fixtures";
import { ALBUM, BOOK } from "../../../test/mock-audio-server";
import { signOutAtom } from "../../data/session";
import { nowPlayingAtom } from "./audio-state";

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

test("music doesn't take a book's speed", async () => {
  const { engine, player } = await playBook();
  engine.setSpeed(1.5);
  await engine.playMusic(ALBUM);
  expect(player.rate).toBe(1);
});

test("a book's speed is remembered", async () => {
  const { engine, player } = await playBook();
  engine.setSpeed(1.5);
  await engine.playMusic(ALBUM);
  engine.playAudiobook(BOOK);
  expect(player.rate).toBe(1.5);
});

test("a book keeps its speed after a call", async () => {
  const { engine, player } = await playBook();
  engine.setSpeed(1.5);
  player.pause();
  await player.emitTick(100);

  player.resumeAfterInterruption();
  await player.emitTick(101);

  expect(player.rate).toBe(1.5);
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
