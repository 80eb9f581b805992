import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../../database/connection";

/**
 * What the files of an item, and of its descendants, say about it:
 * - `anchored`: one is where it was when it was read, so the item's `naturalKey` holds.
 * - `moving`: all that are present have moved and wait for their batch, so the `naturalKey` may be outdated.
 * - `vacant`: none is present.
 */
export type ItemState = "anchored" | "moving" | "vacant";

/** Leaves the files with `ignoredFileIds` out of account. */
export async function loadItemStates(
  database: Database,
  itemIds: string[],
  ignoredFileIds: string[] = [],
): Promise<Map<string, ItemState>> {
  if (itemIds.length === 0) return new Map();
  // `offset 0` keeps each step an index lookup, whatever the table's statistics say during a scan.
  const hasFile = (condition: SQL): SQL => sql`exists (
    with recursive family(id) as (
      select root.id
      union all select child.id from family, lateral (select id from items where parent_id = family.id offset 0) as child
    )
    select from family, lateral (
      select from media_files
      where item_id = family.id and status <> 'missing' and id <> all(${sql.param(ignoredFileIds)}::uuid[]) and ${condition}
      limit 1
    ) as file)`;
  const { rows } = await database.execute<{ id: string; state: ItemState }>(sql`
    select root.id, case
      when ${hasFile(sql`not has_moved`)} then 'anchored' when ${hasFile(sql`has_moved`)} then 'moving' else 'vacant'
    end as state
    from unnest(${sql.param([...new Set(itemIds)])}::uuid[]) as root(id)`);
  return new Map(rows.map(({ id, state }) => [id, state]));
}
