import { useEffect, useState } from "react";
import { usePlatform } from "../../platform/context";
import type { PlaybackState } from "./use-video-playback";

const HIDE_DELAY_MS = 3_500;

interface ControlsVisibility {
  isVisible: boolean;
  /** Shows the controls and restarts the delay after which they hide. */
  show: () => void;
  toggle: () => void;
}

/**
 * The controls hide by themselves only during playback, and never while scrubbing or with a screen reader.
 * Pausing shows them; buffering doesn't.
 */
export function useControlsVisibility(state: PlaybackState, isScrubbing: boolean): ControlsVisibility {
  const { isScreenReaderEnabled } = usePlatform();
  // A new object for every interaction restarts the timer.
  const [visibility, setVisibility] = useState({ isShown: true });

  useEffect(() => {
    if (state !== "playing" || isScrubbing || !visibility.isShown) return;
    const timer = setTimeout(() => {
      void isScreenReaderEnabled().then((isEnabled) => {
        if (!isEnabled) setVisibility({ isShown: false });
      });
    }, HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state, isScrubbing, visibility, isScreenReaderEnabled]);

  const isStopped = state === "paused" || state === "ended";
  return {
    isVisible: visibility.isShown || isStopped,
    show: () => setVisibility({ isShown: true }),
    toggle: () => setVisibility({ isShown: !visibility.isShown || isStopped }),
  };
}

/** Buffering after a seek leaves a paused player's overlay in place. */
export function useIsPaused(state: PlaybackState): boolean {
  const [isPaused, setIsPaused] = useState(false);
  const nextIsPaused = state === "loading" ? isPaused : state === "paused";
  if (nextIsPaused !== isPaused) setIsPaused(nextIsPaused);
  return isPaused;
}
