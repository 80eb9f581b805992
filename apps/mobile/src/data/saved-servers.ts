import { userSchema } from "@mantel/contract/accounts";
import { serverAddressesSchema } from "@mantel/contract/addresses";
import { atom, createStore, type Atom } from "jotai";
import { z } from "zod";
import type { PlatformAdapters } from "../platform/types";
import { readJson, writeJson, type Store } from "./storage";

const STORAGE_KEY = "servers";

const savedAccountSchema = userSchema.extend({
  /** False once the login has expired. The account's data stays until it signs in again or signs out. */
  isSignedIn: z.boolean(),
});
export type SavedAccount = z.infer<typeof savedAccountSchema>;

export const knownAddressesSchema = z.object({
  /** Has no trailing slash. */
  baseUrl: z.string(),
  learnedAddresses: serverAddressesSchema.optional(),
  allowsHttp: z.boolean().optional(),
});

const savedServerSchema = knownAddressesSchema.extend({
  /** The `id` of `/api/info`, which outlives a change of address. */
  id: z.string(),
  name: z.string(),
  version: z.string(),
  lastReachableAt: z.string(),
  accounts: z.array(savedAccountSchema),
});
export type SavedServer = z.infer<typeof savedServerSchema>;

const savedStateSchema = z.object({
  servers: z.array(savedServerSchema),
  activeServerId: z.string().nullable(),
  activeAccountId: z.string().nullable(),
});
type SavedState = z.infer<typeof savedStateSchema>;

const EMPTY_STATE: SavedState = { servers: [], activeServerId: null, activeAccountId: null };

const providedEnvironmentAtom = atom<{ store: Store; platform: PlatformAdapters } | null>(null);

export const environmentAtom = atom((get) => {
  const environment = get(providedEnvironmentAtom);
  if (!environment) throw new Error("Session atoms require a store from createSessionStore");
  return environment;
});

export const platformAtom = atom((get) => get(environmentAtom).platform);

/** The app's one jotai store. No account is unlocked yet. */
export function createSessionStore(platform: PlatformAdapters): Store {
  const store = createStore();
  store.set(providedEnvironmentAtom, { store, platform });
  return store;
}

const updatedStateAtom = atom<SavedState | null>(null);

/** Mirrors durable storage. It never holds a token. */
export const savedStateAtom = atom(
  (get) =>
    get(updatedStateAtom) ??
    readJson(get(platformAtom).durableStorage, STORAGE_KEY, savedStateSchema) ??
    EMPTY_STATE,
  (get, set, update: Partial<SavedState>) => {
    const state: SavedState = { ...get(savedStateAtom), ...update };
    writeJson(get(platformAtom).durableStorage, STORAGE_KEY, state);
    set(updatedStateAtom, state);
  },
);

export const savedServersAtom = atom((get) => get(savedStateAtom).servers);

/** Follows a saved server, and keeps its last value once it is forgotten. */
export function createServerAtom(serverId: string): Atom<SavedServer> {
  let server: SavedServer | undefined;
  return atom((get) => {
    server = get(savedServersAtom).find(({ id }) => id === serverId) ?? server;
    if (!server) throw new Error(`No saved server has the ID ${serverId}`);
    return server;
  });
}

export const updateServerAtom = atom(
  null,
  (get, set, serverId: string, getUpdate: (server: SavedServer) => Partial<SavedServer>) => {
    const servers = get(savedServersAtom).map((server) =>
      server.id === serverId ? { ...server, ...getUpdate(server) } : server,
    );
    set(savedStateAtom, { servers });
  },
);

export const updateAccountAtom = atom(
  null,
  (_get, set, serverId: string, accountId: string, update: Partial<SavedAccount>) => {
    set(updateServerAtom, serverId, ({ accounts }) => ({
      accounts: accounts.map((account) => (account.id === accountId ? { ...account, ...update } : account)),
    }));
  },
);

/** The server that Sign In and every signed-in screen talk to. */
export const activeServerAtom = atom(
  (get) => get(savedServersAtom).find(({ id }) => id === get(savedStateAtom).activeServerId) ?? null,
);

/** The selected account, also when its login has expired. */
export const selectedAccountAtom = atom(
  (get) =>
    get(activeServerAtom)?.accounts.find(({ id }) => id === get(savedStateAtom).activeAccountId) ?? null,
);

/** Whether the selected account has passed its PIN, or has none. It isn't stored, so a restart asks again. */
export const isUnlockedAtom = atom(false);

/** The selected account while it has a login and waits to be unlocked. */
export const lockedAccountAtom = atom((get) => {
  const account = get(selectedAccountAtom);
  return account?.isSignedIn && !get(isUnlockedAtom) ? account : null;
});

/** Null when nobody is signed in and unlocked. Every signed-in route depends on it. */
export const activeAccountAtom = atom((get) => {
  const account = get(selectedAccountAtom);
  return account?.isSignedIn && get(isUnlockedAtom) ? account : null;
});
