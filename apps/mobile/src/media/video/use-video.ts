import { useAtomValue, useStore } from "jotai";
import { createContext, use, useCallback, useSyncExternalStore } from "react";
import type { VideoController, VideoState } from "./video-controller";
import type { VideoPlayback } from "./video-playback";

/** The player's screen and each of its panels provide it. */
export const VideoContext = createContext<VideoController | null>(null);

/** A tick doesn't render the component. */
export function useVideo(): VideoState & { controller: VideoController; playback: VideoPlayback } {
  const controller = use(VideoContext);
  if (!controller) throw new Error("useVideo requires a VideoContext");
  return { ...useAtomValue(controller.stateAtom), controller, playback: controller.playback };
}

/** A value derived from the position. The component renders on a tick only when that value changes. */
export function usePositionValue<Value extends string | number | boolean>(
  deriveValue: (positionMs: number) => Value,
): Value {
  const store = useStore();
  const { playback } = useVideo();
  const { positionAtom } = playback.progress;
  const subscribe = useCallback(
    (onChange: () => void) => store.sub(positionAtom, onChange),
    [store, positionAtom],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(playback.positionMs));
}
