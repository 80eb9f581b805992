import { readFileRanges } from "../formats/file-bytes";
import { createDigest } from "../utilities/digest";
import type { ScanUnit } from "./works";

/**
 * Stored with each file. Raise it when the scanner would describe the same files differently: scheduled scans
 * then read the files of a lower version again.
 */
export const SCANNER_VERSION = 2;
/** Every stored fingerprint includes it. Another value would make all files count as changed. */
const FINGERPRINT_FORMAT = 1;
const HASHED_RANGE_BYTES = 8192;

/** Covers the paths, sizes and modification times of the unit's files and sidecars. */
export function createFingerprint(unit: ScanUnit): string {
  return createDigest(JSON.stringify([FINGERPRINT_FORMAT, unit]));
}

/** Hashes the start and the middle of the file at `path`. Null if the file's size is no longer `sizeBytes`. */
export async function createContentHash(path: string, sizeBytes: number): Promise<string | null> {
  const offsets = [0, Math.floor(sizeBytes / 2)];
  const hashedByteCount = offsets.reduce(
    (sum, offset) => sum + Math.min(sizeBytes - offset, HASHED_RANGE_BYTES),
    0,
  );
  // The last range is one byte long exactly if the size is unchanged.
  const bytes = await readFileRanges(path, [...offsets, sizeBytes - 1], HASHED_RANGE_BYTES);
  return bytes.length === hashedByteCount + 1 ? `${sizeBytes}:${createDigest(bytes.subarray(0, -1))}` : null;
}
