import type { Item } from "@mantel/contract/items";
import { Image, type ImageSource } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { thumbHashToApproximateAspectRatio } from "thumbhash";
import { useArtworkSource } from "../../api/artwork";
import { Icon } from "../../ui/icon";
import { Text } from "../../ui/text";
import { ThemeProvider, useTheme } from "../../ui/theme";
import { durationsMs, radii, spacing } from "../../ui/tokens";
import { createSerifStyle } from "../../ui/typography";
import { KIND_APPEARANCES } from "./kinds";

const MINIMUM_TITLED_SIZE = 90;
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
  children,
}: ArtworkProps): ReactNode {
  const theme = useTheme();
  const source = useArtworkSource(item, image, width);
  const [failedSource, setFailedSource] = useState<ImageSource | null>(null);
  const thumbhash = image === "artwork" ? item.thumbhash : null;
  const placeholder = useMemo(() => (thumbhash ? { thumbhash } : null), [thumbhash]);
  const backgroundColor = theme.colors.surfaceRaised;
  return (
    <View aria-hidden style={[styles.frame, { width, height, borderRadius: radius, backgroundColor }, style]}>
      {source && source !== failedSource ? (
        <Image
          source={source}
          placeholder={placeholder}
          placeholderContentFit="cover"
          contentFit="cover"
          recyclingKey={item.id}
          cachePolicy="memory-disk"
          transition={durationsMs.imageFade}
          onError={() => setFailedSource(source)}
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

/** Stands in for a missing poster with the item's dimmed backdrop, such as a frame of its video. */
function MissingArtwork({ item, width, height }: Pick<ArtworkProps, "item" | "width" | "height">): ReactNode {
  const size = Math.min(width, height);
  const backdrop = useArtworkSource(item, "backdrop", width);
  if (!backdrop) return <TitlePlate item={item} size={size} />;
  return (
    <ThemeProvider name="artwork">
      <TitlePlate item={item} size={size}>
        <Image
          source={backdrop}
          recyclingKey={item.id}
          cachePolicy="memory-disk"
          blurRadius={6}
          transition={durationsMs.imageFade}
          style={[StyleSheet.absoluteFill, styles.dimmed]}
        />
      </TitlePlate>
    </ThemeProvider>
  );
}

function TitlePlate({
  item,
  size,
  children,
}: {
  item: ArtworkItem;
  size: number;
  children?: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const fontSize = Math.min(26, size * 0.16);
  return (
    <LinearGradient colors={[colors.surfaceRaised, colors.surface]} style={styles.missing}>
      {children}
      <Icon
        icon={KIND_APPEARANCES[item.kind].icon}
        size={Math.min(22, size / 2)}
        color="textTertiary"
        strokeWidth={1.6}
      />
      {size >= MINIMUM_TITLED_SIZE && (
        <Text
          allowFontScaling={false}
          numberOfLines={3}
          align="center"
          color="textSecondary"
          style={[styles.missingTitle, createSerifStyle(fontSize, fontSize * 1.2)]}
        >
          {item.title}
        </Text>
      )}
    </LinearGradient>
  );
}

/** True for an ebook, and for an audiobook whose cover is a jacket rather than a square sleeve. */
export function hasJacket({ kind, thumbhash }: ArtworkItem): boolean {
  if (kind !== "audiobook" || !thumbhash) return kind === "ebook";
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
export function BookCover({ item, width }: { item: ArtworkItem; width: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.jacket, { width, boxShadow: `2px 3px ${width / 12}px ${colors.shadow}` }]}>
      <Artwork item={item} width={width} height={Math.round(width * 1.5)} radius={2} style={styles.jacket}>
        <LinearGradient
          colors={SPINE_COLORS}
          locations={[0, 0.25, 0.52, 0.7, 1]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.spine}
        />
      </Artwork>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },

  outline: { borderWidth: 1 },
  missing: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  dimmed: { opacity: 0.3 },
  missingTitle: { alignSelf: "stretch", paddingHorizontal: spacing.md },
  jacket: {
    borderTopLeftRadius: 2,
    borderBottomLeftRadius: 2,
    borderTopRightRadius: 5,
    borderBottomRightRadius: 5,
  },
  spine: { position: "absolute", top: 0, bottom: 0, left: 0, width: "14%" },
});
