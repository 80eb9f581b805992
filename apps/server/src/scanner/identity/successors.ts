import type { LibraryKind } from "@mantel/contract/libraries";
import { and, eq, ne, notExists, notInArray, sql, type SQL } from "drizzle-orm";
import { alias, type PgColumn } from "drizzle-orm/pg-core";
import { items, mediaFiles } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import { scanBatches, scans } from "../schema";
import { isLibraryOfKind } from "./catalog-files";
import { SINGLE_COPY_KINDS } from "./claim-items";
import type { ItemPair } from "./merge-items";

/** Records that `presentId` takes over `lostId` at the scan's end, unless `lostId` gets a file before then. */
export async function nameSuccessors(transaction: Database, pairs: ItemPair[]): Promise<void> {
  if (pairs.length === 0) return;
  await transaction.execute(sql`
    update items set successor_id = pair."presentId"
    from json_to_recordset(${JSON.stringify(pairs)}::json) as pair("lostId" uuid, "presentId" uuid)
    where items.id = pair."lostId"`);
}

/**
 * For each of `lostItemIds` that has no file left, names a present item with its natural key. It must run before the
 * scan moves any row: afterwards, an item with that key may be another work that was renamed or has returned.
 */
export async function nameOtherCopiesAsSuccessors(
  transaction: Database,
  lostItemIds: string[],
): Promise<void> {
  if (lostItemIds.length === 0) return;
  const { rows } = await transaction.execute<ItemPair>(sql`
    select distinct on (lost.id) lost.id as "lostId", copy.id as "presentId"
    from items as lost
    join items as copy on copy.natural_key = lost.natural_key and copy.library_id = lost.library_id
    where lost.id = any(${sql.param(lostItemIds)}::uuid[])
      and not exists (select from media_files where item_id = lost.id and (status <> 'missing' or has_moved))
      and exists (select from media_files where item_id = copy.id and status = 'indexed' and not has_moved)
    order by lost.id, copy.added_at desc`);
  await nameSuccessors(transaction, rows);
}

/** False while a scan of the library has batches left, as they may still give its items a file or another key. */
export function isLibraryAtRest(database: Database, libraryId: PgColumn, kind: LibraryKind): SQL | undefined {
  const busyLibraryIds = database
    .select({ id: scans.libraryId })
    .from(scanBatches)
    .innerJoin(scans, and(eq(scans.id, scanBatches.scanId), eq(scans.status, "running")));
  return and(isLibraryOfKind(libraryId, kind), notInArray(libraryId, busyLibraryIds));
}

/** Returns the pairs of `nameSuccessors`, and clears them. */
export async function takeNamedSuccessors(transaction: Database, kind: LibraryKind): Promise<ItemPair[]> {
  const condition = and(
    sql`${items.successorId} is not null`,
    isLibraryAtRest(transaction, items.libraryId, kind),
  );
  const pairs = await transaction
    .select({ lostId: items.id, presentId: sql<string>`${items.successorId}` })
    .from(items)
    .where(condition);
  if (pairs.length > 0) await transaction.update(items).set({ successorId: null }).where(condition);
  return pairs;
}

export interface ContentCopy extends ItemPair {
  /** The absolute root and the relative path of a missing file, and of a present one with its content. */
  lostFile: [rootPath: string, relativePath: string];
  presentFile: [rootPath: string, relativePath: string];
  lostLibraryId: string;
  presentLibraryId: string;
}

/** Pairs each item that has no file left with the items that have its content, those of its own library first. */
export function listContentCopies(database: Database, kind: LibraryKind): Promise<ContentCopy[]> {
  const copy = alias(mediaFiles, "copy");
  const sibling = alias(mediaFiles, "sibling");
  const presentSiblings = database
    .select({ id: sibling.id })
    .from(sibling)
    .where(and(eq(sibling.itemId, items.id), ne(sibling.status, "missing")));
  return (
    database
      .select({
        lostId: items.id,
        presentId: sql<string>`${copy.itemId}`,
        lostFile: sql<[string, string]>`min(array[${mediaFiles.rootPath}, ${mediaFiles.relativePath}])`,
        presentFile: sql<[string, string]>`min(array[${copy.rootPath}, ${copy.relativePath}])`,
        lostLibraryId: items.libraryId,
        presentLibraryId: copy.libraryId,
      })
      .from(mediaFiles)
      .innerJoin(items, eq(items.id, mediaFiles.itemId))
      .innerJoin(copy, and(eq(copy.contentHash, mediaFiles.contentHash), eq(copy.status, "indexed")))
      .where(
        and(
          sql`${mediaFiles.status} = 'missing' and ${copy.itemId} is not null`,
          isLibraryAtRest(database, mediaFiles.libraryId, kind),
          isLibraryOfKind(copy.libraryId, kind),
          notExists(presentSiblings),
        ),
      )
      .groupBy(items.id, copy.itemId, copy.libraryId)
      // One part in common, such as a publisher's introduction, doesn't make two audiobooks copies.
      .having(sql`${items.kind} <> 'audiobook' or 2 * sum(${mediaFiles.durationMs}) > ${items.durationMs}`)
      .orderBy(ne(copy.libraryId, items.libraryId), copy.itemId)
  );
}

/** Pairs the items of a shared kind that a rename or a move has given one natural key in `libraryId`. */
export async function listDuplicateItems(database: Database, libraryId: string): Promise<ItemPair[]> {
  const { rows } = await database.execute<ItemPair>(sql`
    select "lostId", "presentId" from (
      select id as "lostId", first_value(id) over (partition by natural_key order by width desc, id) as "presentId"
      from items where library_id = ${libraryId} and kind not in ${SINGLE_COPY_KINDS} and not missing
    ) as pair where "lostId" <> "presentId"`);
  return rows;
}
