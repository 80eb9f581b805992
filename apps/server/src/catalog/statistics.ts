import { sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { enqueueJob, type Job } from "../jobs/job";

const SIGNIFICANT_ROW_COUNT = 1000;

/** Autovacuum would do this within minutes, during which a newly scanned library would have slow query plans. */
export const updateStatisticsJob: Job<undefined> = {
  name: "update_statistics",
  async run({ database }) {
    const { rowCount } = await database.execute(sql`
      select from pg_class
      where oid = 'items'::regclass and (select count(*) from items) > greatest(reltuples * 1.2, ${SIGNIFICANT_ROW_COUNT})`);
    if (rowCount) await database.execute(sql`vacuum (analyze, skip_locked) items, media_files`);
  },
};

export function queueStatisticsUpdate(database: Database): Promise<void> {
  const { name } = updateStatisticsJob;
  return enqueueJob(database, updateStatisticsJob, undefined, { jobKey: name, queueName: name });
}
