import { PAGE_SIZE, type Page } from "@mantel/contract/common";
import type { Item, ItemQuery } from "@mantel/contract/items";
import { and, asc, desc, not, sql, type SQL } from "drizzle-orm";
import type { Login } from "../accounts/logins";
import type { Database } from "../database/connection";
import { createCatalogFilter, isWatched } from "./item-filters";
import { loadItems } from "./item-selection";
import { selectLibraries } from "./library-filter";
import { createRevisionCache } from "./revision-cache";
import { items } from "./schema";
import { findMatches, orderByRelevance } from "./search-conditions";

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

export async function listItems(database: Database, login: Login, query: ItemQuery): Promise<Page<Item>> {
  const { page, sort, order, unwatched, ...catalogParameters } = query;
  const selectedLibraries = await selectLibraries(database, login.account, query);
  const catalogFilter = createCatalogFilter(login.account, query, selectedLibraries);
  const watchedCondition = unwatched ? isWatched(login.account, selectedLibraries) : undefined;
  const filter = and(catalogFilter, watchedCondition && not(watchedCondition));

  function selectPage(
    condition: SQL | undefined,
    matchCount: SQL<number>,
  ): Promise<{ id: string; matchCount: number }[]> {
    return database
      .select({ id: items.id, matchCount })
      .from(items)
      .where(condition)
      .orderBy(...createOrder(query))
      .limit(PAGE_SIZE)
      .offset((page - 1) * PAGE_SIZE);
  }

  /** An index gives the page, and counting the whole library would take several times as long. */
  async function browseItems(): Promise<{ itemIds: string[]; totalCount: number }> {
    const [rows, catalogCount, watchedCount] = await Promise.all([
      selectPage(filter, sql`0`),
      getCachedCount(selectedLibraries, catalogParameters, () => database.$count(items, catalogFilter)),
      watchedCondition ? database.$count(items, and(catalogFilter, watchedCondition)) : 0,
    ]);
    return { itemIds: rows.map(({ id }) => id), totalCount: catalogCount - watchedCount };
  }

  /** Ranking visits every match, so it counts them too. */
  async function searchItems(
    searchCondition: SQL | undefined,
  ): Promise<{ itemIds: string[]; totalCount: number }> {
    const condition = and(filter, searchCondition);
    const rows = await selectPage(condition, sql`(count(*) over ())::int`);
    const totalCount = rows[0]?.matchCount ?? (page > 1 ? await database.$count(items, condition) : 0);
    return { itemIds: rows.map(({ id }) => id), totalCount };
  }

  const { itemIds, totalCount } = await (query.q ? findMatches(query.q, searchItems) : browseItems());
  return { items: await loadItems(database, login, itemIds), page, pageSize: PAGE_SIZE, totalCount };
}
