import { atom, type Atom, type PrimitiveAtom } from "jotai";
import { parseJson } from "../api/parse-response";
import type { KeyValueStorage } from "../platform/types";
import type { Store } from "./storage";

/** Rows by key. Each is one atom, which starts with the saved row and changes only with its content. */
export class CachedTable<Row> {
  /** The keys of the rows on disk. */
  readonly savedKeys: Set<string>;
  private readonly atoms = new Map<string, PrimitiveAtom<Row | undefined>>();

  constructor(
    private readonly store: Store,
    private readonly storage: KeyValueStorage,
    /** Returns undefined for a saved value that isn't a row. */
    private readonly parseRow: (value: unknown) => Row | undefined,
  ) {
    this.savedKeys = new Set(storage.listKeys());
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
    this.saveRows(unsavedRows);
    const updateAtom = atom(null, (_get, set) => {
      for (const [key, row] of changedRows) set(this.getWritableAtom(key), row);
    });
    this.store.set(updateAtom);
  }

  /** Removes the rows from disk. Those that have been read stay in memory. */
  evict(keys: string[]): void {
    if (keys.length === 0) return;
    this.storage.removeItems(keys);
    for (const key of keys) this.savedKeys.delete(key);
  }

  remove(key: string): void {
    this.evict([key]);
    this.store.set(this.getWritableAtom(key), undefined);
  }

  private saveRows(rows: [key: string, row: Row][]): void {
    if (rows.length === 0) return;
    try {
      this.storage.setItems(rows.map(([key, row]) => [key, JSON.stringify(row)]));
      for (const [key] of rows) this.savedKeys.add(key);
    } catch (error) {
      // A full disk must not fail the request whose response is being cached.
      console.warn(`Caching ${rows.length} rows failed`, error);
    }
  }

  private getWritableAtom(key: string): PrimitiveAtom<Row | undefined> {
    let rowAtom = this.atoms.get(key);
    if (!rowAtom) {
      rowAtom = atom(
        this.savedKeys.has(key) ? this.parseRow(parseJson(this.storage.getItem(key))) : undefined,
      );
      this.atoms.set(key, rowAtom);
    }
    return rowAtom;
  }
}
