import type { Collection } from "@mantel/contract/collections";
import { router } from "expo-router";

/** The parameters of a collection's sheets. With the name, they draw without a query. */
export type CollectionReference = Pick<Collection, "id" | "name">;

export function openCollectionSheet(
  sheet: "collection-actions" | "rename-collection" | "delete-collection",
  { id, name }: CollectionReference,
): void {
  router.push({ pathname: `/${sheet}`, params: { id, name } });
}
