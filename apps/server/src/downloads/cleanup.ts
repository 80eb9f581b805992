import { readdir, rm, stat } from "node:fs/promises";
import { and, eq, lt, notExists, type SQL } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Job } from "../jobs/job";
import { getDownloadsDirectory, getPreparationDirectory } from "./directories";
import { downloadPreparations, downloads } from "./schema";

export const DOWNLOAD_LIFETIME_MS = 7 * 24 * 60 * 60_000;
/** A request writes a small preparation's directory just before its row. */
const ORPHAN_AGE_MS = 10 * 60_000;

export function removePreparationDirectory(context: ServerContext, preparationId: string): Promise<void> {
  // A running job may still be writing into it, until it notices that its row is gone.
  return rm(getPreparationDirectory(context, preparationId), { recursive: true, force: true, maxRetries: 3 });
}

/** Deletes the preparations that match `condition` and have no download, with their files. */
export async function deleteUnusedPreparations(context: ServerContext, condition?: SQL): Promise<void> {
  const rows = await context.database.transaction(async (transaction) => {
    // Waits for a request that is adding a download to one of them.
    await transaction
      .select({ id: downloadPreparations.id })
      .from(downloadPreparations)
      .where(condition)
      .for("update");
    const ownDownloads = transaction
      .select()
      .from(downloads)
      .where(eq(downloads.preparationId, downloadPreparations.id));
    return transaction
      .delete(downloadPreparations)
      .where(and(condition, notExists(ownDownloads)))
      .returning({ id: downloadPreparations.id });
  });
  for (const { id } of rows) await removePreparationDirectory(context, id);
}

/** A preparation's row also goes with its item, and a restore leaves none. */
async function removeOrphanedDirectories(context: ServerContext): Promise<void> {
  const names = await readdir(getDownloadsDirectory(context)).catch(() => []);
  const rows = await context.database.select({ id: downloadPreparations.id }).from(downloadPreparations);
  const preparationIds = new Set(rows.map(({ id }) => id));
  for (const name of names.filter((candidate) => !preparationIds.has(candidate))) {
    const stats = await stat(getPreparationDirectory(context, name)).catch(() => undefined);
    if (stats && Date.now() - stats.mtimeMs > ORPHAN_AGE_MS) await removePreparationDirectory(context, name);
  }
}

export const deleteExpiredDownloadsJob: Job<undefined> = {
  name: "delete_expired_downloads",
  schedule: "35 * * * *",
  async run(context) {
    await context.database
      .delete(downloads)
      .where(lt(downloads.createdAt, new Date(Date.now() - DOWNLOAD_LIFETIME_MS)));
    await deleteUnusedPreparations(context);
    await removeOrphanedDirectories(context);
  },
};
