import { readdir, readFile, rm, stat, utimes } from "node:fs/promises";
import { join } from "node:path";
import pLimit from "p-limit";
import type { Logger } from "pino";
import { writeFileAtomically } from "./formats/atomic-write";

/**
 * The directories of `cache/`, each with the depth of its entries. An entry is evicted whole, so that a video's
 * seek previews go together with the file that marks them complete.
 */
const ENTRY_DEPTHS = { artwork: 3, comics: 1, streams: 1, videos: 1 };
/** A process trims after writing one share, to two shares below the budget. Two processes then stay within it. */
const TRIM_SHARE = 0.05;
/** An entry that was used this recently may be about to be opened. */
const MINIMUM_AGE_MS = 2000;
const UNFINISHED_NAME_PATTERN = /\.tmp$|^unpacking-/;
const CONCURRENT_CALL_COUNT = 8;

interface Entry {
  path: string;
  sizeBytes: number;
  lastUseTimeMs: number;
}

// Any file or directory of the cache can be absent, or vanish meanwhile.
async function listFinishedPaths(directory: string): Promise<string[]> {
  const names = await readdir(directory).catch(() => []);
  return names.filter((name) => !UNFINISHED_NAME_PATTERN.test(name)).map((name) => join(directory, name));
}

async function measureEntry(path: string): Promise<Entry> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats?.isDirectory()) return { path, sizeBytes: stats?.size ?? 0, lastUseTimeMs: stats?.atimeMs ?? 0 };
  // Listing a directory changes its access time, so only those of its files count.
  const entry = { path, sizeBytes: 0, lastUseTimeMs: stats.mtimeMs };
  for (const childPath of await listFinishedPaths(path)) {
    const child = await measureEntry(childPath);
    entry.sizeBytes += child.sizeBytes;
    entry.lastUseTimeMs = Math.max(entry.lastUseTimeMs, child.lastUseTimeMs);
  }
  return entry;
}

async function listEntries(directory: string, depth: number): Promise<Entry[]> {
  const limit = pLimit(CONCURRENT_CALL_COUNT);
  let paths = [directory];
  for (let level = 0; level < depth; level++) paths = (await limit.map(paths, listFinishedPaths)).flat();
  return limit.map(paths, measureEntry);
}

/**
 * Keeps `cache/` within one budget by evicting the least recently used entries. Its only state is the files' sizes
 * and access times, so it holds across restarts and processes.
 */
export class DiskCache {
  private writtenBytes = 0;
  private retryTimer: NodeJS.Timeout | undefined;
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly directory: string,
    private readonly maximumBytes: number,
    private readonly logger: Logger,
  ) {}

  getPath(name: keyof typeof ENTRY_DEPTHS, ...segments: string[]): string {
    return join(this.directory, name, ...segments);
  }

  /** False if the file isn't cached. Its modification time stays, as it is part of the ETag. */
  markUsed(path: string): Promise<boolean> {
    return stat(path)
      .then(({ mtime }) => utimes(path, new Date(), mtime))
      .then(
        () => true,
        () => false,
      );
  }

  /** Undefined if the file isn't cached. For a file that is never sent with an ETag. */
  async readFile(path: string): Promise<Buffer | undefined> {
    const bytes = await readFile(path).catch(() => undefined);
    if (bytes) utimes(path, new Date(), new Date()).catch(() => undefined);
    return bytes;
  }

  async writeFile(path: string, content: Uint8Array): Promise<void> {
    await writeFileAtomically(path, content);
    this.recordWrite(content.length);
  }

  /** For a file that was written other than by `writeFile`. */
  recordWrite(sizeBytes: number): void {
    this.writtenBytes += sizeBytes;
    if (this.writtenBytes >= this.maximumBytes * TRIM_SHARE) this.startTrim();
  }

  trim(): Promise<void> {
    return this.runExclusively(() => this.evictEntries());
  }

  private startTrim(): void {
    this.writtenBytes = 0;
    if (this.runExclusively.pendingCount > 0) return;
    this.trim().catch((error: unknown) => this.logger.warn({ err: error }, "Can't trim the cache"));
  }

  private async evictEntries(): Promise<void> {
    clearTimeout(this.retryTimer);
    const entryLists = Object.entries(ENTRY_DEPTHS).map(([name, depth]) =>
      listEntries(join(this.directory, name), depth),
    );
    const entries = (await Promise.all(entryLists)).flat();
    const totalBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    let excessBytes = totalBytes - this.maximumBytes * (1 - 2 * TRIM_SHARE);
    for (const entry of entries.sort((first, second) => first.lastUseTimeMs - second.lastUseTimeMs)) {
      if (excessBytes <= 0) return;
      if (Math.abs(Date.now() - entry.lastUseTimeMs) < MINIMUM_AGE_MS) continue;
      await rm(entry.path, { recursive: true, force: true });
      excessBytes -= entry.sizeBytes;
    }
    if (excessBytes > 0) this.retryTimer = setTimeout(() => this.startTrim(), MINIMUM_AGE_MS).unref();
  }
}
