import { getAbsolutePath } from "../catalog/media-files";
import type { MediaFileRow } from "../catalog/schema";
import { createFileUnavailableError } from "../http/errors";
import { stat } from "../storage/media-file-system";
import { createDigest } from "../utilities/digest";
import type { PreparedFile } from "./schema";

/** From the disk, not the catalog: a transfer that continued across an unscanned edit would mix two contents. */
export async function readDiskState(
  file: MediaFileRow,
): Promise<{ sizeBytes: number; diskRevision: string }> {
  const { size, mtimeMs } = await stat(getAbsolutePath(file)).catch((error: unknown) => {
    throw createFileUnavailableError(error);
  });
  return { sizeBytes: size, diskRevision: `${size}-${mtimeMs}` };
}

/** A `media` file that is sent as it is. */
export async function describeOriginal(
  itemId: string,
  file: MediaFileRow,
  contentType: string,
): Promise<PreparedFile> {
  const { sizeBytes, diskRevision } = await readDiskState(file);
  const name = `${createDigest(`${file.id}-${diskRevision}`)}.${file.container}`;
  return { role: "media", itemId, name, sizeBytes, contentType, original: { fileId: file.id, diskRevision } };
}
