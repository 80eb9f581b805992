import type { Item, ItemDetail } from "@mantel/contract/items";
import { parsePageLocator } from "@mantel/contract/pages";
import { deriveSharedPosition } from "@mantel/contract/position-mapping";
import {
  calculateTimelineDurationMs,
  createPosition,
  moveToTime,
  type Position,
} from "@mantel/contract/progress";

const NOTICEABLE_DISTANCE_MS = 2_000;
/** Running times that differ by more are different cuts. */
const SAME_CUT_TOLERANCE_MS = 5_000;
const LARGE_DISTANCE_MS = 60_000;
export const FEW_PAGES_COUNT = 3;
/** A few pages of an EPUB, whose page count depends on the layout. */
export const FEW_PAGES_PERCENT = 0.5;

/** A smaller fraction of a page is a rounding error of `percent`. */
const MINIMUM_SCREEN_FRACTION = 0.001;
/** Of a strip, where `pageCount` is unknown, as for the answer to a replayed write. */
const TYPICAL_SCREEN_FRACTION = 0.025;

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

/** The top of the screen, in pages from the start of the book. Null without a page `locator`. */
function getPageOffset({ locator }: Position): number | null {
  const location = parsePageLocator(locator);
  return location && location.pageIndex + location.offset;
}

/** The fraction of a page that was on screen: 1, except in a strip. `locator` is its top, and `percent` its bottom. */
export function getScreenFraction(
  { pageCount }: Pick<ProgressItem, "pageCount">,
  position: Position,
): number {
  const topOffset = getPageOffset(position);
  if (topOffset === null || position.positionMs !== null) return 1;
  if (!pageCount) return Number.isInteger(topOffset) ? 1 : TYPICAL_SCREEN_FRACTION;
  const fraction = (pageCount * position.percent) / 100 - topOffset;
  return fraction > MINIMUM_SCREEN_FRACTION ? Math.min(1, fraction) : 1;
}

/** Whether the positions are more than a minute or a few pages apart. Each screen of a strip counts as a page. */
export function isLargeMove(
  item: Pick<ProgressItem, "pageCount">,
  first: Position,
  second: Position,
): boolean {
  if (first.positionMs !== null || second.positionMs !== null)
    return Math.abs((first.positionMs ?? 0) - (second.positionMs ?? 0)) > LARGE_DISTANCE_MS;
  const firstOffset = getPageOffset(first);
  const secondOffset = getPageOffset(second);
  if (firstOffset === null && secondOffset === null)
    return Math.abs(first.percent - second.percent) > FEW_PAGES_PERCENT;
  const screenFraction = Math.min(getScreenFraction(item, first), getScreenFraction(item, second));
  return Math.round(Math.abs((firstOffset ?? 0) - (secondOffset ?? 0)) / screenFraction) > FEW_PAGES_COUNT;
}
