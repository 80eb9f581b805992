import { and, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

type Keys = (string | null | undefined)[];

function bindDistinctKeys(keys: Keys): SQL {
  return sql`${sql.param([...new Set(keys)].filter(Boolean))}`;
}

export function isAnyOf(column: PgColumn, keys: Keys): SQL {
  return sql`${column} = any(${bindDistinctKeys(keys)})`;
}

/**
 * As `isAnyOf` with `condition`, but as one index lookup for each key. A scan outdates the table's statistics,
 * and PostgreSQL would then read the whole library for every batch. `offset 0` stops it from rewriting the lookup.
 */
export function isFoundByAnyOf(column: PgColumn, keys: Keys, condition?: SQL): SQL {
  return sql`${column.table}.id = any(array(
    select found.id from unnest(${bindDistinctKeys(keys)}::text[]) as given(key), lateral (
      select id from ${column.table} where ${and(sql`${column} = given.key`, condition)} offset 0
    ) as found))`;
}
