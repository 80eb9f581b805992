import type { Item } from "@mantel/contract/items";
import { pickMetadataFields } from "@mantel/contract/metadata-fields";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Login } from "../accounts/logins";
import { createSignedQuery } from "../accounts/signed-urls";
import { items } from "../catalog/schema";
import { bindViewer, isItemVisible, VIEWER_PLACEHOLDERS, type Viewer } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { prepareOnce } from "../database/queries";
import { progressRecords } from "./schema";
import { serializeProgress } from "./serialization";

const episodes = alias(items, "episode");
const linkedEditions = alias(items, "linked_edition");

/** Joins an item to the viewer's progress record. */
export function isProgressOfItem(viewer: Viewer): SQL {
  return sql`(${progressRecords.accountId} = ${viewer.id} and ${progressRecords.itemId} = ${items.id})`;
}

/** A subquery for the episodes of the outer series or season that the viewer hasn't completed. */
export function selectUnwatchedEpisodes(viewer: Viewer): SQL {
  return sql`
    select from ${items} as ${episodes}
    where episode.series_id = coalesce(${items.seriesId}, ${items.id})
      and (${items.kind} = 'series' or episode.parent_id = ${items.id})
      and episode.kind = 'episode'
      and ${isItemVisible(viewer, episodes)}
      and not exists (
        select from ${progressRecords} as record
        where record.account_id = ${viewer.id} and record.item_id = episode.id and record.completed
      )`;
}

/** The columns that a response has unchanged. */
const UNCHANGED_COLUMNS = {
  id: items.id,
  libraryId: items.libraryId,
  kind: items.kind,
  format: items.format,
  parentId: items.parentId,
  seriesId: items.seriesId,
  thumbhash: items.thumbhash,
  tint: items.tint,
  durationMs: items.durationMs,
  pageCount: items.pageCount,
  childCount: items.childCount,
  artist: items.artist,
  author: items.author,
  narrator: items.narrator,
  albumTitle: items.albumTitle,
  seriesTitle: items.seriesTitle,
  seasonNumber: items.seasonNumber,
  episodeNumber: items.episodeNumber,
  lastEpisodeNumber: items.lastEpisodeNumber,
  discNumber: items.discNumber,
  trackNumber: items.trackNumber,
  volumeNumber: items.volumeNumber,
  issueNumber: items.issueNumber,
  width: items.width,
  height: items.height,
  readingDirection: items.readingDirection,
  ...pickMetadataFields(items),
};

const ITEM_SELECTION = {
  unchanged: UNCHANGED_COLUMNS,
  addedAt: items.addedAt,
  capturedAt: items.capturedAt,
  artworkId: items.artworkId,
  backdropId: items.backdropId,
  linkedEditionId: linkedEditions.id,
  linkMode: items.linkMode,
  progress: progressRecords,
  unwatchedCount: sql<number | null>`case when ${inArray(items.kind, ["series", "season"])}
    then (select count(*)::int from (${selectUnwatchedEpisodes(VIEWER_PLACEHOLDERS)}) as unwatched) end`,
};

const getItemsStatement = prepareOnce((database) =>
  database
    .select(ITEM_SELECTION)
    .from(items)
    .leftJoin(progressRecords, isProgressOfItem(VIEWER_PLACEHOLDERS))
    .leftJoin(
      linkedEditions,
      and(eq(linkedEditions.id, items.linkedEditionId), isItemVisible(VIEWER_PLACEHOLDERS, linkedEditions)),
    )
    .where(
      and(eq(items.id, sql`any(${sql.placeholder("itemIds")}::uuid[])`), isItemVisible(VIEWER_PLACEHOLDERS)),
    )
    .prepare("items_by_id"),
);

type SelectedItem = Awaited<ReturnType<ReturnType<typeof getItemsStatement>["execute"]>>[number];

function serializeItem(login: Login, row: SelectedItem): Item {
  const artworkPath = `/api/items/${row.unchanged.id}/artwork`;
  const signedQuery = createSignedQuery(login, artworkPath);
  const createArtworkUrl = (artworkId: string | null): string | null =>
    artworkId && `${artworkPath}/${artworkId}?${signedQuery}`;
  return {
    ...row.unchanged,
    addedAt: row.addedAt.toISOString(),
    capturedAt: row.capturedAt?.toISOString() ?? null,
    artworkUrl: createArtworkUrl(row.artworkId),
    backdropUrl: createArtworkUrl(row.backdropId),
    artworkVersion: [row.artworkId, row.backdropId].filter(Boolean).join("-") || null,
    linkedEditionId: row.linkedEditionId,
    linkMode: row.linkedEditionId === null ? null : row.linkMode,
    progress: row.progress && serializeProgress(row.progress),
    unwatchedCount: row.unwatchedCount,
  };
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
  const itemsById = new Map(rows.map((row) => [row.unchanged.id, serializeItem(login, row)]));
  return (selectedIds) => selectedIds.flatMap((itemId) => itemsById.get(itemId) ?? []);
}

/** Every list selects and orders IDs first, then gets its items here. */
export async function loadItems(database: Database, login: Login, itemIds: string[]): Promise<Item[]> {
  const resolveItems = await preloadItems(database, login, itemIds);
  return resolveItems(itemIds);
}
