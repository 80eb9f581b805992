import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DownloadEntry } from "../../data/downloads/download-index";
import { sumFileBytes } from "../../data/downloads/download-run";
import { formatSize } from "../../items/downloads/download-text";
import { useHasLargeText } from "../../ui/layout";
import { Footnote, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { CATEGORIES, listCategoryEntries } from "./download-rows";
import { StorageBar } from "./storage-bar";
import { useFreeBytes } from "./use-free-bytes";

export function StorageSummary({ entries }: { entries: DownloadEntry[] }): ReactNode {
  const { colors, isDark } = useTheme();
  const freeBytes = useFreeBytes();
  const legendWidth = useHasLargeText() ? "100%" : "47%";
  const segments = CATEGORIES.map((category) => ({
    title: category.shortTitle ?? category.title,
    color:
      typeof category.color === "string" ? colors[category.color] : category.color[isDark ? "dark" : "light"],
    sizeBytes: sumFileBytes(listCategoryEntries(entries, category)),
  })).filter(({ sizeBytes }) => sizeBytes > 0);
  if (segments.length === 0) return null;
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.totals}>
        <Text variant="sheetTitle">{formatSize(sumFileBytes(segments))}</Text>
        <Footnote style={styles.fill}>on this device</Footnote>
        {freeBytes !== undefined && Number.isFinite(freeBytes) && (
          <Footnote>{formatSize(freeBytes)} free</Footnote>
        )}
      </View>
      <StorageBar segments={segments} freeBytes={freeBytes ?? 0} />
      <View style={styles.legend}>
        {segments.map(({ title, color, sizeBytes }) => (
          <View key={title} accessible style={[styles.legendEntry, { width: legendWidth }]}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="caption" style={styles.legendTitle}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" tabular>
              {formatSize(sizeBytes)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  totals: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  fill: { flexGrow: 1 },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: 6 },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: 6 },
  legendTitle: { flex: 1 },
  dot: { width: 7, height: 7, borderRadius: radii.round },
});
