import type { LibraryRow } from "../catalog/library-schema";
import { mediaFiles } from "../catalog/schema";
import type { Database } from "../database/connection";
import { readdir } from "../storage/media-file-system";
import { VolumeTimeoutError } from "../storage/volume";
import { registerRoots } from "../storage/volumes";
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

/** An absent mount looks like an empty directory. A root that never held a file may be empty beside others. */
export async function assertRootsAvailable(database: Database, library: LibraryRow): Promise<void> {
  const emptyRoots: string[] = [];
  for (const rootPath of library.paths) {
    if (await isRootEmpty(rootPath)) emptyRoots.push(rootPath);
  }
  for (const rootPath of emptyRoots) {
    const knownFiles = await database
      .select({ id: mediaFiles.id })
      .from(mediaFiles)
      .where(isPresentInLibrary(library.id, rootPath))
      .limit(1);
    if (knownFiles.length > 0 || emptyRoots.length === library.paths.length) {
      throw new RootUnavailableError(`${rootPath} is empty. Check that it is mounted, or add files to it.`);
    }
  }
}
