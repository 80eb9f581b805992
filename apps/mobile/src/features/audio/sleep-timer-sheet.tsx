import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { bookAtom, sleepTimerAtom } from "../../media/audio/audio-state";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { RadioRow } from "../../ui/list";
import { goBack } from "../../ui/navigation";
import { PlayerSheet } from "./player-sheet";

const MINUTE_OPTIONS = [5, 15, 30, 45, 60];

export function SleepTimerSheet(): ReactNode {
  const engine = useAudioEngine();
  const timer = useAtomValue(sleepTimerAtom);
  const isBook = useAtomValue(bookAtom) !== null;
  const selectedLength = timer?.type === "deadline" ? timer.minutes : (timer?.type ?? null);
  const options = [
    { title: "Off", length: null },
    ...MINUTE_OPTIONS.map((minutes) => ({ title: `${minutes} minutes`, length: minutes })),
    { title: isBook ? "End of chapter" : "End of song", length: "chapterEnd" as const },
  ];
  return (
    <PlayerSheet title="Sleep timer">
      <View role="radiogroup" aria-label="Sleep timer">
        {options.map(({ title, length }) => (
          <RadioRow
            key={title}
            isFlush
            title={title}
            isSelected={length === selectedLength}
            tone={length === selectedLength ? "accent" : "text"}
            onPress={() => {
              engine.setSleepTimer(length);
              goBack();
            }}
          />
        ))}
      </View>
    </PlayerSheet>
  );
}
