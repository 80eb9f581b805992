import { atom, createStore } from "jotai";
import { randomUUID } from "node:crypto";
import { createConnection } from "../../../apps/mobile/src/data/connection";
import { createTimePosition } from "../../../apps/mobile/src/data/progress/positions";
import { ProgressStore } from "../../../apps/mobile/src/data/progress/progress-store";

export const DURATION_MS = 100_000_000;

function createMemoryStorage() {
  const entries = new Map<string, string>();
  return {
    getItem: (key) => entries.get(key) ?? null,
    setItem: (key, value) => void entries.set(key, value),
    setItems: (newEntries) => newEntries.forEach(([key, value]) => entries.set(key, value)),
    removeItems: (keys) => keys.forEach((key) => entries.delete(key)),
    listKeys: (prefix = "") => [...entries.keys()].filter((key) => key.startsWith(prefix)),
  };
}

/**
 * The app's real connection, queue and progress store under a player that only moves forward, so that any
 * decrease of the server's position is a stale write. A seek completes only on `completeSeek`.
 */
export class SimulatedDevice {
  isOnline = true;
  clockMs = 0;
  player = null;
  platform = {
    secureStorage: createMemoryStorage(),
    durableStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    createRandomId: randomUUID,
  };

  constructor(
    readonly network,
    readonly accounts,
    readonly item,
  ) {
    this.account = accounts[0];
    this.restart();
    for (const account of accounts) this.signIn(account, 0);
  }

  /** Kills the app: memory is lost, and responses to its requests go nowhere. */
  restart() {
    this.network.abandonRequests(this);
    this.player = null;
    this.sessions = new Map(this.accounts.map((account) => [account, this.openAccount(account)]));
  }

  openAccount(account) {
    const connection = createConnection({
      serverId: this.network.serverId,
      accountId: account.id,
      store: createStore(),
      platform: this.platform,
      knownAddressesAtom: atom({ baseUrl: "http://127.0.0.1:4780" }),
      onUnauthorized: () => {},
      fetch: (url, init) => this.network.sendRequest(this, account, url, init),
    });
    return { connection, store: new ProgressStore({ ...connection, getTimeMs: () => this.clockMs }) };
  }

  get connection() {
    return this.sessions.get(this.account).connection;
  }

  get store() {
    return this.sessions.get(this.account).store;
  }

  signIn(account, tokenIndex) {
    this.sessions.get(account).connection.setToken(account.tokens[tokenIndex % account.tokens.length]);
  }

  switchAccount(account) {
    this.close();
    this.account = account;
  }

  /** `cachedRecord` is what a cached item response carries; it may be long outdated. */
  open(cachedRecord) {
    if (this.player) return;
    const player = { isPlaying: false, positionMs: 0, seekTargetMs: null, handle: null };
    player.handle = this.store.open(
      { ...this.item, progress: cachedRecord },
      {
        onSeek: ({ positionMs }) => (player.seekTargetMs = positionMs ?? 0),
        onPause: () => (player.isPlaying = false),
      },
    );
    player.seekTargetMs = player.handle.position.positionMs ?? 0;
    this.player = player;
  }

  play() {
    this.player.isPlaying = true;
    void this.player.handle.reportPlay();
  }

  completeSeek() {
    this.player.positionMs = this.player.seekTargetMs ?? this.player.positionMs;
    this.player.seekTargetMs = null;
  }

  /** Players also tick while paused and while seeking. */
  tick(stepCount) {
    const { player } = this;
    const elapsedMs = stepCount * this.account.stepMs;
    this.clockMs += elapsedMs;
    if (player.isPlaying && player.seekTargetMs === null) player.positionMs += elapsedMs;
    player.handle.reportPosition(createTimePosition(player.positionMs, DURATION_MS));
  }

  skipForward(stepCount) {
    const { player } = this;
    this.completeSeek();
    player.handle.reportPosition(createTimePosition(player.positionMs, DURATION_MS));
    player.seekTargetMs = (player.handle.position.positionMs ?? 0) + stepCount * this.account.stepMs;
    player.handle.reportSeek(createTimePosition(player.seekTargetMs, DURATION_MS));
    player.handle.flush();
  }

  pause() {
    this.tick(0);
    this.player.isPlaying = false;
    this.player.handle.reportPause();
  }

  close() {
    this.player?.handle.close();
    this.player = null;
  }
}
