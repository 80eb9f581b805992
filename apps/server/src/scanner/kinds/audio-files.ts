import type { ArtworkSource } from "../../catalog/artwork-source";
import { removeTrackSuffix } from "../../catalog/track-paths";
import { readAudio, type AudioDescription } from "../../formats/audio";
import { readAudioCover } from "../../formats/audio-parser";
import { createLegacyDecoder } from "../../formats/legacy-encodings";
import { groupBy } from "../../utilities/group-by";
import type { FileEntry } from "../directory-contents";
import { parseDiscDirectory } from "../naming/names";
import { parseTrackName } from "../naming/tracks";
import type { UnitReader } from "../unit-reader";
import { getFileName, type ScanUnit } from "../works";
import { describeCueTrack } from "./cue-tracks";

export const AUDIO_EXTENSIONS =
  "mp3 flac m4a m4b aac ogg oga opus wav aiff aif aifc wma ape wv mka mpc dsf dff caf".split(" ");

/** Pictures make up most of a tag's bytes, so only the first few files of an album or book are searched for one. */
const COVER_SEARCH_FILE_COUNT = 3;

const TEXT_TAG_NAMES = [
  "title",
  "artist",
  "albumTitle",
  "albumArtist",
  "overview",
  "narrator",
  "seriesTitle",
] as const;

export interface AudioFile extends AudioDescription {
  entry: FileEntry;
  /** Relative to the unit's directory. */
  fileName: string;
  name: ReturnType<typeof parseTrackName>;
}

export function isDiscDirectory(name: string, depth: number): boolean {
  // "Artist/Album (Disc 2)" is an album's own directory, whereas "Album/Disc 2" is part of one.
  return parseDiscDirectory(name) !== undefined && depth > (/^(cd|dis[ck])[\s._-]*\d/i.test(name) ? 1 : 2);
}

function listTexts({ tags, chapters }: AudioDescription): string[] {
  const tagTexts = TEXT_TAG_NAMES.flatMap((name) => tags[name] ?? []);
  return [...tagTexts, ...(tags.genres ?? []), ...chapters.map(({ title }) => title)];
}

/** ID3 declares Latin-1 for text in any legacy encoding. One album's files decide together, so that they agree. */
function decodeLegacyTags(descriptionsByPath: Map<string, AudioDescription>): void {
  for (const album of groupBy(descriptionsByPath, ([, { tags }]) => tags.albumTitle).values()) {
    const decode = createLegacyDecoder(
      album.flatMap(([, description]) => listTexts(description)),
      album.map(([path]) => path),
    );
    for (const [, { tags, chapters }] of album) {
      for (const name of TEXT_TAG_NAMES) tags[name] &&= decode(tags[name]);
      tags.genres &&= tags.genres.map(decode);
      for (const chapter of chapters) chapter.title = decode(chapter.title);
    }
  }
}

/** By path. A file that holds several tracks is read once, and its failure is recorded for each. */
async function readDescriptions(
  unit: ScanUnit,
  reader: UnitReader,
  purpose: "music" | "audiobook",
): Promise<Map<string, AudioDescription>> {
  const descriptionsByPath = new Map<string, AudioDescription>();
  // Each track without an album tag needs its own picture, and such tracks come in runs.
  let checksCover = false;
  for (const entry of unit.files) {
    const filePath = removeTrackSuffix(entry.path);
    if (descriptionsByPath.has(filePath)) continue;
    const description = await reader.readMedia(entry, (path) =>
      readAudio(path, entry.sizeBytes, purpose, { checksCover }),
    );
    if (description) descriptionsByPath.set(filePath, description);
    checksCover = purpose === "music" && !description?.tags.albumTitle;
  }
  decodeLegacyTags(descriptionsByPath);
  return descriptionsByPath;
}

/** Leaves out the unreadable files. */
export async function readAudioFiles(
  unit: ScanUnit,
  reader: UnitReader,
  purpose: "music" | "audiobook",
): Promise<AudioFile[]> {
  const descriptionsByPath = await readDescriptions(unit, reader, purpose);
  const files: AudioFile[] = [];
  for (const entry of unit.files) {
    const fileDescription = descriptionsByPath.get(removeTrackSuffix(entry.path));
    const description =
      fileDescription &&
      (await reader.readMedia(entry, () => Promise.resolve(describeCueTrack(fileDescription, entry))));
    const fileName = removeTrackSuffix(getFileName(unit, entry));
    if (description) files.push({ ...description, entry, fileName, name: parseTrackName(fileName) });
  }
  return files;
}

export async function findEmbeddedCover(
  files: AudioFile[],
  reader: UnitReader,
): Promise<ArtworkSource | undefined> {
  for (const { entry, hasCover } of files.slice(0, COVER_SEARCH_FILE_COUNT)) {
    // A file that only ffprobe can describe has no picture that the tag reader could serve.
    const hasPicture =
      hasCover ??
      (await readAudioCover(reader.getPath(entry), entry.sizeBytes).catch(() => undefined))?.length;
    if (hasPicture) return reader.createArtwork(entry, { type: "audio-cover" });
  }
  return undefined;
}
