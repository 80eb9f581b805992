import { createPosition } from "@mantel/contract/progress";
import { and, eq, inArray, isNotNull, sql } from "drizzle-orm";
import { items, type ItemRow } from "../catalog/schema";
import type { Database } from "../database/connection";
import { listParts, locateInParts } from "./part-positions";
import { progressHistory, progressRecords } from "./schema";

type PreviousItem = Pick<ItemRow, "id" | "kind" | "durationMs">;

async function relocateBook(transaction: Database, previous: PreviousItem): Promise<void> {
  const [book] = await transaction.select().from(items).where(eq(items.id, previous.id));
  if (!book) return;
  const parts = await listParts(transaction, book.id);
  const itemIds =
    book.linkMode === "shared" && book.linkedEditionId ? [book.id, book.linkedEditionId] : [book.id];
  for (const table of [progressRecords, progressHistory]) {
    const rows = await transaction
      .select()
      .from(table)
      .where(and(inArray(table.itemId, itemIds), isNotNull(table.partId)))
      .for("update");
    for (const row of rows) {
      const { positionMs, percent, completed } = locateInParts(createPosition(row), parts);
      if (positionMs === row.positionMs && book.durationMs === previous.durationMs) continue;
      const isEntry = "id" in row ? eq(progressHistory.id, row.id) : undefined;
      await transaction
        .update(table)
        .set({ positionMs, percent, completed })
        .where(and(eq(table.accountId, row.accountId), eq(table.itemId, row.itemId), isEntry));
    }
  }
}

/**
 * Keeps each record and history entry of an audiobook in its file, after a scan has stored the files of
 * `previousItems` again. `updatedAt` stays, so no session becomes stale and Continue keeps its order.
 */
export async function relocatePositions(transaction: Database, previousItems: PreviousItem[]): Promise<void> {
  const books = previousItems.filter(({ kind }) => kind === "audiobook");
  if (books.length === 0) return;
  const startedBooks = await transaction
    .selectDistinct({ id: progressRecords.itemId })
    .from(progressRecords)
    .where(eq(progressRecords.itemId, sql`any(${sql.param(books.map(({ id }) => id))}::uuid[])`));
  for (const book of books) {
    if (startedBooks.some(({ id }) => id === book.id)) await relocateBook(transaction, book);
  }
}
