import type { Dirent } from "node:fs";
import path from "node:path";
import type { DirectoryListing } from "@mantel/contract/management";
import { HttpError } from "../../http/errors";
import { readdir, stat } from "../../storage/media-file-system";
import { compareNaturally } from "../../utilities/natural-order";

async function isVisibleDirectory(parentPath: string, entry: Dirent): Promise<boolean> {
  if (entry.name.startsWith(".")) return false;
  if (!entry.isSymbolicLink()) return entry.isDirectory();
  return stat(path.join(parentPath, entry.name)).then(
    (target) => target.isDirectory(),
    () => false,
  );
}

/** Lists the subdirectories of `requestedPath`, and no file. */
export async function listDirectories(requestedPath: string): Promise<DirectoryListing> {
  const directory = path.resolve("/", requestedPath);
  const entries = await readdir(directory).catch(({ code }: NodeJS.ErrnoException) => {
    const problem =
      code === "ENOENT" || code === "ENOTDIR"
        ? "isn’t a folder on the server"
        : `can’t be read by the server (${code})`;
    throw new HttpError(400, "unreadable_directory", `${directory} ${problem}`);
  });
  const visibility = await Promise.all(entries.map((entry) => isVisibleDirectory(directory, entry)));
  const names = entries
    .filter((_, index) => visibility[index])
    .map(({ name }) => name)
    .sort(compareNaturally);
  const parentPath = path.dirname(directory);
  return {
    path: directory,
    parentPath: parentPath === directory ? null : parentPath,
    directories: names.map((name) => ({ name, path: path.join(directory, name) })),
  };
}
