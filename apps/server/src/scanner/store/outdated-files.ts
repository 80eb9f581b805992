import { and, isNull, lt, sql, type SQL } from "drizzle-orm";
import { mediaFiles } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import { SCANNER_VERSION } from "../fingerprints";
import { isPresentInLibrary } from "../indexed-files";

/** An item's artwork and metadata may have come from a file that is now missing, so its other files are read again. */
export async function invalidateSiblingFingerprints(
  database: Database,
  itemIds: (string | null)[],
): Promise<void> {
  await database.execute(sql`
    with affected as (select id, kind, parent_id from items where id = any(${sql.param(itemIds)}::uuid[]))
    update media_files as file set fingerprint = null
    where file.status = 'indexed' and file.item_id in (
      select id from affected
      union select id from items where parent_id in (select parent_id from affected where kind = 'track')
    )`);
}

/**
 * A better copy that arrived while the old file was still present became a second item. Once the old file is gone,
 * the old item takes over the copy, if the second item is under a day old and has no edit, progress or collection.
 */
export async function adoptReplacements(database: Database, libraryId: string): Promise<void> {
  await database.execute(sql`
    with replacements as (
      select distinct on (original.id) original.id as original_id, copy.id as copy_id
      from media_files as vanished
      join items as original on original.id = vanished.item_id and not original.missing
      join items as copy on copy.natural_key = original.natural_key and copy.library_id = original.library_id
      where vanished.library_id = ${libraryId} and vanished.status = 'missing'
        and not exists (select from media_files where item_id = original.id and status <> 'missing')
        and exists (select from media_files where item_id = copy.id and status = 'indexed')
        and copy.added_at > greatest(original.added_at, now() - interval '1 day') and copy.edits is null
        and not exists (select from progress_records where item_id = copy.id)
        and not exists (select from collection_items where item_id = copy.id)
      order by original.id, copy.added_at desc
    )
    update media_files as file set item_id = replacements.original_id, fingerprint = null
    from replacements where file.item_id = replacements.copy_id`);
}

async function hasPresentFile(database: Database, libraryId: string, condition: SQL): Promise<boolean> {
  return (await database.$count(mediaFiles, and(isPresentInLibrary(libraryId), condition))) > 0;
}

export function hasInvalidatedFiles(database: Database, libraryId: string): Promise<boolean> {
  return hasPresentFile(database, libraryId, isNull(mediaFiles.fingerprint));
}

export function hasFilesOfOlderScanner(database: Database, libraryId: string): Promise<boolean> {
  return hasPresentFile(database, libraryId, lt(mediaFiles.scannerVersion, SCANNER_VERSION));
}
