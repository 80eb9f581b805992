import type { ItemDetail } from "@mantel/contract/items";
import type { PlaybackSession } from "@mantel/contract/playback";
import { useEventListener } from "expo";
import type { VideoPlayer } from "expo-video";
import { useCallback, useEffect, useRef, useState } from "react";
import { useAccount } from "../../data/account-provider";
import { createTimePosition, shouldStartOver } from "../../data/progress/positions";
import type { ProgressHandle } from "../../data/progress/progress-handle";
import { useProgressHandle } from "../../media/use-progress-handle";
import { usePlatform } from "../../platform/context";
import type { PlayerFailure } from "./recovery";

/** Subtitles change on ticks. */
const TICK_INTERVAL_SECONDS = 0.1;
const STALL_TIMEOUT_MS = 30_000;

export type PlaybackState = "loading" | "playing" | "paused" | "ended";

export interface VideoPlayback {
  player: VideoPlayer;
  progress: ProgressHandle | null;
  state: PlaybackState;
  /** Set until the next `unload`. Each stream's is a new object, even if React skips the null between two. */
  failure: { cause: PlayerFailure } | null;
  durationMs: number;
  speed: number;
  setSpeed: (speed: number) => void;
  togglePlayback: () => void;
  /** Unlike the player's time, this doesn't jump back while a seek or a load is under way. */
  getPositionMs: () => number;
  seekTo: (positionMs: number) => void;
  seekBy: (offsetMs: number) => void;
  /** Waits for the account's position, and applies `fromStart` the first time. */
  resolveStartPositionMs: () => Promise<number>;
  /** Continues at the current position, and stays paused if the viewer had paused. */
  load: (session: PlaybackSession, signal: AbortSignal) => Promise<void>;
  unload: () => void;
}

/** Owns the player, and reports what it does to progress. `usePlaybackSession` supplies its streams. */
export function useVideoPlayback(item: ItemDetail, fromStart: boolean): VideoPlayback {
  const { client } = useAccount();
  const player = usePlatform().video.useVideoPlayer(null, (createdPlayer) => {
    createdPlayer.timeUpdateEventInterval = TICK_INTERVAL_SECONDS;
    createdPlayer.keepScreenOnWhilePlaying = true;
  });
  const [isBuffering, setIsBuffering] = useState(true);
  const [isPlaying, setIsPlaying] = useState(false);
  // A new object for every seek, so that a paused player's position is drawn again.
  const [{ hasEnded }, setTimeline] = useState({ hasEnded: false });
  const [failure, setFailure] = useState<VideoPlayback["failure"]>(null);
  const [durationMs, setDurationMs] = useState(item.durationMs ?? 0);
  const [speed, setSpeed] = useState(1);
  const sourcePhase = useRef<"none" | "opening" | "open">("none");
  /** The viewer's intent, which outlasts buffering and a change of stream. */
  const shouldPlay = useRef(true);
  const hasStartPosition = useRef(false);

  const reportFailure = useCallback((cause: PlayerFailure) => setFailure((first) => first ?? { cause }), []);

  function movePlayer(positionMs: number): void {
    setTimeline({ hasEnded: false });
    player.currentTime = positionMs / 1000;
  }

  function setShouldPlay(value: boolean): void {
    shouldPlay.current = value;
    if (value) player.play();
    else player.pause();
  }

  const progress = useProgressHandle(item, {
    onSeek: ({ positionMs }) => movePlayer(positionMs ?? 0),
    onPause: () => setShouldPlay(false),
  });
  const getPositionMs = (): number => progress?.position.positionMs ?? 0;

  /** A player that is loading or has failed reports 0, which isn't a position. */
  function reportPlayerPosition(): void {
    const isReady = sourcePhase.current === "open" && player.status === "readyToPlay";
    if (!isReady || !Number.isFinite(player.currentTime)) return;
    progress?.reportPosition(createTimePosition(player.currentTime * 1000, durationMs));
  }

  useEventListener(player, "timeUpdate", reportPlayerPosition);
  useEventListener(player, "sourceLoad", ({ availableVideoTracks: tracks }) => {
    if (sourcePhase.current === "none") return;
    // The app draws subtitles; the player would add a track that the file flags as default.
    player.subtitleTrack = null;
    // Media3 plays the sound alone, without an error, when it has no decoder for the picture.
    if (tracks.length > 0 && tracks.every(({ isSupported }) => !isSupported)) reportFailure("unsupported");
  });
  useEventListener(player, "statusChange", ({ status }) => {
    if (sourcePhase.current === "none") return;
    if (status === "readyToPlay") sourcePhase.current = "open";
    if (status === "error") reportFailure("error");
    // Media3 is idle at the end of a stream.
    setIsBuffering(status === "loading" || status === "error" || sourcePhase.current !== "open");
    if (player.duration > 0 && Number.isFinite(player.duration)) setDurationMs(player.duration * 1000);
  });
  useEventListener(player, "playingChange", (event) => {
    // The system's controls and interruptions change the intent too; a native player also stops to buffer.
    if (sourcePhase.current === "open" && (event.isPlaying || player.status === "readyToPlay")) {
      shouldPlay.current = event.isPlaying;
    }
    setIsPlaying(event.isPlaying);
    if (event.isPlaying && shouldPlay.current) return void progress?.reportPlay();
    reportPlayerPosition();
    progress?.reportPause();
  });
  useEventListener(player, "playToEnd", () => {
    // Media3 also reports the end of an empty playlist.
    if (sourcePhase.current !== "open") return;
    setTimeline({ hasEnded: true });
    progress?.reportSeek(createTimePosition(durationMs, durationMs));
    progress?.reportPause();
  });

  // On iOS, setting the rate resumes a paused player, so the speed waits for playback.
  useEffect(() => {
    if (isPlaying && player.playing) player.playbackRate = speed;
  }, [player, speed, isPlaying, isBuffering]);

  // AVPlayer can wait for a lost connection without ever reporting an error.
  useEffect(() => {
    if (!isBuffering || hasEnded) return;
    const timer = setInterval(() => {
      if (sourcePhase.current === "open") reportFailure("stalled");
    }, STALL_TIMEOUT_MS);
    return () => clearInterval(timer);
  }, [isBuffering, hasEnded, reportFailure]);

  function seekTo(positionMs: number): void {
    const position = createTimePosition(positionMs, durationMs);
    progress?.reportSeek(position);
    if (!isPlaying) progress?.flush();
    movePlayer(position.positionMs ?? 0);
  }

  function getState(): PlaybackState {
    if (hasEnded) return "ended";
    if (isBuffering || failure) return "loading";
    return isPlaying ? "playing" : "paused";
  }

  return {
    player,
    progress,
    failure,
    durationMs,
    speed,
    setSpeed,
    getPositionMs,
    seekTo,
    state: getState(),
    seekBy: (offsetMs) => seekTo(getPositionMs() + offsetMs),
    togglePlayback() {
      if (hasEnded) seekTo(0);
      setShouldPlay(hasEnded || !isPlaying);
    },
    async resolveStartPositionMs() {
      const savedPosition = await progress?.ready;
      if (savedPosition && !hasStartPosition.current) {
        hasStartPosition.current = true;
        if (fromStart || shouldStartOver(savedPosition, durationMs)) {
          progress?.jumpTo(createTimePosition(0, durationMs));
        }
      }
      return getPositionMs();
    },
    async load({ streamUrl, mode }, signal) {
      progress?.prepareLoad();
      sourcePhase.current = "opening";
      try {
        await player.replaceAsync({
          uri: client.resolveUrl(streamUrl),
          contentType: mode === "direct" ? "progressive" : "hls",
          metadata: { title: item.title, artist: item.seriesTitle ?? undefined },
        });
        if (signal.aborted) return;
        movePlayer(getPositionMs());
        setShouldPlay(shouldPlay.current);
      } catch {
        if (!signal.aborted) reportFailure("error");
      }
    },
    unload() {
      if (sourcePhase.current === "none") return;
      sourcePhase.current = "none";
      progress?.reportPause();
      player.pause();
      // A player that kept buffering would start the ended session's ffmpeg again.
      void player.replaceAsync(null);
      setFailure(null);
      setIsPlaying(false);
      setIsBuffering(true);
    },
  };
}
