import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatSpeed } from "../../items/playback/audio-text";
import { bookAtom, MAXIMUM_SPEED, MINIMUM_SPEED, speedAtom } from "../../media/audio/audio-state";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { SegmentedControl } from "../../ui/segmented-control";
import { Slider } from "../../ui/slider";
import { Text } from "../../ui/text";
import { PlayerSheet } from "./player-sheet";

const PRESET_OPTIONS = [0.75, 1, 1.25, 1.5, 2].map((value) => ({ value, label: formatSpeed(value) }));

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
    <PlayerSheet title="Speed" subtitle={isBook ? "For this book" : "For all music"}>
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
      <SegmentedControl label="Preset speeds" options={PRESET_OPTIONS} value={speed} onChange={commitSpeed} />
    </PlayerSheet>
  );
}
