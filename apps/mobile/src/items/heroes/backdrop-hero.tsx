import type { Item } from "@mantel/contract/items";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Image } from "../../ui/image";
import { useLayout } from "../../ui/layout";
import { themes } from "../../ui/palettes";
import { ThemeProvider, useTheme } from "../../ui/theme";
import { applyAlpha, calculateBackdropTint, calculateTint } from "../../ui/tint";
import { durationsMs, radii, spacing } from "../../ui/tokens";
import { TOP_BAR_HEIGHT } from "../../ui/top-bar";
import { ASPECT_RATIOS } from "../kinds";
import { HERO_TEXT_WIDTH, SideBackdrop, useHeroSource, type HeroImage } from "./side-backdrop";

const TEXT_SCRIM_ALPHA = 0.72;
const SCRIM_RAMP_HEIGHT = 130;
/** Backdrops leave their left side to a title, so a narrow crop keeps more of the right. */
const FOCAL_POSITION = { left: "68%", top: "50%" } as const;
const COVER_OFFSET = "-42%";

interface BackdropHeroProps {
  item: Item;
  image: HeroImage;
  /** The hero grows past this when its text needs more. */
  height: number;
  /** The height of text that floats below the top bar. The image starts that much lower. */
  topTextHeight?: number;
  children: ReactNode;
}

/** Artwork that fades into its tint behind `children`. It stays dark in both themes. */
export function BackdropHero(props: BackdropHeroProps): ReactNode {
  return useLayout().isWideLandscape ? <WideHero {...props} /> : <StackedHero {...props} />;
}

/** The text stands to the left of the artwork's subject. */
function WideHero({ item, image, height, children }: BackdropHeroProps): ReactNode {
  const { width, gutter } = useLayout();
  const paddingTop = useSafeAreaInsets().top + TOP_BAR_HEIGHT + spacing.sm;
  return (
    <ThemeProvider name="artwork">
      <View style={[styles.hero, { width, minHeight: height, paddingTop }]}>
        <SideBackdrop item={item} image={image} />
        <View style={[styles.wideContent, { marginLeft: gutter }]}>{children}</View>
      </View>
    </ThemeProvider>
  );
}

/** The text lies over the artwork's lower part. */
function StackedHero({ item, image, height, topTextHeight = 0, children }: BackdropHeroProps): ReactNode {
  const { width, gutter } = useLayout();
  const { top } = useSafeAreaInsets();
  const coverWidth = Math.max(width, height * ASPECT_RATIOS.wide);
  const source = useHeroSource(item, image, coverWidth);
  const controlsBottom = top + TOP_BAR_HEIGHT + topTextHeight;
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
            paddingTop: controlsBottom,
            backgroundColor: calculateTint(item.tint, themes.dark),
          },
        ]}
      >
        {source && (
          <Image
            aria-hidden
            source={source}
            contentFit="cover"
            contentPosition={FOCAL_POSITION}
            cachePolicy="memory-disk"
            transition={durationsMs.imageFade}
            style={[StyleSheet.absoluteFill, { top: image === "cover" ? COVER_OFFSET : topTextHeight }]}
          />
        )}
        <LinearGradient
          colors={
            topTextHeight > 0
              ? [tint, tint, fade(TEXT_SCRIM_ALPHA), fade(0.3), fade(0.08), fade(0)]
              : [fade(0.65), fade(0.48), fade(0.2), fade(0.07), fade(0.02), fade(0)]
          }
          locations={topTextHeight > 0 ? [0, 0.26, 0.62, 0.8, 0.92, 1] : [0, 0.26, 0.55, 0.76, 0.9, 1]}
          style={[styles.layer, { top: 0, height: controlsBottom * 1.5 }]}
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
  const tint = calculateBackdropTint(item.tint);
  const tintStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(tint, { duration: durationsMs.crossfade }),
  }));
  if (!isDark) return <Animated.View style={[styles.rounded, tintStyle]}>{children}</Animated.View>;
  return (
    <View>
      {children}
      <View>
        <Animated.View style={[styles.layer, styles.tail, tintStyle]}>
          <LinearGradient
            colors={[applyAlpha(colors.background, 0), colors.background]}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, overflow: "hidden", justifyContent: "flex-end" },
  content: { paddingBottom: spacing.md },
  wideContent: { width: HERO_TEXT_WIDTH, paddingBottom: spacing.xl },
  layer: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  ramp: { top: spacing.xl - SCRIM_RAMP_HEIGHT, height: SCRIM_RAMP_HEIGHT },
  scrim: { top: spacing.xl, bottom: 0 },
  tail: { top: 0, height: 280 },
  rounded: {
    overflow: "hidden",
    paddingBottom: spacing.sm,
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
});
