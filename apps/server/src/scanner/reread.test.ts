import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { waitForScan } from "../../test/libraries";
import { createJpeg } from "../../test/media-fixtures";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";
import { getLibraryRow } from "../catalog/libraries";
import { items, mediaFiles } from "../catalog/schema";
import { discoverChanges } from "./discovery";
import { SCANNER_VERSION } from "./fingerprints";
import { rereadUnits } from "./reread";
import { queueScan } from "./scan-jobs";
import { scheduleScansJob } from "./schedule";
import { scans } from "./schema";

const server = await startSuiteServer();
const { database, admin } = server;
const photo = await createJpeg("red", 40, 60);

/** A library as a release with a lower `SCANNER_VERSION` left it, which didn't read a photo's width. */
async function scanWithOlderScanner() {
  const library = await scanFiles(server, "images", { "a.jpg": photo });
  await database.update(items).set({ width: null }).where(eq(items.libraryId, library.id));
  await database
    .update(mediaFiles)
    .set({ scannerVersion: SCANNER_VERSION - 1 })
    .where(eq(mediaFiles.libraryId, library.id));
  return library;
}

test("the schedule reads an older scanner's unchanged file again, and its item keeps its ID", async () => {
  const library = await scanWithOlderScanner();
  const { id } = await library.getItemOfFile("a.jpg");
  await database
    .update(scans)
    .set({ finishedAt: new Date(0) })
    .where(eq(scans.libraryId, library.id));

  await scheduleScansJob.run(server.context);
  await waitForScan(admin, library.id);

  expect(await library.getItemOfFile("a.jpg")).toMatchObject({ id, width: 40 });
});

test("a requested scan leaves an older scanner's file to one scheduled scan after it", async () => {
  const library = await scanWithOlderScanner();

  await library.rescan();

  expect((await admin.get(`/api/admin/libraries/${library.id}/scans`)).body).toMatchObject([
    {
      trigger: "schedule",
      status: "completed",
      changedFileCount: 1,
      processedFileCount: 1,
      totalFileCount: 1,
    },
    { trigger: "request", status: "completed", changedFileCount: 0 },
    { trigger: "request" },
  ]);
});

test("reading again stops when another scan is queued", async () => {
  const library = await scanWithOlderScanner();
  const libraryRow = await getLibraryRow(database, library.id);
  const { signal } = new AbortController();
  const [scan] = await database
    .insert(scans)
    .values({ libraryId: library.id, trigger: "schedule", status: "running" })
    .returning();
  const { outdatedUnits } = await discoverChanges(database, libraryRow, scan, signal);
  await queueScan(database, library.id, "watcher", 3_600_000);

  await rereadUnits(database, libraryRow, scan, outdatedUnits, signal);

  expect(outdatedUnits).toHaveLength(1);
  expect((await library.getItemOfFile("a.jpg")).width).toBeNull();
});
