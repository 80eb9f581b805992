import { normalizeSearchText } from "@mantel/contract/text";
import { createNaturalSortKey, MAXIMUM_KEY_LENGTH } from "../utilities/natural-order";

/** A natural sort key that ignores a leading English article. */
export function createSortTitle(title: string): string {
  return createNaturalSortKey(title.replace(/^(the|an|a)\s+(?=\S)/i, ""));
}

export interface SearchableFields {
  title: string;
  artist?: string | null;
  author?: string | null;
  /** Pass the series of a book or comic, not of an episode: a search finds the series itself. */
  seriesTitle?: string | null;
}

export interface TitleKeys {
  sortTitle: string;
  searchTitle: string;
  searchText: string;
}

export function createTitleKeys({ title, artist, author, seriesTitle }: SearchableFields): TitleKeys {
  return {
    sortTitle: createSortTitle(title),
    searchTitle: normalizeSearchText(title).slice(0, MAXIMUM_KEY_LENGTH),
    // With a space on both sides of every word, a LIKE pattern can match a word's start or end.
    searchText: ` ${normalizeSearchText([title, artist, author, seriesTitle].filter(Boolean).join(" "))} `,
  };
}
