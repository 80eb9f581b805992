import type { MediaFileRow } from "./schema";

/** Changes when the file's content does, so it keys everything that is derived from the content. */
export function getFileRevision(file: MediaFileRow): string {
  return `${file.sizeBytes}-${file.modifiedAtMs}`;
}

/** The container timestamp that is position 0 for a player. Audio priming makes some containers start below 0. */
export function getTimelineOriginMs(file: MediaFileRow): number {
  return Math.max(0, file.streams?.startTimeMs ?? 0);
}
