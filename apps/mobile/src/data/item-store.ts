import { itemSchema, type Item } from "@mantel/contract/items";
import { NO_RECORD_TIMESTAMP, progressSchema, type Progress } from "@mantel/contract/progress";
import type { TrackList } from "@mantel/contract/tracks";
import { atom, type Atom } from "jotai";
import type { z } from "zod";
import { CachedTable } from "./cached-table";
import type { Connection } from "./connection";
import { getProgressRecordKey } from "./progress/positions";
import type { ProgressStore } from "./progress/progress-store";
import { createScopedStorage } from "./storage";

/** The fields of an item that a response carried. */
export type ItemFields = Pick<Item, "id" | "kind" | "title"> & Partial<Item>;

const rowSchema = itemSchema.pick({ id: true, kind: true, title: true }).loose();
const recordSchema = progressSchema.nullable();

/** The value of each field that is absent from a row. */
const DEFAULT_FIELDS = {
  ...Object.fromEntries(Object.keys(itemSchema.shape).map((field) => [field, null])),
  libraryId: "",
  genres: [] as string[],
  addedAt: NO_RECORD_TIMESTAMP,
  childCount: 0,
} as Item;

function createRow(item: ItemFields): ItemFields {
  const fields = Object.entries(item).filter(([field, value]) => field !== "progress" && value !== null);
  return Object.fromEntries(fields) as ItemFields;
}

function getUpdateTimeMs(record: Progress | null | undefined): number {
  return record ? Date.parse(record.updatedAt) : 0;
}

/** The one copy of each item and of each progress record, by ID. */
export class ItemStore {
  /** Counts the arrivals of records. */
  recordVersion = 0;
  private readonly rows: CachedTable<ItemFields>;
  /** By `getProgressRecordKey`, so the editions of a shared pair have one. */
  private readonly records: CachedTable<Progress | null>;
  private readonly itemAtoms = new Map<string, Atom<Item | undefined>>();

  constructor(
    private readonly connection: Connection,
    private readonly progress: ProgressStore,
  ) {
    const { store, cache, downloadStorage } = connection;
    const createTable = <Row>(scope: string, schema: z.ZodType<Row>): CachedTable<Row> =>
      new CachedTable(
        store,
        createScopedStorage(cache, scope),
        createScopedStorage(downloadStorage, scope),
        (value) => schema.safeParse(value).data,
      );
    this.rows = createTable<ItemFields>("items", rowSchema);
    this.records = createTable("records", recordSchema);
  }

  get savedCount(): number {
    return this.rows.savedKeys.size;
  }

  /** The item with the newer of its record and this device's position. Undefined until a response carries it. */
  getAtom(itemId: string): Atom<Item | undefined> {
    let itemAtom = this.itemAtoms.get(itemId);
    if (!itemAtom) {
      itemAtom = atom((get) => {
        const row = get(this.rows.getAtom(itemId));
        if (!row) return undefined;
        const record = get(this.records.getAtom(getProgressRecordKey(row)));
        const item = { ...DEFAULT_FIELDS, ...row, progress: record ? { ...record, itemId } : null };
        return { ...item, progress: this.progress.readCurrentProgress(get, item) };
      });
      this.itemAtoms.set(itemId, itemAtom);
    }
    return itemAtom;
  }

  get(itemId: string): Item | undefined {
    return this.connection.store.get(this.getAtom(itemId));
  }

  /** Merges the fields of `items` into their rows. `shouldSave` also keeps new rows on disk. */
  receive(items: ItemFields[], shouldSave: boolean): void {
    this.rows.set(
      items.map((item) => [item.id, createRow({ ...this.rows.get(item.id), ...item })]),
      shouldSave,
    );
  }

  /** Keeps an item on disk although only a search, for example, has carried it. */
  save(itemId: string): Item | undefined {
    const item = this.get(itemId);
    if (item) this.receive([item], true);
    return item;
  }

  /** Keeps the items and their records on disk, outside the cache. */
  pin(itemIds: string[]): void {
    this.rows.pin(itemIds);
    this.records.pin(this.listRecordKeys(itemIds));
  }

  unpinExcept(retainedIds: Set<string>): void {
    this.records.unpinExcept(new Set(this.listRecordKeys([...retainedIds])));
    this.rows.unpinExcept(retainedIds);
  }

  receiveTracks(trackList: TrackList): void {
    const items = trackList.flatMap(({ album, tracks }) => [
      album,
      ...tracks.map((track) => ({ ...track, kind: "track" as const, parentId: album.id })),
    ]);
    this.receive(items, true);
  }

  /**
   * Stores the records of `items`, from a request that began at `requestRecordVersion`. If records have arrived
   * since, a stored one that is newer stays. Otherwise the response wins, as it must after a server's restore.
   */
  receiveRecords(items: Item[], requestRecordVersion: number, shouldSave: boolean): void {
    const isConcurrent = requestRecordVersion !== this.recordVersion;
    const rows = items
      .map((item): [string, Progress | null] => [getProgressRecordKey(item), item.progress])
      .filter(([recordKey, record]) => record !== null || this.records.get(recordKey))
      .filter(([recordKey, record]) => !isConcurrent || !this.isOutdated(recordKey, record));
    this.recordVersion += 1;
    this.records.set(rows, shouldSave);
    for (const [recordKey, record] of rows) if (record) this.progress.followRecord(recordKey, record);
  }

  /** For the responses of the progress routes. */
  receiveRecord(recordKey: string, record: Progress): void {
    this.recordVersion += 1;
    if (!this.isOutdated(recordKey, record)) this.records.set([[recordKey, record]], true);
  }

  /** Removes the other items and their records from disk. A shared record stays for the other edition. */
  evictExcept(retainedIds: Set<string>): void {
    const itemIds = [...this.rows.savedKeys].filter((itemId) => !retainedIds.has(itemId));
    this.records.evict(
      itemIds.filter((id) => this.records.savedKeys.has(id) && this.rows.get(id)?.linkMode !== "shared"),
    );
    this.rows.evict(itemIds);
  }

  /** A track has no record. */
  private listRecordKeys(itemIds: string[]): string[] {
    const rows = itemIds.flatMap((itemId) => this.rows.get(itemId) ?? []);
    return rows.filter(({ kind }) => kind !== "track").map(getProgressRecordKey);
  }

  private isOutdated(recordKey: string, record: Progress | null): boolean {
    return getUpdateTimeMs(record) < getUpdateTimeMs(this.records.get(recordKey));
  }
}
