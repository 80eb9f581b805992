import { readFileRanges } from "../formats/file-bytes";
import { createDigest } from "../utilities/digest";
import type { FileEntry } from "./directory-contents";
import type { ScanUnit } from "./works";

/** Raise this when the scanner would describe the same files differently, so that it reads them again. */
const SCANNER_VERSION = 1;
const HASHED_RANGE_BYTES = 8192;

export function createPathDigest(rootPath: string, file: FileEntry): string {
  return createDigest(`${rootPath}\0${file.path}`);
}

/** Covers the paths, sizes and modification times of the unit's files and sidecars. */
export function createUnitDigest(unit: ScanUnit): string {
  return createDigest(JSON.stringify([SCANNER_VERSION, unit]));
}

export function createFingerprint(pathDigest: string, unitDigest: string): string {
  return `${pathDigest}:${unitDigest}`;
}

export function getPathDigest(fingerprint: string): string {
  return fingerprint.slice(0, fingerprint.indexOf(":"));
}

/** Reads the start and the middle only. */
export async function createContentHash(path: string, sizeBytes: number): Promise<string> {
  const bytes = await readFileRanges(path, [0, Math.floor(sizeBytes / 2)], HASHED_RANGE_BYTES);
  return `${sizeBytes}:${createDigest(bytes)}`;
}
