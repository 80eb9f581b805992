import { z } from "zod";
import { idSchema, textSchema, timestampSchema } from "./common";

export const CONTINUE_MINIMUM_PERCENT = 1;
export const COMPLETED_PERCENT = 95;
/** The `clientSessionStartedAt` of a session that started without a record. */
export const NO_RECORD_TIMESTAMP = "1970-01-01T00:00:00.000Z";

export const positionSchema = z.object({
  positionMs: z.number().nullable(),
  /** An EPUB CFI, or the zero-based page index of a comic or PDF; see `formatPageLocator`. */
  locator: z.string().nullable(),
  /** The `index` of an EPUB's chapter, and the fraction of its characters before the position. */
  chapterIndex: z.number().nullable(),
  chapterFraction: z.number().nullable(),
  /** The version of a video whose timeline `positionMs` is on. */
  versionId: idSchema.nullable().default(null),
  /** The file of an audiobook that holds the position, and the time in it. They outlast a change of the timeline. */
  partId: idSchema.nullable().default(null),
  partOffsetMs: z.number().nullable().default(null),
  percent: z.number(),
  completed: z.boolean(),
  /** Completed by the user's choice, and not only by `percent`. */
  markedDone: z.boolean().default(false),
});
export type Position = z.infer<typeof positionSchema>;

export const progressSchema = positionSchema.extend({
  itemId: idSchema,
  /** The edition of a shared pair that was used last; otherwise the same as `itemId`. */
  lastItemId: idSchema.optional(),
  /** Of the login that wrote the record. */
  deviceName: z.string().nullish(),
  updatedAt: timestampSchema,
  clientSessionStartedAt: timestampSchema,
  sessionId: z.string(),
  sequenceNumber: z.number().nullish(),
});
export type Progress = z.infer<typeof progressSchema>;

export const sessionIdSchema = textSchema.min(1).max(200);
const sequenceNumberSchema = z.number().int().min(0);
const sessionStartSchema = timestampSchema.refine(
  (timestamp) => new Date(timestamp).getUTCFullYear() >= 1 && new Date(timestamp).getUTCFullYear() <= 9999,
  "clientSessionStartedAt must be between the years 1 and 9999",
);

const positionInputSchema = z.object({
  positionMs: z.number().min(0).max(Number.MAX_SAFE_INTEGER).nullish(),
  locator: textSchema.max(4096).nullish(),
  chapterIndex: z.number().int().min(0).max(1_000_000).nullish(),
  chapterFraction: z.number().min(0).max(1).nullish(),
  versionId: z.guid().nullish(),
  partId: z.guid().nullish(),
  partOffsetMs: z.number().min(0).max(Number.MAX_SAFE_INTEGER).nullish(),
  percent: z.number().min(0).max(100),
  /** Marks an item done below `COMPLETED_PERCENT`. From that percentage on, it is done regardless. */
  completed: z.boolean().optional(),
  /** Marks an item done at any percentage. */
  markedDone: z.boolean().optional(),
});
export type PositionInput = z.infer<typeof positionInputSchema>;

export const progressWriteSchema = positionInputSchema.extend({
  /** The `updatedAt` of the record that the session started from. */
  clientSessionStartedAt: sessionStartSchema,
  sessionId: sessionIdSchema.optional(),
  sequenceNumber: sequenceNumberSchema.optional(),
});
export type ProgressWrite = z.infer<typeof progressWriteSchema>;

/** Hides a record from Continue, unless another session has written it since. */
export const hideFromContinueRequestSchema = z.object({
  clientSessionStartedAt: sessionStartSchema,
  sessionId: sessionIdSchema,
});
export type HideFromContinueRequest = z.infer<typeof hideFromContinueRequestSchema>;

/** Marks the episodes of a series or a season. */
export const episodeCompletionRequestSchema = z.object({
  completed: z.boolean(),
  /** Limits the change to these episodes, which undoes an earlier request. */
  episodeIds: z.array(z.uuid()).max(20_000).optional(),
});
export type EpisodeCompletionRequest = z.infer<typeof episodeCompletionRequestSchema>;

export const episodeCompletionResponseSchema = z.object({ changedEpisodeIds: z.array(idSchema) });

const historyReasonSchema = z.enum([
  /** Another device continued from it. */
  "replaced",
  /** A session that hadn't seen the record sent it. */
  "refused",
  /** It was the older of two records that became one. */
  "merged",
  /** The user left it by a seek, by starting over, or for an earlier position. */
  "jump",
  "restart",
  "restore",
  /** A reader showed it for a minute without reading on. */
  "lookup",
  /** The writer gave no reason. */
  "saved",
]);
export type HistoryReason = z.infer<typeof historyReasonSchema>;

export const historyWriteSchema = positionInputSchema.extend({
  sequenceNumber: sequenceNumberSchema,
  reason: historyReasonSchema.default("saved"),
});
export type HistoryWrite = z.infer<typeof historyWriteSchema>;

export const historyEntrySchema = positionSchema.extend({
  id: idSchema,
  reason: historyReasonSchema,
  createdAt: timestampSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

function roundTime(timeMs: number | null | undefined): number | null {
  return typeof timeMs === "number" ? Math.round(timeMs) : null;
}

/** Fills in the optional fields of `input`, and derives `completed` and `markedDone`. */
export function createPosition(input: PositionInput): Position {
  const isPastLimit = input.percent >= COMPLETED_PERCENT;
  const markedDone = input.markedDone === true || (input.completed === true && !isPastLimit);
  return {
    positionMs: roundTime(input.positionMs),
    locator: input.locator ?? null,
    chapterIndex: input.chapterIndex ?? null,
    chapterFraction: input.chapterFraction ?? null,
    versionId: input.versionId ?? null,
    partId: input.partId ?? null,
    partOffsetMs: roundTime(input.partOffsetMs),
    percent: input.percent,
    completed: markedDone || isPastLimit,
    markedDone,
  };
}

/** `position` at `positionMs`, clamped to a timeline of `durationMs`. Its other fields stay. */
export function moveToTime(position: Position, positionMs: number, durationMs: number): Position {
  const clampedMs = Math.max(0, Math.min(positionMs, durationMs));
  const percent = durationMs > 0 ? (clampedMs / durationMs) * 100 : 0;
  return createPosition({ ...position, positionMs: clampedMs, percent, completed: position.markedDone });
}

/** The length of the timeline on which `position` was reported. Null at its start, and without a time. */
export function calculateTimelineDurationMs({ positionMs, percent }: Position): number | null {
  return positionMs && percent > 0 ? Math.round((positionMs * 100) / percent) : null;
}

/** Null unless `locator` is that of a comic or a PDF. */
export function parsePageIndex(locator: string | null | undefined): number | null {
  const digits = /^\d+/.exec(locator ?? "")?.[0];
  return digits === undefined ? null : Number(digits);
}
