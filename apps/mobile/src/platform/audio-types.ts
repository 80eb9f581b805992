import type { AudioMode, AudioPlayerOptions, AudioPlayer as ExpoAudioPlayer } from "expo-audio";

export type RepeatMode = "off" | "all" | "one";
export type RemoteCommand =
  "next" | "previous" | "shuffleOn" | "shuffleOff" | "repeatOff" | "repeatAll" | "repeatOne";

export type AudioStatus = Pick<
  ExpoAudioPlayer["currentStatus"],
  "currentTime" | "playing" | "timeControlStatus" | "isLoaded" | "isBuffering" | "didJustFinish" | "error"
>;

export interface AudioPlayerEvents {
  playbackStatusUpdate: (status: AudioStatus) => void;
  remoteCommand: (event: { command: RemoteCommand }) => void;
}

/** The part of expo-audio's player that the app uses, with the additions of its patch in `patches/`. */
export interface AudioPlayer extends Pick<
  ExpoAudioPlayer,
  | "playing"
  | "isLoaded"
  | "play"
  | "pause"
  | "seekTo"
  | "setPlaybackRate"
  | "setActiveForLockScreen"
  | "updateLockScreenMetadata"
> {
  replace: (source: { uri: string }) => void;
  addListener: <Name extends keyof AudioPlayerEvents>(
    name: Name,
    listener: AudioPlayerEvents[Name],
  ) => unknown;
  setQueueModes: (isShuffled: boolean, repeatMode: RepeatMode) => void;
}

export interface Audio {
  createAudioPlayer: (source: null, options: AudioPlayerOptions) => AudioPlayer;
  setAudioModeAsync: (mode: Partial<AudioMode>) => Promise<void>;
}
