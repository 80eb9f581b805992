import type { PlaybackMode } from "@mantel/contract/playback";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatSpeed } from "../../items/playback/audio-text";
import { useVideo } from "../../media/video/use-video";
import type { ColorName } from "../../ui/palettes";
import { CompactText } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { describeAudio, describeResolution, formatSubtitleName, MODE_NAMES } from "./stream-text";

const MODE_COLORS: Record<PlaybackMode, ColorName> = {
  direct: "success",
  remux: "info",
  transcode: "accent",
};

function Fact({ label, value, dotColor }: { label: string; value: string; dotColor?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.fact}>
      <CompactText variant="overline" color="textSecondary">
        {label}
      </CompactText>
      <View style={styles.value}>
        {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
        <CompactText variant="bodyMedium">{value}</CompactText>
      </View>
    </View>
  );
}

/** Draws nothing unless the video is paused. */
export function PausedFacts(): ReactNode {
  const { item, source, subtitle, speed, isPaused } = useVideo();
  if (!isPaused || !source) return null;
  const version = item.versions.find(({ id }) => id === source.versionId);
  return (
    <View style={styles.facts}>
      {source.baseUrl === null ? (
        <Fact label="Stream" value="Downloaded" dotColor="success" />
      ) : (
        <Fact label="Stream" value={MODE_NAMES[source.mode]} dotColor={MODE_COLORS[source.mode]} />
      )}
      <Fact label="Resolution" value={describeResolution(source, version)} />
      <Fact label="Audio" value={describeAudio(source)} />
      <Fact
        label="Subtitles"
        value={subtitle ? formatSubtitleName(subtitle, source.subtitleTracks.indexOf(subtitle)) : "Off"}
      />
      <Fact label="Speed" value={formatSpeed(speed)} />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.xxl,
    rowGap: spacing.md,
    marginTop: spacing.xs,
  },
  fact: { gap: 2 },
  value: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 7, height: 7, borderRadius: radii.round },
});
