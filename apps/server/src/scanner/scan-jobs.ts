import type { ScanTrigger } from "@mantel/contract/library-management";
import { and, DrizzleQueryError, eq, ne, sql } from "drizzle-orm";
import { findLibraryRow, isLibraryActive } from "../catalog/libraries";
import { libraries, type LibraryRow } from "../catalog/library-schema";
import type { Database } from "../database/connection";
import { isDatabaseUnavailable } from "../database/connection-errors";
import { getOnlyRow } from "../database/queries";
import { enqueueJob, type Job } from "../jobs/job";
import { VolumeTimeoutError } from "../storage/volume";
import { indexAllBatches } from "./batches";
import { discoverChanges, SETTLE_TIME_MS } from "./discovery";
import { findContentCopies } from "./identity/merge-copies";
import { rereadSplitGroups, rereadUnits } from "./reread";
import { listEmptiedRoots, RootUnavailableError } from "./roots";
import type { ScannerContext } from "./scanner-context";
import {
  finishScan,
  getRunningScan,
  hasUnfinishedChanges,
  listScans,
  ScanStoppedError,
  startScan,
} from "./scans";
import { scans, type ScanRow } from "./schema";
import { updateCatalog } from "./store/catalog-update";
import { hasFilesOfOlderScanner, hasInvalidatedFiles } from "./store/outdated-files";

/** The content that `library` has just indexed may have come from an emptied root, which failed its own scan. */
async function retryFailedScans(database: Database, library: LibraryRow): Promise<void> {
  const otherLibraries = await database
    .select({ id: libraries.id })
    .from(libraries)
    .where(
      and(eq(libraries.kind, library.kind), ne(libraries.id, library.id), isLibraryActive(libraries.id)),
    );
  for (const { id } of otherLibraries) {
    const [latestScan] = await listScans(database, id, 1);
    if (latestScan?.status === "failed") await queueScan(database, id, "watcher");
  }
}

/** The whole pipeline. Every step can be repeated, so an interrupted scan simply starts again. */
async function scanLibrary(context: ScannerContext, scan: ScanRow, abortSignal: AbortSignal): Promise<void> {
  const { database } = context;
  const library = await findLibraryRow(database, scan.libraryId);
  if (!library) throw new ScanStoppedError(`Library ${scan.libraryId} was removed`);
  // Fails before the walk if a root can't be read.
  await listEmptiedRoots(database, library);
  const discovery = await discoverChanges(database, library, scan, abortSignal);
  await indexAllBatches(database, scan.id, abortSignal);
  await rereadUnits(database, library, scan, discovery.outdatedUnits, abortSignal);
  await rereadSplitGroups(database, library, scan, discovery.dividedUnits, abortSignal);
  const { deferredFileCount } = await getRunningScan(database, scan.id);
  // A copy's mount may have returned, which changes no file.
  const contentCopies = await findContentCopies(database, library.kind);
  if (contentCopies.length > 0 || (await hasUnfinishedChanges(database, library.id))) {
    await updateCatalog(context, library, contentCopies);
    for (const runStep of context.scanCompletionSteps) await runStep(context, library);
    await retryFailedScans(database, library);
  }

  if (deferredFileCount > 0) await queueScan(database, library.id, "watcher", SETTLE_TIME_MS);
  else if (discovery.hasInvalidatedSiblings && (await hasInvalidatedFiles(database, library.id)))
    await queueScan(database, library.id, scan.trigger);
  // A scheduled scan that found none of them, as below an unreadable directory, would otherwise repeat forever.
  else if (
    (scan.trigger !== "schedule" || discovery.outdatedUnits.length > 0) &&
    (await hasFilesOfOlderScanner(database, library.id))
  )
    await queueScan(database, library.id, "schedule");
}

function enqueueScanJob(database: Database, scan: ScanRow, delayMs = 0): Promise<void> {
  const options = { jobKey: `scan-${scan.id}`, queueName: `scan-${scan.libraryId}` };
  const runAt = delayMs > 0 ? new Date(Date.now() + delayMs) : undefined;
  return enqueueJob(database, scanLibraryJob, { scanId: scan.id }, { ...options, runAt });
}

export const scanLibraryJob: Job<{ scanId: string }, ScannerContext> = {
  name: "scan_library",
  formerName: "scan-library",
  async run(context, { scanId }, abortSignal) {
    const { database, logger } = context;
    const scan = await startScan(database, scanId);
    if (!scan) return;
    try {
      await scanLibrary(context, scan, abortSignal);
      await finishScan(database, scan, null);
    } catch (error) {
      // After a shutdown, the next worker to start continues.
      if (abortSignal.aborted) return enqueueScanJob(database, scan);
      // The job runs again once PostgreSQL is back.
      if (isDatabaseUnavailable(error)) throw error;
      const cause = (error instanceof DrizzleQueryError ? error.cause : error) as Error;
      const isExpected = [RootUnavailableError, ScanStoppedError, VolumeTimeoutError].some(
        (type) => cause instanceof type,
      );
      if (!isExpected) logger.error({ err: cause, libraryId: scan.libraryId }, "Scan failed");
      await finishScan(database, scan, cause.message);
    }
  },
};

/** A library has at most one waiting scan. Only a requested one indexes files that may still be growing. */
export function queueScan(
  database: Database,
  libraryId: string,
  trigger: ScanTrigger,
  delayMs = 0,
): Promise<ScanRow> {
  return database.transaction(async (transaction) => {
    const rows = await transaction
      .insert(scans)
      .values({ libraryId, trigger })
      .onConflictDoUpdate({
        target: scans.libraryId,
        targetWhere: sql`status = 'queued'`,
        set: { trigger: trigger === "request" ? trigger : sql`${scans.trigger}` },
      })
      .returning();
    const scan = getOnlyRow(rows);
    await enqueueScanJob(transaction, scan, scan.trigger === "request" ? 0 : delayMs);
    return scan;
  });
}
