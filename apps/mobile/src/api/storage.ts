import type { z } from "zod";
import type { KeyValueStorage } from "../platform/types";
import { parseJson } from "./parse-response";

export interface ScopedStorage extends KeyValueStorage {
  /** Removes every key and ignores later writes, so that a late response can't bring data back. */
  destroy: () => void;
}

/** A view of the keys of `storage` that start with `scope`. */
export function createScopedStorage(storage: KeyValueStorage, scope: string): ScopedStorage {
  const prefix = `${scope}/`;
  let isDestroyed = false;
  const listFullKeys = (): string[] => storage.listKeys().filter((key) => key.startsWith(prefix));
  return {
    getItem: (key) => (isDestroyed ? null : storage.getItem(prefix + key)),
    setItem(key, value) {
      if (!isDestroyed) storage.setItem(prefix + key, value);
    },
    removeItem(key) {
      if (!isDestroyed) storage.removeItem(prefix + key);
    },
    listKeys: () => listFullKeys().map((key) => key.slice(prefix.length)),
    destroy() {
      isDestroyed = true;
      for (const key of listFullKeys()) storage.removeItem(key);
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
