import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { waitForScan } from "../test/libraries";
import { createJpeg } from "../test/media-fixtures";
import { scanFiles } from "../test/scanned-library";
import { startSuiteServer } from "../test/suite-server";
import { ALL_JOBS } from "./all-jobs";
import { enqueueJob } from "./jobs/job";
import { scans } from "./scanner/schema";

const server = await startSuiteServer();
const { database } = server;

test("every job's name is in snake_case", () => {
  expect(ALL_JOBS.map(({ name }) => name).filter((name) => !/^[a-z]+(_[a-z]+)+$/.test(name))).toEqual([]);
});

test("a scan that was queued as scan-library indexes its files", async () => {
  const library = await scanFiles(server, "images", { "a.jpg": await createJpeg() });
  await library.write({ "b.jpg": await createJpeg("blue") });
  const [scan] = await database
    .insert(scans)
    .values({ libraryId: library.id, trigger: "request" })
    .returning();

  await enqueueJob(database, { name: "scan-library" }, { scanId: scan.id });

  expect((await waitForScan(server.admin, library.id)).scan).toMatchObject({
    id: scan.id,
    changedFileCount: 1,
  });
});

test.each(["index-scan-batch", "schedule-scans", "analyze-artwork"])(
  "a job that was queued as %s completes",
  async (name) => {
    await enqueueJob(database, { name }, { scanId: crypto.randomUUID() });

    await expect
      .poll(() => database.$count(sql`graphile_worker.jobs`, sql`task_identifier = ${name}`), {
        timeout: 20_000,
      })
      .toBe(0);
  },
);
