import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CardSkeletons } from "../../items/cards/card-skeletons";
import { LargeHeroSkeleton } from "../../items/heroes/large-hero-skeleton";
import { useLayout } from "../../ui/layout";
import { Skeleton, SkeletonGroup } from "../../ui/skeleton";
import { radii, spacing } from "../../ui/tokens";
import { TOP_BAR_HEIGHT } from "../../ui/top-bar";
import { HERO_HEIGHT, PORTRAIT_TABLET_HERO_HEIGHT } from "./home-hero";
import { SPOTLIGHT_HEIGHT } from "./television-spotlight";

function HeroSkeleton(): ReactNode {
  const { formFactor, gutter, isWideLandscape } = useLayout();
  const { top } = useSafeAreaInsets();
  if (formFactor === "television")
    return <LargeHeroSkeleton height={SPOTLIGHT_HEIGHT - top} hasButton={false} />;
  if (formFactor === "tablet") {
    return <LargeHeroSkeleton height={isWideLandscape ? HERO_HEIGHT - top : PORTRAIT_TABLET_HERO_HEIGHT} />;
  }
  return (
    <View style={[styles.hero, { paddingRight: gutter }]}>
      <Skeleton height={0} radius={radii.card} style={styles.backdrop} />
      <Skeleton width="68%" height={34} />
      <Skeleton width="40%" />
      <Skeleton width={108} height={44} radius={radii.round} />
    </View>
  );
}

export function HomeSkeleton(): ReactNode {
  const { width, gutter, cardWidths } = useLayout();
  return (
    <SkeletonGroup style={[styles.skeleton, { paddingLeft: gutter }]}>
      <HeroSkeleton />
      {(["wide", "poster"] as const).map((shape) => (
        <View key={shape} style={styles.section}>
          <Skeleton width={130} height={16} />
          <View style={styles.cards}>
            <CardSkeletons
              shape={shape}
              width={cardWidths[shape]}
              count={Math.ceil(width / cardWidths[shape])}
            />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { overflow: "hidden" },
  hero: {
    height: HERO_HEIGHT - TOP_BAR_HEIGHT,
    gap: spacing.md,
    paddingBottom: 14,
  },
  backdrop: { flexGrow: 1, marginVertical: spacing.sm },
  section: { gap: 14, paddingVertical: 14 },
  cards: { flexDirection: "row", gap: spacing.md },
});
