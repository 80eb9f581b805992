import { sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";

/** Lower numbers run first. */
export const JOB_PRIORITY = { normal: 0, low: 10 } as const;

/** A job runs again after a failure or a crash, so `run` must be idempotent. */
export interface Job<Payload, Context = ServerContext> {
  /** In snake_case. The queue stores it with each waiting job. */
  name: string;
  /** The `name` in an earlier release, whose waiting jobs still run after an upgrade. */
  formerName?: string;
  /** A crontab time pattern, in UTC, for a job that also runs on a schedule without a payload. */
  schedule?: string;
  /** Runs in a pool of its own, so that it never keeps a scan waiting. Give it a `queueName`. */
  isBackground?: boolean;
  /** `abortSignal` fires when the process shuts down. */
  run: (context: Context, payload: Payload, abortSignal: AbortSignal) => Promise<void>;
}

export interface JobOptions {
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** Jobs of one queue run one at a time. */
  queueName?: string;
  priority?: number;
  runAt?: Date;
  maxAttempts?: number;
}

/** Given a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload, never>,
  payload: Payload,
  options: JobOptions = {},
): Promise<void> {
  await database.execute(sql`select graphile_worker.add_job(
    identifier => ${job.name},
    payload => ${JSON.stringify(payload ?? {})}::json,
    job_key => ${options.jobKey ?? null}::text,
    queue_name => ${options.queueName ?? null}::text,
    priority => ${options.priority ?? JOB_PRIORITY.normal}::int,
    run_at => ${options.runAt ?? null}::timestamptz,
    max_attempts => ${options.maxAttempts ?? 5}::int
  )`);
}
