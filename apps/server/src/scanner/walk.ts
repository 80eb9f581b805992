import type { Dirent } from "node:fs";
import { join, sep } from "node:path";
import { realpath, stat } from "../storage/media-file-system";
import {
  createErrorEntry,
  readDirectoryContents,
  type DirectoryContents,
  type FileEntry,
} from "./directory-contents";
import { getExtension } from "./naming/names";

export interface DirectoryListing {
  rootPath: string;
  /** The directory's path below the root; empty for the root. */
  segments: string[];
  parent: DirectoryListing | undefined;
  /** Of the directories that get listings of their own. */
  subdirectoryNames?: string[];
  /** By path relative to this directory. Includes the files of merged directories. */
  files: Map<string, FileEntry>;
  unreadableDirectories: FileEntry[];
  /** What `WalkRules` leave out, relative to the root. */
  otherFilePaths: string[];
  skippedDirectoryPaths: string[];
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

/** Sibling directories that are read at once. Waiting for each in turn costs more than reading it, above all on a NAS. */
const READ_AHEAD_DIRECTORY_COUNT = 8;
const BROKEN_LINK_CODES = new Set<string | undefined>(["ENOENT", "ENOTDIR", "ELOOP"]);

function isWithin(path: string, directory: string): boolean {
  return path === directory || path.startsWith(directory === sep ? sep : directory + sep);
}

/** The real path of a subdirectory that hasn't been or won't be reached by another way; this ends link loops. */
async function resolveDirectory(walk: Walk, parent: Location, entry: Dirent): Promise<string | undefined> {
  let path = join(parent.realPath, entry.name);
  if (entry.isSymbolicLink()) {
    path = await realpath(path).catch((error: NodeJS.ErrnoException) => {
      if (BROKEN_LINK_CODES.has(error.code)) return "";
      throw error;
    });
    const isDirectory = path !== "" && (await stat(path)).isDirectory();
    if (!isDirectory || isWithin(path, walk.realRootPath) || isWithin(walk.realRootPath, path))
      return undefined;
  }
  if (isWithin(path, walk.realRootPath)) return path;
  if (walk.visitedPaths.has(path)) return undefined;
  walk.visitedPaths.add(path);
  return path;
}

/** Never rejects, so that a result can wait for its turn. */
function readContents(
  walk: Walk,
  { segments }: Location,
): Promise<DirectoryContents | NodeJS.ErrnoException> {
  return readDirectoryContents(walk.rootPath, segments, walk.rules.extensions).catch((error: Error) => error);
}

/** Adds `contents` to `listing`, and returns the subdirectories that get listings of their own. */
async function addContents(
  walk: Walk,
  listing: DirectoryListing,
  location: Location,
  contents: DirectoryContents | NodeJS.ErrnoException,
): Promise<Location[]> {
  if (contents instanceof Error) {
    listing.unreadableDirectories.push(createErrorEntry(location.segments.join("/"), contents));
    return [];
  }

  const subdirectories: Location[] = [];
  for (const entry of contents.directoriesAndLinks) {
    const realPath = await resolveDirectory(walk, location, entry).catch((error: NodeJS.ErrnoException) => {
      // A link whose target doesn't answer may lead to a directory, unless it has a media file's name.
      const path = [...location.segments, entry.name].join("/");
      if (!walk.rules.extensions.has(getExtension(path)))
        listing.unreadableDirectories.push(createErrorEntry(path, error));
      return undefined;
    });
    if (realPath === undefined) continue;
    const child = { segments: [...location.segments, entry.name], realPath };
    const parentName = location.segments.at(-1) ?? "";
    const treatment = walk.rules.classifyDirectory?.(entry.name, child.segments.length, parentName);
    if (treatment === "merge")
      subdirectories.push(...(await addContents(walk, listing, child, await readContents(walk, child))));
    else if (treatment === "skip") listing.skippedDirectoryPaths.push(child.segments.join("/"));
    else subdirectories.push(child);
  }

  listing.otherFilePaths = listing.otherFilePaths.concat(contents.otherFilePaths);
  const listingPrefixLength = listing.segments.reduce((length, segment) => length + segment.length + 1, 0);
  for (const file of contents.files) listing.files.set(file.path.slice(listingPrefixLength), file);
  return subdirectories;
}

async function* visitDirectory(
  walk: Walk,
  location: Location,
  contents: DirectoryContents | NodeJS.ErrnoException,
  parent?: DirectoryListing,
): AsyncGenerator<DirectoryListing> {
  const { rootPath } = walk;
  const listing: DirectoryListing = {
    rootPath,
    segments: location.segments,
    parent,
    files: new Map(),
    unreadableDirectories: [],
    otherFilePaths: [],
    skippedDirectoryPaths: [],
  };
  const subdirectories = await addContents(walk, listing, location, contents);
  listing.subdirectoryNames = subdirectories.map(({ segments }) => segments.at(-1) ?? "");
  yield listing;
  for (let start = 0; start < subdirectories.length; start += READ_AHEAD_DIRECTORY_COUNT) {
    const reads = subdirectories
      .slice(start, start + READ_AHEAD_DIRECTORY_COUNT)
      .map((subdirectory) => ({ subdirectory, result: readContents(walk, subdirectory) }));
    for (const { subdirectory, result } of reads)
      yield* visitDirectory(walk, subdirectory, await result, listing);
  }
}

/** Lists directories depth first, and opens no file. Throws only when the root can't be read. */
export async function* walkLibrary(rootPath: string, rules: WalkRules): AsyncGenerator<DirectoryListing> {
  const realRootPath = await realpath(rootPath);
  yield* visitDirectory(
    { rootPath, realRootPath, rules, visitedPaths: new Set() },
    { segments: [], realPath: realRootPath },
    await readDirectoryContents(rootPath, [], rules.extensions),
  );
}
