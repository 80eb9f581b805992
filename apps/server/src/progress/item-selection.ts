import type { Item } from "@mantel/contract/items";
import { and, eq, getTableColumns, inArray, sql, type SQL } from "drizzle-orm";
import type { Login } from "../accounts/logins";
import { createSignedQuery } from "../accounts/signed-urls";
import { items } from "../catalog/schema";
import { bindViewer, isItemVisible, VIEWER_PLACEHOLDERS, type Viewer } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { formatTimestamp, selectJsonObject, type JsonRow } from "../database/json-object";
import { prepareOnce } from "../database/queries";
import { progressRecords, type ProgressRow } from "./schema";
import { serializeProgress } from "./serialization";

/** Joins an item to the viewer's progress record. */
export function isProgressOfItem(viewer: Viewer): SQL {
  return sql`(${progressRecords.accountId} = ${viewer.id} and ${progressRecords.itemId} = ${items.id})`;
}

/** A subquery for the episodes of the outer series or season that the viewer hasn't completed. */
export function selectUnwatchedEpisodes(viewer: Viewer): SQL {
  return sql`
    select from ${items} as episode
    where episode.series_id = coalesce(${items.seriesId}, ${items.id})
      and (${items.kind} = 'series' or episode.parent_id = ${items.id})
      and episode.kind = 'episode'
      and not episode.missing
      and not exists (
        select from ${progressRecords} as record
        where record.account_id = ${viewer.id} and record.item_id = episode.id and record.completed
      )`;
}

const {
  scannedMetadata,
  connectedMetadata,
  edits,
  naturalKey,
  sortTitle,
  orderKey,
  searchTitle,
  searchText,
  ownArtworkId,
  ownBackdropId,
  missing,
  ...publicColumns
} = getTableColumns(items);

const ITEM_JSON = selectJsonObject({
  ...publicColumns,
  progress: sql<JsonRow<ProgressRow> | null>`(
    select ${selectJsonObject(getTableColumns(progressRecords))} from ${progressRecords}
    where ${isProgressOfItem(VIEWER_PLACEHOLDERS)})`,
  // Inside the subquery, the table's name refers to the linked edition.
  linkedEditionId: sql<string | null>`(
    select ${items.id} from (select ${items.linkedEditionId} as id) as linked
    join ${items} on ${items.id} = linked.id where ${isItemVisible(VIEWER_PLACEHOLDERS)})`,
  unwatchedCount: sql<number | null>`case when ${inArray(items.kind, ["series", "season"])}
    then (select count(*)::int from (${selectUnwatchedEpisodes(VIEWER_PLACEHOLDERS)}) as unwatched) end`,
});

const getItemsStatement = prepareOnce((database) =>
  database
    .select({ item: ITEM_JSON })
    .from(items)
    .where(
      and(eq(items.id, sql`any(${sql.placeholder("itemIds")}::uuid[])`), isItemVisible(VIEWER_PLACEHOLDERS)),
    )
    .prepare("items_by_id"),
);

/** Changes `row` in place, as copying it would cost more than selecting it. The response schema drops its extra columns. */
function serializeItem(login: Login, row: (typeof ITEM_JSON)["_"]["type"]): Item {
  const artworkPath = `/api/items/${row.id}/artwork`;
  const signedQuery = createSignedQuery(login, artworkPath);
  const createArtworkUrl = (artworkId: string | null): string | null =>
    artworkId && `${artworkPath}/${artworkId}?${signedQuery}`;
  return Object.assign(row, {
    addedAt: formatTimestamp(row.addedAt),
    capturedAt: row.capturedAt && formatTimestamp(row.capturedAt),
    artworkUrl: createArtworkUrl(row.artworkId),
    backdropUrl: createArtworkUrl(row.backdropId),
    artworkVersion: [row.artworkId, row.backdropId].filter(Boolean).join("-") || null,
    linkMode: row.linkedEditionId === null ? null : row.linkMode,
    progress: row.progress && serializeProgress(row.progress),
  });
}

export type ItemResolver = (itemIds: string[]) => Item[];

/**
 * Loads items, with the account's progress, in one query. The returned function gives them in the order of
 * its `itemIds`, without those that the account may not see.
 */
export async function preloadItems(
  database: Database,
  login: Login,
  itemIds: string[],
): Promise<ItemResolver> {
  const rows =
    itemIds.length > 0
      ? await getItemsStatement(database).execute({ ...bindViewer(login.account), itemIds })
      : [];
  const itemsById = new Map(rows.map(({ item }) => [item.id, serializeItem(login, item)]));
  return (selectedIds) => selectedIds.flatMap((itemId) => itemsById.get(itemId) ?? []);
}

/** Every list selects and orders IDs first, then gets its items here. */
export async function loadItems(database: Database, login: Login, itemIds: string[]): Promise<Item[]> {
  const resolveItems = await preloadItems(database, login, itemIds);
  return resolveItems(itemIds);
}
