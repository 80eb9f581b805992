import { join } from "node:path";
import { artwork } from "../catalog/artwork-schema";
import type { ServerContext } from "../context";
import { writeFileAtomically } from "../formats/atomic-write";
import { openImage, readImage } from "../formats/image";
import { UnreadableFileError } from "../formats/limits";
import { createDigest } from "../utilities/digest";
import { queueArtworkAnalysis } from "./analysis-job";

/**
 * Keeps an uploaded or downloaded image in the data directory, and returns the ID to pass to `updateMetadataLayer`.
 * Throws `UnreadableFileError` for bytes that aren't a decodable image.
 */
export async function storeArtwork(
  { database, settings }: ServerContext,
  bytes: Uint8Array,
): Promise<string> {
  const { format } = await readImage(bytes);
  await (
    await openImage(bytes)
  )
    .resize(1, 1)
    .toBuffer()
    .catch((error: unknown) => {
      throw new UnreadableFileError("The image can't be decoded; use JPEG, PNG, WebP or AVIF", {
        cause: error,
      });
    });

  const id = createDigest(bytes);
  const path = `artwork/${id}.${format}`;
  await writeFileAtomically(join(settings.dataDirectory, path), bytes, { flush: true });
  const source = { type: "stored", path, sizeBytes: bytes.length, modifiedAtMs: 0 } as const;
  await database.insert(artwork).values({ id, source }).onConflictDoNothing();
  await queueArtworkAnalysis(database);
  return id;
}
