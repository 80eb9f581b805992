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

function isMergedDirectory(scanner: KindScanner, path: string): boolean {
  const segments = path.split("/");
  return (
    scanner.classifyDirectory?.(segments.at(-1) ?? "", segments.length, segments.at(-2) ?? "") === "merge"
  );
}

/**
 * Walks `rootPath`. The files below an unreadable directory are removed from `unseenFiles`, so that the scan leaves
 * them as they are. If it is a merged directory, such as one disc of an audiobook, so are the other files of its listing.
 */
export async function* listUnits(
  rootPath: string,
  scanner: KindScanner,
  unseenFiles = new Map<string, IndexedFile>(),
  onListing?: (listing: DirectoryListing) => void,
): AsyncGenerator<ListedUnit> {
  for await (const listing of walkLibrary(rootPath, scanner)) {
    onListing?.(listing);
    const { segments } = listing;
    let isIncomplete = false;
    for (const directory of listing.unreadableDirectories) {
      const paths = [...unseenFiles.keys()].filter((path) => path.startsWith(`${directory.path}/`));
      for (const path of paths) unseenFiles.delete(path);
      isIncomplete ||= paths.length > 0 && isMergedDirectory(scanner, directory.path);
    }
    if (isIncomplete) {
      for (const { path } of listing.files.values()) unseenFiles.delete(path);
    } else {
      for (const plannedUnit of scanner.planUnits(listing)) {
        const unexpandedUnit = { rootPath, segments, ...plannedUnit };
        const unit = (await scanner.expandUnit?.(unexpandedUnit)) ?? unexpandedUnit;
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
