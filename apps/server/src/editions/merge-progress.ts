import { randomUUID } from "node:crypto";
import type { Alignment } from "@mantel/contract/editions";
import { deriveSharedPosition } from "@mantel/contract/position-mapping";
import { createPosition } from "@mantel/contract/progress";
import { desc, inArray } from "drizzle-orm";
import type { EditionPair } from "../catalog/edition-link-schema";
import type { Database } from "../database/connection";
import { addHistoryEntry } from "../progress/history";
import { storeRecord } from "../progress/records";
import { progressRecords, type ProgressRow } from "../progress/schema";
import { groupBy } from "../utilities/group-by";

/** When a pair becomes shared, each account continues from its newer position; the older one goes into the history. */
export async function mergeProgress(
  transaction: Database,
  pair: EditionPair,
  alignment: Alignment,
  needsMerge: (newer: ProgressRow, older: ProgressRow | undefined) => boolean = () => true,
): Promise<void> {
  const itemIds = [pair.audiobookId, pair.ebookId];
  const records = await transaction
    .select()
    .from(progressRecords)
    .where(inArray(progressRecords.itemId, itemIds))
    .orderBy(desc(progressRecords.updatedAt))
    .for("update");

  for (const [newer, older] of groupBy(records, ({ accountId }) => accountId).values()) {
    if (!needsMerge(newer, older)) continue;
    const derivePosition = (record: typeof newer): ReturnType<typeof createPosition> =>
      deriveSharedPosition(
        alignment,
        createPosition(record),
        record.itemId === pair.ebookId ? "ebook" : "audiobook",
      );
    if (older) {
      const entry = {
        ...derivePosition(older),
        id: randomUUID(),
        sequenceNumber: null,
        reason: "merged",
      } as const;
      await addHistoryEntry(transaction, { accountId: older.accountId, itemId: pair.audiobookId }, entry);
    }
    // A session of no device, one millisecond later, makes every device adopt the record.
    const session = {
      sessionId: randomUUID(),
      sequenceNumber: null,
      updatedAt: new Date(newer.updatedAt.getTime() + 1),
    };
    const record = { ...newer, ...derivePosition(newer), ...session, lastItemId: newer.itemId };
    for (const itemId of itemIds) await storeRecord(transaction, { ...record, itemId });
  }
}

/** As `mergeProgress`, for a pair that is already shared: only where the editions' records are no longer copies. */
export function mergeDivergentProgress(
  transaction: Database,
  pair: EditionPair,
  alignment: Alignment,
): Promise<void> {
  return mergeProgress(transaction, pair, alignment, (newer, older) => newer.sessionId !== older?.sessionId);
}
