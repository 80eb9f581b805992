import { inertHaptics, inertOrientation } from "@mantel/mobile/src/platform/inert-adapters";
import type { Orientation, PlatformAdapters, SecureStorage } from "@mantel/mobile/src/platform/types";
import { Asset } from "expo-asset";
import { v4 as createUuid } from "uuid";
import type { Device, OrientationMessage } from "../devices";
import { browserAudio } from "./browser-audio";
import { browserDownloadFiles } from "./browser-download-files";
import { findLoadedImage } from "./browser-image-cache";
import { browserNetwork } from "./browser-network";
import { BrowserVideoView, createBrowserVideoPlayer } from "./browser-video-view";
import { createBrowserStorage, loadIndexedStorage } from "./browser-storage";
import { CHROMIUM_DEVICE_PROFILE } from "./chromium-profile";
import { IframeWebView } from "./iframe-web-view";
import { createKeyboardRemote } from "./keyboard-remote";

function postOrientation(isRotated: boolean): Promise<void> {
  const message: OrientationMessage = { type: "orientation", isRotated };
  window.parent.postMessage(message, window.location.origin);
  return Promise.resolve();
}

const frameOrientation: Orientation = {
  lockLandscape: () => postOrientation(true),
  restoreDefault: () => postOrientation(false),
};

function createSecureStorage(): SecureStorage {
  const storage = createBrowserStorage("secure");
  return { ...storage, removeItem: (key) => Promise.resolve(storage.removeItems([key])) };
}

export async function createPreviewAdapters(device: Device): Promise<PlatformAdapters> {
  const serverPort = process.env.EXPO_PUBLIC_SERVER_PORT;
  return {
    isTelevision: device.formFactor === "tv",
    remote: device.formFactor === "tv" ? createKeyboardRemote() : null,
    hasNativeSheets: false,
    deviceName: `Preview (${device.label})`,
    deviceProfile: CHROMIUM_DEVICE_PROFILE,
    suggestedServerAddress: serverPort ? `http://${window.location.hostname}:${serverPort}` : undefined,
    // crypto.randomUUID is undefined when the preview is opened by a LAN address.
    createRandomId: () => createUuid(),
    secureStorage: createSecureStorage(),
    durableStorage: createBrowserStorage("durable"),
    cacheStorage: createBrowserStorage("cache"),
    downloadStorage: await loadIndexedStorage("downloads"),
    downloadFiles: device.formFactor === "tv" ? null : browserDownloadFiles,
    // A page can't measure the browser's cache, and has no system views to recolour.
    getImageCacheSizeBytes: () => 0,
    findCachedImage: findLoadedImage,
    setColorScheme() {},
    network: browserNetwork,
    haptics: inertHaptics,
    orientation: device.formFactor === "phone" ? frameOrientation : inertOrientation,
    // A browser doesn't tell, and react-native-web always answers true.
    isScreenReaderEnabled: () => Promise.resolve(false),
    video: {
      createVideoPlayer: createBrowserVideoPlayer,
      VideoView: BrowserVideoView,
      isPictureInPictureSupported: () => document.pictureInPictureEnabled,
      AirPlayButton: null,
    },
    audio: browserAudio,
    readAssetText: async (assetId) => (await fetch(Asset.fromModule(assetId).uri)).text(),
    WebView: device.formFactor === "tv" ? null : IframeWebView,
  };
}
