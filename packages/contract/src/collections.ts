import { z } from "zod";
import { idSchema, timestampSchema } from "./common";
import { itemSchema } from "./items";

export const collectionSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  name: z.string(),
  itemIds: z.array(idSchema),
  createdAt: timestampSchema,
  /** The first three items, whose artwork makes the collection's card. */
  coverItems: z.array(itemSchema),
});
export type Collection = z.infer<typeof collectionSchema>;
