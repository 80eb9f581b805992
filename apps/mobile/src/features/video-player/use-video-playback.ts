import type { ItemDetail } from "@mantel/contract/items";
import type { PlaybackSession } from "@mantel/contract/playback";
import { useEventListener } from "expo";
import type { VideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useConnection } from "../../api/session";
import { usePlatform } from "../../platform/context";
import { createTimePosition, shouldStartOver } from "../progress/positions";
import type { ProgressHandle } from "../progress/progress-handle";
import { useProgressHandle } from "../progress/use-progress-handle";

const TICK_INTERVAL_SECONDS = 0.25;

export type PlaybackState = "loading" | "playing" | "paused" | "ended" | "failed";

export interface VideoPlayback {
  player: VideoPlayer;
  progress: ProgressHandle | null;
  state: PlaybackState;
  durationMs: number;
  togglePlayback: () => void;
  seekTo: (positionMs: number) => void;
  seekBy: (offsetMs: number) => void;
}

/** Loads `session` into a player at the account's position, and reports what the player does to progress. */
export function useVideoPlayback(
  item: ItemDetail,
  session: PlaybackSession | undefined,
  fromStart: boolean,
): VideoPlayback {
  const { client } = useConnection();
  const player = usePlatform().video.useVideoPlayer(null, (createdPlayer) => {
    createdPlayer.timeUpdateEventInterval = TICK_INTERVAL_SECONDS;
  });
  const [status, setStatus] = useState(player.status);
  const [isPlaying, setIsPlaying] = useState(false);
  const [hasEnded, setHasEnded] = useState(false);
  const [durationMs, setDurationMs] = useState(item.durationMs ?? 0);
  const hasLoadedOnce = useRef(false);

  function movePlayer(positionMs: number): void {
    setHasEnded(false);
    player.currentTime = positionMs / 1000;
  }

  const progress = useProgressHandle(item, {
    onSeek: ({ positionMs }) => movePlayer(positionMs ?? 0),
    onPause: () => player.pause(),
  });

  const loadStream = useEffectEvent(async (handle: ProgressHandle, url: string, signal: AbortSignal) => {
    const savedPosition = await handle.ready;
    if (signal.aborted) return;
    if (!hasLoadedOnce.current && (fromStart || shouldStartOver(savedPosition, durationMs))) {
      handle.jumpTo(createTimePosition(0, durationMs));
    }
    hasLoadedOnce.current = true;
    handle.prepareLoad();
    setStatus("loading");
    await player.replaceAsync({ uri: client.resolveUrl(url) });
    if (signal.aborted) return;
    movePlayer(handle.position.positionMs ?? 0);
    player.play();
  });

  useEffect(() => {
    if (!progress || !session) return;
    const controller = new AbortController();
    loadStream(progress, session.streamUrl, controller.signal).catch(() => setStatus("error"));
    return () => controller.abort();
  }, [progress, session]);

  /** A player that is loading or has failed reports 0, which isn't a position. */
  function reportPlayerPosition(): void {
    if (player.status !== "readyToPlay" || !Number.isFinite(player.currentTime)) return;
    progress?.reportPosition(createTimePosition(player.currentTime * 1000, durationMs));
  }

  useEventListener(player, "timeUpdate", reportPlayerPosition);
  useEventListener(player, "statusChange", (event) => {
    setStatus(event.status);
    if (event.status === "error") progress?.reportPause();
    if (player.duration > 0 && Number.isFinite(player.duration)) setDurationMs(player.duration * 1000);
  });
  useEventListener(player, "playingChange", (event) => {
    setIsPlaying(event.isPlaying);
    if (event.isPlaying) return void progress?.reportPlay();
    reportPlayerPosition();
    progress?.reportPause();
  });
  useEventListener(player, "playToEnd", () => {
    setHasEnded(true);
    progress?.reportSeek(createTimePosition(durationMs, durationMs));
    progress?.reportPause();
  });

  function seekTo(positionMs: number): void {
    const position = createTimePosition(positionMs, durationMs);
    progress?.reportSeek(position);
    if (!isPlaying) progress?.flush();
    movePlayer(position.positionMs ?? 0);
  }

  function getState(): PlaybackState {
    if (status === "error") return "failed";
    if (hasEnded) return "ended";
    if (status !== "readyToPlay") return "loading";
    return isPlaying ? "playing" : "paused";
  }

  return {
    player,
    progress,
    durationMs,
    seekTo,
    state: getState(),
    seekBy: (offsetMs) => seekTo((progress?.position.positionMs ?? 0) + offsetMs),
    togglePlayback() {
      if (hasEnded) seekTo(0);
      if (isPlaying && !hasEnded) player.pause();
      else player.play();
    },
  };
}
