import type { LoginResponse, ServerInfo } from "@mantel/contract/accounts";
import { Image } from "expo-image";
import { atom, useAtomValue } from "jotai";
import { useState } from "react";
import { z } from "zod";
import { createConnection, getConnectionKey, type Connection } from "./connection";
import {
  activeAccountAtom,
  activeServerAtom,
  isUnlockedAtom,
  platformAtom,
  savedServersAtom,
  savedStateAtom,
  updateAccountAtom,
  updateServerAtom,
} from "./saved-servers";

export interface AccountReference {
  serverId: string;
  accountId: string;
}

/** One connection per account for the life of the app, so that two queues never share a storage key. */
const connectionsAtom = atom(() => new Map<string, Connection>());

/** Returns the connection of any saved account, creating it on first use. */
export const openConnectionAtom = atom(null, (get, set, { serverId, accountId }: AccountReference) => {
  const connections = get(connectionsAtom);
  const connection =
    connections.get(getConnectionKey(serverId, accountId)) ??
    createConnection({
      serverId,
      accountId,
      platform: get(platformAtom),
      getBaseUrl: () => get(savedServersAtom).find(({ id }) => id === serverId)?.baseUrl ?? "",
      onUnauthorized: () => set(updateAccountAtom, serverId, accountId, { isSignedIn: false }),
    });
  connections.set(connection.key, connection);
  return connection;
});

/** Null when nobody is signed in. */
export const activeConnectionAtom = atom((get) => {
  const server = get(activeServerAtom);
  const account = get(activeAccountAtom);
  return (server && account && get(connectionsAtom).get(getConnectionKey(server.id, account.id))) ?? null;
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

/** Every change of selection locks, which also closes the previous account's screens. */
const changeSelectionAtom = atom(null, (get, set, serverId: string | null, accountId: string | null) => {
  const server = get(activeServerAtom);
  const account = get(activeAccountAtom);
  if (server && account) set(previousAccountAtom, { serverId: server.id, accountId: account.id });
  set(isUnlockedAtom, false);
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
  if (!serverId || !accountId) return false;
  const { pinStore } = set(openConnectionAtom, { serverId, accountId });
  const isUnlocked = !pinStore.isSet() || (pin !== null && pinStore.verify(pin));
  if (isUnlocked) set(completeSelectionAtom);
  return isUnlocked;
});

/** Ends the connection's current token. It never rejects, as signing out must work offline. */
async function revokeLogin({ client }: Connection): Promise<void> {
  await Promise.allSettled([client.send({ method: "POST", path: "/api/auth/logout" }, z.unknown())]);
}

/** Stores a new login and makes its account active. The password stands in for the PIN. */
export const saveLoginAtom = atom(null, (get, set, serverId: string, { token, user }: LoginResponse) => {
  const connection = set(openConnectionAtom, { serverId, accountId: user.id });
  const server = get(savedServersAtom).find(({ id }) => id === serverId);
  const savedAccount = server?.accounts.find(({ id }) => id === user.id);
  if (savedAccount?.isSignedIn) void revokeLogin(connection);
  connection.setToken(token);

  const account = { ...user, isSignedIn: true };
  if (savedAccount) {
    connection.pinStore.resetAttempts();
    set(updateAccountAtom, serverId, user.id, account);
  } else {
    // The iOS Keychain outlives an uninstallation, so a new account could find an old PIN.
    if (connection.pinStore.isSet()) connection.pinStore.set(null);
    set(updateServerAtom, serverId, ({ accounts }) => ({ accounts: [...accounts, account] }));
  }
  set(changeSelectionAtom, serverId, user.id);
  set(completeSelectionAtom);
});

/** Revokes the token if the server is reachable, and clears all of the account's data, unsent writes too. */
export const signOutAtom = atom(null, async (get, set, reference: AccountReference) => {
  const connection = set(openConnectionAtom, reference);
  connection.signOuts.emit();
  await connection.pendingWrites.flush();
  const revocation = revokeLogin(connection);

  set(updateServerAtom, reference.serverId, ({ accounts }) => ({
    accounts: accounts.filter(({ id }) => id !== reference.accountId),
  }));
  get(connectionsAtom).delete(connection.key);
  const bookRemoval = get(platformAtom).files.removeDirectory(connection.key);
  await Promise.all([
    Promise.allSettled([revocation, bookRemoval, Image.clearDiskCache()]),
    connection.destroy(),
  ]);
});

/** The active account's connection. A screen that is closing after a sign-out keeps its last one. */
export function useConnection(): Connection {
  const activeConnection = useAtomValue(activeConnectionAtom);
  const [lastConnection, setLastConnection] = useState(activeConnection);
  if (activeConnection && activeConnection !== lastConnection) setLastConnection(activeConnection);

  const connection = activeConnection ?? lastConnection;
  if (!connection) throw new Error("useConnection requires a signed-in account");
  return connection;
}
