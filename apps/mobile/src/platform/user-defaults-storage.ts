import { Settings } from "react-native";
import type { KeyValueStorage } from "./types";

const SETTINGS_KEY = "mantel.durableStorage";

type Entries = Record<string, string>;

function readEntries(): Entries {
  return (Settings.get(SETTINGS_KEY) as Entries | undefined) ?? {};
}

function writeEntries(entries: [key: string, value: string][]): void {
  Settings.set({ [SETTINGS_KEY]: Object.fromEntries(entries) });
}

/**
 * tvOS may purge every file that an app writes, SQLite databases included, but keeps NSUserDefaults
 * (up to 500 KB). `Settings` can't list keys, so all entries share one dictionary.
 */
export const userDefaultsStorage: KeyValueStorage = {
  getItem: (key) => readEntries()[key] ?? null,
  setItem: (key, value) => userDefaultsStorage.setItems([[key, value]]),
  setItems: (entries) => writeEntries([...Object.entries(readEntries()), ...entries]),
  removeItems: (keys) => writeEntries(Object.entries(readEntries()).filter(([key]) => !keys.includes(key))),
  listKeys: (prefix = "") => Object.keys(readEntries()).filter((key) => key.startsWith(prefix)),
};
