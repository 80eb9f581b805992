import { eq, sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { insertItems, insertLibrary } from "../../../test/catalog-rows";
import { createScannedLibrary } from "../../../test/libraries";
import { createAudio, createEpub, createJpeg } from "../../../test/media-fixtures";
import { scanFiles } from "../../../test/scanned-library";
import { startSuiteServer } from "../../../test/suite-server";
import { lockCatalog } from "../../catalog/catalog-lock";
import { libraries, removedLibraries } from "../../catalog/library-schema";
import { queueScan } from "../scan-jobs";
import { scans } from "../schema";
import { deleteRemovedLibrariesJob, removeLibrary } from "./removal";

const server = await startSuiteServer();
const { database, admin } = server;
const POLL_OPTIONS = { timeout: 20_000 };

const countLibraryRows = (libraryId) => database.$count(libraries, eq(libraries.id, libraryId));

/** The state after a crash, or in a restored backup: the library is removed, and no job is queued. */
const markRemoved = (libraryId) => database.insert(removedLibraries).values({ libraryId });

test("a job deletes a removed library that has more items than one transaction deletes", async () => {
  const { id: libraryId } = await insertLibrary(database);
  await insertItems(
    database,
    Array.from({ length: 1001 }, (_, index) => ({ libraryId, title: `Movie ${index}` })),
  );

  await admin.delete(`/api/admin/libraries/${libraryId}`);

  await expect.poll(() => countLibraryRows(libraryId), POLL_OPTIONS).toBe(0);
});

test("a removal answers while a scan holds the locks of the catalog and the library", async () => {
  const { id: libraryId } = await insertLibrary(database);

  const { status } = await database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    await insertItems(transaction, [{ libraryId, title: "Being scanned" }]);
    return admin.delete(`/api/admin/libraries/${libraryId}`);
  });

  expect(status).toBe(204);
});

test("a start of the server resumes an interrupted removal", async () => {
  const { id } = await insertLibrary(database);
  await markRemoved(id);

  const restartedServer = await server.startSecondInstance();
  onTestFinished(() => restartedServer.stop());

  await expect.poll(() => countLibraryRows(id), POLL_OPTIONS).toBe(0);
});

test("a scan that is queued after the removal indexes nothing", async () => {
  const library = await scanFiles(server, "images", { "a.jpg": await createJpeg() });
  await markRemoved(library.id);
  await library.write({ "b.jpg": await createJpeg() });

  const { id } = await queueScan(database, library.id, "request");

  await expect
    .poll(() => database.select().from(scans).where(eq(scans.id, id)), POLL_OPTIONS)
    .toMatchObject([{ status: "failed", changedFileCount: 0 }]);
});

test("a directory that is added again keeps its artwork when the old rows are deleted", async () => {
  const oldLibrary = await scanFiles(server, "images", { "a.jpg": await createJpeg() });
  await markRemoved(oldLibrary.id);
  const { id } = await createScannedLibrary(admin, "images", oldLibrary.rootPath);

  await deleteRemovedLibrariesJob.run(server.context, undefined, new AbortController().signal);

  const [gallery] = await oldLibrary.listItems(`libraryId=${id}`);
  expect((await admin.get(gallery.artworkUrl)).status).toBe(200);
});

test("a book that is added again is linked before the removed library's rows are deleted", async () => {
  const book = await createEpub({
    metadata: "<dc:title>Tides</dc:title><dc:creator>Elin Marsh</dc:creator>",
  });
  const oldBooks = await scanFiles(server, "books", { "Tides.epub": book });
  const audiobooks = await scanFiles(server, "audiobooks", { "Elin Marsh/Tides/1.mp3": await createAudio() });
  const [{ linkedEditionId: oldEbookId }] = await audiobooks.listItems();
  await database.transaction(async (transaction) => {
    await removeLibrary(transaction, oldBooks.id);
    await transaction.execute(sql`select graphile_worker.remove_job(${deleteRemovedLibrariesJob.name})`);
  });

  const { id } = await createScannedLibrary(admin, "books", oldBooks.rootPath);

  const [ebook] = await oldBooks.listItems(`libraryId=${id}`);
  expect(oldEbookId).not.toBeNull();
  expect(await audiobooks.listItems()).toMatchObject([{ linkedEditionId: ebook.id }]);
});
