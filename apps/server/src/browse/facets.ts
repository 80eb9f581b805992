import { PAGE_SIZE, type Page } from "@mantel/contract/common";
import type { ItemGroup, ItemGroupQuery } from "@mantel/contract/items";
import type { Library } from "@mantel/contract/libraries";
import { and, inArray, isNotNull, sql, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import type { Login } from "../accounts/logins";
import { items } from "../catalog/schema";
import { createSortTitle } from "../catalog/sort-keys";
import { isItemVisible } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { preloadItems } from "../progress/item-selection";
import { createNaturalSortKey, compareNaturally } from "../utilities/natural-order";
import { hasPrimaryKind, isInLibraries, selectLibraries, type LibraryFilter } from "./library-filter";
import { createRevisionCache } from "./revision-cache";

const COVER_ITEM_COUNT = 3;
/** Below the default, as one list can hold tens of thousands of names. */
const CACHED_GROUP_LIST_COUNT = 16;

type GroupSummary = Omit<ItemGroup, "items">;

const getCachedGenres = createRevisionCache<string[]>();
const getCachedGroups = createRevisionCache<GroupSummary[]>(CACHED_GROUP_LIST_COUNT);

function createGridFilter(account: Account, selectedLibraries: Library[]): SQL | undefined {
  return and(isItemVisible(account), isInLibraries(selectedLibraries), hasPrimaryKind(selectedLibraries));
}

export async function listGenres(
  database: Database,
  account: Account,
  filter: LibraryFilter,
): Promise<string[]> {
  const selectedLibraries = await selectLibraries(database, account, filter);
  return getCachedGenres({ account, selectedLibraries }, async () => {
    const rows = await database
      .selectDistinct({ genre: sql<string>`unnest(${items.genres})` })
      .from(items)
      .where(createGridFilter(account, selectedLibraries));
    return rows.map(({ genre }) => genre).sort(compareNaturally);
  });
}

async function selectSortedGroups(
  database: Database,
  filter: SQL | undefined,
  by: ItemGroupQuery["by"],
): Promise<GroupSummary[]> {
  const createSortKey = by === "seriesTitle" ? createSortTitle : createNaturalSortKey;
  const groups = await database
    .select({ name: sql<string>`${items[by]}`, itemCount: sql<number>`count(*)::int` })
    .from(items)
    .where(and(filter, isNotNull(items[by])))
    .groupBy(items[by])
    .orderBy(items[by]);
  return groups
    .map((group) => ({ group, sortKey: createSortKey(group.name) }))
    .sort((left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey))
    .map(({ group }) => group);
}

export async function listItemGroups(
  database: Database,
  login: Login,
  query: ItemGroupQuery,
): Promise<Page<ItemGroup>> {
  const { by, page } = query;
  const selectedLibraries = await selectLibraries(database, login.account, query);
  const filter = createGridFilter(login.account, selectedLibraries);
  const groups = await getCachedGroups({ account: login.account, selectedLibraries, parameters: by }, () =>
    selectSortedGroups(database, filter, by),
  );
  const pageGroups = groups.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);

  const covers = await database
    .select({
      name: items[by],
      itemIds: sql<
        string[]
      >`(array_agg(${items.id} order by ${items.orderKey}, ${items.sortTitle}))[1:${COVER_ITEM_COUNT}]`,
    })
    .from(items)
    .where(
      and(
        filter,
        inArray(
          items[by],
          pageGroups.map(({ name }) => name),
        ),
      ),
    )
    .groupBy(items[by]);
  const coverIdsByName = new Map(covers.map(({ name, itemIds }) => [name, itemIds]));
  const resolveItems = await preloadItems(database, login, [...coverIdsByName.values()].flat());
  return {
    items: pageGroups.map((group) => ({
      ...group,
      items: resolveItems(coverIdsByName.get(group.name) ?? []),
    })),
    page,
    pageSize: PAGE_SIZE,
    totalCount: groups.length,
  };
}
