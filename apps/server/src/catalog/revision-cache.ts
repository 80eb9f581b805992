import { eq, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import type { Database } from "../database/connection";
import { libraries } from "../libraries/schema";
import type { VisibleLibrary } from "./visibility";

const DEFAULT_ENTRY_COUNT = 500;

/** Call it in each transaction that adds, hides or redescribes a library's items. */
export async function markLibraryChanged(transaction: Database, libraryId: string): Promise<void> {
  await transaction
    .update(libraries)
    .set({ revision: sql`gen_random_uuid()` })
    .where(eq(libraries.id, libraryId));
}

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
