import { collectionListSchema, type Collection } from "@mantel/contract/collections";
import { useEffect } from "react";
import { useSWRConfig } from "swr";
import { useConnection } from "../../api/session";
import { useToast } from "../../ui/toast";
import { applyEdit } from "./collection-edits";
import { COLLECTIONS_PATH, readEdit, requeueWithNextName } from "./collection-writes";

/**
 * Moves each accepted edit from the queue into the cached list, so that it stays visible until the next
 * response. Mount it once, above every screen.
 */
export function useCollectionResults(): void {
  const { key, pendingWrites, responseCache } = useConnection();
  const { mutate } = useSWRConfig();
  const showToast = useToast();

  useEffect(
    () =>
      pendingWrites.subscribeToResults(({ write, error }) => {
        const edit = readEdit(write);
        if (!edit) return;
        if (edit.action === "create" && error?.code === "collection_name_taken") {
          showToast({ message: `Kept as “${requeueWithNextName(pendingWrites, edit)}”` });
        }
        const isLastEdit = !pendingWrites.getState().writes.slice(1).some(readEdit);
        void mutate<Collection[]>(
          [key, COLLECTIONS_PATH],
          (fetched) => {
            const previous = fetched ?? responseCache.read(COLLECTIONS_PATH, collectionListSchema) ?? [];
            const collections = error ? previous : applyEdit(previous, edit);
            responseCache.write(COLLECTIONS_PATH, collections);
            return collections;
          },
          { revalidate: isLastEdit },
        );
      }),
    [key, pendingWrites, responseCache, mutate, showToast],
  );
}
