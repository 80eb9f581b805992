import type { LibraryKind } from "@mantel/contract/libraries";
import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "../database/columns";

export const libraries = pgTable("libraries", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  kind: text().$type<LibraryKind>().notNull(),
  /** Absolute root directories. */
  paths: text().array().notNull(),
  /** Changes with the library's items; see `markLibraryChanged`. */
  revision: uuid().notNull().defaultRandom(),
  createdAt: timestampColumn().notNull().defaultNow(),
});
export type LibraryRow = typeof libraries.$inferSelect;
