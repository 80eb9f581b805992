import type { Item, ItemDetail } from "@mantel/contract/items";
import { deriveSharedPosition } from "@mantel/contract/position-mapping";
import { COMPLETED_PERCENT, createPosition, type Position } from "@mantel/contract/progress";

const NOTICEABLE_DISTANCE_MS = 2_000;
const MAXIMUM_END_MARGIN_MS = 10_000;

export const START_POSITION: Position = createPosition({ percent: 0 });

/** What the progress module needs to know about an item. */
export type ProgressItem = Pick<Item, "id" | "title" | "progress"> &
  Partial<Pick<ItemDetail, "kind" | "linkMode" | "linkedEditionId" | "alignment">>;

/** Items with the same key share one progress record, and so one session. */
export function getProgressRecordKey(
  item: Pick<ProgressItem, "id" | "kind" | "linkMode" | "linkedEditionId">,
): string {
  return (isSharedEbook(item) && item.linkedEditionId) || item.id;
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
  const clampedMs = Math.max(0, Math.min(positionMs, durationMs));
  return createPosition({
    positionMs: clampedMs,
    percent: durationMs > 0 ? (clampedMs / durationMs) * 100 : 0,
  });
}

export function isSamePosition(first: Position, second: Position): boolean {
  return (
    first.positionMs === second.positionMs &&
    first.locator === second.locator &&
    first.percent === second.percent &&
    first.completed === second.completed
  );
}

/** Whether the user would notice a jump from `first` to `second`. */
export function isNoticeableJump(first: Position, second: Position): boolean {
  return (
    first.locator !== second.locator ||
    Math.abs((first.positionMs ?? 0) - (second.positionMs ?? 0)) > NOTICEABLE_DISTANCE_MS
  );
}

/** True when the item was marked done or played to its end. Any other completed item still resumes. */
export function shouldStartOver(position: Position, durationMs: number): boolean {
  if (!position.completed) return false;
  const remainingMs = durationMs - (position.positionMs ?? durationMs);
  return position.percent < COMPLETED_PERCENT || remainingMs <= MAXIMUM_END_MARGIN_MS;
}

/** Marked done, or at its very end. A book that is completed only by its percentage resumes. */
export function isFinished({ completed, percent }: Position): boolean {
  return completed && (percent < COMPLETED_PERCENT || percent >= 100);
}
