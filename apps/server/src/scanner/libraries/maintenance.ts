import type { FileStatus } from "@mantel/contract/library-management";
import type { LibrarySummary, Loss } from "@mantel/contract/management";
import { and, eq, inArray, isNotNull, type SQL } from "drizzle-orm";
import { deleteUnusedArtwork } from "../../artwork/cleanup";
import { lockCatalog } from "../../catalog/catalog-lock";
import { items, mediaFiles } from "../../catalog/schema";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { HttpError } from "../../http/errors";
import { progressRecords } from "../../progress/schema";
import { hasUnfinishedChanges } from "../scans";

function isMissingItem(libraryId: string): SQL | undefined {
  return and(eq(items.libraryId, libraryId), eq(items.missing, true));
}

function hasFileStatus(libraryId: string, status: FileStatus): SQL | undefined {
  return and(eq(mediaFiles.libraryId, libraryId), eq(mediaFiles.status, status));
}

async function countDeletions(database: Database, isDeleted: SQL | undefined): Promise<Loss> {
  const deletedIds = database.select({ id: items.id }).from(items).where(isDeleted);
  return {
    itemCount: await database.$count(items, and(isDeleted, isNotNull(items.format))),
    progressCount: await database.$count(progressRecords, inArray(progressRecords.itemId, deletedIds)),
    editedItemCount: await database.$count(items, and(isDeleted, isNotNull(items.edits))),
  };
}

export async function summarizeLibrary(database: Database, libraryId: string): Promise<LibrarySummary> {
  return {
    fileCount: await database.$count(mediaFiles, hasFileStatus(libraryId, "indexed")),
    unreadableFileCount: await database.$count(mediaFiles, hasFileStatus(libraryId, "unreadable")),
    missingFileCount: await database.$count(mediaFiles, hasFileStatus(libraryId, "missing")),
    removal: await countDeletions(database, eq(items.libraryId, libraryId)),
    purge: await countDeletions(database, isMissingItem(libraryId)),
  };
}

/** Deletes the rows of missing files, and the items that have no other file, with their progress. */
export async function purgeMissingFiles(context: ServerContext, libraryId: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    // Until a scan completes, a moved file counts as missing, and a parent's `missing` may be outdated.
    if (await hasUnfinishedChanges(transaction, libraryId)) {
      throw new HttpError(
        409,
        "scan_unfinished",
        "Let a scan of this library finish first, as it may still find these files",
      );
    }
    await transaction.delete(mediaFiles).where(hasFileStatus(libraryId, "missing"));
    await transaction.delete(items).where(isMissingItem(libraryId));
  });
  await deleteUnusedArtwork(context);
}
