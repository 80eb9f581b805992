import { useAtomValue } from "jotai";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useMemo, useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import type { QueueEntry } from "../../data/queue-storage";
import { useStoredItem } from "../../data/use-items";
import { formatDuration, formatKindCount, joinMetadataFields } from "../../items/item-text";
import { PlayingMark } from "../../items/playback/playing-mark";
import { bookAtom, currentEntryAtom, isPlayingAtom, queueAtom } from "../../media/audio/audio-state";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { usePlatform } from "../../platform/context";
import { Button, IconButton } from "../../ui/button";
import { useBottomInset, useLayout } from "../../ui/layout";
import { themes } from "../../ui/palettes";
import { CompactText, Footnote, Text } from "../../ui/text";
import { radii, spacing } from "../../ui/tokens";
import { RepeatButton, ShuffleButton } from "./controls";
import { NothingPlaying } from "./nothing-playing";
import { PlayerArtwork } from "./player-artwork";
import { PlayerFrame } from "./player-frame";
import { QueueButtonsRow } from "./queue-buttons-row";
import { EntrySummary, QueueRow } from "./queue-row";

/** The list compares all of its keys on each render, so a long queue is handed over as it is scrolled. */
const PAGE_SIZE = 100;
/** Leaves a shorter movement to scrolling and to a row's swipe. */
const DRAG_ACTIVATION_DISTANCE = 16;
/** The tint ends above the first row, because rows are opaque to hide their swipe action. */
const TINT_HEIGHT = 228;

const getRowKey = ({ key }: QueueEntry): string => `entry-${key}`;

function renderRow({ item, getIndex, isActive, drag }: RenderItemParams<QueueEntry>): ReactNode {
  return <QueueRow entry={item} index={getIndex() ?? 0} isDragged={isActive} onDragStart={drag} />;
}

function CurrentEntryCard({ entry }: { entry: QueueEntry }): ReactNode {
  const engine = useAudioEngine();
  const hasBook = useAtomValue(bookAtom) !== null;
  const isPlaying = useAtomValue(isPlayingAtom) && !hasBook;
  return (
    <View testID="current-entry" style={styles.card}>
      <EntrySummary entry={entry} artworkSize={64}>
        <View style={styles.status}>
          {isPlaying && <PlayingMark size={14} />}
          <CompactText variant="overline" color="textSecondary">
            {isPlaying ? "Now playing" : "Paused"}
          </CompactText>
        </View>
      </EntrySummary>
      <IconButton
        label={isPlaying ? "Pause" : "Play"}
        icon={isPlaying ? Pause : Play}
        iconFilled
        variant="primary"
        onPress={() => (isPlaying ? engine.pause() : engine.playQueueEntry(entry.key))}
      />
    </View>
  );
}

function UpcomingEntries(): ReactNode {
  const engine = useAudioEngine();
  const { haptics, isTelevision } = usePlatform();
  const { entries, currentIndex } = useAtomValue(queueAtom);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const upcomingEntries = useMemo(() => entries.slice(currentIndex + 1), [entries, currentIndex]);
  const rows = useMemo(() => upcomingEntries.slice(0, rowCount), [upcomingEntries, rowCount]);
  const durationMs = upcomingEntries.reduce((sum, entry) => sum + (entry.durationMs ?? 0), 0);
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.fill}>
          <Text role="heading" variant="section">
            Up next
          </Text>
          <Footnote>
            {rows.length > 0
              ? joinMetadataFields(
                  formatKindCount(upcomingEntries.length, "track"),
                  formatDuration(durationMs),
                )
              : "Nothing after this song"}
          </Footnote>
        </View>
        <ShuffleButton />
        <RepeatButton />
      </View>
      {isTelevision ? (
        <FlatList
          data={upcomingEntries}
          keyExtractor={getRowKey}
          renderItem={({ item, index }) => <QueueButtonsRow entry={item} index={index} />}
          windowSize={5}
          contentContainerStyle={{ paddingBottom }}
        />
      ) : (
        <DraggableFlatList
          data={rows}
          extraData={rows}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          activationDistance={DRAG_ACTIVATION_DISTANCE}
          windowSize={5}
          onEndReached={() => setRowCount(rows.length + PAGE_SIZE)}
          onDragBegin={haptics.signalImpact}
          onPlaceholderIndexChange={haptics.signalSelection}
          onDragEnd={({ from, to }) => {
            const entry = rows[from];
            if (entry && to >= 0 && to !== from) engine.moveQueueEntry(entry.key, to - from);
          }}
          containerStyle={styles.fill}
          style={styles.fill}
          contentContainerStyle={{ paddingTop: spacing.sm, paddingBottom }}
        />
      )}
    </>
  );
}

export function QueueScreen(): ReactNode {
  const engine = useAudioEngine();
  const entry = useAtomValue(currentEntryAtom);
  const album = useStoredItem(entry?.albumId);
  const { gutter, isWideLandscape } = useLayout();
  const paddingBottom = useBottomInset() + spacing.sm;
  return (
    <PlayerFrame
      artworkColor={album?.tint}
      tintHeight={isWideLandscape ? undefined : TINT_HEIGHT}
      closeLabel="Close queue"
      title={
        <Text role="heading" variant="button">
          Queue
        </Text>
      }
      action={
        entry && (
          <Button
            variant="text"
            label="Clear"
            accessibilityLabel="Clear queue"
            onPress={() => engine.clearQueue()}
          />
        )
      }
    >
      {entry ? (
        <View
          style={
            isWideLandscape ? [styles.panes, { paddingHorizontal: gutter, paddingBottom }] : styles.column
          }
        >
          <View style={isWideLandscape && styles.currentPane}>
            {isWideLandscape && album && (
              <View style={styles.artwork}>
                <PlayerArtwork item={album} />
              </View>
            )}
            <CurrentEntryCard entry={entry} />
          </View>
          <View style={[styles.fill, isWideLandscape && styles.upcomingPane]}>
            <UpcomingEntries />
          </View>
        </View>
      ) : (
        <NothingPlaying title="Your queue is empty" />
      )}
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: 640 },
  panes: { flex: 1, flexDirection: "row", gap: spacing.xxl, paddingTop: spacing.sm },
  artwork: { flex: 1, marginHorizontal: spacing.xl },
  currentPane: { width: "42%", gap: spacing.sm },
  upcomingPane: {
    overflow: "hidden",
    borderRadius: radii.sheet,
    backgroundColor: themes.dark.colors.background,
  },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.xl,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: themes.dark.colors.surfaceTranslucent,
  },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginBottom: 2 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
});
