import { and, eq, exists, isNull, or } from "drizzle-orm";
import { deleteUnusedArtwork, deleteUnusedStoredRenditions } from "../../artwork/cleanup";
import { lockCatalog } from "../../catalog/catalog-lock";
import { deleteOutdatedDerivedFiles } from "../../catalog/derived-files";
import { editionLinks } from "../../catalog/edition-link-schema";
import { libraries, removedLibraries } from "../../catalog/library-schema";
import { items } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import { enqueueJob, type Job } from "../../jobs/job";
import { cancelScans, deleteBatches } from "../scans";
import { isAnyOf } from "../store/lookups";

/** Per transaction, which holds the catalog's lock, so that scans of other libraries continue in between. */
const DELETED_ITEM_COUNT = 1000;

async function deleteLibraryRows(
  database: Database,
  libraryId: string,
  abortSignal: AbortSignal,
): Promise<void> {
  // Before the catalog's lock is taken, which a worker that holds a batch may be waiting for.
  await deleteBatches(database, libraryId);
  // Parents have no `format`. They come last, as deleting one deletes all its descendants in one statement.
  const rows = await database
    .select({ id: items.id })
    .from(items)
    .where(eq(items.libraryId, libraryId))
    .orderBy(isNull(items.format));
  for (let start = 0; start < rows.length; start += DELETED_ITEM_COUNT) {
    abortSignal.throwIfAborted();
    const itemIds = rows.slice(start, start + DELETED_ITEM_COUNT).map(({ id }) => id);
    await database.transaction(async (transaction) => {
      await lockCatalog(transaction);
      await transaction.delete(items).where(isAnyOf(items.id, itemIds));
    });
  }
  await database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    await transaction.delete(libraries).where(eq(libraries.id, libraryId));
  });
}

/** Deletes the items of removed libraries with their progress, and no media file. */
export const deleteRemovedLibrariesJob: Job<undefined> = {
  name: "delete_removed_libraries",
  isBackground: true,
  async run(context, _payload, abortSignal) {
    const rows = await context.database.select().from(removedLibraries);
    for (const { libraryId } of rows) await deleteLibraryRows(context.database, libraryId, abortSignal);
    if (rows.length === 0) return;
    await deleteUnusedArtwork(context);
    await deleteUnusedStoredRenditions(context);
    await deleteOutdatedDerivedFiles(context);
  },
};

/** Does nothing while no library is removed. A backup holds no jobs, so every start of the server calls this. */
export async function queueRemovedLibraryDeletion(database: Database): Promise<void> {
  if ((await database.$count(removedLibraries)) === 0) return;
  const { name } = deleteRemovedLibrariesJob;
  await enqueueJob(database, deleteRemovedLibrariesJob, undefined, { jobKey: name, queueName: name });
}

/** Hides the library and its items at once, and leaves their deletion to `deleteRemovedLibrariesJob`. */
export async function removeLibrary(database: Database, libraryId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.insert(removedLibraries).values({ libraryId }).onConflictDoNothing();
    await cancelScans(transaction, libraryId);
    // The edition in another library becomes free for a new link, as when the directory is added again.
    const isEdition = or(eq(items.id, editionLinks.ebookId), eq(items.id, editionLinks.audiobookId));
    const removedEditions = transaction
      .select({ id: items.id })
      .from(items)
      .where(and(isEdition, eq(items.libraryId, libraryId)));
    await transaction.delete(editionLinks).where(exists(removedEditions));
    await queueRemovedLibraryDeletion(transaction);
  });
}
