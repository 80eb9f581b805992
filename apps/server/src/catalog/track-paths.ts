import { ne, notLike, or } from "drizzle-orm";
import { mediaFiles } from "./schema";

// A cue sheet makes several tracks of one file, and the catalog has a row of `media_files` for each. The first has the
// file's own path. The others add a suffix that no real path has, such as "Night Set.flac//2", so that each is matched,
// moved and marked missing as a file is.

export const TRACK_PATH_SEPARATOR = "//";

/** `trackIndex` counts the file's tracks from 0. */
export function createTrackPath(filePath: string, trackIndex: number): string {
  return trackIndex === 0 ? filePath : `${filePath}${TRACK_PATH_SEPARATOR}${trackIndex + 1}`;
}

/** The path of the file that holds the track at `relativePath`. Any other path is returned as it is. */
export function removeTrackSuffix(relativePath: string): string {
  const index = relativePath.indexOf(TRACK_PATH_SEPARATOR);
  return index < 0 ? relativePath : relativePath.slice(0, index);
}

/** A file with a cue sheet is listed once, and its other tracks only if something is wrong with them. */
export const isListedFile = or(
  ne(mediaFiles.status, "indexed"),
  notLike(mediaFiles.relativePath, `%${TRACK_PATH_SEPARATOR}%`),
);
