import type { AccountStores } from "../../data/account-stores";
import type { SourceLoader } from "../source-loader";
import type { AudioOutput } from "./audio-output";

/** Further into a song or a chapter than this, Previous restarts it. */
export const RESTART_THRESHOLD_MS = 3_000;

/** Bound to one account. */
export interface PlaybackContext extends AccountStores {
  output: AudioOutput;
  /** Pauses, and tells the user why. */
  reportFailure: (message: string) => void;
}

/** What has the player: the music queue or one audiobook. */
export interface Playback {
  readonly loader: SourceLoader;
  seekTo: (positionMs: number) => void;
  seekBy: (offsetMs: number) => void;
  skipToNext: () => void;
  skipToPrevious: () => void;
  handlePlay: () => void;
  handlePause: () => void;
  handlePosition: (filePositionMs: number) => void;
  handleFinish: () => void;
  savePosition: () => void;
}
