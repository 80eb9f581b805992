import { and, eq } from "drizzle-orm";
import { isLibraryActive } from "../catalog/libraries";
import { mediaFiles, type MediaFileRow } from "../catalog/schema";
import type { Database } from "../database/connection";
import { createNotFoundError } from "../http/errors";

const CHECK_INTERVAL_MS = 1000;

/** Undefined once the file's library is removed. */
export async function findActiveFile(database: Database, fileId: string): Promise<MediaFileRow | undefined> {
  const [file] = await database
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.id, fileId), isLibraryActive(mediaFiles.libraryId)));
  return file;
}

export interface BackgroundRead {
  fileId: string;
  abortSignal: AbortSignal;
  /** Default: the read is needed for as long as the file's library exists. */
  isNeeded?: () => Promise<boolean>;
}

/** For a read of a whole file. Its signal also fires when the library is removed or `isNeeded` gives false. */
export async function runWhileNeeded<Result>(
  database: Database,
  { fileId, abortSignal, isNeeded }: BackgroundRead,
  read: (abortSignal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const cancellation = new AbortController();
  const { signal } = cancellation;
  // `AbortSignal.any` would keep a reference in the long-lived `abortSignal` for every read.
  const forwardAbort = (): void => cancellation.abort(abortSignal.reason);
  abortSignal.throwIfAborted();
  abortSignal.addEventListener("abort", forwardAbort);
  async function cancelIfUnneeded(): Promise<void> {
    if (!(await findActiveFile(database, fileId)) || (await isNeeded?.()) === false)
      cancellation.abort(createNotFoundError("file"));
  }
  // The read continues while PostgreSQL is unavailable.
  const timer = setInterval(() => void cancelIfUnneeded().catch(() => undefined), CHECK_INTERVAL_MS);
  try {
    return await read(signal);
  } catch (error) {
    signal.throwIfAborted();
    throw error;
  } finally {
    clearInterval(timer);
    abortSignal.removeEventListener("abort", forwardAbort);
  }
}
