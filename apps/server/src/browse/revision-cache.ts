import { LRUCache } from "lru-cache";
import type { Account } from "../accounts/accounts";
import { createViewerKey, type VisibleLibrary } from "../catalog/viewer-policy";

const DEFAULT_ENTRY_COUNT = 500;

interface AggregateKey {
  account: Account;
  selectedLibraries: VisibleLibrary[];
  /** Whatever else the value depends on, apart from the libraries' rows of `items`. */
  parameters?: unknown;
}

type GetCached<Value> = (key: AggregateKey, compute: () => Promise<Value>) => Promise<Value>;

/**
 * Caches an aggregate over whole libraries. No entry is ever invalidated: its key holds the libraries' revisions,
 * which PostgreSQL replaces whenever any process changes their items.
 */
export function createRevisionCache<Value extends number | object>(
  maximumEntryCount = DEFAULT_ENTRY_COUNT,
): GetCached<Value> {
  const cache = new LRUCache<string, Value>({ max: maximumEntryCount });
  return async ({ account, selectedLibraries, parameters }, compute) => {
    const revisions = selectedLibraries.map(({ revision }) => revision);
    const key = JSON.stringify([createViewerKey(account), revisions, parameters]);
    const value = cache.get(key) ?? (await compute());
    cache.set(key, value);
    return value;
  };
}
