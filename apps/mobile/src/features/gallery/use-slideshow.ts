import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useEffectEvent } from "react";

const SLIDE_DURATION_MS = 5_000;
const KEEP_AWAKE_TAG = "slideshow";

/** While `isRunning`, keeps the display on and calls `onAdvance` a fixed time after each change of `index`. */
export function useSlideshow(isRunning: boolean, index: number, onAdvance: () => void): void {
  const advanceSlide = useEffectEvent(onAdvance);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => advanceSlide(), SLIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isRunning, index]);

  useEffect(() => {
    if (!isRunning) return;
    // The slideshow also runs where the system refuses the request.
    void Promise.allSettled([activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
    return () => void Promise.allSettled([deactivateKeepAwake(KEEP_AWAKE_TAG)]);
  }, [isRunning]);
}
