import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout, type CardShape } from "../../ui/layout";
import { Skeleton, SkeletonGroup } from "../../ui/skeleton";
import { spacing } from "../../ui/tokens";
import { ASPECT_RATIOS } from "../kinds";

export function CardSkeletons({
  shape,
  width,
  count,
}: {
  shape: CardShape;
  width: number;
  count: number;
}): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} style={[styles.card, { width }]}>
      <Skeleton height={width / ASPECT_RATIOS[shape]} style={styles.artwork} />
      <Skeleton width="80%" />
      <Skeleton width="40%" height={9} />
    </View>
  ));
}

export function GridSkeleton({ shape, rowCount = 4 }: { shape: CardShape; rowCount?: number }): ReactNode {
  const { gutter, getGrid } = useLayout();
  const { columnCount, cardWidth, gap } = getGrid(shape);
  return (
    <SkeletonGroup style={[styles.grid, { paddingHorizontal: gutter, columnGap: gap }]}>
      <CardSkeletons shape={shape} width={Math.floor(cardWidth)} count={columnCount * rowCount} />
    </SkeletonGroup>
  );
}

interface RowsSkeletonProps {
  /** The size of each row's artwork. */
  width: number;
  height: number;
  rowCount?: number;
  /** Leaves the gutters out, inside a sheet. */
  isFlush?: boolean;
}

export function RowsSkeleton({ width, height, rowCount = 6, isFlush }: RowsSkeletonProps): ReactNode {
  const { gutter } = useLayout();
  return (
    <SkeletonGroup style={{ paddingHorizontal: isFlush ? 0 : gutter }}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={width} height={height} />
          <View style={styles.rowTexts}>
            <Skeleton width="65%" />
            <Skeleton width="35%" height={9} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: 7 },
  artwork: { marginBottom: spacing.xs },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xxl },
  row: { flexDirection: "row", alignItems: "center", gap: 14, minHeight: 51, paddingVertical: spacing.sm },
  rowTexts: { flex: 1, gap: spacing.sm },
});
