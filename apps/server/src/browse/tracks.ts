import { MAXIMUM_TRACK_COUNT, type Track, type TrackList, type TrackQuery } from "@mantel/contract/tracks";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import type { Login } from "../accounts/logins";
import { items } from "../catalog/schema";
import { getVisibleItemRow, isItemVisible } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { loadItems } from "../progress/item-selection";
import { isInLibraries, selectLibraries } from "./library-filter";

async function createSourceCondition(database: Database, account: Account, query: TrackQuery): Promise<SQL> {
  if (query.itemId === undefined) return isInLibraries(await selectLibraries(database, account, query));
  const { id, kind } = await getVisibleItemRow(database, account, query.itemId);
  if (kind === "track") return eq(items.id, id);
  if (kind === "album") return eq(items.parentId, id);
  return inArray(items.parentId, database.select({ id: items.id }).from(items).where(eq(items.parentId, id)));
}

/** Ordered by artist, then as the Artist and Album screens list their children. */
export async function listTracks(database: Database, login: Login, query: TrackQuery): Promise<TrackList> {
  const sourceCondition = await createSourceCondition(database, login.account, query);
  const condition = and(isItemVisible(login.account), eq(items.kind, "track"), sourceCondition);
  const { rows } = await database.execute<{ albumId: string; tracks: Track[] }>(sql`
    select album.id as "albumId",
      json_agg(
        json_build_object('id', track.id, 'title', track.title, 'artist', track.artist, 'durationMs', track.duration_ms)
        order by track.order_key, track.sort_title, track.id
      ) as tracks
    from (
      select id, parent_id, title, artist, duration_ms, order_key, sort_title from ${items}
      where ${condition} order by random() limit ${MAXIMUM_TRACK_COUNT}
    ) as track
    join ${items} as album on album.id = track.parent_id
    left join ${items} as artist on artist.id = album.parent_id
    group by album.id, artist.id
    order by artist.sort_title, artist.id, album.order_key, album.sort_title, album.id`);

  const tracksByAlbumId = new Map(rows.map(({ albumId, tracks }) => [albumId, tracks]));
  const albums = await loadItems(database, login, [...tracksByAlbumId.keys()]);
  return albums.map((album) => ({ album, tracks: tracksByAlbumId.get(album.id) ?? [] }));
}
