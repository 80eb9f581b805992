import type { LibrarySummary, Loss } from "@mantel/contract/management";
import { and, eq, inArray, isNotNull, sql, type SQL } from "drizzle-orm";
import { deleteUnusedArtwork } from "../../artwork/cleanup";
import { TRACK_PATH_SEPARATOR } from "../../catalog/track-paths";
import { lockCatalog } from "../../catalog/catalog-lock";
import type { LibraryRow } from "../../catalog/library-schema";
import { items, mediaFiles, type MediaFileRow } from "../../catalog/schema";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { HttpError } from "../../http/errors";
import { progressRecords } from "../../progress/schema";
import { groupBy } from "../../utilities/group-by";
import { createFileLocator } from "../file-locator";
import { hasUnfinishedChanges } from "../scans";
import { skippedFiles } from "../schema";
import { isAnyOf } from "../store/lookups";

interface PurgeableFile {
  id: string;
  /** Set if the file may only be on an absent mount at this path. */
  emptyDirectory?: string;
}

function hasFileStatus(libraryId: string, status: MediaFileRow["status"]): SQL | undefined {
  return and(eq(mediaFiles.libraryId, libraryId), eq(mediaFiles.status, status));
}

/** Checks each missing file against its disk, and leaves out those that are back or whose directory can't be read. */
async function listPurgeableFiles(database: Database, library: LibraryRow): Promise<PurgeableFile[]> {
  const { id, rootPath, relativePath } = mediaFiles;
  const isReplaced = sql<boolean>`exists (
    select from media_files as other
    where (other.library_id, other.root_path, other.relative_path)
      = (media_files.library_id, media_files.root_path, split_part(media_files.relative_path, ${TRACK_PATH_SEPARATOR}, 1))
      and other.status <> 'missing')`;
  const rows = await database
    .select({ id, rootPath, relativePath, isReplaced })
    .from(mediaFiles)
    .where(hasFileStatus(library.id, "missing"))
    .orderBy(rootPath, relativePath);
  const locateFile = createFileLocator();
  const files: PurgeableFile[] = [];
  for (const row of rows) {
    const hasLeftLibrary = row.isReplaced || !library.paths.includes(row.rootPath);
    const location = hasLeftLibrary ? undefined : await locateFile(row.rootPath, row.relativePath);
    if (!location || location.state === "gone") files.push({ id: row.id });
    else if (location.state === "in_empty_directory")
      files.push({ id: row.id, emptyDirectory: location.directory });
  }
  return files;
}

/** Matches the missing items that have no file besides `files`, of their own or of a descendant. */
function isPurgedWith(libraryId: string, files: PurgeableFile[]): SQL {
  return sql`${items.id} in (
    with recursive retained(id) as (
      select item.id from items as item join media_files as file on file.item_id = item.id
      where item.missing and file.id <> all(${sql.param(files.map(({ id }) => id))}::uuid[])
      union select item.parent_id from retained join items as item on item.id = retained.id
    )
    select id from items where library_id = ${libraryId} and missing except select id from retained)`;
}

async function countDeletions(database: Database, isDeleted: SQL | undefined): Promise<Loss> {
  const deletedIds = database.select({ id: items.id }).from(items).where(isDeleted);
  return {
    itemCount: await database.$count(items, and(isDeleted, isNotNull(items.format))),
    progressCount: await database.$count(progressRecords, inArray(progressRecords.itemId, deletedIds)),
    editedItemCount: await database.$count(items, and(isDeleted, isNotNull(items.edits))),
  };
}

export async function summarizeLibrary(database: Database, library: LibraryRow): Promise<LibrarySummary> {
  const files = await listPurgeableFiles(database, library);
  const filesByDirectory = groupBy(files, ({ emptyDirectory }) => emptyDirectory);
  return {
    fileCount: await database.$count(mediaFiles, hasFileStatus(library.id, "indexed")),
    unreadableFileCount: await database.$count(mediaFiles, hasFileStatus(library.id, "unreadable")),
    missingFileCount: await database.$count(mediaFiles, hasFileStatus(library.id, "missing")),
    skippedFileCount: await database.$count(skippedFiles, eq(skippedFiles.libraryId, library.id)),
    removal: await countDeletions(database, eq(items.libraryId, library.id)),
    purge: await countDeletions(database, isPurgedWith(library.id, filesByDirectory.get(undefined) ?? [])),
    emptyDirectories: [...filesByDirectory].flatMap(([path, { length }]) =>
      path ? { path, fileCount: length } : [],
    ),
    purgeWithEmptyDirectories: await countDeletions(database, isPurgedWith(library.id, files)),
  };
}

/**
 * Deletes the rows of the files that are gone, and the items that have no other file, with their progress. The files
 * of an empty directory stay unless `confirmedDirectories` names it.
 */
export async function purgeMissingFiles(
  context: ServerContext,
  library: LibraryRow,
  confirmedDirectories: string[],
): Promise<void> {
  const confirmed = new Set(confirmedDirectories);
  const files = (await listPurgeableFiles(context.database, library)).filter(
    ({ emptyDirectory }) => emptyDirectory === undefined || confirmed.has(emptyDirectory),
  );
  await context.database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    // Until a scan completes, an item may still get a replacement, and a parent's `missing` may be outdated.
    if (await hasUnfinishedChanges(transaction, library.id)) {
      throw new HttpError(
        409,
        "scan_unfinished",
        "Let a scan of this library finish first, as it may still find these files",
      );
    }
    const fileIds = files.map(({ id }) => id);
    await transaction
      .delete(mediaFiles)
      .where(and(hasFileStatus(library.id, "missing"), isAnyOf(mediaFiles.id, fileIds)));
    await transaction.delete(items).where(isPurgedWith(library.id, []));
  });
  await deleteUnusedArtwork(context);
}
