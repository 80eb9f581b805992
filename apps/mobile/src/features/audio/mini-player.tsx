import { router } from "expo-router";
import { useAtomValue } from "jotai";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Artwork } from "../../items/artwork/artwork";
import { isPlayingAtom, nowPlayingAtom, positionMsAtom } from "../../media/audio/audio-state";
import { SKIP_BACK_MS } from "../../media/audio/timeline";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { IconButton } from "../../ui/button";
import { themes } from "../../ui/palettes";
import { Pressable } from "../../ui/pressable";
import { CompactText } from "../../ui/text";
import { ThemeProvider } from "../../ui/theme";
import { calculateTint } from "../../ui/tint";
import { radii, spacing } from "../../ui/tokens";
import { PlayButton, SeekButton, StepButton } from "./controls";
import { useArtworkRenewal } from "./use-artwork-renewal";

function ProgressLine({ startMs, endMs }: { startMs: number; endMs: number }): ReactNode {
  const fraction = (useAtomValue(positionMsAtom) - startMs) / Math.max(1, endMs - startMs);
  return (
    <View style={styles.track}>
      <View style={[styles.line, { width: `${Math.min(1, fraction) * 100}%` }]} />
    </View>
  );
}

function SecondaryButton({ isBook }: { isBook: boolean }): ReactNode {
  const engine = useAudioEngine();
  const isPlaying = useAtomValue(isPlayingAtom);
  if (!isBook) return <StepButton step="Next" />;
  if (isPlaying) return <SeekButton offsetMs={-SKIP_BACK_MS} iconSize={26} />;
  return (
    <IconButton label="Close audiobook" icon={X} variant="plain" onPress={() => engine.closeAudiobook()} />
  );
}

/** `compact` fits a sidebar by leaving out the second button; `icon` stacks the artwork on the play button. */
export function MiniPlayer({ size = "full" }: { size?: "full" | "compact" | "icon" }): ReactNode {
  const nowPlaying = useAtomValue(nowPlayingAtom);
  const renewArtwork = useArtworkRenewal();
  if (!nowPlaying) return null;
  const { title, artist, source, isBook } = nowPlaying;
  const subtitle = isBook && source.title !== title ? source.title : artist;
  return (
    <ThemeProvider name="dark">
      <View
        testID="mini-player"
        style={[
          styles.card,
          size === "icon" && styles.iconCard,
          { backgroundColor: calculateTint(source.tint, themes.dark) },
        ]}
      >
        <Pressable
          role="button"
          label={`Open player: ${title}`}
          focusEffect="highlight"
          onPress={() => router.push("/player")}
          style={size === "icon" ? styles.iconMain : styles.main}
        >
          <Artwork
            item={source}
            width={40}
            height={40}
            radius={radii.album}
            onError={() => renewArtwork(source.id)}
          />
          {size !== "icon" && (
            <View style={styles.texts}>
              <CompactText numberOfLines={1} variant="label" weight="semibold">
                {title}
              </CompactText>
              <CompactText numberOfLines={1} variant="caption" color="textSecondary">
                {subtitle}
              </CompactText>
            </View>
          )}
        </Pressable>
        <PlayButton variant="plain" />
        {size === "full" && <SecondaryButton isBook={isBook} />}
        <ProgressLine {...nowPlaying} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.sm,
    marginBottom: 6,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: themes.dark.colors.hairline,
    boxShadow: "0 6px 20px rgba(0,0,0,0.3)",
  },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.sm,
    paddingRight: 0,
  },
  iconCard: { flexDirection: "column", paddingRight: 0 },
  iconMain: { alignItems: "center", justifyContent: "center" },
  texts: { flex: 1 },
  track: { position: "absolute", left: spacing.md, right: spacing.md, bottom: 0, pointerEvents: "none" },
  line: { height: 2, borderRadius: 1, backgroundColor: themes.dark.colors.accent },
});
