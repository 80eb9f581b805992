import { randomUUID } from "node:crypto";
import { Platform } from "react-native";
import { ANDROID_DEVICE_PROFILE, APPLE_DEVICE_PROFILE } from "../src/platform/device-profiles";
import { createFakeAudio } from "./fake-audio";
import { createFakeDownloadFiles } from "./fake-download-files";
import { createFakeVideo } from "./fake-video";
import { createFakeWebView } from "./fake-web-view";

export function createMemoryStorage() {
  const entries = new Map<string, string>();
  return {
    getItem: (key) => entries.get(key) ?? null,
    setItem: (key, value) => void entries.set(key, value),
    setItems: (newEntries) => newEntries.forEach(([key, value]) => entries.set(key, value)),
    removeItems: (keys) => keys.forEach((key) => entries.delete(key)),
    listKeys: (prefix = "") => [...entries.keys()].filter((key) => key.startsWith(prefix)),
  };
}

/** Rejects the keys that expo-secure-store rejects. */
function createFakeSecureStorage() {
  const storage = createMemoryStorage();
  return {
    ...storage,
    setItem(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure storage key "${key}"`);
      storage.setItem(key, value);
    },
    removeItem: async (key) => storage.removeItems([key]),
  };
}

function createFakeNetwork() {
  let state = { isConnected: true, isCellular: false };
  const listeners = new Set<(state) => void>();
  return {
    getState: async () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setState(changes) {
      state = { ...state, ...changes };
      for (const listener of listeners) listener(state);
    },
  };
}

/** In-memory adapters. Pass the same object to a second `renderApp` to simulate a restart. */
export function createFakePlatform(overrides = {}) {
  return {
    isTelevision: false,
    remote: null,
    hasNativeSheets: true,
    deviceName: "Test phone",
    deviceProfile: Platform.OS === "ios" ? APPLE_DEVICE_PROFILE : ANDROID_DEVICE_PROFILE,
    createRandomId: randomUUID,
    secureStorage: createFakeSecureStorage(),
    durableStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    downloadStorage: createMemoryStorage(),
    downloadFiles: overrides.isTelevision ? null : createFakeDownloadFiles(),
    getImageCacheSizeBytes: () => 0,
    findCachedImage: async () => null,
    setColorScheme: jest.fn(),
    network: createFakeNetwork(),
    haptics: {
      signalSelection: jest.fn(),
      signalImpact: jest.fn(),
      signalSuccess: jest.fn(),
      signalError: jest.fn(),
    },
    orientation: { lockLandscape: jest.fn(async () => {}), restoreDefault: jest.fn(async () => {}) },
    // Keeps a player's controls from hiding during a slow test.
    isScreenReaderEnabled: async () => true,
    audio: createFakeAudio(),
    video: createFakeVideo(),
    readAssetText: async () => "<html></html>",
    WebView: createFakeWebView(),
    ...overrides,
  };
}
