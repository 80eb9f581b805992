import { useSyncExternalStore } from "react";
import type { PendingWriteQueue } from "./pending-writes";
import { useConnection } from "./session";

/** The active account's unsent writes, oldest first, and those that the server refused. */
export function usePendingWrites(): ReturnType<PendingWriteQueue["getState"]> {
  const { pendingWrites } = useConnection();
  return useSyncExternalStore(pendingWrites.subscribe, pendingWrites.getState);
}
