import type { MediaFileRow } from "../../catalog/schema";
import { groupBy } from "../../utilities/group-by";

/** A device's duration differs slightly from the container's, and it may round `percent`. */
export const PERCENT_TOLERANCE = 1;
/** Errors of `percent` that are closer than this don't tell two versions apart. */
const PERCENT_RESOLUTION = 0.02;

export type TimelineFile = Pick<MediaFileRow, "id" | "partGroup" | "startMs" | "durationMs">;

export interface PlaybackEvidence {
  positionMs: number | null;
  percent: number;
  /** Absent from the records of earlier releases. */
  versionId?: string | null;
  /** The first file of the account's last playback session before the record's last write. */
  sessionFileId?: string;
}

export function calculateDurationMs(version: TimelineFile[]): number {
  return Math.max(...version.map(({ startMs, durationMs }) => startMs + (durationMs ?? 0)));
}

/** How far `percent` is from the share of `version` that `positionMs` is. 0 if the record has no position. */
export function calculatePercentError(
  { positionMs, percent }: PlaybackEvidence,
  version: TimelineFile[],
): number {
  const durationMs = calculateDurationMs(version);
  return positionMs && durationMs ? Math.abs((100 * positionMs) / durationMs - percent) : 0;
}

/**
 * The version that a progress record belongs to, and its file at the record's position. `files` are all of the item's,
 * with the default version's first, and the parts of each version in order.
 */
export function findPlayedFile<File extends TimelineFile>(
  evidence: PlaybackEvidence,
  files: File[],
): { file: File; version: File[] } | undefined {
  const versions = [...groupBy(files, ({ id, partGroup }) => partGroup ?? id).values()];
  const findVersionOfFile = (candidates: File[][], fileId: string | null | undefined): File[] | undefined =>
    candidates.find((version) => version.some(({ id }) => id === fileId));
  const getError = (version: File[]): number => calculatePercentError(evidence, version);
  const fittingVersions = versions.filter((version) => getError(version) <= PERCENT_TOLERANCE);
  const smallestError = Math.min(...fittingVersions.map(getError));
  const version =
    findVersionOfFile(versions, evidence.versionId) ??
    findVersionOfFile(fittingVersions.length > 0 ? fittingVersions : versions, evidence.sessionFileId) ??
    fittingVersions.find((candidate) => getError(candidate) <= smallestError + PERCENT_RESOLUTION) ??
    versions.find((candidate) => calculateDurationMs(candidate) >= (evidence.positionMs ?? 0)) ??
    versions[0];
  // A missing part keeps its `startMs`, which the next part may have since taken. The first in `files` wins.
  const file = version
    ?.toSorted((first, second) => second.startMs - first.startMs)
    .find(({ startMs }) => startMs <= (evidence.positionMs ?? 0));
  return version && file && { file, version };
}
