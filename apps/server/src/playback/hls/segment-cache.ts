import { existsSync } from "node:fs";
import { rm } from "node:fs/promises";
import path from "node:path";
import { writeFileAtomically } from "../../formats/atomic-write";
import { HttpError } from "../../http/errors";

/** Segment files of all streams. Past its size limit, the least recently used ones are deleted. */
export class SegmentCache {
  /** In order of last use. */
  private readonly sizesByPath = new Map<string, number>();
  private totalBytes = 0;

  constructor(
    private readonly directory: string,
    private readonly maximumBytes: number,
  ) {}

  /** The segment's file, unless it was never made, was evicted or was deleted by someone else. */
  findSegment(streamId: string, index: number): string | undefined {
    const filePath = this.getPath(streamId, index);
    const size = this.sizesByPath.get(filePath);
    if (size === undefined || !existsSync(filePath)) return undefined;
    this.sizesByPath.delete(filePath);
    this.sizesByPath.set(filePath, size);
    return filePath;
  }

  async addSegment(streamId: string, index: number, chunks: Buffer[]): Promise<void> {
    const size = chunks.reduce((total, chunk) => total + chunk.length, 0);
    if (size > this.maximumBytes) {
      throw new HttpError(
        507,
        "stream_cache_full",
        "This video needs a larger stream cache (STREAM_CACHE_MEGABYTES) on the server",
      );
    }
    const filePath = this.getPath(streamId, index);
    await this.removeFiles([filePath]);
    for (const oldestPath of this.sizesByPath.keys()) {
      if (this.totalBytes + size <= this.maximumBytes) break;
      await this.removeFiles([oldestPath]);
    }

    // A stopped run and its successor can write the same segment at once.
    await writeFileAtomically(filePath, Buffer.concat(chunks));
    this.totalBytes += size - (this.sizesByPath.get(filePath) ?? 0);
    this.sizesByPath.set(filePath, size);
  }

  async removeStream(streamId: string): Promise<void> {
    const prefix = path.join(this.directory, `${streamId}_`);
    await this.removeFiles([...this.sizesByPath.keys()].filter((filePath) => filePath.startsWith(prefix)));
  }

  /** Also deletes what a killed server left behind. */
  async clear(): Promise<void> {
    this.sizesByPath.clear();
    this.totalBytes = 0;
    await rm(this.directory, { recursive: true, force: true });
  }

  private getPath(streamId: string, index: number): string {
    return path.join(this.directory, `${streamId}_${index}.mp4`);
  }

  private async removeFiles(filePaths: string[]): Promise<void> {
    for (const filePath of filePaths) {
      this.totalBytes -= this.sizesByPath.get(filePath) ?? 0;
      this.sizesByPath.delete(filePath);
    }
    await Promise.all(filePaths.map((filePath) => rm(filePath, { force: true })));
  }
}
