import { useEventListener } from "expo";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Slider } from "../../ui/slider";
import { Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";
import { formatTimecode } from "../progress/format-position";
import type { VideoPlayback } from "./use-video-playback";

const ACCESSIBILITY_STEP_MS = 30_000;

interface ScrubberProps {
  playback: VideoPlayback;
  onInteraction: () => void;
}

/** The only component that renders on a playback tick. */
export function Scrubber({ playback, onInteraction }: ScrubberProps): ReactNode {
  const { player, progress, durationMs, seekTo } = playback;
  const [bufferedMs, setBufferedMs] = useState(0);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const [, setPlayerSeconds] = useState(0);
  useEventListener(player, "timeUpdate", ({ currentTime, bufferedPosition }) => {
    setPlayerSeconds(currentTime);
    setBufferedMs(bufferedPosition * 1000);
  });

  // Unlike the player's time, this position doesn't jump back while a seek or a load is under way.
  const positionMs = draggedMs ?? progress?.position.positionMs ?? 0;
  return (
    <View style={styles.row}>
      <Text variant="label" tabular testID="elapsed-time">
        {formatTimecode(positionMs)}
      </Text>
      <Slider
        label="Position"
        value={positionMs}
        maximum={durationMs}
        bufferedValue={bufferedMs}
        accessibilityStep={ACCESSIBILITY_STEP_MS}
        valueText={`${formatTimecode(positionMs)} of ${formatTimecode(durationMs)}`}
        onChange={(valueMs) => {
          setDraggedMs(valueMs);
          onInteraction();
        }}
        onCommit={(valueMs) => {
          seekTo(valueMs);
          setDraggedMs(null);
          onInteraction();
        }}
        style={styles.slider}
      />
      <Text variant="label" tabular>
        {`−${formatTimecode(durationMs - positionMs)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  slider: { flex: 1 },
});
