import { PAGE_SIZE, type Page } from "@mantel/contract/common";
import type {
  CreateLibraryRequest,
  FileStatus,
  LibraryFile,
  LibraryFileQuery,
  ManagedLibrary,
  SavedLibrary,
  UpdateLibraryRequest,
} from "@mantel/contract/library-management";
import { listLibraryWarnings } from "@mantel/contract/library-warnings";
import { and, count, eq, ne, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { listLibraryRows } from "../../catalog/libraries";
import { libraries, type LibraryRow } from "../../catalog/library-schema";
import { mediaFiles } from "../../catalog/schema";
import { isListedFile } from "../../catalog/track-paths";
import type { Database } from "../../database/connection";
import { getOnlyRow } from "../../database/queries";
import { listVolumesOfRoot } from "../../storage/volumes";
import { queueScan } from "../scan-jobs";
import { listScans, serializeScan } from "../scans";
import { skippedFiles } from "../schema";
import { validateRootPaths } from "./root-paths";

export async function describeLibrary(database: Database, library: LibraryRow): Promise<ManagedLibrary> {
  const recentScans = await listScans(database, library.id, 2);
  const scan = recentScans.find(({ status }) => status === "running") ?? recentScans[0];
  const unresponsivePaths = library.paths
    .flatMap(listVolumesOfRoot)
    .filter(({ isUnresponsive }) => isUnresponsive)
    .map(({ directory }) => directory);
  return { ...library, unresponsivePaths, scan: scan ? serializeScan(scan) : null };
}

export async function listManagedLibraries(database: Database): Promise<ManagedLibrary[]> {
  const rows = await listLibraryRows(database);
  return Promise.all(rows.map((library) => describeLibrary(database, library)));
}

export async function addWarnings(database: Database, library: ManagedLibrary): Promise<SavedLibrary> {
  const otherLibraries = await listLibraryRows(database, ne(libraries.id, library.id));
  return { ...library, warnings: listLibraryWarnings(library, otherLibraries).map(({ message }) => message) };
}

/** Also queues the library's first scan. */
export async function createLibrary(
  database: Database,
  request: CreateLibraryRequest,
): Promise<ManagedLibrary> {
  const paths = await validateRootPaths(request.paths);
  return database.transaction(async (transaction) => {
    const library = getOnlyRow(
      await transaction
        .insert(libraries)
        .values({ ...request, paths })
        .returning(),
    );
    return {
      ...library,
      unresponsivePaths: [],
      scan: serializeScan(await queueScan(transaction, library.id, "request")),
    };
  });
}

/** A change of paths queues a scan, which recognizes the files that have moved to a new root. */
export async function updateLibrary(
  database: Database,
  library: LibraryRow,
  request: UpdateLibraryRequest,
): Promise<ManagedLibrary> {
  const paths = await validateRootPaths(request.paths ?? library.paths, library.paths);
  const changes = { name: request.name ?? library.name, paths };
  await database.transaction(async (transaction) => {
    await transaction.update(libraries).set(changes).where(eq(libraries.id, library.id));
    if (paths.join("\0") !== library.paths.join("\0")) await queueScan(transaction, library.id, "request");
  });
  return describeLibrary(database, { ...library, ...changes });
}

export async function listLibraryFiles(
  database: Database,
  libraryId: string,
  { page, status }: LibraryFileQuery,
): Promise<Page<LibraryFile>> {
  const files = unionAll(
    database
      .select({
        rootPath: mediaFiles.rootPath,
        path: mediaFiles.relativePath,
        status: sql<FileStatus>`${mediaFiles.status}`.as("status"),
        itemId: mediaFiles.itemId,
        error: mediaFiles.error,
      })
      .from(mediaFiles)
      .where(and(eq(mediaFiles.libraryId, libraryId), isListedFile)),
    database
      .select({
        rootPath: skippedFiles.rootPath,
        path: skippedFiles.relativePath,
        status: sql<FileStatus>`'skipped'`.as("status"),
        itemId: sql<string | null>`null`.as("item_id"),
        error: skippedFiles.reason,
      })
      .from(skippedFiles)
      .where(eq(skippedFiles.libraryId, libraryId)),
  ).as("files");
  const condition = status && eq(files.status, status);
  const [pageItems, totals] = await Promise.all([
    database
      .select()
      .from(files)
      .where(condition)
      .orderBy(files.rootPath, files.path, sql`${files.status}`)
      .limit(PAGE_SIZE)
      .offset((page - 1) * PAGE_SIZE),
    database.select({ totalCount: count() }).from(files).where(condition),
  ]);
  return { items: pageItems, page, pageSize: PAGE_SIZE, ...getOnlyRow(totals) };
}
