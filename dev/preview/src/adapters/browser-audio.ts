import type { Audio, AudioPlayer, AudioPlayerEvents } from "@mantel/mobile/src/platform/audio-types";

const STATUS_EVENTS = ["canplay", "playing", "pause", "waiting", "timeupdate", "seeked", "ended", "error"];

function showMetadata(metadata: Parameters<AudioPlayer["updateLockScreenMetadata"]>[0] | undefined): void {
  navigator.mediaSession.metadata = metadata
    ? new MediaMetadata({
        title: metadata.title,
        artist: metadata.artist,
        album: metadata.albumTitle,
        artwork: metadata.artworkUrl ? [{ src: metadata.artworkUrl }] : [],
      })
    : null;
}

/** expo-audio's web player reports a seek as a pause and an empty element as loaded; a phone does neither. */
function createAudioPlayer(): AudioPlayer {
  const element = document.body.appendChild(document.createElement("audio"));
  const hasData = (): boolean => element.readyState >= element.HAVE_FUTURE_DATA;
  const isPlaying = (): boolean => !element.paused && !element.ended && hasData();

  function addStatusListener(listener: AudioPlayerEvents["playbackStatusUpdate"]): void {
    for (const eventName of STATUS_EVENTS) {
      element.addEventListener(eventName, () => {
        if (element.ended && eventName !== "ended") return;
        listener({
          currentTime: element.currentTime,
          playing: isPlaying(),
          timeControlStatus: element.paused ? "paused" : "playing",
          isLoaded: hasData(),
          isBuffering: !element.paused && !hasData(),
          didJustFinish: eventName === "ended",
          error: eventName === "error" ? `MediaError ${element.error?.code}` : null,
        });
      });
    }
  }

  /** Media keys stand in for the lock screen's buttons. A browser has none for shuffle or repeat. */
  function addRemoteCommandListener(listener: AudioPlayerEvents["remoteCommand"]): void {
    navigator.mediaSession.setActionHandler("nexttrack", () => listener({ command: "next" }));
    navigator.mediaSession.setActionHandler("previoustrack", () => listener({ command: "previous" }));
  }

  return {
    get playing() {
      return isPlaying();
    },
    get isLoaded() {
      return hasData();
    },
    // The element's error event reports a failure, as a native player's status does.
    play: () => void element.play().catch(() => {}),
    pause: () => element.pause(),
    replace: ({ uri }) => element.setAttribute("src", uri),
    seekTo(seconds) {
      element.currentTime = seconds;
      return Promise.resolve();
    },
    setPlaybackRate(rate) {
      element.defaultPlaybackRate = rate;
      element.playbackRate = rate;
    },
    addListener(name, listener) {
      if (name === "playbackStatusUpdate")
        addStatusListener(listener as AudioPlayerEvents["playbackStatusUpdate"]);
      else addRemoteCommandListener(listener as AudioPlayerEvents["remoteCommand"]);
    },
    setActiveForLockScreen: (isActive, metadata) => showMetadata(isActive ? metadata : undefined),
    updateLockScreenMetadata: showMetadata,
    setQueueModes(isShuffled, repeatMode) {
      Object.assign(element.dataset, { isShuffled, repeatMode });
    },
  };
}

export const browserAudio: Audio = { createAudioPlayer, setAudioModeAsync: () => Promise.resolve() };
