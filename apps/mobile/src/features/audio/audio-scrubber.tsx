import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useState, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { isAtEnd } from "../../data/progress/completion";
import { formatTimecode } from "../../items/format-position";
import { formatDuration } from "../../items/item-text";
import { formatAudioStream } from "../../items/playback/audio-text";
import {
  bookAtom,
  failureAtom,
  isBufferingAtom,
  isPlayingAtom,
  positionMsAtom,
  sourceAtom,
  speedAtom,
  type NowPlaying,
} from "../../media/audio/audio-state";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { FILE_GONE_MESSAGE } from "../../media/failure-text";
import { Badge } from "../../ui/badge";
import { Slider } from "../../ui/slider";
import { CompactText } from "../../ui/text";
import { dismissToastAtom } from "../../ui/toast";
import { spacing } from "../../ui/tokens";

const ACCESSIBILITY_STEP_MS = 15_000;

function Label(props: ComponentProps<typeof CompactText>): ReactNode {
  return <CompactText variant="caption" color="textSecondary" tabular {...props} />;
}

export function StreamBadge(): ReactNode {
  const source = useAtomValue(sourceAtom);
  return source && <Badge label={formatAudioStream(source)} />;
}

function PlaybackSummary({ positionMs }: { positionMs: number }): ReactNode {
  const book = useAtomValue(bookAtom);
  const speed = useAtomValue(speedAtom);
  const failure = useAtomValue(failureAtom);
  const isPlaying = useAtomValue(isPlayingAtom);
  const isBuffering = useAtomValue(isBufferingAtom);
  const dismissToast = useSetAtom(dismissToastAtom);
  // Its toast has no action, so here it would only repeat the label.
  useEffect(() => void (failure === FILE_GONE_MESSAGE && dismissToast()), [failure, dismissToast]);
  if (failure)
    return (
      <Label color="danger" align="center">
        {failure}
      </Label>
    );
  if (isPlaying && isBuffering) return <Label>Loading…</Label>;
  if (!book) return <StreamBadge />;
  const { durationMs, progress } = book.item;
  const remainingMs = ((durationMs ?? 0) - positionMs) / speed;
  if (remainingMs <= 0 || (!isPlaying && progress && isAtEnd(book.item, progress)))
    return <Label>Finished</Label>;
  return <Label>{`${formatDuration(remainingMs)} left in book`}</Label>;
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
        <Label testID="elapsed-time" style={styles.time}>
          {elapsedTime}
        </Label>
        <View style={styles.summary}>
          <PlaybackSummary positionMs={displayedMs} />
        </View>
        <Label align="right" style={styles.time}>
          −{formatTimecode(endMs - displayedMs)}
        </Label>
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
