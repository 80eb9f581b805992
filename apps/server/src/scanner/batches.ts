import { and, eq } from "drizzle-orm";
import { lockCatalog } from "../catalog/catalog-lock";
import { libraries, type LibraryRow } from "../catalog/library-schema";
import type { Database } from "../database/connection";
import { enqueueJob, JOB_PRIORITY, type Job } from "../jobs/job";
import { SCANNER_VERSION } from "./fingerprints";
import { KIND_SCANNERS } from "./kinds/kind-scanners";
import { describeGroups } from "./partial-units";
import { addScanCounts, ScanStoppedError } from "./scans";
import { scanBatches, scans, type BatchUnit } from "./schema";
import { findKnownFiles, type ScannedFile } from "./store/files";
import { invalidateFingerprints } from "./store/outdated-files";
import { storeWorks } from "./store/store-works";
import { UnitReader } from "./unit-reader";
import { countFiles, type KindScanner, type Work } from "./works";

/** Runs after the jobs of `normal` priority, which a viewer waits for, and before artwork analysis. */
const BATCH_PRIORITY = (JOB_PRIORITY.normal + JOB_PRIORITY.low) / 2;

interface UnitContents {
  works: Work[];
  files: ScannedFile[];
}

/** Undefined if one of the unit's files has gone or changed since the walk. */
async function readUnit(scanner: KindScanner, unit: BatchUnit): Promise<UnitContents | undefined> {
  const reader = new UnitReader(unit.rootPath);
  const contentHashes = await reader.hashFiles(unit.files);
  if (!contentHashes) return undefined;
  const sidecars = await reader.discardInvalidImages(unit.sidecars);
  const works = unit.isDirectory ? [] : await scanner.describeUnit({ ...unit, sidecars }, reader);
  if (await reader.hasVanishedFile()) return undefined;

  const groups = unit.isPartial ? describeGroups(unit, works) : undefined;
  const files = unit.files.map((entry, index) => {
    const failure = reader.failures.get(entry.path);
    const problem = failure ?? reader.warnings[0];
    return {
      rootPath: unit.rootPath,
      entry,
      contentHash: contentHashes[index] ?? null,
      ...(groups?.get(entry.path) ?? { fingerprint: unit.digest, groupKey: null }),
      scannerVersion: SCANNER_VERSION,
      hasTransientError: problem?.isTransient ?? false,
      status: failure ? ("unreadable" as const) : ("indexed" as const),
      error: problem?.message ?? null,
    };
  });
  return { works, files };
}

/**
 * Returns the stored files. A unit is left out if a file's content isn't the one that `relocateFiles` gave the row at
 * its path, since only a match of all files can tell a swap from an upgrade.
 */
async function storeUnits(
  transaction: Database,
  library: LibraryRow,
  units: UnitContents[],
): Promise<ScannedFile[]> {
  await lockCatalog(transaction);
  const knownFiles = await findKnownFiles(
    transaction,
    library.id,
    units.flatMap(({ files }) => files),
  );
  const listReplacedFileIds = ({ files }: UnitContents): string[] =>
    files.flatMap(({ entry, contentHash }) => {
      const known = knownFiles.get(entry.path);
      return known?.contentHash && contentHash && known.contentHash !== contentHash ? known.id : [];
    });
  await invalidateFingerprints(transaction, units.flatMap(listReplacedFileIds));
  const matchingUnits = units.filter((unit) => listReplacedFileIds(unit).length === 0);
  const files = matchingUnits.flatMap((unit) => unit.files);
  const works = matchingUnits.flatMap((unit) => unit.works);
  await storeWorks(transaction, library, works, files, knownFiles);
  return files;
}

/**
 * Reads and stores one batch, in the transaction that holds its row's lock, so a killed worker loses its claim
 * and writes nothing. Returns false when no batch is left; "wait" also waits for those that other workers hold.
 */
export function indexNextBatch(
  database: Database,
  scanId: string,
  whenLocked: "skip" | "wait",
  abortSignal: AbortSignal,
): Promise<boolean> {
  return database.transaction(async (transaction) => {
    const [batch] = await transaction
      .select({ id: scanBatches.id, units: scanBatches.units, library: libraries })
      .from(scanBatches)
      .innerJoin(scans, and(eq(scans.id, scanBatches.scanId), eq(scans.status, "running")))
      .innerJoin(libraries, eq(libraries.id, scans.libraryId))
      .where(eq(scanBatches.scanId, scanId))
      .orderBy(scanBatches.id)
      .limit(1)
      .for("update", whenLocked === "skip" ? { of: scanBatches, skipLocked: true } : { of: scanBatches });
    if (!batch) return false;

    const units: UnitContents[] = [];
    for (const unit of batch.units) {
      abortSignal.throwIfAborted();
      const contents = await readUnit(KIND_SCANNERS[batch.library.kind], unit);
      if (contents) units.push(contents);
    }
    const files = await storeUnits(transaction, batch.library, units);
    await transaction.delete(scanBatches).where(eq(scanBatches.id, batch.id));
    await addScanCounts(transaction, scanId, {
      processedFileCount: countFiles(batch.units),
      changedFileCount: files.length,
      unreadableFileCount: files.filter(({ status }) => status === "unreadable").length,
      deferredFileCount: countFiles(batch.units) - files.length,
    });
    return true;
  });
}

/** Lets any worker of any process help with a scan. The scan's own job reads the remaining batches. */
export const indexBatchJob: Job<{ scanId: string }> = {
  name: "index_scan_batch",
  formerName: "index-scan-batch",
  async run({ database }, { scanId }, abortSignal) {
    await indexNextBatch(database, scanId, "skip", abortSignal).catch((error: unknown) => {
      if (!(error instanceof ScanStoppedError) && !abortSignal.aborted) throw error;
    });
  },
};

/** Each batch has units of one root, and ends with the unit that brings it to the kind's `batchSize`. */
export function splitIntoBatches(library: LibraryRow, units: BatchUnit[]): BatchUnit[][] {
  const batches: BatchUnit[][] = [];
  let fileCount = 0;
  for (const unit of units) {
    if (
      batches.at(-1)?.[0]?.rootPath !== unit.rootPath ||
      fileCount >= KIND_SCANNERS[library.kind].batchSize
    ) {
      batches.push([]);
      fileCount = 0;
    }
    batches.at(-1)?.push(unit);
    fileCount += unit.files.length;
  }
  return batches;
}

export async function queueBatches(
  database: Database,
  library: LibraryRow,
  scanId: string,
  units: BatchUnit[],
): Promise<void> {
  for (const batch of splitIntoBatches(library, units)) {
    await database.insert(scanBatches).values({ scanId, units: batch });
    await enqueueJob(database, indexBatchJob, { scanId }, { priority: BATCH_PRIORITY });
  }
}

/** Reads the scan's batches that no worker holds, then waits for the others. */
export async function indexAllBatches(
  database: Database,
  scanId: string,
  abortSignal: AbortSignal,
): Promise<void> {
  while (await indexNextBatch(database, scanId, "skip", abortSignal));
  while (await indexNextBatch(database, scanId, "wait", abortSignal));
}
