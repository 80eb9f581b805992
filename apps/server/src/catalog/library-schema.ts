import type { LibraryKind } from "@mantel/contract/libraries";
import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "../database/columns";

export const libraries = pgTable("libraries", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  kind: text().$type<LibraryKind>().notNull(),
  /** Absolute root directories. */
  paths: text().array().notNull(),
  /** A trigger replaces it after every statement that changes the library's rows of `items`. */
  revision: uuid().notNull().defaultRandom(),
  createdAt: timestampColumn().notNull().defaultNow(),
});
export type LibraryRow = typeof libraries.$inferSelect;

/**
 * The libraries that were removed and whose rows a job has yet to delete. It is a table of its own because a
 * scan holds the lock on its row of `libraries`, and a removal must not wait for it.
 */
export const removedLibraries = pgTable("removed_libraries", {
  libraryId: uuid()
    .primaryKey()
    .references(() => libraries.id, { onDelete: "cascade" }),
});
