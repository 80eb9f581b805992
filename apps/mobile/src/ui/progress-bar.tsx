import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "./theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Ascending fractions between 0 and 1 at which the bar is split, such as chapter starts. */
  boundaries?: number[];
  height?: number;
  /** Between segments. */
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  boundaries = [],
  height = 4,
  gap = 3,
  style,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.bar, { gap }, style]}
    >
      {[0, ...boundaries].map((start, index) => {
        const length = (boundaries[index] ?? 1) - start;
        const filledFraction = length > 0 ? Math.min(1, Math.max(0, (fraction - start) / length)) : 0;
        return (
          <View key={index} style={[styles.segment, { flex: length, height, backgroundColor: colors.track }]}>
            <View style={{ width: `${filledFraction * 100}%`, height, backgroundColor: colors.accent }} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  segment: { borderRadius: 3, overflow: "hidden" },
});
