import { and, eq, gte, isNotNull } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { LibraryRow } from "../catalog/library-schema";
import { items, mediaFiles } from "../catalog/schema";
import type { Database } from "../database/connection";
import { readdir } from "../storage/media-file-system";
import { VolumeTimeoutError } from "../storage/volume";
import { registerRoots } from "../storage/volumes";
import { createFileLocator } from "./file-locator";
import { isLibraryOfKind } from "./identity/catalog-files";
import type { FoundFile } from "./identity/match-files";
import { isPresentInLibrary } from "./indexed-files";
import { isSystemName } from "./naming/ignored";

/** Fails a scan with a message for the administrator. */
export class RootUnavailableError extends Error {}

async function isRootEmpty(rootPath: string): Promise<boolean> {
  registerRoots([rootPath]);
  const entries = await readdir(rootPath).catch((error: NodeJS.ErrnoException) => {
    if (error instanceof VolumeTimeoutError) throw new RootUnavailableError(error.message);
    throw new RootUnavailableError(
      `${rootPath} can't be read (${error.code}). Check that it is mounted and readable.`,
    );
  });
  return entries.every(({ name }) => isSystemName(name));
}

function createEmptyRootError(rootPath: string): RootUnavailableError {
  return new RootUnavailableError(`${rootPath} is empty. Check that it is mounted, or add files to it.`);
}

/**
 * Returns the empty roots that have files in the catalog. Throws if a root can't be read, or if all are empty and none
 * has such files.
 */
export async function listEmptiedRoots(database: Database, library: LibraryRow): Promise<string[]> {
  const emptyRoots: string[] = [];
  for (const rootPath of library.paths) {
    if (await isRootEmpty(rootPath)) emptyRoots.push(rootPath);
  }
  const emptiedRoots: string[] = [];
  for (const rootPath of emptyRoots) {
    if ((await database.$count(mediaFiles, isPresentInLibrary(library.id, rootPath))) > 0)
      emptiedRoots.push(rootPath);
  }
  if (emptiedRoots.length === 0 && emptyRoots.length === library.paths.length) {
    throw createEmptyRootError(emptyRoots.join(", "));
  }
  return emptiedRoots;
}

/**
 * Whether more than half of the root's files are among `foundFiles`, or are indexed and on disk somewhere else. A copy
 * that was there first doesn't count: a root with a selection from another library may well be absent.
 */
async function hasContentMoved(
  database: Database,
  library: LibraryRow,
  rootPath: string,
  foundFiles: FoundFile[],
): Promise<boolean> {
  const isInRoot = and(isPresentInLibrary(library.id, rootPath), isNotNull(mediaFiles.contentHash));
  const rows = await database
    .select({ contentHash: mediaFiles.contentHash })
    .from(mediaFiles)
    .where(isInRoot);
  const copy = alias(mediaFiles, "copy");
  const copyItem = alias(items, "copy_item");
  const laterCopies = await database
    .select({ contentHash: copy.contentHash, rootPath: copy.rootPath, relativePath: copy.relativePath })
    .from(mediaFiles)
    .innerJoin(items, eq(items.id, mediaFiles.itemId))
    .innerJoin(copy, and(eq(copy.contentHash, mediaFiles.contentHash), eq(copy.status, "indexed")))
    .innerJoin(copyItem, and(eq(copyItem.id, copy.itemId), gte(copyItem.addedAt, items.addedAt)))
    .where(and(isInRoot, isLibraryOfKind(copy.libraryId, library.kind)));
  const presentHashes = new Set(foundFiles.map(({ contentHash }) => contentHash));
  const locateFile = createFileLocator();
  for (const file of laterCopies) {
    if ((await locateFile(file.rootPath, file.relativePath)).state === "present")
      presentHashes.add(file.contentHash);
  }
  return 2 * rows.filter(({ contentHash }) => presentHashes.has(contentHash)).length > rows.length;
}

/**
 * An absent mount looks like an empty directory, so an emptied root fails the scan unless its content has moved. A few
 * files with a copy elsewhere don't show that. `foundFiles` are the scan's new and changed files.
 */
export async function assertRootsAvailable(
  database: Database,
  library: LibraryRow,
  foundFiles: FoundFile[] = [],
): Promise<void> {
  for (const rootPath of await listEmptiedRoots(database, library)) {
    if (!(await hasContentMoved(database, library, rootPath, foundFiles)))
      throw createEmptyRootError(rootPath);
  }
}
