import { join } from "node:path";
import { writeFileAtomically } from "../formats/atomic-write";

/** Holds every rendition of one artwork, and may be deleted at any time. */
export function getCacheDirectory(dataDirectory: string, artworkId: string): string {
  return join(dataDirectory, "cache", "artwork", artworkId.slice(0, 2), artworkId);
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
