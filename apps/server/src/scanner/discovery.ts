import { eq } from "drizzle-orm";
import pLimit from "p-limit";
import { lockCatalog } from "../catalog/catalog-lock";
import type { LibraryRow } from "../catalog/library-schema";
import { mediaFiles } from "../catalog/schema";
import type { Database } from "../database/connection";
import { queueBatches } from "./batches";
import type { FilePath } from "./identity/catalog-files";
import { relocateFiles, type HashedUnit } from "./identity/relocate-files";
import { compareUnit, loadIndexedFiles } from "./indexed-files";
import { KIND_SCANNERS } from "./kinds/kind-scanners";
import { listUnits } from "./list-units";
import { assertRootsAvailable } from "./roots";
import { addScanCounts } from "./scans";
import type { BatchUnit, ScanRow } from "./schema";
import { SkippedFileCollector } from "./store/skipped-files";
import { UnitReader } from "./unit-reader";
import { countFiles, type ScanUnit } from "./works";

/** A file that was written more recently than this may still be growing. */
export const SETTLE_TIME_MS = 5000;
const UNCHANGED_FILES_PER_REPORT = 5000;
/** Bounds the memory and the duration of one scan. The next one continues with the remaining units. */
const MAXIMUM_OUTDATED_UNIT_COUNT = 20_000;
const CONCURRENT_HASH_COUNT = 4;

export interface Discovery {
  /** For `rereadUnits`. Empty unless the scan's trigger is `schedule`, since nobody waits for such a scan. */
  outdatedUnits: BatchUnit[];
  /** For `rereadSplitGroups`: the large units of which the scan reads a part. */
  dividedUnits: ScanUnit[];
  hasInvalidatedSiblings: boolean;
}

function isUnsettled({ files }: ScanUnit): boolean {
  return files.some((file) => Math.abs(Date.now() - file.modifiedAtMs) < SETTLE_TIME_MS);
}

/** Leaves out the units with a file that has gone or changed since the walk. */
async function hashUnits(
  libraryId: string,
  units: BatchUnit[],
  abortSignal: AbortSignal,
): Promise<HashedUnit[]> {
  const results = await pLimit(CONCURRENT_HASH_COUNT).map(units, async (unit) => {
    if (abortSignal.aborted) return [];
    const reader = new UnitReader(unit.rootPath);
    const contentHashes = await reader.hashFiles(unit.files);
    if (!contentHashes || (await reader.hasVanishedFile())) return [];
    const files = unit.files.map(({ path }, index) => ({
      libraryId,
      rootPath: unit.rootPath,
      relativePath: path,
      contentHash: contentHashes[index] ?? null,
    }));
    return [{ unit, files }];
  });
  abortSignal.throwIfAborted();
  return results.flat();
}

/** Matches the changes with the catalog and queues their batches, in one transaction. */
async function queueChanges(
  database: Database,
  library: LibraryRow,
  scan: ScanRow,
  { units, vanishedPaths }: { units: BatchUnit[]; vanishedPaths: FilePath[] },
  abortSignal: AbortSignal,
): Promise<{ hasInvalidatedSiblings: boolean }> {
  if (units.length + vanishedPaths.length === 0) return { hasInvalidatedSiblings: false };
  const changedUnits = await hashUnits(library.id, units, abortSignal);
  // A mount may have gone during the walk, and an emptied root's content may be among the changed files.
  await assertRootsAvailable(
    database,
    library,
    changedUnits.flatMap(({ files }) => files),
  );
  return database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    const isConsistent = changedUnits.length === units.length;
    const relocation = await relocateFiles(transaction, library, {
      changedUnits,
      vanishedPaths,
      isConsistent,
    });
    const deferredFileCount = countFiles(units) - countFiles(relocation.units);
    await addScanCounts(transaction, scan.id, {
      missingFileCount: relocation.missingFileCount,
      processedFileCount: deferredFileCount,
      deferredFileCount,
    });
    await queueBatches(transaction, library, scan.id, relocation.units);
    return relocation;
  });
}

/** Compares the directories with the catalog, and queues what changed in batches. It opens only changed files. */
export async function discoverChanges(
  database: Database,
  library: LibraryRow,
  scan: ScanRow,
  abortSignal: AbortSignal,
): Promise<Discovery> {
  const scanner = KIND_SCANNERS[library.kind];
  const unseenFiles = await loadIndexedFiles(database, library.id);
  // A first scan has nothing to match, so its batches needn't wait for the walk's end.
  const isFirstScan =
    unseenFiles.size === 0 && (await database.$count(mediaFiles, eq(mediaFiles.libraryId, library.id))) === 0;
  const outdatedUnitLimit = scan.trigger === "schedule" ? MAXIMUM_OUTDATED_UNIT_COUNT : 0;
  const outdatedUnits: BatchUnit[] = [];
  const dividedUnits = new Set<ScanUnit>();
  const units: BatchUnit[] = [];
  const skippedFiles = new SkippedFileCollector(library);
  let counts = { changed: 0, unchanged: 0, deferred: 0 };

  async function reportProgress(): Promise<void> {
    const { changed, unchanged, deferred } = counts;
    counts = { changed: 0, unchanged: 0, deferred: 0 };
    await addScanCounts(database, scan.id, {
      totalFileCount: changed + unchanged,
      processedFileCount: unchanged,
      deferredFileCount: deferred,
    });
    if (isFirstScan) await queueBatches(database, library, scan.id, units.splice(0));
  }

  for (const rootPath of library.paths) {
    const unseenInRoot = unseenFiles.get(rootPath);
    for await (const { unit, dividedUnit } of listUnits(
      rootPath,
      scanner,
      unseenInRoot,
      skippedFiles.addListing,
    )) {
      abortSignal.throwIfAborted();
      const state = compareUnit(unseenFiles, unit);
      for (const { path } of unit.files) unseenInRoot?.delete(path);
      if (state !== "current" && dividedUnit) dividedUnits.add(dividedUnit);
      if (state === "outdated" && outdatedUnits.length < outdatedUnitLimit) {
        outdatedUnits.push(unit);
      } else if (state !== "changed") {
        counts.unchanged += unit.files.length;
      } else if (scan.trigger !== "request" && isUnsettled(unit)) {
        counts.deferred += unit.files.length;
      } else {
        units.push(unit);
        counts.changed += unit.files.length;
      }
      if (counts.changed >= scanner.batchSize || counts.unchanged >= UNCHANGED_FILES_PER_REPORT)
        await reportProgress();
    }
    await reportProgress();
  }

  const vanishedPaths = [...unseenFiles].flatMap(([rootPath, filesByPath]) =>
    [...filesByPath.keys()].map((relativePath) => ({ rootPath, relativePath })),
  );
  const { hasInvalidatedSiblings } = await queueChanges(
    database,
    library,
    scan,
    { units, vanishedPaths },
    abortSignal,
  );
  await skippedFiles.storeChanges(database);
  return { outdatedUnits, dividedUnits: [...dividedUnits], hasInvalidatedSiblings };
}
