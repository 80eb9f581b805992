import type { Item } from "@mantel/contract/items";
import type { ImageSource } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useArtworkSource } from "../../media/use-artwork-source";
import { Image } from "../../ui/image";
import { useLayout } from "../../ui/layout";
import { applyAlpha, calculateBackdropTint, LEFT_TO_RIGHT } from "../../ui/tint";
import { durationsMs } from "../../ui/tokens";
import { hasWideArtwork } from "../kinds";

/** The width of the text that stands beside a backdrop's subject. */
export const HERO_TEXT_WIDTH = 420;
const SCRIM_RAMP_WIDTH = 220;
const COVER_POSITION = { left: "50%", top: "62%" } as const;

/** `cover` is the item's artwork without its top, where a cover's title usually is. Null draws the tint alone. */
export type HeroImage = "artwork" | "cover" | "backdrop" | null;

export function useHeroSource(
  item: Item,
  image: HeroImage,
  displayWidth: number,
): ImageSource | null | undefined {
  return useArtworkSource(image && item, image === "backdrop" ? "backdrop" : "artwork", displayWidth);
}

interface SideBackdropProps {
  item: Item;
  image: HeroImage;
}

/** Fills its parent with artwork that fades into its tint to the left, behind the text, and to the bottom. */
export function SideBackdrop({ item, image }: SideBackdropProps): ReactNode {
  const { width, gutter } = useLayout();
  const source = useHeroSource(item, image, width);
  const tint = calculateBackdropTint(item.tint);
  const fade = (alpha: number): string => applyAlpha(tint, alpha);
  const isSquare = image === "artwork" && !hasWideArtwork(item);
  return (
    <View aria-hidden style={[styles.layer, { backgroundColor: tint }]}>
      <View style={isSquare ? styles.square : styles.layer}>
        <Image
          source={source}
          contentFit="cover"
          contentPosition={image === "cover" ? COVER_POSITION : "center"}
          cachePolicy="memory-disk"
          transition={durationsMs.crossfade}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={
            isSquare
              ? [tint, fade(0.6), fade(0.22), fade(0.05), fade(0)]
              : [fade(0.94), fade(0.72), fade(0.38), fade(0.1), fade(0)]
          }
          locations={isSquare ? [0, 0.2, 0.45, 0.75, 1] : [0, 0.67, 0.79, 0.91, 1]}
          {...LEFT_TO_RIGHT}
          style={[styles.scrim, { width: isSquare ? "50%" : gutter + HERO_TEXT_WIDTH + SCRIM_RAMP_WIDTH }]}
        />
      </View>
      <LinearGradient
        colors={[fade(0.3), fade(0), fade(0), fade(0.2), fade(0.65), tint]}
        locations={[0, 0.18, 0.58, 0.74, 0.88, 1]}
        style={styles.layer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  square: { alignSelf: "flex-end", height: "100%", aspectRatio: 1 },
  scrim: { height: "100%" },
});
