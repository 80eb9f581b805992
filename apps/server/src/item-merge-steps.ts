import { moveReferences, type ItemMergeStep } from "./catalog/item-merge";
import { collectionItems } from "./collections/schema";
import { downloadedItems, downloadPreparations } from "./downloads/schema";
import { mergeEditionLinks } from "./editions/merge-links";
import { playbackSessions } from "./playback/schema";
import { mergeProgressRecords } from "./progress/merge-records";
import { requests } from "./requests/schema";

/** Every table outside `catalog` that references `items` needs a step, or a merge deletes the removed item's rows. */
export const ITEM_MERGE_STEPS: ItemMergeStep[] = [
  mergeProgressRecords,
  // After the records, which it copies to the other edition of a shared pair.
  mergeEditionLinks,
  (transaction, merges) =>
    moveReferences(transaction, merges, collectionItems.itemId, [collectionItems.collectionId]),
  (transaction, merges) => moveReferences(transaction, merges, requests.itemId),
  (transaction, merges) => moveReferences(transaction, merges, playbackSessions.itemId),
  (transaction, merges) => moveReferences(transaction, merges, downloadPreparations.itemId),
  (transaction, merges) =>
    moveReferences(transaction, merges, downloadedItems.itemId, [downloadedItems.accountId]),
];
