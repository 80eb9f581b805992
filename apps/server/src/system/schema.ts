import { sql } from "drizzle-orm";
import { boolean, check, pgTable, text, uuid } from "drizzle-orm/pg-core";

export const serverIdentity = pgTable(
  "server_identity",
  {
    singleton: boolean().primaryKey().default(true),
    id: uuid().notNull().defaultRandom(),
    name: text().notNull().default("Mantel"),
    /** The base URL at which apps reach the server away from home. */
    publicUrl: text(),
  },
  (table) => [check("server_identity_single_row", sql`${table.singleton}`)],
);
