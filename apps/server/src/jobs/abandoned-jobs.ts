import { sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { LATEST_PLAUSIBLE_TIME } from "./clock-changes";
import { workerHeartbeats } from "./schema";

export const HEARTBEAT_INTERVAL_MS = 3_000;
const RECENT_TIMES = sql`now() - interval '15 seconds' and ${LATEST_PLAUSIBLE_TIME}`;

/** Writes only while the pool holds a job, so that an idle server lets its disks sleep. */
export async function recordHeartbeat(database: Database, poolId: string): Promise<void> {
  await database.execute(sql`
    insert into ${workerHeartbeats} (pool_id, seen_at)
    select ${poolId}::text, now() where exists (select from graphile_worker.jobs where locked_by = ${poolId})
    on conflict (pool_id) do update set seen_at = now()`);
}

/** graphile-worker would keep the jobs of a killed process locked for four hours. */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await database.execute(sql`delete from ${workerHeartbeats} where seen_at not between ${RECENT_TIMES}`);
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at not between ${RECENT_TIMES} and locked_by not in (select pool_id from ${workerHeartbeats})
    having count(*) > 0`);
}
