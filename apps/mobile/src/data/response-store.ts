import type { Home } from "@mantel/contract/home";
import { atom, type Atom, type Getter } from "jotai";
import { getCollections } from "../api/collections";
import type { Endpoint } from "../api/endpoint";
import { isNotFound } from "../api/errors";
import { getHome } from "../api/items";
import { CachedTable } from "./cached-table";
import type { Connection } from "./connection";
import { extractItems, listReferencedIds, resolveItems } from "./item-references";
import type { ItemStore } from "./item-store";
import type { PendingWrite } from "./pending-writes";
import { ResponseIndex, type RetainedEntries } from "./response-index";
import { createScopedStorage } from "./storage";
import type { EffectSource, WriteEffect } from "./write-effects";

interface ResponseRules {
  listEffects: (write: PendingWrite, source: EffectSource) => WriteEffect[];
  listRetainedEntries: () => RetainedEntries;
}

/** The last response for each path. It holds IDs, which `ItemStore` resolves, and shows the pending writes. */
export class ResponseStore {
  readonly index: ResponseIndex;
  private readonly table: CachedTable<unknown>;
  private readonly storedAtoms = new Map<string, Atom<unknown>>();
  private readonly currentAtoms = new Map<string, Atom<unknown>>();
  /** The value of `updateCount` at each path's last `update`, which a response to an earlier request would undo. */
  private readonly lastUpdates = new Map<string, number>();
  private updateCount = 0;
  /** The paths whose responses were validated on arrival. */
  private readonly receivedPaths = new Set<string>();
  private readonly pendingEffectsAtom: Atom<WriteEffect[]>;

  constructor(
    private readonly connection: Connection,
    private readonly items: ItemStore,
    private readonly rules: ResponseRules,
  ) {
    const pinnedStorage = createScopedStorage(connection.downloadStorage, "responses");
    this.table = new CachedTable(connection.store, connection.cache, pinnedStorage, (value) => value);
    this.index = new ResponseIndex(connection.cache, this.table, items, rules.listRetainedEntries);
    this.pendingEffectsAtom = atom((get) =>
      get(connection.pendingWrites.stateAtom).writes.flatMap((write) => this.listEffects(get, write)),
    );
  }

  /** The response with the pending writes applied. This is the only place that applies them. */
  getAtom<Data>(endpoint: Endpoint<Data>): Atom<Data | undefined> {
    const storedAtom = this.getStoredAtom(endpoint);
    const currentAtom =
      this.currentAtoms.get(endpoint.path) ??
      atom((get) =>
        get(this.pendingEffectsAtom)
          .filter((effect) => effect.endpoint.path === endpoint.path)
          .reduce<unknown>((data, effect) => effect.apply(data), get(storedAtom)),
      );
    this.currentAtoms.set(endpoint.path, currentAtom);
    return currentAtom as Atom<Data | undefined>;
  }

  get<Data>(endpoint: Endpoint<Data>): Data | undefined {
    return this.connection.store.get(this.getAtom(endpoint));
  }

  /** Requests `endpoint` and stores the response. Without `shouldSave`, it stays in memory, as a search does. */
  async fetch<Data>(endpoint: Endpoint<Data>, shouldSave = true): Promise<Data> {
    const { updateCount } = this;
    const options = { recordVersion: this.items.recordVersion, shouldSave };
    const isOutdated = (path: string): boolean => (this.lastUpdates.get(path) ?? 0) > updateCount;
    try {
      const data = await this.connection.client.send(endpoint);
      if (isOutdated(endpoint.path)) return await this.fetch(endpoint, shouldSave);
      this.receivedPaths.add(endpoint.path);
      this.receive(endpoint.path, data, options);
      const collectionsPath = getCollections().path;
      if (endpoint.path === getHome().path && !isOutdated(collectionsPath)) {
        this.receive(collectionsPath, (data as Home).collections, options);
      }
      return this.get(endpoint) ?? data;
    } catch (error) {
      if (isNotFound(error)) this.table.remove(endpoint.path);
      throw error;
    }
  }

  /** Stores `data` and its items. Without `recordVersion`, a stored record that is newer stays. */
  receive(path: string, data: unknown, { recordVersion = -1, shouldSave = true } = {}): void {
    const { skeleton, items } = extractItems(data);
    this.items.receive(items, shouldSave);
    this.items.receiveRecords(items, recordVersion, shouldSave);
    if (this.table.pinnedKeys.has(path)) this.items.pin(listReferencedIds(skeleton));
    this.table.set([[path, skeleton]], shouldSave);
    if (shouldSave) this.index.recordWrite(path, JSON.stringify(data).length);
  }

  /** Changes a stored response as the server has, so that the change shows before the next response. */
  update<Data>(endpoint: Endpoint<Data>, apply: (data: Data | undefined) => Data | undefined): void {
    const previousData = this.connection.store.get(this.getStoredAtom(endpoint));
    const data = apply(previousData);
    const { skeleton, items } = extractItems(data);
    if (JSON.stringify(skeleton) === JSON.stringify(extractItems(previousData).skeleton)) return;
    this.lastUpdates.set(endpoint.path, ++this.updateCount);
    this.items.receive(items, true);
    if (this.isPinned(endpoint)) this.items.pin(listReferencedIds(skeleton));
    this.table.set([[endpoint.path, skeleton]], true);
    this.index.recordWrite(endpoint.path, JSON.stringify(data).length);
  }

  isPinned({ path }: Endpoint): boolean {
    return this.table.pinnedKeys.has(path);
  }

  /** Keeps the stored response and its items on disk, outside the cache. Later responses replace it; a 404 doesn't. */
  pin({ path }: Endpoint): void {
    this.items.pin(listReferencedIds(this.table.get(path)));
    this.table.pin([path]);
  }

  /** Returns the IDs of the items that the remaining pinned responses reference. */
  unpinExcept(retainedPaths: Set<string>): string[] {
    this.table.unpinExcept(retainedPaths);
    return [...this.table.pinnedKeys].flatMap((path) => listReferencedIds(this.table.get(path)));
  }

  /** Keeps the effects of a write that is about to leave the queue. */
  applyAcceptedWrite(write: PendingWrite): void {
    for (const { endpoint, apply } of this.listEffects(this.connection.store.get, write))
      this.update(endpoint, apply);
  }

  private listEffects(get: Getter, write: PendingWrite): WriteEffect[] {
    return this.rules.listEffects(write, {
      getItem: (itemId) => get(this.items.getAtom(itemId)),
      getResponse: (endpoint) => get(this.getStoredAtom(endpoint)),
    });
  }

  private getStoredAtom<Data>({ path, schema }: Endpoint<Data>): Atom<Data | undefined> {
    // Outside the derived atom, which would keep a storage error and throw it again after Retry.
    const rowAtom = this.table.getAtom(path);
    const storedAtom =
      this.storedAtoms.get(path) ??
      atom((get) => {
        const data = resolveItems(get(rowAtom), (itemId) => get(this.items.getAtom(itemId)));
        // A response from disk may be of another release, or name an item that the system has purged.
        return this.receivedPaths.has(path) || schema.safeParse(data).success ? data : undefined;
      });
    this.storedAtoms.set(path, storedAtom);
    return storedAtom as Atom<Data | undefined>;
  }
}
