import type { HistoryEntry } from "@mantel/contract/progress";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { accounts } from "../accounts/schema";
import { items } from "../catalog/schema";
import { timestampColumn } from "../database/columns";

/** Whose position it is, in which item, and the position itself. */
const positionColumns = {
  accountId: uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: "cascade" }),
  itemId: uuid()
    .notNull()
    .references(() => items.id, { onDelete: "cascade" }),
  positionMs: bigint({ mode: "number" }),
  locator: text(),
  chapterIndex: integer(),
  chapterFraction: doublePrecision(),
  /** Neither is a foreign key, as a position outlasts its file. */
  versionId: uuid(),
  partId: uuid(),
  partOffsetMs: bigint({ mode: "number" }),
  percent: doublePrecision().notNull(),
  completed: boolean().notNull(),
  markedDone: boolean().notNull().default(false),
};

export const progressRecords = pgTable(
  "progress_records",
  {
    ...positionColumns,
    /** The edition of a shared pair that wrote the record. */
    lastItemId: uuid(),
    deviceName: text(),
    hiddenFromContinue: boolean().notNull().default(false),
    updatedAt: timestampColumn().notNull(),
    clientSessionStartedAt: timestampColumn().notNull(),
    sessionId: text().notNull(),
    sequenceNumber: bigint({ mode: "number" }),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.itemId] }),
    index("progress_records_unfinished")
      .on(table.accountId, table.updatedAt)
      .where(sql`not completed`),
    index("progress_records_completed")
      .on(table.accountId, table.itemId)
      .where(sql`completed`),
    index("progress_records_by_item").on(table.itemId),
  ],
);
export type ProgressRow = typeof progressRecords.$inferSelect;

export const progressHistory = pgTable(
  "progress_history",
  {
    ...positionColumns,
    /** The session that held the position, so that each leaves one entry, or an ID from the app. */
    id: text().notNull(),
    sequenceNumber: bigint({ mode: "number" }),
    reason: text().$type<HistoryEntry["reason"]>().notNull(),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.itemId, table.id] }),
    index("progress_history_by_item").on(table.itemId),
  ],
);

/** Identifies a progress record and its history. */
export interface RecordKey {
  accountId: string;
  itemId: string;
  /**
   * The ebook of a shared pair, whose audiobook is `itemId`. It holds a copy of the record, so that lists need
   * no knowledge of links, and an unlinked or deleted audiobook doesn't take the position with it.
   */
  copyItemId?: string;
}

export function listItemIds({ itemId, copyItemId }: RecordKey): string[] {
  return copyItemId === undefined ? [itemId] : [itemId, copyItemId];
}
