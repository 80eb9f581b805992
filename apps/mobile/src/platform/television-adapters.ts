import { Platform } from "react-native";
import { commonAdapters } from "./common-adapters";
import { inertHaptics, inertOrientation } from "./inert-adapters";
import { createNativeRemote } from "./native-remote";
import type { PlatformAdapters } from "./types";
import { userDefaultsStorage } from "./user-defaults-storage";

export function createTelevisionAdapters(): PlatformAdapters {
  return {
    ...commonAdapters,
    isTelevision: true,
    remote: createNativeRemote(),
    hasNativeSheets: false,
    durableStorage: Platform.OS === "ios" ? userDefaultsStorage : commonAdapters.durableStorage,
    haptics: inertHaptics,
    orientation: inertOrientation,
    downloadFiles: null,
    WebView: null,
  };
}
