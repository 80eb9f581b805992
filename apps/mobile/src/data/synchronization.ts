import { AppState } from "react-native";
import { getServerAddresses, getServerInfo } from "../api/accounts";
import type { Network } from "../platform/types";
import type { Connection } from "./connection";
import type { SavedServer } from "./saved-servers";

const RETRY_INTERVAL_MS = 3_000;
/** An administrator may enter the public address in the app's own management screen, and then leave home. */
const LEARNING_INTERVAL_MS = 60_000;

/**
 * Keeps the address proved and the list of addresses current, probes an unreachable server, and replays pending
 * writes once it answers. Returns the function that stops it.
 */
export function startSynchronization(
  connection: Connection,
  network: Network,
  updateServer: (update: Partial<SavedServer>) => void,
): () => void {
  const { store, client, isOfflineAtom } = connection;
  let isProbing = false;
  let hasReconnectedSinceTick = false;
  let isSynchronizationDue = false;

  function learnAddresses(): void {
    client.send(getServerAddresses()).then(
      (learnedAddresses) => updateServer({ learnedAddresses }),
      () => {},
    );
  }

  function synchronizeAccount(): void {
    isSynchronizationDue = false;
    learnAddresses();
    void connection.pendingWrites.flush();
    connection.invalidateQueries();
  }

  /** The client reports the outcome to `connection`, so a failure needs no handling here. */
  async function probeServer(): Promise<void> {
    if (isProbing) return;
    isProbing = true;
    await client.send(getServerInfo()).then(
      ({ name, version }) => updateServer({ name, version, lastReachableAt: new Date().toISOString() }),
      () => {},
    );
    isProbing = false;
  }

  function selectAddressAgain(): void {
    client.addressSelector.invalidate();
    void client.addressSelector.select();
  }

  const retryTimer = setInterval(() => {
    hasReconnectedSinceTick = false;
    if (AppState.currentState === "background") return;
    if (store.get(isOfflineAtom)) return void probeServer();
    client.addressSelector.refresh();
    if (isSynchronizationDue) synchronizeAccount();
    else void connection.pendingWrites.flush();
  }, RETRY_INTERVAL_MS);
  const learningTimer = setInterval(() => {
    if (AppState.currentState !== "background") learnAddresses();
  }, LEARNING_INTERVAL_MS);
  const unsubscribeFromNetwork = network.subscribe(() => {
    selectAddressAgain();
    void probeServer();
  });
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState !== "active") return;
    selectAddressAgain();
    learnAddresses();
  });
  const unsubscribeFromReachability = store.sub(isOfflineAtom, () => {
    if (store.get(isOfflineAtom)) return;
    // When reads get answers and writes don't, each synchronization would start the next one at once.
    if (hasReconnectedSinceTick) isSynchronizationDue = true;
    else synchronizeAccount();
    hasReconnectedSinceTick = true;
  });
  client.addressSelector.refresh();
  learnAddresses();
  void connection.pendingWrites.flush();

  return () => {
    appStateSubscription.remove();
    clearInterval(retryTimer);
    clearInterval(learningTimer);
    unsubscribeFromNetwork();
    unsubscribeFromReachability();
  };
}
