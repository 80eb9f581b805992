import type { Item, ItemDetail } from "@mantel/contract/items";
import type { PlaybackSession } from "@mantel/contract/playback";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { formatByline } from "../cards/item-text";
import { AdoptionNotice } from "../progress/adoption-notice";
import { PausedFacts } from "./paused-facts";
import { PlayerFrame } from "./player-frame";
import { PlayerHeader } from "./player-header";
import { Scrubber } from "./scrubber";
import { TransportControls } from "./transport-controls";
import { useControlsVisibility } from "./use-controls-visibility";
import type { VideoPlayback } from "./use-video-playback";

/** At least 72% behind the header and the facts, so that they are readable over a white frame. */
const SCRIM_COLORS = ["#0C0B0DD1", "#0C0B0DB8", "#0C0B0D2E", "#0C0B0D2E", "#0C0B0DB8", "#0C0B0DE6"] as const;
const SCRIM_LOCATIONS = [0, 0.17, 0.38, 0.5, 0.7, 1] as const;

function createSubtitle(item: Item, { state, durationMs, progress }: VideoPlayback): string {
  if (item.kind === "episode" || state !== "paused") return formatByline(item);
  const endDate = new Date(Date.now() + durationMs - (progress?.position.positionMs ?? 0));
  return `Paused · ends at ${endDate.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" })}`;
}

interface PlayerControlsProps {
  item: ItemDetail;
  session: PlaybackSession | undefined;
  playback: VideoPlayback;
}

export function PlayerControls({ item, session, playback }: PlayerControlsProps): ReactNode {
  const { isVisible, show, toggle } = useControlsVisibility(playback.state === "playing");
  return (
    <>
      <Pressable
        role="button"
        aria-label={isVisible ? "Hide controls" : "Show controls"}
        onPress={toggle}
        style={StyleSheet.absoluteFill}
      >
        {isVisible && (
          <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.scrim} />
        )}
      </Pressable>
      {isVisible && (
        <View style={styles.center}>
          <TransportControls playback={playback} onInteraction={show} />
        </View>
      )}
      <PlayerFrame>
        {isVisible && <PlayerHeader title={item.title} subtitle={createSubtitle(item, playback)} />}
        {playback.progress && <AdoptionNotice item={item} handle={playback.progress} style={styles.notice} />}
        {isVisible && (
          <View style={styles.footer}>
            <Scrubber playback={playback} onInteraction={show} />
            {playback.state === "paused" && session && (
              <PausedFacts item={item} session={session} speed={playback.player.playbackRate} />
            )}
          </View>
        )}
      </PlayerFrame>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  center: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  notice: { marginTop: 10 },
  footer: { marginTop: "auto" },
});
