import type { SeekPreviews } from "@mantel/contract/playback";
import { useEventListener } from "expo";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatTimecode } from "../../items/format-position";
import { Slider } from "../../ui/slider";
import { Text } from "../../ui/text";
import { COMPACT_FONT_SCALE, spacing } from "../../ui/tokens";
import { SeekPreview } from "./seek-preview";
import { SKIP_MS } from "./transport-controls";
import { usePositionValue } from "./use-position";
import type { VideoPlayback } from "./use-video-playback";

const ACCESSIBILITY_STEP_MS = 30_000;
const DIGIT_WIDTH = 8;
const TIME_PROPS = { variant: "label", tabular: true, maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;

interface ScrubberProps {
  playback: VideoPlayback;
  previews: SeekPreviews | null | undefined;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

export function Scrubber({ playback, previews, onScrubbingChange }: ScrubberProps): ReactNode {
  const { player, durationMs, seekTo } = playback;
  const { fontScale } = useWindowDimensions();
  const [bufferedSeconds, setBufferedSeconds] = useState(0);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const elapsedSeconds = usePositionValue(playback, (valueMs) => Math.floor(valueMs / 1000));
  useEventListener(player, "timeUpdate", (event) => setBufferedSeconds(Math.floor(event.bufferedPosition)));

  const positionMs = draggedMs ?? elapsedSeconds * 1000;
  // The track mustn't change its width under the finger as the times gain digits.
  const digitWidth = DIGIT_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE);
  const timeWidth = formatTimecode(durationMs).length * digitWidth;
  return (
    <View style={styles.row}>
      <Text {...TIME_PROPS} testID="elapsed-time" style={{ minWidth: timeWidth }}>
        {formatTimecode(positionMs)}
      </Text>
      <View style={styles.track}>
        <Slider
          label="Position"
          value={positionMs}
          maximum={durationMs}
          bufferedValue={bufferedSeconds * 1000}
          accessibilityStep={ACCESSIBILITY_STEP_MS}
          remoteStep={SKIP_MS}
          hasTVPreferredFocus
          onSelect={playback.togglePlayback}
          valueText={`${formatTimecode(positionMs)} of ${formatTimecode(durationMs)}`}
          onChange={(valueMs) => {
            setDraggedMs(valueMs);
            onScrubbingChange(true);
          }}
          onCommit={(valueMs) => {
            seekTo(valueMs);
            setDraggedMs(null);
            onScrubbingChange(false);
          }}
        />
        {draggedMs !== null && (
          <SeekPreview previews={previews} positionMs={draggedMs} durationMs={durationMs} />
        )}
      </View>
      <Text {...TIME_PROPS} align="right" style={{ minWidth: timeWidth + digitWidth }}>
        {`−${formatTimecode(durationMs - positionMs)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  track: { flex: 1 },
});
