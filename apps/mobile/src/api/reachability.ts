import { useAtomValue } from "jotai";
import { useSyncExternalStore } from "react";
import { activeConnectionAtom } from "./session";

const subscribeToNothing = (): (() => void) => () => {};

/** True while the server can't be reached. A LAN without internet is online. */
export function useIsOffline(): boolean {
  const connection = useAtomValue(activeConnectionAtom);
  return useSyncExternalStore(
    connection?.subscribeToReachability ?? subscribeToNothing,
    () => connection?.isOffline() ?? false,
  );
}
