import { LRUCache } from "lru-cache";
import type { VisibleLibrary } from "../catalog/viewer-policy";

const DEFAULT_ENTRY_COUNT = 500;

type GetCached<Value> = (
  selectedLibraries: VisibleLibrary[],
  parameters: unknown,
  compute: () => Promise<Value>,
) => Promise<Value>;

/** For an aggregate over whole libraries. Its key holds their revisions, so a change by any process outdates it. */
export function createRevisionCache<Value extends number | object>(
  maximumEntryCount = DEFAULT_ENTRY_COUNT,
): GetCached<Value> {
  const cache = new LRUCache<string, Value>({ max: maximumEntryCount });
  return async (selectedLibraries, parameters, compute) => {
    const key = JSON.stringify([selectedLibraries.map(({ revision }) => revision), parameters]);
    const value = cache.get(key) ?? (await compute());
    cache.set(key, value);
    return value;
  };
}
