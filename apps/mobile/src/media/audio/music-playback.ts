import type { TrackQuery } from "@mantel/contract/tracks";
import { atom } from "jotai";
import { ApiError, getErrorMessage, isConnectionError, isFileUnavailable } from "../../api/errors";
import { getTracks } from "../../api/items";
import { isAlbumDownloaded, listDownloadedTracks } from "../../data/downloads/downloaded-items";
import { readQueue, writeQueueCursor, writeQueueEntries, type Queue } from "../../data/queue-storage";
import { platformAtom } from "../../data/saved-servers";
import { showToastAtom } from "../../ui/toast";
import { resolveMediaSource, type MediaSource } from "../resolve-media-source";
import { SourceLoader } from "../source-loader";
import { nowPlayingAtom, queueAtom, repeatModeAtom, sourceAtom, trackPositionMsAtom } from "./audio-state";
import { RESTART_THRESHOLD_MS, type Playback, type PlaybackContext } from "./playback";
import { getAdjacentIndex, getCurrentEntry, type QueueTrack } from "./queue";

const PREFETCH_LEAD_MS = 20_000;
const SAVE_INTERVAL_MS = 10_000;
const MAXIMUM_SKIPPED_TRACK_COUNT = 5;
/** tvOS keeps only 500 KB for all accounts. */
const TELEVISION_STORED_ENTRY_COUNT = 100;

/** Plays one account's queue. It keeps its position while an audiobook has the player. */
export class MusicPlayback implements Playback {
  /** The current entry's. */
  loader: SourceLoader;
  private savedPositionMs = 0;
  private prefetch: { trackId: string; request: Promise<MediaSource | null> } | null = null;
  private skippedTrackCount = 0;

  constructor(readonly context: PlaybackContext) {
    const { queue, positionMs } = readQueue(context.storage);
    this.loader = this.createLoader();
    context.store.set(trackPositionMsAtom, positionMs);
    context.store.set(queueAtom, queue);
  }

  get queue(): Queue {
    return this.context.store.get(queueAtom);
  }

  private get positionMs(): number {
    return this.context.store.get(trackPositionMsAtom);
  }

  async fetchTracks(query: TrackQuery): Promise<QueueTrack[]> {
    const { store, client, isOfflineAtom } = this.context;
    const downloadedGroups = store.get(atom((get) => listDownloadedTracks(get, this.context, query)));
    const hasDownloads = downloadedGroups.length > 0;
    // A server that has just become unreachable would delay the start by a timeout.
    const isWholeAlbum = store.get(atom((get) => isAlbumDownloaded(get, this.context, query.itemId)));
    const groups =
      isWholeAlbum || (hasDownloads && store.get(isOfflineAtom))
        ? downloadedGroups
        : await client.send(getTracks(query)).catch((error: unknown) => {
            if (hasDownloads) return downloadedGroups;
            throw error;
          });
    this.context.items.receiveTracks(groups);
    return groups.flatMap(({ album, tracks }) =>
      tracks.map(({ id, durationMs }) => ({ id, durationMs, albumId: album.id })),
    );
  }

  /** For a change that leaves the playing entry current. */
  setQueue(queue: Queue): void {
    const { store, storage } = this.context;
    const maximumLength = store.get(platformAtom).isTelevision ? TELEVISION_STORED_ENTRY_COUNT : Infinity;
    if (queue.entries !== this.queue.entries) writeQueueEntries(storage, queue, maximumLength);
    store.set(queueAtom, queue);
    this.savePosition();
  }

  /** Replaces the queue, and goes to the start of its current entry. */
  startQueue(queue: Queue): void {
    this.loader.release();
    this.loader = this.createLoader();
    this.context.store.set(trackPositionMsAtom, 0);
    this.setQueue(queue);
    if (this.context.output.isPlaying && queue.entries.length > 0) this.loader.load();
  }

  selectIndex(currentIndex: number): void {
    this.startQueue({ ...this.queue, currentIndex });
  }

  seekTo(positionMs: number): void {
    const durationMs = getCurrentEntry(this.queue)?.durationMs ?? Infinity;
    this.context.store.set(trackPositionMsAtom, Math.max(0, Math.min(positionMs, durationMs)));
    this.context.output.seek(this.positionMs);
    this.savePosition();
  }

  seekBy(offsetMs: number): void {
    this.seekTo(this.positionMs + offsetMs);
  }

  /** Past the last track, the queue returns to its first and pauses. */
  skipToNext(): void {
    const index = this.getAdjacentIndex(1);
    if (index === null) this.context.output.pause();
    this.selectIndex(index ?? 0);
  }

  skipToPrevious(): void {
    const index = this.getAdjacentIndex(-1);
    if (index === null || this.positionMs > RESTART_THRESHOLD_MS) this.seekTo(0);
    else this.selectIndex(index);
  }

  handlePlay(): void {
    this.skippedTrackCount = 0;
    if (this.queue.entries.length === 0) this.context.output.pause();
    else if (!this.loader.isActive) this.loader.load();
  }

  handlePause(): void {
    this.savePosition();
  }

  handlePosition(positionMs: number): void {
    this.context.store.set(trackPositionMsAtom, positionMs);
    if (positionMs > RESTART_THRESHOLD_MS) this.skippedTrackCount = 0;
    if (Math.abs(positionMs - this.savedPositionMs) >= SAVE_INTERVAL_MS) this.savePosition();
    const remainingMs = (getCurrentEntry(this.queue)?.durationMs ?? 0) - positionMs;
    if (remainingMs < PREFETCH_LEAD_MS) this.prefetchNextTrack();
  }

  handleFinish(): void {
    if (this.context.store.get(repeatModeAtom) === "one") this.selectIndex(this.queue.currentIndex);
    else this.skipToNext();
  }

  savePosition(): void {
    this.savedPositionMs = this.positionMs;
    writeQueueCursor(this.context.storage, this.queue, this.positionMs);
  }

  /** While the server is unreachable, the nearest downloaded entry in `direction`, if there is one. */
  private getAdjacentIndex(direction: 1 | -1): number | null {
    const { store, isOfflineAtom } = this.context;
    const downloadedIndex = store.get(isOfflineAtom) ? this.findDownloadedIndex(direction) : null;
    return downloadedIndex ?? getAdjacentIndex(this.queue, direction, store.get(repeatModeAtom));
  }

  /** iOS suspends a silent app in the background, so the next URL must be at hand when a track ends. */
  private prefetchNextTrack(): void {
    const trackId = this.queue.entries[this.getAdjacentIndex(1) ?? -1]?.id;
    if (trackId === undefined || trackId === this.prefetch?.trackId) return;
    // The track's loader repeats a failed request.
    const request = resolveMediaSource(this.context, trackId, { startPositionMs: 0 }).catch(() => null);
    this.prefetch = { trackId, request };
  }

  private createLoader(): SourceLoader {
    const { store, output, reportFailure } = this.context;
    return new SourceLoader(this.context, {
      isIdle: () => !output.isPlaying,
      resolveSource: async () => {
        const { prefetch, positionMs: startPositionMs } = this;
        const trackId = getCurrentEntry(this.queue)?.id ?? "";
        this.prefetch = null;
        const source = prefetch?.trackId === trackId ? await prefetch.request : null;
        return source ?? resolveMediaSource(this.context, trackId, { startPositionMs });
      },
      loadPlayer: (source) => {
        store.set(sourceAtom, source);
        output.load(source.parts[0]?.uri ?? "", this.positionMs);
      },
      unloadPlayer() {
        output.unload();
        store.set(sourceAtom, null);
      },
      handleFailure: (error) => {
        const downloadedIndex = isConnectionError(error) ? this.findDownloadedIndex(1) : null;
        if (downloadedIndex !== null) return this.selectIndex(downloadedIndex);
        const isRefused = error instanceof ApiError && error.kind === "refused";
        // The following tracks are probably on the same unavailable disk.
        if (!error || (isRefused && !isFileUnavailable(error))) this.skipUnplayableTrack();
        else reportFailure(getErrorMessage(error));
      },
    });
  }

  /** The nearest other entry in `direction` that is downloaded. With repeat, the search wraps around. */
  private findDownloadedIndex(direction: 1 | -1): number | null {
    const { queue } = this;
    const repeatMode = this.context.store.get(repeatModeAtom);
    let index = getAdjacentIndex(queue, direction, repeatMode);
    while (index !== null && index !== queue.currentIndex) {
      if (this.context.downloads?.isComplete(queue.entries[index]?.id ?? "")) return index;
      index = getAdjacentIndex({ ...queue, currentIndex: index }, direction, repeatMode);
    }
    return null;
  }

  private skipUnplayableTrack(): void {
    const message = `“${this.context.store.get(nowPlayingAtom)?.title}” can’t be played`;
    this.skippedTrackCount += 1;
    const isAtLimit =
      this.skippedTrackCount >= Math.min(MAXIMUM_SKIPPED_TRACK_COUNT, this.queue.entries.length);
    if (isAtLimit || this.getAdjacentIndex(1) === null) return this.context.reportFailure(message);
    this.context.store.set(showToastAtom, { message: `${message}, so it was skipped` });
    this.skipToNext();
  }
}
