import { Platform } from "react-native";

const IS_IOS = Platform.OS === "ios";

/** Like expo-audio's player, it loads and reports asynchronously. It starts no timers. */
function createFakePlayer() {
  const listeners = {};
  const emitStatus = (changes = {}) => {
    const { currentTime, playing, isLoaded } = player;
    const timeControlStatus = playing ? "playing" : "paused";
    const status = {
      currentTime,
      playing,
      isLoaded,
      timeControlStatus,
      isBuffering: false,
      didJustFinish: false,
      error: null,
    };
    return Promise.resolve().then(() => listeners.playbackStatusUpdate({ ...status, ...changes }));
  };
  const setPlaying = (playing) => {
    if (playing === player.playing || !player.isLoaded) return;
    player.playing = playing;
    void emitStatus();
  };

  const player = {
    uri: null,
    currentTime: 0,
    playing: false,
    isLoaded: false,
    rate: 1,
    /** Null while the system controls are inactive. */
    metadata: null,
    addListener: (name, listener) => (listeners[name] = listener),
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    replace({ uri }) {
      Object.assign(player, { uri, currentTime: 0, playing: false, isLoaded: false });
      void Promise.resolve().then(() => {
        player.isLoaded = !uri.includes("corrupt");
        return emitStatus(player.isLoaded ? {} : { error: "Source error" });
      });
    },
    seekTo(seconds, toleranceBeforeMs = Infinity) {
      // The default tolerance of AudioPlayer.swift is infinite, so the position may be any earlier one.
      player.currentTime = IS_IOS ? Math.max(0, seconds - toleranceBeforeMs / 1000) : seconds;
      return emitStatus();
    },
    setPlaybackRate: (rate) => (player.rate = rate),
    setActiveForLockScreen: jest.fn((isActive, metadata) => (player.metadata = isActive ? metadata : null)),
    updateLockScreenMetadata: (metadata) => (player.metadata = metadata),
    setQueueModes: jest.fn(),

    emitTick(seconds) {
      player.currentTime = seconds;
      return emitStatus();
    },
    emitFinish() {
      player.playing = false;
      return emitStatus({ didJustFinish: true });
    },
    /** The end of a call. `resumePlayback` in AudioPlayer.swift plays at 1×. */
    resumeAfterInterruption() {
      if (IS_IOS) player.rate = 1;
      setPlaying(true);
    },
    emitRemoteCommand: (command) => listeners.remoteCommand({ command }),
  };
  return player;
}

/** Call `player.play`, `pause` or `seekTo` to act as the system controls, which bypass JavaScript. */
export function createFakeAudio() {
  const player = createFakePlayer();
  return { player, createAudioPlayer: () => player, setAudioModeAsync: jest.fn(async () => {}) };
}
