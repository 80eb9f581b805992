import { PAGE_SIZE, type Page } from "@mantel/contract/common";
import type { Item, ItemQuery } from "@mantel/contract/items";
import { and, asc, desc, not, sql, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import type { Login } from "../accounts/logins";
import { items } from "../catalog/schema";
import type { VisibleLibrary } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { loadItems } from "../progress/item-selection";
import { getCompletionRevision } from "../progress/revision";
import { createCatalogFilter, isWatched } from "./item-filters";
import { selectLibraries } from "./library-filter";
import { createRevisionCache } from "./revision-cache";
import { findMatches, orderByRelevance } from "./search-conditions";

interface Listing {
  account: Account;
  query: ItemQuery;
  selectedLibraries: VisibleLibrary[];
}

interface ItemIdPage {
  itemIds: string[];
  totalCount: number;
}

const getCachedCount = createRevisionCache<number>();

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

function createFilter({ account, query, selectedLibraries }: Listing): SQL | undefined {
  return and(
    createCatalogFilter(account, query, selectedLibraries),
    query.unwatched ? not(isWatched(account, selectedLibraries)) : undefined,
  );
}

/** An index is ordered within one library only, so each library is read by itself and PostgreSQL merges them. */
async function selectPageIds(database: Database, listing: Listing): Promise<string[]> {
  const { query, selectedLibraries } = listing;
  if (selectedLibraries.length === 0) return [];
  const order = sql.join(createOrder(query), sql`, `);
  const partitions = query.parentId ? [selectedLibraries] : selectedLibraries.map((library) => [library]);
  const selections = partitions.map(
    (partition) => sql`(
      select id, sort_title, order_key, added_at, year from ${items}
      where ${createFilter({ ...listing, selectedLibraries: partition })}
      order by ${order} limit ${query.page * PAGE_SIZE})`,
  );
  const { rows } = await database.execute<{ id: string }>(sql`
    select id from (${sql.join(selections, sql` union all `)}) as ${items}
    order by ${order} limit ${PAGE_SIZE} offset ${(query.page - 1) * PAGE_SIZE}`);
  return rows.map(({ id }) => id);
}

/** Cached, as counting a whole library takes several times as long as reading a page of it. */
async function countItems(
  database: Database,
  { account, query, selectedLibraries }: Listing,
): Promise<number> {
  const { page, sort, order, unwatched, ...parameters } = query;
  const countMatches = (condition?: SQL): Promise<number> =>
    database.$count(items, and(createCatalogFilter(account, query, selectedLibraries), condition));

  const catalogCount = await getCachedCount({ account, selectedLibraries, parameters }, () => countMatches());
  if (!unwatched) return catalogCount;
  const completionRevision = await getCompletionRevision(database, account.id);
  const watchedCount = await getCachedCount(
    { account, selectedLibraries, parameters: [parameters, completionRevision] },
    () => countMatches(isWatched(account, selectedLibraries)),
  );
  return catalogCount - watchedCount;
}

async function browseItems(database: Database, listing: Listing): Promise<ItemIdPage> {
  const [itemIds, totalCount] = await Promise.all([
    selectPageIds(database, listing),
    countItems(database, listing),
  ]);
  return { itemIds, totalCount };
}

/** Ranking reads every match, so the same query also counts them. */
async function searchItems(
  database: Database,
  listing: Listing,
  searchCondition: SQL | undefined,
): Promise<ItemIdPage> {
  const { query } = listing;
  const condition = and(createFilter(listing), searchCondition);
  const rows = await database
    .select({ id: items.id, matchCount: sql<number>`(count(*) over ())::int` })
    .from(items)
    .where(condition)
    .orderBy(...createOrder(query))
    .limit(PAGE_SIZE)
    .offset((query.page - 1) * PAGE_SIZE);
  const totalCount = rows[0]?.matchCount ?? (query.page > 1 ? await database.$count(items, condition) : 0);
  return { itemIds: rows.map(({ id }) => id), totalCount };
}

export async function listItems(database: Database, login: Login, query: ItemQuery): Promise<Page<Item>> {
  const { account } = login;
  const listing = { account, query, selectedLibraries: await selectLibraries(database, account, query) };
  const { itemIds, totalCount } = await (query.q
    ? findMatches(query.q, (searchCondition) => searchItems(database, listing, searchCondition))
    : browseItems(database, listing));
  return {
    items: await loadItems(database, login, itemIds),
    page: query.page,
    pageSize: PAGE_SIZE,
    totalCount,
  };
}
