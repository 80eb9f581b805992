import type { Item } from "@mantel/contract/items";
import { NO_RECORD_TIMESTAMP } from "@mantel/contract/progress";
import { atom, type Atom } from "jotai";
import { getErrorMessage } from "../../api/errors";
import { createTimePosition, isFinished, shouldStartOver } from "../../data/progress/positions";
import type { ProgressHandle } from "../../data/progress/progress-handle";
import { resolveMediaSource, type MediaSource } from "../resolve-media-source";
import { SourceLoader } from "../source-loader";
import {
  bookAtom,
  bookRepeatModeAtom,
  chapterAtom,
  openBookAtom,
  sleepTimerAtom,
  sourceAtom,
} from "./audio-state";
import { RESTART_THRESHOLD_MS, type Playback, type PlaybackContext } from "./playback";
import { calculateRewindMs, findSpan, getTimeMs } from "./timeline";

/** The player is at the book's position while it is no further from it than this. */
const POSITION_TOLERANCE_MS = 3_000;

/** Without either field, the book resumes. */
export interface BookStart {
  /** On the book's timeline. */
  positionMs?: number;
  /** The `index` of a chapter of the item's detail. */
  chapterIndex?: number;
}

/** Plays the files of one audiobook as one timeline. Its position is the progress store's, which others move too. */
export class BookPlayback implements Playback {
  readonly loader: SourceLoader;
  private readonly itemAtom: Atom<Item>;
  private readonly progress: ProgressHandle;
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
      resolveSource: async () => {
        const choices = { startPositionMs: this.start?.positionMs ?? this.positionMs };
        const [source] = await Promise.all([
          resolveMediaSource(context, item.id, choices),
          this.progress.ready,
        ]);
        return source;
      },
      loadPlayer: (source) => {
        store.set(sourceAtom, source);
        if (this.start) this.applyStart(this.start, source);
        this.progress.prepareLoad();
        if (output.isPlaying) this.handlePlay();
      },
      unloadPlayer: () => output.unload(),
      handleFailure: (error) =>
        context.reportFailure(error ? getErrorMessage(error) : "This part of the audiobook can’t be played"),
    });
    store.set(bookRepeatModeAtom, "off");
    store.set(openBookAtom, { itemAtom: this.itemAtom, progress: this.progress });
  }

  get item(): Item {
    return this.context.store.get(this.itemAtom);
  }

  private get durationMs(): number {
    return this.item.durationMs ?? 0;
  }

  private get positionMs(): number {
    return getTimeMs(this.progress.position, this.durationMs);
  }

  seekTo(positionMs: number): void {
    if (this.start) this.start = { positionMs };
    this.pausedAtMs = null;
    this.progress.reportSeek(createTimePosition(positionMs, this.durationMs));
    if (!this.context.output.isPlaying) this.progress.flush();
    this.movePlayer();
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
    if (!this.loader.isActive) this.loader.load();
    if (!this.loader.source) return;
    const rewindMs = calculateRewindMs(Date.now() - (this.pausedAtMs ?? Date.now()));
    if (isFinished(this.progress.position)) this.progress.jumpTo(createTimePosition(0, this.durationMs));
    else if (rewindMs > 0) this.seekTo(this.positionMs - rewindMs);
    this.pausedAtMs = null;
    void this.progress.reportPlay();
    if (!this.context.output.hasSource) this.movePlayer();
  }

  handlePause(): void {
    this.pausedAtMs = Date.now();
    this.progress.reportPause();
  }

  handlePosition(filePositionMs: number): void {
    const positionMs = (this.loadedPart?.startMs ?? 0) + filePositionMs;
    const position = createTimePosition(positionMs, this.durationMs);
    const isJump = Math.abs(positionMs - this.positionMs) > POSITION_TOLERANCE_MS;
    // False after a seek until the player reports its target, and after a reader has moved a paused book.
    const wasAtPosition = Math.abs(this.previousStatusMs - this.positionMs) <= POSITION_TOLERANCE_MS;
    this.previousStatusMs = positionMs;
    if (this.context.output.isPlaying) {
      const repeatStartMs = isJump ? null : this.findRepeatStartMs(positionMs);
      if (repeatStartMs === null) this.progress.reportPosition(position);
      else this.seekTo(repeatStartMs);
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
    if (repeatStartMs !== null) return this.seekTo(repeatStartMs);
    if (nextPart) return this.seekTo(nextPart.startMs);
    this.progress.reportSeek(createTimePosition(this.durationMs, this.durationMs));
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
    const part = findSpan(this.loader.source?.parts ?? [], this.positionMs);
    if (!part) return;
    if (part === this.loadedPart && output.hasSource) return output.seek(this.positionMs - part.startMs);
    this.loadedPart = part;
    output.load(part.uri, this.positionMs - part.startMs);
  }

  private applyStart({ positionMs, chapterIndex }: BookStart, { chapters }: MediaSource): void {
    this.start = null;
    const requestedMs = positionMs ?? chapters.find(({ index }) => index === chapterIndex)?.startMs;
    const startMs = requestedMs ?? (shouldStartOver(this.progress.position, this.durationMs) ? 0 : null);
    if (startMs !== null) this.progress.jumpTo(createTimePosition(startMs, this.durationMs));
    // A position that the server hasn't acknowledged has no time, so the length of its pause is unknown.
    const updatedAt = this.item.progress?.updatedAt ?? NO_RECORD_TIMESTAMP;
    this.pausedAtMs = startMs === null && updatedAt !== NO_RECORD_TIMESTAMP ? Date.parse(updatedAt) : null;
  }
}
