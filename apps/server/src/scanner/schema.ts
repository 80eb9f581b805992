import type { ScanStatus, ScanTrigger } from "@mantel/contract/library-management";
import { sql } from "drizzle-orm";
import {
  bigserial,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { libraries } from "../catalog/library-schema";
import { timestampColumn } from "../database/columns";
import type { ScanUnit } from "./works";

export const scans = pgTable(
  "scans",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the scans, which their times don't after the clock was wrong. */
    sequenceNumber: bigserial({ mode: "number" }),
    libraryId: uuid()
      .notNull()
      .references(() => libraries.id, { onDelete: "cascade" }),
    status: text().$type<ScanStatus>().notNull().default("queued"),
    trigger: text().$type<ScanTrigger>().notNull(),
    processedFileCount: integer().notNull().default(0),
    totalFileCount: integer().notNull().default(0),
    changedFileCount: integer().notNull().default(0),
    unreadableFileCount: integer().notNull().default(0),
    missingFileCount: integer().notNull().default(0),
    /** Files that were moving or being written, and that the next scan reads. */
    deferredFileCount: integer().notNull().default(0),
    error: text(),
    queuedAt: timestampColumn().notNull().defaultNow(),
    startedAt: timestampColumn(),
    finishedAt: timestampColumn(),
  },
  (table) => [
    index("scans_by_library").on(table.libraryId, table.sequenceNumber),
    uniqueIndex("scans_one_queued")
      .on(table.libraryId)
      .where(sql`status = 'queued'`),
  ],
);
export type ScanRow = typeof scans.$inferSelect;

export interface BatchUnit extends ScanUnit {
  /** From `createFingerprint`. */
  digest: string;
}

/** Changed files, all of one root, that wait to be read. A worker claims a batch by locking its row. */
export const scanBatches = pgTable("scan_batches", {
  id: bigserial({ mode: "number" }).primaryKey(),
  scanId: uuid()
    .notNull()
    .references(() => scans.id, { onDelete: "cascade" }),
  units: json().$type<BatchUnit[]>().notNull(),
});

/** Media that the latest scan found in a format that the library doesn't read. No item refers to such a file. */
export const skippedFiles = pgTable(
  "skipped_files",
  {
    libraryId: uuid()
      .notNull()
      .references(() => libraries.id, { onDelete: "cascade" }),
    rootPath: text().notNull(),
    /** Relative to `rootPath`. A disc structure has one row, for its directory. */
    relativePath: text().notNull(),
    reason: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.libraryId, table.rootPath, table.relativePath] })],
);
