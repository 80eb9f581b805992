import { hash } from "node:crypto";
import { groupBy } from "../utilities/group-by";
import type { FileEntry } from "./directory-contents";
import { createFingerprint } from "./fingerprints";
import type { BatchUnit } from "./schema";
import type { ScanUnit, Work } from "./works";

// A flat directory of 30,000 tracks is too large for one unit, and only the tags say which tracks form an album.
// Its new files are therefore read in slices, and each stores its `groupKey`. From then on, a group is a unit. Each file
// stores the fingerprint of the part of its group that was read with it, so a group that was split counts as changed.

export const MAXIMUM_UNIT_FILE_COUNT = 500;
export const MINIMUM_SLICE_FILE_COUNT = 100;
/** One path in this many starts a slice. */
const BOUNDARY_INTERVAL = 128;

/** The boundaries depend on the paths and not on their indexes, so that an added file changes only its own slice. */
function sliceFiles(files: FileEntry[]): FileEntry[][] {
  if (files.length <= MAXIMUM_UNIT_FILE_COUNT) return [files];
  const slices: FileEntry[][] = [];
  let start = 0;
  for (const [index, { path }] of files.entries()) {
    const isLongEnough = Math.min(index - start, files.length - index) >= MINIMUM_SLICE_FILE_COUNT;
    if (!isLongEnough || hash("sha256", path, "buffer").readUInt16BE() % BOUNDARY_INTERVAL !== 0) continue;
    slices.push(files.slice(start, index));
    start = index;
  }
  return [...slices, files.slice(start)];
}

/** One partial unit for each group of `unit`, or for each slice of a large group. Files without a key form a group. */
export function divideUnit(
  unit: ScanUnit,
  getGroupKey: (path: string) => string | null | undefined,
): BatchUnit[] {
  const { rootPath, segments, sidecars } = unit;
  const groups = groupBy(unit.files, ({ path }) => getGroupKey(path) ?? null);
  return [...groups.values()].flatMap(sliceFiles).map((files) => {
    const part = { rootPath, segments, files, sidecars, isPartial: true };
    return { ...part, digest: createFingerprint(part) };
  });
}

/** What each file of the partial `unit` stores once it was described as `works`, by path. */
export function describeGroups(
  unit: ScanUnit,
  works: Work[],
): Map<string, { fingerprint: string; groupKey: string | null }> {
  const groupKeys = new Map(
    works.flatMap(({ files }) => files.map((file) => [file.entry.path, file.groupKey])),
  );
  return new Map(
    divideUnit(unit, (path) => groupKeys.get(path)).flatMap(({ files, digest }) =>
      files.map(
        ({ path }) => [path, { fingerprint: digest, groupKey: groupKeys.get(path) ?? null }] as const,
      ),
    ),
  );
}
