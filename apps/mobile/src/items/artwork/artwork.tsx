import type { Item } from "@mantel/contract/items";
import type { ImageSource } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { thumbHashToApproximateAspectRatio } from "thumbhash";
import { useArtworkSource } from "../../media/use-artwork-source";
import { Image } from "../../ui/image";
import { useTheme } from "../../ui/theme";
import { LEFT_TO_RIGHT } from "../../ui/tint";
import { durationsMs, radii } from "../../ui/tokens";
import { ASPECT_RATIOS, hasWideArtwork, KINDS } from "../kinds";
import { MissingArtwork } from "./missing-artwork";

const MAXIMUM_JACKET_ASPECT_RATIO = 0.8;

export type ArtworkItem = Pick<
  Item,
  "id" | "kind" | "title" | "artworkUrl" | "backdropUrl" | "artworkVersion" | "thumbhash"
>;

interface ArtworkProps {
  item: ArtworkItem;
  width: number;
  height: number;
  image?: "artwork" | "backdrop";
  radius?: number;
  style?: StyleProp<ViewStyle>;
  onError?: () => void;
  children?: ReactNode;
}

/** An item's image, requested at its displayed size. Without one, it shows the title and the kind's icon. */
export function Artwork({
  item,
  width,
  height,
  image = "artwork",
  radius = radii.poster,
  style,
  onError,
  children,
}: ArtworkProps): ReactNode {
  const theme = useTheme();
  // A frame that crops an episode's still shows only part of its width.
  const imageWidth = hasWideArtwork(item) ? Math.max(width, height * ASPECT_RATIOS.episode) : width;
  const source = useArtworkSource(item, image, imageWidth);
  const [failedSource, setFailedSource] = useState<ImageSource | null | undefined>(null);
  const thumbhash = image === "artwork" ? item.thumbhash : null;
  const placeholder = useMemo(() => (thumbhash ? { thumbhash } : null), [thumbhash]);
  const backgroundColor = theme.colors.surfaceRaised;
  return (
    <View aria-hidden style={[styles.frame, { width, height, borderRadius: radius, backgroundColor }, style]}>
      {source !== null && source !== failedSource ? (
        <Image
          source={source}
          placeholder={placeholder}
          placeholderContentFit="cover"
          contentFit="cover"
          recyclingKey={item.id}
          cachePolicy="memory-disk"
          transition={durationsMs.imageFade}
          onError={() => {
            setFailedSource(source);
            onError?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <MissingArtwork item={item} width={width} height={height} />
      )}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.outline,
          { borderRadius: radius, borderColor: theme.colors.hairline },
        ]}
      />
      {children}
    </View>
  );
}

/** True for an ebook, and for an audiobook whose cover is a jacket rather than a square sleeve. */
export function hasJacket({ kind, thumbhash }: ArtworkItem): boolean {
  const { isBook, shape } = KINDS[kind];
  if (!isBook || shape !== "square" || !thumbhash) return shape === "book";
  const bytes = Uint8Array.from(atob(thumbhash), (character) => character.charCodeAt(0));
  return thumbHashToApproximateAspectRatio(bytes) < MAXIMUM_JACKET_ASPECT_RATIO;
}

const SPINE_COLORS = [
  "rgba(0,0,0,0.32)",
  "rgba(255,255,255,0.22)",
  "rgba(0,0,0,0.22)",
  "rgba(255,255,255,0.1)",
  "rgba(255,255,255,0)",
] as const;

/** A 2:3 jacket with a spine and a shadow. */
export function BookCover({
  item,
  width,
  onError,
}: Pick<ArtworkProps, "item" | "width" | "onError">): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.jacket, { width, boxShadow: `2px 3px ${width / 12}px ${colors.shadow}` }]}>
      <Artwork
        item={item}
        width={width}
        height={Math.round(width * 1.5)}
        radius={2}
        style={styles.jacket}
        onError={onError}
      >
        <LinearGradient
          colors={SPINE_COLORS}
          locations={[0, 0.25, 0.52, 0.7, 1]}
          {...LEFT_TO_RIGHT}
          style={styles.spine}
        />
      </Artwork>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  outline: { borderWidth: 1 },
  jacket: {
    borderTopLeftRadius: 2,
    borderBottomLeftRadius: 2,
    borderTopRightRadius: 5,
    borderBottomRightRadius: 5,
  },
  spine: { position: "absolute", top: 0, bottom: 0, left: 0, width: "14%" },
});
