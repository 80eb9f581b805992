import { constants } from "node:fs";
import { isAbsolute, join, resolve } from "node:path";
import { HttpError } from "../../http/errors";
import { access, stat } from "../../storage/media-file-system";

function createPathError(message: string): HttpError {
  return new HttpError(400, "invalid_library_path", message);
}

async function assertReadableDirectory(path: string): Promise<void> {
  const stats = await access(path, constants.R_OK)
    .then(() => stat(path))
    .catch(({ code }: NodeJS.ErrnoException) => {
      throw createPathError(
        code === "ENOENT" ? `${path} doesn't exist on the server` : `The server can't read ${path} (${code})`,
      );
    });
  if (!stats.isDirectory()) throw createPathError(`${path} is a file, not a folder`);
}

/** Normalizes the roots of one library. Those in `currentPaths` may be absent, as a mount can be. */
export async function validateRootPaths(paths: string[], currentPaths: string[] = []): Promise<string[]> {
  const relativePath = paths.find((path) => !isAbsolute(path));
  if (relativePath !== undefined)
    throw createPathError(`"${relativePath}" must be an absolute path, such as /media/movies`);

  const rootPaths = [...new Set(paths.map((path) => resolve(path)))];
  for (const path of rootPaths) {
    const outerPath = rootPaths.find((other) => other !== path && path.startsWith(join(other, "/")));
    if (outerPath) throw createPathError(`${path} is inside ${outerPath}, which already includes it`);
    if (!currentPaths.includes(path)) await assertReadableDirectory(path);
  }
  return rootPaths;
}
