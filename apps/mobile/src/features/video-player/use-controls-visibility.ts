import { useEffect, useState } from "react";
import { usePlatform } from "../../platform/context";

const HIDE_DELAY_MS = 3_500;

interface ControlsVisibility {
  isVisible: boolean;
  /** Shows the controls and restarts the delay after which they hide. */
  show: () => void;
  toggle: () => void;
}

/** The controls hide only during playback, and never by themselves while a screen reader is on. */
export function useControlsVisibility(isPlaying: boolean): ControlsVisibility {
  const { isScreenReaderEnabled } = usePlatform();
  // A new object for every interaction restarts the timer.
  const [visibility, setVisibility] = useState({ isShown: true });

  useEffect(() => {
    if (!isPlaying || !visibility.isShown) return;
    const timer = setTimeout(() => {
      void isScreenReaderEnabled().then((isEnabled) => {
        if (!isEnabled) setVisibility({ isShown: false });
      });
    }, HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, visibility, isScreenReaderEnabled]);

  return {
    isVisible: visibility.isShown || !isPlaying,
    show: () => setVisibility({ isShown: true }),
    toggle: () => setVisibility({ isShown: !visibility.isShown }),
  };
}
