import type { Download, DownloadFile, DownloadRequest } from "@mantel/contract/downloads";
import { index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { accounts, logins } from "../accounts/schema";
import { items } from "../catalog/schema";
import { timestampColumn } from "../database/columns";

export interface PreparedFile extends Omit<DownloadFile, "url"> {
  contentType: string;
  /** A file that is sent from its library. Any other is in the preparation's directory. */
  original?: { fileId: string; diskRevision: string };
}

export interface PreparedContent extends Pick<Download, "playback" | "reading"> {
  files: PreparedFile[];
}

/** The files for one request, which every download of an equal request shares. */
export const downloadPreparations = pgTable(
  "download_preparations",
  {
    /** Also names its directory. */
    id: uuid().primaryKey(),
    /** A digest of `request` and of the item's files. */
    requestKey: text().notNull().unique(),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    request: jsonb().$type<DownloadRequest>().notNull(),
    status: text().$type<Download["status"]>().notNull(),
    percent: integer().notNull().default(0),
    error: jsonb().$type<Download["error"]>(),
    content: jsonb().$type<PreparedContent>(),
  },
  (table) => [index().on(table.itemId)],
);
export type PreparationRow = typeof downloadPreparations.$inferSelect;

export const downloads = pgTable(
  "downloads",
  {
    id: uuid().primaryKey().defaultRandom(),
    loginId: uuid()
      .notNull()
      .references(() => logins.id, { onDelete: "cascade" }),
    preparationId: uuid()
      .notNull()
      .references(() => downloadPreparations.id, { onDelete: "cascade" }),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [unique().on(table.loginId, table.preparationId), index().on(table.preparationId)],
);
export type DownloadRow = typeof downloads.$inferSelect;

/** What each account has ever downloaded. Only of these does it learn that they are hidden from it, and not gone. */
export const downloadedItems = pgTable(
  "downloaded_items",
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.itemId] }), index().on(table.itemId)],
);
