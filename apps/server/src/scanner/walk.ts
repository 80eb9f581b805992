import { stat, type Dirent } from "node:fs";
import { readdir, realpath, stat as getStats } from "node:fs/promises";
import { join, sep } from "node:path";
import { isSystemName } from "./naming/ignored";
import { getExtension } from "./naming/names";

export interface FileEntry {
  /** Relative to the library root, exactly as the file system spells it. */
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
  /** Why the file, or the directory at this path, can't be examined. */
  error?: string;
}

export interface DirectoryListing {
  rootPath: string;
  /** The directory's path below the root; empty for the root. */
  segments: string[];
  parent: DirectoryListing | undefined;
  /** By path relative to this directory. Includes the files of merged directories. */
  files: Map<string, FileEntry>;
  unreadableDirectories: FileEntry[];
}

export interface WalkRules {
  /** Of media files and sidecars, in lower case. */
  extensions: Set<string>;
  /** "merge" lists a directory's files as its parent's, as for discs and subtitles. `depth` is 1 below the root. */
  classifyDirectory?: (name: string, depth: number, parentName: string) => "skip" | "merge" | undefined;
}

interface Location {
  segments: string[];
  realPath: string;
}

interface Walk {
  rootPath: string;
  realRootPath: string;
  rules: WalkRules;
  /** Directories outside the root that links have led to. */
  visitedPaths: Set<string>;
}

/** Bounds the requests that wait in libuv's thread pool, which also serves streams. */
const STAT_BATCH_SIZE = 64;

function isWithin(path: string, directory: string): boolean {
  return path === directory || path.startsWith(directory === sep ? sep : directory + sep);
}

function createErrorEntry(path: string, error: NodeJS.ErrnoException): FileEntry {
  const message =
    error.code === "ENOENT"
      ? "The link is broken, or the name isn't valid UTF-8"
      : `It can't be read (${error.code})`;
  return { path, sizeBytes: 0, modifiedAtMs: 0, error: message };
}

function examineFile(rootPath: string, path: string): Promise<FileEntry | undefined> {
  return new Promise((resolve) => {
    stat(`${rootPath}/${path}`, (error, stats) => {
      if (error) resolve(createErrorEntry(path, error));
      else
        resolve(
          stats.isFile()
            ? { path, sizeBytes: stats.size, modifiedAtMs: Math.trunc(stats.mtimeMs) }
            : undefined,
        );
    });
  });
}

/** The real path of a subdirectory that hasn't been or won't be reached by another way; this ends link loops. */
async function resolveDirectory(walk: Walk, parent: Location, entry: Dirent): Promise<string | undefined> {
  let path = join(parent.realPath, entry.name);
  if (entry.isSymbolicLink()) {
    path = await realpath(path).catch(() => "");
    const isDirectory = path !== "" && (await getStats(path)).isDirectory();
    if (!isDirectory || isWithin(path, walk.realRootPath) || isWithin(walk.realRootPath, path))
      return undefined;
  }
  if (isWithin(path, walk.realRootPath)) return path;
  if (walk.visitedPaths.has(path)) return undefined;
  walk.visitedPaths.add(path);
  return path;
}

/** Adds the files at `location` to `listing`, and returns the subdirectories that get listings of their own. */
async function readDirectory(walk: Walk, listing: DirectoryListing, location: Location): Promise<Location[]> {
  const entries = await readdir(location.realPath, { withFileTypes: true });
  // An .ignore or .nomedia file hides its directory, unless it is the root.
  if (location.segments.length > 0 && entries.some(({ name }) => name === ".ignore" || name === ".nomedia"))
    return [];

  const filePaths: string[] = [];
  const subdirectories: Location[] = [];
  const prefix = location.segments.map((segment) => `${segment}/`).join("");
  for (const entry of entries.sort((first, second) => (first.name < second.name ? -1 : 1))) {
    if (isSystemName(entry.name)) continue;
    const realPath =
      entry.isDirectory() || entry.isSymbolicLink()
        ? await resolveDirectory(walk, location, entry)
        : undefined;
    if (realPath === undefined) {
      if (walk.rules.extensions.has(getExtension(entry.name))) filePaths.push(prefix + entry.name);
      continue;
    }
    const child = { segments: [...location.segments, entry.name], realPath };
    const treatment = walk.rules.classifyDirectory?.(
      entry.name,
      child.segments.length,
      location.segments.at(-1) ?? "",
    );
    if (treatment === "merge") subdirectories.push(...(await readSubdirectory(walk, listing, child)));
    else if (treatment !== "skip") subdirectories.push(child);
  }

  const listingPrefixLength = listing.segments.reduce((length, segment) => length + segment.length + 1, 0);
  for (let start = 0; start < filePaths.length; start += STAT_BATCH_SIZE) {
    const paths = filePaths.slice(start, start + STAT_BATCH_SIZE);
    for (const file of await Promise.all(paths.map((path) => examineFile(walk.rootPath, path)))) {
      if (file) listing.files.set(file.path.slice(listingPrefixLength), file);
    }
  }
  return subdirectories;
}

function readSubdirectory(walk: Walk, listing: DirectoryListing, location: Location): Promise<Location[]> {
  return readDirectory(walk, listing, location).catch((error: NodeJS.ErrnoException) => {
    listing.unreadableDirectories.push(createErrorEntry(location.segments.join("/"), error));
    return [];
  });
}

async function* visitDirectory(
  walk: Walk,
  location: Location,
  parent?: DirectoryListing,
): AsyncGenerator<DirectoryListing> {
  const listing = {
    rootPath: walk.rootPath,
    segments: location.segments,
    parent,
    files: new Map(),
    unreadableDirectories: [],
  };
  const subdirectories = await (parent ? readSubdirectory : readDirectory)(walk, listing, location);
  yield listing;
  for (const subdirectory of subdirectories) yield* visitDirectory(walk, subdirectory, listing);
}

/** Lists directories depth first, and opens no file. Throws only when the root can't be read. */
export async function* walkLibrary(rootPath: string, rules: WalkRules): AsyncGenerator<DirectoryListing> {
  const realRootPath = await realpath(rootPath);
  yield* visitDirectory(
    { rootPath, realRootPath, rules, visitedPaths: new Set() },
    { segments: [], realPath: realRootPath },
  );
}
