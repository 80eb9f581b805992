import type { Audio, AudioPlayer, AudioStatus, RemoteCommand } from "../../platform/audio-types";

const TICK_INTERVAL_MS = 500;
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: "doNotMix",
} as const;

export interface OutputListener {
  /** From the app, the system controls, a call or unplugged headphones. */
  onPlayingChange: (isPlaying: boolean) => void;
  onBufferingChange: (isBuffering: boolean) => void;
  /** Within the loaded file. Never from before a load or a seek. */
  onPosition: (positionMs: number) => void;
  onFinish: () => void;
  onError: () => void;
  onRemoteCommand: (command: RemoteCommand) => void;
}

interface Source {
  phase: "loading" | "seeking" | "ready";
  /** The latest seek target. */
  targetMs: number;
}

/** The app's one native player. It turns expo-audio's statuses into events, and starts no timers. */
export class AudioOutput {
  /** The intent, which outlasts loading, stalls and a change of file. */
  isPlaying = false;
  private createdPlayer: AudioPlayer | null = null;
  private source: Source | null = null;
  /** Whether the native player has started since it was last stopped. */
  private hasStarted = false;
  private wasAudible = false;
  private speed = 1;

  constructor(
    private readonly audio: Audio,
    private readonly listener: OutputListener,
  ) {}

  get hasSource(): boolean {
    return this.source !== null;
  }

  get player(): AudioPlayer {
    if (this.createdPlayer) return this.createdPlayer;
    // Without keepAudioSessionActive, iOS deactivates the audio session between tracks.
    const player = this.audio.createAudioPlayer(null, {
      updateInterval: TICK_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    player.addListener("playbackStatusUpdate", (status) => this.handleStatus(status));
    player.addListener("remoteCommand", ({ command }) => this.listener.onRemoteCommand(command));
    this.createdPlayer = player;
    return player;
  }

  load(uri: string, positionMs: number): void {
    this.unload();
    this.source = { phase: "loading", targetMs: positionMs };
    this.player.replace({ uri });
    this.player.setPlaybackRate(this.speed);
    if (positionMs === 0) this.startPlayer();
  }

  /** Silences the current file and ignores its statuses. */
  unload(): void {
    this.source = null;
    this.stopPlayer();
    this.listener.onBufferingChange(true);
  }

  play(): void {
    if (this.isPlaying) return;
    if (!this.source) this.listener.onBufferingChange(true);
    this.setPlaying(true);
    // expo-video changes the audio session, so the mode is set each time. A refused mode still allows playback.
    const startIfReady = (): void => {
      if (this.source?.phase === "ready") this.startPlayer();
    };
    this.audio.setAudioModeAsync(AUDIO_MODE).then(startIfReady, startIfReady);
  }

  pause(): void {
    this.stopPlayer();
    this.setPlaying(false);
  }

  seek(positionMs: number): void {
    if (!this.source) return;
    this.source.targetMs = positionMs;
    if (this.source.phase !== "loading") void this.seekPlayer(this.source);
  }

  setSpeed(speed: number): void {
    this.speed = speed;
    this.createdPlayer?.setPlaybackRate(speed);
  }

  private setPlaying(isPlaying: boolean): void {
    if (isPlaying === this.isPlaying) return;
    this.isPlaying = isPlaying;
    this.listener.onPlayingChange(isPlaying);
  }

  private startPlayer(): void {
    if (this.isPlaying) this.player.play();
  }

  private stopPlayer(): void {
    this.hasStarted = false;
    this.wasAudible = false;
    this.createdPlayer?.pause();
  }

  private async seekPlayer(source: Source): Promise<void> {
    const { targetMs } = source;
    source.phase = "seeking";
    // The default tolerance on iOS is infinite.
    await this.player.seekTo(targetMs / 1000, 0, 0);
    if (source !== this.source || targetMs !== source.targetMs) return;
    source.phase = "ready";
    if (!this.hasStarted) this.startPlayer();
  }

  private handleStatus(status: AudioStatus): void {
    const { source } = this;
    if (!source) return this.handleStatusWithoutSource(status);
    if (status.error) {
      this.unload();
      return this.listener.onError();
    }
    if (source.phase === "loading") {
      // A status can be older than `replace`; the player's property is current.
      if (!status.isLoaded || !this.player.isLoaded) return;
      if (source.targetMs > 0) return void this.seekPlayer(source);
      source.phase = "ready";
      return this.startPlayer();
    }
    if (status.didJustFinish) {
      this.unload();
      return this.listener.onFinish();
    }
    if (source.phase === "seeking") return;
    this.listener.onBufferingChange(status.isBuffering);
    this.listener.onPosition(Math.round(status.currentTime * 1000));
    if (source === this.source) this.followPlayer(status);
  }

  /** The system's Play reaches the native player directly, which still holds the previous file. */
  private handleStatusWithoutSource(status: AudioStatus): void {
    if (!status.playing || !this.player.playing) return;
    this.stopPlayer();
    this.play();
  }

  /** The system plays and pauses without JavaScript, so both are inferred from statuses. */
  private followPlayer({ playing, isBuffering, timeControlStatus }: AudioStatus): void {
    const isAudible = playing && !isBuffering;
    if (isAudible && !this.wasAudible && this.player.playing) {
      this.hasStarted = true;
      this.wasAudible = true;
      // Android drops audio focus on each pause or stall, and iOS resumes after a call at 1×.
      this.player.play();
      this.player.setPlaybackRate(this.speed);
      this.setPlaying(true);
    } else if (!isAudible) {
      this.wasAudible = false;
      if (!this.hasStarted || isBuffering || timeControlStatus !== "paused") return;
      this.hasStarted = false;
      this.setPlaying(false);
    }
  }
}
