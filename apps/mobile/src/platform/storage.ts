import * as SecureStore from "expo-secure-store";
import { openDatabaseSync } from "expo-sqlite";
import type { KeyValueStorage, SecureStorage } from "./types";

// The default accessibility makes tokens unreadable while the device is locked, when audio still reports progress.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItem(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItem(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

/** The table is that of expo-sqlite's key-value store, which has no synchronous batches. */
export function createSqliteStorage(databaseName: string): KeyValueStorage {
  const database = openDatabaseSync(databaseName);
  database.execSync("CREATE TABLE IF NOT EXISTS storage (key TEXT PRIMARY KEY NOT NULL, value TEXT)");
  return {
    getItem: (key) =>
      database.getFirstSync<{ value: string }>("SELECT value FROM storage WHERE key = ?", key)?.value ?? null,
    setItem: (key, value) => void database.runSync("REPLACE INTO storage VALUES (?, ?)", key, value),
    setItems: (entries) =>
      void database.runSync(
        "REPLACE INTO storage SELECT value ->> 0, value ->> 1 FROM json_each(?)",
        JSON.stringify(entries),
      ),
    removeItems: (keys) =>
      void database.runSync(
        "DELETE FROM storage WHERE key IN (SELECT value FROM json_each(?))",
        JSON.stringify(keys),
      ),
    // A range uses the index, which LIKE doesn't. 1114111 is the highest code point.
    listKeys: (prefix = "") =>
      database
        .getAllSync<{ key: string }>(
          "SELECT key FROM storage WHERE key >= ? AND key < ? || char(1114111)",
          prefix,
          prefix,
        )
        .map(({ key }) => key),
  };
}
