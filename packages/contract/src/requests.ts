import { z } from "zod";
import { idSchema, textSchema, timestampSchema } from "./common";
import { itemKindSchema, itemSchema } from "./items";
import { acquisitionSchema, suggestionReferenceSchema } from "./plugins";

export const REQUEST_STATUSES = ["pending", "approved", "available", "declined"] as const;
const requestStatusSchema = z.enum(REQUEST_STATUSES);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

/** A calendar day as `YYYY-MM-DD`. It has no time, so it is the same day in every time zone. */
const releaseDateSchema = z.iso.date().regex(/^[1-9]/, "Use a year from 1000");

export const mediaRequestSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  /** Of the account that asked. */
  username: z.string(),
  title: z.string(),
  kind: itemKindSchema,
  note: z.string().nullable(),
  status: requestStatusSchema,
  releaseDate: releaseDateSchema.nullable(),
  createdAt: timestampSchema,
  /** The item that made the request available; null also when the viewer may not see it. */
  itemId: idSchema.nullable(),
  item: itemSchema.nullable(),
  /** While the request is approved and a plugin is getting it. */
  acquisition: acquisitionSchema.nullish(),
});
export type MediaRequest = z.infer<typeof mediaRequestSchema>;

/** Newest first. */
export const mediaRequestListSchema = z.array(mediaRequestSchema);

export const newRequestSchema = z.object({
  title: textSchema.trim().min(1, "Enter a title").max(200, "Use at most 200 characters"),
  kind: itemKindSchema,
  note: textSchema.trim().max(1000, "Use at most 1,000 characters").nullish(),
  /** The suggestion that the title came from. */
  suggestion: suggestionReferenceSchema.nullish(),
});
export type NewRequest = z.infer<typeof newRequestSchema>;

export const requestUpdateSchema = z.object({
  status: requestStatusSchema.optional(),
  /** Null removes the date. */
  releaseDate: releaseDateSchema.nullish(),
});
export type RequestUpdate = z.infer<typeof requestUpdateSchema>;
