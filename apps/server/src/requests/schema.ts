import type { ItemKind } from "@mantel/contract/items";
import type { RequestStatus } from "@mantel/contract/requests";
import { date, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { accounts } from "../accounts/schema";
import { items } from "../catalog/schema";
import { sortKeyColumn, timestampColumn } from "../database/columns";

export const requests = pgTable(
  "requests",
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    title: text().notNull(),
    /** Comparable with `items.searchTitle`. */
    searchTitle: sortKeyColumn().notNull(),
    kind: text().$type<ItemKind>().notNull(),
    note: text(),
    status: text().$type<RequestStatus>().notNull().default("pending"),
    releaseDate: date({ mode: "string" }),
    /** Set only while the status is `available`. */
    itemId: uuid().references(() => items.id, { onDelete: "set null" }),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [index("requests_by_account").on(table.accountId), index("requests_by_item").on(table.itemId)],
);
