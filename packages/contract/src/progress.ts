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
  percent: z.number(),
  completed: z.boolean(),
});
export type Position = z.infer<typeof positionSchema>;

export const progressSchema = positionSchema.extend({
  itemId: idSchema,
  /** The edition of a shared pair that was used last; otherwise the same as `itemId`. */
  lastItemId: idSchema.optional(),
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
  percent: z.number().min(0).max(100),
  /** Marks an item done below `COMPLETED_PERCENT`. From that percentage on, it is done regardless. */
  completed: z.boolean().optional(),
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

export const historyWriteSchema = positionInputSchema.extend({ sequenceNumber: sequenceNumberSchema });
export type HistoryWrite = z.infer<typeof historyWriteSchema>;

export const historyEntrySchema = positionSchema.extend({
  id: idSchema,
  /** `replaced`: it was the record. `refused`: a stale session sent it. `saved`: a device left it. */
  reason: z.enum(["replaced", "refused", "saved"]),
  createdAt: timestampSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Fills in the optional fields of `input` and derives `completed`. */
export function createPosition(input: PositionInput): Position {
  return {
    positionMs: typeof input.positionMs === "number" ? Math.round(input.positionMs) : null,
    locator: input.locator ?? null,
    chapterIndex: input.chapterIndex ?? null,
    chapterFraction: input.chapterFraction ?? null,
    percent: input.percent,
    completed: input.completed === true || input.percent >= COMPLETED_PERCENT,
  };
}
