import { calculateTimelineDurationMs, moveToTime, type Position } from "@mantel/contract/progress";
import { eq, sql } from "drizzle-orm";
import { mediaFiles, type MediaFileRow } from "../catalog/schema";
import type { Database } from "../database/connection";
import { prepareOnce } from "../database/queries";
import { comparePaths } from "../utilities/natural-order";

/** A file that an audiobook has or had. Only an `indexed` one is on its timeline. */
export type Part = Pick<MediaFileRow, "id" | "status" | "relativePath" | "startMs" | "durationMs">;

const getPartsStatement = prepareOnce((database) => {
  const { id, status, relativePath, startMs, durationMs, itemId } = mediaFiles;
  return database
    .select({ id, status, relativePath, startMs, durationMs })
    .from(mediaFiles)
    .where(eq(itemId, sql.placeholder("itemId")))
    .orderBy(startMs)
    .prepare("parts_of_audiobook");
});

export function listParts(database: Database, audiobookId: string): Promise<Part[]> {
  return getPartsStatement(database).execute({ itemId: audiobookId });
}

function isOnTimeline({ status }: Part): boolean {
  return status === "indexed";
}

function getEndMs(part: Part | undefined): number {
  return part ? part.startMs + (part.durationMs ?? 0) : 0;
}

/** Adds the file that holds `positionMs`, unless the position names one. */
export function addPart(position: Position, parts: Part[]): Position {
  const { positionMs, partId } = position;
  if (positionMs === null || partId !== null) return position;
  const part = parts.filter(isOnTimeline).findLast(({ startMs }) => startMs <= positionMs);
  return part ? { ...position, partId: part.id, partOffsetMs: positionMs - part.startMs } : position;
}

/** The time of a position whose file is gone: where that file was, or unchanged if other files have replaced it. */
function findTimeWithoutPart(position: Position, lostPart: Part | undefined, timeline: Part[]): number {
  const lostMs = (calculateTimelineDurationMs(position) ?? 0) - getEndMs(timeline.at(-1));
  if (!lostPart || lostMs <= (lostPart.durationMs ?? 0) / 2) return position.positionMs ?? 0;
  return getEndMs(
    timeline.findLast(({ relativePath }) => comparePaths(relativePath, lostPart.relativePath) < 0),
  );
}

/**
 * Derives `positionMs` and `percent` from the position's file, on the timeline of `parts`. The position keeps a
 * file that is gone, and so returns to it if that file does.
 */
export function locateInParts(position: Position, parts: Part[]): Position {
  const timeline = parts.filter(isOnTimeline);
  if (position.partId === null || timeline.length === 0) return position;
  const part = parts.find(({ id }) => id === position.partId);
  const positionMs =
    part && isOnTimeline(part)
      ? Math.min(part.startMs + (position.partOffsetMs ?? 0), getEndMs(part))
      : findTimeWithoutPart(position, part, timeline);
  return moveToTime(position, positionMs, getEndMs(timeline.at(-1)));
}
