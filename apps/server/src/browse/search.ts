import type { ItemKind, SearchResults } from "@mantel/contract/items";
import { and, ne, sql, type SQL } from "drizzle-orm";
import type { Login } from "../accounts/logins";
import { items } from "../catalog/schema";
import { isItemVisible } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { preloadItems } from "../progress/item-selection";
import { findMatches, orderByRelevance, rankMatch } from "./search-conditions";

const RESULTS_PER_KIND = 12;

interface KindMatches {
  groups: { kind: ItemKind; itemIds: string[]; matchCount: number }[];
  totalCount: number;
}

export async function searchAllKinds(database: Database, login: Login, q: string): Promise<SearchResults> {
  const filter = and(isItemVisible(login.account), ne(items.kind, "season"));
  const relevanceOrder = sql.join(orderByRelevance(q), sql`, `);

  const selectGroups = async (searchCondition: SQL | undefined): Promise<KindMatches> => {
    const groups = await database
      .select({
        kind: items.kind,
        itemIds: sql<string[]>`(array_agg(${items.id} order by ${relevanceOrder}))[1:${RESULTS_PER_KIND}]`,
        matchCount: sql<number>`count(*)::int`,
      })
      .from(items)
      .where(and(filter, searchCondition))
      .groupBy(items.kind)
      .orderBy(sql`min(${rankMatch(q)})`, items.kind);
    return { groups, totalCount: groups.reduce((total, { matchCount }) => total + matchCount, 0) };
  };

  const { groups } = await findMatches(q, selectGroups);
  const resolveItems = await preloadItems(
    database,
    login,
    groups.flatMap(({ itemIds }) => itemIds),
  );
  return groups.map(({ kind, itemIds, matchCount }) => ({
    kind,
    items: resolveItems(itemIds),
    hasMore: matchCount > RESULTS_PER_KIND,
  }));
}
