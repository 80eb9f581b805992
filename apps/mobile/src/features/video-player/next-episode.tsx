import type { Item } from "@mantel/contract/items";
import { router } from "expo-router";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SkipForward from "lucide-react-native/icons/skip-forward";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { getStartButton, useItemWithCredits } from "../../items/actions/start-item";
import { Artwork } from "../../items/artwork/artwork";
import { formatEpisodeCode, formatLength, joinMetadataFields } from "../../items/item-text";
import { PositionNotice } from "../../items/playback/position-notice";
import { usePositionValue, useVideo } from "../../media/video/use-video";
import { Button } from "../../ui/button";
import { useLayout } from "../../ui/layout";
import { Text } from "../../ui/text";
import { radii, spacing } from "../../ui/tokens";
import { CloseButtonLayer } from "./player-frame";

const CREDITS_DURATION_MS = 30_000;
/** Leaving within this share of the end still completes the episode. */
const CREDITS_FRACTION = 0.04;
/** Below this, the full label would reach the skip button. */
const NARROW_WIDTH = 700;

/** Keeps the route, so that the phone stays in landscape and Back still leaves the player. */
function playEpisode({ id }: Item): void {
  router.setParams({ id, versionId: undefined, fromStart: undefined });
}

/** Appears during the closing credits. */
export function NextEpisodeButton(): ReactNode {
  const { item, durationMs } = useVideo();
  const { nextItem } = item;
  const { width } = useLayout();
  const creditsStartMs = durationMs - Math.min(CREDITS_DURATION_MS, durationMs * CREDITS_FRACTION);
  if (!usePositionValue((positionMs) => positionMs > creditsStartMs) || !nextItem) return null;
  return (
    <Button
      label={width < NARROW_WIDTH ? "Next" : "Next episode"}
      accessibilityLabel="Next episode"
      icon={SkipForward}
      iconFilled
      size="medium"
      onPress={() => playEpisode(nextItem)}
      style={styles.button}
    />
  );
}

export function UpNext({ nextItem }: { nextItem: Item }): ReactNode {
  const { item, playback } = useVideo();
  const startButton = getStartButton(useItemWithCredits(nextItem));
  const { width, isWideLandscape } = useLayout();
  const stillWidth = Math.round(width * (isWideLandscape ? 0.42 : 0.34));
  return (
    <>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <Artwork item={nextItem} width={stillWidth} height={(stillWidth * 9) / 16} radius={radii.card} />
        <View style={styles.texts}>
          <Text variant="overline" color="accent">
            {joinMetadataFields("Up next", formatEpisodeCode(nextItem), formatLength(nextItem))}
          </Text>
          <Text role="heading" variant={isWideLandscape ? "displayLarge" : "title"} numberOfLines={2}>
            {nextItem.title}
          </Text>
          {nextItem.overview ? (
            <Text variant={isWideLandscape ? "body" : "footnote"} color="textSecondary" numberOfLines={2}>
              {nextItem.overview}
            </Text>
          ) : null}
          <View style={styles.actions}>
            <Button
              {...startButton}
              accessibilityLabel={`${startButton.label} next episode`}
              size="medium"
              onPress={() => playEpisode(nextItem)}
            />
            <Button
              label="Watch again"
              icon={RotateCcw}
              variant="secondary"
              size="medium"
              onPress={() => playback.togglePlayback()}
            />
          </View>
        </View>
      </ScrollView>
      <PositionNotice item={item} handle={playback.progress} style={styles.notice} />
      <CloseButtonLayer />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-end", marginBottom: spacing.sm },
  scrim: { position: "absolute", inset: 0, backgroundColor: "rgba(12,11,13,0.92)" },
  content: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxl,
    padding: spacing.xxxl,
  },
  notice: { position: "absolute", top: spacing.xl },
  texts: { flexShrink: 1, maxWidth: 400, gap: 6 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.sm },
});
