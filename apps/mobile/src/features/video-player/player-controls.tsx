import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatByline } from "../../items/item-text";
import { PositionNotice } from "../../items/playback/position-notice";
import { useVideo } from "../../media/video/use-video";
import type { VideoState } from "../../media/video/video-controller";
import { NextEpisodeButton } from "./next-episode";
import { PausedFacts } from "./paused-facts";
import { PlayerActions } from "./player-actions";
import { PlayerFrame, PlayerHeader } from "./player-frame";
import { Scrubber } from "./scrubber";
import { SubtitleOverlay } from "./subtitle-overlay";
import { TapSurface } from "./tap-surface";
import { BufferingIndicator, TransportControls } from "./transport-controls";
import { useControlsVisibility } from "./use-controls-visibility";

/** At least 72% behind the header and the facts, so that they are readable over a white frame. */
const SCRIM_COLORS = ["#0C0B0DD1", "#0C0B0DB8", "#0C0B0D2E", "#0C0B0D2E", "#0C0B0DB8", "#0C0B0DE6"] as const;
const SCRIM_LOCATIONS = [0, 0.17, 0.38, 0.5, 0.7, 1] as const;

function createByline({ item, state, durationMs, speed }: VideoState, positionMs: number): string {
  if (item.seriesId !== null || state !== "paused") return formatByline(item);
  const endDate = new Date(Date.now() + (durationMs - positionMs) / speed);
  return `Paused · ends at ${endDate.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" })}`;
}

export function PlayerControls({ onPictureInPicture }: { onPictureInPicture?: () => void }): ReactNode {
  const video = useVideo();
  const { item, playback, state, isPaused, source } = video;
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const controls = useControlsVisibility(isScrubbing);
  // A panel takes the focus, and leaves the picture clear beside it.
  const isFocused = useIsFocused();
  const isVisible = isFocused && controls.isVisible;
  // The paused overlay leaves no room for a cue on a phone.
  const showsCues = isFocused && !isScrubbing && !isPaused;

  return (
    <>
      <TapSurface
        label={isVisible ? "Hide controls" : "Show controls"}
        onTap={controls.toggle}
        onSkip={(offsetMs) => playback.seekBy(offsetMs)}
      >
        {isVisible && (
          <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.scrim} />
        )}
      </TapSurface>
      <SubtitleOverlay isHidden={!showsCues} footerHeight={isVisible ? footerHeight : null} />
      <View style={[styles.layer, styles.center]}>
        {isVisible && !isScrubbing && <TransportControls onInteraction={controls.show} />}
        {isFocused && !isVisible && state === "loading" && <BufferingIndicator />}
      </View>
      <PlayerFrame>
        {isVisible && (
          <PlayerHeader title={item.title} subtitle={createByline(video, playback.positionMs)}>
            {source && <PlayerActions onPictureInPicture={onPictureInPicture} />}
          </PlayerHeader>
        )}
        <PositionNotice item={item} handle={playback.progress} style={styles.notice} />
        <View style={styles.footer}>
          {!isScrubbing && <NextEpisodeButton />}
          {isVisible && (
            <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              <Scrubber
                onScrubbingChange={(value) => {
                  setIsScrubbing(value);
                  controls.show();
                }}
              />
              <PausedFacts />
            </View>
          )}
        </View>
      </PlayerFrame>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  center: { alignItems: "center", justifyContent: "center" },
  notice: { marginTop: 10 },
  footer: { marginTop: "auto", pointerEvents: "box-none" },
});
