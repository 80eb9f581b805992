import type { ItemQuery } from "@mantel/contract/items";
import type { Library } from "@mantel/contract/libraries";
import { and, arrayOverlaps, eq, isNull, ne, or, sql, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import { items } from "../catalog/schema";
import { isItemVisible } from "../catalog/viewer-policy";
import { parseId } from "../database/queries";
import { isProgressOfItem, selectUnwatchedEpisodes } from "../progress/item-selection";
import { progressRecords } from "../progress/schema";
import { hasPrimaryKind, isInLibraries } from "./library-filter";

// A clause that can't apply to the selected libraries is left out, so that an index alone answers the query.

function hasLibraryKind(selectedLibraries: Library[], kind: Library["kind"]): boolean {
  return selectedLibraries.some((library) => library.kind === kind);
}

function createKindCondition(query: ItemQuery, selectedLibraries: Library[]): SQL | undefined {
  if (query.kind) return eq(items.kind, query.kind);
  if (query.parentId !== undefined) return undefined;
  if (query.q) return ne(items.kind, "season");
  // A nested gallery is listed inside its parent.
  const isTopLevel = hasLibraryKind(selectedLibraries, "images")
    ? or(ne(items.kind, "gallery"), isNull(items.parentId))
    : undefined;
  return and(hasPrimaryKind(selectedLibraries), isTopLevel);
}

/** The first condition is that of the index `items_by_genre`. */
function hasAnyGenre(genres: string[]): SQL | undefined {
  return and(sql`${items.genres} <> '{}'`, arrayOverlaps(items.genres, genres));
}

/** Applies every filter of `query` except `unwatched` and `q`. */
export function createCatalogFilter(
  account: Account,
  query: ItemQuery,
  selectedLibraries: Library[],
): SQL | undefined {
  const genres = [query.genre ?? []].flat().filter(Boolean);
  return and(
    isItemVisible(account),
    isInLibraries(selectedLibraries),
    createKindCondition(query, selectedLibraries),
    query.parentId === undefined ? undefined : eq(items.parentId, parseId(query.parentId)),
    query.author ? eq(items.author, query.author) : undefined,
    query.seriesTitle ? eq(items.seriesTitle, query.seriesTitle) : undefined,
    genres.length > 0 ? hasAnyGenre(genres) : undefined,
  );
}

/** A series or a season is watched when all its episodes are. */
export function isWatched(account: Account, selectedLibraries: Library[]): SQL {
  const isCompleted = sql`exists (select from ${progressRecords} where ${isProgressOfItem(account)} and ${progressRecords.completed})`;
  if (!hasLibraryKind(selectedLibraries, "series")) return isCompleted;
  return sql`(case when ${items.kind} in ('series', 'season') then not exists (${selectUnwatchedEpisodes(account)}) else ${isCompleted} end)`;
}
