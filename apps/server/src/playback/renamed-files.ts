import { setTimeout as sleep } from "node:timers/promises";
import { and, eq, inArray } from "drizzle-orm";
import { getAbsolutePath } from "../catalog/media-files";
import type { MediaFileRow } from "../catalog/schema";
import type { Database } from "../database/connection";
import { HttpError } from "../http/errors";
import { queueScan } from "../scanner/scan-jobs";
import { scans } from "../scanner/schema";
import { readdir } from "../storage/media-file-system";
import { findActiveFile } from "./background-reads";

/** Below the time after which players give up on a request. */
const SCAN_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 100;

function isAbsentFileError(error: unknown): boolean {
  return error instanceof HttpError && (error.cause as NodeJS.ErrnoException | undefined)?.code === "ENOENT";
}

/** Scans the library of `file`. True if the file has another path afterwards. */
async function waitForNewPath(database: Database, file: MediaFileRow): Promise<boolean> {
  // An absent mount, which no scan can resolve.
  if ((await readdir(file.rootPath).catch(() => [])).length === 0) return false;
  const scan = await queueScan(database, file.libraryId, "request");
  const isUnfinished = and(eq(scans.id, scan.id), inArray(scans.status, ["queued", "running"]));
  const deadlineMs = performance.now() + SCAN_TIMEOUT_MS;
  while ((await database.$count(scans, isUnfinished)) > 0 && performance.now() < deadlineMs)
    await sleep(POLL_INTERVAL_MS);
  const scannedFile = await findActiveFile(database, file.id);
  return scannedFile !== undefined && getAbsolutePath(scannedFile) !== getAbsolutePath(file);
}

/**
 * Calls `use` with the result of `load`. If the file is no longer at its path, a scan looks for it, and both are
 * called again. The watcher would find a rename only seconds later, and on a network mount not at all.
 */
export async function retryAfterRename<Loaded extends { file: MediaFileRow }, Result>(
  database: Database,
  load: () => Promise<Loaded>,
  use: (loaded: Loaded) => Promise<Result>,
): Promise<Result> {
  const loaded = await load();
  try {
    return await use(loaded);
  } catch (error) {
    if (!isAbsentFileError(error) || !(await waitForNewPath(database, loaded.file))) throw error;
    return use(await load());
  }
}
