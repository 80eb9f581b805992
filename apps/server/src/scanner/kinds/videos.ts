import type { ArtworkSource } from "../../catalog/artwork-source";
import { UnreadableFileError } from "../../formats/limits";
import type { VideoStream } from "../../formats/media-streams";
import type { ChapterEntry } from "../../formats/metadata";
import { probeMedia, type ProbeResult } from "../../formats/probe";
import { assertTextSubtitle } from "../../formats/subtitles/microdvd";
import { parseVobSubLanguages } from "../../formats/vobsub";
import type { FileEntry } from "../directory-contents";
import { isExtraFile } from "../naming/ignored";
import { getExtension, getStem } from "../naming/names";
import {
  FIRST_SIDECAR_INDEX,
  parseSubtitleName,
  SUBTITLE_CODECS,
  type SidecarTrack,
} from "../naming/subtitles";
import { ARTWORK_EXTENSIONS, findSidecar, foldName, listFiles } from "../sidecars";
import type { UnitReader } from "../unit-reader";
import type { DirectoryListing } from "../walk";
import { getFileName, type FileDraft, type ItemDraft, type ScanUnit } from "../works";

const VIDEO_EXTENSIONS =
  "mkv mp4 m4v mov avi webm ts m2ts mts mpg mpeg wmv flv ogv ogm 3gp divx vob rmvb".split(" ");
const SUBTITLE_EXTENSIONS = Object.keys(SUBTITLE_CODECS);
export const VIDEO_LIBRARY_EXTENSIONS = new Set([
  ...VIDEO_EXTENSIONS,
  ...SUBTITLE_EXTENSIONS,
  ...ARTWORK_EXTENSIONS,
  "nfo",
]);
export const VIDEO_BATCH_SIZE = 8;

/** Past the logos and titles, and before anything that spoils the plot. */
const FRAME_POSITION = 0.2;
const SUBTITLE_DIRECTORY_PATTERN = /^(subs|subtitles)$/i;

export function isSubtitleDirectory(name: string, depth: number, parentName: string): boolean {
  return (
    (depth > 1 && SUBTITLE_DIRECTORY_PATTERN.test(name)) ||
    (depth > 2 && SUBTITLE_DIRECTORY_PATTERN.test(parentName))
  );
}

export function listVideos(listing: DirectoryListing): [name: string, file: FileEntry][] {
  return listFiles(listing, VIDEO_EXTENSIONS).filter(
    ([name]) => !name.includes("/") && !isExtraFile(getStem(name)),
  );
}

/** The longest of `videoStems` that starts the subtitle's name, or that names its directory below "Subs". */
function findSubtitleOwner(subtitleName: string, videoStems: Set<string>): string | undefined {
  const parts = foldName(getStem(subtitleName)).split(".");
  const candidates = parts.map((_part, index) => parts.slice(0, parts.length - index).join("."));
  return [...candidates, foldName(subtitleName).split("/").at(-2) ?? ""].find((stem) => videoStems.has(stem));
}

/** Returns a lookup of the subtitles of some videos. The directory's only work also gets those that name no video. */
export function indexSubtitles(
  listing: DirectoryListing,
): (videoNames: string[], isOnlyWork: boolean) => FileEntry[] {
  const videoStems = new Set(listFiles(listing, VIDEO_EXTENSIONS).map(([name]) => foldName(getStem(name))));
  const subtitlesByOwner = new Map<string | undefined, FileEntry[]>();
  for (const [name, file] of listFiles(listing, SUBTITLE_EXTENSIONS)) {
    const owner = findSubtitleOwner(name, videoStems);
    const isComplete = getExtension(name) !== "idx" || findSidecar(listing, [name.replace(/idx$/i, "sub")]);
    const isVobSubData = getExtension(name) === "sub" && findSidecar(listing, [name.replace(/sub$/i, "idx")]);
    if (file.sizeBytes > 0 && isComplete && !isVobSubData)
      subtitlesByOwner.set(owner, [...(subtitlesByOwner.get(owner) ?? []), file]);
  }
  return (videoNames, isOnlyWork) => {
    const owners = new Set([
      ...videoNames.map((name) => foldName(getStem(name))),
      ...(isOnlyWork ? [undefined] : []),
    ]);
    return [...owners].flatMap((owner) => subtitlesByOwner.get(owner) ?? []);
  };
}

interface Version extends ProbeResult {
  entry: FileEntry;
  video: VideoStream;
}

export interface VideoDescription {
  files: FileDraft[];
  /** These and the fields below are those of the best version. */
  fields: Pick<ItemDraft, "format" | "durationMs" | "width" | "height">;
  chapters: ChapterEntry[];
  embeddedCover: ArtworkSource | undefined;
  frame: ArtworkSource | undefined;
}

async function readVersion(entry: FileEntry, path: string): Promise<Version> {
  const probe = await probeMedia(path);
  const { video } = probe.properties.streams;
  if (!video || video.width === 0) throw new UnreadableFileError("The file holds no video");
  return { ...probe, entry, video };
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

async function createFileDraft(
  unit: ScanUnit,
  { entry, properties }: Version,
  reader: UnitReader,
): Promise<FileDraft> {
  const stem = getStem(entry.path);
  const videoStems = new Set(unit.files.map(({ path }) => foldName(getStem(path))));
  const tracksByFile = await Promise.all(
    (unit.subtitles ?? [])
      .map((file) => ({ file, name: getFileName(unit, file) }))
      .filter(({ name }) => (findSubtitleOwner(name, videoStems) ?? foldName(stem)) === foldName(stem))
      .sort((first, second) => (first.name < second.name ? -1 : 1))
      .map(({ file, name }) => readSidecarTracks(file, parseSubtitleName(name, stem), reader)),
  );
  const sidecarStreams = tracksByFile
    .flat()
    .map((track, position) => ({ ...track, index: FIRST_SIDECAR_INDEX + position }));
  const subtitles = [...properties.streams.subtitles, ...sidecarStreams];
  return { ...properties, entry, streams: { ...properties.streams, subtitles } };
}

/** Probes the unit's files, which are versions of one video. Undefined when none is readable. */
export async function readVersions(
  unit: ScanUnit,
  reader: UnitReader,
): Promise<VideoDescription | undefined> {
  const versions: Version[] = [];
  for (const entry of unit.files) {
    const version = await reader.readMedia(entry, (path) => readVersion(entry, path));
    if (version) versions.push(version);
  }
  const [best] = versions.toSorted((first, second) => second.video.width - first.video.width);
  if (!best) return undefined;

  const { entry, video, properties, coverStreamIndex } = best;
  const timeMs = Math.round((properties.durationMs ?? 0) * FRAME_POSITION);
  return {
    files: await Promise.all(versions.map((version) => createFileDraft(unit, version, reader))),
    fields: { format: "video", durationMs: properties.durationMs, width: video.width, height: video.height },
    chapters: best.chapters,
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
