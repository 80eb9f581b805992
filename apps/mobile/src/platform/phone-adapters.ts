import * as ExpoHaptics from "expo-haptics";
import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";
import { Dimensions, Platform } from "react-native";
import { commonAdapters } from "./common-adapters";
import { downloadFiles } from "./download-files";
import { NativeWebView } from "./native-web-view";
import type { Haptics, Orientation, PlatformAdapters } from "./types";

const TABLET_MINIMUM_SIDE = 600;

const haptics: Haptics = {
  signalSelection: () => void ExpoHaptics.selectionAsync(),
  signalImpact: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  signalSuccess: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  signalError: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

function isPhone(): boolean {
  const { width, height } = Dimensions.get("screen");
  return Math.min(width, height) < TABLET_MINIMUM_SIDE;
}

/** A phone is locked to portrait outside the video player; a tablet always follows its sensor. */
async function lockPhoneOrientation(orientationLock: OrientationLock): Promise<void> {
  // A foldable may still have the lock from when it was closed.
  const lock = isPhone() ? lockAsync(orientationLock) : Platform.OS === "android" && unlockAsync();
  // Android rejects once its activity is destroyed, which is also what unmounts the video player.
  await Promise.allSettled([lock]);
}

const orientation: Orientation = {
  lockLandscape: () => lockPhoneOrientation(OrientationLock.LANDSCAPE),
  restoreDefault: () => lockPhoneOrientation(OrientationLock.PORTRAIT_UP),
};

export function createPhoneAdapters(): PlatformAdapters {
  return {
    ...commonAdapters,
    isTelevision: false,
    remote: null,
    // An iPad limits a form sheet to a height of its own, and would cut off taller content.
    hasNativeSheets: isPhone(),
    haptics,
    orientation,
    downloadFiles,
    WebView: NativeWebView,
  };
}
