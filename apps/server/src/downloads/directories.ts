import { statfs } from "node:fs/promises";
import { join } from "node:path";
import type { ServerContext } from "../context";
import { HttpError } from "../http/errors";

/** PostgreSQL is often on the same disk. */
const RESERVED_BYTES = 500 * 1024 ** 2;

/** Outside `cache/`, so its budget evicts none of them. */
export function getDownloadsDirectory({ settings }: ServerContext): string {
  return join(settings.dataDirectory, "downloads");
}

export function getPreparationDirectory(context: ServerContext, preparationId: string): string {
  return join(getDownloadsDirectory(context), preparationId);
}

export async function assertFreeSpace({ settings }: ServerContext, requiredBytes: number): Promise<void> {
  const { bavail, bsize } = await statfs(settings.dataDirectory);
  if (bavail * bsize < requiredBytes + RESERVED_BYTES)
    throw new HttpError(507, "disk_full", "The server's disk is full");
}
