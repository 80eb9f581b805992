import type { ExpoConfig } from "expo/config";
import { CodeGenerator, withAppBuildGradle } from "expo/config-plugins";

// Gradle reads the variables when it runs, so that no generated file contains a password.
const SIGNING_SOURCE = `        release {
            def keystorePath = System.getenv('ANDROID_KEYSTORE_PATH')
            storeFile = keystorePath ? file(keystorePath) : null
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('ANDROID_KEY_ALIAS') ?: 'mantel'
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD') ?: storePassword
        }`;

// The Android plugin would fail only after it has compiled everything, and wouldn't name the variables.
const KEYSTORE_CHECK_SOURCE = `gradle.taskGraph.whenReady { graph ->
    def signing = android.signingConfigs.release
    def isRelease = graph.hasTask(':app:packageRelease') || graph.hasTask(':app:signReleaseBundle')
    if (isRelease && !(signing.storeFile?.isFile() && signing.storePassword)) {
        throw new GradleException('A release needs ANDROID_KEYSTORE_PATH (the absolute path of a keystore) and ANDROID_KEYSTORE_PASSWORD. See docs/building.md.')
    }
}`;

const RELEASE_SIGNING_PATTERN = /(buildTypes \{[^]*?release \{[^}]*?signingConfig signingConfigs\.)\w+/;

function insertAfterLine(source: string, anchor: RegExp, insertedSource: string, tag: string): string {
  return CodeGenerator.mergeContents({
    tag,
    src: source,
    newSrc: insertedSource,
    anchor,
    offset: 1,
    comment: "//",
  }).contents;
}

/** Expo's template signs a release with the debug key, which is public: anyone could sign an update with it. */
export default function withReleaseSigning(baseConfig: ExpoConfig): ExpoConfig {
  return withAppBuildGradle(baseConfig, (gradleConfig) => {
    let { contents } = gradleConfig.modResults;
    if (!RELEASE_SIGNING_PATTERN.test(contents)) {
      throw new Error("android/app/build.gradle has no signingConfig in buildTypes.release");
    }
    contents = contents.replace(RELEASE_SIGNING_PATTERN, "$1release");
    contents = insertAfterLine(contents, /signingConfigs \{/, SIGNING_SOURCE, "mantel-release-signing");
    contents = insertAfterLine(contents, /^def projectRoot/, KEYSTORE_CHECK_SOURCE, "mantel-keystore-check");
    gradleConfig.modResults.contents = contents;
    return gradleConfig;
  });
}
