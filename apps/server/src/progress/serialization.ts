import type { Progress } from "@mantel/contract/progress";
import type { ProgressRow } from "./schema";

export function serializeProgress(row: ProgressRow): Progress {
  return {
    itemId: row.itemId,
    lastItemId: row.lastItemId ?? row.itemId,
    positionMs: row.positionMs,
    locator: row.locator,
    chapterIndex: row.chapterIndex,
    chapterFraction: row.chapterFraction,
    percent: row.percent,
    completed: row.completed,
    updatedAt: row.updatedAt.toISOString(),
    clientSessionStartedAt: row.clientSessionStartedAt.toISOString(),
    sessionId: row.sessionId,
    sequenceNumber: row.sequenceNumber,
  };
}
