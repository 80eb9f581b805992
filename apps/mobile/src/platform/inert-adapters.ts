import type { Haptics, Orientation } from "./types";

/** For a device without a vibration motor. */
export const inertHaptics: Haptics = {
  signalSelection: () => {},
  signalImpact: () => {},
  signalSuccess: () => {},
  signalError: () => {},
};

/** For a display that doesn't rotate. */
export const inertOrientation: Orientation = {
  lockLandscape: () => Promise.resolve(),
  restoreDefault: () => Promise.resolve(),
};
