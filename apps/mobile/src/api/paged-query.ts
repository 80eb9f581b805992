import { PAGE_SIZE, type Page } from "@mantel/contract/common";
import { useAtomValue } from "jotai";
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from "react";
import useSWRInfinite from "swr/infinite";
import type { z } from "zod";
import type { Connection } from "./connection";
import { activeConnectionAtom } from "./session";
import {
  fetchResource,
  useIsInitialConnection,
  useRevalidation,
  type Query,
  type QueryOptions,
} from "./query";

/** Deeper pages of a long list would push every other screen's response out of the cache. */
const PERSISTED_PAGE_COUNT = 10;

export interface PagedQuery<Entry> extends Query<Entry[]> {
  totalCount: number | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Does nothing while a page is loading or after the last page. */
  loadMore: () => void;
  /** A list reports its first visible entry, so that only the pages around it are refetched. */
  setVisibleIndex: (entryIndex: number) => void;
}

type PageKey = [connectionKey: string, path: string, pageNumber: number];

function appendPageNumber(path: string, pageNumber: number): string {
  return `${path}${path.includes("?") ? "&" : "?"}page=${pageNumber}`;
}

function readCachedPages<Entry>(
  connection: Connection | null,
  path: string | null,
  schema: z.ZodType<Page<Entry>>,
  pageCount: number,
): Page<Entry>[] | undefined {
  const pages: Page<Entry>[] = [];
  while (path !== null && pages.length < pageCount) {
    const page = connection?.responseCache.read(appendPageNumber(path, pages.length + 1), schema);
    if (!page) break;
    pages.push(page);
  }
  return pages.length > 0 ? pages : undefined;
}

/** The visible page and its neighbours; without `visiblePageNumber`, all `pageCount` pages. */
function listNearbyPages(pageCount: number, visiblePageNumber: number | undefined): number[] {
  return Array.from({ length: pageCount }, (_, index) => index + 1).filter(
    (pageNumber) => visiblePageNumber === undefined || Math.abs(pageNumber - visiblePageNumber) <= 1,
  );
}

/** Like `useQuery`, for a route that takes `page`. `getEntryKey` removes entries that two pages share. */
export function usePagedQuery<Entry>(
  path: string | null,
  schema: z.ZodType<Page<Entry>>,
  getEntryKey: (entry: Entry) => string,
  { isPersisted = true, keepPreviousData = false }: QueryOptions = {},
): PagedQuery<Entry> {
  const connection = useAtomValue(activeConnectionAtom);
  const isInitialConnection = useIsInitialConnection(connection);
  /** The paths of the pages that were requested since the last revalidation. Any other page is stale. */
  const [freshPagePaths] = useState(() => new Set<string>());
  const [visiblePageNumbers] = useState(() => new Map<string | null, number>());

  const { data, error, isValidating, mutate, size, setSize } = useSWRInfinite<Page<Entry>, Error>(
    (pageIndex): PageKey | null =>
      connection && path !== null ? [connection.key, path, pageIndex + 1] : null,
    connection &&
      (([, listPath, pageNumber]: PageKey) => {
        const pagePath = appendPageNumber(listPath, pageNumber);
        freshPagePaths.add(pagePath);
        return fetchResource(connection, pagePath, schema, isPersisted && pageNumber <= PERSISTED_PAGE_COUNT);
      }),
    {
      keepPreviousData: keepPreviousData && isInitialConnection,
      parallel: true,
      revalidateFirstPage: false,
      revalidateIfStale: false,
    },
  );
  const refresh = useCallback(() => mutate(), [mutate]);

  async function refetchStalePages(): Promise<void> {
    if (path === null) return;
    const stalePageNumbers = listNearbyPages(size, visiblePageNumbers.get(path)).filter(
      (pageNumber) => !freshPagePaths.has(appendPageNumber(path, pageNumber)),
    );
    if (stalePageNumbers.length === 0) return;
    await mutate((currentPages) => currentPages, {
      revalidate: (page, key) => !page || stalePageNumbers.includes((key as PageKey)[2]),
    });
  }

  const handleListChange = useEffectEvent(refetchStalePages);
  useEffect(() => void handleListChange(), [connection, path]);
  useRevalidation(connection, () => {
    freshPagePaths.clear();
    return refetchStalePages();
  });

  function setVisibleIndex(entryIndex: number): void {
    const pageNumber = Math.floor(entryIndex / PAGE_SIZE) + 1;
    if (visiblePageNumbers.get(path) === pageNumber) return;
    visiblePageNumbers.set(path, pageNumber);
    void refetchStalePages();
  }

  const needsCachedPages = data === undefined || (error !== undefined && data.length < size);
  const pages = useMemo(
    () => (needsCachedPages ? readCachedPages(connection, path, schema, size) : undefined) ?? data,
    [needsCachedPages, connection, path, schema, size, data],
  );
  const entries = useMemo(
    () =>
      pages && [
        ...new Map(pages.flatMap(({ items }) => items).map((entry) => [getEntryKey(entry), entry])).values(),
      ],
    [pages, getEntryKey],
  );

  const lastPage = pages?.at(-1);
  const hasMore = lastPage !== undefined && lastPage.page * lastPage.pageSize < lastPage.totalCount;
  const loadedPageCount = pages?.length ?? 0;
  const isLoading = pages === undefined && isValidating;
  const isLoadingMore = hasMore && isValidating && size > loadedPageCount;
  const loadMore = useCallback(() => {
    if (hasMore && !isLoadingMore) void setSize(loadedPageCount + 1);
  }, [hasMore, isLoadingMore, loadedPageCount, setSize]);

  return {
    data: entries,
    error: isLoading ? undefined : error,
    totalCount: lastPage?.totalCount,
    isLoading,
    isLoadingMore,
    hasMore,
    loadMore,
    setVisibleIndex,
    refresh,
  };
}
