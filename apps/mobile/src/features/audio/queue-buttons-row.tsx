import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { QueueEntry } from "../../data/queue-storage";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { IconButton } from "../../ui/button";
import { useFocusManager } from "../../ui/focus/focus-manager";
import { Pressable } from "../../ui/pressable";
import { radii, spacing } from "../../ui/tokens";
import { EntrySummary, useQueuedTrack } from "./queue-row";

const BUTTON_LOOK = { variant: "plain", iconSize: 18, color: "textSecondary" } as const;

/** A row of the queue for a remote, which can neither drag nor swipe. `index` counts the songs that are up next. */
export function QueueButtonsRow({ entry, index }: { entry: QueueEntry; index: number }): ReactNode {
  const engine = useAudioEngine();
  const { key } = entry;
  const { title, artist } = useQueuedTrack(entry);
  const focusManager = useFocusManager();

  function moveEntry(offset: number): void {
    engine.moveQueueEntry(key, offset);
    // A native view loses focus when its parent reorders it.
    focusManager.reassignFocus();
  }

  const buttons = [
    // Disabling the button would take the focus from a song that has just reached the top.
    { label: `Move ${title} up`, icon: ArrowUp, onPress: () => index > 0 && moveEntry(-1) },
    { label: `Move ${title} down`, icon: ArrowDown, onPress: () => moveEntry(1) },
    { label: `Remove ${title}`, icon: Trash2, onPress: () => engine.removeQueueEntry(key) },
  ];
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        label={[title, artist].filter(Boolean).join(", ")}
        focusEffect="highlight"
        focusRadius={radii.still}
        onPress={() => engine.playQueueEntry(key)}
        style={styles.main}
      >
        <EntrySummary entry={entry} artworkSize={40} />
      </Pressable>
      {buttons.map((button, buttonIndex) => (
        <IconButton key={buttonIndex} {...BUTTON_LOOK} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xl,
  },
  main: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.sm },
});
