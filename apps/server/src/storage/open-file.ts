import { close, fstat, open, read, type Stats } from "node:fs";
import { Readable } from "node:stream";
import { promisify } from "node:util";
import { prepareSpawner } from "./programs/programs";
import type { Volume } from "./volume";
import { getVolume } from "./volumes";

// The callback API costs less CPU than FileHandle, which counts several times per scanned file.
const openDescriptor = promisify(open);
const statDescriptor = promisify(fstat);
const readDescriptor = promisify(read);
const closeDescriptor = promisify(close);

/** Node's default of 64 KiB costs several times the CPU per gigabyte of video. */
export const STREAM_CHUNK_BYTES = 512 * 1024;

type CallRunner = Pick<Volume, "runCall" | "queueCall">;

const DIRECT_CALL_RUNNER: CallRunner = {
  runCall: (call) => call(),
  queueCall: (call) => void call().catch(() => undefined),
};

export class OpenFile {
  private isClosed = false;
  private pendingCallCount = 0;

  constructor(
    private readonly descriptor: number,
    private readonly runner: CallRunner,
  ) {}

  readStats(): Promise<Stats> {
    return this.runCall(() => statDescriptor(this.descriptor));
  }

  /** Fills `target` from `position`, and returns the byte count, which is smaller at the file's end. */
  async readInto(target: Uint8Array, position: number): Promise<number> {
    const result = await this.runCall(() =>
      readDescriptor(this.descriptor, target, 0, target.length, position),
    );
    return result.bytesRead;
  }

  /** Fewer than `byteCount` bytes at the file's end. The result is a view of `target`, if that is given. */
  async readBytes(position: number, byteCount: number, target?: Buffer): Promise<Buffer> {
    const buffer = target?.subarray(0, byteCount) ?? Buffer.allocUnsafe(byteCount);
    let length = 0;
    // One call for all of a large range could exceed the volume's timeout on a slow link.
    while (length < byteCount) {
      const readCount = await this.readInto(
        buffer.subarray(length, length + STREAM_CHUNK_BYTES),
        position + length,
      );
      if (readCount === 0) break;
      length += readCount;
    }
    return buffer.subarray(0, length);
  }

  /** `end` is exclusive. The stream fails if the file ends before it, and doesn't close the file. */
  createReadStream(start: number, end: number): Readable {
    return Readable.from(this.readChunks(start, end), {
      objectMode: false,
      highWaterMark: STREAM_CHUNK_BYTES,
    });
  }

  /** As `createReadStream`. With `sharedBuffer`, each chunk overwrites the previous one. */
  async *readChunks(start: number, end: number, sharedBuffer?: Buffer): AsyncGenerator<Buffer, undefined> {
    for (let position = start; position < end; position += STREAM_CHUNK_BYTES) {
      const byteCount = Math.min(STREAM_CHUNK_BYTES, end - position);
      const chunk = await this.readBytes(position, byteCount, sharedBuffer);
      if (chunk.length < byteCount)
        throw new Error(`The file ends at byte ${position + chunk.length}, before ${end}`);
      yield chunk;
    }
  }

  /** Doesn't wait, since `close` can block too. It follows the pending calls, as the descriptor is reused. */
  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.closeIfIdle();
  }

  private closeIfIdle(): void {
    if (this.isClosed && this.pendingCallCount === 0)
      this.runner.queueCall(() => closeDescriptor(this.descriptor));
  }

  private async runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) throw new Error(`Descriptor ${this.descriptor} is closed`);
    this.pendingCallCount += 1;
    try {
      return await this.runner.runCall(call);
    } finally {
      this.pendingCallCount -= 1;
      this.closeIfIdle();
    }
  }
}

/** Every call goes through the volume of `path`. */
export async function openMediaFile(path: string): Promise<OpenFile> {
  prepareSpawner();
  const volume = getVolume(path);
  const descriptor = await volume.runCall(
    () => openDescriptor(path, "r"),
    (lateDescriptor) => new OpenFile(lateDescriptor, volume).close(),
  );
  return new OpenFile(descriptor, volume);
}

/** For a file of the server or of its data directory, which never waits for the threads that media occupies. */
export async function openLocalFile(path: string): Promise<OpenFile> {
  return new OpenFile(await openDescriptor(path, "r"), DIRECT_CALL_RUNNER);
}

export async function withMediaFile<Result>(
  path: string,
  use: (file: OpenFile) => Promise<Result>,
): Promise<Result> {
  const file = await openMediaFile(path);
  try {
    return await use(file);
  } finally {
    file.close();
  }
}
