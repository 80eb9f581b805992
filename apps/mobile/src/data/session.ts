import type { LoginResponse, ServerInfo } from "@mantel/contract/accounts";
import { Image } from "expo-image";
import { atom } from "jotai";
import { dismissToastAtom, showToastAtom } from "../ui/toast";
import { createAccountStores, type AccountStores } from "./account-stores";
import { getConnectionKey } from "./connection";
import { revokeTokenAtom } from "./revocations";
import {
  activeAccountAtom,
  activeServerAtom,
  createServerAtom,
  environmentAtom,
  isUnlockedAtom,
  savedServersAtom,
  savedStateAtom,
  selectedAccountAtom,
  updateAccountAtom,
  updateServerAtom,
} from "./saved-servers";

export interface AccountReference {
  serverId: string;
  accountId: string;
}

/** One set of stores per account for the life of the app, so that two queues never share a storage key. */
const storesByKeyAtom = atom(() => new Map<string, AccountStores>());

/** Returns the stores of any saved account, creating them on first use. */
export const openAccountAtom = atom(null, (get, _set, { serverId, accountId }: AccountReference) => {
  const { store, platform } = get(environmentAtom);
  const stores =
    get(storesByKeyAtom).get(getConnectionKey(serverId, accountId)) ??
    createAccountStores({
      serverId,
      accountId,
      store,
      platform,
      knownAddressesAtom: createServerAtom(serverId),
      onUnauthorized: () => store.set(updateAccountAtom, serverId, accountId, { isSignedIn: false }),
    });
  get(storesByKeyAtom).set(stores.key, stores);
  return stores;
});

/** Null when nobody is signed in. */
export const activeStoresAtom = atom((get) => {
  const server = get(activeServerAtom);
  const account = get(activeAccountAtom);
  return (server && account && get(storesByKeyAtom).get(getConnectionKey(server.id, account.id))) ?? null;
});

/** Adds a server, or updates the address, name and version of the saved server with the same ID. */
export const saveServerAtom = atom(null, (get, set, baseUrl: string, { id, name, version }: ServerInfo) => {
  const details = { id, baseUrl, name, version, lastReachableAt: new Date().toISOString() };
  const servers = get(savedServersAtom);
  if (servers.some((server) => server.id === id)) set(updateServerAtom, id, () => details);
  else set(savedStateAtom, { servers: [...servers, { ...details, accounts: [] }] });
});

/** Records a saved server's current name and version. */
export const refreshServerAtom = atom(null, (_get, set, { id, name, version }: ServerInfo) => {
  set(updateServerAtom, id, () => ({ name, version, lastReachableAt: new Date().toISOString() }));
});

/** Removes a saved server that has no accounts left. */
export const forgetServerAtom = atom(null, (get, set, serverId: string) => {
  const servers = get(savedServersAtom).filter(({ id, accounts }) => id !== serverId || accounts.length > 0);
  set(savedStateAtom, { servers });
});

/** The account that was in use before the current selection, to which `cancelSelectionAtom` returns. */
const previousAccountAtom = atom<AccountReference | null>(null);

/** Every change of selection locks, which also closes the previous account's screens and its toast. */
const changeSelectionAtom = atom(null, (get, set, serverId: string | null, accountId: string | null) => {
  const server = get(activeServerAtom);
  const account = get(activeAccountAtom);
  if (server && account) set(previousAccountAtom, { serverId: server.id, accountId: account.id });
  set(isUnlockedAtom, false);
  set(dismissToastAtom);
  set(savedStateAtom, { activeServerId: serverId, activeAccountId: accountId });
});

const completeSelectionAtom = atom(null, (_get, set) => {
  set(previousAccountAtom, null);
  set(isUnlockedAtom, true);
});

/** Leads to the server's Sign In, or with null to Server Connect. Every account stays saved. */
export const selectServerAtom = atom(null, (_get, set, serverId: string | null) => {
  set(changeSelectionAtom, serverId, null);
});

/** Starts a switch to a saved account. It becomes active through `unlockAccountAtom` or its password. */
export const selectAccountAtom = atom(null, (_get, set, { serverId, accountId }: AccountReference) => {
  set(changeSelectionAtom, serverId, accountId);
});

/** Returns to the account that was in use, which asks for its own PIN, or else to Sign In. */
export const cancelSelectionAtom = atom(null, (get, set) => {
  const previous = get(previousAccountAtom);
  set(previousAccountAtom, null);
  if (previous) set(selectAccountAtom, previous);
  else set(selectServerAtom, get(savedStateAtom).activeServerId);
});

/** Whether `cancelSelectionAtom` leads back into an account. */
export const hasPreviousAccountAtom = atom((get) => get(previousAccountAtom) !== null);

/** Makes the selected account active if it has no PIN or `pin` is right, and returns whether it did. */
export const unlockAccountAtom = atom(null, (get, set, pin: string | null) => {
  const { activeServerId: serverId, activeAccountId: accountId } = get(savedStateAtom);
  // The stored selection outlasts a sign-out, and its server may have been forgotten since.
  if (!serverId || !accountId || !get(selectedAccountAtom)) return false;
  const { pinStore, client } = set(openAccountAtom, { serverId, accountId });
  // Only the active account follows network changes.
  client.addressSelector.invalidate();
  const isUnlocked = !get(pinStore.isSetAtom) || (pin !== null && pinStore.verify(pin));
  if (isUnlocked) set(completeSelectionAtom);
  return isUnlocked;
});

/** Stores a new login and makes its account active. The password stands in for the PIN. */
export const saveLoginAtom = atom(null, (get, set, serverId: string, { token, user }: LoginResponse) => {
  const stores = set(openAccountAtom, { serverId, accountId: user.id });
  const server = get(savedServersAtom).find(({ id }) => id === serverId);
  const savedAccount = server?.accounts.find(({ id }) => id === user.id);
  if (savedAccount?.isSignedIn) void set(revokeTokenAtom, serverId, stores.getToken());
  stores.setToken(token);

  const account = { ...user, isSignedIn: true };
  if (savedAccount) {
    stores.pinStore.resetAttempts();
    set(updateAccountAtom, serverId, user.id, account);
  } else {
    // The iOS Keychain outlives an uninstallation, so a new account could find an old PIN.
    if (get(stores.pinStore.isSetAtom)) stores.pinStore.set(null);
    set(updateServerAtom, serverId, ({ accounts }) => ({ accounts: [...accounts, account] }));
  }
  set(changeSelectionAtom, serverId, user.id);
  set(completeSelectionAtom);
});

/** Revokes the token, and clears all of the account's data, unsent writes too. */
export const signOutAtom = atom(null, async (get, set, reference: AccountReference) => {
  const stores = set(openAccountAtom, reference);
  stores.progress.flush();
  await stores.pendingWrites.flush();
  const revocation = set(revokeTokenAtom, reference.serverId, stores.getToken()).then((hasEnded) => {
    if (!hasEnded)
      set(showToastAtom, { message: "Signed out. The server will be told when it’s next reached." });
  });

  set(updateServerAtom, reference.serverId, ({ accounts }) => ({
    accounts: accounts.filter(({ id }) => id !== reference.accountId),
  }));
  get(storesByKeyAtom).delete(stores.key);
  await Promise.all([
    Promise.allSettled([revocation, stores.downloads?.destroy(), Image.clearDiskCache()]),
    stores.destroy(),
    stores.pinStore.destroy(),
  ]);
});
