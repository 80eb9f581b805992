import type { Item, ItemDetail } from "@mantel/contract/items";
import type { TrackList, TrackQuery } from "@mantel/contract/tracks";
import type { Getter } from "jotai";
import type { AccountStores } from "../account-stores";
import type { DownloadEntry } from "./download-index";
import { compareNaturally } from "./downloaded-catalog";

type Stores = Pick<AccountStores, "downloads" | "items" | "isOfflineAtom">;

export function listCompleteEntries(get: Getter, { downloads }: Stores): DownloadEntry[] {
  return downloads ? [...get(downloads.index.completeGroupsAtom).values()].flat() : [];
}

export function readItems(get: Getter, { items }: Stores, itemIds: (string | undefined)[]): Item[] {
  return [...new Set(itemIds)].flatMap((itemId) => (itemId ? get(items.getAtom(itemId)) : undefined) ?? []);
}

/** Whether the server can't supply the item: it is unreachable, or has lost a download of the item or of a descendant. */
export function isServedByDevice(
  get: Getter,
  { downloads, isOfflineAtom }: Stores,
  itemId: string | undefined,
): boolean {
  return (
    get(isOfflineAtom) ||
    (itemId !== undefined && downloads !== null && get(downloads.missingIdsAtom).has(itemId))
  );
}

/** `nextItem` of a series or a season. While that can't play, the first unwatched episode that is downloaded. */
export function readNextEpisode(get: Getter, stores: Stores, { id, nextItem }: ItemDetail): Item | null {
  if (!get(stores.isOfflineAtom)) return nextItem;
  const episodeIds = listCompleteEntries(get, stores)
    .filter(({ groupId, rootId }) => groupId === id || rootId === id)
    .map(({ itemId }) => itemId);
  if (nextItem && episodeIds.includes(nextItem.id)) return nextItem;
  const episodes = readItems(get, stores, episodeIds).sort(compareNaturally);
  return episodes.find(({ progress }) => !progress?.completed) ?? nextItem;
}

/** The downloaded items and their parents. `includesEntry` spares a list the reading of thousands of songs. */
export function readDownloadedItems(
  get: Getter,
  stores: Stores,
  includesEntry: (entry: DownloadEntry) => boolean,
): Item[] {
  const itemIds = listCompleteEntries(get, stores).flatMap((entry) => [
    includesEntry(entry) ? entry.itemId : undefined,
    entry.groupId,
    entry.rootId,
  ]);
  return readItems(get, stores, itemIds);
}

/** Whether `itemId` names an album whose downloads are the songs that the server was last known to have. */
export function isAlbumDownloaded(
  get: Getter,
  { downloads, items }: Stores,
  itemId: string | undefined,
): boolean {
  if (!downloads || itemId === undefined || get(downloads.missingIdsAtom).has(itemId)) return false;
  const album = get(items.getAtom(itemId));
  return (
    album?.kind === "album" &&
    get(downloads.index.completeGroupsAtom).get(itemId)?.length === album.childCount
  );
}

/** The downloaded part of what `getTracks` lists. */
export function listDownloadedTracks(
  get: Getter,
  stores: Stores,
  { itemId, libraryId }: TrackQuery,
): TrackList {
  const entries = listCompleteEntries(get, stores).filter(
    (entry) =>
      entry.kind === "track" &&
      (itemId === undefined || [entry.itemId, entry.groupId, entry.rootId].includes(itemId)),
  );
  return readItems(
    get,
    stores,
    entries.map(({ groupId }) => groupId),
  )
    .filter((album) => libraryId === undefined || album.libraryId === libraryId)
    .sort(
      (left, right) => (left.artist ?? "").localeCompare(right.artist ?? "") || compareNaturally(left, right),
    )
    .map((album) => {
      const trackIds = entries.filter(({ groupId }) => groupId === album.id).map((entry) => entry.itemId);
      return { album, tracks: readItems(get, stores, trackIds).sort(compareNaturally) };
    });
}
