import type { Item } from "@mantel/contract/items";
import type { TrackList, TrackQuery } from "@mantel/contract/tracks";
import type { Getter } from "jotai";
import type { AccountStores } from "../account-stores";
import type { DownloadEntry } from "./download-index";
import { compareNaturally } from "./downloaded-catalog";

type Stores = Pick<AccountStores, "downloads" | "items">;

export function listCompleteEntries(get: Getter, { downloads }: Stores): DownloadEntry[] {
  return downloads ? [...get(downloads.index.completeGroupsAtom).values()].flat() : [];
}

export function readItems(get: Getter, { items }: Stores, itemIds: (string | undefined)[]): Item[] {
  return [...new Set(itemIds)].flatMap((itemId) => (itemId ? get(items.getAtom(itemId)) : undefined) ?? []);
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
