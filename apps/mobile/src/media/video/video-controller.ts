import type { ItemDetail } from "@mantel/contract/items";
import type { SubtitleTrack } from "@mantel/contract/playback";
import { atom, type Atom } from "jotai";
import { AppState } from "react-native";
import { getItem } from "../../api/items";
import type { AccountStores } from "../../data/account-stores";
import type { Quality } from "../../data/playback-preferences";
import { platformAtom } from "../../data/saved-servers";
import { waitForPosition } from "../downloaded-source";
import {
  getDefaultQuality,
  resolveMediaSource,
  type MediaChoices,
  type MediaSource,
} from "../resolve-media-source";
import { SourceLoader } from "../source-loader";
import { addUndecodableFormat, UNDECODABLE_FORMATS } from "../undecodable-formats";
import { VideoPlayback, type VideoStatus } from "./video-playback";
import {
  findPositionVersion,
  findStartJump,
  findVersion,
  isSameEdition,
  type VideoStart,
} from "./video-start";

interface Stream {
  /** The latest one. It stays while its successor loads. */
  source?: MediaSource;
  choices: MediaChoices;
  /** Set when only Retry is left. `error` is the request's, or undefined when the player itself failed. */
  failure?: { error: unknown };
}

export interface VideoState extends Stream, Pick<VideoStatus, "durationMs" | "speed"> {
  item: ItemDetail;
  state: "loading" | "playing" | "paused" | "ended";
  /** Stays true while a paused player buffers after a seek. */
  isPaused: boolean;
  quality: Quality | undefined;
  subtitle: SubtitleTrack | undefined;
}

/** The controller that was opened last, for the panels, which are routes above the player. */
export const videoControllerAtom = atom<VideoController | null>(null);

function deriveState(item: ItemDetail, stream: Stream, status: VideoStatus): VideoState {
  const { source, choices } = stream;
  const { hasEnded, isBuffering, isPlaying, shouldPlay, durationMs, speed } = status;
  const subtitleIndex = choices.subtitleTrack === undefined ? source?.subtitleTrack : choices.subtitleTrack;
  const readyState = isPlaying ? "playing" : "paused";
  const activeState = isBuffering ? "loading" : readyState;
  return {
    ...stream,
    item,
    durationMs,
    speed,
    state: hasEnded ? "ended" : activeState,
    isPaused: !hasEnded && !(isBuffering ? shouldPlay : isPlaying),
    quality: choices.quality ?? source?.quality,
    subtitle: source?.subtitleTracks.find(({ index }) => index === subtitleIndex),
  };
}

function isBurnedIn(track: SubtitleTrack | undefined): boolean {
  return track !== undefined && track.url === undefined;
}

/** One viewing of one video, from its construction until `close`. It chooses the sources that `playback` plays. */
export class VideoController {
  readonly playback: VideoPlayback;
  readonly stateAtom: Atom<VideoState>;
  private readonly streamAtom = atom<Stream>({ choices: {} });
  private readonly unsubscribers: (() => void)[];
  /** The last source with the original video. Null once an original has played, and once it has been recorded. */
  private suspectedSource: MediaSource | null | undefined;
  private readonly loader: SourceLoader;

  constructor(
    private readonly stores: AccountStores,
    item: ItemDetail,
    /** Null once it has been applied. */
    private start: VideoStart | null,
  ) {
    const { store, responses, isOfflineAtom } = stores;
    this.loader = new SourceLoader(stores, {
      resolveSource: (signal) => this.resolveSource(signal),
      loadPlayer: (source, signal) => {
        // The position may have moved to another version during the request.
        if (this.selectPositionVersion()) return this.loader.load();
        this.updateStream({ source });
        this.applyStart(source);
        if (this.suspectedSource !== null && source.video?.reencoded === false) this.suspectedSource = source;
        void this.playback.load(source, this.state.item, signal);
      },
      unloadPlayer: () => this.playback.unload(),
      handleFailure: (error) => {
        this.playback.gate.discardCommands();
        this.updateStream({ failure: { error } });
      },
    });
    const playback: VideoPlayback = new VideoPlayback(stores, item, {
      onFailure: (failure) => this.loader.recoverFromFailure(failure, playback.positionMs),
      onJump: () => this.loader.source && this.selectPositionVersion() && this.reloadSource(),
    });
    const itemAtom = responses.getAtom(getItem(item.id));
    this.playback = playback;
    this.stateAtom = atom((get) =>
      deriveState(get(itemAtom) ?? item, get(this.streamAtom), get(playback.statusAtom)),
    );
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") return playback.progress.flush();
      void playback.progress.checkServer();
      this.loader.replaceOutdatedSource();
    });
    this.unsubscribers = [
      () => appStateSubscription.remove(),
      store.sub(playback.statusAtom, () => this.recordUndecodableFormat()),
      store.sub(isOfflineAtom, () => {
        if (!store.get(isOfflineAtom) && this.state.failure?.error) this.reloadSource();
      }),
      store.get(platformAtom).network.subscribe(({ isConnected, isCellular }) => {
        const { source, choices } = this.state;
        if (!isConnected || !source?.baseUrl || choices.quality) return;
        if (source.quality !== getDefaultQuality(stores, isCellular)) this.reloadSource();
      }),
    ];
    this.reloadSource({ versionId: start?.versionId });
    store.set(videoControllerAtom, this);
  }

  private get state(): VideoState {
    return this.stores.store.get(this.stateAtom);
  }

  /** Continues at the same position from a new source. */
  reloadSource(changes: MediaChoices = {}): void {
    this.updateChoices(changes);
    this.updateStream({ failure: undefined });
    this.loader.load();
  }

  /** A track's index belongs to one version, so choosing a track fixes the version. */
  selectAudio(audioTrack: number): void {
    const { source, choices } = this.state;
    if (audioTrack === (choices.audioTrack ?? source?.audioTrack)) return;
    this.reloadSource({ audioTrack, versionId: source?.versionId });
  }

  selectSubtitle(track: SubtitleTrack | undefined): void {
    const { source, subtitle } = this.state;
    if (track === subtitle) return;
    if (track) this.updateChoices({ subtitleTrack: track.index, versionId: source?.versionId });
    else this.updateChoices({ subtitleTrack: null });
    if (isBurnedIn(track) || isBurnedIn(subtitle)) this.reloadSource();
    else this.loader.replaceOutdatedSource();
  }

  selectQuality(quality: Quality): void {
    if (quality === this.state.quality) this.updateChoices({ quality });
    else this.reloadSource({ quality });
  }

  close(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.playback.close();
    this.loader.release();
    this.stores.store.set(videoControllerAtom, (controller) => (controller === this ? null : controller));
  }

  private updateStream(changes: Partial<Stream>): void {
    this.stores.store.set(this.streamAtom, (stream) => ({ ...stream, ...changes }));
  }

  private updateChoices(changes: MediaChoices): void {
    this.updateStream({ choices: { ...this.state.choices, ...changes } });
  }

  /** Waits for the account's position, because a conversion starts at it. */
  private async resolveSource(signal: AbortSignal): Promise<MediaSource | null> {
    const { progress } = this.playback;
    await waitForPosition(this.stores, this.state.item, progress.ready);
    const { versionId } = progress.position;
    // A stored detail may predate the position's version.
    const isUnknownVersion =
      versionId !== null && !this.state.item.versions.some(({ id }) => id === versionId);
    if (isUnknownVersion && !this.stores.downloads?.isComplete(this.state.item.id))
      await this.stores.responses.fetch(getItem(this.state.item.id));
    if (signal.aborted) return null;
    this.selectPositionVersion();
    const { item, choices } = this.state;
    const { forceTranscode } = this.loader;
    const { positionMs } = this.findStartJump(choices.versionId)?.position ?? progress.position;
    return resolveMediaSource(this.stores, item.id, {
      ...choices,
      forceTranscode,
      startPositionMs: positionMs ?? 0,
    });
  }

  /** Chooses the position's edition, unless the viewer is starting another. Returns whether the choice changed. */
  private selectPositionVersion(): boolean {
    const { item, choices } = this.state;
    const version = findPositionVersion(item, this.playback.progress.position);
    const chosenVersion = findVersion(item, choices.versionId);
    if (this.start?.versionId || !version || !chosenVersion || isSameEdition(version, chosenVersion))
      return false;
    this.updateChoices({ versionId: version.id, audioTrack: undefined, subtitleTrack: undefined });
    return true;
  }

  private findStartJump(versionId: string | undefined): ReturnType<typeof findStartJump> {
    const { item } = this.state;
    const { position } = this.playback.progress;
    return this.start && findStartJump(item, position, findVersion(item, versionId), this.start.fromStart);
  }

  /** It waits for `source`, so that a video that can't be played keeps its position. */
  private applyStart({ versionId }: MediaSource): void {
    const { progress } = this.playback;
    const jump = this.findStartJump(versionId);
    this.start = null;
    if (jump) progress.jumpTo(jump.position, jump.reason);
    else progress.restatePosition({ ...progress.position, versionId });
  }

  /** A format is recorded only if its forced transcode plays and the original never did. */
  private recordUndecodableFormat(): void {
    const { state, source } = this.state;
    if (state !== "playing" || !this.suspectedSource) return;
    if (source?.video?.reencoded) {
      if (!this.loader.forceTranscode) return;
      const { preferences } = this.stores;
      const formats = preferences.get(UNDECODABLE_FORMATS);
      preferences.set(UNDECODABLE_FORMATS, addUndecodableFormat(formats, this.suspectedSource, Date.now()));
    }
    this.suspectedSource = null;
  }
}
