import type { LinkMode } from "@mantel/contract/editions";
import type { ItemFormat, ItemKind } from "@mantel/contract/items";
import type { FileStatus } from "@mantel/contract/library-management";
import type { PartialMetadata } from "@mantel/contract/metadata-fields";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";
import { sortKeyColumn, timestampColumn } from "../database/columns";
import type { MediaStreams } from "../formats/media-streams";
import type { ProviderIds } from "../formats/provider-ids";
import { libraries } from "./library-schema";

/** A stored metadata layer. Artwork is uploaded or downloaded, so it isn't among `METADATA_FIELDS`. */
export interface EditableMetadata extends PartialMetadata {
  artworkId?: string | null;
}

export const items = pgTable(
  "items",
  {
    id: uuid().primaryKey().defaultRandom(),
    libraryId: uuid()
      .notNull()
      .references(() => libraries.id, { onDelete: "cascade" }),
    kind: text().$type<ItemKind>().notNull(),
    format: text().$type<ItemFormat>(),
    parentId: uuid().references((): AnyPgColumn => items.id, { onDelete: "cascade" }),
    seriesId: uuid(),
    /** Identifies the work within its library, so that a better copy keeps the item's ID. */
    naturalKey: sortKeyColumn().notNull(),
    /** True while no file of the item, or of a descendant, is present. A missing item is hidden. */
    missing: boolean().notNull().default(false),
    addedAt: timestampColumn().notNull().defaultNow(),
    /** During a scan, the item with which this one is merged at the end, if it has no file then. */
    successorId: uuid().references((): AnyPgColumn => items.id, { onDelete: "set null" }),

    title: text().notNull(),
    /** From `createSortTitle`. */
    sortTitle: sortKeyColumn().notNull(),
    /** Natural order among the children of a parent, and among the books of a series. */
    orderKey: sortKeyColumn().notNull().default(""),
    /** `normalizeSearchText` of the title. */
    searchTitle: sortKeyColumn().notNull(),
    /** `normalizeSearchText` of the title, then of the artist, author and book series. */
    searchText: text().notNull(),
    year: integer(),
    overview: text(),
    genres: text().array().notNull().default([]),
    artist: text(),
    author: text(),
    narrator: text(),
    albumTitle: text(),
    seriesTitle: text(),
    seasonNumber: integer(),
    episodeNumber: doublePrecision(),
    lastEpisodeNumber: integer(),
    discNumber: integer(),
    trackNumber: integer(),
    volumeNumber: doublePrecision(),
    issueNumber: doublePrecision(),
    width: integer(),
    height: integer(),
    capturedAt: timestampColumn(),
    readingDirection: text().$type<"ltr" | "rtl">(),
    durationMs: bigint({ mode: "number" }),
    pageCount: integer(),
    childCount: integer().notNull().default(0),

    /** IDs in the `artwork` table; an ID changes when the image does. */
    artworkId: text(),
    backdropId: text(),
    thumbhash: text(),
    tint: text(),
    /** The item's artwork before any is inherited from a parent or a child. */
    ownArtworkId: text(),
    ownBackdropId: text(),

    /** The layers from which the columns of `METADATA_FIELDS` and `ownArtworkId` are resolved. */
    scannedMetadata: jsonb().$type<EditableMetadata>().notNull().default({}),
    connectedMetadata: jsonb().$type<EditableMetadata>(),
    edits: jsonb().$type<EditableMetadata>(),

    linkedEditionId: uuid().references((): AnyPgColumn => items.id, { onDelete: "set null" }),
    linkMode: text().$type<LinkMode>(),
  },
  (table) => [
    // Not unique: two copies of a track or a book are two items.
    index("items_by_natural_key").on(table.naturalKey),
    index("items_by_artwork").on(sql`coalesce(artwork_id, backdrop_id)`),
    index("items_by_parent").on(table.parentId, table.orderKey),
    index("items_by_series")
      .on(table.seriesId)
      .where(sql`series_id is not null`),
    index("items_by_linked_edition")
      .on(table.linkedEditionId)
      .where(sql`linked_edition_id is not null`),
    index("items_by_successor")
      .on(table.successorId)
      .where(sql`successor_id is not null`),
    index("items_by_title")
      .on(table.libraryId, table.kind, table.sortTitle, table.id)
      .where(sql`not missing`),
    index("items_by_date_added")
      .on(table.libraryId, table.kind, table.addedAt, table.id)
      .where(sql`not missing`),
    // Items without a year come last in both directions, so each has its own index.
    index("items_by_year")
      .on(table.libraryId, table.kind, table.year, table.sortTitle, table.id)
      .where(sql`not missing`),
    index("items_by_year_descending")
      .on(table.libraryId, table.kind, table.year.desc().nullsLast(), table.sortTitle, table.id)
      .where(sql`not missing`),
    index("items_by_author")
      .on(table.author)
      .where(sql`author is not null`),
    index("items_by_series_title")
      .on(table.seriesTitle)
      .where(sql`series_title is not null`),
    index("items_by_search_title")
      .on(table.searchTitle, table.kind, table.libraryId, table.id)
      .where(sql`not missing`),
    // The test of `genres` keeps PostgreSQL from reading this index whole for a query that only names a kind.
    index("items_by_genre")
      .using("gin", table.genres)
      .where(sql`kind not in ('track', 'episode', 'image') and genres <> '{}'`),
    index("items_by_search_text").using("gin", table.searchText.op("gin_trgm_ops")),
  ],
);
export type ItemRow = typeof items.$inferSelect;

/** The IDs of items that were merged into another, so that a device's pending writes for them still arrive. */
export const itemAliases = pgTable(
  "item_aliases",
  {
    id: uuid().primaryKey(),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
  },
  (table) => [index("item_aliases_by_item").on(table.itemId)],
);

/** A version of a video or a part of one, a part of an audiobook, or the one file of any other item. */
export const mediaFiles = pgTable(
  "media_files",
  {
    id: uuid().primaryKey().defaultRandom(),
    libraryId: uuid()
      .notNull()
      .references(() => libraries.id, { onDelete: "cascade" }),
    itemId: uuid().references(() => items.id, { onDelete: "cascade" }),
    rootPath: text().notNull(),
    /** Relative to `rootPath`, exactly as the file system spells it. */
    relativePath: text().notNull(),
    sizeBytes: bigint({ mode: "number" }).notNull(),
    modifiedAtMs: bigint({ mode: "number" }).notNull(),
    /** From `createFingerprint`. Null once invalidated, which makes a scan read the file again. */
    fingerprint: text(),
    /** The `SCANNER_VERSION` that last read the file. */
    scannerVersion: integer().notNull().default(1),
    /** True if the cause of `error` lies outside the file's content, so that every scan tries again. */
    hasTransientError: boolean().notNull().default(false),
    /** A hash of the size and a part of the content; identifies the file after a move. */
    contentHash: text(),
    /** True from a move or a return until a scan has read the file at its new path. */
    hasMoved: boolean().notNull().default(false),
    /** In a partial unit, what the file must be described together with; see `scanner/partial-units.ts`. */
    groupKey: text(),
    status: text().$type<Exclude<FileStatus, "skipped">>().notNull(),
    error: text(),
    versionLabel: text(),
    /** Equal for the files that are the parts of one version of a video. Null for every other file. */
    partGroup: text(),
    /** True if the names in the file's `partGroup` show that it lacks a part. */
    hasMissingPart: boolean().notNull().default(false),
    /** Of the file's movie or series, as its names and its NFO state them. */
    providerIds: jsonb().$type<ProviderIds>(),
    /** Offset of a part on the timeline of its audiobook or version; 0 for every other file. */
    startMs: bigint({ mode: "number" }).notNull().default(0),
    durationMs: bigint({ mode: "number" }),
    /** The usual extension of the file's real container, such as `mp4`, `mkv`, `m4a`, `mp3` or `cbz`. */
    container: text(),
    bitrate: integer(),
    streams: jsonb().$type<MediaStreams>(),
  },
  (table) => [
    // A missing file keeps its last path, also when other content has taken it.
    uniqueIndex("media_files_path").on(
      table.libraryId,
      table.rootPath,
      table.relativePath,
      sql`(case when status = 'missing' then id::text else '' end)`,
    ),
    index("media_files_by_content").on(table.contentHash),
    index("media_files_by_item").on(table.itemId),
    index("media_files_missing")
      .on(table.libraryId, table.contentHash)
      .where(sql`status = 'missing'`),
  ],
);
export type MediaFileRow = typeof mediaFiles.$inferSelect;

export const chapters = pgTable(
  "chapters",
  {
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    index: integer().notNull(),
    title: text().notNull(),
    depth: integer().notNull().default(0),
    startMs: bigint({ mode: "number" }),
    textLocator: text(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.index] })],
);
