import { useAtomValue } from "jotai";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useItem } from "../../data/use-items";
import { useItemNavigation } from "../../items/item-navigation";
import { joinMetadataFields } from "../../items/item-text";
import { PositionNotice } from "../../items/playback/position-notice";
import { bookAtom, chapterAtom, nowPlayingAtom, type NowPlaying } from "../../media/audio/audio-state";
import { IconButton } from "../../ui/button";
import { useBottomInset, useIsCompactLayout, useLayout } from "../../ui/layout";
import { CompactText, Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";
import { AudioScrubber, StreamBadge } from "./audio-scrubber";
import { TransportControls } from "./controls";
import { NothingPlaying } from "./nothing-playing";
import { PlayerArtwork } from "./player-artwork";
import { PlayerFrame } from "./player-frame";
import { PlayerOptions } from "./player-options";
import { ReadFromHere } from "./read-from-here";

const MAXIMUM_COLUMN_WIDTH = 520;

function MoreButton({ itemId }: { itemId: string }): ReactNode {
  const item = useItem(itemId).data;
  const { openItemActions } = useItemNavigation();
  return (
    <IconButton
      label="More actions"
      icon={Ellipsis}
      variant="plain"
      onPress={() => item && openItemActions(item, "detail")}
    />
  );
}

function PlayerTitles({ nowPlaying }: { nowPlaying: NowPlaying }): ReactNode {
  const chapterCount = useAtomValue(bookAtom)?.chapters.length ?? 0;
  const chapter = useAtomValue(chapterAtom);
  const isCompactLayout = useIsCompactLayout();
  const { hasLargeText } = useLayout();
  const chapterNumber = chapter && chapterCount > 1 && `Chapter ${chapter.index + 1} of ${chapterCount}`;
  return (
    <View>
      <Text role="heading" variant="title" numberOfLines={2}>
        {nowPlaying.title}
      </Text>
      <View style={styles.byline}>
        <Text color="textSecondary" numberOfLines={hasLargeText ? 2 : 1} style={styles.fill}>
          {joinMetadataFields(chapterNumber, nowPlaying.artist)}
        </Text>
        {nowPlaying.isBook && !isCompactLayout && <StreamBadge />}
      </View>
    </View>
  );
}

export function AudioPlayerScreen(): ReactNode {
  const nowPlaying = useAtomValue(nowPlayingAtom);
  const book = useAtomValue(bookAtom);
  const { formFactor, height, isWideLandscape } = useLayout();
  const isShort = height < 700;
  const paddingBottom = useBottomInset() + (isShort ? spacing.md : spacing.xl);
  if (!nowPlaying) {
    return (
      <PlayerFrame artworkColor={null} closeLabel="Close player">
        <NothingPlaying title="Nothing is playing" />
      </PlayerFrame>
    );
  }
  const controls = (
    <>
      <View>
        <PlayerTitles nowPlaying={nowPlaying} />
        <AudioScrubber nowPlaying={nowPlaying} />
      </View>
      <TransportControls isBook={nowPlaying.isBook} />
      {book && <ReadFromHere audiobook={book.item} />}
      <PlayerOptions />
      {book && <PositionNotice item={book.item} handle={book.progress} style={styles.notice} />}
    </>
  );
  const title = (
    <>
      <CompactText variant="overline" color="textSecondary">
        {book ? "Audiobook" : "Playing from"}
      </CompactText>
      <CompactText variant="label" weight="semibold" numberOfLines={1}>
        {nowPlaying.source.title}
      </CompactText>
    </>
  );
  return (
    <PlayerFrame
      artworkColor={nowPlaying.source.tint}
      closeLabel="Close player"
      title={title}
      action={<MoreButton itemId={nowPlaying.itemId} />}
    >
      {isWideLandscape ? (
        <View style={[styles.sideBySide, { paddingBottom }, !isShort && styles.spacious]}>
          <PlayerArtwork item={nowPlaying.source} />
          <View style={styles.controlsColumn}>{controls}</View>
        </View>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.column,
            formFactor === "tablet" && styles.tabletColumn,
            { paddingBottom, gap: isShort ? spacing.sm : spacing.xl },
          ]}
        >
          <PlayerArtwork item={nowPlaying.source} />
          {controls}
        </ScrollView>
      )}
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: MAXIMUM_COLUMN_WIDTH,
    paddingHorizontal: spacing.xxl,
  },
  tabletColumn: { maxWidth: 640, marginBottom: spacing.huge },
  sideBySide: { flex: 1, flexDirection: "row", gap: 56, paddingHorizontal: 72 },
  spacious: { marginTop: spacing.xxl, marginBottom: spacing.huge },
  controlsColumn: { width: 420, justifyContent: "center", gap: spacing.xl },
  byline: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  notice: { position: "absolute", top: spacing.sm },
});
