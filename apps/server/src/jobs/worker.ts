import { EventEmitter } from "node:events";
import { parseCronItems, run, type TaskList, type WorkerEvents } from "graphile-worker";
import type { ServerContext } from "../context";
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, unlockAbandonedJobs } from "./abandoned-jobs";
import type { Job } from "./job";
import { createJobLogger } from "./job-logger";

const CONCURRENT_JOB_COUNT = 4;
/** One for each queue of background jobs. */
const CONCURRENT_BACKGROUND_JOB_COUNT = 4;

export interface JobWorker {
  stop: () => Promise<void>;
}

function createTaskList(context: ServerContext, jobs: Job<never>[]): TaskList {
  const taskList: TaskList = {};
  for (const job of jobs) {
    // `enqueueJob` has type-checked the payload against this job.
    taskList[job.name] = (payload, helpers) => job.run(context, payload as never, helpers.abortSignal);
  }
  return taskList;
}

async function startPool(
  context: ServerContext,
  jobs: Job<never>[],
  concurrency: number,
): Promise<JobWorker> {
  const { database, logger } = context;
  const shutdown = new AbortController();
  let poolId = "";
  const events = new EventEmitter() as WorkerEvents;
  events.on("pool:create", ({ workerPool }) => (poolId = workerPool.id));

  const runner = await run({
    pgPool: database.$client,
    logger: createJobLogger(logger, shutdown.signal),
    concurrency,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    events,
    taskList: createTaskList(context, jobs),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });

  const heartbeatTimer = setInterval(() => {
    recordHeartbeat(database, poolId)
      .then(() => unlockAbandonedJobs(database))
      .catch((error: unknown) => logger.warn({ err: error }, "Worker heartbeat failed"));
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      shutdown.abort();
      await runner.stop();
      clearInterval(heartbeatTimer);
    },
  };
}

export async function startJobWorker(context: ServerContext, jobs: Job<never>[]): Promise<JobWorker> {
  const pools = await Promise.all([
    startPool(
      context,
      jobs.filter(({ isBackground }) => !isBackground),
      CONCURRENT_JOB_COUNT,
    ),
    startPool(
      context,
      jobs.filter(({ isBackground }) => isBackground),
      CONCURRENT_BACKGROUND_JOB_COUNT,
    ),
  ]);
  return { stop: async () => void (await Promise.all(pools.map((pool) => pool.stop()))) };
}
