import {
  itemSortSchema,
  PRIMARY_ITEM_KINDS,
  type ItemKind,
  type ItemQuery,
  type ItemSort,
} from "@mantel/contract/items";
import type { Library, LibraryKind } from "@mantel/contract/libraries";
import { z } from "zod";

export const libraryViewSchema = z.object({
  /** Null shows every library of the kind. */
  libraryId: z.string().nullable(),
  browseBy: z.enum(["item", "artist", "author", "seriesTitle"]),
  sort: itemSortSchema,
  order: z.enum(["asc", "desc"]),
  genres: z.array(z.string()),
  unwatched: z.boolean(),
});

/** How an account browses one kind of library. */
export type LibraryView = z.infer<typeof libraryViewSchema>;

export const DEFAULT_SORT_AND_FILTERS = {
  sort: "dateAdded",
  order: "desc",
  genres: [],
  unwatched: false,
} satisfies Partial<LibraryView>;

export const DEFAULT_LIBRARY_VIEW: LibraryView = {
  libraryId: null,
  browseBy: "item",
  ...DEFAULT_SORT_AND_FILTERS,
};

export const SORT_LABELS: Record<ItemSort, string> = {
  title: "Title",
  dateAdded: "Date added",
  year: "Year",
};

/** Kinds that keep no progress have no such filter. */
export const UNWATCHED_LABELS: Partial<Record<LibraryKind, string>> = {
  movies: "Unwatched",
  series: "Unwatched",
  audiobooks: "Unfinished",
  books: "Unread",
  comics: "Unread",
};

interface BrowseOption {
  value: LibraryView["browseBy"];
  label: string;
}

const BOOK_BROWSE_OPTIONS: BrowseOption[] = [
  { value: "item", label: "Titles" },
  { value: "author", label: "Authors" },
  { value: "seriesTitle", label: "Series" },
];

export const BROWSE_OPTIONS: Partial<Record<LibraryKind, BrowseOption[]>> = {
  music: [
    { value: "item", label: "Albums" },
    { value: "artist", label: "Artists" },
  ],
  audiobooks: BOOK_BROWSE_OPTIONS,
  books: BOOK_BROWSE_OPTIONS,
  comics: BOOK_BROWSE_OPTIONS,
};

/** Choosing the current sort reverses it; another starts in its natural order. */
export function selectSort(view: LibraryView, sort: ItemSort): Pick<LibraryView, "sort" | "order"> {
  if (sort === view.sort) return { sort, order: view.order === "asc" ? "desc" : "asc" };
  return { sort, order: sort === "title" ? "asc" : "desc" };
}

/** A stored library that has since been removed or hidden falls back to every library of the kind. */
export function getLibraryFilter(
  kind: LibraryKind,
  view: LibraryView,
  libraries: Library[],
): Pick<ItemQuery, "libraryId" | "libraryKind"> {
  const library = libraries.find(({ id }) => id === view.libraryId);
  return library ? { libraryId: library.id } : { libraryKind: kind };
}

export function getListedKind(kind: LibraryKind, view: LibraryView): ItemKind {
  return view.browseBy === "artist" ? "artist" : PRIMARY_ITEM_KINDS[kind];
}

/** A search covers the whole library in order of relevance, whatever the sort and filters. */
export function buildItemQuery(
  kind: LibraryKind,
  view: LibraryView,
  libraries: Library[],
  searchText = "",
): Omit<ItemQuery, "page"> {
  const filter = getLibraryFilter(kind, view, libraries);
  if (searchText) return { ...filter, kind: getListedKind(kind, view), q: searchText };
  if (view.browseBy === "artist") return { ...filter, kind: "artist", sort: "title" };
  return {
    ...filter,
    sort: view.sort,
    order: view.order,
    genre: view.genres.length > 0 ? view.genres : undefined,
    unwatched: view.unwatched || undefined,
  };
}
