import { router } from "expo-router";
import { useAtomValue } from "jotai";
import List from "lucide-react-native/icons/list";
import ListMusic from "lucide-react-native/icons/list-music";
import Moon from "lucide-react-native/icons/moon";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatTimecode } from "../../items/format-position";
import { formatSpeed } from "../../items/playback/audio-text";
import { bookAtom, remainingMsAtom, sleepTimerAtom, speedAtom } from "../../media/audio/audio-state";
import type { SleepTimer } from "../../media/audio/sleep-timer";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { Button, IconButton } from "../../ui/button";
import { useIsCompactLayout } from "../../ui/layout";
import { spacing } from "../../ui/tokens";
import { RepeatButton } from "./controls";

const PILL_PROPS = { variant: "secondary", size: "medium" } as const;
const CLOCK_INTERVAL_MS = 500;
const openSleepTimer = (): void => router.push("/sleep-timer");

/** A deadline also approaches while playback is paused, and so without ticks. */
function useCurrentTimeMs(): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return timeMs;
}

function SleepCountdown({ timer }: { timer: SleepTimer }): ReactNode {
  const remainingMs = useAtomValue(remainingMsAtom);
  const isCompactLayout = useIsCompactLayout();
  const engine = useAudioEngine();
  const timeMs = useCurrentTimeMs();
  const isOverdue = timer.type === "deadline" && timeMs >= timer.deadlineMs;
  useEffect(() => void (isOverdue && engine.applySleepTimer()), [isOverdue, engine]);
  const label = formatTimecode(timer.type === "deadline" ? timer.deadlineMs - timeMs : remainingMs);
  return (
    <Button
      size="medium"
      icon={isCompactLayout ? undefined : Moon}
      label={label}
      accessibilityLabel={`Sleep timer: ${label} left`}
      onPress={openSleepTimer}
    />
  );
}

/** Without its label, it leaves a book's four options room on one line. */
function ChaptersButton({ hasLabel }: { hasLabel: boolean }): ReactNode {
  const props = { label: "Chapters", icon: List, onPress: () => router.push("/audio-chapters") };
  return hasLabel ? <Button {...PILL_PROPS} {...props} /> : <IconButton {...props} iconSize={18} />;
}

/** The player's last row: speed, the sleep timer, a book's repeat, and chapters or queue. */
export function PlayerOptions(): ReactNode {
  const speed = formatSpeed(useAtomValue(speedAtom));
  const book = useAtomValue(bookAtom);
  const sleepTimer = useAtomValue(sleepTimerAtom);
  const isCompactLayout = useIsCompactLayout();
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
        {book && book.chapters.length > 1 && <ChaptersButton hasLabel={!isCompactLayout && !sleepTimer} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  list: { flexGrow: 1, alignItems: "flex-end" },
});
