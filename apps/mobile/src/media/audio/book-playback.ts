import type { Item } from "@mantel/contract/items";
import { NO_RECORD_TIMESTAMP, type Position } from "@mantel/contract/progress";
import { atom, type Atom } from "jotai";
import { isAtEnd, isFinished } from "../../data/progress/completion";
import type { ProgressHandle } from "../../data/progress/progress-handle";
import { getPlaybackErrorMessage } from "../failure-text";
import { waitForPosition } from "../downloaded-source";
import { resolveMediaSource, type MediaSource } from "../resolve-media-source";
import { SourceLoader } from "../source-loader";
import { TimelineGate } from "../timeline-gate";
import {
  bookAtom,
  bookRepeatModeAtom,
  chapterAtom,
  openBookAtom,
  sleepTimerAtom,
  sourceAtom,
} from "./audio-state";
import { RESTART_THRESHOLD_MS, type Playback, type PlaybackContext } from "./playback";
import { calculateRewindMs, createBookPosition, findSpan, getTimeMs, locateInParts } from "./timeline";

/** The player is at the book's position while it is no further from it than this. */
const POSITION_TOLERANCE_MS = 3_000;

/** Without any field, the book resumes, or starts over if it is finished. */
export interface BookStart {
  /** On the book's timeline. */
  positionMs?: number;
  /** The `index` of a chapter of the item's detail. */
  chapterIndex?: number;
  /** The book had the player when the app ended. It stays where it was, even if that is its end. */
  isRestored?: boolean;
}

/** Plays the files of one audiobook as one timeline. Its position is the progress store's, which others move too. */
export class BookPlayback implements Playback {
  readonly loader: SourceLoader;
  private readonly itemAtom: Atom<Item>;
  private readonly progress: ProgressHandle;
  private readonly gate = new TimelineGate();
  /** Of the latest source. It stays while its successor loads. */
  private timeline: { parts: MediaSource["parts"]; durationMs: number } = { parts: [], durationMs: 0 };
  private loadedPart: MediaSource["parts"][number] | undefined;
  /** The player's previous status, on the book's timeline. It only tells a system seek from an outdated status. */
  private previousStatusMs = Infinity;
  private pausedAtMs: number | null = null;

  constructor(
    private readonly context: PlaybackContext,
    item: Item,
    /** Null once it has been applied. */
    private start: BookStart | null,
  ) {
    const { store, items, output } = context;
    this.itemAtom = atom((get) => get(items.getAtom(item.id)) ?? item);
    this.progress = context.progress.open(this.item, {
      onSeek: () => this.movePlayer(),
      onPause: () => output.pause(),
    });
    this.loader = new SourceLoader(context, {
      isIdle: () => !output.isPlaying,
      resolveSource: () => this.resolveSource(),
      loadPlayer: (source) => {
        store.set(sourceAtom, source);
        this.timeline = { parts: source.parts, durationMs: this.durationMs };
        this.progress.restatePosition(this.locatePosition());
        if (this.start) this.applyStart(this.start, source);
        this.progress.prepareLoad();
        this.gate.open();
        if (output.isPlaying) this.handlePlay();
      },
      unloadPlayer: () => output.unload(),
      handleFailure: (error) => {
        this.gate.discardCommands();
        context.reportFailure(
          error ? getPlaybackErrorMessage(error) : "This part of the audiobook can’t be played",
        );
      },
    });
    store.set(bookRepeatModeAtom, "off");
    store.set(openBookAtom, { itemAtom: this.itemAtom, progress: this.progress });
  }

  get item(): Item {
    return this.context.store.get(this.itemAtom);
  }

  get isFinished(): boolean {
    return isFinished(this.item, this.progress.position);
  }

  private get durationMs(): number {
    return this.item.durationMs ?? 0;
  }

  private get positionMs(): number {
    return getTimeMs(this.progress.position, this.durationMs);
  }

  /** Whether files have come or gone since the open source was resolved. */
  private get hasTimelineChanged(): boolean {
    if (!this.loader.source) return false;
    const distanceMs = Math.abs(getTimeMs(this.locatePosition(), this.durationMs) - this.positionMs);
    return this.timeline.durationMs !== this.durationMs || distanceMs > POSITION_TOLERANCE_MS;
  }

  seekTo(positionMs: number): void {
    this.runSeek(() => positionMs);
  }

  seekBy(offsetMs: number): void {
    this.runSeek(() => this.positionMs + offsetMs);
  }

  skipToNext(): void {
    this.runSeek(() => {
      const endMs = this.context.store.get(chapterAtom)?.endMs ?? this.durationMs;
      return endMs < this.durationMs ? endMs : null;
    });
  }

  skipToPrevious(): void {
    this.runSeek(() => {
      const chapters = this.context.store.get(bookAtom)?.chapters ?? [];
      return findSpan(chapters, this.positionMs - RESTART_THRESHOLD_MS)?.startMs ?? 0;
    });
  }

  handlePlay(): void {
    if (!this.loader.isActive || this.hasTimelineChanged) this.loader.load();
    if (!this.loader.source) return;
    if (isAtEnd(this.item, this.progress.position)) this.progress.jumpTo(this.createPosition(0), "restart");
    else this.rewindAfterPause();
    this.pausedAtMs = null;
    void this.progress.reportPlay();
    if (!this.context.output.hasSource) this.movePlayer();
  }

  handlePause(): void {
    this.pausedAtMs = Date.now();
    this.progress.reportPause();
  }

  handlePosition(filePositionMs: number): void {
    if (this.hasTimelineChanged) return this.loader.load();
    const positionMs = (this.loadedPart?.startMs ?? 0) + filePositionMs;
    const position = this.createPosition(positionMs);
    const isJump = Math.abs(positionMs - this.positionMs) > POSITION_TOLERANCE_MS;
    // False after a seek until the player reports its target, and after a reader has moved a paused book.
    const wasAtPosition = Math.abs(this.previousStatusMs - this.positionMs) <= POSITION_TOLERANCE_MS;
    this.previousStatusMs = positionMs;
    if (this.context.output.isPlaying) {
      const repeatStartMs = isJump ? null : this.findRepeatStartMs(positionMs);
      if (repeatStartMs === null) this.progress.reportPosition(position);
      else this.continueAt(repeatStartMs);
    } else if (isJump && wasAtPosition) {
      this.progress.reportSeek(position);
      this.progress.flush();
    }
  }

  handleFinish(): void {
    const nextPart = this.loader.source?.parts.find(
      ({ startMs }) => startMs > (this.loadedPart?.startMs ?? 0),
    );
    const repeatStartMs = this.findRepeatStartMs(nextPart?.startMs ?? this.durationMs);
    if (repeatStartMs !== null) return this.continueAt(repeatStartMs);
    if (nextPart) return this.continueAt(nextPart.startMs);
    this.progress.reportMove(this.createPosition(this.durationMs));
    this.context.output.pause();
  }

  savePosition(): void {
    this.progress.flush();
  }

  close(): void {
    this.progress.close();
    this.loader.release();
    this.context.store.set(openBookAtom, null);
    this.context.store.set(sourceAtom, null);
  }

  private async resolveSource(): Promise<MediaSource> {
    const choices = { startPositionMs: this.start?.positionMs ?? this.positionMs };
    const [source] = await Promise.all([
      resolveMediaSource(this.context, this.item.id, choices),
      waitForPosition(this.context, this.item, this.progress.ready),
    ]);
    const { partId } = this.progress.position;
    if (partId !== null && !source.parts.some(({ id }) => id === partId)) {
      // Only the server knows where the missing file was.
      this.progress.flush();
      await this.context.pendingWrites.flush();
      await this.progress.checkServer();
    }
    return source;
  }

  private createPosition(positionMs: number): Position {
    return createBookPosition(this.timeline.parts, positionMs, this.timeline.durationMs);
  }

  private locatePosition(): Position {
    return locateInParts(this.progress.position, this.timeline.parts, this.timeline.durationMs);
  }

  /** Runs the user's seek once the timeline is known. `getTargetMs` returns null to stay. */
  private runSeek(getTargetMs: () => number | null): void {
    if (!this.gate.isOpen && !this.loader.isActive) this.loader.load();
    this.gate.runCommand(() => {
      const targetMs = getTargetMs();
      if (targetMs === null) return;
      this.pausedAtMs = null;
      this.progress.reportSeek(this.createPosition(targetMs));
      if (!this.context.output.isPlaying) this.progress.flush();
      this.movePlayer();
    });
  }

  /** A seek that is part of playback. */
  private continueAt(positionMs: number): void {
    this.progress.reportMove(this.createPosition(positionMs));
    this.movePlayer();
  }

  /** A rewind stays in its chapter, or a sleep timer would stop at the end of the previous one. */
  private rewindAfterPause(): void {
    const rewindMs = calculateRewindMs(Date.now() - (this.pausedAtMs ?? Date.now()));
    const chapterStartMs = this.context.store.get(chapterAtom)?.startMs ?? 0;
    if (rewindMs > 0) this.continueAt(Math.max(chapterStartMs, this.positionMs - rewindMs));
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

  private movePlayer(): void {
    const { output } = this.context;
    if (this.hasTimelineChanged) return this.loader.load();
    const part = findSpan(this.loader.source?.parts ?? [], this.positionMs);
    if (!part) return;
    if (part === this.loadedPart && output.hasSource) return output.seek(this.positionMs - part.startMs);
    this.loadedPart = part;
    output.load(part.uri, this.positionMs - part.startMs);
  }

  private applyStart({ positionMs, chapterIndex, isRestored }: BookStart, { chapters }: MediaSource): void {
    this.start = null;
    const requestedMs = positionMs ?? chapters.find(({ index }) => index === chapterIndex)?.startMs;
    const startMs = requestedMs ?? (!isRestored && this.isFinished ? 0 : null);
    if (startMs !== null)
      this.progress.jumpTo(this.createPosition(startMs), startMs === 0 ? "restart" : "jump");
    // A position that the server hasn't acknowledged has no time, so the length of its pause is unknown.
    const updatedAt = this.item.progress?.updatedAt ?? NO_RECORD_TIMESTAMP;
    this.pausedAtMs = startMs === null && updatedAt !== NO_RECORD_TIMESTAMP ? Date.parse(updatedAt) : null;
  }
}
