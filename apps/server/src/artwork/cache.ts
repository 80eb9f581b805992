import { randomUUID } from "node:crypto";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

/** Holds every rendition of one artwork, and may be deleted at any time. */
export function getCacheDirectory(dataDirectory: string, artworkId: string): string {
  return join(dataDirectory, "cache", "artwork", artworkId.slice(0, 2), artworkId);
}

/** A reader finds the whole file or none. */
export async function writeFileAtomically(
  path: string,
  bytes: Uint8Array,
  options?: { flush: boolean },
): Promise<void> {
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(temporaryPath, bytes, options);
    await rename(temporaryPath, path);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}

const pendingResults = new Map<string, Promise<Buffer>>();

/** Concurrent calls for one `path` share one `create`. A failed write, as on a full disk, still gives the bytes. */
export function createCachedFile(
  path: string,
  create: () => Promise<Buffer>,
  onWriteError: (error: unknown) => void,
): Promise<Buffer> {
  const pendingResult = pendingResults.get(path);
  if (pendingResult) return pendingResult;
  const result = create()
    .then(async (bytes) => {
      await writeFileAtomically(path, bytes).catch(onWriteError);
      return bytes;
    })
    .finally(() => pendingResults.delete(path));
  pendingResults.set(path, result);
  return result;
}
