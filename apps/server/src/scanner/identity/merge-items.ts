import { sql } from "drizzle-orm";
import { resolveItemColumns } from "../../catalog/item-columns";
import { moveReferences, selectMerges, type ItemMerge, type ItemMergeStep } from "../../catalog/item-merge";
import { chapters, itemAliases, items, mediaFiles, type ItemRow } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import { isAnyOf } from "../store/lookups";
import { upsertRows } from "../store/upsert";

/** Two items of one work. The merged item is described as `presentId` is. */
export type ItemPair = { lostId: string; presentId: string };

export interface MergedPair extends ItemMerge {
  lost: ItemRow;
  present: ItemRow;
}

/** The older item keeps its ID, since more devices and downloads know it. */
function chooseKeptItem(lost: ItemRow, present: ItemRow): [kept: ItemRow, removed: ItemRow] {
  return present.addedAt < lost.addedAt ? [present, lost] : [lost, present];
}

/** Where both items have an edit of one field, that of `present` stays. */
function createMergedRow({ lost, present }: MergedPair): ItemRow {
  const [{ id, addedAt, linkedEditionId, linkMode }] = chooseKeptItem(lost, present);
  const layers = {
    edits: (lost.edits ?? present.edits) && { ...lost.edits, ...present.edits },
    connectedMetadata: present.connectedMetadata ?? lost.connectedMetadata,
  };
  const resolved = resolveItemColumns({ ...present, ...layers });
  const artworkId = resolved.ownArtworkId ?? present.artworkId;
  return { ...present, ...layers, ...resolved, id, addedAt, artworkId, linkedEditionId, linkMode };
}

async function mergeCatalogRows(
  transaction: Database,
  pairs: MergedPair[],
  merges: ItemMerge[],
): Promise<void> {
  await upsertRows(transaction, items, pairs.map(createMergedRow));
  const lostIds = pairs.map(({ lost }) => lost.id);
  await transaction.delete(chapters).where(isAnyOf(chapters.itemId, lostIds));
  for (const column of [
    chapters.itemId,
    mediaFiles.itemId,
    items.parentId,
    items.successorId,
    itemAliases.itemId,
  ]) {
    await moveReferences(transaction, merges, column);
  }
  await upsertRows(
    transaction,
    itemAliases,
    merges.map(({ keptId, removedId }) => ({ id: removedId, itemId: keptId })),
  );
  // A missing file whose content the item still has was moved, and needs no purge.
  await transaction.execute(sql`
    delete from media_files as file using ${selectMerges(merges)}
    where file.item_id = pair."keptId" and file.status = 'missing' and exists (
      select from media_files where item_id = file.item_id and content_hash = file.content_hash and status <> 'missing'
    )`);
}

/** Makes one item of each pair, with the data of both. No item may occur twice. Call it under `lockCatalog`. */
export async function mergeItems(
  transaction: Database,
  itemPairs: ItemPair[],
  steps: ItemMergeStep[],
): Promise<MergedPair[]> {
  const itemIds = itemPairs.flatMap(({ lostId, presentId }) => [lostId, presentId]);
  // The row locks keep a request from adding a row that the deletion below would take with it.
  const rows = await transaction.select().from(items).where(isAnyOf(items.id, itemIds)).for("update");
  const itemsById = new Map(rows.map((row) => [row.id, row]));
  const pairs = itemPairs.flatMap(({ lostId, presentId }) => {
    const [lost, present] = [itemsById.get(lostId), itemsById.get(presentId)];
    if (!lost || !present) return [];
    const [kept, removed] = chooseKeptItem(lost, present);
    return { lost, present, keptId: kept.id, removedId: removed.id };
  });
  if (pairs.length === 0) return [];

  const merges = pairs.map(({ keptId, removedId }) => ({ keptId, removedId }));
  await mergeCatalogRows(transaction, pairs, merges);
  for (const runStep of steps) await runStep(transaction, merges);
  const removedIds = merges.map(({ removedId }) => removedId);
  await transaction.delete(items).where(isAnyOf(items.id, removedIds));
  return pairs;
}
