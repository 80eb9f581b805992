import { randomUUID } from "node:crypto";
import { createPosition } from "@mantel/contract/progress";
import { desc, inArray } from "drizzle-orm";
import { moveReferences, type ItemMerge } from "../catalog/item-merge";
import type { Database } from "../database/connection";
import { groupBy } from "../utilities/group-by";
import { addHistoryEntry } from "./history";
import { storeRecord } from "./records";
import { progressHistory, progressRecords } from "./schema";

/** An `ItemMergeStep`. Where an account has a record of both items, the newer stays and the older goes into the history. */
export async function mergeProgressRecords(transaction: Database, merges: ItemMerge[]): Promise<void> {
  const { accountId, itemId, id: entryId } = progressHistory;
  await moveReferences(transaction, merges, itemId, [accountId, entryId]);

  const keptIds = new Map(
    merges.flatMap(({ keptId, removedId }) => [
      [removedId, keptId],
      [keptId, keptId],
    ]),
  );
  const records = await transaction
    .select()
    .from(progressRecords)
    .where(inArray(progressRecords.itemId, [...keptIds.keys()]))
    .orderBy(desc(progressRecords.updatedAt))
    .for("update");
  const recordPairs = groupBy(records, (record) => `${record.accountId} ${keptIds.get(record.itemId)}`);
  for (const [newer, older] of recordPairs.values()) {
    const key = { accountId: newer.accountId, itemId: keptIds.get(newer.itemId) ?? newer.itemId };
    if (older) {
      const entry = { ...createPosition(older), id: randomUUID(), sequenceNumber: null };
      await addHistoryEntry(transaction, key, { ...entry, reason: "merged" });
    }
    // The record keeps its session, so a device that is playing either item writes on without a conflict.
    if (newer.itemId !== key.itemId) {
      const lastItemId = newer.lastItemId === newer.itemId ? key.itemId : newer.lastItemId;
      await storeRecord(transaction, { ...newer, ...key, lastItemId });
    }
  }
}
