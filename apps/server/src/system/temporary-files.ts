import { readdir, rm, stat } from "node:fs/promises";
import path from "node:path";
import type { Database } from "../database/connection";
import { enqueueJob, JOB_PRIORITY, type Job } from "../jobs/job";

/** Not `plugins`, whose files are the administrator's. */
const WRITTEN_DIRECTORY_NAMES = ["artwork", "backups", "cache"];
const TEMPORARY_NAME_PATTERN = /\.(tmp|partial)$|^unpacking-/;

async function deleteBelow(directory: string, cutoffMs: number, abortSignal: AbortSignal): Promise<void> {
  abortSignal.throwIfAborted();
  // Any directory or file here can be absent, or vanish meanwhile.
  for (const entry of await readdir(directory, { withFileTypes: true }).catch(() => [])) {
    const entryPath = path.join(directory, entry.name);
    if (TEMPORARY_NAME_PATTERN.test(entry.name)) {
      const stats = await stat(entryPath).catch(() => undefined);
      if (stats && stats.mtimeMs < cutoffMs) await rm(entryPath, { recursive: true, force: true });
    } else if (entry.isDirectory()) {
      await deleteBelow(entryPath, cutoffMs, abortSignal);
    }
  }
}

/** Deletes what a killed process left half-written before `cutoffMs`. */
export const deleteTemporaryFilesJob: Job<{ cutoffMs: number }> = {
  name: "delete_temporary_files",
  isBackground: true,
  async run({ settings }, { cutoffMs }, abortSignal) {
    for (const name of WRITTEN_DIRECTORY_NAMES)
      await deleteBelow(path.join(settings.dataDirectory, name), cutoffMs, abortSignal);
  },
};

export function queueTemporaryFileDeletion(database: Database): Promise<void> {
  const { name } = deleteTemporaryFilesJob;
  const options = { jobKey: name, queueName: name, priority: JOB_PRIORITY.low };
  return enqueueJob(database, deleteTemporaryFilesJob, { cutoffMs: Date.now() }, options);
}
