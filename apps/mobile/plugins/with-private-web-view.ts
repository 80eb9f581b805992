import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

/** By default, Android's WebView sends usage metrics and Safe Browsing lookups to Google. */
export default function withPrivateWebView(baseConfig: ExpoConfig): ExpoConfig {
  const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  return withAndroidManifest(baseConfig, (manifestConfig) => {
    const application = getMainApplicationOrThrow(manifestConfig.modResults);
    addMetaDataItemToMainApplication(application, "android.webkit.WebView.MetricsOptOut", "true");
    addMetaDataItemToMainApplication(application, "android.webkit.WebView.EnableSafeBrowsing", "false");
    return manifestConfig;
  });
}
