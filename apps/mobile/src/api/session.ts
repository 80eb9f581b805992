import type { LoginResponse, ServerInfo } from "@mantel/contract/accounts";
import { Image } from "expo-image";
import { atom, useAtomValue } from "jotai";
import { useState } from "react";
import { z } from "zod";
import { createConnection, getConnectionKey, type Connection } from "./connection";
import {
  activeAccountAtom,
  activeServerAtom,
  platformAtom,
  savedServersAtom,
  savedStateAtom,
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
      onUnauthorized: () =>
        set(updateServerAtom, serverId, ({ accounts }) => ({
          accounts: accounts.map((account) =>
            account.id === accountId ? { ...account, isSignedIn: false } : account,
          ),
        })),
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

/** Makes a server active with no account, which leads to Sign In. Its accounts stay saved. */
export const selectServerAtom = atom(null, (_get, set, serverId: string) => {
  set(savedStateAtom, { activeServerId: serverId, activeAccountId: null });
});

export const selectAccountAtom = atom(null, (_get, set, reference: AccountReference) => {
  set(openConnectionAtom, reference);
  set(savedStateAtom, { activeServerId: reference.serverId, activeAccountId: reference.accountId });
});

/** Stores a new login and makes its account active. */
export const saveLoginAtom = atom(null, (_get, set, serverId: string, { token, user }: LoginResponse) => {
  const reference = { serverId, accountId: user.id };
  set(openConnectionAtom, reference).setToken(token);
  set(updateServerAtom, serverId, ({ accounts }) => ({
    accounts: [...accounts.filter(({ id }) => id !== user.id), { ...user, isSignedIn: true }],
  }));
  set(selectAccountAtom, reference);
});

/** Revokes the token if the server is reachable, and clears all of the account's data, unsent writes too. */
export const signOutAtom = atom(null, async (get, set, reference: AccountReference) => {
  const connection = set(openConnectionAtom, reference);
  connection.signOuts.emit();
  await connection.pendingWrites.flush();
  const revocation = connection.client.send({ method: "POST", path: "/api/auth/logout" }, z.unknown());

  set(updateServerAtom, reference.serverId, ({ accounts }) => ({
    accounts: accounts.filter(({ id }) => id !== reference.accountId),
  }));
  get(connectionsAtom).delete(connection.key);
  // Signing out must work offline, so a failed revocation isn't an error.
  await Promise.all([Promise.allSettled([revocation, Image.clearDiskCache()]), connection.destroy()]);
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
