import type { Home } from "@mantel/contract/home";
import type {
  Item,
  ItemDetail,
  ItemGroup,
  ItemGroupQuery,
  ItemQuery,
  SearchResults,
} from "@mantel/contract/items";
import type { Library } from "@mantel/contract/libraries";
import type { PhotoList } from "@mantel/contract/reading";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { isNotFound } from "../api/errors";
import {
  getHome,
  getItem,
  getItemGroups,
  getItems,
  getLibraries,
  getPhotos,
  getSearchResults,
} from "../api/items";
import { useAccount, useIsOffline } from "./account-provider";
import { compareNaturally, groupItems, searchItems } from "./downloads/downloaded-catalog";
import { useDownloadedMatches, useHasDownloads } from "./downloads/use-downloads";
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

/** A downloaded item stays when the server no longer has it. */
export function useItem(itemId: string | null, options?: QueryOptions<ItemDetail>): Query<ItemDetail> {
  const { responses } = useAccount();
  const endpoint = itemId === null ? null : getItem(itemId);
  const query = useQuery(endpoint, options);
  const isDownloadOnly = endpoint && isNotFound(query.error) && responses.isPinned(endpoint);
  return isDownloadOnly ? { ...query, error: undefined } : query;
}

/** `pages` with `entries` in place of its own. */
function replaceEntries<Entry>(pages: PagedQuery<Entry>, entries: Entry[]): PagedQuery<Entry> {
  const totalCount = pages.hasMore ? pages.totalCount : entries.length;
  return { ...pages, data: entries, totalCount, error: undefined, isLoading: false };
}

/** While the server is unreachable, the downloaded matches join the stored pages, or stand in for them. */
export function useItemPages(query: Omit<ItemQuery, "page"> | null): PagedQuery<Item> {
  const isSearch = Boolean(query?.q);
  const isInNaturalOrder = query?.parentId !== undefined;
  const pages = usePagedQuery(query && getItems(query), getItemId, {
    isPersisted: !isSearch,
    keepPreviousData: isSearch,
  });
  const downloadedItems = useDownloadedMatches(query);
  // A search's pages are those of the previous text.
  const storedItems = isSearch ? undefined : pages.data;
  const offlineItems = useMemo(() => {
    if (downloadedItems.length === 0) return undefined;
    const items = [
      ...new Map([...(storedItems ?? []), ...downloadedItems].map((item) => [item.id, item])).values(),
    ];
    return isInNaturalOrder && items.length > (storedItems?.length ?? Infinity)
      ? items.sort(compareNaturally)
      : items;
  }, [storedItems, downloadedItems, isInNaturalOrder]);
  return offlineItems ? replaceEntries(pages, offlineItems) : pages;
}

const getGroupName = ({ name }: ItemGroup): string => name;

/** Authors or series. Without a stored page, those of the downloads stand in while the server is unreachable. */
export function useItemGroups(query: Omit<ItemGroupQuery, "page"> | null): PagedQuery<ItemGroup> {
  const pages = usePagedQuery(query && getItemGroups(query), getGroupName);
  const downloadedItems = useDownloadedMatches(
    query && { libraryId: query.libraryId, libraryKind: query.libraryKind },
  );
  const groups = query && !pages.data ? groupItems(downloadedItems, query.by) : [];
  return groups.length > 0 ? replaceEntries(pages, groups) : pages;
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

/**
 * Fetches nothing for a blank `text`. The previous results stay while the next ones load. While the server is
 * unreachable, it searches the downloads.
 */
export function useSearch(text: string): Query<SearchResults> {
  const q = text.trim();
  const query = useQuery(q ? getSearchResults(q) : null, { isPersisted: false, keepPreviousData: q !== "" });
  const downloadedItems = useDownloadedMatches(q ? { q } : null);
  const [isOffline, hasDownloads] = [useIsOffline(), useHasDownloads()];
  const searchesDownloads = q !== "" && isOffline && (hasDownloads || downloadedItems.length > 0);
  const data = useMemo(() => searchItems(downloadedItems, q), [downloadedItems, q]);
  return searchesDownloads ? { ...query, data, error: undefined, isLoading: false } : query;
}

export function usePhotoList(galleryId: string, photoCount = 0): Query<PhotoList> {
  return useQuery(getPhotos(galleryId), { isPersisted: photoCount <= MAXIMUM_PERSISTED_PHOTO_COUNT });
}
