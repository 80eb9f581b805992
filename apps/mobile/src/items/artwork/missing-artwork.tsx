import type { Item } from "@mantel/contract/items";
import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useArtworkSource } from "../../media/use-artwork-source";
import { Icon } from "../../ui/icon";
import { Image } from "../../ui/image";
import { Text } from "../../ui/text";
import { ThemeProvider, useTheme } from "../../ui/theme";
import { durationsMs, spacing } from "../../ui/tokens";
import { createSerifStyle } from "../../ui/typography";
import { hasWideArtwork, KINDS } from "../kinds";

const MINIMUM_TITLED_SIZE = 90;

interface MissingArtworkProps {
  item: Pick<Item, "id" | "kind" | "title" | "artworkUrl" | "backdropUrl" | "artworkVersion">;
  width: number;
  height: number;
}

/** Stands in for a missing poster with the item's dimmed backdrop, such as a frame of its video. */
export function MissingArtwork(props: MissingArtworkProps): ReactNode {
  const { item, width } = props;
  const backdrop = useArtworkSource(item, "backdrop", width);
  if (!backdrop) return <ArtworkPlaceholder {...props} />;
  return (
    <ThemeProvider name="artwork">
      <ArtworkPlaceholder {...props}>
        <Image
          source={backdrop}
          recyclingKey={item.id}
          cachePolicy="memory-disk"
          blurRadius={6}
          transition={durationsMs.imageFade}
          style={[StyleSheet.absoluteFill, styles.dimmed]}
        />
      </ArtworkPlaceholder>
    </ThemeProvider>
  );
}

function ArtworkPlaceholder({
  item,
  width,
  height,
  children,
}: PropsWithChildren<MissingArtworkProps>): ReactNode {
  const size = Math.min(width, height);
  const { colors } = useTheme();
  // An episode's still has a play button in its centre, and its title beside it.
  const hasTitle = size >= MINIMUM_TITLED_SIZE && !hasWideArtwork(item);
  const fontSize = Math.min(26, size * 0.16);
  return (
    <LinearGradient colors={[colors.surfaceRaised, colors.surface]} style={styles.missing}>
      {children}
      <Icon
        icon={KINDS[item.kind].icon}
        size={Math.min(22, size / 2)}
        color="textTertiary"
        strokeWidth={1.6}
      />
      {hasTitle && (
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

const styles = StyleSheet.create({
  missing: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  dimmed: { opacity: 0.3 },
  missingTitle: { alignSelf: "stretch", paddingHorizontal: spacing.md },
});
