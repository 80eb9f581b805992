import { collectionListSchema, type Collection } from "@mantel/contract/collections";
import type { Page } from "@mantel/contract/common";
import { itemPageSchema, type Item } from "@mantel/contract/items";
import { ANY_BODY, buildPath, type Endpoint } from "./endpoint";

const PATH = "/api/collections";

export function getCollections(): Endpoint<Collection[]> {
  return { method: "GET", path: PATH, schema: collectionListSchema };
}

export function postCollection(id: string, name: string): Endpoint {
  return { method: "POST", path: PATH, body: { id, name }, schema: ANY_BODY };
}

export function patchCollection(id: string, name: string): Endpoint {
  return { method: "PATCH", path: `${PATH}/${id}`, body: { name }, schema: ANY_BODY };
}

export function deleteCollection(id: string): Endpoint {
  return { method: "DELETE", path: `${PATH}/${id}`, schema: ANY_BODY };
}

export function getCollectionItems(id: string): Endpoint<Page<Item>> {
  return { method: "GET", path: `${PATH}/${id}/items`, schema: itemPageSchema };
}

export function putCollectionItem(id: string, itemId: string, beforeItemId?: string): Endpoint {
  const path = buildPath(`${PATH}/${id}/items/${itemId}`, { beforeItemId });
  return { method: "PUT", path, schema: ANY_BODY };
}

export function deleteCollectionItem(id: string, itemId: string): Endpoint {
  return { method: "DELETE", path: `${PATH}/${id}/items/${itemId}`, schema: ANY_BODY };
}
