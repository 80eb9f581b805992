import { join } from "node:path";
import { removeTrackSuffix } from "../catalog/track-paths";
import { readdir } from "../storage/media-file-system";
import { registerRoots } from "../storage/volumes";
import { isIgnoreMarker, isSystemName } from "./naming/ignored";

export type FileLocation =
  | { state: "present" | "gone" | "unreachable" }
  /** An absent mount looks the same, as does a link to a directory on one. `directory` is absolute. */
  | { state: "in_empty_directory"; directory: string };

/** Returns a function that says what has become of a file. It lists each directory once. */
export function createFileLocator(): (rootPath: string, relativePath: string) => Promise<FileLocation> {
  const listings = new Map<string, Set<string> | FileLocation>();

  async function listDirectory(directory: string, isRoot: boolean): Promise<Set<string> | FileLocation> {
    try {
      const names = (await readdir(directory)).map(({ name }) => name);
      if (!isRoot && names.some(isIgnoreMarker)) return { state: "gone" };
      return names.every(isSystemName) ? { state: "in_empty_directory", directory } : new Set(names);
    } catch (error) {
      const code = isRoot ? undefined : (error as NodeJS.ErrnoException).code;
      if (code === "ENOENT") return { state: "in_empty_directory", directory };
      return { state: code === "ENOTDIR" ? "gone" : "unreachable" };
    }
  }

  return async (rootPath, relativePath) => {
    if (!listings.has(rootPath)) registerRoots([rootPath]);
    let directory = rootPath;
    for (const name of removeTrackSuffix(relativePath).split("/")) {
      const listing = listings.get(directory) ?? (await listDirectory(directory, directory === rootPath));
      listings.set(directory, listing);
      if (!(listing instanceof Set)) return listing;
      if (!listing.has(name)) return { state: "gone" };
      directory = join(directory, name);
    }
    return { state: "present" };
  };
}
