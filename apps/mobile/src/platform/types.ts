import type { DeviceProfile } from "@mantel/contract/playback";
import type { createVideoPlayer, VideoAirPlayButtonProps, VideoView, VideoViewProps } from "expo-video";
import type { ComponentType, Ref } from "react";
import type { Audio } from "./audio-types";
import type { DownloadFiles } from "./download-types";
import type { Remote } from "./remote-types";

/** The Keychain or Keystore. Keys contain only letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => Promise<void>;
}

/** Synchronous, so a value is on disk when `setItem` returns and the first render can read it. */
export interface KeyValueStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  /** One write for all `entries`, as each call to `setItem` waits for the disk. */
  setItems: (entries: [key: string, value: string][]) => void;
  removeItems: (keys: string[]) => void;
  /** With `prefix`, only the keys that start with it. */
  listKeys: (prefix?: string) => string[];
}

export interface NetworkState {
  /** The device has a network; it says nothing about the internet or the server. */
  isConnected: boolean;
  isCellular: boolean;
}

export interface Network {
  getState: () => Promise<NetworkState>;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (state: NetworkState) => void) => () => void;
}

export interface Haptics {
  signalSelection: () => void;
  signalImpact: () => void;
  signalSuccess: () => void;
  signalError: () => void;
}

export interface Orientation {
  lockLandscape: () => Promise<void>;
  restoreDefault: () => Promise<void>;
}

export type VideoViewHandle = VideoView;

export interface Video {
  createVideoPlayer: typeof createVideoPlayer;
  VideoView: ComponentType<VideoViewProps & { ref?: Ref<VideoViewHandle> }>;
  isPictureInPictureSupported: () => boolean;
  /** Null except on iPhone and iPad. */
  AirPlayButton: ComponentType<VideoAirPlayButtonProps> | null;
}

export interface WebViewHandle {
  /** Dispatches a `message` event that a capturing listener on the page's `window` receives. */
  postMessage: (message: string) => void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  /** An `html` page has an origin of its own, stores nothing, and scrolls only its own elements. */
  source: { url: string } | { html: string };
  accessibilityLabel: string;
  backgroundColor: string;
  /** Asked before each navigation, of frames too; `false` cancels it. */
  shouldNavigate: (url: string) => boolean;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage?: (message: string) => void;
  onLoad?: () => void;
  /** The page didn't load, or the system ended its process. Remount the view to recover. */
  onError?: () => void;
}

/** What differs between a phone, a television, the browser preview and jest. */
export interface PlatformAdapters {
  isTelevision: boolean;
  /** Null unless `isTelevision`. */
  remote: Remote | null;
  /** Whether the system presents `formSheet` routes. Otherwise the app draws the scrim and the panel. */
  hasNativeSheets: boolean;
  /** Shown to administrators in an account's list of devices. */
  deviceName: string;
  deviceProfile: DeviceProfile;
  /** Fills the address field of Server Connect on first launch. */
  suggestedServerAddress?: string;
  createRandomId: () => string;
  secureStorage: SecureStorage;
  /** Accounts, preferences and pending writes; the system never purges it. */
  durableStorage: KeyValueStorage;
  /** Server responses; the system may purge it. */
  cacheStorage: KeyValueStorage;
  /** The downloads, and the items and responses that they need. */
  downloadStorage: KeyValueStorage;
  /** Null on a television. */
  downloadFiles: DownloadFiles | null;
  /** The disk space that expo-image uses for artwork. */
  getImageCacheSizeBytes: () => number;
  /** A URI that loads the cached copy of `image` without a request, or null when there is none. */
  findCachedImage: (image: { uri: string; cacheKey: string }) => Promise<string | null>;
  /** For the views that the system draws, such as sheets and the keyboard. */
  setColorScheme: (scheme: "light" | "dark" | "unspecified") => void;
  network: Network;
  haptics: Haptics;
  orientation: Orientation;
  isScreenReaderEnabled: () => Promise<boolean>;
  audio: Audio;
  video: Video;
  /** Reads a file that is bundled with the app. */
  readAssetText: (assetId: number) => Promise<string>;
  /** Fills its parent. Null on a television. */
  WebView: ComponentType<WebViewProps> | null;
}
