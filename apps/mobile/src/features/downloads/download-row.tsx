import type { Item } from "@mantel/contract/items";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DownloadEntry } from "../../data/downloads/download-index";
import { sumFileBytes } from "../../data/downloads/download-run";
import { useDownloadStore } from "../../data/downloads/use-downloads";
import { isVideoKind } from "../../data/playback-preferences";
import { useStoredItem } from "../../data/use-items";
import { ItemThumbnail } from "../../items/cards/item-row";
import { DownloadButton } from "../../items/downloads/download-button";
import { openDownloadActions } from "../../items/downloads/download-navigation";
import { useDownloadStatus } from "../../items/downloads/download-status";
import { describeStatus, formatSize, STATUS_COLORS } from "../../items/downloads/download-text";
import { openItem } from "../../items/item-navigation";
import {
  formatEpisodeCode,
  formatKindCount,
  formatLength,
  formatRemaining,
  joinMetadataFields,
} from "../../items/item-text";
import { IconButton } from "../../ui/button";
import { Icon } from "../../ui/icon";
import { useLayout } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { Footnote, Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";

/** "Imogen Sayle · 3 h 5 min left", or for a series "3 episodes". */
function describeContent(item: Item, entries: DownloadEntry[]): string {
  const [entry] = entries;
  if (!entry) return "";
  const countText = entry.itemId !== item.id && formatKindCount(entries.length, entry.kind);
  const qualityText = isVideoKind(entry.kind) && entry.quality !== "original" && entry.quality;
  return joinMetadataFields(
    item.artist ?? item.author,
    qualityText,
    countText || (formatRemaining(item) ?? formatLength(item)),
  );
}

function StatusText({ item }: { item: Item }): ReactNode {
  const status = useDownloadStatus(item.id);
  return (
    <Text variant="footnote" color={STATUS_COLORS[status.type]}>
      {joinMetadataFields(formatEpisodeCode(item), describeStatus(status))}
    </Text>
  );
}

interface DownloadItemRowProps {
  itemId: string;
  entries: DownloadEntry[];
  isComplete: boolean;
  isEditing: boolean;
}

export function DownloadItemRow({ itemId, entries, isComplete, isEditing }: DownloadItemRowProps): ReactNode {
  const downloads = useDownloadStore();
  const { gutter, hasLargeText } = useLayout();
  const storedItem = useStoredItem(itemId);
  // A song's album is fetched when the song's turn comes.
  const item = useStoredItem(storedItem ? itemId : entries[0]?.itemId);
  if (!item) return null;
  const title = joinMetadataFields(
    item.seriesId && item.seriesTitle,
    storedItem ? item.title : item.albumTitle,
  );
  const sizeText = formatSize(sumFileBytes(entries));
  const contentText = describeContent(item, entries);
  return (
    <View style={[styles.row, { paddingHorizontal: gutter }]}>
      <Pressable
        role="button"
        label={[title, isComplete && contentText, isComplete && sizeText].filter(Boolean).join(", ")}
        onPress={() => (isComplete ? openItem(item) : openDownloadActions(itemId))}
        onLongPress={() => openDownloadActions(itemId)}
        style={styles.main}
      >
        <ItemThumbnail item={item} />
        <View style={styles.texts}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {title}
          </Text>
          {isComplete ? (
            <Footnote>{joinMetadataFields(contentText, hasLargeText && sizeText)}</Footnote>
          ) : (
            <StatusText item={item} />
          )}
        </View>
        {isComplete && !hasLargeText && <Footnote tabular>{sizeText}</Footnote>}
        {isComplete && !isEditing && <Icon icon={ChevronRight} size={17} color="textTertiary" />}
      </Pressable>
      {isEditing && (
        <IconButton
          label={`Remove the download of ${title}`}
          icon={Trash}
          variant="danger"
          onPress={() => void downloads.discard(entries.map((entry) => entry.itemId))}
        />
      )}
      {!isEditing && !isComplete && <DownloadButton item={item} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  main: { flex: 1, flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: 6 },
  texts: { flex: 1 },
  button: { marginRight: -spacing.sm },
});
