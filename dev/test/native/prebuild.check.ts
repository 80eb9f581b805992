import { readFileSync } from "node:fs";
import { cp, rm } from "node:fs/promises";
import path from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { runExpo } from "../../src/expo-cli";
import { MOBILE_DIRECTORY, STATE_DIRECTORY } from "../../src/paths";

const PREBUILD_INPUTS = ["app.config.ts", "assets", "package.json", "plugins", "react-native.config.js"];

/** Works on a copy, since `apps/mobile/ios` may hold a developer's pods and signing team. */
async function generateProjects(projectDirectory: string, isTelevision: boolean) {
  await rm(projectDirectory, { recursive: true, force: true });
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  await runExpo(projectDirectory, ["prebuild", "--no-install"], {
    EXPO_TV: isTelevision ? "1" : "0",
    ANDROID_KEYSTORE_PASSWORD: "keystore-password",
  });
}

describe.each([
  { target: "phone", isTelevision: false, expectedSdk: "iphoneos" },
  { target: "tv", isTelevision: true, expectedSdk: "appletvos" },
])("the generated $target projects", ({ target, isTelevision, expectedSdk }) => {
  const projectDirectory = path.join(STATE_DIRECTORY, "prebuild", target);
  const readProjectFile = (filePath: string) => readFileSync(path.join(projectDirectory, filePath), "utf8");

  beforeAll(() => generateProjects(projectDirectory, isTelevision));

  test(`Xcode builds for ${expectedSdk}`, () => {
    const sdkSettings = readProjectFile("ios/Mantel.xcodeproj/project.pbxproj").match(/SDKROOT = \w+/g);

    expect(sdkSettings).toContain(`SDKROOT = ${expectedSdk}`);
  });

  test("the scene delegate starts React Native, and the app delegate doesn't", () => {
    const appDelegate = readProjectFile("ios/Mantel/AppDelegate.swift");

    expect(readProjectFile("ios/Mantel/Info.plist")).toContain("EXExpoAppSceneDelegate");
    expect(appDelegate).toContain("ExpoReactNativeFactoryProvider");
    expect(appDelegate).not.toContain("startReactNative");
  });

  test("CocoaPods compiles Expo's modules from source", () => {
    const properties = JSON.parse(readProjectFile("ios/Podfile.properties.json"));

    expect(properties.EXPO_USE_PRECOMPILED_MODULES).toBe("false");
    expect(readProjectFile("ios/Podfile")).toContain("podfile_properties['EXPO_USE_PRECOMPILED_MODULES']");
  });

  test("the launch excludes the databases from backups, on iOS only", () => {
    expect(readProjectFile("ios/Mantel/AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions[^}]*#if os\(iOS\)\n[^#]*"SQLite"[^#]*isExcludedFromBackup = true[^#]*#endif/,
    );
  });

  test("only Android's debug build has the debug key", () => {
    const buildTypes = readProjectFile("android/app/build.gradle").matchAll(
      /(\w+) \{[^{}]*signingConfig signingConfigs\.(\w+)/g,
    );

    expect(Object.fromEntries([...buildTypes].map((match) => match.slice(1)))).toEqual({
      debug: "debug",
      release: "release",
    });
  });

  test("Gradle reads the release keystore from the environment when it runs", () => {
    const buildScript = readProjectFile("android/app/build.gradle");

    expect(buildScript).toContain("System.getenv('ANDROID_KEYSTORE_PATH')");
    expect(buildScript).toContain("A release needs ANDROID_KEYSTORE_PATH");
    expect(buildScript).not.toContain("keystore-password");
  });

  test("Android needs the API level that decodes FLAC", () => {
    expect(readProjectFile("android/gradle.properties")).toContain("android.minSdkVersion=27");
  });

  test("only the television's manifest has a launcher banner", () => {
    const manifest = readProjectFile("android/app/src/main/AndroidManifest.xml");

    expect(manifest.includes("android:banner")).toBe(isTelevision);
  });
});
