import { sql } from "drizzle-orm";
import type { Database } from "../database/connection";

/** A larger difference is a wrong clock, and not the skew between two machines. */
const CLOCK_TOLERANCE_MS = 5 * 60_000;
export const LATEST_PLAUSIBLE_TIME = sql`(now() + ${CLOCK_TOLERANCE_MS} * interval '1 ms')`;

/** Returns a function that tells whether the system's clock has been set since this call. */
export function watchClock(): () => boolean {
  const getOffsetMs = (): number => Date.now() - performance.now();
  const initialOffsetMs = getOffsetMs();
  return () => Math.abs(getOffsetMs() - initialOffsetMs) > CLOCK_TOLERANCE_MS;
}

/** Makes the jobs and schedules due that were last written while the clock was ahead. */
export async function resetFutureJobs(database: Database): Promise<void> {
  await database.execute(sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    from graphile_worker.jobs where updated_at > ${LATEST_PLAUSIBLE_TIME} and locked_at is null
    having count(*) > 0`);
  // graphile-worker skips a schedule until its `last_execution` has passed, and has no function that resets it.
  await database.execute(sql`
    update graphile_worker._private_known_crontabs set last_execution = null
    where last_execution > ${LATEST_PLAUSIBLE_TIME}`);
}
