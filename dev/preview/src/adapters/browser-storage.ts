import type { KeyValueStorage } from "@mantel/mobile/src/platform/types";

/** Stores each entry in localStorage as `${namespace}:${key}`. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`;
  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    setItems: (entries) => entries.forEach(([key, value]) => localStorage.setItem(prefix + key, value)),
    removeItems: (keys) => keys.forEach((key) => localStorage.removeItem(prefix + key)),
    listKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
