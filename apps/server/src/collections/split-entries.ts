import { and, eq, gt, inArray, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { collectionItems, collections } from "./schema";

/** Adds the items that were split off each key of `newIdsBySource` to its collections, directly after it. */
export async function addSplitItemsToCollections(
  transaction: Database,
  newIdsBySource: Map<string, string[]>,
): Promise<void> {
  if (newIdsBySource.size === 0) return;
  // The lock is the one of `addCollectionItem`.
  const entries = await transaction
    .select({ collectionId: collections.id, sourceId: collectionItems.itemId })
    .from(collectionItems)
    .innerJoin(collections, eq(collections.id, collectionItems.collectionId))
    .where(inArray(collectionItems.itemId, [...newIdsBySource.keys()]))
    .for("update", { of: collections });
  for (const { collectionId, sourceId } of entries) {
    const newIds = newIdsBySource.get(sourceId) ?? [];
    const isInCollection = eq(collectionItems.collectionId, collectionId);
    // Read now, as an earlier insertion may have moved it.
    const [source] = await transaction
      .select()
      .from(collectionItems)
      .where(and(isInCollection, eq(collectionItems.itemId, sourceId)));
    if (!source) continue;
    await transaction
      .update(collectionItems)
      .set({ position: sql`${collectionItems.position} + ${newIds.length}` })
      .where(and(isInCollection, gt(collectionItems.position, source.position)));
    await transaction
      .insert(collectionItems)
      .values(
        newIds.map((itemId, index) => ({ collectionId, itemId, position: source.position + index + 1 })),
      )
      .onConflictDoNothing();
  }
}
