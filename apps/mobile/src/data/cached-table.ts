import { atom, type Atom, type PrimitiveAtom } from "jotai";
import { parseJson } from "../api/parse-response";
import type { KeyValueStorage } from "../platform/types";
import type { Store } from "./storage";

/**
 * Rows by key. Each is one atom, which starts with the saved row and changes only with its content. A pinned row is
 * also saved in `pinnedStorage`, from which only `unpinExcept` removes it.
 */
export class CachedTable<Row> {
  /** The keys of the rows in `storage`. */
  readonly savedKeys: Set<string>;
  readonly pinnedKeys: Set<string>;
  private readonly atoms = new Map<string, PrimitiveAtom<Row | undefined>>();

  constructor(
    private readonly store: Store,
    private readonly storage: KeyValueStorage,
    private readonly pinnedStorage: KeyValueStorage,
    /** Returns undefined for a saved value that isn't a row. */
    private readonly parseRow: (value: unknown) => Row | undefined,
  ) {
    this.savedKeys = new Set(storage.listKeys());
    this.pinnedKeys = new Set(pinnedStorage.listKeys());
  }

  getAtom(key: string): Atom<Row | undefined> {
    return this.getWritableAtom(key);
  }

  get(key: string): Row | undefined {
    return this.store.get(this.getAtom(key));
  }

  /** Sets all `rows` in one update. Without `shouldSave`, only those that are on disk already are written. */
  set(rows: [key: string, row: Row][], shouldSave: boolean): void {
    const changedRows = new Map(
      rows.filter(([key, row]) => JSON.stringify(row) !== JSON.stringify(this.get(key))),
    );
    const unsavedRows = rows.filter(([key]) => (this.savedKeys.has(key) ? changedRows.has(key) : shouldSave));
    this.saveRows(
      unsavedRows,
      [...changedRows].filter(([key]) => this.pinnedKeys.has(key)),
    );
    const updateAtom = atom(null, (_get, set) => {
      for (const [key, row] of changedRows) set(this.getWritableAtom(key), row);
    });
    this.store.set(updateAtom);
  }

  /** A key that has no row yet is pinned too. Throws when the disk is full. */
  pin(keys: string[]): void {
    const newKeys = keys.filter((key) => !this.pinnedKeys.has(key));
    if (newKeys.length === 0) return;
    this.pinnedStorage.setItems(newKeys.map((key) => [key, JSON.stringify(this.get(key) ?? null)]));
    for (const key of newKeys) this.pinnedKeys.add(key);
  }

  unpinExcept(retainedKeys: Set<string>): void {
    const keys = [...this.pinnedKeys].filter((key) => !retainedKeys.has(key));
    this.pinnedStorage.removeItems(keys);
    for (const key of keys) this.pinnedKeys.delete(key);
  }

  /** Removes the rows from `storage`. Those that have been read stay in memory. */
  evict(keys: string[]): void {
    if (keys.length === 0) return;
    this.storage.removeItems(keys);
    for (const key of keys) this.savedKeys.delete(key);
  }

  /** A pinned row stays. */
  remove(key: string): void {
    if (this.pinnedKeys.has(key)) return;
    this.evict([key]);
    this.store.set(this.getWritableAtom(key), undefined);
  }

  private saveRows(rows: [key: string, row: Row][], pinnedRows: [key: string, row: Row][]): void {
    const serializeRow = ([key, row]: [string, Row]): [string, string] => [key, JSON.stringify(row)];
    try {
      if (pinnedRows.length > 0) this.pinnedStorage.setItems(pinnedRows.map(serializeRow));
      if (rows.length > 0) this.storage.setItems(rows.map(serializeRow));
      for (const [key] of rows) this.savedKeys.add(key);
    } catch (error) {
      // A full disk must not fail the request whose response is being cached.
      console.warn(`Caching ${rows.length} rows failed`, error);
    }
  }

  private readRow(key: string): Row | undefined {
    if (this.pinnedKeys.has(key)) return this.parseRow(parseJson(this.pinnedStorage.getItem(key)));
    return this.savedKeys.has(key) ? this.parseRow(parseJson(this.storage.getItem(key))) : undefined;
  }

  private getWritableAtom(key: string): PrimitiveAtom<Row | undefined> {
    let rowAtom = this.atoms.get(key);
    if (!rowAtom) {
      rowAtom = atom(this.readRow(key));
      this.atoms.set(key, rowAtom);
    }
    return rowAtom;
  }
}
