import type { Item } from "@mantel/contract/items";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsUnavailable } from "../../data/downloads/use-downloads";
import { useStartItem } from "../../items/actions/start-item";
import { Artwork } from "../../items/artwork/artwork";
import { ProgressOverlay } from "../../items/artwork/artwork-overlays";
import { DownloadButton } from "../../items/downloads/download-button";
import { useDownloadStatus } from "../../items/downloads/download-status";
import { describeStatus, STATUS_COLORS } from "../../items/downloads/download-text";
import { UNAVAILABLE_STYLE } from "../../items/downloads/unavailable-style";
import { openItem, useItemNavigation } from "../../items/item-navigation";
import { formatLength, formatRemaining, isCompleted, joinMetadataFields } from "../../items/item-text";
import { ASPECT_RATIOS } from "../../items/kinds";
import { Icon } from "../../ui/icon";
import { useIsCompactLayout, useLayout } from "../../ui/layout";
import { themes } from "../../ui/palettes";
import { Pressable } from "../../ui/pressable";
import { Caption, Text } from "../../ui/text";
import { ThemeProvider } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";

const COMPACT_STILL_WIDTH = 100;

/** Leaves the texts their room between the still and the download button. */
export function useStillWidth(): number {
  const { cardWidths, formFactor } = useLayout();
  return useIsCompactLayout() && formFactor === "phone" ? COMPACT_STILL_WIDTH : cardWidths.episode;
}

/** "3. Midwinter". The title of an unnamed episode already has its number. */
function formatNumberedTitle({ title, episodeNumber }: Item): string {
  return episodeNumber === null || title === `Episode ${episodeNumber}`
    ? title
    : `${episodeNumber}. ${title}`;
}

/** The still plays the episode; the text opens its details. */
export function EpisodeRow({ episode, isNext }: { episode: Item; isNext?: boolean }): ReactNode {
  const { gutter } = useLayout();
  const stillWidth = useStillWidth();
  const { openItemActions } = useItemNavigation();
  const startItem = useStartItem();
  const title = formatNumberedTitle(episode);
  const remaining = formatRemaining(episode);
  const status = remaining ?? joinMetadataFields(isNext && "Next up", formatLength(episode));
  const download = useDownloadStatus(episode.id);
  const isUnavailable = useIsUnavailable(episode.id);
  const onLongPress = (): void => openItemActions(episode);
  return (
    <View style={[styles.row, { paddingHorizontal: gutter }]}>
      <Pressable
        role="button"
        label={`Play ${title}`}
        onPress={() => startItem(episode)}
        onLongPress={onLongPress}
      >
        <Artwork
          item={episode}
          width={stillWidth}
          height={Math.round(stillWidth / ASPECT_RATIOS.episode)}
          style={isUnavailable && UNAVAILABLE_STYLE}
        >
          <ProgressOverlay item={episode} />
          <ThemeProvider name="artwork">
            <View style={styles.playOverlay}>
              <View style={[styles.playDisc, !episode.artworkUrl && styles.opaqueDisc]}>
                <Icon icon={Play} size={12} filled />
              </View>
            </View>
          </ThemeProvider>
        </Artwork>
      </Pressable>
      <Pressable
        role="button"
        label={[title, status, isCompleted(episode) && "Watched"].filter(Boolean).join(", ")}
        focusEffect="highlight"
        onPress={() => openItem(episode)}
        onLongPress={onLongPress}
        style={styles.texts}
      >
        <Text
          variant="bodyMedium"
          weight="semibold"
          color={isUnavailable ? "textTertiary" : "text"}
          numberOfLines={2}
        >
          {title}
        </Text>
        <Text variant="caption" color={remaining || isNext ? "accent" : "textSecondary"}>
          {status}
        </Text>
        {download.type === "none" ? (
          <Caption numberOfLines={2} style={styles.overview}>
            {episode.overview}
          </Caption>
        ) : (
          <Text
            variant="caption"
            weight="medium"
            color={STATUS_COLORS[download.type]}
            style={styles.overview}
          >
            {describeStatus(download)}
          </Text>
        )}
      </Pressable>
      <DownloadButton item={episode} style={styles.download} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md, paddingVertical: 7 },
  texts: { flex: 1, alignSelf: "stretch" },
  download: { alignSelf: "center", marginLeft: -spacing.sm, marginRight: -spacing.sm },
  overview: { marginTop: spacing.xs },
  playOverlay: {
    position: "absolute",
    width: "100%",
    height: "100%",
    alignItems: "center",
    justifyContent: "center",
  },
  playDisc: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: "rgba(12,11,13,0.55)",
  },
  /** Hides the icon of a missing still. */
  opaqueDisc: { backgroundColor: themes.dark.colors.surfaceRaised },
});
