import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APPLICATION_ID = process.env.APPLICATION_ID ?? "app.mantel.mobile";
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER ?? 1);
const DARK_BACKGROUND = "#0C0B0D";
const LIGHT_BACKGROUND = "#F8F5F0";

/** Takes effect only when EXPO_TV=1. */
const televisionOptions = {
  androidTVBanner: "./assets/tv/banner.png",
  appleTVImages: {
    icon: "./assets/tv/icon-1280x768.png",
    iconSmall: "./assets/tv/icon-400x240.png",
    iconSmall2x: "./assets/tv/icon-800x480.png",
    topShelf: "./assets/tv/top-shelf.png",
    topShelf2x: "./assets/tv/top-shelf-2x.png",
    topShelfWide: "./assets/tv/top-shelf-wide.png",
    topShelfWide2x: "./assets/tv/top-shelf-wide-2x.png",
  },
};

const splashOptions = {
  image: "./assets/splash-light.png",
  imageWidth: 120,
  backgroundColor: LIGHT_BACKGROUND,
  dark: { image: "./assets/splash-dark.png", backgroundColor: DARK_BACKGROUND },
};

const buildProperties = {
  android: { usesCleartextTraffic: true, minSdkVersion: 27 },
  ios: {
    // Built with Xcode 27, an app without the scene life cycle is killed at launch.
    enableSceneSupport: true,
    // Expo's binaries are compiled against React Native 0.86.3, whose C++ classes differ from react-native-tvos's.
    usePrecompiledModules: false,
  },
};

const config: ExpoConfig = {
  name: "Mantel",
  slug: "mantel",
  scheme: "mantel",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A household's server often has no certificate. NSAllowsLocalNetworking would cancel this key.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription: "Mantel connects to your media server on your home network.",
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // A cloud backup would send the library's cached lists to a third party.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: DARK_BACKGROUND,
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { root: "./src/routes" }],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false }],
    ["expo-video", { supportsBackgroundPlayback: true, supportsPictureInPicture: true }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", splashOptions],
    ["expo-build-properties", buildProperties],
    ["@react-native-tvos/config-tv", televisionOptions],
    "./plugins/with-backup-exclusion",
    "./plugins/with-private-web-view",
    "./plugins/with-release-signing",
  ],
};

export default config;
