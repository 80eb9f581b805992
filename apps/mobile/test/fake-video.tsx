import { AppState, Platform, View } from "react-native";

const IS_IOS = Platform.OS === "ios";

/**
 * expo-video's VideoPlayer, with the defaults and the event order of the preset's native source.
 * Time passes only through `advanceTo`.
 */
export class FakeVideoPlayer {
  source = null;
  status = "idle";
  playing = false;
  isReleased = false;
  currentTime = 0;
  duration = 0;
  bufferedPosition = 0;
  timeUpdateEventInterval = 0;
  // True in VideoPlayer.swift, and false in VideoPlayer.kt.
  preservesPitch = IS_IOS;
  staysActiveInBackground = false;
  isExternalPlaybackActive = false;
  isInPictureInPicture = false;
  /** Those of the VideoView that shows this player. */
  viewProps = {};
  rate = 1;
  playWhenReady = false;
  listenersByEvent = new Map();

  constructor(private readonly video) {}

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate) {
    this.rate = rate;
    // VideoPlayer.swift sets AVPlayer's rate, which starts it.
    if (IS_IOS) this.play();
  }

  /** As a multiple of the recording's: `applyPitchCorrection` in VideoPlayer.kt. */
  get pitch() {
    return this.preservesPitch ? 1 : this.rate;
  }

  addListener(eventName, listener) {
    const listeners = this.listenersByEvent.get(eventName) ?? new Set();
    this.listenersByEvent.set(eventName, listeners.add(listener));
    return { remove: () => listeners.delete(listener) };
  }

  emit(eventName, payload?) {
    for (const listener of [...(this.listenersByEvent.get(eventName) ?? [])]) listener(payload);
  }

  play() {
    this.playWhenReady = true;
    this.updatePlaying();
  }

  pause() {
    this.playWhenReady = false;
    this.updatePlaying();
  }

  /** Resolves before the source has loaded, as `replaceImpl` in VideoModule.kt and VideoPlayer.swift do. */
  async replaceAsync(source) {
    this.source = source;
    this.currentTime = 0;
    // `prepare` in VideoPlayer.kt leaves an empty playlist, which has ended.
    if (!source && !IS_IOS) this.emit("playToEnd");
    this.setStatus(source ? "loading" : "idle");
    if (source) setImmediate(() => source === this.source && !this.isReleased && this.finishLoading());
  }

  finishLoading() {
    const isSupported = this.video.canDecode(this.source);
    // Without a decoder, AVPlayer fails, while VideoPlayer.kt lists the track and plays the sound alone.
    if (!this.video.canPlay(this.source) || (IS_IOS && !isSupported)) return this.setStatus("error");
    const { source } = this;
    this.emit("sourceLoad", { availableVideoTracks: [{ isSupported }] });
    if (source === this.source) this.setStatus("readyToPlay");
  }

  release() {
    this.isReleased = true;
  }

  advanceTo(seconds) {
    this.currentTime = seconds;
    this.emit("timeUpdate", { currentTime: seconds, bufferedPosition: seconds });
  }

  /** VideoPlayer.kt becomes idle and keeps its intent. AVPlayer stays ready and pauses (VideoPlayerObserver.swift). */
  playToEnd() {
    this.emit("playToEnd");
    if (IS_IOS) this.pause();
    else this.setStatus("idle");
  }

  /** Always false in VideoModule.kt. */
  setExternalPlayback(isActive) {
    if (!IS_IOS) return;
    this.isExternalPlaybackActive = isActive;
    this.emit("isExternalPlaybackActiveChange", { isExternalPlaybackActive: isActive });
  }

  setPictureInPicture(isActive) {
    this.isInPictureInPicture = isActive;
    this.viewProps[isActive ? "onPictureInPictureStart" : "onPictureInPictureStop"]();
  }

  /** VideoManager.swift exempts a view in picture in picture, and VideoManager.kt one that merely may enter it. */
  enterBackground() {
    AppState.currentState = "background";
    const isExempt = IS_IOS ? this.isInPictureInPicture : this.viewProps.startsPictureInPictureAutomatically;
    if (!this.staysActiveInBackground && !isExempt) this.pause();
  }

  /** Both players report the status before `playing`. */
  setStatus(status, error?) {
    const oldStatus = this.status;
    this.status = status;
    this.emit("statusChange", { status, oldStatus, error });
    this.updatePlaying();
  }

  updatePlaying() {
    if (this.isReleased) throw new Error("Cannot use shared object that was already released");
    const isPlaying = this.playWhenReady && this.status === "readyToPlay";
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit("playingChange", { isPlaying, oldIsPlaying: !isPlaying });
  }
}

function FakeVideoView({ player, ...viewProps }) {
  Object.assign(player, { viewProps });
  return <View testID="video-view" />;
}

/** `players` holds every player that the app created, oldest first. */
export function createFakeVideo() {
  const players: FakeVideoPlayer[] = [];

  function createVideoPlayer() {
    players.push(new FakeVideoPlayer(video));
    return players.at(-1);
  }

  const video = {
    players,
    /** Replace it to make a source fail to load. */
    canPlay: () => true,
    /** Replace it to leave the device without a decoder for a source's picture. */
    canDecode: () => true,
    createVideoPlayer,
    VideoView: FakeVideoView,
    isPictureInPictureSupported: () => true,
    AirPlayButton: null,
  };
  return video;
}
