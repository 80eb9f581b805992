import type { Item } from "@mantel/contract/items";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useArtworkSource } from "../../api/artwork";
import { useLayout } from "../../ui/layout";
import { themes } from "../../ui/palettes";
import { ThemeProvider, useTheme } from "../../ui/theme";
import { applyAlpha, calculateBackdropTint, calculateTint } from "../../ui/tint";
import { durationsMs, radii, spacing } from "../../ui/tokens";
import { ASPECT_RATIOS } from "./kinds";

const TEXT_SCRIM_ALPHA = 0.72;
const SCRIM_RAMP_HEIGHT = 130;

interface BackdropHeroProps {
  item: Item;
  /** Null draws the tint alone. */
  image: "artwork" | "backdrop" | null;
  /** The hero grows past this when its text needs more. */
  height: number;
  /** How far below the safe area the top scrim must keep controls legible. */
  controlsHeight: number;
  children: ReactNode;
}

/** Artwork that fades into its tint behind `children`. It stays dark in both themes. */
export function BackdropHero({
  item,
  image,
  height,
  controlsHeight,
  children,
}: BackdropHeroProps): ReactNode {
  const { width, gutter } = useLayout();
  const { top } = useSafeAreaInsets();
  const coverWidth = Math.max(width, item.kind === "artist" ? height : height * ASPECT_RATIOS.wide);
  const source = useArtworkSource(image && item, image ?? "artwork", coverWidth);
  const tint = calculateBackdropTint(item.tint);
  const fade = (alpha: number): string => applyAlpha(tint, alpha);
  return (
    <ThemeProvider name="artwork">
      <View
        style={[
          styles.hero,
          {
            width,
            minHeight: height,
            paddingTop: top + controlsHeight,
            backgroundColor: calculateTint(item.tint, themes.dark),
          },
        ]}
      >
        {source && (
          <Image
            aria-hidden
            source={source}
            contentFit="cover"
            cachePolicy="memory-disk"
            transition={durationsMs.imageFade}
            style={StyleSheet.absoluteFill}
          />
        )}
        <LinearGradient
          colors={[fade(0.8), fade(controlsHeight > 60 ? TEXT_SCRIM_ALPHA : 0.3), fade(0.2), fade(0)]}
          locations={[0, 0.62, 0.84, 1]}
          style={[styles.layer, { top: 0, height: (top + controlsHeight) * 1.4 }]}
        />
        <View style={[styles.content, { paddingHorizontal: gutter }]}>
          <LinearGradient
            colors={[fade(0), fade(0.12), fade(0.45), fade(TEXT_SCRIM_ALPHA)]}
            style={[styles.layer, styles.ramp]}
          />
          <LinearGradient
            colors={[fade(TEXT_SCRIM_ALPHA), fade(0.93), tint]}
            style={[styles.layer, styles.scrim]}
          />
          {children}
        </View>
      </View>
    </ThemeProvider>
  );
}

/** Ends a hero: in the dark theme its tint runs on behind the next content; in the light theme it is rounded off. */
export function HeroFrame({ item, children }: { item: Item; children: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();
  if (!isDark) return <View style={styles.rounded}>{children}</View>;
  return (
    <View>
      {children}
      <View>
        <LinearGradient
          colors={[calculateBackdropTint(item.tint), colors.background]}
          style={[styles.layer, styles.tail]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "flex-end" },
  content: { paddingBottom: spacing.md },
  layer: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  ramp: { top: spacing.xl - SCRIM_RAMP_HEIGHT, height: SCRIM_RAMP_HEIGHT },
  scrim: { top: spacing.xl, bottom: 0 },
  tail: { top: 0, height: 280 },
  rounded: {
    overflow: "hidden",
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
});
