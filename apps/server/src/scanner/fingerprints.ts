import { readFileRanges } from "../formats/file-bytes";
import { createDigest } from "../utilities/digest";
import type { ScanUnit } from "./works";

/**
 * Stored with each file. Raise it when the scanner would describe the same files differently: scheduled scans
 * then read the files of a lower version again.
 */
export const SCANNER_VERSION = 1;
/** Every stored fingerprint includes it. Another value would make all files count as changed. */
const FINGERPRINT_FORMAT = 1;
const HASHED_RANGE_BYTES = 8192;

/** Covers the paths, sizes and modification times of the unit's files and sidecars. */
export function createFingerprint(unit: ScanUnit): string {
  return createDigest(JSON.stringify([FINGERPRINT_FORMAT, unit]));
}

/** Reads only the start and the middle of the file at `path`. */
export async function createContentHash(path: string, sizeBytes: number): Promise<string> {
  const bytes = await readFileRanges(path, [0, Math.floor(sizeBytes / 2)], HASHED_RANGE_BYTES);
  return `${sizeBytes}:${createDigest(bytes)}`;
}
