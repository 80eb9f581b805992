import { itemSchema, type Item } from "@mantel/contract/items";

/** Stands for an item in a stored response. Its other fields are those that a detail adds to an item. */
const REFERENCE_FIELD = "$itemId";

type JsonObject = Record<string, unknown>;

/** Copies `value`, passing each object in it through `replaceObject`, innermost first. */
function mapObjects(value: unknown, replaceObject: (object: JsonObject) => unknown): unknown {
  if (Array.isArray(value)) return value.map((entry) => mapObjects(entry, replaceObject));
  if (typeof value !== "object" || value === null) return value;
  const object: JsonObject = {};
  for (const [field, child] of Object.entries(value)) object[field] = mapObjects(child, replaceObject);
  return replaceObject(object);
}

/** Of all the API's entities, only an item has these fields. */
function isItem(object: JsonObject): object is Item {
  return "libraryId" in object && "childCount" in object;
}

/** Splits a response into its items and a `skeleton` that has a reference in place of each. */
export function extractItems(data: unknown): { skeleton: unknown; items: Item[] } {
  const items: Item[] = [];
  const skeleton = mapObjects(data, (object) => {
    if (!isItem(object)) return object;
    const item: JsonObject = {};
    const reference: JsonObject = { [REFERENCE_FIELD]: object.id };
    for (const [field, value] of Object.entries(object))
      (field in itemSchema.shape ? item : reference)[field] = value;
    items.push(item as Item);
    return reference;
  });
  return { skeleton, items };
}

/** The inverse of `extractItems`. A list's entry is the very object that `getItem` returns, so cards can be memoized. */
export function resolveItems(skeleton: unknown, getItem: (itemId: string) => Item | undefined): unknown {
  return mapObjects(skeleton, (object) => {
    const { [REFERENCE_FIELD]: itemId, ...detailFields } = object;
    if (typeof itemId !== "string") return object;
    const item = getItem(itemId);
    return Object.keys(detailFields).length === 0 ? item : { ...item, ...detailFields };
  });
}

export function listReferencedIds(skeleton: unknown): string[] {
  const itemIds: string[] = [];
  resolveItems(skeleton, (itemId) => void itemIds.push(itemId));
  return itemIds;
}
