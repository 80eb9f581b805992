import { join, posix } from "node:path";
import { LRUCache } from "lru-cache";
import { parseCueSheet, type CueAlbum, type CueSheet, type CueTrack } from "../../formats/cue-sheet";
import { readWholeFile } from "../../formats/file-bytes";
import { LIMITS } from "../../formats/limits";
import { groupBy, type NonEmptyArray } from "../../utilities/group-by";
import type { FileEntry } from "../directory-contents";
import { getStem } from "../naming/names";
import { parseTrackName } from "../naming/tracks";
import { describeUnsupportedFile } from "../naming/unsupported";
import { findSidecar, foldName, listFiles, type Sidecars } from "../sidecars";
import type { ScanUnit } from "../works";
import type { DirectoryListing } from "../walk";

const ROLE_PREFIX = "cueSheet:";

/** Every scan needs a music library's sheets to list its tracks, and shouldn't wake a disk for that. */
const parsedSheets = new LRUCache<string, CueSheet>({
  maxSize: 200_000,
  sizeCalculation: ({ tracks }) => tracks.length,
});

/** What a sheet says about one audio file. */
export interface FileCues {
  album: CueAlbum;
  tracks: NonEmptyArray<CueTrack>;
}

export interface CueSheetFailure {
  sheet: FileEntry;
  error: unknown;
}

export function listCueSidecars(listing: DirectoryListing): Sidecars {
  return Object.fromEntries(listFiles(listing, ["cue"]).map(([name, file]) => [ROLE_PREFIX + name, file]));
}

/** For `ScanUnit.skippedPaths`. */
export function listSkippedBesideSheets(listing: DirectoryListing): string[] | undefined {
  const paths = listing.otherFilePaths.filter((path) => describeUnsupportedFile("music", path));
  return paths.length > 0 && listFiles(listing, ["cue"]).length > 0 ? paths : undefined;
}

/** For a file that shares its directory with other works, only the sheet that has its name. */
export function findCueSidecar(listing: DirectoryListing, fileName: string): Sidecars {
  return { [ROLE_PREFIX]: findSidecar(listing, [`${getStem(fileName)}.cue`, `${fileName}.cue`]) };
}

/** Splits `sidecars` into the cue sheets of `listCueSidecars` and the others. */
export function splitOffCueSheets(sidecars: Sidecars): { sheets: FileEntry[]; otherSidecars: Sidecars } {
  const entries = Object.entries(sidecars);
  return {
    sheets: entries.flatMap(([role, file]) => (role.startsWith(ROLE_PREFIX) && file) || []),
    otherSidecars: Object.fromEntries(entries.filter(([role]) => !role.startsWith(ROLE_PREFIX))),
  };
}

async function readCueSheet(rootPath: string, file: FileEntry, paths: string[]): Promise<CueSheet> {
  const path = join(rootPath, file.path);
  const cacheKey = `${path}\0${file.sizeBytes}\0${file.modifiedAtMs}`;
  const sheet =
    parsedSheets.get(cacheKey) ??
    parseCueSheet(await readWholeFile(path, "The cue sheet", LIMITS.documentBytes), paths);
  parsedSheets.set(cacheKey, sheet);
  return sheet;
}

/** Without the extension, as a sheet still names the WAV file that was compressed afterwards. */
function createStemKey(directory: string, fileName: string): string {
  return foldName(`${directory}/${getStem(fileName.replaceAll("\\", "/"))}`);
}

/** For a sheet of one FILE that was renamed: the file with the sheet's name, or the directory's only unnumbered one. */
function findRenamedFiles(sheet: FileEntry, neighbours: FileEntry[]): FileEntry[] {
  const sheetStems = [getStem(sheet.path), getStem(getStem(sheet.path))].map(foldName);
  const namesakes = neighbours.filter(({ path }) => sheetStems.includes(foldName(getStem(path))));
  if (namesakes.length > 0 || neighbours.length > 1) return namesakes;
  return neighbours.filter(({ path }) => parseTrackName(posix.basename(path)).trackNumber === undefined);
}

/** The cues of the unit's files, by path. If two sheets describe a file, the first by name applies. */
export async function readCues(
  { rootPath, files, sidecars, skippedPaths = [] }: ScanUnit,
  onFailure: (failure: CueSheetFailure) => void,
): Promise<Map<string, FileCues>> {
  const cuesByPath = new Map<string, FileCues>();
  const { sheets } = splitOffCueSheets(sidecars);
  if (sheets.length === 0) return cuesByPath;
  const filesByDirectory = groupBy(files, ({ path }) => posix.dirname(path));
  const filesByStem = groupBy(files, ({ path }) => createStemKey(posix.dirname(path), path));
  const skippedStems = new Set(skippedPaths.map((path) => createStemKey(posix.dirname(path), path)));

  for (const sheet of sheets) {
    const directory = posix.dirname(sheet.path);
    const neighbours = filesByDirectory.get(directory) ?? [];
    const paths = neighbours.map(({ path }) => path);
    const parsed = await readCueSheet(rootPath, sheet, paths).catch((error: unknown) =>
      onFailure({ sheet, error }),
    );
    if (!parsed) continue;
    const tracksByFileName = groupBy(parsed.tracks, ({ fileName }) => fileName);
    for (const [fileName, tracks] of tracksByFileName) {
      const stemKey = createStemKey(directory, fileName);
      const mayBeRenamed = tracksByFileName.size === 1 && !skippedStems.has(stemKey);
      const namedFiles =
        filesByStem.get(stemKey) ?? (mayBeRenamed ? findRenamedFiles(sheet, neighbours) : []);
      for (const { path } of namedFiles)
        if (!cuesByPath.has(path)) cuesByPath.set(path, { album: parsed.album, tracks });
    }
  }
  return cuesByPath;
}
