import type { Database } from "../database/connection";
import { enqueueJob, JOB_PRIORITY, type Job } from "../jobs/job";

/** Applies a lowered budget, and counts what processes wrote since their last trim and before they ended. */
export const trimCacheJob: Job<undefined> = {
  name: "trim_cache",
  formerName: "delete_unused_comics",
  schedule: "35 4 * * *",
  isBackground: true,
  run: ({ cache }) => cache.trim(),
};

export function queueCacheTrim(database: Database): Promise<void> {
  const { name } = trimCacheJob;
  return enqueueJob(database, trimCacheJob, undefined, {
    jobKey: name,
    queueName: name,
    priority: JOB_PRIORITY.low,
  });
}
