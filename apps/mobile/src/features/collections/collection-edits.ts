import {
  COVER_ITEM_COUNT,
  MAXIMUM_COLLECTION_NAME_LENGTH,
  collectionSchema,
  type Collection,
} from "@mantel/contract/collections";
import { itemSchema, type Item } from "@mantel/contract/items";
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
    item: itemSchema,
    beforeItemId: z.string().optional(),
  }),
  targetSchema.extend({ action: z.literal("removeItem"), itemId: z.string() }),
]);
export type CollectionEdit = z.infer<typeof collectionEditSchema>;

function replaceItemIds(collection: Collection, itemIds: string[], knownItems: Item[]): Collection {
  const coverItems = itemIds
    .slice(0, COVER_ITEM_COUNT)
    .flatMap((itemId) => knownItems.find(({ id }) => id === itemId) ?? []);
  return { ...collection, itemIds, coverItems };
}

function addItem(collection: Collection, item: Item, beforeItemId = ""): Collection {
  if (collection.itemIds.includes(item.id)) return collection;
  const itemIds = [...collection.itemIds];
  const successorIndex = itemIds.indexOf(beforeItemId);
  itemIds.splice(successorIndex === -1 ? itemIds.length : successorIndex, 0, item.id);
  return replaceItemIds(collection, itemIds, [...collection.coverItems, item]);
}

function removeItem(collection: Collection, itemId: string): Collection {
  const itemIds = collection.itemIds.filter((id) => id !== itemId);
  return replaceItemIds(collection, itemIds, collection.coverItems);
}

/** Does what the server does with the edit. It is idempotent, as a response may already include the edit. */
export function applyEdit(collections: Collection[], edit: CollectionEdit): Collection[] {
  const isTarget = ({ id }: Collection): boolean => id === edit.collectionId;
  const updateTarget = (update: (collection: Collection) => Collection): Collection[] =>
    collections.map((collection) => (isTarget(collection) ? update(collection) : collection));

  switch (edit.action) {
    case "create": {
      const { collectionId: id, name, accountId, createdAt } = edit;
      const created = { id, name, accountId, createdAt, itemIds: [], coverItems: [] };
      return collections.some(isTarget) ? collections : [created, ...collections];
    }
    case "rename":
      return updateTarget((collection) => ({ ...collection, name: edit.name }));
    case "delete":
      return collections.filter((collection) => !isTarget(collection));
    case "addItem":
      return updateTarget((collection) => addItem(collection, edit.item, edit.beforeItemId));
    case "removeItem":
      return updateTarget((collection) => removeItem(collection, edit.itemId));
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
