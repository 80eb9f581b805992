import { PAGE_SIZE, type Page } from "@mantel/contract/common";
import { atom, useAtomValue } from "jotai";
import { useCallback, useMemo, useRef, useState } from "react";
import { getPage, type Endpoint } from "../api/endpoint";
import { useAccount } from "./account-provider";
import { useRevalidation, type Query, type QueryOptions } from "./use-query";

/** Deeper pages of a long list would push every other screen's response out of the cache. */
const PERSISTED_PAGE_COUNT = 10;
const INITIAL_RANGE = { pageCount: 1, visiblePageNumber: undefined as number | undefined };

export interface PagedQuery<Entry> extends Query<Entry[]> {
  totalCount: number | undefined;
  hasMore: boolean;
  /** Does nothing while a page is loading or after the last page. */
  loadMore: () => void;
  /** A list reports its first visible entry, so that only the pages around it are refetched. */
  setVisibleIndex: (entryIndex: number) => void;
}

/** The last page, and the visible one with its neighbours. Without `visiblePageNumber`, all pages. */
function listNearbyPages({ pageCount, visiblePageNumber }: typeof INITIAL_RANGE): number[] {
  return Array.from({ length: pageCount }, (_, index) => index + 1).filter(
    (pageNumber) => pageNumber === pageCount || Math.abs(pageNumber - (visiblePageNumber ?? pageNumber)) <= 1,
  );
}

/** Like `useQuery`, for a route that takes `page`. `getEntryKey` removes entries that two pages share. */
export function usePagedQuery<Entry>(
  list: Endpoint<Page<Entry>> | null,
  getEntryKey: (entry: Entry) => string,
  { isPersisted = true, keepPreviousData }: QueryOptions<never> = {},
): PagedQuery<Entry> {
  const { responses } = useAccount();
  const path = list?.path ?? "";
  const schema = list?.schema;
  const [rangesByPath, setRangesByPath] = useState<Record<string, typeof INITIAL_RANGE>>({});
  const range = rangesByPath[path] ?? INITIAL_RANGE;
  const { pageCount } = range;

  const pagesAtom = useMemo(
    () =>
      atom((get) => {
        const pages: Page<Entry>[] = [];
        while (schema && pages.length < pageCount) {
          const page = get(responses.getAtom(getPage({ method: "GET", path, schema }, pages.length + 1)));
          if (!page) break;
          pages.push(page);
        }
        return pages.length > 0 ? pages : undefined;
      }),
    [responses, path, schema, pageCount],
  );
  const storedPages = useAtomValue(pagesAtom);

  const key = list && JSON.stringify([path, listNearbyPages(range)]);
  const requests = useRef({ key, path, freshPaths: new Set<string>() });
  /** A scroll needs only the pages that are stale. Any other cause makes all pages stale. */
  async function fetchStalePages(): Promise<void> {
    const isScroll = path === requests.current.path && key !== requests.current.key;
    const freshPaths = isScroll ? requests.current.freshPaths : new Set<string>();
    requests.current = { key, path, freshPaths };
    const pageFetches = listNearbyPages(range).map(async (pageNumber) => {
      const page = list && getPage(list, pageNumber);
      if (!page || freshPaths.has(page.path)) return;
      await responses.fetch(page, isPersisted && pageNumber <= PERSISTED_PAGE_COUNT);
      freshPaths.add(page.path);
    });
    await Promise.all(pageFetches);
  }
  const { data: pages, ...query } = useRevalidation(key, fetchStalePages, storedPages, { keepPreviousData });

  const entries = useMemo(
    () =>
      pages && [
        ...new Map(pages.flatMap(({ items }) => items).map((entry) => [getEntryKey(entry), entry])).values(),
      ],
    [pages, getEntryKey],
  );
  const lastPage = pages?.at(-1);
  const hasMore = lastPage !== undefined && lastPage.page * lastPage.pageSize < lastPage.totalCount;
  const updateRange = useCallback(
    (changes: Partial<typeof INITIAL_RANGE>) =>
      setRangesByPath((ranges) => ({ ...ranges, [path]: { ...INITIAL_RANGE, ...ranges[path], ...changes } })),
    [path],
  );
  const canLoadMore = hasMore && storedPages?.length === pageCount;
  const loadMore = useCallback(() => {
    if (canLoadMore) updateRange({ pageCount: pageCount + 1 });
  }, [canLoadMore, pageCount, updateRange]);

  function setVisibleIndex(entryIndex: number): void {
    const visiblePageNumber = Math.floor(entryIndex / PAGE_SIZE) + 1;
    if (visiblePageNumber !== range.visiblePageNumber) updateRange({ visiblePageNumber });
  }

  return { ...query, data: entries, totalCount: lastPage?.totalCount, hasMore, loadMore, setVisibleIndex };
}
