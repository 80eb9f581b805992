import { and, eq, ne, type SQL } from "drizzle-orm";
import { mediaFiles, type MediaFileRow } from "../catalog/schema";
import type { Database } from "../database/connection";
import { SCANNER_VERSION } from "./fingerprints";
import type { BatchUnit } from "./schema";

export type IndexedFile = Pick<
  MediaFileRow,
  "fingerprint" | "scannerVersion" | "hasTransientError" | "groupKey"
>;

/** By root path, then by relative path. */
export type IndexedFiles = Map<string, Map<string, IndexedFile>>;

/** Matches the files that aren't missing, below `rootPath` if that is given. */
export function isPresentInLibrary(libraryId: string, rootPath?: string): SQL | undefined {
  return and(
    eq(mediaFiles.libraryId, libraryId),
    rootPath === undefined ? undefined : eq(mediaFiles.rootPath, rootPath),
    ne(mediaFiles.status, "missing"),
  );
}

/** The library's files that aren't missing, also those below a root that it no longer has. */
export async function loadIndexedFiles(database: Database, libraryId: string): Promise<IndexedFiles> {
  const { rootPath, relativePath, fingerprint, scannerVersion, hasTransientError, groupKey } = mediaFiles;
  const roots = await database
    .selectDistinct({ rootPath })
    .from(mediaFiles)
    .where(isPresentInLibrary(libraryId));
  const indexedFiles: IndexedFiles = new Map();
  for (const root of roots) {
    const files = await database
      .select({ relativePath, fingerprint, scannerVersion, hasTransientError, groupKey })
      .from(mediaFiles)
      .where(isPresentInLibrary(libraryId, root.rootPath));
    indexedFiles.set(root.rootPath, new Map(files.map((file) => [file.relativePath, file])));
  }
  return indexedFiles;
}

/** "outdated" means that the unit's files are unchanged, and that an older scanner read one of them. */
export function compareUnit(indexedFiles: IndexedFiles, unit: BatchUnit): "changed" | "outdated" | "current" {
  const files = unit.files.map(({ path }) => indexedFiles.get(unit.rootPath)?.get(path));
  if (files.some((file) => file?.fingerprint !== unit.digest || file.hasTransientError)) return "changed";
  return files.some((file) => file && file.scannerVersion < SCANNER_VERSION) ? "outdated" : "current";
}
