import type { Readable } from "node:stream";
import { RandomAccessReader } from "yauzl";
import type { OpenFile } from "../storage/open-file";

/** Gives yauzl an `OpenFile`, so that its reads go through the file's volume. The caller closes the file. */
export class ZipReader extends RandomAccessReader {
  constructor(private readonly file: OpenFile) {
    super();
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return this.file.createReadStream(start, end);
  }

  override read(
    buffer: Buffer,
    offset: number,
    length: number,
    position: number,
    callback: (error: Error | null, byteCount?: number) => void,
  ): void {
    this.file
      .readInto(buffer.subarray(offset, offset + length), position)
      .then((byteCount) => callback(null, byteCount), callback);
  }
}
