import { and, eq, ne, sql } from "drizzle-orm";
import { lockCatalog } from "../catalog/catalog-lock";
import { markLibraryChanged } from "../catalog/libraries";
import type { LibraryRow } from "../catalog/library-schema";
import { mediaFiles } from "../catalog/schema";
import type { Database } from "../database/connection";
import { queueBatchJobs } from "./batches";
import { createFingerprint, createPathDigest, createUnitDigest, getPathDigest } from "./fingerprints";
import { KIND_SCANNERS } from "./kinds/kind-scanners";
import { assertRootsAvailable } from "./roots";
import { addScanCounts } from "./scans";
import { scanBatches, type ScanBatchRow, type ScanRow } from "./schema";
import { markSurvivorsOutdated } from "./store/survivors";
import { walkLibrary } from "./walk";
import type { KindScanner, ScanUnit } from "./works";

/** A file that was written more recently than this may still be growing. */
export const SETTLE_TIME_MS = 5000;
const UNCHANGED_FILES_PER_REPORT = 5000;

async function* listUnits(rootPath: string, scanner: KindScanner): AsyncGenerator<ScanUnit> {
  for await (const listing of walkLibrary(rootPath, scanner)) {
    for (const unit of scanner.planUnits(listing)) yield { rootPath, segments: listing.segments, ...unit };
    // Reported like a file, so that the administrator sees the cause.
    for (const directory of listing.unreadableDirectories) {
      yield { rootPath, segments: listing.segments, files: [directory], sidecars: {}, isDirectory: true };
    }
  }
}

function isPresentFileOf(library: LibraryRow): ReturnType<typeof and> {
  return and(eq(mediaFiles.libraryId, library.id), ne(mediaFiles.status, "missing"));
}

/** By path digest. One aggregated value costs far less memory than a row per file. */
async function loadFingerprints(database: Database, library: LibraryRow): Promise<Map<string, string>> {
  const [row] = await database
    .select({ list: sql<string | null>`string_agg(${mediaFiles.fingerprint}, ' ')` })
    .from(mediaFiles)
    .where(isPresentFileOf(library));
  const fingerprints = new Map<string, string>();
  for (const fingerprint of row?.list?.split(" ") ?? [])
    fingerprints.set(getPathDigest(fingerprint), fingerprint);
  return fingerprints;
}

/** Removes the unit's files from `unseen`, and returns whether every one is as it was indexed. */
function markSeen(unseen: Map<string, string>, unit: ScanUnit, digest: string): boolean {
  let isUnchanged = true;
  for (const file of unit.files) {
    const pathDigest = createPathDigest(unit.rootPath, file);
    if (unseen.get(pathDigest) !== createFingerprint(pathDigest, digest)) isUnchanged = false;
    unseen.delete(pathDigest);
  }
  return isUnchanged;
}

async function markMissing(
  database: Database,
  library: LibraryRow,
  scan: ScanRow,
  fingerprints: string[],
): Promise<void> {
  if (fingerprints.length === 0) return;
  // The mount may have gone during the walk.
  await assertRootsAvailable(database, library);
  await database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    await markLibraryChanged(transaction, library.id);
    const isUnseen = and(
      isPresentFileOf(library),
      sql`${mediaFiles.fingerprint} in (select unnest(${sql.param(fingerprints)}::text[]))`,
    );
    // Nothing refers to a file that never had an item.
    await transaction.delete(mediaFiles).where(and(isUnseen, sql`${mediaFiles.itemId} is null`));
    const rows = await transaction
      .update(mediaFiles)
      .set({ status: "missing", error: null })
      .where(isUnseen)
      .returning({ itemId: mediaFiles.itemId });
    await markSurvivorsOutdated(
      transaction,
      rows.map(({ itemId }) => itemId),
    );
    await addScanCounts(transaction, scan.id, { missingFileCount: rows.length });
  });
}

/** Compares the directories with the catalog, without opening a file, and queues what changed in batches. */
export async function discoverChanges(
  database: Database,
  library: LibraryRow,
  scan: ScanRow,
  abortSignal: AbortSignal,
): Promise<{ hasUnsettledFiles: boolean }> {
  const scanner = KIND_SCANNERS[library.kind];
  const unseen = await loadFingerprints(database, library);
  // Otherwise a batch must wait for the walk's end, which tells a moved file from a copied one.
  const isFirstScan = unseen.size === 0;
  let hasUnsettledFiles = false;
  let batchCount = 0;
  let pending = { units: [] as ScanBatchRow["units"], changedCount: 0, unchangedCount: 0 };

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
    for await (const unit of listUnits(rootPath, scanner)) {
      abortSignal.throwIfAborted();
      const digest = createUnitDigest(unit);
      if (markSeen(unseen, unit, digest)) {
        pending.unchangedCount += unit.files.length;
      } else if (
        scan.trigger !== "request" &&
        unit.files.some((file) => Math.abs(Date.now() - file.modifiedAtMs) < SETTLE_TIME_MS)
      ) {
        hasUnsettledFiles = true;
      } else {
        pending.units.push({ ...unit, digest });
        pending.changedCount += unit.files.length;
      }
      if (pending.changedCount >= scanner.batchSize || pending.unchangedCount >= UNCHANGED_FILES_PER_REPORT)
        await flushPending();
    }
    await flushPending();
  }

  await markMissing(database, library, scan, [...unseen.values()]);
  await queueBatchJobs(database, scan.id, batchCount);
  return { hasUnsettledFiles };
}
