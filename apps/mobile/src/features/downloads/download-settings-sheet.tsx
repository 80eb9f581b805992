import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DownloadStore } from "../../data/downloads/download-store";
import { useDownloadStore } from "../../data/downloads/use-downloads";
import { Divider } from "../../ui/list";
import { Sheet } from "../../ui/sheet";
import { Footnote, Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";
import { WifiSwitch } from "./wifi-switch";

/** What this platform does with a download while the app isn't on screen. */
export function describeBackground({ directory }: DownloadStore): { summary: string; details: string } {
  return directory.files.continuesInBackground
    ? {
        summary: "Files that have started continue in the background.",
        details:
          "The others start when you return to Mantel. While Mantel is in the background, a file that has started can’t stop for mobile data. Closing Mantel starts that file again.",
      }
    : {
        summary: "Keep Mantel open until downloads finish.",
        details:
          "The system pauses downloads soon after you leave Mantel or the display goes off. They continue where they stopped when you return. The Downloads screen keeps the display on.",
      };
}

export function DownloadSettingsSheet(): ReactNode {
  const { summary, details } = describeBackground(useDownloadStore());
  return (
    <Sheet title="Download settings">
      <View style={styles.group}>
        <WifiSwitch />
        <Divider />
      </View>
      <View style={styles.group}>
        <Text variant="bodyMedium">{summary}</Text>
        <Footnote>{details}</Footnote>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
