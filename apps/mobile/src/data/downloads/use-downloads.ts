import type { Item, ItemDetail, ItemQuery } from "@mantel/contract/items";
import { atom, useAtomValue, type Getter } from "jotai";
import { useMemo } from "react";
import { getLibraries } from "../../api/items";
import { useAccount } from "../account-provider";
import type { DownloadEntry } from "./download-index";
import type { DownloadStore } from "./download-store";
import { queryItems } from "./downloaded-catalog";
import {
  isServedByDevice,
  listCompleteEntries,
  readDownloadedItems,
  readItems,
  readNextEpisode,
} from "./downloaded-items";

const RECENT_ITEM_COUNT = 20;
const NO_ENTRIES: DownloadEntry[] = [];
const NO_ITEMS: Item[] = [];

/** For a screen that only a phone or a tablet reaches. */
export function useDownloadStore(): DownloadStore {
  const { downloads } = useAccount();
  if (!downloads) throw new Error("useDownloadStore requires a device with downloads");
  return downloads;
}

/** The downloads that the user chose, in the order of their requests. */
export function useDownloadEntries(): DownloadEntry[] {
  const { downloads } = useAccount();
  return useAtomValue(useMemo(() => downloads?.index.chosenEntriesAtom ?? atom(NO_ENTRIES), [downloads]));
}

export function useHasDownloads(): boolean {
  const { downloads } = useAccount();
  return useAtomValue(
    useMemo(
      () => atom((get) => downloads !== null && get(downloads.index.chosenEntriesAtom).length > 0),
      [downloads],
    ),
  );
}

/** Whether the item can't be played or opened now: the server is unreachable, and nothing of it is downloaded. */
export function useIsUnavailable(itemId: string): boolean {
  const { downloads, isOfflineAtom } = useAccount();
  return useAtomValue(
    useMemo(
      () =>
        atom(
          (get) =>
            downloads !== null && get(isOfflineAtom) && !get(downloads.index.availableIdsAtom).has(itemId),
        ),
      [downloads, isOfflineAtom, itemId],
    ),
  );
}

export function useIsServedByDevice(itemId: string | undefined): boolean {
  const stores = useAccount();
  return useAtomValue(useMemo(() => atom((get) => isServedByDevice(get, stores, itemId)), [stores, itemId]));
}

export function useNextEpisode(series: ItemDetail): Item | null {
  const stores = useAccount();
  return useAtomValue(useMemo(() => atom((get) => readNextEpisode(get, stores, series)), [stores, series]));
}

/** The downloaded items that match `query`, while the server is unreachable or has lost a child of its parent. */
export function useDownloadedMatches(query: Omit<ItemQuery, "page"> | null): Item[] {
  const stores = useAccount();
  const queryJson = JSON.stringify(query);
  return useAtomValue(
    useMemo(() => {
      const parsedQuery = JSON.parse(queryJson) as typeof query;
      return atom((get) => {
        if (!parsedQuery || !isServedByDevice(get, stores, parsedQuery.parentId)) return NO_ITEMS;
        const { q, kind, parentId } = parsedQuery;
        const includesEntry = (entry: DownloadEntry): boolean =>
          entry.kind !== "track" || Boolean(q) || kind === "track" || entry.groupId === parentId;
        const libraries = get(stores.responses.getAtom(getLibraries())) ?? [];
        return queryItems(readDownloadedItems(get, stores, includesEntry), parsedQuery, libraries);
      });
    }, [stores, queryJson]),
  );
}

function readRecentItems(get: Getter, stores: ReturnType<typeof useAccount>, isMusic: boolean): Item[] {
  const itemIds = listCompleteEntries(get, stores)
    .filter(({ kind }) => (kind === "track") === isMusic)
    .map(({ kind, groupId, rootId }) => (kind === "episode" ? rootId : groupId));
  return readItems(get, stores, [...new Set(itemIds.reverse())].slice(0, RECENT_ITEM_COUNT));
}

/** The latest albums, or else the latest movies, series, books and galleries, that have a download. */
export function useRecentDownloads({ isMusic }: { isMusic: boolean }): Item[] {
  const stores = useAccount();
  return useAtomValue(useMemo(() => atom((get) => readRecentItems(get, stores, isMusic)), [stores, isMusic]));
}
