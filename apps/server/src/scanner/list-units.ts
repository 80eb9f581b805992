import { createFingerprint } from "./fingerprints";
import type { IndexedFile } from "./indexed-files";
import { divideUnit, MAXIMUM_UNIT_FILE_COUNT } from "./partial-units";
import type { BatchUnit } from "./schema";
import { walkLibrary, type DirectoryListing } from "./walk";
import type { KindScanner, ScanUnit } from "./works";

interface ListedUnit {
  unit: BatchUnit;
  /** If `unit` is partial, the unit that the kind planned. */
  dividedUnit?: ScanUnit;
}

function addDigest(unit: ScanUnit): BatchUnit {
  return { ...unit, digest: createFingerprint(unit) };
}

function listUnreachablePaths(listing: DirectoryListing, unseenFiles: Map<string, IndexedFile>): string[] {
  return listing.unreadableDirectories.flatMap((directory) =>
    [...unseenFiles.keys()].filter((path) => path.startsWith(`${directory.path}/`)),
  );
}

/**
 * Walks `rootPath`. The files below an unreadable directory are removed from `unseenFiles`, so that the scan leaves
 * them as they are. So are the files that share a listing with them, as the other discs of an audiobook do.
 */
export async function* listUnits(
  rootPath: string,
  scanner: KindScanner,
  unseenFiles = new Map<string, IndexedFile>(),
): AsyncGenerator<ListedUnit> {
  for await (const listing of walkLibrary(rootPath, scanner)) {
    const { segments } = listing;
    const unreachablePaths = listUnreachablePaths(listing, unseenFiles);
    if (unreachablePaths.length > 0) {
      for (const path of unreachablePaths) unseenFiles.delete(path);
      for (const { path } of listing.files.values()) unseenFiles.delete(path);
    } else {
      for (const plannedUnit of scanner.planUnits(listing)) {
        const unit = { rootPath, segments, ...plannedUnit };
        if (scanner.hasDivisibleUnits && unit.files.length > MAXIMUM_UNIT_FILE_COUNT) {
          const parts = divideUnit(unit, (path) => unseenFiles.get(path)?.groupKey);
          for (const part of parts) yield { unit: part, dividedUnit: unit };
        } else yield { unit: addDigest(unit) };
      }
    }
    // Reported like a file, so that the administrator sees the cause.
    for (const directory of listing.unreadableDirectories) {
      yield { unit: addDigest({ rootPath, segments, files: [directory], sidecars: {}, isDirectory: true }) };
    }
  }
}
