import { createTrackPath } from "../../catalog/track-paths";
import type { AudioDescription, AudioTags } from "../../formats/audio";
import { describeExcerpt } from "../../formats/audio-excerpt";
import { CUE_FRAMES_PER_SECOND } from "../../formats/cue-sheet";
import { UnreadableFileError } from "../../formats/limits";
import { VolumeTimeoutError } from "../../storage/volume";
import type { FileEntry } from "../directory-contents";
import { getStem, splitDiscNumber } from "../naming/names";
import type { ScanUnit } from "../works";
import { readCues, splitOffCueSheets, type FileCues } from "./cue-sheets";

function listTrackEntries(file: FileEntry, { album, tracks }: FileCues): FileEntry[] {
  const getStartSeconds = (index: number): number | undefined =>
    tracks[index] && tracks[index].startFrame / CUE_FRAMES_PER_SECOND;
  const discNumber = album.discNumber ?? splitDiscNumber(getStem(file.path)).discNumber;
  return tracks.map(({ title, artist = album.albumArtist, trackNumber }, index) => {
    const tags = { ...album, title, artist, trackNumber, discNumber };
    if (tracks.length === 1) return { ...file, cueTags: tags };
    // The first track includes its pregap, which may hold a hidden one.
    const excerpt = {
      startSeconds: (index > 0 && getStartSeconds(index)) || 0,
      endSeconds: getStartSeconds(index + 1),
    };
    return { ...file, path: createTrackPath(file.path, index), cueTags: tags, excerpt };
  });
}

/**
 * Replaces each file that a cue sheet describes with an entry for each of its tracks. The entries carry what the sheet
 * says, so that an edit changes the unit's fingerprint. Only the unreadable sheets stay among the sidecars.
 */
export async function expandCueTracks(unit: ScanUnit): Promise<ScanUnit> {
  const { sheets, otherSidecars } = splitOffCueSheets(unit.sidecars);
  if (sheets.length === 0) return unit;
  const unreadableSheets = new Set<FileEntry | undefined>();
  const cuesByPath = await readCues(unit, ({ sheet, error }) => {
    if (error instanceof VolumeTimeoutError) throw error;
    unreadableSheets.add(sheet);
  });
  const files = unit.files.flatMap((file) => {
    const cues = cuesByPath.get(file.path);
    return cues ? listTrackEntries(file, cues) : file;
  });
  const sheetEntries = Object.entries(unit.sidecars).filter(([, file]) => unreadableSheets.has(file));
  return { ...unit, files, sidecars: { ...otherSidecars, ...Object.fromEntries(sheetEntries) } };
}

function mergeTags(preferred: AudioTags, fallback: AudioTags): AudioTags {
  const hasValue = (value: unknown): boolean => (Array.isArray(value) ? value.length > 0 : Boolean(value));
  return {
    ...fallback,
    ...Object.fromEntries(Object.entries(preferred).filter(([, value]) => hasValue(value))),
  };
}

/** The track of `entry`, given the `description` of its whole file. A file of one track prefers its own tags. */
export function describeCueTrack(description: AudioDescription, entry: FileEntry): AudioDescription {
  const { cueTags, excerpt } = entry;
  const { properties, tags } = description;
  if (!cueTags) return description;
  if (!excerpt) return { ...description, tags: mergeTags(tags, cueTags) };

  const fileSeconds = (properties.durationMs ?? 0) / 1000;
  if (excerpt.startSeconds >= fileSeconds) {
    throw new UnreadableFileError(
      `The cue sheet starts track ${cueTags.trackNumber} at ${Math.round(excerpt.startSeconds)} s, but the file ends at ${Math.round(fileSeconds)} s`,
    );
  }
  const endSeconds = (excerpt.endSeconds ?? Infinity) < fileSeconds ? excerpt.endSeconds : undefined;
  return {
    properties: describeExcerpt(properties, { ...excerpt, endSeconds }),
    tags: mergeTags(cueTags, { ...tags, title: `Track ${cueTags.trackNumber}` }),
    chapters: [],
  };
}
