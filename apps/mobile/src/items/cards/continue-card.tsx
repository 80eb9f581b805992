import type { Item } from "@mantel/contract/items";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsUnavailable } from "../../data/downloads/use-downloads";
import { useItem } from "../../data/use-items";
import { Icon } from "../../ui/icon";
import { themes } from "../../ui/palettes";
import { ProgressBar } from "../../ui/progress-bar";
import { Text } from "../../ui/text";
import { ThemeProvider } from "../../ui/theme";
import { calculateCardGradient } from "../../ui/tint";
import { radii, spacing } from "../../ui/tokens";
import { useStartItem } from "../actions/start-item";
import { Artwork, BookCover, hasJacket } from "../artwork/artwork";
import { ProgressOverlay } from "../artwork/artwork-overlays";
import { calculateChapterProgress } from "../chapter-progress";
import { useItemNavigation } from "../item-navigation";
import { formatEpisodeCode, formatRemaining, getProgressFraction, joinMetadataFields } from "../item-text";
import { ASPECT_RATIOS, hasWideArtwork, KINDS } from "../kinds";
import { useRefusedPosition } from "../playback/refused-position";
import { Card } from "./card";

const COVER_INSET = 9;

/** The landscape image that shows `item`, if it has one. */
export function getLandscapeImage(item: Item): "artwork" | "backdrop" | null {
  if (hasWideArtwork(item) && item.artworkUrl) return "artwork";
  return item.backdropUrl ? "backdrop" : null;
}

/** A 16:9 card that says what is left. A press resumes the item; a long press offers its details. */
export function ContinueCard({ item, width }: { item: Item; width: number }): ReactNode {
  const { openItemActions } = useItemNavigation();
  const hasRefusal = useRefusedPosition(item) !== null;
  const startItem = useStartItem();
  const height = Math.round(width / ASPECT_RATIOS.wide);
  const image = getLandscapeImage(item);
  return (
    <Card
      title={(item.kind === "episode" && item.seriesTitle) || item.title}
      subtitle={joinMetadataFields(formatEpisodeCode(item), formatRemaining(item) ?? item.title)}
      width={width}
      hasRefusal={hasRefusal}
      isUnavailable={useIsUnavailable(item.id)}
      keepsSubtitle
      radius={radii.still}
      onPress={() => startItem(item)}
      onLongPress={() => openItemActions(item)}
    >
      {image ? (
        <Artwork item={item} image={image} width={width} height={height} radius={radii.still}>
          <ProgressOverlay item={item} />
        </Artwork>
      ) : (
        <CoverOnTint item={item} height={height} />
      )}
    </Card>
  );
}

function CoverOnTint({ item, height }: { item: Item; height: number }): ReactNode {
  const fraction = getProgressFraction(item);
  const coverHeight = height - 2 * COVER_INSET;
  const coverWidth = Math.round(coverHeight * ASPECT_RATIOS.book);
  // A shared pair shows its chapters, which only the detail has.
  const { data: detail } = useItem(item.linkMode === "shared" ? item.id : null, { isRevalidated: false });
  const chapters = detail && calculateChapterProgress({ ...detail, progress: item.progress });
  const kinds = item.linkMode === "shared" ? (["ebook", "audiobook"] as const) : [item.kind];
  return (
    <ThemeProvider name="artwork">
      <LinearGradient
        aria-hidden
        colors={calculateCardGradient(item.tint)}
        style={[styles.panel, { height }]}
      >
        {item.artworkUrl && (
          <View style={styles.cover}>
            {hasJacket(item) ? (
              <BookCover item={item} width={coverWidth} />
            ) : (
              <Artwork
                item={item}
                width={coverWidth}
                height={KINDS[item.kind].shape === "square" ? coverWidth : coverHeight}
                radius={3}
              />
            )}
          </View>
        )}
        <View style={styles.details}>
          <View style={styles.icons}>
            {kinds.map((kind) => (
              <Icon key={kind} icon={KINDS[kind].icon} size={14} color="textSecondary" />
            ))}
          </View>
          <Text variant="cardTitle" numberOfLines={2} allowFontScaling={false} style={styles.title}>
            {chapters?.currentChapter?.title ?? item.title}
          </Text>
          {fraction !== null && (
            <ProgressBar fraction={fraction} boundaries={chapters?.boundaries} height={3} gap={1} />
          )}
        </View>
      </LinearGradient>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    gap: 10,
    padding: COVER_INSET - 1,
    paddingLeft: COVER_INSET,
    borderWidth: 1,
    borderColor: themes.dark.colors.hairline,
    borderRadius: radii.still,
  },
  cover: { justifyContent: "center" },
  details: { flex: 1, justifyContent: "space-between", paddingTop: 2 },
  icons: { flexDirection: "row", gap: spacing.xs + 2 },
  title: { fontSize: 17, lineHeight: 19 },
});
