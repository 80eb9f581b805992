import type { LibraryRow } from "../catalog/library-schema";
import type { Database } from "../database/connection";
import { indexAllBatches, indexNextBatch, queueBatches, splitIntoBatches } from "./batches";
import { compareUnit, loadIndexedFiles } from "./indexed-files";
import { divideUnit } from "./partial-units";
import { assertRootsAvailable } from "./roots";
import { addScanCounts, hasQueuedScan } from "./scans";
import { scanBatches, type BatchUnit, type ScanRow } from "./schema";
import { countFiles, type ScanUnit } from "./works";

/**
 * Reads unchanged `units` that an older scanner described, one batch at a time. It stops as soon as another
 * scan of the library is queued, so that a new file doesn't wait for it.
 */
export async function rereadUnits(
  database: Database,
  library: LibraryRow,
  scan: ScanRow,
  units: BatchUnit[],
  abortSignal: AbortSignal,
): Promise<void> {
  if (units.length === 0) return;
  await addScanCounts(database, scan.id, { totalFileCount: countFiles(units) });
  const batches = splitIntoBatches(library, units);
  for (const [index, batch] of batches.entries()) {
    if (await hasQueuedScan(database, library.id)) {
      await addScanCounts(database, scan.id, { processedFileCount: countFiles(batches.slice(index).flat()) });
      return;
    }
    // Files on a mount that has gone since the walk would otherwise all become unreadable.
    await assertRootsAvailable(database, library);
    await database.insert(scanBatches).values({ scanId: scan.id, units: batch });
    await indexNextBatch(database, scan.id, "wait", abortSignal);
  }
}

/** Reads those groups of `dividedUnits` as a whole whose files the scan has read in several parts. */
export async function rereadSplitGroups(
  database: Database,
  library: LibraryRow,
  scan: ScanRow,
  dividedUnits: ScanUnit[],
  abortSignal: AbortSignal,
): Promise<void> {
  if (dividedUnits.length === 0) return;
  const indexedFiles = await loadIndexedFiles(database, library.id);
  const units = dividedUnits.flatMap((dividedUnit) => {
    const filesByPath = indexedFiles.get(dividedUnit.rootPath);
    return divideUnit(dividedUnit, (path) => filesByPath?.get(path)?.groupKey).filter(
      (unit) =>
        compareUnit(indexedFiles, unit) === "changed" &&
        // A file without a fingerprint was deferred.
        unit.files.every(({ path }) => filesByPath?.get(path)?.fingerprint),
    );
  });
  await addScanCounts(database, scan.id, { processedFileCount: -countFiles(units) });
  await queueBatches(database, library, scan.id, units);
  await indexAllBatches(database, scan.id, abortSignal);
}
