import AudioLines from "lucide-react-native/icons/audio-lines";
import Captions from "lucide-react-native/icons/captions";
import PictureInPicture from "lucide-react-native/icons/picture-in-picture-2";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatSpeed } from "../../items/playback/audio-text";
import { usePlatform } from "../../platform/context";
import { IconButton } from "../../ui/button";
import { Pressable } from "../../ui/pressable";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { MINIMUM_TARGET_SIZE, radii, spacing } from "../../ui/tokens";
import { openPanel } from "./panels/active-player";

interface PlayerActionsProps {
  speed: number;
  /** Undefined where the device has no picture in picture. */
  onPictureInPicture: (() => void) | undefined;
}

export function PlayerActions({ speed, onPictureInPicture }: PlayerActionsProps): ReactNode {
  const { AirPlayButton } = usePlatform().video;
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {AirPlayButton && (
        <View style={styles.disc}>
          <AirPlayButton
            tint={colors.text}
            activeTint={colors.accent}
            prioritizeVideoDevices
            style={styles.airPlay}
          />
        </View>
      )}
      {onPictureInPicture && (
        <IconButton
          label="Picture in picture"
          icon={PictureInPicture}
          variant="overlay"
          onPress={onPictureInPicture}
        />
      )}
      <IconButton
        label="Audio track"
        icon={AudioLines}
        variant="overlay"
        onPress={() => openPanel("tracks")}
      />
      <IconButton label="Subtitles" icon={Captions} variant="overlay" onPress={() => openPanel("tracks")} />
      <IconButton
        label="Quality"
        icon={SlidersHorizontal}
        variant="overlay"
        onPress={() => openPanel("quality")}
      />
      <Pressable
        role="button"
        label={`Speed, ${formatSpeed(speed)}`}
        focusRadius={radii.round}
        onPress={() => openPanel("quality")}
        style={styles.disc}
      >
        <Text variant="caption" weight="semibold" allowFontScaling={false}>
          {formatSpeed(speed)}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: "rgba(12,11,13,0.55)",
  },
  airPlay: { width: MINIMUM_TARGET_SIZE, height: MINIMUM_TARGET_SIZE },
});
