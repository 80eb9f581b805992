import { atom } from "jotai";
import { getServerInfo } from "../../../apps/mobile/src/api/accounts";
import { getHome, getItem } from "../../../apps/mobile/src/api/items";
import { createAccountStores } from "../../../apps/mobile/src/data/account-stores";
import { createSessionStore } from "../../../apps/mobile/src/data/saved-servers";
import { activeStoresAtom } from "../../../apps/mobile/src/data/session";
import { AudioEngine } from "../../../apps/mobile/src/media/audio/audio-engine";
import { createFakePlatform, createMemoryStorage } from "../../../apps/mobile/test/fake-platform";
import { AudioSurface, EpubSurface, PdfSurface, VideoSurface } from "./surfaces";

const SURFACES = { video: VideoSurface, epub: EpubSurface, pdf: PdfSurface };

/** The EPUB is on disk already. */
const STORED_EPUB = { revision: "1", pages: null, isEvictable: true, readBase64: async () => "" };

/** One device with the app's real stores and controllers, on fake native players. */
export class SimulatedApp {
  isOnline = true;
  /** The full-screen player or reader. */
  screen = null;
  disk = { durableStorage: createMemoryStorage(), cacheStorage: createMemoryStorage() };

  /** `editions` are the one or two items that share the history's record. */
  constructor(
    readonly network,
    readonly account,
    readonly catalog,
    readonly editions,
  ) {
    this.restart();
  }

  /** What the user's controls act on. */
  get surface() {
    return this.screen ?? this.audio;
  }

  /** Kills the app, whose storage and network then lead nowhere, and starts it again. */
  restart() {
    const { network, account, disk } = this;
    network.abandonRequests(this);
    const detachedStorage = createMemoryStorage();
    for (const name of Object.keys(disk)) Object.assign(this.platform?.[name] ?? {}, detachedStorage);

    const platform = createFakePlatform({
      durableStorage: { ...disk.durableStorage },
      cacheStorage: { ...disk.cacheStorage },
    });
    const store = createSessionStore(platform);
    this.platform = platform;
    this.stores = createAccountStores({
      serverId: network.serverId,
      accountId: account.id,
      store,
      platform,
      knownAddressesAtom: atom({ baseUrl: "http://127.0.0.1:4780" }),
      onUnauthorized: () => {},
      fetch: (url, init) =>
        platform === this.platform ? network.sendRequest(this, account, url, init) : new Promise(() => {}),
    });
    this.stores.downloads.books.openBook = async (itemId) =>
      itemId === this.catalog.epub.id ? STORED_EPUB : undefined;
    this.stores.setToken(account.token);
    store.set(activeStoresAtom, this.stores);
    this.engine = new AudioEngine(store);
    this.audio = new AudioSurface(this);
    this.screen = null;
  }

  /** What `startSynchronization` does every 3 s, without its requests about addresses. */
  synchronize() {
    const { store, client, pendingWrites, isOfflineAtom } = this.stores;
    if (store.get(isOfflineAtom)) client.send(getServerInfo()).catch(() => {});
    void pendingWrites.flush();
  }

  fetchResponse(endpoint) {
    this.stores.responses.fetch(endpoint).catch(() => {});
  }

  refreshHome() {
    this.fetchResponse(getHome());
  }

  refreshDetails() {
    for (const { id } of this.editions) this.fetchResponse(getItem(id));
  }

  getDetail(editionIndex) {
    return this.stores.responses.get(getItem(this.editions[editionIndex % this.editions.length].id));
  }

  /** As `useStartItem` and the screen that it opens. */
  open(item, start = {}) {
    this.closeScreen();
    if (item.kind === "audiobook")
      this.engine.playAudiobook(item, { positionMs: start.fromStart ? 0 : start.positionMs });
    else this.screen = new SURFACES[item.format](this, item, start);
  }

  /** "Listen from here" in the reader, and "Read from here" in the player. */
  switchEdition() {
    const point = this.surface.getPoint();
    if (this.editions.length < 2 || point === null) return;
    if (this.screen) return this.open(this.getDetail(0), { positionMs: point });
    this.engine.pause();
    this.open(this.getDetail(1), { audioPositionMs: point });
  }

  closeScreen() {
    this.screen?.close();
    this.screen = null;
  }
}
