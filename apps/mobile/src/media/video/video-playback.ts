import type { Item, ItemDetail } from "@mantel/contract/items";
import type { Position } from "@mantel/contract/progress";
import type { VideoPlayer, VideoPlayerStatus } from "expo-video";
import { atom } from "jotai";
import type { AccountStores } from "../../data/account-stores";
import { createTimePosition } from "../../data/progress/positions";
import type { ProgressHandle } from "../../data/progress/progress-handle";
import { platformAtom } from "../../data/saved-servers";
import type { PlayerFailure } from "../recovery";
import type { MediaSource } from "../resolve-media-source";
import { TimelineGate } from "../timeline-gate";
import { BackgroundGuard } from "./background-guard";
import { findVersion } from "./video-start";

/** Subtitles change on ticks. */
const TICK_INTERVAL_SECONDS = 0.1;
const STALL_TIMEOUT_MS = 30_000;

/** `shouldPlay` is the viewer's intent, which outlasts buffering and a change of source. */
const INITIAL_STATUS = {
  isBuffering: true,
  isPlaying: false,
  shouldPlay: true,
  hasEnded: false,
  durationMs: 0,
  speed: 1,
};
export type VideoStatus = typeof INITIAL_STATUS;

interface PlaybackListener {
  onFailure: (failure: PlayerFailure) => void;
  /** The position has moved by another's doing, and may belong to another version. */
  onJump: () => void;
}

/** Owns the native player, and reports what it does to the progress store. */
export class VideoPlayback {
  readonly player: VideoPlayer;
  readonly backgroundGuard: BackgroundGuard;
  readonly progress: ProgressHandle;
  readonly statusAtom = atom(INITIAL_STATUS);
  readonly gate = new TimelineGate();
  /** Of the latest source. */
  private versionId: string | null = null;
  private sourcePhase: "none" | "opening" | "open" = "none";
  private stallTimer: ReturnType<typeof setInterval> | undefined;
  private readonly subscriptions: { remove: () => void }[];

  constructor(
    private readonly stores: AccountStores,
    item: Item,
    private readonly listener: PlaybackListener,
  ) {
    const player = stores.store.get(platformAtom).video.createVideoPlayer(null);
    player.timeUpdateEventInterval = TICK_INTERVAL_SECONDS;
    player.keepScreenOnWhilePlaying = true;
    // Android's default is false, although the documentation says true.
    player.preservesPitch = true;
    this.player = player;
    this.backgroundGuard = new BackgroundGuard(player);
    this.updateStatus({ durationMs: item.durationMs ?? 0 });
    this.progress = stores.progress.open(item, {
      onSeek: () => {
        listener.onJump();
        this.movePlayer();
      },
      onPause: () => this.setShouldPlay(false),
    });
    this.subscriptions = [
      player.addListener("timeUpdate", () => this.reportPlayerPosition()),
      player.addListener("timeUpdate", () => this.backgroundGuard.pauseIfHidden()),
      // Otherwise iOS pauses AirPlay when the phone locks.
      player.addListener("isExternalPlaybackActiveChange", ({ isExternalPlaybackActive }) => {
        player.staysActiveInBackground = isExternalPlaybackActive;
      }),
      player.addListener("statusChange", ({ status }) => this.handleStatusChange(status)),
      player.addListener("playingChange", ({ isPlaying }) => this.handlePlayingChange(isPlaying)),
      player.addListener("sourceLoad", ({ availableVideoTracks: tracks }) => {
        if (this.sourcePhase === "none") return;
        // The app draws subtitles; the player would add a track that the file flags as default.
        player.subtitleTrack = null;
        // Media3 plays the sound alone, without an error, when it has no decoder for the picture.
        if (tracks.length > 0 && tracks.every(({ isSupported }) => !isSupported))
          listener.onFailure("unsupported");
      }),
      player.addListener("playToEnd", () => {
        // Media3 also reports the end of an empty playlist.
        if (this.sourcePhase !== "open") return;
        this.updateStatus({ hasEnded: true });
        this.progress.reportMove(this.createPosition(this.status.durationMs));
        this.progress.reportPause();
      }),
    ];
  }

  get status(): VideoStatus {
    return this.stores.store.get(this.statusAtom);
  }

  /** Unlike the player's time, this doesn't jump back while a seek or a load is under way. */
  get positionMs(): number {
    return this.progress.position.positionMs ?? 0;
  }

  togglePlayback(): void {
    const { hasEnded, isPlaying } = this.status;
    if (hasEnded) this.progress.jumpTo(this.createPosition(0), "restart");
    this.setShouldPlay(hasEnded || !isPlaying);
  }

  seekTo(positionMs: number): void {
    this.gate.runCommand(() => {
      this.progress.reportSeek(this.createPosition(positionMs));
      if (!this.status.isPlaying) this.progress.flush();
      this.movePlayer();
    });
  }

  seekBy(offsetMs: number): void {
    this.gate.runCommand(() => this.seekTo(this.positionMs + offsetMs));
  }

  setSpeed(speed: number): void {
    this.updateStatus({ speed });
  }

  /** Continues at the current position, and stays paused if the viewer had paused. */
  async load(
    { parts: [part], versionId }: MediaSource,
    item: ItemDetail,
    signal: AbortSignal,
  ): Promise<void> {
    const durationMs = findVersion(item, versionId)?.durationMs;
    if (durationMs && versionId !== this.versionId) this.updateStatus({ durationMs });
    this.versionId = versionId;
    this.gate.open();
    this.progress.prepareLoad();
    this.sourcePhase = "opening";
    try {
      await this.player.replaceAsync({
        uri: part?.uri,
        contentType: part?.mode === "direct" ? "progressive" : "hls",
        metadata: { title: item.title, artist: item.seriesTitle ?? undefined },
      });
      if (signal.aborted) return;
      this.movePlayer();
      this.setShouldPlay(this.status.shouldPlay);
    } catch {
      if (!signal.aborted) this.listener.onFailure("error");
    }
  }

  unload(): void {
    if (this.sourcePhase === "none") return;
    this.sourcePhase = "none";
    this.updateStatus({ isPlaying: false, isBuffering: true });
    this.progress.reportPause();
    this.player.pause();
    // A player that kept buffering would start the released source's ffmpeg again.
    void this.player.replaceAsync(null);
  }

  close(): void {
    this.sourcePhase = "none";
    clearInterval(this.stallTimer);
    for (const subscription of this.subscriptions) subscription.remove();
    this.progress.close();
    this.player.release();
  }

  private updateStatus(changes: Partial<VideoStatus>): void {
    const status = { ...this.status, ...changes };
    this.stores.store.set(this.statusAtom, status);
    // On iOS, setting the rate resumes a paused player, so the speed waits for playback.
    if (status.shouldPlay && status.isPlaying && this.player.playing) this.player.playbackRate = status.speed;
    // AVPlayer can wait for a lost connection without ever reporting an error.
    clearInterval(this.stallTimer);
    if (!status.isBuffering || status.hasEnded) return;
    this.stallTimer = setInterval(
      () => this.sourcePhase === "open" && this.listener.onFailure("stalled"),
      STALL_TIMEOUT_MS,
    );
  }

  private createPosition(positionMs: number): Position {
    return { ...createTimePosition(positionMs, this.status.durationMs), versionId: this.versionId };
  }

  private movePlayer(): void {
    this.updateStatus({ hasEnded: false });
    this.player.currentTime = this.positionMs / 1000;
  }

  private setShouldPlay(shouldPlay: boolean): void {
    this.updateStatus({ shouldPlay });
    if (shouldPlay) this.player.play();
    else this.player.pause();
  }

  /** A player that is loading or has failed reports 0, which isn't a position. */
  private reportPlayerPosition(): void {
    const { status, currentTime } = this.player;
    if (this.sourcePhase !== "open" || status !== "readyToPlay" || !Number.isFinite(currentTime)) return;
    this.progress.reportPosition(this.createPosition(currentTime * 1000));
  }

  private handleStatusChange(status: VideoPlayerStatus): void {
    if (this.sourcePhase === "none") return;
    if (status === "error") return this.listener.onFailure("error");
    if (status === "readyToPlay") this.sourcePhase = "open";
    const { duration } = this.player;
    this.updateStatus({
      // Media3 is idle at the end of a stream.
      isBuffering: status === "loading" || this.sourcePhase !== "open",
      durationMs: duration > 0 && Number.isFinite(duration) ? duration * 1000 : this.status.durationMs,
    });
  }

  private handlePlayingChange(isPlaying: boolean): void {
    // The system's controls and interruptions change the intent too; a native player also stops to buffer.
    const isIntended = this.sourcePhase === "open" && (isPlaying || this.player.status === "readyToPlay");
    this.updateStatus({ isPlaying, shouldPlay: isIntended ? isPlaying : this.status.shouldPlay });
    if (isPlaying && this.status.shouldPlay) return void this.progress.reportPlay();
    this.reportPlayerPosition();
    this.progress.reportPause();
  }
}
