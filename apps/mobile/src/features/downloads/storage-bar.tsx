import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../ui/theme";

const MINIMUM_SEGMENT_WIDTH = 4;

interface StorageBarProps {
  segments: { color: string; sizeBytes: number }[];
  freeBytes: number;
}

/** The texts beside it say the same, so screen readers skip it. */
export function StorageBar({ segments, freeBytes }: StorageBarProps): ReactNode {
  const { colors } = useTheme();
  const totalBytes = segments.reduce((total, { sizeBytes }) => total + sizeBytes, Math.max(1, freeBytes));
  return (
    <View aria-hidden style={styles.bar}>
      {segments
        .filter(({ sizeBytes }) => sizeBytes > 0)
        .map(({ color, sizeBytes }) => (
          <View
            key={color}
            style={[styles.segment, { width: `${(100 * sizeBytes) / totalBytes}%`, backgroundColor: color }]}
          />
        ))}
      <View style={[styles.free, { backgroundColor: colors.fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 2, height: 10, overflow: "hidden", borderRadius: 5 },
  segment: { flexShrink: 1, minWidth: MINIMUM_SEGMENT_WIDTH },
  free: { flex: 1 },
});
