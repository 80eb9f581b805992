import { listLibraryRows } from "../catalog/libraries";
import type { Job } from "../jobs/job";
import { queueScan } from "./scan-jobs";
import { listScans } from "./scans";
import type { ScanRow } from "./schema";

const RESCAN_INTERVAL_MS = 60 * 60_000;

/** A failed scan is tried again, as is a library that may have changed while this process wasn't watching. */
export function isRescanDue(
  latestScan: Pick<ScanRow, "status" | "finishedAt"> | undefined,
  nowMs: number,
  uptimeMs: number,
): boolean {
  if (!latestScan || latestScan.status === "failed") return true;
  if (!latestScan.finishedAt) return false;
  // A negative age means that the clock was ahead then.
  const ageMs = nowMs - latestScan.finishedAt.getTime();
  return ageMs < 0 || ageMs >= Math.min(RESCAN_INTERVAL_MS, uptimeMs);
}

/** Finds the changes that no watcher reports, as on a network mount. */
export const scheduleScansJob: Job<void> = {
  name: "schedule_scans",
  formerName: "schedule-scans",
  schedule: "*/10 * * * *",
  async run({ database }) {
    for (const { id, paths } of await listLibraryRows(database)) {
      const [latestScan] = await listScans(database, id, 1);
      if (paths.length > 0 && isRescanDue(latestScan, Date.now(), process.uptime() * 1000))
        await queueScan(database, id, "schedule");
    }
  },
};
