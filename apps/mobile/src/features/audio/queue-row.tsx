import type { Item } from "@mantel/contract/items";
import Menu from "lucide-react-native/icons/menu";
import Trash2 from "lucide-react-native/icons/trash-2";
import { memo, useState, type PropsWithChildren, type ReactNode } from "react";
import { Pressable as NativePressable, StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import type { QueueEntry } from "../../data/queue-storage";
import { useItem, useStoredItem } from "../../data/use-items";
import { Artwork } from "../../items/artwork/artwork";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { Icon } from "../../ui/icon";
import { Pressable } from "../../ui/pressable";
import { CompactText } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { useArtworkRenewal } from "./use-artwork-renewal";

const REMOVE_COLOR = "#B3261E";

/** Fetches the track only if the system has purged the cache. */
export function useQueuedTrack({ id }: QueueEntry): Pick<Item, "title" | "artist"> {
  const track = useStoredItem(id);
  useItem(track ? null : id);
  return track ?? { title: "", artist: null };
}

type EntrySummaryProps = PropsWithChildren<{ entry: QueueEntry; artworkSize: number }>;

export function EntrySummary({ entry, artworkSize, children }: EntrySummaryProps): ReactNode {
  const { title, artist } = useQueuedTrack(entry);
  const album = useStoredItem(entry.albumId);
  const renewArtwork = useArtworkRenewal();
  return (
    <>
      {album && (
        <Artwork
          item={album}
          width={artworkSize}
          height={artworkSize}
          radius={radii.album}
          onError={() => renewArtwork(album.id)}
        />
      )}
      <View style={styles.fill}>
        {children}
        <CompactText numberOfLines={1} variant="bodyMedium">
          {title}
        </CompactText>
        <CompactText numberOfLines={1} variant="footnote" color="textSecondary">
          {artist}
        </CompactText>
      </View>
    </>
  );
}

interface QueueRowProps {
  entry: QueueEntry;
  /** Among the songs that are up next. */
  index: number;
  isDragged: boolean;
  onDragStart: () => void;
}

export const QueueRow = memo(function QueueRow({
  entry,
  index,
  isDragged,
  onDragStart,
}: QueueRowProps): ReactNode {
  const engine = useAudioEngine();
  const { title, artist } = useQueuedTrack(entry);
  const { colors } = useTheme();
  const [isSwiped, setIsSwiped] = useState(false);
  const removeEntry = (): void => engine.removeQueueEntry(entry.key);
  const upwardActions = [
    { name: "playNext", label: "Play next", run: () => engine.moveQueueEntry(entry.key, -index) },
    { name: "moveUp", label: "Move up", run: () => engine.moveQueueEntry(entry.key, -1) },
  ];
  const actions = [
    ...(index > 0 ? upwardActions : []),
    { name: "moveDown", label: "Move down", run: () => engine.moveQueueEntry(entry.key, 1) },
    { name: "remove", label: "Remove", run: removeEntry },
  ];
  return (
    <Swipeable
      enabled={!isDragged}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <Pressable role="button" label={`Remove ${title}`} onPress={removeEntry} style={styles.remove}>
          <Icon icon={Trash2} size={18} />
          <CompactText numberOfLines={1} variant="caption" weight="semibold">
            Remove
          </CompactText>
        </Pressable>
      )}
    >
      <View style={[styles.row, { backgroundColor: isDragged ? colors.surfaceRaised : colors.background }]}>
        <Pressable
          role="button"
          label={[title, artist].filter(Boolean).join(", ")}
          focusEffect="highlight"
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
          onPress={isSwiped ? undefined : () => engine.playQueueEntry(entry.key)}
          onLongPress={isSwiped ? undefined : onDragStart}
          style={styles.main}
        >
          <EntrySummary entry={entry} artworkSize={46} />
        </Pressable>
        <NativePressable
          aria-hidden
          focusable={false}
          testID={`drag-handle-${index}`}
          onPressIn={onDragStart}
          style={styles.handle}
        >
          <Icon icon={Menu} color="textSecondary" />
        </NativePressable>
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", height: 62 },
  main: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md, paddingLeft: spacing.xl },
  handle: { width: 64, alignItems: "center", justifyContent: "center" },
  remove: {
    width: 88,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    backgroundColor: REMOVE_COLOR,
  },
});
