import type { Scan } from "@mantel/contract/library-management";
import { and, desc, eq, inArray, ne, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { scanBatches, scans, type ScanRow } from "./schema";

const HISTORY_LENGTH = 50;

/** Ends the work on a scan that was cancelled, or whose library was removed. */
export class ScanStoppedError extends Error {}

type ScanCounts = Partial<Pick<ScanRow, Extract<keyof ScanRow, `${string}Count`>>>;

export function serializeScan(scan: ScanRow): Scan {
  return {
    ...scan,
    queuedAt: scan.queuedAt.toISOString(),
    startedAt: scan.startedAt?.toISOString() ?? null,
    finishedAt: scan.finishedAt?.toISOString() ?? null,
  };
}

/** Newest first. */
export function listScans(database: Database, libraryId: string, limit = HISTORY_LENGTH): Promise<ScanRow[]> {
  return database
    .select()
    .from(scans)
    .where(eq(scans.libraryId, libraryId))
    .orderBy(desc(scans.sequenceNumber))
    .limit(limit);
}

/** Also restarts a scan that a crash or a shutdown interrupted. Undefined when the scan has ended. */
export async function startScan(database: Database, scanId: string): Promise<ScanRow | undefined> {
  const [scan] = await database
    .update(scans)
    .set({
      status: "running",
      startedAt: sql`coalesce(${scans.startedAt}, now())`,
    })
    .where(and(eq(scans.id, scanId), inArray(scans.status, ["queued", "running"])))
    .returning();
  if (!scan) return undefined;
  // The scans of a library run one at a time, so any other that is marked as running was interrupted.
  await database
    .update(scans)
    .set({ status: "failed", error: "The scan was interrupted.", finishedAt: sql`now()` })
    .where(and(eq(scans.libraryId, scan.libraryId), eq(scans.status, "running"), ne(scans.id, scanId)));
  // The counts are reset after the batches are deleted, since a worker that holds a batch still adds to them.
  await deleteBatches(database, scan.libraryId);
  await database
    .update(scans)
    .set({ processedFileCount: 0, totalFileCount: 0, deferredFileCount: 0 })
    .where(eq(scans.id, scanId));
  return scan;
}

/** Waits for the batches that are being read. */
export async function deleteBatches(database: Database, libraryId: string): Promise<void> {
  const scanIds = database.select({ id: scans.id }).from(scans).where(eq(scans.libraryId, libraryId));
  await database.delete(scanBatches).where(inArray(scanBatches.scanId, scanIds));
}

/** Returns the updated scan. Throws `ScanStoppedError` unless it is running. */
export async function addScanCounts(
  database: Database,
  scanId: string,
  counts: ScanCounts,
): Promise<ScanRow> {
  const increments = Object.entries(counts).map(
    ([name, count]) => [name, sql`greatest(${scans[name as keyof ScanCounts]} + ${count}, 0)`] as const,
  );
  const [scan] = await database
    .update(scans)
    .set(Object.fromEntries(increments))
    .where(and(eq(scans.id, scanId), eq(scans.status, "running")))
    .returning();
  if (!scan) throw new ScanStoppedError(`Scan ${scanId} is no longer running`);
  return scan;
}

export async function finishScan(database: Database, scan: ScanRow, error: string | null): Promise<void> {
  await database
    .update(scans)
    .set({ status: error === null ? "completed" : "failed", error, finishedAt: sql`now()` })
    .where(and(eq(scans.id, scan.id), eq(scans.status, "running")));
  await deleteBatches(database, scan.libraryId);
  const oldScanIds = database
    .select({ id: scans.id })
    .from(scans)
    .where(eq(scans.libraryId, scan.libraryId))
    .orderBy(desc(scans.sequenceNumber))
    .offset(HISTORY_LENGTH);
  await database.delete(scans).where(inArray(scans.id, oldScanIds));
}

/** Stops the library's queued and running scans. What they have indexed stays. */
export async function cancelScans(database: Database, libraryId: string): Promise<void> {
  await database
    .update(scans)
    .set({ status: "cancelled", finishedAt: sql`now()` })
    .where(and(eq(scans.libraryId, libraryId), inArray(scans.status, ["queued", "running"])));
}

export async function hasQueuedScan(database: Database, libraryId: string): Promise<boolean> {
  return (await database.$count(scans, and(eq(scans.libraryId, libraryId), eq(scans.status, "queued")))) > 0;
}

/** True when this scan, or an earlier one that didn't complete, changed the catalog. */
export async function hasUnfinishedChanges(database: Database, libraryId: string): Promise<boolean> {
  const history = await listScans(database, libraryId);
  const completedIndex = history.findIndex(({ status }) => status === "completed");
  return (
    completedIndex < 0 ||
    history.slice(0, completedIndex).some((scan) => scan.changedFileCount + scan.missingFileCount > 0)
  );
}

/** Throws `ScanStoppedError` unless the scan is running. */
export function getRunningScan(database: Database, scanId: string): Promise<ScanRow> {
  return addScanCounts(database, scanId, { processedFileCount: 0 });
}
