import { type Item } from "@mantel/contract/items";
import type { PlaybackSession } from "@mantel/contract/playback";
import type { Position } from "@mantel/contract/progress";
import { getErrorMessage } from "../../api/errors";
import { getItem } from "../../api/items";
import type { Preference } from "../../data/preference-store";
import { createTimePosition, shouldStartOver } from "../../data/progress/positions";
import type { ProgressHandle } from "../../data/progress/progress-handle";
import {
  bookAtom,
  bookRepeatModeAtom,
  chapterAtom,
  positionMsAtom,
  sessionAtom,
  sleepTimerAtom,
} from "./audio-state";
import {
  closeSession,
  createSpeedPreference,
  isRepeatedError,
  openSession,
  RESTART_THRESHOLD_MS,
  type Playback,
  type PlaybackContext,
} from "./playback";
import { calculateRewindMs, createAudioChapters, findSpan } from "./timeline";

/** While paused, a position further than this from the last one is a seek from the system controls. */
const REMOTE_SEEK_THRESHOLD_MS = 3_000;

/** Without either field, the book resumes. */
export interface BookStart {
  /** On the book's timeline. */
  positionMs?: number;
  /** The `index` of a chapter of the item's detail. */
  chapterIndex?: number;
}

type Part = Pick<PlaybackSession, "streamUrl"> & { startMs: number };

/** Plays the files of one audiobook as one timeline, and reports to the progress module. */
export class BookPlayback implements Playback {
  readonly speedPreference: Preference<number>;
  private readonly progress: ProgressHandle;
  private readonly durationMs: number;
  private session: PlaybackSession | null = null;
  private parts: Part[] = [];
  private loadedPart: Part | undefined;
  /** False from a seek until the player reports its target, so that a late status isn't taken for a seek. */
  private isSeekConfirmed = false;
  private isOpening = false;
  private isReleased = false;
  private pausedAtMs: number | null = null;
  private errorPositionMs: number | null = null;

  constructor(
    private readonly context: PlaybackContext,
    readonly item: Item,
    /** Null once it has been applied. */
    private start: BookStart | null,
  ) {
    this.durationMs = item.durationMs ?? 0;
    this.speedPreference = createSpeedPreference(item.id);
    this.progress = context.connection.progress.open(item, {
      onSeek: (position) => this.movePlayer(this.getTimeMs(position)),
      onPause: () => context.output.pause(),
    });
    context.store.set(bookRepeatModeAtom, "off");
    context.store.set(positionMsAtom, start?.positionMs ?? this.getTimeMs(this.progress.position));
    context.store.set(bookAtom, { item, progress: this.progress, chapters: createAudioChapters(item, []) });
  }

  private get positionMs(): number {
    return this.context.store.get(positionMsAtom);
  }

  seekTo(positionMs: number): void {
    if (this.start) this.start = { positionMs };
    this.pausedAtMs = null;
    const position = createTimePosition(positionMs, this.durationMs);
    this.progress.reportSeek(position);
    if (!this.context.output.isPlaying) this.progress.flush();
    this.movePlayer(this.getTimeMs(position));
  }

  skipToNext(): void {
    const endMs = this.context.store.get(chapterAtom)?.endMs ?? this.durationMs;
    if (endMs < this.durationMs) this.seekTo(endMs);
  }

  skipToPrevious(): void {
    const chapters = this.context.store.get(bookAtom)?.chapters ?? [];
    this.seekTo(findSpan(chapters, this.positionMs - RESTART_THRESHOLD_MS)?.startMs ?? 0);
  }

  handlePlay(): void {
    if (!this.session) return void this.open();
    const rewindMs = calculateRewindMs(Date.now() - (this.pausedAtMs ?? Date.now()));
    // Another player or reader on this device may have moved the session while this one was paused.
    const positionMs = this.getTimeMs(this.progress.position);
    if (positionMs >= this.durationMs) this.progress.jumpTo(createTimePosition(0, this.durationMs));
    else if (rewindMs > 0) this.seekTo(positionMs - rewindMs);
    this.pausedAtMs = null;
    void this.progress.reportPlay();
    if (!this.context.output.hasSource) this.movePlayer(this.positionMs);
  }

  handlePause(): void {
    this.pausedAtMs = Date.now();
    this.progress.reportPause();
  }

  handlePosition(filePositionMs: number): void {
    const positionMs = (this.loadedPart?.startMs ?? 0) + filePositionMs;
    const position = createTimePosition(positionMs, this.durationMs);
    const isJump = Math.abs(positionMs - this.positionMs) > REMOTE_SEEK_THRESHOLD_MS;
    if (!isJump) this.isSeekConfirmed = true;
    if (this.context.output.isPlaying) {
      const repeatStartMs = isJump ? null : this.findRepeatStartMs(positionMs);
      if (repeatStartMs !== null) return this.seekTo(repeatStartMs);
      this.progress.reportPosition(position);
    } else if (isJump) {
      if (!this.isSeekConfirmed) return;
      this.progress.reportSeek(position);
      this.progress.flush();
    }
    this.context.store.set(positionMsAtom, positionMs);
  }

  handleFinish(): void {
    const nextPart = this.parts.find(({ startMs }) => startMs > (this.loadedPart?.startMs ?? 0));
    const repeatStartMs = this.findRepeatStartMs(nextPart?.startMs ?? this.durationMs);
    if (repeatStartMs !== null) return this.seekTo(repeatStartMs);
    if (nextPart) return this.seekTo(nextPart.startMs);
    this.progress.reportSeek(createTimePosition(this.durationMs, this.durationMs));
    this.context.store.set(positionMsAtom, this.durationMs);
    this.context.output.pause();
  }

  handleError(): void {
    this.closeSession();
    const isRepeated = isRepeatedError(this.errorPositionMs, this.positionMs);
    this.errorPositionMs = isRepeated ? null : this.positionMs;
    if (isRepeated) this.context.reportFailure("This part of the audiobook can’t be played");
    else void this.open();
  }

  savePosition(): void {
    this.progress.flush();
  }

  release(): void {
    this.isReleased = true;
    this.progress.close();
    this.closeSession();
    this.context.store.set(bookAtom, null);
  }

  /** Where to return to on reaching `positionMs`, or null to play on. A sleep timer's chapter end wins. */
  private findRepeatStartMs(positionMs: number): number | null {
    const { store } = this.context;
    const repeatMode = store.get(bookRepeatModeAtom);
    const chapter = store.get(chapterAtom);
    if (store.get(sleepTimerAtom)?.type === "chapterEnd") return null;
    if (repeatMode === "one" && chapter && positionMs >= chapter.endMs) return chapter.startMs;
    return repeatMode === "all" && positionMs >= this.durationMs ? 0 : null;
  }

  private getTimeMs({ positionMs, percent }: Position): number {
    return positionMs ?? Math.round((percent / 100) * this.durationMs);
  }

  private closeSession(): void {
    this.context.output.unload();
    closeSession(this.context, this.session);
    this.session = null;
    this.parts = [];
    this.context.store.set(sessionAtom, null);
  }

  private movePlayer(positionMs: number): void {
    const { store, output, connection } = this.context;
    store.set(positionMsAtom, positionMs);
    this.isSeekConfirmed = false;
    const part = findSpan(this.parts, positionMs);
    if (!part) return;
    if (part === this.loadedPart && output.hasSource) return output.seek(positionMs - part.startMs);
    this.loadedPart = part;
    output.load(connection.client.resolveUrl(part.streamUrl), positionMs - part.startMs);
  }

  private async open(): Promise<void> {
    if (this.isOpening) return;
    const { connection, store, output } = this.context;
    this.isOpening = true;
    try {
      const [detail, session] = await Promise.all([
        connection.responses.fetch(getItem(this.item.id)),
        openSession(this.context, this.item.id, this.positionMs),
        this.progress.ready,
      ]);
      if (this.isReleased) return closeSession(this.context, session);
      store.set(bookAtom, {
        item: detail,
        progress: this.progress,
        chapters: createAudioChapters(detail, detail.chapters),
      });
      if (this.start) {
        const { positionMs, chapterIndex } = this.start;
        const chapter = detail.chapters.find(({ index }) => index === chapterIndex);
        this.applyStart(positionMs ?? chapter?.startMs ?? null, detail);
      }
      this.session = session;
      this.parts = session.parts ?? [{ streamUrl: session.streamUrl, startMs: 0 }];
      store.set(sessionAtom, session);
      store.set(positionMsAtom, this.getTimeMs(this.progress.prepareLoad()));
      if (output.isPlaying) this.handlePlay();
    } catch (error) {
      if (!this.isReleased) this.context.reportFailure(getErrorMessage(error));
    } finally {
      this.isOpening = false;
    }
  }

  private applyStart(requestedMs: number | null, { progress: record }: Item): void {
    this.start = null;
    const startMs = requestedMs ?? (shouldStartOver(this.progress.position, this.durationMs) ? 0 : null);
    if (startMs !== null) this.progress.jumpTo(createTimePosition(startMs, this.durationMs));
    this.pausedAtMs = startMs === null && record ? Date.parse(record.updatedAt) : null;
  }
}
