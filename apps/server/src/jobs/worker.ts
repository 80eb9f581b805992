import { EventEmitter, once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { parseCronItems, run, type Task, type TaskList, type WorkerEvents } from "graphile-worker";
import type { ServerContext } from "../context";
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, unlockAbandonedJobs } from "./abandoned-jobs";
import { resetFutureJobs, watchClock } from "./clock-changes";
import type { Job } from "./job";
import { createJobLogger } from "./job-logger";

const CONCURRENT_JOB_COUNT = 4;
const CONCURRENT_BACKGROUND_JOB_COUNT = 4;
const RESTART_DELAY_MS = 3_000;

export interface JobWorker {
  stop: () => Promise<void>;
}

function createTaskList<Context extends ServerContext>(
  context: Context,
  jobs: Job<never, Context>[],
): TaskList {
  const taskList: TaskList = {};
  for (const job of jobs) {
    // `enqueueJob` has type-checked the payload against this job.
    const task: Task = (payload, helpers) => job.run(context, payload as never, helpers.abortSignal);
    taskList[job.name] = task;
    if (job.formerName) taskList[job.formerName] = task;
  }
  return taskList;
}

interface Pool extends JobWorker {
  /** Resolves when the pool has failed to read or update the queue, or its schedules follow an outdated clock. */
  failure: Promise<unknown>;
}

async function startPool<Context extends ServerContext>(
  context: Context,
  jobs: Job<never, Context>[],
  concurrency: number,
): Promise<Pool> {
  const { database, logger } = context;
  const shutdown = new AbortController();
  const clockChange = new AbortController();
  const hasClockChanged = watchClock();
  let poolId = "";
  const events = new EventEmitter() as WorkerEvents;
  events.on("pool:create", ({ workerPool }) => (poolId = workerPool.id));
  const failure = new Promise((resolve) => {
    events.once("pool:fatalError", resolve);
    events.once("worker:getJob:error", resolve);
    clockChange.signal.addEventListener("abort", resolve);
  });
  const release = new Promise((resolve) => events.once("pool:release", resolve));
  const runner = await run({
    pgPool: database.$client,
    logger: createJobLogger(logger, shutdown.signal),
    concurrency,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    // Without batching, a failure to record a job's outcome is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    events,
    taskList: createTaskList(context, jobs),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
  const heartbeatTimer = setInterval(() => {
    // graphile-worker's cron would wait for the old time to come again, or queue every run in between.
    if (hasClockChanged()) clockChange.abort();
    recordHeartbeat(database, poolId)
      .then(() => unlockAbandonedJobs(database))
      .then(() => resetFutureJobs(database))
      .catch((error: unknown) => logger.warn({ err: error }, "Worker heartbeat failed"));
  }, HEARTBEAT_INTERVAL_MS);

  return {
    failure,
    async stop() {
      shutdown.abort();
      // It rejects when the runner has already begun to stop by itself.
      await runner.stop().catch(() => release);
      clearInterval(heartbeatTimer);
    },
  };
}

/**
 * After a lost connection, a pool can hold locks on jobs that it isn't running. Replacing it ends its
 * heartbeat, so `unlockAbandonedJobs` frees them.
 */
async function startSupervisedPool<Context extends ServerContext>(
  context: Context,
  jobs: Job<never, Context>[],
  concurrency: number,
): Promise<JobWorker> {
  const shutdown = new AbortController();
  const stopRequest = once(shutdown.signal, "abort");

  async function startReplacement(): Promise<Pool | undefined> {
    while (await sleep(RESTART_DELAY_MS, true, { signal: shutdown.signal }).catch(() => false)) {
      try {
        return await startPool(context, jobs, concurrency);
      } catch (error) {
        context.logger.warn(`Jobs are paused: ${(error as Error).message}`);
      }
    }
    return undefined;
  }

  async function supervisePools(firstPool: Pool): Promise<void> {
    for (let pool: Pool | undefined = firstPool; pool; pool = await startReplacement()) {
      await Promise.race([pool.failure, stopRequest]);
      await pool.stop();
    }
  }

  const supervision = supervisePools(await startPool(context, jobs, concurrency));
  return {
    stop() {
      shutdown.abort();
      return supervision;
    },
  };
}

export async function startJobWorker<Context extends ServerContext>(
  context: Context,
  jobs: Job<never, Context>[],
): Promise<JobWorker> {
  const pools = await Promise.all([
    startSupervisedPool(
      context,
      jobs.filter(({ isBackground }) => !isBackground),
      CONCURRENT_JOB_COUNT,
    ),
    startSupervisedPool(
      context,
      jobs.filter(({ isBackground }) => isBackground),
      CONCURRENT_BACKGROUND_JOB_COUNT,
    ),
  ]);
  return { stop: async () => void (await Promise.all(pools.map((pool) => pool.stop()))) };
}
