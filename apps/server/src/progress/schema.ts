import {
  bigint,
  boolean,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { accounts } from "../accounts/schema";
import { items } from "../catalog/schema";
import { timestampColumn } from "../database/columns";

export const progressRecords = pgTable(
  "progress_records",
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    positionMs: bigint({ mode: "number" }),
    locator: text(),
    percent: doublePrecision().notNull(),
    completed: boolean().notNull(),
    hiddenFromContinue: boolean().notNull().default(false),
    updatedAt: timestampColumn().notNull(),
    clientSessionStartedAt: timestampColumn().notNull(),
    sessionId: text().notNull(),
    sequenceNumber: bigint({ mode: "number" }),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.itemId] }),
    index("progress_records_by_update").on(table.accountId, table.updatedAt),
    index("progress_records_by_item").on(table.itemId),
  ],
);
export type ProgressRow = typeof progressRecords.$inferSelect;
