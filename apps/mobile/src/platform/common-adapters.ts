import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { randomUUID } from "expo-crypto";
import { createVideoPlayer, isPictureInPictureSupported, VideoAirPlayButton, VideoView } from "expo-video";
import { AccessibilityInfo, Appearance, Platform } from "react-native";
import { readAssetText } from "./assets";
import type { Audio } from "./audio-types";
import { ANDROID_DEVICE_PROFILE, APPLE_DEVICE_PROFILE } from "./device-profiles";
import { findCachedImage, getImageCacheSizeBytes } from "./image-cache";
import { network } from "./network";
import { createSqliteStorage, secureStorage } from "./storage";
import type { PlatformAdapters } from "./types";

function getDeviceName(): string {
  if (Platform.OS === "android") return Platform.constants.Model;
  if (Platform.isTV) return "Apple TV";
  return Platform.OS === "ios" && Platform.isPad ? "iPad" : "iPhone";
}

/** The adapters whose native modules exist on phones, tablets and both televisions. */
export const commonAdapters = {
  deviceName: getDeviceName(),
  deviceProfile: Platform.OS === "ios" ? APPLE_DEVICE_PROFILE : ANDROID_DEVICE_PROFILE,
  createRandomId: randomUUID,
  secureStorage,
  durableStorage: createSqliteStorage("durable.db"),
  cacheStorage: createSqliteStorage("cache.db"),
  downloadStorage: createSqliteStorage("downloads.db"),
  readAssetText,
  getImageCacheSizeBytes,
  findCachedImage,
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  network,
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  video: {
    createVideoPlayer,
    VideoView,
    isPictureInPictureSupported,
    AirPlayButton: Platform.OS === "ios" && !Platform.isTV ? VideoAirPlayButton : null,
  },
  // The package's types lack the event and the function that the patch adds.
  audio: { createAudioPlayer: createAudioPlayer as unknown as Audio["createAudioPlayer"], setAudioModeAsync },
} satisfies Partial<PlatformAdapters>;
