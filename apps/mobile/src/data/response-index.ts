import { z } from "zod";
import { parseJson } from "../api/parse-response";
import type { KeyValueStorage } from "../platform/types";
import type { CachedTable } from "./cached-table";
import { listReferencedIds } from "./item-references";
import type { ItemStore } from "./item-store";
import { readJson, writeJson } from "./storage";

export const MAXIMUM_CACHE_SIZE = 4_000_000;
/** Responses of `MAXIMUM_CACHE_SIZE` reference fewer items than this. */
const MINIMUM_SWEEP_ITEM_COUNT = 5000;
const INDEX_KEY = "index";

const indexSchema = z.array(z.tuple([z.string(), z.number()]));

export interface RetainedEntries {
  /** Responses that the size limit doesn't evict. */
  paths: string[];
  /** Items that stay although no response references them. */
  listItemIds: () => string[];
}

/** Limits what is on disk: it evicts the least recently written responses, then the items that only they had. */
export class ResponseIndex {
  /** The length of each response's JSON, with its items, by path. Least recently written first. */
  readonly sizes: Map<string, number>;
  private sweepItemCount = MINIMUM_SWEEP_ITEM_COUNT;

  constructor(
    private readonly cache: KeyValueStorage,
    private readonly table: CachedTable<unknown>,
    private readonly items: ItemStore,
    private readonly listRetainedEntries: () => RetainedEntries,
  ) {
    this.sizes = new Map(readJson(cache, INDEX_KEY, indexSchema));
  }

  /** In characters of JSON, which is close to bytes. */
  getSize(): number {
    return [...this.sizes.values()].reduce((total, size) => total + size, 0);
  }

  recordWrite(path: string, size: number): void {
    this.sizes.delete(path);
    this.sizes.set(path, size);
    try {
      this.evictResponses(this.listExcessPaths());
      if (this.items.savedCount > this.sweepItemCount) this.sweepItems();
    } catch (error) {
      // A full disk must not fail the request whose response is being cached.
      console.warn(`Indexing the response of ${path} failed`, error);
    }
  }

  clear(): void {
    this.evictResponses([...this.sizes.keys()]);
    this.sweepItems();
  }

  private listExcessPaths(): string[] {
    if (this.getSize() <= MAXIMUM_CACHE_SIZE) return [];
    const retainedPaths = new Set(this.listRetainedEntries().paths);
    const evictableEntries = [...this.sizes].filter(([path]) => !retainedPaths.has(path));
    let totalSize = 0;
    return evictableEntries
      .reverse()
      .filter(([, size]) => (totalSize += size) > MAXIMUM_CACHE_SIZE)
      .map(([path]) => path);
  }

  private evictResponses(paths: string[]): void {
    this.table.evict(paths);
    for (const path of paths) this.sizes.delete(path);
    writeJson(this.cache, INDEX_KEY, [...this.sizes]);
  }

  private sweepItems(): void {
    const referencedIds = [...this.sizes.keys()].flatMap((path) =>
      listReferencedIds(parseJson(this.cache.getItem(path))),
    );
    this.items.evictExcept(new Set([...referencedIds, ...this.listRetainedEntries().listItemIds()]));
    this.sweepItemCount = Math.max(MINIMUM_SWEEP_ITEM_COUNT, 1.25 * this.items.savedCount);
  }
}
