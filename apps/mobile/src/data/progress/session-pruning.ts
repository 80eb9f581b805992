import { z } from "zod";
import type { KeyValueStorage } from "../../platform/types";
import { readJson, writeJson } from "../storage";
import type { ProgressDependencies } from "./progress-session";
import { SESSION_KEY_PREFIX } from "./session-state";

/** About 120 KB per account; tvOS keeps 500 KB for the whole app. */
export const MAXIMUM_SESSION_COUNT = 200;
const RECENT_KEYS_KEY = "recent-progress-sessions";

/** Most recently used first. */
function readRecentKeys(storage: KeyValueStorage): string[] {
  return readJson(storage, RECENT_KEYS_KEY, z.array(z.string())) ?? [];
}

export function recordSessionUse(storage: KeyValueStorage, storageKey: string): void {
  const recentKeys = readRecentKeys(storage);
  if (recentKeys[0] === storageKey) return;
  const otherKeys = recentKeys.filter((key) => key !== storageKey);
  writeJson(storage, RECENT_KEYS_KEY, [storageKey, ...otherKeys].slice(0, MAXIMUM_SESSION_COUNT));
}

/** Removes the sessions past the limit whose positions the server has. The next use starts from its record. */
export function pruneStoredSessions({ storage, pendingWrites }: ProgressDependencies): void {
  const storedKeys = storage.listKeys().filter((key) => key.startsWith(SESSION_KEY_PREFIX));
  const unsentKeys = pendingWrites.getState().writes.map(({ coalescingKey }) => coalescingKey);
  const keptKeys = new Set([...readRecentKeys(storage), ...unsentKeys]);
  const excessCount = Math.max(0, storedKeys.length - MAXIMUM_SESSION_COUNT);
  if (excessCount > 0)
    storage.removeItems(storedKeys.filter((key) => !keptKeys.has(key)).slice(0, excessCount));
}
