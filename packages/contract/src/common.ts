import { z } from "zod";

export const PAGE_SIZE = 50;

/** PostgreSQL can't store U+0000 or half a surrogate pair, so every free-text input excludes them. */
export const textSchema = z
  .string()
  .regex(/^[^\0]*$/, "Remove the NUL character")
  .refine((text) => !/[\ud800-\udfff]/u.test(text), "Remove the incomplete character");

export const idSchema = z.string();
export const timestampSchema = z.iso.datetime({ offset: true });
export const pageNumberSchema = z.coerce.number().int().min(1).max(1_000_000).default(1);

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export interface Page<Entry> {
  items: Entry[];
  page: number;
  pageSize: number;
  totalCount: number;
}

export function createPageSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Page<Entry>> {
  return z.object({
    items: z.array(entrySchema),
    page: z.number(),
    pageSize: z.number(),
    totalCount: z.number(),
  });
}
