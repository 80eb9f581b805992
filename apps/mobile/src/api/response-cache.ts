import { z } from "zod";
import type { KeyValueStorage } from "../platform/types";
import { readJson, writeJson } from "./storage";

const DEFAULT_MAXIMUM_SIZE = 4_000_000;
const INDEX_KEY = "index";

/** Path and size of each response, least recently written first. */
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

export interface ResponseCache {
  read: <Data>(path: string, schema: z.ZodType<Data>) => Data | undefined;
  write: (path: string, data: unknown) => void;
  remove: (path: string) => void;
  /** In characters of JSON, which is close to bytes. */
  getSize: () => number;
  clear: () => void;
}

/** The last response for each path. Past `maximumSize`, the least recently written ones are evicted. */
export function createResponseCache(
  storage: KeyValueStorage,
  maximumSize = DEFAULT_MAXIMUM_SIZE,
): ResponseCache {
  const sizes = new Map(readJson(storage, INDEX_KEY, indexSchema));
  const getSize = (): number => [...sizes.values()].reduce((total, size) => total + size, 0);

  function removeEntry(path: string): void {
    storage.removeItem(path);
    sizes.delete(path);
  }

  function writeEntry(path: string, data: unknown): void {
    const text = JSON.stringify(data);
    sizes.delete(path);
    sizes.set(path, text.length);
    for (const oldestPath of sizes.keys()) {
      if (getSize() <= maximumSize) break;
      removeEntry(oldestPath);
    }
    writeJson(storage, INDEX_KEY, [...sizes]);
    if (sizes.has(path) && storage.getItem(path) !== text) storage.setItem(path, text);
  }

  return {
    getSize,
    remove: removeEntry,
    read: (path, schema) => readJson(storage, path, schema),
    write(path, data) {
      try {
        writeEntry(path, data);
      } catch (error) {
        // A full disk must not fail the request whose response is being cached.
        console.warn(`Caching the response of ${path} failed`, error);
      }
    },
    clear() {
      for (const key of storage.listKeys()) storage.removeItem(key);
      sizes.clear();
    },
  };
}
