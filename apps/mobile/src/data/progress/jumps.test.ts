import { createItemDetail, createProgress } from "../../../test/fixtures";
import { createSimulatedAccount } from "../../../test/simulated-account";
import { getItem } from "../../api/items";
import { getHistory } from "../../api/progress";
import { createTimePosition } from "./positions";

const MINUTE_MS = 60_000;
const createPositionAt = (minutes) => createTimePosition(minutes * MINUTE_MS, 100 * MINUTE_MS);
const createRecord = (minutes, updatedAt = "2025-01-01T00:00:00.000Z") =>
  createProgress({ itemId: "item", ...createPositionAt(minutes), updatedAt });
const NEWER_RECORD = createRecord(70, "2030-01-01T00:00:00.000Z");
const advanceClock = (durationMs) => jest.setSystemTime(Date.now() + durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A player of a 100-minute item that is at `minutes`. */
async function openPlayer(kind = "movie", minutes = 40) {
  const item = createItemDetail({
    id: "item",
    kind,
    durationMs: 100 * MINUTE_MS,
    progress: createRecord(minutes),
  });
  const account = createSimulatedAccount();
  const handle = account.progress.open(item, { onSeek() {}, onPause() {} });
  await handle.ready;
  async function listEntries() {
    await account.pendingWrites.flush();
    return account.writes
      .filter(({ reason }) => reason)
      .map(({ percent, reason }) => [Math.round(percent), reason]);
  }
  const seekTo = (targetMinutes) => handle.reportSeek(createPositionAt(targetMinutes));
  const getState = () => account.store.get(account.progress.getStateAtom(item));
  const getOrigin = () => account.store.get(handle.jumpOriginAtom);
  return { item, account, handle, listEntries, seekTo, getState, getOrigin };
}

describe("the history", () => {
  test("keeps nothing for a seek of a minute", async () => {
    const { seekTo, listEntries } = await openPlayer();
    seekTo(41);
    expect(await listEntries()).toEqual([]);
  });

  test("keeps only where a run of quick jumps began", async () => {
    const { seekTo, listEntries } = await openPlayer();
    [60, 20, 99].forEach(seekTo);
    expect(await listEntries()).toEqual([[40, "jump"]]);
  });

  test("keeps where a run of short skips began, once it has led far", async () => {
    const { seekTo, listEntries } = await openPlayer();
    [40.5, 41, 41.5, 42].forEach(seekTo);
    expect(await listEntries()).toEqual([[40, "jump"]]);
  });

  test("keeps the end of such a run before a stray tap", async () => {
    const { seekTo, listEntries } = await openPlayer();
    [41, 42, 43, 99].forEach(seekTo);
    expect((await listEntries()).at(-1)).toEqual([43, "jump"]);
  });

  test("keeps the origin of each jump that follows a pause", async () => {
    const { seekTo, listEntries } = await openPlayer();
    seekTo(60);
    advanceClock(MINUTE_MS);
    seekTo(80);
    expect((await listEntries()).map(([minutes]) => minutes)).toEqual([40, 60]);
  });

  test("keeps the position before a seek on the lock screen", async () => {
    const { handle, listEntries } = await openPlayer();
    await handle.reportPlay();
    handle.reportPosition(createPositionAt(90));
    expect(await listEntries()).toEqual([[40, "jump"]]);
  });

  test("keeps nothing for playback whose ticks came late", async () => {
    const { handle, listEntries } = await openPlayer();
    await handle.reportPlay();
    advanceClock(5 * MINUTE_MS);
    handle.reportPosition(createPositionAt(45));
    expect(await listEntries()).toEqual([]);
  });

  test("lists a jump that was made offline", async () => {
    const { account, seekTo } = await openPlayer();
    account.isOnline = false;
    seekTo(99);
    expect(account.responses.get(getHistory("item"))).toMatchObject([{ percent: 40, reason: "jump" }]);
  });

  test("calls a takeover a takeover", async () => {
    const { account, handle, listEntries } = await openPlayer();
    await handle.reportPlay();
    await account.pendingWrites.flush();
    account.responseBodies["/api/progress/item"] = NEWER_RECORD;
    await handle.checkServer();
    expect(await listEntries()).toEqual([[40, "replaced"]]);
  });
});

test.each([
  ["movie", 60, null],
  ["movie", 99, createPositionAt(40)],
  ["audiobook", 60, createPositionAt(40)],
])("the way back in a %s after a jump to minute %d", async (kind, minutes, expected) => {
  const { seekTo, getOrigin } = await openPlayer(kind);
  seekTo(minutes);
  expect(getOrigin()).toEqual(expected);
});

test("a playing player pauses at a newer record that another response carries", async () => {
  const { account, item, handle } = await openPlayer();
  await handle.reportPlay();
  account.responses.receive(getItem("item").path, { ...item, progress: NEWER_RECORD });
  expect([handle.isPlaying, handle.position]).toEqual([false, createPositionAt(70)]);
});

test("Mark not done keeps the position of a completed book that has minutes left", async () => {
  const { account, item, handle } = await openPlayer("audiobook", 96);
  await account.progress.setCompleted(item, true);
  await account.progress.setCompleted(item, false);
  expect(handle.position).toEqual(createPositionAt(96));
});

describe("an offline position that another device has overtaken", () => {
  async function refusePosition() {
    const player = await openPlayer();
    const { account, handle, seekTo } = player;
    account.isOnline = false;
    seekTo(50);
    handle.flush();
    await account.pendingWrites.flush();
    account.isOnline = true;
    account.responseBodies["/api/progress/item"] = NEWER_RECORD;
    await handle.checkServer();
    return player;
  }

  test("goes into the history as refused", async () => {
    expect((await (await refusePosition()).listEntries()).at(-1)).toEqual([50, "refused"]);
  });

  test("is still on offer after a restart", async () => {
    const { account, getState } = await refusePosition();
    account.restartApp();
    expect(getState().refusedPosition).toEqual(createPositionAt(50));
  });

  test("is no longer on offer once the record plays", async () => {
    const { handle, getState } = await refusePosition();
    await handle.reportPlay();
    expect(getState().refusedPosition).toBeNull();
  });
});
