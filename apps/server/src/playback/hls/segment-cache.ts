import { existsSync, rmSync } from "node:fs";
import { rm } from "node:fs/promises";
import path from "node:path";
import { LRUCache } from "lru-cache";
import { writeFileAtomically } from "../../formats/atomic-write";
import { HttpError } from "../../http/errors";

/** Segment files of all streams. Past its size limit, the least recently used ones are deleted. */
export class SegmentCache {
  private readonly sizesByPath: LRUCache<string, number>;

  constructor(
    private readonly directory: string,
    private readonly maximumBytes: number,
    /** Counts a segment toward the budget of all caches. */
    private readonly onWrite?: (sizeBytes: number) => void,
  ) {
    this.sizesByPath = new LRUCache({
      maxSize: maximumBytes,
      sizeCalculation: (size) => size,
      // Synchronous, so that the deletion can't remove a later copy of the same segment.
      disposeAfter: (_size, filePath, reason) => {
        if (reason === "evict") rmSync(filePath, { force: true });
      },
    });
  }

  /** The segment's file, unless it was never made, was evicted or was deleted by someone else. */
  findSegment(streamId: string, index: number): string | undefined {
    const filePath = this.getPath(streamId, index);
    return this.sizesByPath.get(filePath) !== undefined && existsSync(filePath) ? filePath : undefined;
  }

  async addSegment(streamId: string, index: number, chunks: Buffer[]): Promise<void> {
    const size = chunks.reduce((total, chunk) => total + chunk.length, 0);
    if (size > this.maximumBytes) {
      throw new HttpError(
        507,
        "stream_cache_full",
        "This video needs a larger stream cache (STREAM_CACHE_MEGABYTES and CACHE_MEGABYTES) on the server",
      );
    }
    const filePath = this.getPath(streamId, index);
    // The first `set` frees disk space for the write. The second restores an entry that was evicted during it.
    this.sizesByPath.set(filePath, size);
    await writeFileAtomically(filePath, Buffer.concat(chunks));
    this.sizesByPath.set(filePath, size);
    this.onWrite?.(size);
  }

  async removeStream(streamId: string): Promise<void> {
    const prefix = path.join(this.directory, `${streamId}_`);
    const filePaths = [...this.sizesByPath.keys()].filter((filePath) => filePath.startsWith(prefix));
    for (const filePath of filePaths) this.sizesByPath.delete(filePath);
    await Promise.all(filePaths.map((filePath) => rm(filePath, { force: true })));
  }

  /** Also deletes what a killed server left behind. */
  async clear(): Promise<void> {
    this.sizesByPath.clear();
    await rm(this.directory, { recursive: true, force: true });
  }

  private getPath(streamId: string, index: number): string {
    return path.join(this.directory, `${streamId}_${index}.mp4`);
  }
}
