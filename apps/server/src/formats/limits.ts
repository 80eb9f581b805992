const MEBIBYTE = 1024 * 1024;

/** Listed in docs/libraries.md. Each is above what real libraries hold. */
export const LIMITS = {
  archiveEntryCount: 20_000,
  archiveEntryBytes: 128 * MEBIBYTE,
  archiveExpandedBytes: 8192 * MEBIBYTE,
  audioTagBytes: 64 * MEBIBYTE,
  documentBytes: 8 * MEBIBYTE,
  xmlDepth: 100,
  xmlElementCount: 200_000,
  imagePixels: 268_000_000,
  imageBytes: 512 * MEBIBYTE,
  heicPixels: 64_000_000,
  heicBytes: 128 * MEBIBYTE,
  pdfBytes: 1024 * MEBIBYTE,
  chapterCount: 5000,
  stretchCount: 200,
  decodeTimeoutMs: 60_000,
} as const;

/** The file's content is the cause, and `message` says how. */
export class UnreadableFileError extends Error {}

export function enforceLimit(description: string, value: number, limit: number): void {
  if (value > limit) {
    throw new UnreadableFileError(`${description} is ${value}, above the limit of ${limit}`);
  }
}
