import type { LibraryRow } from "../catalog/library-schema";
import type { Database } from "../database/connection";
import { indexNextBatch } from "./batches";
import { KIND_SCANNERS } from "./kinds/kind-scanners";
import { assertRootsAvailable } from "./roots";
import { addScanCounts, hasQueuedScan } from "./scans";
import { scanBatches, type BatchUnit, type ScanRow } from "./schema";

function countFiles(units: BatchUnit[]): number {
  return units.reduce((fileCount, { files }) => fileCount + files.length, 0);
}

/** Each batch has units of one root, and ends with the unit that brings it to `batchSize` files. */
function splitIntoBatches(units: BatchUnit[], batchSize: number): BatchUnit[][] {
  const batches: BatchUnit[][] = [];
  for (const unit of units) {
    const batch = batches.at(-1);
    if (batch?.[0]?.rootPath === unit.rootPath && countFiles(batch) < batchSize) batch.push(unit);
    else batches.push([unit]);
  }
  return batches;
}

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
  const batches = splitIntoBatches(units, KIND_SCANNERS[library.kind].batchSize);
  for (const [index, batch] of batches.entries()) {
    if (await hasQueuedScan(database, library.id)) {
      return addScanCounts(database, scan.id, {
        processedFileCount: countFiles(batches.slice(index).flat()),
      });
    }
    // Files on a mount that has gone since the walk would otherwise all become unreadable.
    await assertRootsAvailable(database, library);
    await database.insert(scanBatches).values({ scanId: scan.id, units: batch });
    await indexNextBatch(database, scan.id, "wait", abortSignal);
  }
}
