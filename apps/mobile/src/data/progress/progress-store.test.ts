import { createFakePlatform } from "../../../test/fake-platform";
import { createItem, createProgress } from "../../../test/fixtures";
import { createConnectionOptions, createReply } from "../../../test/server-replies";
import { createConnection } from "../connection";
import { createTimePosition } from "./positions";
import { ProgressStore } from "./progress-store";

const MINUTE_MS = 60_000;
const createPositionAt = (minutes) => createTimePosition(minutes * MINUTE_MS, 100 * MINUTE_MS);
const createRecord = (minutes, updatedAt) =>
  createProgress({ itemId: "item", ...createPositionAt(minutes), updatedAt });
const ITEM = createItem({ id: "item", progress: createRecord(10, "2025-01-01T00:00:00.000Z") });
const NEWER_RECORD = createRecord(30, "2025-01-02T00:00:00.000Z");

/** A device whose server answers each PUT with `putStatus`, and every request with `record`. */
function createDevice() {
  const device = { timeMs: 0, record: ITEM.progress, putStatus: 200, writes: [] };
  async function fetch(path, { method, body }) {
    const isWrite = method === "PUT" && !path.includes("history");
    if (method === "PUT") device.writes.push({ path, ...JSON.parse(body) });
    return createReply(isWrite ? device.putStatus : 200, device.record);
  }
  const connection = createConnection(createConnectionOptions(createFakePlatform(), fetch));
  const store = new ProgressStore({ ...connection, getTimeMs: () => device.timeMs });
  return Object.assign(device, {
    store,
    flush: connection.pendingWrites.flush,
    async openPlayer() {
      const listener = { onSeek: jest.fn(), onPause: jest.fn() };
      const handle = store.open(ITEM, listener);
      await handle.ready;
      return { handle, ...listener };
    },
    async startPlayer() {
      const player = await device.openPlayer();
      await player.handle.reportPlay();
      await device.flush();
      return player;
    },
  });
}

test("opening and closing without playing writes nothing", async () => {
  const device = createDevice();

  (await device.openPlayer()).handle.close();

  expect(device.writes).toEqual([]);
});

test("play writes at once, and ticks write every 10 s", async () => {
  const device = createDevice();
  const { handle } = await device.startPlayer();

  for (let second = 1; second <= 25; second++) {
    device.timeMs += 1000;
    handle.reportPosition(createPositionAt(10 + second / 60));
    await device.flush();
  }

  expect(device.writes.map(({ positionMs }) => positionMs)).toEqual([600_000, 610_000, 620_000]);
});

test("a 409 pauses the player, seeks it, and saves its last position to the history", async () => {
  const device = createDevice();
  const { handle, onPause, onSeek } = await device.startPlayer();
  Object.assign(device, { record: NEWER_RECORD, putStatus: 409 });

  handle.reportPosition(createPositionAt(11));
  handle.flush();
  await device.flush();

  expect(onPause).toHaveBeenCalledTimes(1);
  expect(onSeek).toHaveBeenCalledWith(createPositionAt(30));
  expect(device.writes.at(-1)).toMatchObject({ path: expect.stringContaining("/history/"), percent: 11 });
});

test("a tick from before the adoption's seek is ignored", async () => {
  const device = createDevice();
  const { handle } = await device.startPlayer();
  device.record = NEWER_RECORD;
  await handle.checkServer();

  handle.reportPosition(createPositionAt(10.01));

  expect(handle.position).toEqual(createPositionAt(30));
});

test("a tick at 0 is ignored after adopting a record without a time, then one with a time", async () => {
  const device = createDevice();
  const { handle } = await device.startPlayer();
  handle.reportPosition(createPositionAt(10));
  device.record = { ...NEWER_RECORD, positionMs: null, percent: 0, completed: true };
  await handle.checkServer();
  device.record = createRecord(30, "2025-01-03T00:00:00.000Z");
  await handle.checkServer();

  handle.reportPosition(createPositionAt(0));

  expect(handle.position).toEqual(createPositionAt(30));
});

test("a second player of the same record pauses the first", async () => {
  const device = createDevice();
  const first = await device.startPlayer();
  const second = await device.openPlayer();

  second.handle.reportSeek(createPositionAt(50));

  expect(first.onPause).toHaveBeenCalledTimes(1);
});

test("a player resumes from the position that a second player moved to", async () => {
  const device = createDevice();
  const first = await device.startPlayer();
  (await device.openPlayer()).handle.reportSeek(createPositionAt(50));

  await first.handle.reportPlay();

  expect(first.onSeek).toHaveBeenCalledWith(createPositionAt(50));
});

test("Mark done pauses the player and keeps its position", async () => {
  const device = createDevice();
  const { onPause } = await device.startPlayer();

  await device.store.setCompleted(ITEM, true);
  await device.flush();

  expect(onPause).toHaveBeenCalledTimes(1);
  expect(device.writes.at(-1)).toMatchObject({ percent: 10, completed: true });
});
