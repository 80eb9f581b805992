import {
  PRIMARY_ITEM_KINDS,
  type Item,
  type ItemGroup,
  type ItemQuery,
  type SearchResults,
} from "@mantel/contract/items";
import type { Library } from "@mantel/contract/libraries";
import { normalizeSearchText } from "@mantel/contract/text";

// Answers the server's list queries from the downloaded items, while it is unreachable.

const SEARCH_SECTION_LENGTH = 5;

type ListQuery = Omit<ItemQuery, "page">;

function compareTitles(left: Item, right: Item): number {
  return left.title.localeCompare(right.title);
}

/** As a parent lists its children, and a series its books. */
export function compareNaturally(left: Item, right: Item): number {
  const fields = [
    "seasonNumber",
    "episodeNumber",
    "discNumber",
    "trackNumber",
    "volumeNumber",
    "issueNumber",
    "year",
  ] as const;
  const differences = fields.map((field) => (left[field] ?? 0) - (right[field] ?? 0));
  return differences.find((difference) => difference !== 0) ?? compareTitles(left, right);
}

function matchesText(item: Item, text: string): boolean {
  const { title, artist, author, narrator, albumTitle, seriesTitle } = item;
  const itemText = normalizeSearchText([title, artist, author, narrator, albumTitle, seriesTitle].join(" "));
  const terms = normalizeSearchText(text).split(" ").filter(Boolean);
  return terms.length > 0 && terms.every((term) => itemText.includes(term));
}

function matchesQuery(item: Item, query: ListQuery, libraries: Library[]): boolean {
  const libraryKind = libraries.find(({ id }) => id === item.libraryId)?.kind;
  const isPrimary =
    libraryKind &&
    item.kind === PRIMARY_ITEM_KINDS[libraryKind] &&
    (item.kind !== "gallery" || !item.parentId);
  const isListedByDefault = query.parentId !== undefined || (query.q ? item.kind !== "season" : isPrimary);
  const genres = [query.genre ?? []].flat();
  const equalFields = ["libraryId", "parentId", "author", "seriesTitle"] as const;
  return (
    (query.kind ? item.kind === query.kind : Boolean(isListedByDefault)) &&
    equalFields.every((field) => query[field] === undefined || query[field] === item[field]) &&
    (query.libraryKind === undefined || query.libraryKind === libraryKind) &&
    (genres.length === 0 || genres.some((genre) => item.genres.includes(genre))) &&
    !(query.unwatched && (item.progress?.completed || item.unwatchedCount === 0)) &&
    (!query.q || matchesText(item, query.q))
  );
}

function createComparator({
  sort,
  order,
  parentId,
  seriesTitle,
  q,
}: ListQuery): (left: Item, right: Item) => number {
  if (q) {
    const rankTitle = ({ title }: Item): number =>
      Number(!normalizeSearchText(title).startsWith(normalizeSearchText(q)));
    return (left, right) => rankTitle(left) - rankTitle(right) || compareTitles(left, right);
  }
  if (!sort) return parentId !== undefined || seriesTitle !== undefined ? compareNaturally : compareTitles;
  const direction = (order ?? (sort === "title" ? "asc" : "desc")) === "asc" ? 1 : -1;
  const getValue = (item: Item): number => (sort === "year" ? (item.year ?? 0) : Date.parse(item.addedAt));
  return (left, right) =>
    direction * (sort === "title" ? compareTitles(left, right) : getValue(left) - getValue(right));
}

export function queryItems(items: Item[], query: ListQuery, libraries: Library[]): Item[] {
  return items.filter((item) => matchesQuery(item, query, libraries)).sort(createComparator(query));
}

/** Each kind's best matches, the kind of the best match first. */
export function searchItems(items: Item[], q: string): SearchResults {
  const matches = queryItems(items, { q }, []);
  return [...new Set(matches.map(({ kind }) => kind))].map((kind) => {
    const kindMatches = matches.filter((item) => item.kind === kind);
    return {
      kind,
      items: kindMatches.slice(0, SEARCH_SECTION_LENGTH),
      hasMore: kindMatches.length > SEARCH_SECTION_LENGTH,
    };
  });
}

export function groupItems(items: Item[], by: "author" | "seriesTitle"): ItemGroup[] {
  const names = [...new Set(items.flatMap((item) => item[by] ?? []))].sort((left, right) =>
    left.localeCompare(right),
  );
  return names.map((name) => {
    const members = items.filter((item) => item[by] === name).sort(compareNaturally);
    return { name, itemCount: members.length, items: members.slice(0, 3) };
  });
}
