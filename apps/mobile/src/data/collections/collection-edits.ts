import {
  collectionSchema,
  MAXIMUM_COLLECTION_NAME_LENGTH,
  type Collection,
} from "@mantel/contract/collections";
import { createNameKey } from "@mantel/contract/text";
import { z } from "zod";

const targetSchema = z.object({ collectionId: z.string() });

/** Stored with each pending write, so that the edit still shows after a restart. */
export const collectionEditSchema = z.discriminatedUnion("action", [
  targetSchema.extend({
    action: z.literal("create"),
    ...collectionSchema.pick({ name: true, accountId: true, createdAt: true }).shape,
  }),
  targetSchema.extend({ action: z.literal("rename"), name: z.string() }),
  targetSchema.extend({ action: z.literal("delete") }),
  targetSchema.extend({
    action: z.literal("addItem"),
    itemId: z.string(),
    beforeItemId: z.string().optional(),
  }),
  targetSchema.extend({ action: z.literal("removeItem"), itemId: z.string() }),
]);
export type CollectionEdit = z.infer<typeof collectionEditSchema>;

function insertItemId(itemIds: string[], itemId: string, beforeItemId = ""): string[] {
  if (itemIds.includes(itemId)) return itemIds;
  const successorIndex = itemIds.indexOf(beforeItemId);
  const index = successorIndex === -1 ? itemIds.length : successorIndex;
  return [...itemIds.slice(0, index), itemId, ...itemIds.slice(index)];
}

/** Does what the server does with the edit. It is idempotent, as a response may already include the edit. */
export function applyEdit(collections: Collection[], edit: CollectionEdit): Collection[] {
  const isTarget = ({ id }: Collection): boolean => id === edit.collectionId;
  const updateTarget = (getChanges: (collection: Collection) => Partial<Collection>): Collection[] =>
    collections.map((collection) =>
      isTarget(collection) ? { ...collection, ...getChanges(collection) } : collection,
    );

  switch (edit.action) {
    case "create": {
      const { collectionId: id, name, accountId, createdAt } = edit;
      const created = { id, name, accountId, createdAt, itemIds: [], coverItems: [] };
      return collections.some(isTarget) ? collections : [created, ...collections];
    }
    case "rename":
      return updateTarget(() => ({ name: edit.name }));
    case "delete":
      return collections.filter((collection) => !isTarget(collection));
    case "addItem":
      return updateTarget(({ itemIds }) => ({
        itemIds: insertItemId(itemIds, edit.itemId, edit.beforeItemId),
      }));
    case "removeItem":
      return updateTarget(({ itemIds }) => ({ itemIds: itemIds.filter((id) => id !== edit.itemId) }));
  }
}

export function isNameTaken(collections: Collection[], name: string, ownId?: string): boolean {
  const nameKey = createNameKey(name);
  return collections.some((other) => other.id !== ownId && createNameKey(other.name) === nameKey);
}

/** "Weekend" → "Weekend (2)" → "Weekend (3)", within the length limit. */
export function incrementName(name: string): string {
  const [, stem = name, number = "1"] = /^(.*) \((\d{1,6})\)$/.exec(name) ?? [];
  const suffix = ` (${Number(number) + 1})`;
  return [...stem].slice(0, MAXIMUM_COLLECTION_NAME_LENGTH - suffix.length).join("") + suffix;
}
