import { setImmediate } from "node:timers/promises";
import { progressHistory, progressRecords } from "@mantel/server/progress/schema";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { getHome } from "../../../apps/mobile/src/api/items";
import { getHistory } from "../../../apps/mobile/src/api/progress";
import { isFinished } from "../../../apps/mobile/src/data/progress/completion";
import { SimulatedNetwork } from "../progress-model/simulated-network";
import { HoldTracker } from "./hold-tracker";
import { CHAPTER_COUNT, createCatalogServer, insertCatalog, PAGE_DURATION_MS } from "./model-catalog";
import { startModelServer } from "./model-server";
import { SimulatedApp } from "./simulated-app";
import { installClockStubs, runInRealTime, SimulatedClock } from "./simulated-clock";
import { convertToPoint } from "./surfaces";

vi.mock("react-native", () => ({
  AppState: { currentState: "active", addEventListener: () => ({ remove() {} }) },
  Platform: { OS: "ios" },
}));
vi.mock("@mantel/epub-view/page.html", () => ({ default: 1 }));
vi.mock("../../../apps/mobile/src/ui/toast", async () => ({
  showToastAtom: (await import("jotai")).atom(null),
}));
vi.mock("../../../apps/mobile/src/data/session", async () => ({
  activeStoresAtom: (await import("jotai")).atom(null),
}));
// The app's fakes use it, and no history inspects a call.
vi.stubGlobal("jest", { fn: (implementation = () => {}) => implementation });

const HISTORY_COUNT = Number(process.env.CONTROLLER_HISTORY_COUNT ?? 60);
const SEED = Number(process.env.CONTROLLER_HISTORY_SEED ?? 1);
const TICK_MS = 5_000;
/** A card follows the writes, and so a playing device by one interval. */
const WRITE_INTERVAL_MS = 10_000;

const server = await startModelServer();
const { serverId, account } = server;
const catalog = await insertCatalog(server.database);
installClockStubs();
const SUBJECTS = { movie: [catalog.movie], pair: [catalog.audiobook, catalog.epub], pdf: [catalog.pdf] };

const STATUS_CHECKER = {
  observeRequest() {},
  observeDelivery() {},
  observeResponse: (_request, { statusCode, body }) =>
    expect([200, 204, 404, 409], body).toContain(statusCode),
};

function restoreEntry({ device, value }) {
  const item = device.getDetail(value);
  device.stores.responses
    .fetch(getHistory(item.id))
    .then(
      (entries) =>
        entries.length > 0 && device.stores.progress.restorePosition(item, entries[value % entries.length]),
    )
    .catch(() => {});
}

/** Skips or turns pages. Four turns after a lookup are reading on. */
async function stepRepeatedly({ device, value, observeSeek }) {
  for (let stepCount = 0; stepCount <= value % 4; stepCount++) {
    device.surface.step(value < 15 ? -1 : 1);
    await observeSeek(device);
  }
}

function openOtherCut({ device, value }) {
  const item = device.getDetail(value);
  device.open(item, item.kind === "movie" ? { versionId: catalog.cuts[value % 2].id } : {});
}

function continueFromRefusal({ device }) {
  const item = device.getDetail(0);
  const position = device.stores.store.get(device.stores.progress.getStateAtom(item))?.refusedPosition;
  if (position) void device.stores.progress.restorePosition(item, position);
}

/** The weight and the effect of each command. `value` is a random integer below 60. */
const COMMANDS = {
  open: [7, ({ device, value }) => device.open(device.getDetail(value))],
  openVersion: [1, openOtherCut],
  startOver: [1, ({ device, value }) => device.open(device.getDetail(value), { fromStart: true })],
  switchEdition: [2, ({ device }) => device.switchEdition()],
  togglePlayback: [4, ({ device }) => device.surface.togglePlayback()],
  step: [5, stepRepeatedly],
  scrub: [6, ({ device, value }) => device.surface.scrub(Math.min(1, value / 56), value % 2 === 0)],
  chooseChapter: [3, ({ device, value }) => device.surface.chooseChapter(value % CHAPTER_COUNT)],
  goBack: [1, ({ device }) => device.surface.goBack()],
  close: [2, ({ device }) => (device.screen ? device.closeScreen() : device.audio.close())],
  markDone: [
    2,
    ({ device, value }) => void device.stores.progress.setCompleted(device.getDetail(value), value % 3 > 0),
  ],
  restoreEntry: [1, restoreEntry],
  continueFromRefusal: [1, continueFromRefusal],
  refreshHome: [1, ({ device }) => device.refreshHome()],
  restart: [2, ({ device }) => device.restart()],
  goOffline: [2, ({ device }) => (device.isOnline = false)],
  goOnline: [2, ({ device }) => (device.isOnline = true)],
  dropMessage: [1, ({ network, value }) => network.drop(value)],
  waitBriefly: [3, ({ passTime }) => passTime(TICK_MS)],
  waitMinute: [6, ({ passTime }) => passTime(65_000)],
};
const SEEK_COMMANDS = ["scrub", "chooseChapter", "goBack"];

const historyArbitrary = fc.record({
  subject: fc.constantFrom("movie", "pair", "pair", "pdf"),
  steps: fc.array(
    fc.record({
      name: fc.oneof(
        ...Object.entries(COMMANDS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
      ),
      deviceIndex: fc.nat(1),
      value: fc.nat(59),
      /** How far the network gets before the next step: one hop, or to its end. */
      isDelayed: fc.constantFrom(false, false, false, true),
    }),
    { maxLength: 50, size: "max" },
  ),
});

function listSurfaces(device) {
  return device.screen ? [device.screen, device.audio] : [device.audio];
}

/** The cards, details, players and readers of `device`. Its writes must be no older than `WRITE_INTERVAL_MS`. */
function expectOnePosition(device) {
  const { responses, items } = device.stores;
  const homeItems = responses.get(getHome())?.continueItems ?? [];
  const shownItems = device.editions.flatMap(({ id }, index) => [items.get(id), device.getDetail(index)]);
  const points = [...shownItems, ...homeItems].map(({ progress }) => convertToPoint(catalog, progress));
  expect(new Set(points).size, `cards and details show ${points}`).toBe(1);

  const isPlaying = listSurfaces(device).some((surface) => surface.isPlaying);
  for (const surface of listSurfaces(device)) {
    const point = surface.getPoint();
    const { reader } = surface;
    // A reader shows a lookup, or the start of a finished book, without storing it. It doesn't follow a narration.
    const isUnstored =
      reader && (surface.isLookingUp || isPlaying || isFinished(shownItems[0], surface.progress.position));
    if (point === null || isUnstored) continue;
    const toleranceMs = (reader ? PAGE_DURATION_MS : 2_000) + (isPlaying ? WRITE_INTERVAL_MS : 0);
    expect(
      Math.abs(point - points[0]),
      `${surface.constructor.name} shows ${point}, and cards ${points[0]}`,
    ).toBeLessThanOrEqual(toleranceMs);
  }
}

async function runHistory({ subject, steps }, clock, totals) {
  const editions = SUBJECTS[subject];
  const network = new SimulatedNetwork(
    createCatalogServer(server.app, serverId, catalog),
    serverId,
    STATUS_CHECKER,
  );
  const devices = [0, 1].map(() => new SimulatedApp(network, account, catalog, editions));
  const holds = new HoldTracker();

  async function settle({ isDelayed = false } = {}) {
    for (let round = 0; round < 2; round++) {
      await (isDelayed ? setImmediate() : network.deliverAll());
      for (const { screen } of devices) screen?.render?.();
    }
    if (isDelayed) await network.deliver(0);
    observeSurfaces();
  }

  function observeSurfaces() {
    for (const surface of devices.flatMap(listSurfaces)) holds.observe(surface, clock.timeMs);
  }

  async function observeSeek(device) {
    await setImmediate();
    device.screen?.render?.();
    holds.observe(device.surface, clock.timeMs, true);
  }

  async function passTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) {
      await settle();
      clock.advance(TICK_MS);
      for (const device of devices) device.synchronize();
      for (const surface of devices.flatMap(listSurfaces)) surface.advance(TICK_MS);
      // Before the network, whose answer may move a player away from this tick.
      await setImmediate();
      observeSurfaces();
    }
    await settle();
    if (durationMs > WRITE_INTERVAL_MS) devices.forEach(expectOnePosition);
  }

  for (const device of devices) device.refreshDetails();
  await settle();
  for (const { name, deviceIndex, value, isDelayed } of steps) {
    const device = devices[deviceIndex];
    await COMMANDS[name][1]({ device, network, value, observeSeek, passTime });
    if (SEEK_COMMANDS.includes(name)) await observeSeek(device);
    await settle({ isDelayed });
  }

  for (const device of devices) {
    device.isOnline = true;
    device.closeScreen();
    device.engine.pause();
  }
  await passTime(3 * TICK_MS);
  for (const device of devices) device.refreshHome();
  for (const device of devices) device.refreshDetails();
  await settle();

  const path = `/api/progress/${editions[0].id}`;
  const [record, history] = await runInRealTime(() =>
    Promise.all([account.get(path), account.get(`${path}/history`)]),
  );
  const recordPoint = convertToPoint(catalog, record.status === 200 ? record.body : null);
  for (const device of devices) {
    expectOnePosition(device);
    expect(convertToPoint(catalog, device.getDetail(0).progress), "a device differs from the record").toBe(
      recordPoint,
    );
    expect(device.stores.pendingWrites.getState()).toEqual({ writes: [], refusals: [] });
  }
  const storedPoints = [recordPoint, ...history.body.map((entry) => convertToPoint(catalog, entry))];
  expect(holds.listLostPoints(storedPoints), `held positions that aren't among ${storedPoints}`).toEqual([]);
  totals.holdCount += holds.holds.size;
  totals.entryCount += history.body.length;
}

test(
  "each of two devices shows one position, and none that was held for a minute is lost",
  async () => {
    const totals = { holdCount: 0, entryCount: 0 };
    const property = fc.asyncProperty(historyArbitrary, async (history) => {
      await Promise.all([progressRecords, progressHistory].map((table) => server.database.delete(table)));
      const clock = new SimulatedClock();
      await clock.run(() => runHistory(history, clock, totals));
    });

    await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT, unbiased: true, endOnFailure: true });

    // Histories without holds and jumps would satisfy both invariants trivially.
    expect(totals.holdCount).toBeGreaterThan(HISTORY_COUNT);
    expect(totals.entryCount).toBeGreaterThan(HISTORY_COUNT / 2);
  },
  60_000 + HISTORY_COUNT * 1_500,
);
