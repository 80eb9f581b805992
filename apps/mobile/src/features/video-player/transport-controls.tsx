import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SkipButton } from "../../items/playback/skip-button";
import { useVideo } from "../../media/video/use-video";
import { IconButton } from "../../ui/button";
import { Spinner } from "../../ui/spinner";

export const SKIP_MS = 10_000;
const PLAY_BUTTON_SIZE = 68;
const PLAY_BUTTON_LABELS = { playing: "Pause", paused: "Play", ended: "Play again" };

export function BufferingIndicator(): ReactNode {
  return <Spinner label="Loading video" size="large" color="text" style={styles.spinner} />;
}

export function TransportControls({ onInteraction }: { onInteraction: () => void }): ReactNode {
  const { playback, state } = useVideo();
  const skipProps = {
    variant: "overlay",
    size: 52,
    iconSize: 32,
    onSkip(offsetMs: number) {
      playback.seekBy(offsetMs);
      onInteraction();
    },
  } as const;

  return (
    <View style={styles.row}>
      <SkipButton {...skipProps} offsetMs={-SKIP_MS} />
      {state === "loading" ? (
        <BufferingIndicator />
      ) : (
        <IconButton
          label={PLAY_BUTTON_LABELS[state]}
          icon={state === "playing" ? Pause : Play}
          iconFilled
          variant="primary"
          size={PLAY_BUTTON_SIZE}
          iconSize={26}
          onPress={() => {
            playback.togglePlayback();
            onInteraction();
          }}
        />
      )}
      <SkipButton {...skipProps} offsetMs={SKIP_MS} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 44, pointerEvents: "box-none" },
  spinner: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderRadius: PLAY_BUTTON_SIZE / 2,
    backgroundColor: "rgba(12,11,13,0.55)",
  },
});
