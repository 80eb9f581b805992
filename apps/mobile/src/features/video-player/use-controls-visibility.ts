import { useEffect, useState } from "react";
import { useVideo } from "../../media/video/use-video";
import { usePlatform } from "../../platform/context";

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
export function useControlsVisibility(isScrubbing: boolean): ControlsVisibility {
  const { state, isPaused } = useVideo();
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

  const isStopped = isPaused || state === "ended";
  return {
    isVisible: visibility.isShown || isStopped,
    show: () => setVisibility({ isShown: true }),
    toggle: () => setVisibility({ isShown: !visibility.isShown || isStopped }),
  };
}
