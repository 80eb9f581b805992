import { setImmediate } from "node:timers/promises";
import { createPosition } from "@mantel/contract/progress";
import { insertItem, insertLibrary } from "@mantel/server/test/catalog-rows";
import { startSuiteServer } from "@mantel/server/test/suite-server";
import fc from "fast-check";
import { expect, test } from "vitest";
import { START_POSITION } from "../../../apps/mobile/src/data/progress/positions";
import { InvariantChecker } from "./invariant-checker";
import { DURATION_MS, SimulatedDevice } from "./simulated-device";
import { SimulatedNetwork } from "./simulated-network";

const HISTORY_COUNT = Number(process.env.PROGRESS_HISTORY_COUNT ?? 200);
const SHARD_SEEDS = [1, 2, 3, 4];

const server = await startSuiteServer();
const serverId = (await server.anonymous.get("/api/info")).body.id;
const library = await insertLibrary(server.database);

async function createAccount(stepMs) {
  const member = await server.createMember();
  const secondLogin = await server.signIn(member.username);
  const revokedLogin = await server.signIn(member.username);
  await revokedLogin.post("/api/auth/logout");
  return { ...member, stepMs, tokens: [member.token, secondLogin.token], revokedToken: revokedLogin.token };
}
const accounts = [await createAccount(3_000), await createAccount(3_001)];

function openPlayer({ device, checker, value }) {
  const seenRecords = checker.listSeenRecords(device, device.account);
  device.open(seenRecords[value % (seenRecords.length + 1)] ?? null);
  return device;
}

/** The weight and the effect of each command. `value` is a random integer below 60. */
const COMMANDS = {
  play: [6, (step) => openPlayer(step).play()],
  tick: [8, (step) => openPlayer(step).tick(step.value % 6)],
  completeSeek: [5, (step) => openPlayer(step).completeSeek()],
  skipForward: [4, (step) => openPlayer(step).skipForward(step.value + 1)],
  pause: [4, (step) => openPlayer(step).pause()],
  close: [1, ({ device }) => device.close()],
  markDone: [1, ({ device }) => void device.store.setCompleted({ ...device.item, progress: null }, true)],
  restart: [2, ({ device }) => device.restart()],
  goOffline: [1, ({ device }) => (device.isOnline = false)],
  goOnline: [3, ({ device }) => (device.isOnline = true)],
  retryWrites: [2, ({ device }) => void device.connection.pendingWrites.flush()],
  changeClock: [1, ({ device, value }) => (device.clockMs += (value - 30) * 86_400_000)],
  expireLogin: [1, ({ device }) => device.connection.setToken(device.account.revokedToken)],
  signInAgain: [3, ({ device, value }) => device.signIn(device.account, value)],
  switchAccount: [1, ({ device, value }) => device.switchAccount(accounts[value % accounts.length])],
  deliverAwaited: [12, ({ device, network }) => network.deliverAwaited(device)],
  deliverOne: [6, ({ network, value }) => network.deliver(value)],
  drop: [2, ({ network, value }) => network.drop(value)],
  timeOut: [2, ({ network, value }) => network.timeOut(value)],
  duplicate: [2, ({ network, value }) => network.duplicate(value)],
};

const historyArbitrary = fc.array(
  fc.record({
    name: fc.oneof(
      ...Object.entries(COMMANDS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
    ),
    deviceIndex: fc.nat(2),
    value: fc.nat(59),
  }),
  { maxLength: 140, size: "max" },
);

async function reconnectDevices(devices, network) {
  for (const device of devices) {
    device.isOnline = true;
    device.close();
    for (const account of accounts) device.signIn(account, 0);
  }
  await network.deliverAll();
  for (const device of devices) {
    for (const { connection } of device.sessions.values()) void connection.pendingWrites.flush();
  }
  await network.deliverAll();
}

async function expectConvergence(devices, network, item) {
  for (const account of accounts) {
    for (const device of devices) {
      device.switchAccount(account);
      device.open(null);
    }
    await network.deliverAll();
    const { status, body } = await account.get(`/api/progress/${item.id}`);
    for (const device of devices) {
      expect(device.player.handle.position).toEqual(status === 404 ? START_POSITION : createPosition(body));
      expect(device.connection.pendingWrites.getState()).toEqual({ writes: [], refusals: [] });
    }
  }
}

async function runHistory(history) {
  const item = await insertItem(server.database, {
    libraryId: library.id,
    title: "Movie",
    durationMs: DURATION_MS,
  });
  const checker = new InvariantChecker();
  const network = new SimulatedNetwork(server.app, serverId, checker);
  const devices = [0, 1, 2].map(() => new SimulatedDevice(network, accounts, item));

  for (const { name, deviceIndex, value } of history) {
    const device = devices[deviceIndex];
    await COMMANDS[name][1]({ device, network, checker, value });
    await setImmediate();
    if (device.player) checker.checkAccountPosition(device.account, device.player.handle.position);
  }
  await reconnectDevices(devices, network);
  await expectConvergence(devices, network, item);
  return checker;
}

test(
  "three devices never overwrite newer progress, conflict with themselves or mix accounts, and converge",
  async () => {
    const totals = { conflictCount: 0, takeoverCount: 0 };
    const property = fc.asyncProperty(historyArbitrary, async (history) => {
      const { conflictCount, takeoverCount } = await runHistory(history);
      totals.conflictCount += conflictCount;
      totals.takeoverCount += takeoverCount;
    });

    const numRuns = HISTORY_COUNT / SHARD_SEEDS.length;
    await Promise.all(SHARD_SEEDS.map((seed) => fc.assert(property, { seed, numRuns, unbiased: true })));

    // Histories without conflicts and takeovers would satisfy every invariant trivially.
    expect(totals.conflictCount).toBeGreaterThan(HISTORY_COUNT);
    expect(totals.takeoverCount).toBeGreaterThan(HISTORY_COUNT / 2);
  },
  HISTORY_COUNT * 1_500,
);
