import { serverInfoSchema, type ServerInfo } from "@mantel/contract/accounts";
import { AppState } from "react-native";
import type { Network } from "../platform/types";
import type { Connection } from "./connection";

const RETRY_INTERVAL_MS = 3_000;

/**
 * Replays pending writes and refetches when the app returns to the foreground or the server becomes
 * reachable again. Returns the function that stops it.
 */
export function startSynchronization(
  connection: Connection,
  network: Network,
  onServerInfo: (info: ServerInfo) => void,
): () => void {
  let isProbing = false;
  let hasReconnectedSinceTick = false;
  let isSynchronizationDue = false;

  function synchronizeAccount(): void {
    isSynchronizationDue = false;
    void connection.pendingWrites.flush();
    connection.revalidations.emit();
  }

  /** The client reports the outcome to `connection`, so a failure needs no handling here. */
  async function probeServer(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    await connection.client.get("/api/info", serverInfoSchema).then(onServerInfo, () => {});
    isProbing = false;
  }

  const retryTimer = setInterval(() => {
    hasReconnectedSinceTick = false;
    if (AppState.currentState === "background") return;
    if (connection.isOffline()) void probeServer();
    else if (isSynchronizationDue) synchronizeAccount();
    else void connection.pendingWrites.flush();
  }, RETRY_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") synchronizeAccount();
  });
  const unsubscribeFromNetwork = network.subscribe(() => void probeServer());
  const unsubscribeFromReachability = connection.subscribeToReachability(() => {
    if (connection.isOffline()) return;
    // When reads get answers and writes don't, each synchronization would start the next one at once.
    if (hasReconnectedSinceTick) isSynchronizationDue = true;
    else synchronizeAccount();
    hasReconnectedSinceTick = true;
  });
  void connection.pendingWrites.flush();

  return () => {
    clearInterval(retryTimer);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromReachability();
  };
}
