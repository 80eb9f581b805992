import { close, open, read } from "node:fs";
import { promisify } from "node:util";

// The callback API costs less CPU than FileHandle, which counts several times per scanned file.
const openFile = promisify(open);
const readBytes = promisify(read);
const closeFile = promisify(close);

/** Fills `target` from `position`, and returns the byte count, which is smaller at the file's end. */
export type ReadRange = (target: Uint8Array, position: number) => Promise<number>;

export async function withOpenFile<Result>(
  path: string,
  use: (readRange: ReadRange) => Promise<Result>,
): Promise<Result> {
  const descriptor = await openFile(path, "r");
  try {
    return await use(
      async (target, position) => (await readBytes(descriptor, target, 0, target.length, position)).bytesRead,
    );
  } finally {
    await closeFile(descriptor);
  }
}

/** Rejects with the system's error when the file can't be read now, as after its mount has vanished. */
export async function assertFileReadable(path: string): Promise<void> {
  await readFileRanges(path, [0], 1);
}

/** Concatenates up to `byteCount` bytes from each of `offsets`. */
export function readFileRanges(path: string, offsets: number[], byteCount: number): Promise<Buffer> {
  return withOpenFile(path, async (readRange) => {
    const buffer = Buffer.allocUnsafe(offsets.length * byteCount);
    let length = 0;
    for (const offset of offsets)
      length += await readRange(buffer.subarray(length, length + byteCount), offset);
    return buffer.subarray(0, length);
  });
}
