import { createPosition, type HistoryEntry, type Position } from "@mantel/contract/progress";
import { and, desc, eq, inArray, notInArray, sql, type SQL } from "drizzle-orm";
import type { Database } from "../database/connection";
import { groupBy } from "../utilities/group-by";
import { listItemIds, progressHistory, type RecordKey } from "./schema";

const MAXIMUM_ENTRY_COUNT = 20;
const NEWEST_FIRST = [desc(progressHistory.createdAt), progressHistory.id];

interface NewEntry extends Position {
  id: string;
  sequenceNumber: number | null;
  reason: HistoryEntry["reason"];
}

function hasKey(key: RecordKey): SQL | undefined {
  return and(eq(progressHistory.accountId, key.accountId), inArray(progressHistory.itemId, listItemIds(key)));
}

/** An entry with the same `id` is replaced, unless `entry` is a repeated or delayed write of its session. */
export async function addHistoryEntry(database: Database, key: RecordKey, entry: NewEntry): Promise<void> {
  await database
    .insert(progressHistory)
    .values({ ...key, ...entry })
    .onConflictDoUpdate({
      target: [progressHistory.accountId, progressHistory.itemId, progressHistory.id],
      set: { ...entry, createdAt: sql`now()` },
      setWhere: sql`coalesce(excluded.sequence_number > ${progressHistory.sequenceNumber}, true)`,
    });

  const newestIds = database
    .select({ id: progressHistory.id })
    .from(progressHistory)
    .where(hasKey(key))
    .orderBy(...NEWEST_FIRST)
    .limit(MAXIMUM_ENTRY_COUNT);
  await database.delete(progressHistory).where(and(hasKey(key), notInArray(progressHistory.id, newestIds)));
}

/** Newest first, each position once. A device's own reason for leaving a position outranks `replaced`. */
export async function listHistory(database: Database, key: RecordKey): Promise<HistoryEntry[]> {
  const rows = await database
    .select()
    .from(progressHistory)
    .where(hasKey(key))
    .orderBy(...NEWEST_FIRST);
  const keptRows = [
    ...groupBy(rows, (row) => `${row.versionId} ${row.positionMs} ${row.locator}`).values(),
  ].map((copies) => copies.find(({ reason }) => reason !== "replaced") ?? copies[0]);
  return rows
    .filter((row) => keptRows.includes(row))
    .map((row) => ({ ...row, ...createPosition(row), createdAt: row.createdAt.toISOString() }));
}
