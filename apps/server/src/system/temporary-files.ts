import { readdir, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Database } from "../database/connection";
import { RAR_DIRECTORY_PREFIX } from "../formats/archive";
import { enqueueJob, JOB_PRIORITY, type Job } from "../jobs/job";

/** Not `plugins`, whose files are the administrator's. */
const WRITTEN_DIRECTORY_NAMES = ["artwork", "backups", "cache"];
const TEMPORARY_NAME_PATTERN = /\.(tmp|partial)$|^unpacking-/;
/** No running process leaves a temporary file unchanged for this long. */
const ABANDONED_AGE_MS = 60 * 60_000;

async function deleteIfOlder(entryPath: string, cutoffMs: number): Promise<void> {
  const stats = await stat(entryPath).catch(() => undefined);
  if (stats && stats.mtimeMs < cutoffMs) await rm(entryPath, { recursive: true, force: true });
}

async function deleteBelow(directory: string, cutoffMs: number, abortSignal: AbortSignal): Promise<void> {
  abortSignal.throwIfAborted();
  // Any directory or file here can be absent, or vanish meanwhile.
  for (const entry of await readdir(directory, { withFileTypes: true }).catch(() => [])) {
    const entryPath = path.join(directory, entry.name);
    if (TEMPORARY_NAME_PATTERN.test(entry.name)) await deleteIfOlder(entryPath, cutoffMs);
    else if (entry.isDirectory()) await deleteBelow(entryPath, cutoffMs, abortSignal);
  }
}

/** Other servers share the system's temporary directory, so a recent entry may be in use, or another user's. */
async function deleteAbandonedRarDirectories(): Promise<void> {
  const names = (await readdir(tmpdir()).catch(() => [])).filter((name) =>
    name.startsWith(RAR_DIRECTORY_PREFIX),
  );
  const cutoffMs = Date.now() - ABANDONED_AGE_MS;
  await Promise.allSettled(names.map((name) => deleteIfOlder(path.join(tmpdir(), name), cutoffMs)));
}

/** Deletes what a killed process left half-written: at a start, all from before `cutoffMs`, and daily what is abandoned. */
export const deleteTemporaryFilesJob: Job<{ cutoffMs?: number }> = {
  name: "delete_temporary_files",
  schedule: "45 4 * * *",
  isBackground: true,
  async run({ settings }, { cutoffMs = Date.now() - ABANDONED_AGE_MS }, abortSignal) {
    await deleteAbandonedRarDirectories();
    for (const name of WRITTEN_DIRECTORY_NAMES)
      await deleteBelow(path.join(settings.dataDirectory, name), cutoffMs, abortSignal);
  },
};

export function queueTemporaryFileDeletion(database: Database): Promise<void> {
  const { name } = deleteTemporaryFilesJob;
  const options = { jobKey: name, queueName: name, priority: JOB_PRIORITY.low };
  return enqueueJob(database, deleteTemporaryFilesJob, { cutoffMs: Date.now() }, options);
}
