import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatTimecode } from "../../items/format-position";
import { formatDuration } from "../../items/item-text";
import { formatAudioStream } from "../../items/playback/audio-text";
import {
  bookAtom,
  failureAtom,
  isBufferingAtom,
  isPlayingAtom,
  positionMsAtom,
  sessionAtom,
  speedAtom,
  type NowPlaying,
} from "../../media/audio/audio-state";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { Badge } from "../../ui/badge";
import { Slider } from "../../ui/slider";
import { Text } from "../../ui/text";
import { COMPACT_FONT_SCALE, spacing } from "../../ui/tokens";

const ACCESSIBILITY_STEP_MS = 15_000;
const LABEL_PROPS = {
  variant: "caption",
  color: "textSecondary",
  tabular: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

export function StreamBadge(): ReactNode {
  const session = useAtomValue(sessionAtom);
  return session && <Badge label={formatAudioStream(session)} />;
}

function PlaybackSummary({ positionMs }: { positionMs: number }): ReactNode {
  const book = useAtomValue(bookAtom);
  const speed = useAtomValue(speedAtom);
  const failure = useAtomValue(failureAtom);
  const isPlaying = useAtomValue(isPlayingAtom);
  const isBuffering = useAtomValue(isBufferingAtom);
  if (failure)
    return (
      <Text {...LABEL_PROPS} color="danger" align="center">
        {failure}
      </Text>
    );
  if (isPlaying && isBuffering) return <Text {...LABEL_PROPS}>Loading…</Text>;
  if (!book) return <StreamBadge />;
  const remainingMs = ((book.item.durationMs ?? 0) - positionMs) / speed;
  return (
    <Text {...LABEL_PROPS}>
      {remainingMs > 0 ? `${formatDuration(remainingMs)} left in book` : "Finished"}
    </Text>
  );
}

/** Covers the song or the current chapter. */
export function AudioScrubber({ nowPlaying: { startMs, endMs } }: { nowPlaying: NowPlaying }): ReactNode {
  const engine = useAudioEngine();
  const positionMs = useAtomValue(positionMsAtom);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const displayedMs = draggedMs ?? positionMs;
  const elapsedTime = formatTimecode(displayedMs - startMs);
  return (
    <View>
      <Slider
        label="Position"
        value={positionMs}
        minimum={startMs}
        maximum={endMs}
        accessibilityStep={ACCESSIBILITY_STEP_MS}
        valueText={`${elapsedTime} of ${formatTimecode(endMs - startMs)}`}
        onSelect={() => engine.togglePlayback()}
        onChange={setDraggedMs}
        onCommit={(targetMs) => {
          engine.seekTo(Math.round(targetMs));
          setDraggedMs(null);
        }}
      />
      <View style={styles.labels}>
        <Text {...LABEL_PROPS} testID="elapsed-time" style={styles.time}>
          {elapsedTime}
        </Text>
        <View style={styles.summary}>
          <PlaybackSummary positionMs={displayedMs} />
        </View>
        <Text {...LABEL_PROPS} align="right" style={styles.time}>
          −{formatTimecode(endMs - displayedMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 24,
    marginTop: -spacing.md,
    pointerEvents: "none",
  },
  time: { minWidth: 52 },
  summary: { flex: 1, alignItems: "center" },
});
