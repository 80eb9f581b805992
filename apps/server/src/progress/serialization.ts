import { createPosition, type Progress } from "@mantel/contract/progress";
import type { ProgressRow } from "./schema";

export function serializeProgress(row: ProgressRow): Progress {
  return {
    ...createPosition(row),
    itemId: row.itemId,
    lastItemId: row.lastItemId ?? row.itemId,
    deviceName: row.deviceName,
    updatedAt: row.updatedAt.toISOString(),
    clientSessionStartedAt: row.clientSessionStartedAt.toISOString(),
    sessionId: row.sessionId,
    sequenceNumber: row.sequenceNumber,
  };
}
