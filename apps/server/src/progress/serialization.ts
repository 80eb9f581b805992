import type { Progress } from "@mantel/contract/progress";
import type { ProgressRow } from "./schema";

export function serializeProgress(row: ProgressRow): Progress {
  return {
    itemId: row.itemId,
    positionMs: row.positionMs,
    locator: row.locator,
    percent: row.percent,
    completed: row.completed,
    updatedAt: row.updatedAt.toISOString(),
    clientSessionStartedAt: row.clientSessionStartedAt.toISOString(),
    sessionId: row.sessionId,
    sequenceNumber: row.sequenceNumber,
  };
}
