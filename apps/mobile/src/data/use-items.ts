import type { Home } from "@mantel/contract/home";
import type { Item, ItemDetail, ItemQuery, SearchResults } from "@mantel/contract/items";
import type { Library } from "@mantel/contract/libraries";
import type { PhotoList } from "@mantel/contract/reading";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { getHome, getItem, getItems, getLibraries, getPhotos, getSearchResults } from "../api/items";
import { useAccount } from "./account-provider";
import { isStarted } from "./progress/progress-effects";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";
import { ABSENT_ATOM, useQuery, type Query, type QueryOptions } from "./use-query";

/** A longer list would push most other responses out of the cache. */
const MAXIMUM_PERSISTED_PHOTO_COUNT = 2000;

export const getItemId = (item: Item): string => item.id;

/** The item as any response carried it, so that a screen can draw before its detail arrives. It fetches nothing. */
export function useStoredItem(itemId: string | undefined): Item | undefined {
  const { items } = useAccount();
  return useAtomValue(itemId ? items.getAtom(itemId) : ABSENT_ATOM);
}

/** The known items among the first `count` of `itemIds`. */
export function useStoredItems(itemIds: string[], count?: number): Item[] {
  const { items } = useAccount();
  return useAtomValue(
    useMemo(
      () => atom((get) => itemIds.slice(0, count).flatMap((itemId) => get(items.getAtom(itemId)) ?? [])),
      [items, itemIds, count],
    ),
  );
}

export function useItem(itemId: string | null, options?: QueryOptions<ItemDetail>): Query<ItemDetail> {
  return useQuery(itemId === null ? null : getItem(itemId), options);
}

export function useItemPages(query: Omit<ItemQuery, "page"> | null): PagedQuery<Item> {
  return usePagedQuery(query && getItems(query), getItemId, {
    isPersisted: !query?.q,
    keepPreviousData: Boolean(query?.q),
  });
}

/** Continue and Next up follow each item's current progress. */
export function useHome(options?: QueryOptions<Home>): Query<Home> {
  const { data: home, ...query } = useQuery(getHome(), options);
  const data = useMemo(
    () =>
      home && {
        ...home,
        continueItems: home.continueItems.filter((item) => isStarted(item) && !item.progress?.completed),
        nextEpisodes: home.nextEpisodes.filter((episode) => !isStarted(episode)),
      },
    [home],
  );
  return { ...query, data };
}

export function useLibraries(): Query<Library[]> {
  return useQuery(getLibraries());
}

/** Fetches nothing for a blank `text`. The previous results stay while the next ones load. */
export function useSearch(text: string): Query<SearchResults> {
  const q = text.trim();
  return useQuery(q ? getSearchResults(q) : null, { isPersisted: false, keepPreviousData: q !== "" });
}

export function usePhotoList(galleryId: string, photoCount = 0): Query<PhotoList> {
  return useQuery(getPhotos(galleryId), { isPersisted: photoCount <= MAXIMUM_PERSISTED_PHOTO_COUNT });
}
