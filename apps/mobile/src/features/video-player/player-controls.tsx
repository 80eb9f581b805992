import type { Item } from "@mantel/contract/items";
import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { formatByline } from "../../items/item-text";
import { AdoptionNotice } from "../../items/playback/adoption-notice";
import { spacing } from "../../ui/tokens";
import { NextEpisodeButton } from "./next-episode";
import type { ActivePlayer } from "./panels/active-player";
import { PausedFacts } from "./paused-facts";
import { PlayerActions } from "./player-actions";
import { PlayerFrame } from "./player-frame";
import { PlayerHeader } from "./player-header";
import { Scrubber } from "./scrubber";
import { SubtitleOverlay } from "./subtitles/subtitle-overlay";
import { TapSurface } from "./tap-surface";
import { BufferingIndicator, TransportControls } from "./transport-controls";
import { useControlsVisibility, useIsPaused } from "./use-controls-visibility";
import type { VideoPlayback } from "./use-video-playback";

/** At least 72% behind the header and the facts, so that they are readable over a white frame. */
const SCRIM_COLORS = ["#0C0B0DD1", "#0C0B0DB8", "#0C0B0D2E", "#0C0B0D2E", "#0C0B0DB8", "#0C0B0DE6"] as const;
const SCRIM_LOCATIONS = [0, 0.17, 0.38, 0.5, 0.7, 1] as const;

function createByline(item: Item, { state, durationMs, speed, getPositionMs }: VideoPlayback): string {
  if (item.kind === "episode" || state !== "paused") return formatByline(item);
  const endDate = new Date(Date.now() + (durationMs - getPositionMs()) / speed);
  return `Paused · ends at ${endDate.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" })}`;
}

interface PlayerControlsProps extends ActivePlayer {
  onPictureInPicture: (() => void) | undefined;
}

export function PlayerControls({
  item,
  playback,
  stream,
  onPictureInPicture,
}: PlayerControlsProps): ReactNode {
  const { state, speed, progress } = playback;
  const { session, subtitle } = stream;
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const isPaused = useIsPaused(state);
  const controls = useControlsVisibility(isPaused ? "paused" : state, isScrubbing);
  // A panel takes the focus, and leaves the picture clear beside it.
  const isFocused = useIsFocused();
  const isVisible = isFocused && controls.isVisible;
  const bottomInset = useSafeAreaInsets().bottom + spacing.lg;
  // The paused overlay leaves no room for a cue on a phone.
  const showsCues = isFocused && !isScrubbing && !isPaused;

  return (
    <>
      <TapSurface
        label={isVisible ? "Hide controls" : "Show controls"}
        onTap={controls.toggle}
        onSkip={playback.seekBy}
      >
        {isVisible && (
          <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.scrim} />
        )}
      </TapSurface>
      {subtitle?.url && (
        <View style={[styles.layer, !showsCues && styles.hidden]}>
          <SubtitleOverlay
            key={subtitle.url}
            url={subtitle.url}
            playback={playback}
            coveredHeight={isVisible ? bottomInset + footerHeight : 0}
          />
        </View>
      )}
      <View style={[styles.layer, styles.center]}>
        {isVisible && !isScrubbing && <TransportControls playback={playback} onInteraction={controls.show} />}
        {isFocused && !isVisible && state === "loading" && <BufferingIndicator />}
      </View>
      <PlayerFrame>
        {isVisible && (
          <PlayerHeader title={item.title} subtitle={createByline(item, playback)}>
            {session && <PlayerActions speed={speed} onPictureInPicture={onPictureInPicture} />}
          </PlayerHeader>
        )}
        {progress && <AdoptionNotice item={item} handle={progress} style={styles.notice} />}
        <View style={styles.footer}>
          {item.nextItem && !isScrubbing && (
            <NextEpisodeButton nextItem={item.nextItem} playback={playback} />
          )}
          {isVisible && (
            <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              <Scrubber
                playback={playback}
                previews={session?.seekPreviews}
                onScrubbingChange={(value) => {
                  setIsScrubbing(value);
                  controls.show();
                }}
              />
              {isPaused && session && (
                <PausedFacts item={item} session={session} subtitle={subtitle} speed={speed} />
              )}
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
  hidden: { display: "none" },
  notice: { marginTop: 10 },
  footer: { marginTop: "auto", pointerEvents: "box-none" },
});
