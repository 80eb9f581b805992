import { join } from "node:path";
import { writeFileAtomically } from "../formats/atomic-write";
import { createSingleFlight } from "../utilities/single-flight";

/** Holds every rendition of one artwork, and may be deleted at any time. */
export function getCacheDirectory(dataDirectory: string, artworkId: string): string {
  return join(dataDirectory, "cache", "artwork", artworkId.slice(0, 2), artworkId);
}

const shareCreation = createSingleFlight<Buffer>();

/** Concurrent calls for one `path` share one `create`. A failed write, as on a full disk, still gives the bytes. */
export function createCachedFile(
  path: string,
  create: () => Promise<Buffer>,
  onWriteError: (error: unknown) => void,
): Promise<Buffer> {
  return shareCreation(path, async () => {
    const bytes = await create();
    await writeFileAtomically(path, bytes).catch(onWriteError);
    return bytes;
  });
}
