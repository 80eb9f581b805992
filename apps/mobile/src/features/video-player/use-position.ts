import { useCallback, useSyncExternalStore } from "react";
import type { VideoPlayback } from "./use-video-playback";

/** A value derived from the position. The component renders on a tick only when that value changes. */
export function usePositionValue<Value extends string | number | boolean>(
  { player, getPositionMs }: VideoPlayback,
  deriveValue: (positionMs: number) => Value,
): Value {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const subscription = player.addListener("timeUpdate", onTick);
      return () => subscription.remove();
    },
    [player],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(getPositionMs()));
}
