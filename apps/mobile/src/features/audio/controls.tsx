import { useAtomValue } from "jotai";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Repeat from "lucide-react-native/icons/repeat";
import Repeat1 from "lucide-react-native/icons/repeat-1";
import Shuffle from "lucide-react-native/icons/shuffle";
import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SkipButton } from "../../items/playback/skip-button";
import {
  bookAtom,
  bookRepeatModeAtom,
  isPlayingAtom,
  isShuffledAtom,
  repeatModeAtom,
} from "../../media/audio/audio-state";
import { SKIP_BACK_MS, SKIP_FORWARD_MS } from "../../media/audio/timeline";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { IconButton } from "../../ui/button";
import { useTheme } from "../../ui/theme";

type ButtonProps = ComponentProps<typeof IconButton>;
type ButtonLook = Pick<ButtonProps, "variant" | "size" | "iconSize">;

const NEXT_REPEAT_MODES = { off: "all", all: "one", one: "off" } as const;
const BOOK_REPEAT_LABELS = { off: "off", all: "book", one: "chapter" } as const;

export function PlayButton(look: ButtonLook): ReactNode {
  const engine = useAudioEngine();
  const isPlaying = useAtomValue(isPlayingAtom);
  return (
    <IconButton
      {...look}
      label={isPlaying ? "Pause" : "Play"}
      icon={isPlaying ? Pause : Play}
      iconFilled
      onPress={() => engine.togglePlayback()}
    />
  );
}

/** A plain toggle shows a dot when it is on, so that colour isn't the only sign. */
function ModeButton({ isOn, variant, ...props }: ButtonProps & { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  if (variant !== "plain")
    return <IconButton {...props} iconSize={18} variant={isOn ? "primary" : "secondary"} />;
  return (
    <View>
      <IconButton {...props} variant="plain" iconSize={22} color={isOn ? "accent" : "textSecondary"} />
      {isOn && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
    </View>
  );
}

export function ShuffleButton(look: ButtonLook): ReactNode {
  const engine = useAudioEngine();
  const isShuffled = useAtomValue(isShuffledAtom);
  return (
    <ModeButton
      {...look}
      label={`Shuffle: ${isShuffled ? "on" : "off"}`}
      icon={Shuffle}
      isOn={isShuffled}
      onPress={() => engine.setShuffled(!isShuffled)}
    />
  );
}

export function RepeatButton({ isBook, ...look }: ButtonLook & { isBook?: boolean }): ReactNode {
  const engine = useAudioEngine();
  const repeatMode = useAtomValue(isBook ? bookRepeatModeAtom : repeatModeAtom);
  const nextMode = NEXT_REPEAT_MODES[repeatMode];
  return (
    <ModeButton
      {...look}
      label={`Repeat: ${isBook ? BOOK_REPEAT_LABELS[repeatMode] : repeatMode}`}
      icon={repeatMode === "one" ? Repeat1 : Repeat}
      isOn={repeatMode !== "off"}
      onPress={() => (isBook ? engine.setBookRepeatMode(nextMode) : engine.setRepeatMode(nextMode))}
    />
  );
}

export function SeekButton({ offsetMs, iconSize = 34 }: { offsetMs: number; iconSize?: number }): ReactNode {
  const engine = useAudioEngine();
  return (
    <SkipButton
      offsetMs={offsetMs}
      variant="plain"
      iconSize={iconSize}
      onSkip={() => engine.seekBy(offsetMs)}
    />
  );
}

/** Goes to the next or the previous song or chapter. */
export function StepButton({ step, ...look }: ButtonLook & { step: "Previous" | "Next" }): ReactNode {
  const engine = useAudioEngine();
  const label = `${step} ${useAtomValue(bookAtom) ? "chapter" : "song"}`;
  const icon = step === "Next" ? SkipForward : SkipBack;
  const skip = (): void => (step === "Next" ? engine.skipToNext() : engine.skipToPrevious());
  return <IconButton {...look} label={label} icon={icon} iconFilled variant="plain" onPress={skip} />;
}

export function TransportControls({ isBook }: { isBook: boolean }): ReactNode {
  return (
    <View style={styles.transport}>
      {isBook ? <StepButton step="Previous" iconSize={22} /> : <ShuffleButton variant="plain" />}
      {isBook ? <SeekButton offsetMs={-SKIP_BACK_MS} /> : <StepButton step="Previous" iconSize={28} />}
      <PlayButton variant="primary" size={74} iconSize={30} />
      {isBook ? <SeekButton offsetMs={SKIP_FORWARD_MS} /> : <StepButton step="Next" iconSize={28} />}
      {isBook ? <StepButton step="Next" iconSize={22} /> : <RepeatButton variant="plain" />}
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  dot: { position: "absolute", bottom: 0, alignSelf: "center", width: 4, height: 4, borderRadius: 2 },
});
