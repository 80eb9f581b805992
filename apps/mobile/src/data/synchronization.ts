import type { ServerInfo } from "@mantel/contract/accounts";
import { AppState } from "react-native";
import { getServerInfo } from "../api/accounts";
import type { Network } from "../platform/types";
import type { Connection } from "./connection";

const RETRY_INTERVAL_MS = 3_000;

/** Probes an unreachable server, and replays pending writes once it answers. Returns the function that stops it. */
export function startSynchronization(
  connection: Connection,
  network: Network,
  onServerInfo: (info: ServerInfo) => void,
): () => void {
  const { store, isOfflineAtom } = connection;
  let isProbing = false;
  let hasReconnectedSinceTick = false;
  let isSynchronizationDue = false;

  function synchronizeAccount(): void {
    isSynchronizationDue = false;
    void connection.pendingWrites.flush();
    connection.invalidateQueries();
  }

  /** The client reports the outcome to `connection`, so a failure needs no handling here. */
  async function probeServer(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    await connection.client.send(getServerInfo()).then(onServerInfo, () => {});
    isProbing = false;
  }

  const retryTimer = setInterval(() => {
    hasReconnectedSinceTick = false;
    if (AppState.currentState === "background") return;
    if (store.get(isOfflineAtom)) void probeServer();
    else if (isSynchronizationDue) synchronizeAccount();
    else void connection.pendingWrites.flush();
  }, RETRY_INTERVAL_MS);
  const unsubscribeFromNetwork = network.subscribe(() => void probeServer());
  const unsubscribeFromReachability = store.sub(isOfflineAtom, () => {
    if (store.get(isOfflineAtom)) return;
    // When reads get answers and writes don't, each synchronization would start the next one at once.
    if (hasReconnectedSinceTick) isSynchronizationDue = true;
    else synchronizeAccount();
    hasReconnectedSinceTick = true;
  });
  void connection.pendingWrites.flush();

  return () => {
    clearInterval(retryTimer);
    unsubscribeFromNetwork();
    unsubscribeFromReachability();
  };
}
