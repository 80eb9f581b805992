import type { CreateLibraryRequest } from "./library-management";
import { createNameKey } from "./text";

/** For the administrator. Neither stops the library from being saved. */
export interface LibraryWarning {
  field: "name" | "paths";
  message: string;
}

function isWithin(path: string, directory: string): boolean {
  return `${path}/`.startsWith(directory.endsWith("/") ? directory : `${directory}/`);
}

function describeOverlap(path: string, otherPath: string, otherName: string): string | undefined {
  if (path === otherPath) return `${otherName} already uses ${path}.`;
  if (isWithin(path, otherPath)) return `${path} is inside ${otherPath}, which ${otherName} already uses.`;
  if (isWithin(otherPath, path)) return `${path} includes ${otherPath}, which ${otherName} already uses.`;
  return undefined;
}

/** Says where `library` has the name of one of `otherLibraries`, or shares a directory with it. */
export function listLibraryWarnings(
  library: CreateLibraryRequest,
  otherLibraries: CreateLibraryRequest[],
): LibraryWarning[] {
  const warnings: LibraryWarning[] = [];
  const namesake = otherLibraries.find(({ name }) => createNameKey(name) === createNameKey(library.name));
  if (namesake) {
    const message = `Another library is already called “${namesake.name}”. They will look the same in the app.`;
    warnings.push({ field: "name", message });
  }
  for (const other of otherLibraries) {
    const [overlap] = library.paths.flatMap((path) =>
      other.paths.flatMap((otherPath) => describeOverlap(path, otherPath, `“${other.name}”`) ?? []),
    );
    const consequence =
      other.kind === library.kind ? " Its files will appear twice, each with its own progress." : "";
    if (overlap) warnings.push({ field: "paths", message: overlap + consequence });
  }
  return warnings;
}
