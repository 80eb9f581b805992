import { PAGE_SIZE, type Page } from "@mantel/contract/common";
import type { ItemGroup, ItemGroupQuery } from "@mantel/contract/items";
import type { Library } from "@mantel/contract/libraries";
import { and, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import type { Login } from "../accounts/logins";
import type { Database } from "../database/connection";
import { preloadItems } from "./item-selection";
import { hasPrimaryKind, isInLibraries, selectLibraries, type LibraryFilter } from "./library-filter";
import { createRevisionCache } from "./revision-cache";
import { items } from "./schema";
import { createNaturalSortKey, createSortTitle } from "./sort-keys";
import { isItemVisible } from "./visibility";

const COVER_ITEM_COUNT = 3;

const getCachedGenres = createRevisionCache<string[]>();

function createGridFilter(account: Account, selectedLibraries: Library[]): SQL | undefined {
  return and(isItemVisible(account), isInLibraries(selectedLibraries), hasPrimaryKind(selectedLibraries));
}

export async function listGenres(
  database: Database,
  account: Account,
  filter: LibraryFilter,
): Promise<string[]> {
  const selectedLibraries = await selectLibraries(database, account, filter);
  return getCachedGenres(selectedLibraries, null, async () => {
    const rows = await database
      .selectDistinct({ genre: sql<string>`unnest(${items.genres})` })
      .from(items)
      .where(createGridFilter(account, selectedLibraries));
    return rows.map(({ genre }) => genre).sort(new Intl.Collator("en").compare);
  });
}

export async function listItemGroups(
  database: Database,
  login: Login,
  query: ItemGroupQuery,
): Promise<Page<ItemGroup>> {
  const nameColumn = items[query.by];
  const groups = await database
    .select({
      name: sql<string>`${nameColumn}`,
      itemCount: sql<number>`count(*)::int`,
      itemIds: sql<
        string[]
      >`(array_agg(${items.id} order by ${items.orderKey}, ${items.sortTitle}))[1:${COVER_ITEM_COUNT}]`,
    })
    .from(items)
    .where(
      and(
        createGridFilter(login.account, await selectLibraries(database, login.account, query)),
        isNotNull(nameColumn),
      ),
    )
    .groupBy(nameColumn)
    .orderBy(nameColumn);

  const createSortKey = query.by === "seriesTitle" ? createSortTitle : createNaturalSortKey;
  const pageGroups = groups
    .map((group) => ({ ...group, sortKey: createSortKey(group.name) }))
    .sort((left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey))
    .slice((query.page - 1) * PAGE_SIZE, query.page * PAGE_SIZE);
  const resolveItems = await preloadItems(
    database,
    login,
    pageGroups.flatMap(({ itemIds }) => itemIds),
  );
  return {
    items: pageGroups.map(({ name, itemCount, itemIds }) => ({
      name,
      itemCount,
      items: resolveItems(itemIds),
    })),
    page: query.page,
    pageSize: PAGE_SIZE,
    totalCount: groups.length,
  };
}
