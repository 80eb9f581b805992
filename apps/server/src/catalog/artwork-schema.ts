import { sql } from "drizzle-orm";
import { boolean, index, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import type { ArtworkSource } from "./artwork-source";

export const artwork = pgTable(
  "artwork",
  {
    id: text().primaryKey(),
    source: jsonb().$type<ArtworkSource>().notNull(),
    /** True once the job that computes `thumbhash` and `tint` has tried. */
    analyzed: boolean().notNull().default(false),
    thumbhash: text(),
    tint: text(),
  },
  (table) => [
    index("artwork_pending")
      .on(table.id)
      .where(sql`not analyzed`),
  ],
);
export type Artwork = Pick<typeof artwork.$inferSelect, "id" | "source">;
