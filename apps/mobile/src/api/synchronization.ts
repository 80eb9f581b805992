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

  function synchronize(): void {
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
    if (AppState.currentState === "background") return;
    void (connection.isOffline() ? probeServer() : connection.pendingWrites.flush());
  }, RETRY_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") synchronize();
  });
  const unsubscribeFromNetwork = network.subscribe(() => void probeServer());
  const unsubscribeFromReachability = connection.subscribeToReachability(() => {
    if (!connection.isOffline()) synchronize();
  });
  void connection.pendingWrites.flush();
  void probeServer();

  return () => {
    clearInterval(retryTimer);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromReachability();
  };
}
