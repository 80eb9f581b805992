import { and, eq } from "drizzle-orm";
import { libraries } from "../catalog/library-schema";
import type { Database } from "../database/connection";
import { enqueueJob, JOB_PRIORITY, type Job } from "../jobs/job";
import { createContentHash, SCANNER_VERSION } from "./fingerprints";
import { KIND_SCANNERS } from "./kinds/kind-scanners";
import { addScanCounts, ScanStoppedError } from "./scans";
import { scanBatches, scans, type BatchUnit } from "./schema";
import type { ScannedFile } from "./store/files";
import { storeWorks } from "./store/store-works";
import { UnitReader } from "./unit-reader";
import type { KindScanner, Work } from "./works";

/** Runs after the jobs of `normal` priority, which a viewer waits for, and before artwork analysis. */
const BATCH_PRIORITY = (JOB_PRIORITY.normal + JOB_PRIORITY.low) / 2;

async function readUnit(
  scanner: KindScanner,
  unit: BatchUnit,
): Promise<{ works: Work[]; files: ScannedFile[] }> {
  const reader = new UnitReader(unit.rootPath);
  const contentHashes: (string | undefined)[] = [];
  for (const entry of unit.files) {
    contentHashes.push(await reader.readMedia(entry, (path) => createContentHash(path, entry.sizeBytes)));
  }
  const sidecars = await reader.discardInvalidImages(unit.sidecars);
  const works = unit.isDirectory ? [] : await scanner.describeUnit({ ...unit, sidecars }, reader);
  const files = unit.files.map((entry, index) => {
    const failure = reader.failures.get(entry.path);
    const problem = failure ?? reader.warnings[0];
    return {
      rootPath: unit.rootPath,
      entry,
      contentHash: contentHashes[index] ?? null,
      fingerprint: unit.digest,
      scannerVersion: SCANNER_VERSION,
      hasTransientError: problem?.isTransient ?? false,
      status: failure ? ("unreadable" as const) : ("indexed" as const),
      error: problem?.message ?? null,
    };
  });
  return { works, files };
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

    const results = [];
    for (const unit of batch.units) {
      abortSignal.throwIfAborted();
      results.push(await readUnit(KIND_SCANNERS[batch.library.kind], unit));
    }
    const files = results.flatMap((result) => result.files);
    const { movedFileCount } = await storeWorks(
      transaction,
      batch.library.id,
      results.flatMap((result) => result.works),
      files,
    );
    await transaction.delete(scanBatches).where(eq(scanBatches.id, batch.id));
    await addScanCounts(transaction, scanId, {
      processedFileCount: files.length,
      changedFileCount: files.length,
      unreadableFileCount: files.filter(({ status }) => status === "unreadable").length,
      missingFileCount: -movedFileCount,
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

export async function queueBatchJobs(database: Database, scanId: string, jobCount: number): Promise<void> {
  for (let index = 0; index < jobCount; index++) {
    await enqueueJob(database, indexBatchJob, { scanId }, { priority: BATCH_PRIORITY });
  }
}
