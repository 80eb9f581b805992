import type { LucideIcon } from "lucide-react-native";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { IconButton } from "../../ui/button";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import type { VideoPlayback } from "./use-video-playback";

export const SKIP_SECONDS = 10;
const PLAY_BUTTON_SIZE = 68;

function SkipButton(props: { label: string; icon: LucideIcon; onPress: () => void }): ReactNode {
  return (
    <View style={styles.centered}>
      <IconButton {...props} variant="overlay" size={52} iconSize={32} />
      <Text aria-hidden allowFontScaling={false} variant="micro" weight="semibold" style={styles.skipAmount}>
        {SKIP_SECONDS}
      </Text>
    </View>
  );
}

export function BufferingIndicator(): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading video" size="large" color={colors.text} style={styles.spinner} />
  );
}

interface TransportControlsProps {
  playback: VideoPlayback;
  onInteraction: () => void;
}

export function TransportControls({ playback, onInteraction }: TransportControlsProps): ReactNode {
  const { state, seekBy, togglePlayback } = playback;

  function skipSeconds(seconds: number): void {
    seekBy(seconds * 1000);
    onInteraction();
  }

  return (
    <View style={styles.row}>
      <SkipButton
        label={`Back ${SKIP_SECONDS} seconds`}
        icon={RotateCcw}
        onPress={() => skipSeconds(-SKIP_SECONDS)}
      />
      {state === "loading" ? (
        <BufferingIndicator />
      ) : (
        <IconButton
          label={state === "playing" ? "Pause" : state === "ended" ? "Play again" : "Play"}
          icon={state === "playing" ? Pause : Play}
          iconFilled
          variant="primary"
          size={PLAY_BUTTON_SIZE}
          iconSize={26}
          onPress={() => {
            togglePlayback();
            onInteraction();
          }}
        />
      )}
      <SkipButton
        label={`Forward ${SKIP_SECONDS} seconds`}
        icon={RotateCw}
        onPress={() => skipSeconds(SKIP_SECONDS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 44, pointerEvents: "box-none" },
  centered: { alignItems: "center", justifyContent: "center" },
  skipAmount: { position: "absolute", fontSize: 10, pointerEvents: "none" },
  spinner: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderRadius: PLAY_BUTTON_SIZE / 2,
    backgroundColor: "rgba(12,11,13,0.55)",
  },
});
