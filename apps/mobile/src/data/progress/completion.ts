import { calculateTimelineDurationMs, type Position } from "@mantel/contract/progress";
import {
  FEW_PAGES_COUNT,
  FEW_PAGES_PERCENT,
  getScreenFraction,
  isSameCutLength,
  isVideo,
  type ProgressItem,
} from "./positions";

const END_MARGIN_MS = 10_000;
const FINISHED_MARGIN_MS = 2 * 60_000;
const CREDITS_TITLE_PATTERN = /\b(credits|abspann|cr[ée]ditos|g[ée]n[ée]rique)\b|^(ending|outro|ed)$/i;
const OTHER_THAN_CREDITS_PATTERN = /\b(opening|pre|mid|post|after)\b/i;

type MeasuredItem = Pick<ProgressItem, "kind" | "durationMs" | "pageCount" | "chapters">;

/** Of the version that `position` belongs to. A shared ebook's is that of its narration. */
export function getDurationMs(item: MeasuredItem, position: Position): number | null {
  const ownDurationMs = position.versionId ? calculateTimelineDurationMs(position) : null;
  return ownDurationMs ?? item.durationMs ?? calculateTimelineDurationMs(position);
}

/** Where the closing credits of the item's default version start. Null if nothing marks them. */
function findCreditsStartMs({ chapters = [], durationMs }: MeasuredItem): number | null {
  const credits = chapters.findLast(
    ({ title }) => CREDITS_TITLE_PATTERN.test(title) && !OTHER_THAN_CREDITS_PATTERN.test(title),
  );
  return credits?.startMs && credits.startMs > (durationMs ?? 0) / 2 ? credits.startMs : null;
}

function isInCredits(item: MeasuredItem, positionMs: number, durationMs: number): boolean {
  const isDefaultCut = isSameCutLength(durationMs, item.durationMs ?? 0);
  return isVideo(item) && isDefaultCut && positionMs >= (findCreditsStartMs(item) ?? Infinity);
}

/** Marked done or played to its end, so that even an open player's Play starts over. */
export function isAtEnd(item: MeasuredItem, position: Position): boolean {
  const remainingMs = (getDurationMs(item, position) ?? 0) - (position.positionMs ?? 0);
  return position.markedDone || (position.completed && remainingMs <= END_MARGIN_MS);
}

/**
 * Whether the item opens at its start: it was marked done, or it is completed and was left in its credits or
 * within two minutes or a few pages of its end. Any other item resumes, also a completed one.
 */
export function isFinished(item: MeasuredItem, position: Position): boolean {
  const { positionMs, percent, completed, markedDone } = position;
  if (markedDone || !completed) return markedDone;
  const durationMs = getDurationMs(item, position);
  if (positionMs !== null && durationMs)
    return durationMs - positionMs <= FINISHED_MARGIN_MS || isInCredits(item, positionMs, durationMs);
  if (!item.pageCount) return 100 - percent <= FEW_PAGES_PERCENT;
  const remainingPageCount = (item.pageCount * (100 - percent)) / 100;
  return Math.round(remainingPageCount / getScreenFraction(item, position)) <= FEW_PAGES_COUNT;
}
