import type { ExpoConfig } from "expo/config";
import { CodeGenerator, withAppDelegate } from "expo/config-plugins";

/** Below the app's Documents directory. `SQLite` is expo-sqlite's `defaultDatabaseDirectory`. */
const EXCLUDED_DIRECTORY_NAMES = ["SQLite", "downloads"];

// tvOS has no writable Documents directory, and keeps the databases in Caches.
const EXCLUSION_SOURCE = `#if os(iOS)
    for directoryName in ${JSON.stringify(EXCLUDED_DIRECTORY_NAMES)} {
      var directory = URL.documentsDirectory.appendingPathComponent(directoryName, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
        try directory.setResourceValues(resourceValues)
      } catch {
        NSLog("%@ was not excluded from backups: %@", directoryName, error.localizedDescription)
      }
    }
#endif`;

/** iOS copies Documents to iCloud. This flags the directories at each launch, before JavaScript starts. */
export default function withBackupExclusion(baseConfig: ExpoConfig): ExpoConfig {
  return withAppDelegate(baseConfig, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "mantel-backup-exclusion",
      src: delegateConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "    //",
    }).contents;
    return delegateConfig;
  });
}
