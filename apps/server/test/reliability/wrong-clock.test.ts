import { readdir } from "node:fs/promises";
import path from "node:path";
import { eq, sql } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";
import { dailyBackupJob, listBackups } from "../../src/backups/backups";
import { enqueueJob } from "../../src/jobs/job";
import { startJobWorker } from "../../src/jobs/worker";
import { scheduleScansJob } from "../../src/scanner/schedule";
import { scans } from "../../src/scanner/schema";
import { waitForScan } from "../libraries";
import { createDistinctCopy, createJpeg, writeFiles } from "../media-fixtures";
import { scanFiles } from "../scanned-library";
import { startSuiteServer } from "../suite-server";

const server = await startSuiteServer();
const { admin, context, database } = server;
const photo = await createJpeg();
const { signal } = new AbortController();
const OFFSET_MS = 30 * 24 * 60 * 60_000;
const futureTime = new Date(Date.now() + OFFSET_MS);

async function scanWhileClockIsAhead() {
  const library = await scanFiles(server, "images", {
    "Gone/a.jpg": createDistinctCopy(photo),
    "Kept/a.jpg": createDistinctCopy(photo),
  });
  const times = { queuedAt: futureTime, startedAt: futureTime, finishedAt: futureTime };
  await database.update(scans).set(times).where(eq(scans.libraryId, library.id));
  return library;
}

test("a deleted file is hidden by the next scan", async () => {
  const library = await scanWhileClockIsAhead();

  await library.remove("Gone");
  await library.rescan();

  expect(await library.listItems()).toMatchObject([{ title: "Kept" }]);
});

test("a scheduled scan is due", async () => {
  const library = await scanWhileClockIsAhead();

  await scheduleScansJob.run(context, undefined, signal);

  expect((await waitForScan(admin, library.id)).scan).toMatchObject({ trigger: "schedule" });
});

test("one daily backup is due, and outlasts those with future times", async () => {
  const backupDirectory = path.join(context.settings.dataDirectory, "backups");
  const names = Array.from(
    { length: 14 },
    (_, index) => `mantel-2999-01-${index + 10}T00-00-00.000Z-daily.zip`,
  );
  await writeFiles(backupDirectory, Object.fromEntries(names.map((name) => [name, ""])));

  await dailyBackupJob.run(context, undefined, signal);
  await dailyBackupJob.run(context, undefined, signal);

  const currentBackups = (await listBackups(context.settings)).filter(({ id }) => !id.includes("-2999-"));
  expect(currentBackups).toMatchObject([{ reason: "daily" }]);
  expect(await readdir(backupDirectory)).toHaveLength(14);
});

test("a job that was queued while the clock was ahead runs", async () => {
  const job = { name: "future_job", run: vi.fn() };
  await enqueueJob(database, job, undefined, { runAt: futureTime });
  await database.execute(
    sql`update graphile_worker._private_jobs set updated_at = run_at where run_at = ${futureTime}`,
  );

  const worker = await startJobWorker(context, [job]);
  onTestFinished(() => worker.stop());

  await expect.poll(() => job.run, { timeout: 30_000 }).toHaveBeenCalled();
});

test("a schedule that ran while the clock was ahead runs again, without a restart", async () => {
  const job = { name: "minutely_job", schedule: "* * * * *", run: vi.fn() };
  vi.useFakeTimers({ toFake: ["Date"], shouldAdvanceTime: true, now: Date.now() + OFFSET_MS / 2 });
  onTestFinished(() => void vi.useRealTimers());
  const worker = await startJobWorker(context, [job]);
  onTestFinished(() => worker.stop());
  const recordRun = sql`update graphile_worker._private_known_crontabs set last_execution = ${futureTime}
    where identifier = ${job.name}`;
  await vi.waitUntil(async () => (await database.execute(recordRun)).rowCount, { timeout: 30_000 });

  // 15 seconds before the start of PostgreSQL's current minute, so that the run is then due by both clocks.
  vi.setSystemTime(Math.floor(vi.getRealSystemTime() / 60_000) * 60_000 - 15_000);

  await vi.waitUntil(() => job.run.mock.calls.length > 0, { timeout: 100_000 });
  expect(job.run).toHaveBeenCalledOnce();
}, 180_000);
