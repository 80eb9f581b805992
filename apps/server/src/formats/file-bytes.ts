import { close, open, read } from "node:fs";
import { promisify } from "node:util";

// The callback API costs about half the CPU of FileHandle, which counts once per scanned file.
const openFile = promisify(open);
const readBytes = promisify(read);
const closeFile = promisify(close);

/** Concatenates up to `byteCount` bytes from each of `offsets`. */
export async function readFileRanges(path: string, offsets: number[], byteCount: number): Promise<Buffer> {
  const descriptor = await openFile(path, "r");
  try {
    const buffer = Buffer.allocUnsafe(offsets.length * byteCount);
    let length = 0;
    for (const offset of offsets) {
      length += (await readBytes(descriptor, buffer, length, byteCount, offset)).bytesRead;
    }
    return buffer.subarray(0, length);
  } finally {
    await closeFile(descriptor);
  }
}
