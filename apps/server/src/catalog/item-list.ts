import { PAGE_SIZE, type Page } from "@mantel/contract/common";
import type { Item, ItemQuery } from "@mantel/contract/items";
import type { Library } from "@mantel/contract/libraries";
import { and, arrayOverlaps, asc, desc, eq, ne, sql, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import type { Login } from "../accounts/logins";
import type { Database } from "../database/connection";
import { parseId } from "../database/queries";
import { progressRecords } from "../progress/schema";
import { isProgressOfItem, loadItems, selectUnwatchedEpisodes } from "./item-selection";
import { hasPrimaryKind, isInLibraries, selectLibraries } from "./library-filter";
import { items } from "./schema";
import { findWithTypoFallback, orderByRelevance } from "./search-conditions";
import { isItemVisible } from "./visibility";

function createKindCondition(query: ItemQuery, selectedLibraries: Library[]): SQL | undefined {
  if (query.kind) return eq(items.kind, query.kind);
  if (query.parentId !== undefined) return undefined;
  if (query.q) return ne(items.kind, "season");
  // A nested gallery is listed inside its parent.
  return and(
    hasPrimaryKind(selectedLibraries),
    sql`(${items.kind} <> 'gallery' or ${items.parentId} is null)`,
  );
}

function isUnwatched(account: Account): SQL {
  return sql`not exists (select from ${progressRecords} where ${isProgressOfItem(account)} and ${progressRecords.completed})
    and (${items.kind} not in ('series', 'season') or exists (${selectUnwatchedEpisodes(account)}))`;
}

function createFilter(account: Account, query: ItemQuery, selectedLibraries: Library[]): SQL | undefined {
  const genres = [query.genre ?? []].flat().filter(Boolean);
  return and(
    isItemVisible(account),
    isInLibraries(selectedLibraries),
    createKindCondition(query, selectedLibraries),
    query.parentId === undefined ? undefined : eq(items.parentId, parseId(query.parentId)),
    query.author ? eq(items.author, query.author) : undefined,
    query.seriesTitle ? eq(items.seriesTitle, query.seriesTitle) : undefined,
    genres.length > 0 ? arrayOverlaps(items.genres, genres) : undefined,
    query.unwatched ? isUnwatched(account) : undefined,
  );
}

/** Every order ends with the ID, so that pages neither repeat nor skip items that tie. */
function createOrder({ sort, order, q, parentId, seriesTitle }: ItemQuery): SQL[] {
  const defaultOrder = sort === "dateAdded" || sort === "year" ? "desc" : "asc";
  const direction = (order ?? defaultOrder) === "asc" ? asc : desc;
  if (sort === "dateAdded") return [direction(items.addedAt), direction(items.id)];
  if (sort === "year") return [sql`${direction(items.year)} nulls last`, asc(items.sortTitle), asc(items.id)];
  if (!sort && q) return orderByRelevance(q);
  const titleOrder = [direction(items.sortTitle), direction(items.id)];
  return !sort && (parentId || seriesTitle) ? [direction(items.orderKey), ...titleOrder] : titleOrder;
}

export async function listItems(database: Database, login: Login, query: ItemQuery): Promise<Page<Item>> {
  const filter = createFilter(login.account, query, await selectLibraries(database, login.account, query));

  const selectPage = async (searchCondition?: SQL): Promise<{ itemIds: string[]; totalCount: number }> => {
    const condition = and(filter, searchCondition);
    const [rows, totalCount] = await Promise.all([
      database
        .select({ id: items.id })
        .from(items)
        .where(condition)
        .orderBy(...createOrder(query))
        .limit(PAGE_SIZE)
        .offset((query.page - 1) * PAGE_SIZE),
      database.$count(items, condition),
    ]);
    return { itemIds: rows.map(({ id }) => id), totalCount };
  };

  const { itemIds, totalCount } = query.q
    ? await findWithTypoFallback(query.q, selectPage)
    : await selectPage();
  return {
    items: await loadItems(database, login, itemIds),
    page: query.page,
    pageSize: PAGE_SIZE,
    totalCount,
  };
}
