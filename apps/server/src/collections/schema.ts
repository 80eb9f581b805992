import { index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { accounts } from "../accounts/schema";
import { items } from "../catalog/schema";
import { timestampColumn } from "../database/columns";

export const NAME_CONSTRAINT = "collections_name_key";

export const collections = pgTable(
  "collections",
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    /** The API's `id`. A client may choose it, so it is unique only within the account. */
    publicId: text().notNull(),
    name: text().notNull(),
    /** `createNameKey` of the name. */
    nameKey: text().notNull(),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    unique("collections_public_id").on(table.accountId, table.publicId),
    unique(NAME_CONSTRAINT).on(table.accountId, table.nameKey),
  ],
);

export const collectionItems = pgTable(
  "collection_items",
  {
    collectionId: uuid()
      .notNull()
      .references(() => collections.id, { onDelete: "cascade" }),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    /** Ascending within the collection, with gaps. */
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.collectionId, table.itemId] }),
    index("collection_items_by_position").on(table.collectionId, table.position),
    index("collection_items_by_item").on(table.itemId),
  ],
);
