import type { Item } from "@mantel/contract/items";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Shuffle from "lucide-react-native/icons/shuffle";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsUnavailable } from "../../data/downloads/use-downloads";
import { useDoneAction } from "../../items/actions/done-action";
import { AddToQueueButton } from "../../items/actions/queue-actions";
import { getStartButton, useStartItem } from "../../items/actions/start-item";
import { DownloadButton } from "../../items/downloads/download-button";
import { UnavailableNote } from "../../items/downloads/offline-marks";
import { openAddToCollection } from "../../items/item-navigation";
import { formatRemaining, getResumeFraction } from "../../items/item-text";
import { Button, IconButton } from "../../ui/button";
import { useIsCompactLayout } from "../../ui/layout";
import { ProgressBar } from "../../ui/progress-bar";
import { Footnote } from "../../ui/text";
import { spacing } from "../../ui/tokens";
import { ActionRow } from "./detail-frame";

/** Play, Read or Listen; for an item in progress, Resume and Start over. */
export function StartActions({ item, versionId }: { item: Item; versionId?: string }): ReactNode {
  const startItem = useStartItem();
  const isUnavailable = useIsUnavailable(item.id);
  return (
    <ActionRow>
      <Button
        {...getStartButton(item)}
        variant={isUnavailable ? "secondary" : "primary"}
        onPress={() => startItem(item, { versionId })}
        fillsRow
      />
      {getResumeFraction(item) !== null && (
        <IconButton
          label="Start over"
          icon={RotateCcw}
          size={50}
          onPress={() => startItem(item, { versionId, fromStart: true })}
        />
      )}
      <DownloadButton item={item} versionId={versionId} size={50} />
      {isUnavailable && <UnavailableNote />}
    </ActionRow>
  );
}

export function MusicActions({ item }: { item: Item }): ReactNode {
  const startItem = useStartItem();
  const isUnavailable = useIsUnavailable(item.id);
  const isCompactLayout = useIsCompactLayout();
  const shuffleAction = {
    label: "Shuffle",
    icon: Shuffle,
    onPress: () => startItem(item, { shuffle: true }),
  };
  return (
    <ActionRow>
      <Button
        {...getStartButton(item)}
        variant={isUnavailable ? "secondary" : "primary"}
        onPress={() => startItem(item)}
        fillsRow
      />
      {isCompactLayout ? (
        <IconButton {...shuffleAction} size={50} />
      ) : (
        <Button {...shuffleAction} variant="secondary" fillsRow />
      )}
      <AddToQueueButton item={item} />
      <DownloadButton item={item} size={50} />
      {isUnavailable && <UnavailableNote />}
    </ActionRow>
  );
}

/** The row of quieter actions on a movie, an episode or a book. */
export function SecondaryActions({ item }: { item: Item }): ReactNode {
  const getDoneAction = useDoneAction();
  return (
    <ActionRow>
      <Button {...getDoneAction(item)} variant="secondary" size="medium" style={styles.grow} />
      <Button
        label="Add to collection"
        icon={Plus}
        variant="secondary"
        size="medium"
        onPress={() => openAddToCollection(item)}
        style={styles.grow}
      />
    </ActionRow>
  );
}

export function RemainingBar({ item }: { item: Item }): ReactNode {
  const fraction = getResumeFraction(item);
  if (fraction === null) return null;
  return (
    <View style={styles.remaining}>
      <ProgressBar fraction={fraction} style={styles.fill} />
      <Footnote>{formatRemaining(item, fraction)}</Footnote>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  remaining: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
