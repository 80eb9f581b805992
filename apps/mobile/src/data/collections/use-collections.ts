import { COVER_ITEM_COUNT, type Collection } from "@mantel/contract/collections";
import type { Item } from "@mantel/contract/items";
import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { getCollectionItems, getCollections } from "../../api/collections";
import { useAccount } from "../account-provider";
import { getItemId, useStoredItems } from "../use-items";
import { usePagedQuery, type PagedQuery } from "../use-paged-query";
import { useQuery, type Query, type QueryOptions } from "../use-query";
import type { CollectionEdit } from "./collection-edits";
import { enqueueEdit, readEdit } from "./collection-writes";

export function usePendingEdits(): CollectionEdit[] {
  const { writes } = useAtomValue(useAccount().pendingWrites.stateAtom);
  return useMemo(() => writes.flatMap((write) => readEdit(write) ?? []), [writes]);
}

export function useCollections(options?: QueryOptions<Collection[]>): Query<Collection[]> {
  return useQuery(getCollections(), options);
}

/** Unlike `coverItems`, these follow the collection's unsent edits. */
export function useCoverItems({ itemIds }: Collection): Item[] {
  return useStoredItems(itemIds, COVER_ITEM_COUNT);
}

/** Returns the function that applies an edit at once and queues it for the server. */
export function useEditCollection(): (edit: CollectionEdit) => void {
  const { pendingWrites, items, responses } = useAccount();
  return (edit) => {
    if (edit.action === "addItem") {
      return enqueueEdit(pendingWrites, edit, { itemTitle: items.save(edit.itemId)?.title });
    }
    const collection = responses.get(getCollections())?.find(({ id }) => id === edit.collectionId);
    const previousName = edit.action === "removeItem" ? undefined : collection?.name;
    enqueueEdit(pendingWrites, edit, { previousName });
  };
}

/** `collection.itemIds` decides what is listed and in which order; the pages only load the items. */
export function useCollectionItems({ id, itemIds }: Collection): PagedQuery<Item> {
  const isOnServer = !usePendingEdits().some((edit) => edit.action === "create" && edit.collectionId === id);
  const pages = usePagedQuery(isOnServer ? getCollectionItems(id) : null, getItemId);
  const data = useStoredItems(itemIds, pages.hasMore ? pages.data?.length : undefined);
  if (pages.data || !isOnServer) return { ...pages, data };
  return { ...pages, data, hasMore: data.length < itemIds.length, loadMore: () => void pages.refresh() };
}
