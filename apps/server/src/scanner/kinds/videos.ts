import type { ArtworkSource } from "../../catalog/artwork-source";
import { UnreadableFileError } from "../../formats/limits";
import type { VideoStream } from "../../formats/media-streams";
import type { ChapterEntry } from "../../formats/metadata";
import { probeMedia, type ProbeResult } from "../../formats/probe";
import { createDigest } from "../../utilities/digest";
import type { NonEmptyArray } from "../../utilities/group-by";
import type { FileEntry } from "../directory-contents";
import { getStem } from "../naming/names";
import { isPartDirectory, type VersionName } from "../naming/parts";
import { ARTWORK_EXTENSIONS, listFiles } from "../sidecars";
import type { UnitReader } from "../unit-reader";
import type { DirectoryListing } from "../walk";
import { getFileName, type FileDraft, type ItemDraft, type ScanUnit } from "../works";
import { readSidecarSubtitles, SUBTITLE_EXTENSIONS } from "./video-subtitles";

const VIDEO_EXTENSIONS =
  "mkv mp4 m4v mov avi webm ts m2ts mts mpg mpeg wmv flv ogv ogm 3gp divx vob rmvb".split(" ");
export const VIDEO_LIBRARY_EXTENSIONS = new Set([
  ...VIDEO_EXTENSIONS,
  ...SUBTITLE_EXTENSIONS,
  ...ARTWORK_EXTENSIONS,
  "nfo",
]);
export const VIDEO_BATCH_SIZE = 8;

/** Past the logos and titles, and before anything that spoils the plot. */
const FRAME_POSITION = 0.2;

/** Includes the extras, and the videos of merged directories such as "CD1". */
export function listVideoNames(listing: DirectoryListing): string[] {
  return listFiles(listing, VIDEO_EXTENSIONS)
    .map(([name]) => name)
    .filter((name) => !name.includes("/") || isPartDirectory(name.slice(0, name.lastIndexOf("/"))));
}

export function listVersionEntries(listing: DirectoryListing, versions: VersionName[]): FileEntry[] {
  return versions.flatMap(({ files }) => files.flatMap(({ name }) => listing.files.get(name) ?? []));
}

/** The paths without extension by which a sidecar names one of `versions`: the common name of parts, then each part's. */
export function listSidecarStems(versions: VersionName[]): string[] {
  const stems = versions.flatMap(({ fileName, files }) => [
    getStem(fileName),
    ...files.map(({ name }) => name.replace(/\.[^.]*$/, "")),
  ]);
  return [...new Set(stems)];
}

interface ProbedFile extends ProbeResult {
  entry: FileEntry;
  video: VideoStream;
}

export interface Version {
  name: VersionName;
  /** The readable files, in timeline order. */
  files: NonEmptyArray<ProbedFile & { partNumber?: number; draft: FileDraft }>;
  /** Such as "Part 2 is missing". */
  missingPartsText: string | undefined;
}

export interface VideoDescription {
  /** These and the fields below are those of the best version. */
  fields: Pick<ItemDraft, "format" | "durationMs" | "width" | "height">;
  chapters: ChapterEntry[];
  embeddedCover: ArtworkSource | undefined;
  frame: ArtworkSource | undefined;
}

async function probeVideo(entry: FileEntry, path: string, isPart: boolean): Promise<ProbedFile> {
  const probe = await probeMedia(path);
  const { video } = probe.properties.streams;
  if (!video || video.width === 0) throw new UnreadableFileError("The file holds no video");
  if (isPart && !probe.properties.durationMs)
    throw new UnreadableFileError("The file states no duration, so it can't be joined with the other parts");
  return { ...probe, entry, video };
}

function describeMissingParts(partCount: number, presentNumbers: number[]): string | undefined {
  const numbers = Array.from({ length: partCount }, (_, index) => index + 1).filter(
    (partNumber) => !presentNumbers.includes(partNumber),
  );
  if (numbers.length === 0) return undefined;
  return numbers.length === 1 ? `Part ${numbers[0]} is missing` : `Parts ${numbers.join(", ")} are missing`;
}

async function readVersion(
  unit: ScanUnit,
  unitVersions: VersionName[],
  name: VersionName,
  reader: UnitReader,
): Promise<Version | undefined> {
  const isInParts = name.partCount > 1;
  const partGroup = isInParts
    ? createDigest(JSON.stringify([unit.rootPath, unit.segments, name.files[0].name]))
    : undefined;
  const files: Version["files"][number][] = [];
  let startMs = 0;
  for (const file of name.files) {
    const entry = unit.files.find((candidate) => getFileName(unit, candidate) === file.name);
    const probed = entry && (await reader.readMedia(entry, (path) => probeVideo(entry, path, isInParts)));
    if (!probed) continue;
    const { streams, durationMs } = probed.properties;
    const subtitles = [
      ...streams.subtitles,
      ...(await readSidecarSubtitles(unit, unitVersions, name, file, reader)),
    ];
    const draft = { ...probed.properties, entry, streams: { ...streams, subtitles }, partGroup, startMs };
    files.push({ ...probed, partNumber: file.partNumber, draft });
    startMs += durationMs ?? 0;
  }
  const [firstFile, ...laterFiles] = files;
  const presentNumbers = files.map(({ partNumber = 1 }) => partNumber);
  const missingPartsText = describeMissingParts(name.partCount, presentNumbers);
  return firstFile && { name, files: [firstFile, ...laterFiles], missingPartsText };
}

/** Probes the unit's files, which form the versions `names`. Leaves out a version without a readable file. */
export async function readVersions(
  unit: ScanUnit,
  names: VersionName[],
  reader: UnitReader,
): Promise<Version[]> {
  const versions: Version[] = [];
  for (const name of names) {
    const version = await readVersion(unit, names, name, reader);
    if (version) versions.push(version);
  }
  return versions;
}

/** The label of an incomplete version says so, since a viewer would otherwise notice only at the gap. */
export function createFileDrafts({ files, missingPartsText }: Version, label?: string): FileDraft[] {
  const versionLabel = [label, missingPartsText].filter(Boolean).join(" · ");
  return files.map(({ draft }) => ({
    ...draft,
    versionLabel,
    hasMissingPart: missingPartsText !== undefined,
  }));
}

function listChapters({ files }: Version): ChapterEntry[] {
  if (files.every(({ chapters }) => chapters.length === 0)) return [];
  return files.flatMap(({ chapters, partNumber, draft: { startMs = 0 } }) =>
    chapters.length === 0
      ? { title: `Part ${partNumber}`, startMs }
      : chapters.map((chapter) => ({ ...chapter, startMs: startMs + (chapter.startMs ?? 0) })),
  );
}

/** Complete versions first, then the widest. */
function compareVersions(first: Version, second: Version): number {
  return (
    Number(Boolean(first.missingPartsText)) - Number(Boolean(second.missingPartsText)) ||
    second.files[0].video.width - first.files[0].video.width
  );
}

export function describeVideo(versions: NonEmptyArray<Version>, reader: UnitReader): VideoDescription {
  const [best = versions[0]] = versions.toSorted(compareVersions);
  const [{ entry, video, properties, coverStreamIndex }] = best.files;
  const durationMs =
    properties.durationMs && best.files.reduce((totalMs, { draft }) => totalMs + (draft.durationMs ?? 0), 0);
  const timeMs = Math.round((properties.durationMs ?? 0) * FRAME_POSITION);
  return {
    fields: { format: "video", durationMs, width: video.width, height: video.height },
    chapters: listChapters(best),
    embeddedCover:
      coverStreamIndex === undefined
        ? undefined
        : reader.createArtwork(entry, {
            type: "video-frame",
            streamIndex: coverStreamIndex,
            timeMs: 0,
            hdrFormat: null,
          }),
    frame: reader.createArtwork(entry, {
      type: "video-frame",
      streamIndex: video.index,
      timeMs,
      hdrFormat: video.hdrFormat,
      ...(video.stretchList && { stretchList: video.stretchList }),
      ...(video.hdrFormat === "dolby-vision" && { rendererVersion: 2 }),
    }),
  };
}
