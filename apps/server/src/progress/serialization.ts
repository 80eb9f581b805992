import type { Progress } from "@mantel/contract/progress";
import { formatTimestamp, type JsonRow } from "../database/json-object";
import type { ProgressRow } from "./schema";

export function serializeProgress(row: ProgressRow | JsonRow<ProgressRow>): Progress {
  return {
    itemId: row.itemId,
    lastItemId: row.lastItemId ?? row.itemId,
    positionMs: row.positionMs,
    locator: row.locator,
    chapterIndex: row.chapterIndex,
    chapterFraction: row.chapterFraction,
    percent: row.percent,
    completed: row.completed,
    updatedAt: formatTimestamp(row.updatedAt),
    clientSessionStartedAt: formatTimestamp(row.clientSessionStartedAt),
    sessionId: row.sessionId,
    sequenceNumber: row.sequenceNumber,
  };
}
