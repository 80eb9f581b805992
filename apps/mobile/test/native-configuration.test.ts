import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { Platform } from "react-native";
import { expo } from "../package.json";

const PRIVATE_DATA_PATTERN = /camera|microphone|record_audio|location|contacts/i;

/** The Info.plist and AndroidManifest.xml that `expo prebuild` would write. */
function readNativeConfiguration(isTelevision) {
  const cliArguments = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const output = execFileSync(process.execPath, cliArguments, {
    cwd: path.join(__dirname, ".."),
    env: { ...process.env, EXPO_TV: isTelevision ? "1" : "0", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  return {
    infoPlist: ios.infoPlist,
    podfileProperties: ios.podfileProperties,
    manifest: android.manifest.manifest,
  };
}

function listPermissions(manifest) {
  return manifest["uses-permission"]
    .filter((element) => element.$["tools:node"] !== "remove")
    .map((element) => element.$["android:name"]);
}

describe.each([
  ["phone", false],
  ["television", true],
])("%s build", (_name, isTelevision) => {
  let infoPlist;
  let podfileProperties;
  let manifest;

  beforeAll(() => {
    ({ infoPlist, podfileProperties, manifest } = readNativeConfiguration(isTelevision));
  });

  if (Platform.OS === "ios") {
    test("adopts the scene life cycle", () => {
      expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
        UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
      });
    });

    test("compiles Expo's modules from source", () => {
      expect(podfileProperties.EXPO_USE_PRECOMPILED_MODULES).toBe("false");
    });

    test("plays audio in the background", () => {
      expect(infoPlist.UIBackgroundModes).toContain("audio");
    });

    test("allows HTTP to any host", () => {
      expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
    });

    test("asks for the local network and no other permission", () => {
      const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

      expect(usageKeys).toEqual(["NSLocalNetworkUsageDescription"]);
    });
  } else {
    test("plays audio in a foreground service", () => {
      const serviceTypes = manifest.application[0].service.map(
        (service) => service.$["android:foregroundServiceType"],
      );

      expect(serviceTypes).toContain("mediaPlayback");
      expect(listPermissions(manifest)).toContain("android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK");
    });

    test("allows HTTP to any host", () => {
      expect(manifest.application[0].$["android:usesCleartextTraffic"]).toBe("true");
    });

    test("turns off the WebView's reports to Google", () => {
      expect(manifest.application[0]["meta-data"].map((element) => element.$)).toEqual(
        expect.arrayContaining([
          { "android:name": "android.webkit.WebView.MetricsOptOut", "android:value": "true" },
          { "android:name": "android.webkit.WebView.EnableSafeBrowsing", "android:value": "false" },
        ]),
      );
    });

    test("asks for no camera, microphone, location or contacts permission", () => {
      expect(listPermissions(manifest).filter((name) => PRIVATE_DATA_PATTERN.test(name))).toEqual([]);
    });

    test("appears in the television launcher only as a television build", () => {
      const activities = JSON.stringify(manifest.application[0].activity);

      expect(activities.includes("LEANBACK_LAUNCHER")).toBe(isTelevision);
    });
  }
});

test("every patched package is built from source, since its published binary lacks the patch", () => {
  const patchNames = readdirSync(path.join(__dirname, "../../../patches"));

  expect(expo.autolinking.buildFromSource).toEqual(patchNames.map((name) => name.split("+")[0]));
});

// prettier-ignore
test.each([
  ["audio takes Android's audio focus permanently", "expo-audio", "android/src/main/java/expo/modules/audio/AudioModule.kt", /DO_NOT_MIX\) \{\s+AudioManager\.AUDIOFOCUS_GAIN\n/],
  ["audio has precise timing on iOS", "expo-audio", "ios/AudioUtils.swift", /AVURLAssetPreferPreciseDurationAndTimingKey: true/],
  ["audio pauses when headphones are unplugged on Android", "expo-audio", "android/src/main/java/expo/modules/audio/AudioPlayer.kt", /setHandleAudioBecomingNoisy\(true\)/],
  ["video pauses when headphones are unplugged on Android", "expo-video", "android/src/main/java/expo/modules/video/player/VideoPlayer.kt", /setHandleAudioBecomingNoisy\(true\)/],
  ["picture in picture uses Android's current activity", "expo-video", "android/src/main/java/expo/modules/video/managers/PictureInPictureManager.kt", /mainActivity = WeakReference\(appContext\.get\(\)\?\.currentActivity\)\s+addPiPHelperFragment/],
])("the installed source is patched: %s", (_name, packageName, filePath, expectedPattern) => {
  const packageDirectory = path.dirname(require.resolve(`${packageName}/package.json`));

  expect(readFileSync(path.join(packageDirectory, filePath), "utf8")).toMatch(expectedPattern);
});
