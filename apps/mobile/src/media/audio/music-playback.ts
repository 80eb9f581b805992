import type { PlaybackSession } from "@mantel/contract/playback";
import { ApiError, getErrorMessage } from "../../api/errors";
import { readQueue, writeQueueCursor, writeQueueEntries, type Queue } from "../../data/queue-storage";
import { showToastAtom } from "../../ui/toast";
import { nowPlayingAtom, positionMsAtom, queueAtom, repeatModeAtom, sessionAtom } from "./audio-state";
import {
  closeSession,
  createSpeedPreference,
  isRepeatedError,
  openSession,
  RESTART_THRESHOLD_MS,
  type Playback,
  type PlaybackContext,
} from "./playback";
import { getAdjacentIndex, getCurrentEntry } from "./queue";

const PREFETCH_LEAD_MS = 20_000;
const SAVE_INTERVAL_MS = 10_000;
const MAXIMUM_SKIPPED_TRACK_COUNT = 5;
/** tvOS keeps only 500 KB for all accounts. */
const TELEVISION_STORED_ENTRY_COUNT = 100;

/** Plays one account's queue. It keeps its position while an audiobook has the player. */
export class MusicPlayback implements Playback {
  readonly speedPreference = createSpeedPreference("music");
  positionMs: number;
  private savedPositionMs = 0;
  private session: PlaybackSession | null = null;
  /** Identifies the request whose answer is still expected. */
  private pendingRequest: Promise<PlaybackSession> | null = null;
  private prefetch: { trackId: string; request: Promise<PlaybackSession> } | null = null;
  private errorPositionMs: number | null = null;
  private skippedTrackCount = 0;

  constructor(private readonly context: PlaybackContext) {
    const { queue, positionMs } = readQueue(context.connection.storage);
    this.positionMs = positionMs;
    context.store.set(queueAtom, queue);
  }

  get queue(): Queue {
    return this.context.store.get(queueAtom);
  }

  /** For a change that leaves the playing entry current. */
  setQueue(queue: Queue): void {
    const { store, connection, platform } = this.context;
    if (queue.entries !== this.queue.entries) {
      writeQueueEntries(
        connection.storage,
        queue,
        platform.isTelevision ? TELEVISION_STORED_ENTRY_COUNT : Infinity,
      );
    }
    store.set(queueAtom, queue);
    this.savePosition();
  }

  /** Replaces the queue, and goes to the start of its current entry. */
  startQueue(queue: Queue): void {
    this.release();
    this.errorPositionMs = null;
    this.setPosition(0);
    this.setQueue(queue);
    if (this.context.output.isPlaying) void this.loadTrack();
  }

  selectIndex(currentIndex: number): void {
    this.startQueue({ ...this.queue, currentIndex });
  }

  seekTo(positionMs: number): void {
    this.setPosition(Math.max(0, Math.min(positionMs, getCurrentEntry(this.queue)?.durationMs ?? Infinity)));
    this.context.output.seek(this.positionMs);
    this.savePosition();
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
    if (!this.context.output.hasSource && !this.pendingRequest) void this.loadTrack();
  }

  handlePause(): void {
    this.savePosition();
  }

  handlePosition(positionMs: number): void {
    this.setPosition(positionMs);
    if (positionMs > RESTART_THRESHOLD_MS) this.skippedTrackCount = 0;
    if (Math.abs(positionMs - this.savedPositionMs) >= SAVE_INTERVAL_MS) this.savePosition();
    const remainingMs = (getCurrentEntry(this.queue)?.durationMs ?? 0) - positionMs;
    if (remainingMs < PREFETCH_LEAD_MS) this.prefetchNextTrack();
  }

  handleFinish(): void {
    if (this.context.store.get(repeatModeAtom) === "one") this.selectIndex(this.queue.currentIndex);
    else this.skipToNext();
  }

  /** A player error may be a lost connection, which asking the server again reveals. */
  handleError(): void {
    if (isRepeatedError(this.errorPositionMs, this.positionMs)) return this.skipUnplayableTrack();
    this.errorPositionMs = this.positionMs;
    this.release();
    void this.loadTrack();
  }

  savePosition(): void {
    this.savedPositionMs = this.positionMs;
    writeQueueCursor(this.context.connection.storage, this.queue, this.positionMs);
  }

  release(): void {
    this.context.output.unload();
    closeSession(this.context, this.session);
    this.session = null;
    this.pendingRequest = null;
    this.context.store.set(sessionAtom, null);
  }

  private setPosition(positionMs: number): void {
    this.positionMs = positionMs;
    this.context.store.set(positionMsAtom, positionMs);
  }

  private getAdjacentIndex(direction: 1 | -1): number | null {
    return getAdjacentIndex(this.queue, direction, this.context.store.get(repeatModeAtom));
  }

  /** iOS suspends a silent app in the background, so the next URL must be at hand when a track ends. */
  private prefetchNextTrack(): void {
    const trackId = this.queue.entries[this.getAdjacentIndex(1) ?? -1]?.id;
    if (trackId === undefined || trackId === this.prefetch?.trackId) return;
    const request = openSession(this.context, trackId, 0);
    // `loadTrack` repeats a failed request.
    request.catch(() => {});
    this.prefetch = { trackId, request };
  }

  private async loadTrack(): Promise<void> {
    const { connection, output, store } = this.context;
    const entry = getCurrentEntry(this.queue);
    if (!entry) return output.pause();
    const requestSession = (): Promise<PlaybackSession> =>
      openSession(this.context, entry.id, this.positionMs);
    const request =
      this.prefetch?.trackId === entry.id ? this.prefetch.request.catch(requestSession) : requestSession();
    this.prefetch = null;
    this.pendingRequest = request;
    try {
      const session = await request;
      if (request !== this.pendingRequest) return closeSession(this.context, session);
      this.pendingRequest = null;
      this.session = session;
      store.set(sessionAtom, session);
      output.load(connection.client.resolveUrl(session.streamUrl), this.positionMs);
    } catch (error) {
      if (request !== this.pendingRequest) return;
      this.pendingRequest = null;
      this.errorPositionMs = null;
      if (error instanceof ApiError && error.kind === "refused") this.skipUnplayableTrack();
      else this.context.reportFailure(getErrorMessage(error));
    }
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
