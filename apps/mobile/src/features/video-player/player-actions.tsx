import PictureInPicture from "lucide-react-native/icons/picture-in-picture-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatSpeed } from "../../items/playback/audio-text";
import { useVideo } from "../../media/video/use-video";
import { usePlatform } from "../../platform/context";
import { IconButton } from "../../ui/button";
import { Pressable } from "../../ui/pressable";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { MINIMUM_TARGET_SIZE, radii, spacing } from "../../ui/tokens";
import { openPanel, PANEL_SECTIONS, type PanelSection } from "./panels/panel-navigation";

function PanelButton({ section, label }: { section: PanelSection; label: string }): ReactNode {
  const { icon } = PANEL_SECTIONS[section];
  return <IconButton label={label} icon={icon} variant="overlay" onPress={() => openPanel(section)} />;
}

/** `onPictureInPicture` is undefined where the device has none. */
export function PlayerActions({ onPictureInPicture }: { onPictureInPicture?: () => void }): ReactNode {
  const { speed } = useVideo();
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
      <PanelButton section="audio" label="Audio track" />
      <PanelButton section="subtitles" label="Subtitles" />
      <PanelButton section="quality" label="Quality" />
      <Pressable
        role="button"
        label={`Speed, ${formatSpeed(speed)}`}
        focusRadius={radii.round}
        onPress={() => openPanel("speed")}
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
