import { atom, type Atom } from "jotai";
import type { AddressState } from "../api/address-selector";
import { listAddresses, type KnownAddresses } from "../api/addresses";
import { createApiClient, type ApiClient, type ApiClientOptions } from "../api/client";
import type { KeyValueStorage, PlatformAdapters } from "../platform/types";
import { createPendingWriteQueue, type PendingWriteQueue } from "./pending-writes";
import { createScopedStorage, type Store } from "./storage";

/** One account's login on one server, and what its stores are built on. */
export interface Connection {
  /** Identifies the server and the account. */
  key: string;
  serverId: string;
  accountId: string;
  store: Store;
  client: ApiClient;
  /** Durable storage for this account alone. */
  storage: KeyValueStorage;
  /** Storage for this account alone, of what the server can send again. */
  cache: KeyValueStorage;
  /** Storage for this account alone, of its downloads and what they pin. */
  downloadStorage: KeyValueStorage;
  pendingWrites: PendingWriteQueue;
  createId: () => string;
  /** True while the last request got no response. */
  isOfflineAtom: Atom<boolean>;
  /** The address in use. */
  addressAtom: Atom<AddressState>;
  /** Counts the calls of `invalidateQueries`. */
  invalidationCountAtom: Atom<number>;
  /** Makes the focused screen refetch. Other screens refetch when they gain focus. */
  invalidateQueries: () => void;
  getToken: () => string | null;
  setToken: (token: string) => void;
  /** Removes the token and everything in `storage`, `cache` and `downloadStorage`. */
  destroy: () => Promise<void>;
}

export interface ConnectionOptions extends Pick<ApiClientOptions, "fetch"> {
  knownAddressesAtom: Atom<KnownAddresses>;
  serverId: string;
  accountId: string;
  store: Store;
  platform: PlatformAdapters;
  onUnauthorized: () => void;
}

export function getConnectionKey(serverId: string, accountId: string): string {
  return `${serverId}.${accountId}`;
}

export function createConnection({ store, ...options }: ConnectionOptions): Connection {
  const { secureStorage, durableStorage, cacheStorage, createRandomId: createId } = options.platform;
  const key = getConnectionKey(options.serverId, options.accountId);
  const tokenKey = `token.${key}`;
  const storage = createScopedStorage(durableStorage, `accounts/${key}`);
  const cache = createScopedStorage(cacheStorage, `responses/${key}`);
  const downloadStorage = createScopedStorage(options.platform.downloadStorage, key);
  const isOfflineAtom = atom(false);
  const invalidationCountAtom = atom(0);
  let token = secureStorage.getItem(tokenKey);
  let isDestroyed = false;

  const client: ApiClient = createApiClient({
    serverId: options.serverId,
    addresses: listAddresses(store.get(options.knownAddressesAtom)),
    fetch: options.fetch,
    login: { getToken: () => token, createNonce: createId },
    onAddressChange: (state) => store.set(addressAtom, state),
    onUnauthorized() {
      if (!isDestroyed) options.onUnauthorized();
    },
    onReachability: (isReachable) => store.set(isOfflineAtom, !isReachable),
  });
  const addressAtom = atom(client.addressSelector.state);
  const unsubscribeFromAddresses = store.sub(options.knownAddressesAtom, () =>
    client.addressSelector.setAddresses(listAddresses(store.get(options.knownAddressesAtom))),
  );

  return {
    key,
    serverId: options.serverId,
    accountId: options.accountId,
    store,
    client,
    storage,
    cache,
    downloadStorage,
    createId,
    isOfflineAtom,
    addressAtom,
    invalidationCountAtom,
    invalidateQueries: () => store.set(invalidationCountAtom, (count) => count + 1),
    pendingWrites: createPendingWriteQueue({ store, storage, client, createId }),
    getToken: () => token,
    setToken(nextToken) {
      secureStorage.setItem(tokenKey, nextToken);
      token = nextToken;
      client.addressSelector.invalidate();
    },
    async destroy() {
      isDestroyed = true;
      token = null;
      unsubscribeFromAddresses();
      storage.destroy();
      cache.destroy();
      downloadStorage.destroy();
      await secureStorage.removeItem(tokenKey);
    },
  };
}
