import { randomUUID } from "node:crypto";
import path from "node:path";
import type { LibraryKind } from "@mantel/contract/libraries";
import { createPosition } from "@mantel/contract/progress";
import { and, eq, ne, sql } from "drizzle-orm";
import { expect } from "vitest";
import { libraries, type LibraryRow } from "../../src/catalog/library-schema";
import { items, mediaFiles } from "../../src/catalog/schema";
import { collectionItems, collections } from "../../src/collections/schema";
import type { ApplicationContext } from "../../src/open-context";
import { writeRecord } from "../../src/progress/records";
import { purgeMissingFiles } from "../../src/scanner/libraries/maintenance";
import { queueScan, scanLibraryJob } from "../../src/scanner/scan-jobs";
import { scans } from "../../src/scanner/schema";
import type { Entry, ModelDisk } from "./model-disk";

interface StoredFact {
  itemId: string;
  type: "record" | "history" | "edit" | "collection";
  /** A position's `locator`, an edited overview or a collection's name. Each starts with the number of its work. */
  token: string;
}

const STORED_FACTS = sql`
  select item_id as "itemId", 'record' as type, locator as token from progress_records
  union all select item_id, 'history', locator from progress_history
  union all select id, 'edit', edits ->> 'overview' from items where edits is not null
  union all select item_id, 'collection', name from collection_items join collections on id = collection_id`;

const getWork = (token: string) => Number.parseInt(token);

/** The two libraries of a `ModelDisk`, and what an account has stored about each work. No worker runs. */
export class ModelCatalog {
  private libraries: LibraryRow[] = [];
  /** Oldest first. */
  private readonly positionsByWork = new Map<number, string[]>();

  constructor(
    private readonly context: ApplicationContext,
    private readonly accountId: string,
    private readonly disk: ModelDisk,
  ) {}

  async createLibraries(kind: LibraryKind) {
    const { database } = this.context;
    await database.delete(libraries);
    await database.delete(collections);
    await database.execute(
      sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
    );
    const values = this.disk.rootPaths.map((rootPath) => ({ name: kind, kind, paths: [rootPath] }));
    this.libraries = await database.insert(libraries).values(values).returning();
  }

  /** After an abort, the library's next scan finds this one interrupted, as after a crash. */
  async scan(libraryIndex: number, abortSignal = new AbortController().signal) {
    const { database } = this.context;
    const library = this.libraries[libraryIndex % 2];
    this.disk.log.push(`scan ${path.basename(library.paths[0])}`);
    const { id } = await queueScan(database, library.id, "request");
    await scanLibraryJob.run(this.context, { scanId: id }, abortSignal);
    const [{ error }] = await database.select().from(scans).where(eq(scans.id, id));
    expect(error).toBeNull();
  }

  /** Stores a position, an edit and a collection entry for the item of `entry`. */
  async use(entry: Entry) {
    const { context, accountId } = this;
    const { database } = context;
    const [itemId] = this.listItemIds(entry, await this.loadItemIdsByPath());
    const positions = this.positionsByWork.get(entry.work) ?? [];
    const [token, locator] = [`${entry.work}`, `${entry.work} at ${positions.length}`];
    this.positionsByWork.set(entry.work, [...positions, locator]);
    this.disk.log.push(`use ${locator}: ${this.disk.listFilePaths(entry)[0]}`);

    const clientSessionStartedAt = new Date(Date.now() + 1000);
    const session = {
      sessionId: randomUUID(),
      sequenceNumber: 0,
      clientSessionStartedAt,
      lastItemId: itemId,
      deviceName: null,
    };
    await writeRecord(database, { accountId, itemId }, session, createPosition({ percent: 50, locator }));
    await database
      .update(items)
      .set({ edits: { overview: token } })
      .where(eq(items.id, itemId));
    const [{ id: collectionId }] = await database
      .insert(collections)
      .values({ accountId, publicId: token, name: token, nameKey: token })
      .onConflictDoUpdate({ target: [collections.accountId, collections.publicId], set: { name: token } })
      .returning();
    await database
      .insert(collectionItems)
      .values({ collectionId, itemId, position: 1 })
      .onConflictDoNothing();
  }

  /** Confirms no empty directory, so it may take only the works whose every copy is deleted. */
  async purge() {
    this.disk.log.push("purge");
    for (const library of this.libraries) await purgeMissingFiles(this.context, library, []);
    for (const work of this.disk.emptyTrash()) this.positionsByWork.delete(work);
  }

  /** Call it once both libraries are scanned. */
  async assertInvariants() {
    const itemIdsByPath = await this.loadItemIdsByPath();
    const { rows: facts } = await this.context.database.execute<StoredFact>(STORED_FACTS);
    const worksByItemId = new Map<string, number>();
    for (const entry of this.disk.listReachableEntries()) {
      const itemIds = this.listItemIds(entry, itemIdsByPath);
      expect(new Set(itemIds), `the visible items of work ${entry.work}`).toEqual(
        new Set([expect.any(String)]),
      );
      expect(worksByItemId.get(itemIds[0]) ?? entry.work, "the work of an item").toBe(entry.work);
      worksByItemId.set(itemIds[0], entry.work);
    }
    const misplacedFacts = facts.filter(
      ({ itemId, token }) => worksByItemId.has(itemId) && worksByItemId.get(itemId) !== getWork(token),
    );
    expect(misplacedFacts, "the data on other content").toEqual([]);

    const reachableWorks = new Set(worksByItemId.values());
    for (const [work, positions] of this.positionsByWork) {
      // While a copy can be played, all data is on such a copy. Otherwise it only has to exist.
      const isPlayable = reachableWorks.has(work) && !this.disk.wasOnFailingMount(work);
      const keptFacts = facts
        .filter(({ itemId, token }) => getWork(token) === work && (!isPlayable || worksByItemId.has(itemId)))
        .map(({ type, token }) => `${type} ${token}`);
      const olderPositions = positions
        .slice(0, -1)
        .map((token) => expect.stringMatching(`^(record|history) ${token}$`));
      expect(keptFacts, `the data of work ${work}`).toEqual(
        expect.arrayContaining([
          `record ${positions.at(-1)}`,
          ...olderPositions,
          `edit ${work}`,
          `collection ${work}`,
        ]),
      );
    }
  }

  private listItemIds(entry: Entry, itemIdsByPath: Map<string, string>) {
    return this.disk.listFilePaths(entry).map((filePath) => itemIdsByPath.get(filePath) as string);
  }

  private async loadItemIdsByPath() {
    const { rootPath, relativePath, status } = mediaFiles;
    const rows = await this.context.database
      .select({ rootPath, relativePath, itemId: items.id })
      .from(mediaFiles)
      .innerJoin(items, and(eq(items.id, mediaFiles.itemId), eq(items.libraryId, mediaFiles.libraryId)))
      .where(and(ne(status, "missing"), eq(items.missing, false)));
    return new Map(rows.map((row) => [path.join(row.rootPath, row.relativePath), row.itemId]));
  }
}
