import { once } from "node:events";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";
import { startSuiteServer } from "../../test/suite-server";
import { recordHeartbeat, unlockAbandonedJobs } from "./abandoned-jobs";
import { enqueueJob } from "./job";
import { startJobWorker } from "./worker";

const server = await startSuiteServer();
const { database } = server;

async function insertLockedJob(transaction, poolId) {
  await enqueueJob(transaction, { name: "unhandled" }, {}, { jobKey: poolId });
  await transaction.execute(
    sql`update graphile_worker._private_jobs set locked_by = ${poolId}, locked_at = now() - interval '1 minute' where key = ${poolId}`,
  );
}

function countLockedJobs(poolId) {
  return database.$count(sql`graphile_worker.jobs`, sql`locked_by = ${poolId}`);
}

test("a worker runs an enqueued job with its payload", async () => {
  const payloads = [];
  const job = { name: "record_payload", run: async (_context, payload) => void payloads.push(payload) };
  const worker = await startJobWorker(server.context, [job]);
  onTestFinished(() => worker.stop());

  await enqueueJob(database, job, { libraryId: "library-1" });

  await expect.poll(() => payloads, { timeout: 20_000 }).toEqual([{ libraryId: "library-1" }]);
});

test("a job that shutdown aborts isn't logged as an error", async () => {
  const logger = { error: vi.fn(), warn: vi.fn(), debug: vi.fn(), trace: vi.fn() };
  const run = vi.fn((_context, _payload, abortSignal) =>
    once(abortSignal, "abort").then(() => abortSignal.throwIfAborted()),
  );
  const job = { name: "wait_for_shutdown", run };
  const worker = await startJobWorker({ ...server.context, logger }, [job]);
  await enqueueJob(database, job, {});
  await expect.poll(() => run.mock.calls, { timeout: 20_000 }).toHaveLength(1);

  await worker.stop();

  expect(logger.debug).toHaveBeenCalledWith(expect.stringContaining("Failed task"));
  expect(logger.error).not.toHaveBeenCalled();
});

test("the job of a pool without a heartbeat is unlocked", async () => {
  await insertLockedJob(database, "killed-pool");

  await unlockAbandonedJobs(database);

  expect(await countLockedJobs("killed-pool")).toBe(0);
});

test("a long job of a pool with a heartbeat stays locked", async () => {
  await database.transaction(async (transaction) => {
    await insertLockedJob(transaction, "live-pool");
    await recordHeartbeat(transaction, "live-pool");
  });

  await unlockAbandonedJobs(database);

  expect(await countLockedJobs("live-pool")).toBe(1);
});
