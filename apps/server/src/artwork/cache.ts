import type { ServerContext } from "../context";
import type { DiskCache } from "../disk-cache";
import { createSharedTasks } from "../utilities/shared-tasks";

/** Holds every rendition of one artwork, and may be deleted at any time. */
export function getCacheDirectory(cache: DiskCache, artworkId: string): string {
  return cache.getPath("artwork", artworkId.slice(0, 2), artworkId);
}

const shareCreation = createSharedTasks<Buffer>();

/**
 * Concurrent calls for one `path` share one `create`, whose signal fires once every caller's `abortSignal` has.
 * A failed write, as on a full disk, still gives the bytes.
 */
export async function readOrCreateCachedFile(
  { cache, logger }: ServerContext,
  path: string,
  abortSignal: AbortSignal,
  create: (abortSignal: AbortSignal) => Promise<Buffer>,
): Promise<Buffer> {
  return (
    (await cache.readFile(path)) ??
    shareCreation(path, abortSignal, async (sharedSignal) => {
      const bytes = await create(sharedSignal);
      await cache
        .writeFile(path, bytes)
        .catch((error: unknown) => logger.warn({ err: error }, "Can't cache artwork"));
      return bytes;
    })
  );
}
