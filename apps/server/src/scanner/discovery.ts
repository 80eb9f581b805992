import { and, isNull } from "drizzle-orm";
import { lockCatalog } from "../catalog/catalog-lock";
import type { LibraryRow } from "../catalog/library-schema";
import { mediaFiles } from "../catalog/schema";
import type { Database } from "../database/connection";
import { queueBatchJobs } from "./batches";
import { createFingerprint } from "./fingerprints";
import { compareUnit, isPresentInLibrary, loadIndexedFiles, type IndexedFiles } from "./indexed-files";
import { KIND_SCANNERS } from "./kinds/kind-scanners";
import { assertRootsAvailable } from "./roots";
import { addScanCounts } from "./scans";
import { scanBatches, type BatchUnit, type ScanRow } from "./schema";
import { isAnyOf } from "./store/lookups";
import { invalidateSiblingFingerprints } from "./store/outdated-files";
import { walkLibrary } from "./walk";
import type { KindScanner, ScanUnit } from "./works";

/** A file that was written more recently than this may still be growing. */
export const SETTLE_TIME_MS = 5000;
const UNCHANGED_FILES_PER_REPORT = 5000;
/** Bounds the memory and the duration of one scan. The next one continues with the remaining units. */
const MAXIMUM_OUTDATED_UNIT_COUNT = 20_000;

export interface Discovery {
  hasUnsettledFiles: boolean;
  /** For `rereadUnits`. Empty unless the scan's trigger is `schedule`, since nobody waits for such a scan. */
  outdatedUnits: BatchUnit[];
}

async function* listUnits(rootPath: string, scanner: KindScanner): AsyncGenerator<ScanUnit> {
  for await (const listing of walkLibrary(rootPath, scanner)) {
    for (const unit of scanner.planUnits(listing)) yield { rootPath, segments: listing.segments, ...unit };
    // Reported like a file, so that the administrator sees the cause.
    for (const directory of listing.unreadableDirectories) {
      yield { rootPath, segments: listing.segments, files: [directory], sidecars: {}, isDirectory: true };
    }
  }
}

function isUnsettled({ files }: ScanUnit): boolean {
  return files.some((file) => Math.abs(Date.now() - file.modifiedAtMs) < SETTLE_TIME_MS);
}

async function markMissing(
  database: Database,
  library: LibraryRow,
  scan: ScanRow,
  unseenFiles: IndexedFiles,
): Promise<void> {
  for (const [rootPath, filesByPath] of unseenFiles) {
    if (filesByPath.size === 0) continue;
    // The mount may have gone during the walk.
    await assertRootsAvailable(database, library);
    await database.transaction(async (transaction) => {
      await lockCatalog(transaction);
      const isUnseen = and(
        isPresentInLibrary(library.id, rootPath),
        isAnyOf(mediaFiles.relativePath, [...filesByPath.keys()]),
      );
      // Nothing refers to a file that never had an item.
      await transaction.delete(mediaFiles).where(and(isUnseen, isNull(mediaFiles.itemId)));
      const rows = await transaction
        .update(mediaFiles)
        .set({ status: "missing", error: null })
        .where(isUnseen)
        .returning({ itemId: mediaFiles.itemId });
      await invalidateSiblingFingerprints(
        transaction,
        rows.map(({ itemId }) => itemId),
      );
      await addScanCounts(transaction, scan.id, { missingFileCount: rows.length });
    });
  }
}

/** Compares the directories with the catalog, without opening a file, and queues what changed in batches. */
export async function discoverChanges(
  database: Database,
  library: LibraryRow,
  scan: ScanRow,
  abortSignal: AbortSignal,
): Promise<Discovery> {
  const scanner = KIND_SCANNERS[library.kind];
  const unseenFiles = await loadIndexedFiles(database, library.id);
  // In any later scan, a batch waits for the walk's end, which distinguishes a moved file from a copied one.
  const isFirstScan = unseenFiles.size === 0;
  const outdatedUnitLimit = scan.trigger === "schedule" ? MAXIMUM_OUTDATED_UNIT_COUNT : 0;
  const discovery: Discovery = { hasUnsettledFiles: false, outdatedUnits: [] };
  let batchCount = 0;
  let pending = { units: [] as BatchUnit[], changedCount: 0, unchangedCount: 0 };

  async function flushPending(): Promise<void> {
    const { units, changedCount, unchangedCount } = pending;
    pending = { units: [], changedCount: 0, unchangedCount: 0 };
    await addScanCounts(database, scan.id, {
      totalFileCount: changedCount + unchangedCount,
      processedFileCount: unchangedCount,
    });
    if (units.length === 0) return;
    await database.insert(scanBatches).values({ scanId: scan.id, units });
    if (isFirstScan) await queueBatchJobs(database, scan.id, 1);
    else batchCount++;
  }

  for (const rootPath of library.paths) {
    for await (const scanUnit of listUnits(rootPath, scanner)) {
      abortSignal.throwIfAborted();
      const unit = { ...scanUnit, digest: createFingerprint(scanUnit) };
      const state = compareUnit(unseenFiles, unit);
      for (const { path } of unit.files) unseenFiles.get(rootPath)?.delete(path);
      if (state === "outdated" && discovery.outdatedUnits.length < outdatedUnitLimit) {
        discovery.outdatedUnits.push(unit);
      } else if (state !== "changed") {
        pending.unchangedCount += unit.files.length;
      } else if (scan.trigger !== "request" && isUnsettled(unit)) {
        discovery.hasUnsettledFiles = true;
      } else {
        pending.units.push(unit);
        pending.changedCount += unit.files.length;
      }
      if (pending.changedCount >= scanner.batchSize || pending.unchangedCount >= UNCHANGED_FILES_PER_REPORT)
        await flushPending();
    }
    await flushPending();
  }

  await markMissing(database, library, scan, unseenFiles);
  await queueBatchJobs(database, scan.id, batchCount);
  return discovery;
}
