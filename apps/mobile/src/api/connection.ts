import type { KeyValueStorage, PlatformAdapters } from "../platform/types";
import { createApiClient, type ApiClient, type ApiClientOptions } from "./client";
import { createEmitter, type Emitter } from "./emitter";
import { createPendingWriteQueue, type PendingWriteQueue } from "./pending-writes";
import { createPinStore, type PinStore } from "./pin-store";
import { createPreferenceStore, type PreferenceStore } from "./preference-store";
import { createResponseCache, type ResponseCache } from "./response-cache";
import { createScopedStorage } from "./storage";

/** Everything that belongs to one account on one server. It stays bound to that account after a switch. */
export interface Connection {
  /** Identifies the server and the account. */
  key: string;
  client: ApiClient;
  /** Durable storage for this account alone. */
  storage: KeyValueStorage;
  responseCache: ResponseCache;
  preferences: PreferenceStore;
  pendingWrites: PendingWriteQueue;
  pinStore: PinStore;
  createId: () => string;
  /** Emit to make the focused screen refetch; other screens refetch when they gain focus. */
  revalidations: Emitter<void>;
  /** Emits before a sign-out, while a last write can still reach the server. */
  signOuts: Emitter<void>;
  /** True while the last request got no response. */
  isOffline: () => boolean;
  subscribeToReachability: (listener: () => void) => () => void;
  setToken: (token: string) => void;
  /** Removes everything that this device stores for the account. */
  destroy: () => Promise<void>;
}

interface ConnectionOptions extends Pick<ApiClientOptions, "getBaseUrl" | "fetch"> {
  serverId: string;
  accountId: string;
  platform: Pick<PlatformAdapters, "secureStorage" | "durableStorage" | "cacheStorage" | "createRandomId">;
  onUnauthorized: () => void;
}

export function getConnectionKey(serverId: string, accountId: string): string {
  return `${serverId}.${accountId}`;
}

export function createConnection(options: ConnectionOptions): Connection {
  const { secureStorage, durableStorage, cacheStorage, createRandomId } = options.platform;
  const key = getConnectionKey(options.serverId, options.accountId);
  const tokenKey = `token.${key}`;
  const pinKey = `pin.${key}`;
  const storage = createScopedStorage(durableStorage, `accounts/${key}`);
  const responseStorage = createScopedStorage(cacheStorage, `responses/${key}`);
  const revalidations = createEmitter();
  const reachabilityChanges = createEmitter();
  let token = secureStorage.getItem(tokenKey);
  let isOffline = false;
  let isDestroyed = false;

  const client = createApiClient({
    getBaseUrl: options.getBaseUrl,
    fetch: options.fetch,
    getToken: () => token,
    onUnauthorized() {
      if (!isDestroyed) options.onUnauthorized();
    },
    onReachability(isReachable) {
      if (isOffline === !isReachable) return;
      isOffline = !isReachable;
      reachabilityChanges.emit();
    },
  });

  const pendingWrites = createPendingWriteQueue({ storage, client, createId: createRandomId });
  pendingWrites.subscribeToResults(({ write }) => {
    const isLastWrite = pendingWrites.getState().writes.every(({ id }) => id === write.id);
    if (isLastWrite && !write.skipRevalidation) revalidations.emit();
  });

  return {
    key,
    client,
    storage,
    pendingWrites,
    revalidations,
    signOuts: createEmitter(),
    responseCache: createResponseCache(responseStorage),
    pinStore: createPinStore(options.platform, pinKey),
    preferences: createPreferenceStore(storage),
    createId: createRandomId,
    isOffline: () => isOffline,
    subscribeToReachability: reachabilityChanges.subscribe,
    setToken(nextToken) {
      secureStorage.setItem(tokenKey, nextToken);
      token = nextToken;
    },
    async destroy() {
      isDestroyed = true;
      token = null;
      storage.destroy();
      responseStorage.destroy();
      await secureStorage.removeItem(tokenKey);
      await secureStorage.removeItem(pinKey);
    },
  };
}
