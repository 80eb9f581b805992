import { withMediaFile } from "../storage/open-file";
import { enforceLimit } from "./limits";

/** Concatenates up to `byteCount` bytes from each of `offsets`. */
export function readFileRanges(path: string, offsets: number[], byteCount: number): Promise<Buffer> {
  return withMediaFile(path, async (file) => {
    const buffer = Buffer.allocUnsafe(offsets.length * byteCount);
    let length = 0;
    for (const offset of offsets)
      length += await file.readInto(buffer.subarray(length, length + byteCount), offset);
    return buffer.subarray(0, length);
  });
}

/** `subject` names the file in the error for one larger than `maximumBytes`. */
export function readWholeFile(path: string, subject: string, maximumBytes: number): Promise<Buffer> {
  return withMediaFile(path, async (file) => {
    const { size } = await file.readStats();
    enforceLimit(`${subject}'s size in bytes`, size, maximumBytes);
    return file.readBytes(0, size);
  });
}
