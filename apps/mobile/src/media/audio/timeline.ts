import type { Chapter, Item } from "@mantel/contract/items";
import { moveToTime, type Position } from "@mantel/contract/progress";
import { createTimePosition } from "../../data/progress/positions";

export interface AudioChapter {
  /** Among the book's timed chapters, which may be fewer than those of its linked ebook. */
  index: number;
  title: string;
  startMs: number;
  endMs: number;
}

export const SKIP_BACK_MS = 15_000;
export const SKIP_FORWARD_MS = 30_000;

const MINUTE_MS = 60_000;
/** Longest pause first. */
const REWINDS = [
  { minimumPauseMs: 60 * MINUTE_MS, rewindMs: 20_000 },
  { minimumPauseMs: 5 * MINUTE_MS, rewindMs: 10_000 },
];

/** Chapters that cover the whole timeline without gaps. A book without markers is one chapter. */
export function createAudioChapters(
  book: Pick<Item, "title" | "durationMs">,
  chapters: Chapter[],
): AudioChapter[] {
  const durationMs = book.durationMs ?? 0;
  const markers = chapters
    .flatMap(({ title, startMs }) => (startMs !== null && startMs < durationMs ? [{ title, startMs }] : []))
    .sort((left, right) => left.startMs - right.startMs)
    .filter(({ startMs }, index, sortedMarkers) => startMs !== sortedMarkers[index + 1]?.startMs);
  if (markers.length === 0) return [{ index: 0, title: book.title, startMs: 0, endMs: durationMs }];
  return markers.map(({ title, startMs }, index) => ({
    index,
    title,
    startMs: index === 0 ? 0 : startMs,
    endMs: markers[index + 1]?.startMs ?? durationMs,
  }));
}

/** The chapter or file that holds `positionMs`. `spans` is in timeline order. */
export function findSpan<Span extends { startMs: number }>(
  spans: Span[],
  positionMs: number,
): Span | undefined {
  return spans.findLast(({ startMs }) => startMs <= positionMs) ?? spans[0];
}

export function getTimeMs({ positionMs, percent }: Position, durationMs: number): number {
  return positionMs ?? Math.round((percent / 100) * durationMs);
}

/** A file of an audiobook. */
interface Part {
  id?: string;
  startMs: number;
}

/** The position at `positionMs` of a book, with the file that holds it. */
export function createBookPosition(parts: Part[], positionMs: number, durationMs: number): Position {
  const position = createTimePosition(positionMs, durationMs);
  const clampedMs = position.positionMs ?? 0;
  const part = findSpan(parts, clampedMs);
  return part?.id ? { ...position, partId: part.id, partOffsetMs: clampedMs - part.startMs } : position;
}

/** `position` on the timeline of `parts`. It is unchanged if they don't include its file. */
export function locateInParts(position: Position, parts: Part[], durationMs: number): Position {
  const part = parts.find(({ id }) => id === position.partId);
  return part ? moveToTime(position, part.startMs + (position.partOffsetMs ?? 0), durationMs) : position;
}

export function calculateRewindMs(pauseDurationMs: number): number {
  return REWINDS.find(({ minimumPauseMs }) => pauseDurationMs >= minimumPauseMs)?.rewindMs ?? 0;
}
