import type { Item, ItemDetail } from "@mantel/contract/items";
import { deriveSharedPosition } from "@mantel/contract/position-mapping";
import {
  calculateTimelineDurationMs,
  createPosition,
  moveToTime,
  parsePageIndex,
  type Position,
} from "@mantel/contract/progress";

const NOTICEABLE_DISTANCE_MS = 2_000;
/** Running times that differ by more are different cuts. */
const SAME_CUT_TOLERANCE_MS = 5_000;
const LARGE_DISTANCE_MS = 60_000;
export const FEW_PAGES_COUNT = 3;
/** A few pages of an EPUB, whose page count depends on the layout. */
export const FEW_PAGES_PERCENT = 0.5;

export const START_POSITION: Position = createPosition({ percent: 0 });

/** What the progress module needs to know about an item. */
export type ProgressItem = Pick<Item, "id" | "title" | "progress"> &
  Partial<
    Pick<
      ItemDetail,
      "kind" | "linkMode" | "linkedEditionId" | "alignment" | "durationMs" | "pageCount" | "chapters"
    >
  >;

/** Items with the same key share one progress record, and so one session. */
export function getProgressRecordKey(
  item: Pick<ProgressItem, "id" | "kind" | "linkMode" | "linkedEditionId">,
): string {
  return (isSharedEbook(item) && item.linkedEditionId) || item.id;
}

export function isVideo({ kind }: Pick<ProgressItem, "kind">): boolean {
  return kind === "movie" || kind === "episode";
}

function isSharedEbook({ kind, linkMode }: Pick<ProgressItem, "kind" | "linkMode">): boolean {
  return kind === "ebook" && linkMode === "shared";
}

/** A shared pair's position always has `positionMs`, which is all that the player needs, so only the reader maps. */
export function completePosition(item: ProgressItem, position: Position): Position {
  return isSharedEbook(item) && item.alignment
    ? deriveSharedPosition(item.alignment, position, "ebook")
    : position;
}

/** Clamps `positionMs` to the item, because players overshoot its end by a few frames. */
export function createTimePosition(positionMs: number, durationMs: number): Position {
  return moveToTime(START_POSITION, positionMs, durationMs);
}

export function isSamePosition(first: Position, second: Position): boolean {
  return (
    first.positionMs === second.positionMs &&
    first.locator === second.locator &&
    first.percent === second.percent &&
    first.completed === second.completed &&
    first.markedDone === second.markedDone
  );
}

export function isSameCutLength(firstMs: number, secondMs: number): boolean {
  return Math.abs(firstMs - secondMs) <= SAME_CUT_TOLERANCE_MS;
}

/** At 0:00 a position doesn't tell its length, so any two versions count as different cuts there. */
function areOfDifferentCuts(first: Position, second: Position): boolean {
  if (!first.versionId || !second.versionId || first.versionId === second.versionId) return false;
  return !isSameCutLength(
    calculateTimelineDurationMs(first) ?? 0,
    calculateTimelineDurationMs(second) ?? Infinity,
  );
}

/** Whether the user would notice a jump from `first` to `second`. */
export function isNoticeableJump(first: Position, second: Position): boolean {
  return (
    first.locator !== second.locator ||
    areOfDifferentCuts(first, second) ||
    Math.abs((first.positionMs ?? 0) - (second.positionMs ?? 0)) > NOTICEABLE_DISTANCE_MS
  );
}

/** Whether the positions are more than a minute or a few pages apart. */
export function isLargeMove(first: Position, second: Position): boolean {
  if (first.positionMs !== null || second.positionMs !== null)
    return Math.abs((first.positionMs ?? 0) - (second.positionMs ?? 0)) > LARGE_DISTANCE_MS;
  const firstIndex = parsePageIndex(first.locator);
  const secondIndex = parsePageIndex(second.locator);
  if (firstIndex !== null || secondIndex !== null)
    return Math.abs((firstIndex ?? 0) - (secondIndex ?? 0)) > FEW_PAGES_COUNT;
  return Math.abs(first.percent - second.percent) > FEW_PAGES_PERCENT;
}
