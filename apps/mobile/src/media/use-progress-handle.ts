import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import { useAccount } from "../data/account-provider";
import type { ProgressItem } from "../data/progress/positions";
import type { ProgressHandle, ProgressListener } from "../data/progress/progress-handle";

/**
 * Opens `item` while the component is mounted, and writes its position when the app leaves the foreground.
 * Null on the first render.
 */
export function useProgressHandle(item: ProgressItem, listener: ProgressListener): ProgressHandle | null {
  const store = useAccount().progress;
  const [handle, setHandle] = useState<ProgressHandle | null>(null);
  const onSeek = useEffectEvent(listener.onSeek);
  const onPause = useEffectEvent(listener.onPause);
  const openHandle = useEffectEvent(() =>
    store.open(item, { onSeek: (position) => onSeek(position), onPause: () => onPause() }),
  );

  useEffect(() => {
    const openedHandle = openHandle();
    setHandle(openedHandle);
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void openedHandle.checkServer();
      else openedHandle.flush();
    });
    return () => {
      subscription.remove();
      openedHandle.close();
    };
  }, [store, item.id]);

  return handle;
}
