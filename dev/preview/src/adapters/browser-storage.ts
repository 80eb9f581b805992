import type { KeyValueStorage } from "@mantel/mobile/src/platform/types";
import { createStore, delMany, entries, setMany } from "idb-keyval";

/** Stores each entry in localStorage as `${namespace}:${key}`. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`;
  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    setItems: (newEntries) => newEntries.forEach(([key, value]) => localStorage.setItem(prefix + key, value)),
    removeItems: (keys) => keys.forEach((key) => localStorage.removeItem(prefix + key)),
    listKeys: (keyPrefix = "") =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix + keyPrefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** For more than localStorage holds. It reads IndexedDB once, and writes through to it. */
export async function loadIndexedStorage(databaseName: string): Promise<KeyValueStorage> {
  const store = createStore(databaseName, "storage");
  const values = new Map(await entries<string, string>(store));
  function setItems(newEntries: [string, string][]): void {
    for (const [key, value] of newEntries) values.set(key, value);
    void setMany(newEntries, store);
  }
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => setItems([[key, value]]),
    setItems,
    removeItems(keys) {
      for (const key of keys) values.delete(key);
      void delMany(keys, store);
    },
    listKeys: (prefix = "") => [...values.keys()].filter((key) => key.startsWith(prefix)),
  };
}
