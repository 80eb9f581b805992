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

/** Spares a sync the download of an image that it already has. */
export const connectedArtwork = pgTable("connected_artwork", {
  /** Of the library and the plugin's artwork reference. */
  referenceDigest: text().primaryKey(),
  artworkId: text().notNull(),
});
