import { posix } from "node:path";
import type { SubtitleStream } from "../../formats/media-streams";
import { assertTextSubtitle } from "../../formats/subtitles/microdvd";
import { parseVobSubLanguages } from "../../formats/vobsub";
import type { FileEntry } from "../directory-contents";
import { getExtension, getStem } from "../naming/names";
import { parsePartName, type VersionName } from "../naming/parts";
import {
  FIRST_SIDECAR_INDEX,
  parseSubtitleName,
  SUBTITLE_CODECS,
  type SidecarTrack,
} from "../naming/subtitles";
import { findSidecar, foldName, listFiles } from "../sidecars";
import type { UnitReader } from "../unit-reader";
import type { DirectoryListing } from "../walk";
import { getFileName, type ScanUnit } from "../works";

export const SUBTITLE_EXTENSIONS = Object.keys(SUBTITLE_CODECS);
const SUBTITLE_DIRECTORY_PATTERN = /^(subs|subtitles)$/i;

export function isSubtitleDirectory(name: string, depth: number, parentName: string): boolean {
  return (
    (depth > 1 && SUBTITLE_DIRECTORY_PATTERN.test(name)) ||
    (depth > 2 && SUBTITLE_DIRECTORY_PATTERN.test(parentName))
  );
}

/** The names by which a subtitle can refer to one of `versions`, or to one of their parts. */
function listOwnerStems(versions: VersionName[]): Set<string> {
  const names = versions.flatMap(({ fileName, files }) => [fileName, ...files.map(({ name }) => name)]);
  return new Set(names.map((name) => foldName(getStem(name))));
}

/** The longest of `videoStems` that starts the subtitle's name, or that names its directory below "Subs". */
function findSubtitleOwner(subtitleName: string, videoStems: Set<string>): string | undefined {
  const parts = foldName(getStem(subtitleName)).split(".");
  const candidates = parts.map((_part, index) => parts.slice(0, parts.length - index).join("."));
  return [...candidates, foldName(subtitleName).split("/").at(-2) ?? ""].find((stem) => videoStems.has(stem));
}

/**
 * Returns a lookup of the subtitles of some versions. The directory's only work also gets those that name no video.
 * `allVersions` include the extras, so that no work gets their subtitles.
 */
export function indexSubtitles(
  listing: DirectoryListing,
  allVersions: VersionName[],
): (versions: VersionName[], isOnlyWork: boolean) => FileEntry[] {
  const videoStems = listOwnerStems(allVersions);
  const subtitlesByOwner = new Map<string | undefined, FileEntry[]>();
  for (const [name, file] of listFiles(listing, SUBTITLE_EXTENSIONS)) {
    const owner = findSubtitleOwner(name, videoStems);
    const isComplete = getExtension(name) !== "idx" || findSidecar(listing, [name.replace(/idx$/i, "sub")]);
    const isVobSubData = getExtension(name) === "sub" && findSidecar(listing, [name.replace(/sub$/i, "idx")]);
    if (file.sizeBytes > 0 && isComplete && !isVobSubData)
      subtitlesByOwner.set(owner, [...(subtitlesByOwner.get(owner) ?? []), file]);
  }
  return (versions, isOnlyWork) =>
    [...listOwnerStems(versions), ...(isOnlyWork ? [undefined] : [])].flatMap(
      (owner) => subtitlesByOwner.get(owner) ?? [],
    );
}

/** One track per file, except that a VobSub index has one per language. */
async function readSidecarTracks(
  file: FileEntry,
  stream: SidecarTrack,
  reader: UnitReader,
): Promise<SidecarTrack[]> {
  if (stream.codec === SUBTITLE_CODECS.sub)
    return (await reader.readSidecar(file, assertTextSubtitle)) ? [stream] : [];
  if (stream.codec !== SUBTITLE_CODECS.idx) return [stream];
  const languages =
    (await reader.readSidecar(file, (text) => Promise.resolve(parseVobSubLanguages(text)))) ?? [];
  // Tools write "en" by default, so a single track's file name is the better source.
  const namedLanguage = languages.length === 1 ? stream.language : null;
  return languages.map((language, sidecarStreamIndex) => ({
    ...stream,
    language: namedLanguage ?? language,
    sidecarStreamIndex,
  }));
}

/**
 * The sidecar subtitles of `videoFile`, a file of `version`. A subtitle that names no part covers the whole timeline,
 * so it belongs to part 1, after that part's own.
 */
export async function readSidecarSubtitles(
  unit: ScanUnit,
  unitVersions: VersionName[],
  version: VersionName,
  videoFile: VersionName["files"][number],
  reader: UnitReader,
): Promise<SubtitleStream[]> {
  const [unitStems, versionStems] = [listOwnerStems(unitVersions), listOwnerStems([version])];
  const subtitles = (unit.subtitles ?? []).flatMap((file) => {
    const name = getFileName(unit, file);
    const owner = findSubtitleOwner(name, unitStems);
    if (owner !== undefined && !versionStems.has(owner)) return [];
    const part = videoFile.partNumber === undefined ? undefined : parsePartName(name);
    const partNumber =
      part?.partNumber ?? version.files.find((other) => foldName(getStem(other.name)) === owner)?.partNumber;
    if ((partNumber ?? 1) !== (videoFile.partNumber ?? 1)) return [];
    const track = {
      ...parseSubtitleName(part?.baseName ?? name, getStem(version.fileName)),
      sidecarPath: posix.relative(`/${posix.dirname(videoFile.name)}`, `/${name}`),
    };
    return { file, track, sortKey: `${partNumber === undefined ? 1 : 0}${name}` };
  });
  const tracksByFile = await Promise.all(
    subtitles
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
      .map(({ file, track }) => readSidecarTracks(file, track, reader)),
  );
  return tracksByFile.flat().map((track, position) => ({ ...track, index: FIRST_SIDECAR_INDEX + position }));
}
