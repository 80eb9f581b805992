import { Settings } from "react-native";
import type { KeyValueStorage } from "./types";

const SETTINGS_KEY = "mantel.durableStorage";

type Entries = Record<string, string>;

function readEntries(): Entries {
  return (Settings.get(SETTINGS_KEY) as Entries | undefined) ?? {};
}

/**
 * tvOS may purge every file that an app writes, SQLite databases included, but keeps NSUserDefaults
 * (up to 500 KB). `Settings` can't list keys, so all entries share one dictionary.
 */
export const userDefaultsStorage: KeyValueStorage = {
  getItem: (key) => readEntries()[key] ?? null,
  setItem: (key, value) => Settings.set({ [SETTINGS_KEY]: { ...readEntries(), [key]: value } }),
  removeItem: (key) => {
    const { [key]: removedValue, ...remainingEntries } = readEntries();
    Settings.set({ [SETTINGS_KEY]: remainingEntries });
  },
  listKeys: () => Object.keys(readEntries()),
};
