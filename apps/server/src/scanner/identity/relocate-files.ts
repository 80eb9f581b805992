import { and, isNull, sql } from "drizzle-orm";
import type { LibraryRow } from "../../catalog/library-schema";
import { mediaFiles } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import type { BatchUnit } from "../schema";
import { isAnyOf } from "../store/lookups";
import { invalidateSiblingFingerprints } from "../store/outdated-files";
import { findFilesAtPaths, findFilesWithContent, type FilePath } from "./catalog-files";
import { createLocationKey, matchFiles, type CatalogFile, type FoundFile } from "./match-files";
import { nameOtherCopiesAsSuccessors } from "./successors";

export interface HashedUnit {
  unit: BatchUnit;
  files: FoundFile[];
}

export interface ScanChanges {
  changedUnits: HashedUnit[];
  vanishedPaths: FilePath[];
  /** False if a file moved or changed between the walk and its hashing, so that the scan may have missed others. */
  isConsistent: boolean;
}

interface Relocation {
  /** The units to read now. The others wait for the next scan. */
  units: BatchUnit[];
  missingFileCount: number;
  /** True if files outside `units` may have lost their fingerprints. */
  hasInvalidatedSiblings: boolean;
}

async function markMissing(transaction: Database, rows: CatalogFile[]): Promise<void> {
  const fileIds = rows.map(({ id }) => id);
  await transaction
    .update(mediaFiles)
    .set({ status: "missing", error: null })
    .where(isAnyOf(mediaFiles.id, fileIds));
}

/** Gives each row the location and the hash of its file. A batch writes the other columns. */
async function updateRows(transaction: Database, matches: [FoundFile, CatalogFile][]): Promise<void> {
  const values = matches.map(([file, row]) => ({
    ...file,
    id: row.id,
    contentHash: file.contentHash ?? row.contentHash,
    status: row.status === "missing" ? "indexed" : row.status,
    hasMoved: row.status === "missing" || createLocationKey(file) !== createLocationKey(row),
  }));
  await transaction.execute(sql`
    update media_files as file set
      library_id = found."libraryId", root_path = found."rootPath", relative_path = found."relativePath",
      content_hash = found."contentHash", status = found.status, has_moved = file.has_moved or found."hasMoved",
      fingerprint = null
    from json_to_recordset(${JSON.stringify(values)}::json) as found(
      id uuid, "libraryId" uuid, "rootPath" text, "relativePath" text, "contentHash" text, status text, "hasMoved" boolean
    )
    where file.id = found.id`);
}

function isUnchanged(file: FoundFile, row: CatalogFile): boolean {
  return (
    row.status !== "missing" &&
    createLocationKey(file) === createLocationKey(row) &&
    (file.contentHash ?? row.contentHash) === row.contentHash
  );
}

/**
 * Matches all of a scan's changes with the catalog at once, and moves each row to where its content now is. Every
 * batch then finds its rows by path, in any order and after a restart. Call it under `lockCatalog`.
 */
export async function relocateFiles(
  transaction: Database,
  library: LibraryRow,
  { changedUnits, vanishedPaths, isConsistent }: ScanChanges,
): Promise<Relocation> {
  const foundFiles = changedUnits.flatMap(({ files }) => files);
  const rowsAtPaths = await findFilesAtPaths(transaction, library.id, [...foundFiles, ...vanishedPaths]);
  const idsAtPaths = new Set(rowsAtPaths.map(({ id }) => id));
  const contentHashes = foundFiles.map(({ contentHash }) => contentHash);
  const rowsWithContent = await findFilesWithContent(transaction, library.kind, contentHashes);
  const rowsElsewhere = rowsWithContent.filter(({ id }) => !idsAtPaths.has(id));
  const matches = matchFiles(
    foundFiles,
    [...rowsAtPaths, ...rowsElsewhere.filter(({ status }) => status === "missing")],
    rowsElsewhere.filter(({ status }) => status !== "missing"),
  );

  // If known content is unaccounted for while files are moving, new content must not take its item as an upgrade.
  const presentRows = rowsAtPaths.filter(({ status }) => status !== "missing");
  const foundHashes = new Set(contentHashes);
  const knownHashes = new Set(rowsWithContent.map(({ contentHash }) => contentHash));
  const defersNewContent =
    !isConsistent && presentRows.some(({ contentHash }) => !foundHashes.has(contentHash));
  const isDeferred = ({ contentHash }: FoundFile): boolean =>
    defersNewContent && contentHash !== null && !knownHashes.has(contentHash);

  const matchedIds = new Set([...matches.values()].map(({ id }) => id));
  const lostRows = presentRows.filter(({ id }) => !matchedIds.has(id));
  const updates = [...matches].filter(([file, row]) => !isDeferred(file) && !isUnchanged(file, row));
  const lostItemIds = lostRows.flatMap(({ itemId }) => itemId ?? []);
  await markMissing(transaction, lostRows);
  await nameOtherCopiesAsSuccessors(transaction, lostItemIds);
  // The updated rows leave the unique index of paths first, as two of them may exchange their paths.
  await markMissing(
    transaction,
    updates.map(([, row]) => row),
  );
  await updateRows(transaction, updates);

  // Nothing refers to a file that never had an item.
  const lostFileIds = lostRows.map(({ id }) => id);
  await transaction
    .delete(mediaFiles)
    .where(and(isAnyOf(mediaFiles.id, lostFileIds), isNull(mediaFiles.itemId)));
  const movedItemIds = updates.flatMap(
    ([file, row]) => (file.contentHash === row.contentHash && row.itemId) || [],
  );
  await invalidateSiblingFingerprints(transaction, [...lostItemIds, ...movedItemIds]);
  return {
    units: changedUnits.filter(({ files }) => !files.some(isDeferred)).map(({ unit }) => unit),
    missingFileCount: lostItemIds.length,
    hasInvalidatedSiblings: lostItemIds.length + movedItemIds.length > 0,
  };
}
