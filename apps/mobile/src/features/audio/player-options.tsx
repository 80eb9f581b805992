import { router } from "expo-router";
import { useAtomValue } from "jotai";
import List from "lucide-react-native/icons/list";
import ListMusic from "lucide-react-native/icons/list-music";
import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "../../ui/button";
import { useLayout } from "../../ui/layout";
import { spacing } from "../../ui/tokens";
import { formatTimecode } from "../progress/format-position";
import { bookAtom, nowPlayingAtom, positionMsAtom, sleepTimerAtom, speedAtom } from "./audio-state";
import { formatSpeed } from "./audio-text";
import { RepeatButton } from "./controls";
import type { SleepTimer } from "./sleep-timer";

/** Below this, a book's four options fit on one line only without the icon of Chapters. */
const NARROW_WIDTH = 360;
const PILL_PROPS = { variant: "secondary", size: "medium" } as const;
const openSleepTimer = (): void => router.push("/sleep-timer");

function SleepCountdown({ timer }: { timer: SleepTimer }): ReactNode {
  const positionMs = useAtomValue(positionMsAtom);
  const endMs = useAtomValue(nowPlayingAtom)?.endMs ?? 0;
  const speed = useAtomValue(speedAtom);
  const label = formatTimecode(
    timer.type === "deadline" ? timer.deadlineMs - Date.now() : (endMs - positionMs) / speed,
  );
  return (
    <Button
      size="medium"
      icon={Moon}
      label={label}
      accessibilityLabel={`Sleep timer: ${label} left`}
      onPress={openSleepTimer}
    />
  );
}

/** The player's last row: speed, the sleep timer, a book's repeat, and chapters or queue. */
export function PlayerOptions(): ReactNode {
  const speed = formatSpeed(useAtomValue(speedAtom));
  const book = useAtomValue(bookAtom);
  const sleepTimer = useAtomValue(sleepTimerAtom);
  const isNarrow = useLayout().width < NARROW_WIDTH;
  return (
    <View style={styles.row}>
      <Button
        {...PILL_PROPS}
        label={speed}
        accessibilityLabel={`Speed: ${speed}`}
        onPress={() => router.push("/audio-speed")}
      />
      {sleepTimer ? (
        <SleepCountdown timer={sleepTimer} />
      ) : (
        <IconButton label="Sleep timer" icon={Moon} iconSize={18} onPress={openSleepTimer} />
      )}
      {book && <RepeatButton isBook />}
      <View style={styles.list}>
        {!book && (
          <Button {...PILL_PROPS} label="Queue" icon={ListMusic} onPress={() => router.push("/queue")} />
        )}
        {book && book.chapters.length > 1 && (
          <Button
            {...PILL_PROPS}
            label="Chapters"
            icon={isNarrow ? undefined : List}
            onPress={() => router.push("/audio-chapters")}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  list: { flexGrow: 1, alignItems: "flex-end" },
});
