import type { Dirent } from "node:fs";
import type { AudioTags } from "../formats/audio";
import type { AudioExcerpt } from "../formats/media-streams";
import { readdir, stat } from "../storage/media-file-system";
import { VolumeTimeoutError } from "../storage/volume";
import { isIgnoreMarker, isSystemName } from "./naming/ignored";
import { getExtension } from "./naming/names";

export interface FileEntry {
  /** Relative to the library root, exactly as the file system spells it. */
  path: string;
  sizeBytes: number;
  modifiedAtMs: number;
  /** Why the file, or the directory at this path, can't be examined. */
  error?: string;
  /** For a track of a cue sheet; see `kinds/cue-tracks.ts`. Without `excerpt`, the track is the whole file. */
  cueTags?: AudioTags;
  excerpt?: AudioExcerpt;
}

/** The lists are in order of name. */
export interface DirectoryContents {
  files: FileEntry[];
  /** Of the files with any other extension, which aren't examined. */
  otherFilePaths: string[];
  directoriesAndLinks: Dirent[];
}

/** Bounds the calls that wait for the root's volume, which also serves streams. */
const STAT_BATCH_SIZE = 16;

export function createErrorEntry(path: string, error: NodeJS.ErrnoException): FileEntry {
  const message =
    error.code === "ENOENT"
      ? "The link is broken, or the name isn't valid UTF-8"
      : `It can't be read (${error.code})`;
  return { path, sizeBytes: 0, modifiedAtMs: 0, error: message };
}

function examineFile(rootPath: string, path: string): Promise<FileEntry | undefined> {
  return stat(`${rootPath}/${path}`).then(
    (stats) =>
      stats.isFile() ? { path, sizeBytes: stats.size, modifiedAtMs: Math.trunc(stats.mtimeMs) } : undefined,
    (error: NodeJS.ErrnoException) => {
      // It says nothing about the file, so the whole directory counts as unreadable.
      if (error instanceof VolumeTimeoutError) throw error;
      return createErrorEntry(path, error);
    },
  );
}

/** Of the directory at `segments` below `rootPath`. Only files with one of `extensions` are examined. */
export async function readDirectoryContents(
  rootPath: string,
  segments: string[],
  extensions: Set<string>,
): Promise<DirectoryContents> {
  const prefix = segments.map((segment) => `${segment}/`).join("");
  const allEntries = await readdir(`${rootPath}/${prefix}`);
  if (segments.length > 0 && allEntries.some(({ name }) => isIgnoreMarker(name)))
    return { files: [], otherFilePaths: [], directoriesAndLinks: [] };

  const entries = allEntries
    .filter(({ name }) => !isSystemName(name))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
  const [filePaths, otherFilePaths]: [string[], string[]] = [[], []];
  for (const entry of entries) {
    if (!entry.isDirectory())
      (extensions.has(getExtension(entry.name)) ? filePaths : otherFilePaths).push(prefix + entry.name);
  }
  const files: FileEntry[] = [];
  for (let start = 0; start < filePaths.length; start += STAT_BATCH_SIZE) {
    const paths = filePaths.slice(start, start + STAT_BATCH_SIZE);
    for (const file of await Promise.all(paths.map((path) => examineFile(rootPath, path)))) {
      if (file) files.push(file);
    }
  }
  return {
    files,
    otherFilePaths,
    directoriesAndLinks: entries.filter((entry) => entry.isDirectory() || entry.isSymbolicLink()),
  };
}
