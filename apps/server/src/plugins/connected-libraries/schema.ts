import { integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { libraries } from "../../catalog/library-schema";
import { timestampColumn } from "../../database/columns";

export const connectedLibraries = pgTable("connected_libraries", {
  libraryId: uuid()
    .primaryKey()
    .references(() => libraries.id, { onDelete: "cascade" }),
  pluginId: text().notNull(),
  remoteLibraryId: text().notNull(),
  remotePath: text().notNull(),
  localPath: text().notNull(),
  syncedAt: timestampColumn(),
  matchedItemCount: integer().notNull().default(0),
  error: text(),
});
export type ConnectedLibraryRow = typeof connectedLibraries.$inferSelect;

/** The images that a sync has stored, so that the next sync doesn't download them again. */
export const connectedArtwork = pgTable("connected_artwork", {
  /** A digest of the library's ID and the plugin's artwork reference. */
  referenceDigest: text().primaryKey(),
  artworkId: text().notNull(),
});
