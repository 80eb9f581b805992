import type { DownloadTarget } from "@mantel/contract/downloads";
import { and, eq, gt, inArray, ne, or, sql, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import { items, type ItemRow } from "../catalog/schema";
import { getVisibleItemRow, isItemVisible } from "../catalog/viewer-policy";
import { isOwnCollection } from "../collections/collections";
import { collectionItems, collections } from "../collections/schema";
import type { Database } from "../database/connection";
import { createNotFoundError } from "../http/errors";

const DOWNLOADABLE_KINDS = ["movie", "episode", "track", "audiobook", "ebook", "comic", "gallery"] as const;

async function listRootIds(
  database: Database,
  account: Account,
  { type, id }: DownloadTarget,
): Promise<string[]> {
  if (type === "collection") {
    const [collection] = await database.select().from(collections).where(isOwnCollection(account, id));
    if (!collection) throw createNotFoundError("collection");
    const rows = await database
      .select({ id: collectionItems.itemId })
      .from(collectionItems)
      .where(eq(collectionItems.collectionId, collection.id))
      .orderBy(collectionItems.position);
    return rows.map((row) => row.id);
  }
  const item = await getVisibleItemRow(database, account, id);
  if (type === "item" || item.seriesTitle === null) return [item.id];
  const rows = await database
    .select({ id: items.id })
    .from(items)
    .where(
      and(
        eq(items.libraryId, item.libraryId),
        eq(items.kind, item.kind),
        eq(items.seriesTitle, item.seriesTitle),
      ),
    )
    .orderBy(items.orderKey, items.sortTitle, items.id);
  return rows.map((row) => row.id);
}

/** The roots and their descendants, as `tree`. Its `sort_path` orders them as their screens do. */
function selectTree(rootIds: string[]): SQL {
  return sql`(
    with recursive tree (id, root_index, sort_path) as (
      select id, root_index, array[]::text[] collate "C"
      from unnest(${sql.param(rootIds)}::uuid[]) with ordinality as root (id, root_index)
      union all
      select child.id, root_index, sort_path || array[child.order_key, child.sort_title, child.id::text]
      from tree join ${items} as child on child.parent_id = tree.id and child.kind <> 'image'
    )
    select distinct on (id) * from tree order by id, root_index
  ) as tree`;
}

/** The items below `target` that have a download of their own, in their natural order. */
export async function listTargetItems(
  database: Database,
  account: Account,
  target: DownloadTarget,
  maximumCount: number,
): Promise<ItemRow[]> {
  const rootIds = await listRootIds(database, account, target);
  const hasContent = or(ne(items.kind, "gallery"), gt(items.childCount, 0));
  const rows = await database
    .select({ item: items })
    .from(items)
    .innerJoin(selectTree(rootIds), sql`tree.id = ${items.id}`)
    .where(and(isItemVisible(account), inArray(items.kind, DOWNLOADABLE_KINDS), hasContent))
    .orderBy(sql`tree.root_index, tree.sort_path`)
    .limit(maximumCount);
  return rows.map(({ item }) => item);
}
