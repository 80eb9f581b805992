import { useEventListener } from "expo";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatTimecode } from "../../items/format-position";
import { usePositionValue, useVideo } from "../../media/video/use-video";
import { Slider } from "../../ui/slider";
import { CompactText } from "../../ui/text";
import { COMPACT_FONT_SCALE, spacing } from "../../ui/tokens";
import { SeekPreview } from "./seek-preview";
import { SKIP_MS } from "./transport-controls";

const ACCESSIBILITY_STEP_MS = 30_000;
const DIGIT_WIDTH = 8;

export function Scrubber({
  onScrubbingChange,
}: {
  onScrubbingChange: (isScrubbing: boolean) => void;
}): ReactNode {
  const { playback, durationMs } = useVideo();
  const { fontScale } = useWindowDimensions();
  const [bufferedSeconds, setBufferedSeconds] = useState(0);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const elapsedSeconds = usePositionValue((valueMs) => Math.floor(valueMs / 1000));
  useEventListener(playback.player, "timeUpdate", (event) =>
    setBufferedSeconds(Math.floor(event.bufferedPosition)),
  );

  const positionMs = draggedMs ?? elapsedSeconds * 1000;
  // The track mustn't change its width under the finger as the times gain digits.
  const digitWidth = DIGIT_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE);
  const timeWidth = formatTimecode(durationMs).length * digitWidth;
  return (
    <View style={styles.row}>
      <CompactText variant="label" tabular testID="elapsed-time" style={{ minWidth: timeWidth }}>
        {formatTimecode(positionMs)}
      </CompactText>
      <View style={styles.track}>
        <Slider
          label="Position"
          value={positionMs}
          maximum={durationMs}
          bufferedValue={bufferedSeconds * 1000}
          accessibilityStep={ACCESSIBILITY_STEP_MS}
          remoteStep={SKIP_MS}
          hasTVPreferredFocus
          onSelect={() => playback.togglePlayback()}
          valueText={`${formatTimecode(positionMs)} of ${formatTimecode(durationMs)}`}
          onChange={(valueMs) => {
            setDraggedMs(valueMs);
            onScrubbingChange(true);
          }}
          onCommit={(valueMs) => {
            playback.seekTo(valueMs);
            setDraggedMs(null);
            onScrubbingChange(false);
          }}
        />
        {draggedMs !== null && <SeekPreview positionMs={draggedMs} />}
      </View>
      <CompactText variant="label" tabular align="right" style={{ minWidth: timeWidth + digitWidth }}>
        {`−${formatTimecode(durationMs - positionMs)}`}
      </CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  track: { flex: 1 },
});
