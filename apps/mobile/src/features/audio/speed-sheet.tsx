import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../ui/chip";
import { Sheet } from "../../ui/sheet";
import { Slider } from "../../ui/slider";
import { Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";
import { bookAtom, speedAtom } from "./audio-state";
import { formatSpeed } from "./audio-text";
import { MAXIMUM_SPEED, MINIMUM_SPEED } from "./engine/playback";
import { useAudioEngine } from "./use-audio-engine";

const PRESET_SPEEDS = [0.75, 1, 1.25, 1.5, 2];

export function SpeedSheet(): ReactNode {
  const engine = useAudioEngine();
  const speed = useAtomValue(speedAtom);
  const isBook = useAtomValue(bookAtom) !== null;
  const [draggedSpeed, setDraggedSpeed] = useState<number | null>(null);

  function commitSpeed(nextSpeed: number): void {
    engine.setSpeed(nextSpeed);
    setDraggedSpeed(null);
  }

  return (
    <Sheet title="Speed" subtitle={isBook ? "Remembered for this book" : "For all music"}>
      <View>
        <Text variant="displayLarge" align="center">
          {formatSpeed(draggedSpeed ?? speed)}
        </Text>
        <Slider
          label="Speed"
          value={speed}
          minimum={MINIMUM_SPEED}
          maximum={MAXIMUM_SPEED}
          step={0.05}
          valueText={formatSpeed(speed)}
          onChange={setDraggedSpeed}
          onCommit={commitSpeed}
        />
      </View>
      <View role="radiogroup" aria-label="Preset speeds" style={styles.presets}>
        {PRESET_SPEEDS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={formatSpeed(preset)}
            isSelected={preset === speed}
            onPress={() => commitSpeed(preset)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
