import type { createStore } from "jotai";
import type { z } from "zod";
import { parseJson } from "../api/parse-response";
import type { KeyValueStorage } from "../platform/types";

export type Store = ReturnType<typeof createStore>;

export interface ScopedStorage extends KeyValueStorage {
  /** Removes every key and ignores later writes, so that a late response can't bring data back. */
  destroy: () => void;
}

/** A view of the keys of `storage` that start with `scope`. */
export function createScopedStorage(storage: KeyValueStorage, scope: string): ScopedStorage {
  const prefix = `${scope}/`;
  let isDestroyed = false;
  return {
    getItem: (key) => (isDestroyed ? null : storage.getItem(prefix + key)),
    setItem(key, value) {
      if (!isDestroyed) storage.setItem(prefix + key, value);
    },
    setItems(entries) {
      if (!isDestroyed) storage.setItems(entries.map(([key, value]) => [prefix + key, value]));
    },
    removeItems(keys) {
      if (!isDestroyed) storage.removeItems(keys.map((key) => prefix + key));
    },
    listKeys: (keyPrefix = "") => storage.listKeys(prefix + keyPrefix).map((key) => key.slice(prefix.length)),
    destroy() {
      isDestroyed = true;
      storage.removeItems(storage.listKeys(prefix));
    },
  };
}

/** The stored value, or undefined when it is absent or doesn't match `schema`. */
export function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  return schema.safeParse(parseJson(storage.getItem(key))).data;
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.setItem(key, JSON.stringify(value));
}
