import type { ArtworkSource } from "../../catalog/artwork-source";
import { readAudio, type AudioDescription } from "../../formats/audio";
import { readAudioCover } from "../../formats/audio-parser";
import type { FileEntry } from "../directory-contents";
import { parseDiscDirectory } from "../naming/names";
import { parseTrackName } from "../naming/tracks";
import type { UnitReader } from "../unit-reader";
import { getFileName, type ScanUnit } from "../works";

export const AUDIO_EXTENSIONS =
  "mp3 flac m4a m4b aac ogg oga opus wav aiff aif aifc wma ape wv mka mpc dsf caf".split(" ");

/** Pictures make up most of a tag's bytes, so only the first few files of an album or book are searched for one. */
const COVER_SEARCH_FILE_COUNT = 3;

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

/** Leaves out the unreadable files. */
export async function readAudioFiles(
  unit: ScanUnit,
  reader: UnitReader,
  purpose: "music" | "audiobook",
): Promise<AudioFile[]> {
  const files: AudioFile[] = [];
  for (const entry of unit.files) {
    const description = await reader.readMedia(entry, (path) => readAudio(path, entry.sizeBytes, purpose));
    const fileName = getFileName(unit, entry);
    if (description) files.push({ ...description, entry, fileName, name: parseTrackName(fileName) });
  }
  return files;
}

export async function findEmbeddedCover(
  files: AudioFile[],
  reader: UnitReader,
): Promise<ArtworkSource | undefined> {
  for (const { entry } of files.slice(0, COVER_SEARCH_FILE_COUNT)) {
    // A file that only ffprobe can describe has no picture that the tag reader could serve.
    const cover = await readAudioCover(reader.getPath(entry), entry.sizeBytes).catch(() => undefined);
    if (cover?.length) return reader.createArtwork(entry, { type: "audio-cover" });
  }
  return undefined;
}
