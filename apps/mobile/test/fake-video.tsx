import { View } from "react-native";

/** Emits the events of expo-video's VideoPlayer, but time passes only through `advanceTo`. */
export class FakeVideoPlayer {
  source = null;
  status = "idle";
  playing = false;
  isReleased = false;
  currentTime = 0;
  duration = 0;
  bufferedPosition = 0;
  playbackRate = 1;
  timeUpdateEventInterval = 0;
  availableAudioTracks = [];
  availableSubtitleTracks = [];
  listenersByEvent = new Map();

  addListener(eventName, listener) {
    const listeners = this.listenersByEvent.get(eventName) ?? new Set();
    this.listenersByEvent.set(eventName, listeners.add(listener));
    return { remove: () => listeners.delete(listener) };
  }

  emit(eventName, payload?) {
    for (const listener of [...(this.listenersByEvent.get(eventName) ?? [])]) listener(payload);
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  seekBy(seconds) {
    this.currentTime += seconds;
  }

  constructor(private readonly canPlay) {}

  async replaceAsync(source) {
    this.source = source;
    this.currentTime = 0;
    this.setStatus(source ? "loading" : "idle");
    await Promise.resolve();
    if (source) this.setStatus(this.canPlay(source) ? "readyToPlay" : "error");
  }

  release() {
    this.isReleased = true;
  }

  advanceTo(seconds) {
    this.currentTime = seconds;
    this.emit("timeUpdate", { currentTime: seconds, bufferedPosition: seconds });
  }

  setStatus(status, error?) {
    const oldStatus = this.status;
    this.status = status;
    this.emit("statusChange", { status, oldStatus, error });
  }

  setPlaying(isPlaying) {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit("playingChange", { isPlaying, oldIsPlaying: !isPlaying });
  }
}

/** `players` holds every player that the app created, oldest first. */
export function createFakeVideo() {
  const players: FakeVideoPlayer[] = [];

  function createVideoPlayer() {
    players.push(new FakeVideoPlayer((source) => video.canPlay(source)));
    return players.at(-1);
  }

  const video = {
    players,
    /** Replace it to make a source fail to load. */
    canPlay: () => true,
    createVideoPlayer,
    VideoView: () => <View testID="video-view" />,
    isPictureInPictureSupported: () => true,
    AirPlayButton: null,
  };
  return video;
}
