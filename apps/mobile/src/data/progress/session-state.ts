import {
  createPosition,
  NO_RECORD_TIMESTAMP,
  positionSchema,
  type Progress,
} from "@mantel/contract/progress";
import { z } from "zod";
import { START_POSITION } from "./positions";

export const SESSION_KEY_PREFIX = "progress/";

export function getSessionKey(recordKey: string): string {
  return SESSION_KEY_PREFIX + recordKey;
}

/** What a device stores for one account and record. No field comes from the device's clock. */
export const sessionStateSchema = z.object({
  sessionId: z.string(),
  /** Of the session's last write; 0 before the first. */
  sequenceNumber: z.number(),
  clientSessionStartedAt: z.string(),
  position: positionSchema,
  /** Where this device was before it adopted another's record, until the user answers the notice. */
  positionBeforeAdoption: positionSchema.nullable(),
  /** The position that this device couldn't send in time, until the user continues from it or from the record. */
  refusedPosition: positionSchema.nullable().default(null),
});
export type SessionState = z.infer<typeof sessionStateSchema>;

export function createSessionState(sessionId: string, record: Progress | null): SessionState {
  return {
    sessionId,
    sequenceNumber: 0,
    clientSessionStartedAt: record?.updatedAt ?? NO_RECORD_TIMESTAMP,
    position: record ? createPosition(record) : START_POSITION,
    positionBeforeAdoption: null,
    refusedPosition: null,
  };
}

export function shouldAdoptRecord(state: SessionState, record: Progress): boolean {
  // The session's own record is ahead of it only when the device was restored from a backup.
  if (record.sessionId === state.sessionId) return (record.sequenceNumber ?? 0) > state.sequenceNumber;
  return Date.parse(record.updatedAt) > Date.parse(state.clientSessionStartedAt);
}

/** Whether `record` is the session's last write, or the record that it started from if it has none. */
export function isCurrentRecord(state: SessionState, record: Progress): boolean {
  if (state.sequenceNumber === 0) return record.updatedAt === state.clientSessionStartedAt;
  return record.sessionId === state.sessionId && record.sequenceNumber === state.sequenceNumber;
}
