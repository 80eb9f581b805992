import type { Alignment } from "./editions";
import { createPosition, type Position } from "./progress";

/** The reader's position: a fraction of the text between an entry of the table of contents and the next. */
export interface TextPosition {
  chapterIndex: number;
  chapterFraction: number;
}

type Point = readonly [x: number, y: number];

/** Pairs of text offset and time. Between two of them, text and time advance in proportion. */
function listAnchors({ spans, textLength, durationMs }: Alignment): Point[] {
  const spanAnchors = spans.flatMap((span): Point[] => [
    [span.textStart, span.startMs],
    [span.textEnd, span.endMs],
  ]);
  return [[0, 0], ...spanAnchors, [textLength, durationMs]];
}

/** Where several points share `x`, as beside material that only one edition has, the last one counts. */
function interpolateLinearly(points: Point[], x: number): number {
  const nextIndex = points.findIndex(([pointX]) => pointX > x);
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  if (!next) return points.at(-1)?.[1] ?? 0;
  if (!previous) return next[1];
  return previous[1] + ((x - previous[0]) / (next[0] - previous[0])) * (next[1] - previous[1]);
}

export function mapTextOffsetToMs(alignment: Alignment, textOffset: number): number {
  return interpolateLinearly(listAnchors(alignment), textOffset);
}

export function mapMsToTextOffset(alignment: Alignment, positionMs: number): number {
  return interpolateLinearly(
    listAnchors(alignment).map(([offset, timeMs]) => [timeMs, offset]),
    positionMs,
  );
}

function getChapterLength({ chapterOffsets, textLength }: Alignment, chapterOffset: number): number {
  return Math.min(textLength, ...chapterOffsets.filter((offset) => offset > chapterOffset)) - chapterOffset;
}

/** Undefined for a book without a table of contents. */
export function findTextPosition(alignment: Alignment, textOffset: number): TextPosition | undefined {
  const { chapterOffsets, textLength } = alignment;
  if (chapterOffsets.length === 0) return undefined;
  const startedOffsets = chapterOffsets.filter((offset) => offset <= textOffset && offset < textLength);
  const chapterOffset = Math.max(Math.min(...chapterOffsets), ...startedOffsets);
  const fraction = (textOffset - chapterOffset) / (getChapterLength(alignment, chapterOffset) || 1);
  return {
    chapterIndex: chapterOffsets.lastIndexOf(chapterOffset),
    chapterFraction: Math.min(1, Math.max(0, fraction)),
  };
}

function getTextOffset(
  alignment: Alignment,
  { chapterIndex, chapterFraction, locator, percent }: Position,
): number {
  if (alignment.textUnit === "page" && locator !== null && /^\d+(\.\d+)?$/.test(locator))
    return Number(locator);
  const chapterOffset = chapterIndex === null ? undefined : alignment.chapterOffsets[chapterIndex];
  if (chapterOffset === undefined) return (percent / 100) * alignment.textLength;
  return chapterOffset + (chapterFraction ?? 0) * getChapterLength(alignment, chapterOffset);
}

function calculatePercent({ durationMs }: Alignment, positionMs: number): number {
  return durationMs > 0 ? Math.min(100, (positionMs / durationMs) * 100) : 0;
}

/** Adds the narration's time to a position that the reader reported. `percent` then follows the audio. */
export function deriveAudioPosition(alignment: Alignment, position: Position): Position {
  const positionMs = mapTextOffsetToMs(alignment, getTextOffset(alignment, position));
  return createPosition({
    ...position,
    positionMs,
    partId: null,
    partOffsetMs: null,
    percent: calculatePercent(alignment, positionMs),
    completed: false,
    markedDone: isDoneInBothEditions(position),
  });
}

/** Adds the text position to a position that the player reported, and drops the outdated locator. */
export function deriveTextPosition(alignment: Alignment, position: Position): Position {
  const positionMs = position.positionMs ?? (position.percent / 100) * alignment.durationMs;
  const textOffset = mapMsToTextOffset(alignment, positionMs);
  // The margin undoes the rounding of `positionMs`, which would otherwise select the page before.
  const pageIndex = Math.min(Math.floor(textOffset + 0.01), alignment.textLength - 1);
  return createPosition({
    positionMs,
    ...findTextPosition(alignment, textOffset),
    locator: alignment.textUnit === "page" ? String(pageIndex) : null,
    partId: position.partId,
    partOffsetMs: position.partOffsetMs,
    percent: calculatePercent(alignment, positionMs),
    markedDone: isDoneInBothEditions(position),
  });
}

/** Completed by the user's choice, or read or heard to the very end, rather than by passing 95% of one edition. */
function isDoneInBothEditions(position: Position): boolean {
  return createPosition(position).markedDone || position.percent === 100;
}

/**
 * The position of a shared pair in both editions. `source` is the edition that reported it. A position that
 * has only the other edition's fields, as after Mark done or a restore from the history, is mapped from those.
 */
export function deriveSharedPosition(
  alignment: Alignment,
  position: Position,
  source: "ebook" | "audiobook",
): Position {
  const hasText = position.locator !== null || position.chapterIndex !== null;
  if (position.positionMs === null) {
    return hasText ? deriveAudioPosition(alignment, position) : deriveTextPosition(alignment, position);
  }
  if (!hasText) return deriveTextPosition(alignment, position);

  const fromText = deriveAudioPosition(alignment, position);
  const isConsistent = Math.abs((fromText.positionMs ?? 0) - position.positionMs) <= 1;
  if (isConsistent) return { ...fromText, partId: position.partId, partOffsetMs: position.partOffsetMs };
  if (source === "ebook" && position.locator !== null) return fromText;
  return deriveTextPosition(alignment, position);
}
