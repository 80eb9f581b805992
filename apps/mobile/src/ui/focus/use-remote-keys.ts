import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { usePlatform } from "../../platform/context";
import type { RemoteKey } from "../../platform/remote-types";

/** Calls `onKey` for each key of the remote while the route is on top. It does nothing without a remote. */
export function useRemoteKeys(onKey: (key: RemoteKey) => void): void {
  const { remote } = usePlatform();
  const isRouteFocused = useIsFocused();
  const handleKey = useEffectEvent(onKey);
  useEffect(
    () => (isRouteFocused ? remote?.addKeyListener((key) => handleKey(key)) : undefined),
    [remote, isRouteFocused],
  );
}

/** 1 for right, -1 for left and 0 for any other key. */
export function getHorizontalStep(key: RemoteKey): number {
  if (key === "left") return -1;
  return key === "right" ? 1 : 0;
}
