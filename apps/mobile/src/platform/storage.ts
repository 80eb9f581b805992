import * as SecureStore from "expo-secure-store";
import { SQLiteStorage } from "expo-sqlite/kv-store";
import type { KeyValueStorage, SecureStorage } from "./types";

// The default accessibility makes tokens unreadable while the device is locked, when audio still reports progress.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItem(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItem(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

export function createSqliteStorage(databaseName: string): KeyValueStorage {
  const storage = new SQLiteStorage(databaseName);
  return {
    getItem: (key) => storage.getItemSync(key),
    setItem: (key, value) => storage.setItemSync(key, value),
    removeItem: (key) => void storage.removeItemSync(key),
    listKeys: () => storage.getAllKeysSync(),
  };
}
