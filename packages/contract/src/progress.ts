import { z } from "zod";
import { idSchema, timestampSchema } from "./common";

export const CONTINUE_MINIMUM_PERCENT = 1;
export const COMPLETED_PERCENT = 95;

export const progressSchema = z.object({
  itemId: idSchema,
  positionMs: z.number().nullable(),
  /** An EPUB CFI, or the zero-based page index of a comic or PDF. */
  locator: z.string().nullable(),
  percent: z.number(),
  completed: z.boolean(),
  updatedAt: timestampSchema,
  clientSessionStartedAt: timestampSchema,
  sessionId: z.string(),
});
export type Progress = z.infer<typeof progressSchema>;
