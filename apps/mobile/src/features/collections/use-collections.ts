import { collectionListSchema, type Collection } from "@mantel/contract/collections";
import { itemPageSchema, type Item } from "@mantel/contract/items";
import { useMemo, useState } from "react";
import { useSWRConfig } from "swr";
import { getItemId } from "../../api/items";
import { usePagedQuery, type PagedQuery } from "../../api/paged-query";
import { useQuery, type Query, type SingleQueryOptions } from "../../api/query";
import { useConnection } from "../../api/session";
import { usePendingWrites } from "../../api/use-pending-writes";
import { applyEdit, type CollectionEdit } from "./collection-edits";
import { COLLECTIONS_PATH, enqueueEdit, readEdit } from "./collection-writes";

export function usePendingEdits(): CollectionEdit[] {
  const { writes } = usePendingWrites();
  return useMemo(() => writes.flatMap((write) => readEdit(write) ?? []), [writes]);
}

/** The account's collections, with its unsent edits applied. */
export function useCollections(options?: SingleQueryOptions<Collection[]>): Query<Collection[]> {
  const query = useQuery(COLLECTIONS_PATH, collectionListSchema, options);
  const edits = usePendingEdits();
  const data = useMemo(() => {
    const collections = edits.reduce(applyEdit, query.data ?? []);
    return query.data || collections.length > 0 ? collections : undefined;
  }, [query.data, edits]);
  return { ...query, data };
}

/** Returns the function that caches a list from another response, where `useCollections` finds it offline too. */
export function useStoreCollections(): (collections: Collection[]) => void {
  const { key, responseCache } = useConnection();
  const { mutate } = useSWRConfig();
  return (collections) => {
    responseCache.write(COLLECTIONS_PATH, collections);
    void mutate([key, COLLECTIONS_PATH], collections, { revalidate: false });
  };
}

/** Returns the function that applies an edit at once and queues it for the server. */
export function useEditCollection(): (edit: CollectionEdit) => void {
  const { pendingWrites } = useConnection();
  return (edit) => enqueueEdit(pendingWrites, edit);
}

/** `collection.itemIds` decides what is listed and in which order; pages and unsent edits supply the items. */
export function useCollectionItems({ id, itemIds, coverItems }: Collection): PagedQuery<Item> {
  const edits = usePendingEdits();
  const isOnServer = !edits.some((edit) => edit.action === "create" && edit.collectionId === id);
  const pages = usePagedQuery(
    isOnServer ? `${COLLECTIONS_PATH}/${id}/items` : null,
    itemPageSchema,
    getItemId,
  );
  // An added item stays known between the server's answer and the next fetch of its page.
  const [itemsById] = useState(() => new Map<string, Item>());

  const data = useMemo(() => {
    const addedItems = edits.flatMap((edit) => (edit.action === "addItem" ? edit.item : []));
    for (const item of [...addedItems, ...coverItems, ...(pages.data ?? [])]) itemsById.set(item.id, item);
    return itemIds.flatMap((itemId) => itemsById.get(itemId) ?? []);
  }, [edits, coverItems, pages.data, itemIds, itemsById]);

  if (pages.data || !isOnServer) return { ...pages, data };
  return { ...pages, data, hasMore: data.length < itemIds.length, loadMore: () => void pages.refresh() };
}
