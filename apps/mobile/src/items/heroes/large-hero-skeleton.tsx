import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Skeleton } from "../../ui/skeleton";
import { radii, spacing } from "../../ui/tokens";
import { HERO_TEXT_WIDTH } from "./side-backdrop";

/** The fraction of the window's height that a backdrop takes. A movie has little below it, so it takes more. */
export const HERO_HEIGHT_FRACTIONS = { video: 0.72, list: 0.56 };

/** The text of a hero on a tablet or a television, which stands at the bottom left of `height`. */
export function LargeHeroSkeleton({
  height,
  hasButton = true,
}: {
  height: number;
  hasButton?: boolean;
}): ReactNode {
  return (
    <View style={[styles.hero, { height }]}>
      <Skeleton width={64} />
      <Skeleton width="75%" height={48} />
      <Skeleton width="45%" />
      <Skeleton />
      <Skeleton width="80%" />
      {hasButton && <Skeleton width={180} height={50} radius={radii.round} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { maxWidth: HERO_TEXT_WIDTH, justifyContent: "flex-end", gap: spacing.md, paddingBottom: spacing.xl },
  button: { marginTop: spacing.xs },
});
