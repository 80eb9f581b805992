import type { Alignment, ChapterPair, LinkMode } from "@mantel/contract/editions";
import { sql } from "drizzle-orm";
import { boolean, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { items } from "./schema";

/** `items.linkedEditionId` and `items.linkMode` repeat the active rows, so that list queries need no join. */
export const editionLinks = pgTable(
  "edition_links",
  {
    ebookId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    audiobookId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    /** Null records that an administrator unlinked the pair, so that no scan links it again. */
    linkMode: text().$type<LinkMode>(),
    isAutomatic: boolean().notNull(),
    manualPairs: jsonb().$type<ChapterPair[]>(),
    alignment: jsonb().$type<Alignment>().notNull(),
    /** A digest of the files and chapters that `alignment` was made from. */
    sourceDigest: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ebookId, table.audiobookId] }),
    index("edition_links_by_audiobook").on(table.audiobookId),
    uniqueIndex("edition_links_one_per_ebook")
      .on(table.ebookId)
      .where(sql`link_mode is not null`),
    uniqueIndex("edition_links_one_per_audiobook")
      .on(table.audiobookId)
      .where(sql`link_mode is not null`),
  ],
);
export type EditionLinkRow = typeof editionLinks.$inferSelect;
export type EditionPair = Pick<EditionLinkRow, "ebookId" | "audiobookId">;
