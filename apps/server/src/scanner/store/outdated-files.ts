import { and, isNull, lt, sql, type SQL } from "drizzle-orm";
import { mediaFiles } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import { SCANNER_VERSION } from "../fingerprints";
import { isPresentInLibrary } from "../indexed-files";
import { isAnyOf } from "./lookups";

/** Makes the next scan read the files again. */
export async function invalidateFingerprints(database: Database, fileIds: string[]): Promise<void> {
  if (fileIds.length === 0) return;
  await database.update(mediaFiles).set({ fingerprint: null }).where(isAnyOf(mediaFiles.id, fileIds));
}

/** An item's artwork and metadata may have come from a file that has gone or moved, so its other files are read again. */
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

async function hasPresentFile(database: Database, libraryId: string, condition: SQL): Promise<boolean> {
  return (await database.$count(mediaFiles, and(isPresentInLibrary(libraryId), condition))) > 0;
}

export function hasInvalidatedFiles(database: Database, libraryId: string): Promise<boolean> {
  return hasPresentFile(database, libraryId, isNull(mediaFiles.fingerprint));
}

export function hasFilesOfOlderScanner(database: Database, libraryId: string): Promise<boolean> {
  return hasPresentFile(database, libraryId, lt(mediaFiles.scannerVersion, SCANNER_VERSION));
}
