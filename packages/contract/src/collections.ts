import { z } from "zod";
import { idSchema, textSchema, timestampSchema } from "./common";
import { itemSchema } from "./items";

export const MAXIMUM_COLLECTION_NAME_LENGTH = 80;
export const COVER_ITEM_COUNT = 3;
export const NAME_TAKEN_MESSAGE = "Name already used";

export const collectionSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  name: z.string(),
  /** In the order in which they were added, without the items that the account may not see. */
  itemIds: z.array(idSchema),
  createdAt: timestampSchema,
  /** The first three items, whose artwork makes the collection's card. */
  coverItems: z.array(itemSchema),
});
export type Collection = z.infer<typeof collectionSchema>;

/** Newest first. */
export const collectionListSchema = z.array(collectionSchema);

/** The length counts code points, so an emoji is one character. */
const collectionNameSchema = textSchema
  .trim()
  .min(1, "Enter a name")
  .refine(
    (name) => [...name].length <= MAXIMUM_COLLECTION_NAME_LENGTH,
    `Use at most ${MAXIMUM_COLLECTION_NAME_LENGTH} characters`,
  );

export const renameCollectionSchema = z.object({ name: collectionNameSchema });

export const createCollectionSchema = renameCollectionSchema.extend({
  /** Chosen by the client, so that a repeated request creates nothing. */
  id: z
    .string()
    .regex(/^[\w-]{1,64}$/, "Use 1 to 64 letters, digits, hyphens and underscores")
    .optional(),
  itemIds: z.array(idSchema).max(20_000).default([]),
});
export type CreateCollection = z.infer<typeof createCollectionSchema>;

export const addCollectionItemQuerySchema = z.object({
  /** Inserts before this item, as Undo does. Default, and when it isn't in the collection: the end. */
  beforeItemId: idSchema.optional(),
});
