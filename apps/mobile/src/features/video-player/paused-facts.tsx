import type { ItemDetail } from "@mantel/contract/items";
import type { PlaybackMode, PlaybackSession, SubtitleTrack } from "@mantel/contract/playback";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatSpeed } from "../../items/playback/audio-text";
import type { ColorName } from "../../ui/palettes";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { COMPACT_FONT_SCALE, radii, spacing } from "../../ui/tokens";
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
      <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
      <View style={styles.value}>
        {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
        <Text variant="bodyMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {value}
        </Text>
      </View>
    </View>
  );
}

interface PausedFactsProps {
  item: ItemDetail;
  session: PlaybackSession;
  subtitle: SubtitleTrack | undefined;
  speed: number;
}

export function PausedFacts({ item, session, subtitle, speed }: PausedFactsProps): ReactNode {
  const version = item.versions.find(({ id }) => id === session.versionId);
  return (
    <View style={styles.facts}>
      <Fact label="Stream" value={MODE_NAMES[session.mode]} dotColor={MODE_COLORS[session.mode]} />
      <Fact label="Resolution" value={describeResolution(session, version)} />
      <Fact label="Audio" value={describeAudio(session)} />
      <Fact
        label="Subtitles"
        value={subtitle ? formatSubtitleName(subtitle, session.subtitleTracks.indexOf(subtitle)) : "Off"}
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
