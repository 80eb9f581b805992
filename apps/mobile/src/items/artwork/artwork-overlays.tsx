import type { Item } from "@mantel/contract/items";
import { LinearGradient } from "expo-linear-gradient";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../ui/icon";
import { ProgressBar } from "../../ui/progress-bar";
import { ThemeProvider } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { getProgressFraction, isCompleted } from "../item-text";

/** The progress bar or the check mark on top of an `Artwork`. `isFlush` keeps the bar off a cover's title. */
export function ProgressOverlay({ item, isFlush }: { item: Item; isFlush?: boolean }): ReactNode {
  const fraction = getProgressFraction(item);
  return (
    <ThemeProvider name="artwork">
      {fraction !== null && (
        <LinearGradient
          colors={["rgba(0,0,0,0)", "rgba(0,0,0,0.6)"]}
          style={[styles.progress, isFlush ? styles.flush : styles.inset]}
        >
          <ProgressBar fraction={fraction} height={isFlush ? 4 : 3} />
        </LinearGradient>
      )}
      {isCompleted(item) && (
        <View style={styles.check}>
          <Icon icon={Check} size={13} strokeWidth={2.8} />
        </View>
      )}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  progress: { position: "absolute", left: 0, right: 0, bottom: 0 },
  flush: { backgroundColor: "rgba(0,0,0,0.7)" },
  inset: { padding: spacing.sm, paddingTop: spacing.xl },
  check: {
    position: "absolute",
    top: 6,
    right: 6,
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: "rgba(12,11,13,0.72)",
  },
});
