import { z } from "zod";
import { createPageSchema, idSchema, pageNumberSchema, textSchema, timestampSchema } from "./common";
import { alignmentSchema, linkModeSchema } from "./editions";
import { libraryKindSchema, type LibraryKind } from "./libraries";
import { itemMetadataShape } from "./metadata-fields";
import { progressSchema } from "./progress";

export const ITEM_KINDS = [
  "movie",
  "series",
  "season",
  "episode",
  "album",
  "track",
  "artist",
  "audiobook",
  "ebook",
  "comic",
  "image",
  "gallery",
] as const;
export const itemKindSchema = z.enum(ITEM_KINDS);
export type ItemKind = z.infer<typeof itemKindSchema>;

export const itemFormatSchema = z.enum(["epub", "pdf", "cbz", "cbr", "video", "audio", "image"]);
export type ItemFormat = z.infer<typeof itemFormatSchema>;

/** The item kind that a library lists when a query names no `kind`, `parentId` or `q`. */
export const PRIMARY_ITEM_KINDS = {
  movies: "movie",
  series: "series",
  music: "album",
  audiobooks: "audiobook",
  books: "ebook",
  comics: "comic",
  images: "gallery",
} as const satisfies Record<LibraryKind, ItemKind>;

/** A field that doesn't apply to the item's kind, or is unknown, is null. */
export const itemSchema = z.object({
  id: idSchema,
  libraryId: idSchema,
  kind: itemKindSchema,
  format: itemFormatSchema.nullable(),
  /** episode → season → series; track → album → artist; image → gallery → gallery. */
  parentId: idSchema.nullable(),
  /** The series of a season or an episode. */
  seriesId: idSchema.nullable(),
  ...itemMetadataShape,
  addedAt: timestampSchema,
  /** Poster, cover, episode still or the photo itself. Accepts an added `width` query parameter. */
  artworkUrl: z.string().nullable(),
  backdropUrl: z.string().nullable(),
  /** Changes whenever either image changes; unlike the URLs, it is the same for every login. */
  artworkVersion: z.string().nullable(),
  /** Base64 ThumbHash of `artworkUrl`. */
  thumbhash: z.string().nullable(),
  /** The artwork's dominant saturated colour as `#rrggbb`. The app adjusts it to the theme. */
  tint: z.string().nullable(),
  durationMs: z.number().nullable(),
  pageCount: z.number().nullable(),
  /** Direct children that are present: seasons, episodes, albums, tracks, or a gallery's images. */
  childCount: z.number(),
  artist: z.string().nullable(),
  author: z.string().nullable(),
  narrator: z.string().nullable(),
  albumTitle: z.string().nullable(),
  /** The television series of an episode, or the series of a book, audiobook or comic. */
  seriesTitle: z.string().nullable(),
  seasonNumber: z.number().nullable(),
  episodeNumber: z.number().nullable(),
  lastEpisodeNumber: z.number().nullable(),
  discNumber: z.number().nullable(),
  trackNumber: z.number().nullable(),
  volumeNumber: z.number().nullable(),
  issueNumber: z.number().nullable(),
  /** Display size, after rotation and pixel aspect ratio. */
  width: z.number().nullable(),
  height: z.number().nullable(),
  capturedAt: timestampSchema.nullable(),
  readingDirection: z.enum(["ltr", "rtl"]).nullable(),
  linkedEditionId: idSchema.nullable(),
  linkMode: linkModeSchema.nullable(),
  progress: progressSchema.nullable(),
  /** For a series or a season: its episodes that the account hasn't completed. */
  unwatchedCount: z.number().nullable(),
});
export type Item = z.infer<typeof itemSchema>;

export const mediaVersionSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  /** The file name's edition label, such as "Director's Cut". */
  label: z.string().nullable(),
  container: z.string(),
  videoCodec: z.string().nullable(),
  audioCodec: z.string().nullable(),
  audioChannelCount: z.number().nullable(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  bitrate: z.number(),
  hdr: z.boolean(),
  lossless: z.boolean(),
  sizeBytes: z.number(),
  durationMs: z.number().nullish(),
});
export type MediaVersion = z.infer<typeof mediaVersionSchema>;

export const chapterSchema = z.object({
  itemId: idSchema,
  index: z.number(),
  title: z.string(),
  /** Nesting level in the table of contents, from 0. */
  depth: z.number(),
  startMs: z.number().nullable(),
  /** An EPUB href relative to the archive root, with its fragment, or a zero-based PDF page index. */
  textLocator: z.string().nullable(),
});
export type Chapter = z.infer<typeof chapterSchema>;

export const itemDetailSchema = itemSchema.extend({
  /** Best quality first. */
  versions: z.array(mediaVersionSchema),
  chapters: z.array(chapterSchema),
  /** Series and season: the episode to watch next. Episode and comic: the one that follows it. */
  nextItem: itemSchema.nullable(),
  /** True for a book or comic whose file can't be opened. */
  unreadable: z.boolean(),
  /** Set for an edition of a linked pair. */
  alignment: alignmentSchema.nullable().default(null),
});
export type ItemDetail = z.infer<typeof itemDetailSchema>;

export const itemPageSchema = createPageSchema(itemSchema);

export const itemSortSchema = z.enum(["title", "dateAdded", "year"]);
export type ItemSort = z.infer<typeof itemSortSchema>;

const libraryFilterSchema = z.object({
  libraryId: idSchema.optional(),
  /** Every visible library of this kind. */
  libraryKind: libraryKindSchema.optional(),
});

export const itemQuerySchema = libraryFilterSchema.extend({
  parentId: idSchema.optional(),
  kind: itemKindSchema.optional(),
  page: pageNumberSchema,
  /** Default: relevance with `q`; natural order with `parentId` or `seriesTitle`; otherwise title. */
  sort: itemSortSchema.optional(),
  /** Default: ascending for title, descending for date added and year. */
  order: z.enum(["asc", "desc"]).optional(),
  q: textSchema.trim().max(200).optional(),
  /** Repeat the parameter to match any of several genres. */
  genre: z.union([textSchema, z.array(textSchema).max(100)]).optional(),
  author: textSchema.optional(),
  seriesTitle: textSchema.optional(),
  unwatched: z.stringbool().optional(),
});
export type ItemQuery = z.infer<typeof itemQuerySchema>;

export const genreQuerySchema = libraryFilterSchema;

export const itemGroupQuerySchema = libraryFilterSchema.extend({
  by: z.enum(["author", "seriesTitle"]),
  page: pageNumberSchema,
});
export type ItemGroupQuery = z.infer<typeof itemGroupQuerySchema>;

/** An author or a series of books, audiobooks or comics. `items` holds its first three. */
export const itemGroupSchema = z.object({
  name: z.string(),
  itemCount: z.number(),
  items: z.array(itemSchema),
});
export type ItemGroup = z.infer<typeof itemGroupSchema>;

export const itemGroupPageSchema = createPageSchema(itemGroupSchema);

/** The best few matches of each kind, most relevant kind first. */
export const searchResultsSchema = z.array(
  z.object({ kind: itemKindSchema, items: z.array(itemSchema), hasMore: z.boolean() }),
);
export type SearchResults = z.infer<typeof searchResultsSchema>;

export const searchQuerySchema = z.object({ q: textSchema.trim().min(1).max(200) });
