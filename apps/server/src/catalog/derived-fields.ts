import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../database/connection";

// Each `scope` is a condition on the alias `item`. Every statement writes only the rows that differ.

const PARENT_KINDS = sql`('series', 'season', 'artist', 'album', 'gallery')`;

/** Repeats `statement` until it changes no row. Each execution updates one level of the hierarchy. */
async function executeUntilUnchanged(database: Database, statement: SQL): Promise<void> {
  while ((await database.execute(statement)).rowCount);
}

/** Hides the items whose files are gone. An unreadable book or comic stays, so that the reader can say why. */
export async function updateMissingItems(database: Database, scope: SQL): Promise<void> {
  await database.execute(sql`
    update items as item set missing = not item.missing
    where ${scope} and item.kind not in ${PARENT_KINDS} and item.missing = exists (
      select from media_files as file
      where file.item_id = item.id
        and (file.status = 'indexed' or file.status = 'unreadable' and item.kind in ('ebook', 'comic'))
    )`);
}

/** Sets a parent's child count, visibility and duration, and the artwork that it takes from its first child. */
export function summarizeChildren(database: Database, scope: SQL): Promise<void> {
  return executeUntilUnchanged(
    database,
    sql`
    update items set (child_count, missing, duration_ms, artwork_id) =
      (summary.child_count, summary.missing, summary.duration_ms, summary.artwork_id)
    from (
      select item.id, children.child_count, children.missing,
        case when item.kind = 'album' then children.duration_ms end as duration_ms,
        case when item.kind in ('season', 'album') then item.artwork_id else coalesce(item.own_artwork_id, (
          select case child.kind when 'season' then child.own_artwork_id else child.artwork_id end
          from items as child
          where child.parent_id = item.id and not child.missing
            and case child.kind when 'season' then child.own_artwork_id else child.artwork_id end is not null
          order by child.kind = 'gallery', child.order_key limit 1
        )) end as artwork_id
      from items as item, lateral (
        select count(*) filter (where kind <> 'gallery')::int as child_count, count(*) = 0 as missing,
          sum(duration_ms)::bigint as duration_ms
        from items where parent_id = item.id and not missing
      ) as children
      where ${scope} and item.kind in ${PARENT_KINDS}
    ) as summary
    where items.id = summary.id and (items.child_count, items.missing, items.duration_ms, items.artwork_id)
      is distinct from (summary.child_count, summary.missing, summary.duration_ms, summary.artwork_id)`,
  );
}

/** A series without a backdrop shows its first episode's still. */
async function updateSeriesBackdrops(database: Database, scope: SQL): Promise<void> {
  const backdropId = sql`coalesce(item.own_backdrop_id, (
    select artwork_id from items
    where series_id = item.id and kind = 'episode' and not missing order by order_key limit 1
  ))`;
  await database.execute(sql`
    update items as item set backdrop_id = ${backdropId}
    where ${scope} and item.kind = 'series' and item.backdrop_id is distinct from ${backdropId}`);
}

/**
 * By item kind and column, the value that an `item` takes from its `parent`. Seasons precede episodes, which
 * take what their season has taken from the series.
 */
const INHERITED_VALUES = {
  track: {
    artwork_id: sql`coalesce(item.own_artwork_id, parent.artwork_id)`,
    backdrop_id: sql`parent.backdrop_id`,
    album_title: sql`parent.title`,
  },
  season: {
    artwork_id: sql`coalesce(item.own_artwork_id, parent.artwork_id)`,
    backdrop_id: sql`parent.backdrop_id`,
    series_id: sql`parent.id`,
    series_title: sql`parent.title`,
  },
  episode: {
    backdrop_id: sql`parent.backdrop_id`,
    series_id: sql`parent.series_id`,
    series_title: sql`parent.series_title`,
  },
};

export async function inheritFromParents(database: Database, scope: SQL): Promise<void> {
  for (const [kind, valuesByColumn] of Object.entries(INHERITED_VALUES)) {
    const columns = Object.keys(valuesByColumn).map((name) => sql.identifier(name));
    const currentValues = columns.map((column) => sql`item.${column}`);
    const values = Object.values(valuesByColumn);
    // drizzle writes an array as a list in parentheses.
    await database.execute(sql`
      update items as item set ${columns} = row${values}
      from items as parent
      where ${scope} and item.kind = ${kind} and parent.id = item.parent_id
        and ${currentValues} is distinct from ${values}`);
  }
}

/** An item without artwork takes the tint of its backdrop. */
export async function copyArtworkColors(database: Database, scope: SQL): Promise<void> {
  await database.execute(sql`
    update items set thumbhash = colors.thumbhash, tint = colors.tint
    from (
      select item.id, case when item.artwork_id is not null then artwork.thumbhash end as thumbhash, artwork.tint
      from items as item left join artwork on artwork.id = coalesce(item.artwork_id, item.backdrop_id)
      where ${scope}
    ) as colors
    where items.id = colors.id and (items.thumbhash, items.tint) is distinct from (colors.thumbhash, colors.tint)`);
}

/** Recomputes what items take from their children, their parents and their artwork. */
export async function updateDerivedFields(database: Database, scope: SQL): Promise<void> {
  await summarizeChildren(database, scope);
  await updateSeriesBackdrops(database, scope);
  await inheritFromParents(database, scope);
  await copyArtworkColors(database, scope);
}
