import { useFocusEffect, useNavigation, useRoute } from "expo-router";
import { atom, useAtomValue } from "jotai";
import { useCallback, useRef, useState } from "react";
import useSWR, { type SWRResponse } from "swr";
import type { Endpoint } from "../api/endpoint";
import { useAccount } from "./account-provider";

export const POLL_INTERVAL_MS = 3000;
export const ABSENT_ATOM = atom(undefined);

export interface Query<Data> {
  /** The last response, from disk until the server answers. Show it even when `error` is set. */
  data: Data | undefined;
  /** Pass it to `getErrorMessage`. */
  error: Error | undefined;
  /** There is nothing to show yet, and a request is running. */
  isLoading: boolean;
  /** For Retry and pull to refresh. It never rejects. */
  refresh: () => Promise<unknown>;
}

export interface QueryOptions<Data> {
  /** False keeps the response off the disk, as for a search. */
  isPersisted?: boolean;
  /** Shows the previous endpoint's data while a new one loads. */
  keepPreviousData?: boolean;
  /** False fetches only when nothing is stored, for data that another query keeps current. */
  isRevalidated?: boolean;
  /** While it returns true and the screen has focus, the query refetches every `POLL_INTERVAL_MS`. */
  shouldPoll?: (data: Data) => boolean;
}

/**
 * Runs `fetchData` when `key` changes and when the screen regains focus, and on SWR's focus and reconnect events
 * while it has focus. SWR's key includes the route, because SWR asks only a key's first hook whether it is visible.
 */
export function useRevalidation<Data>(
  key: string | null,
  fetchData: () => Promise<unknown>,
  storedData: Data | undefined,
  { keepPreviousData = false, shouldPoll }: QueryOptions<Data>,
): Query<Data> {
  const { store, invalidationCountAtom } = useAccount();
  const navigation = useNavigation();
  const route = useRoute();
  const isPolling = storedData !== undefined && Boolean(shouldPoll?.(storedData));
  const request: SWRResponse<number, Error> = useSWR(
    key === null ? null : [route.key, key],
    async () => {
      const invalidationCount = store.get(invalidationCountAtom);
      await fetchData();
      return invalidationCount;
    },
    {
      // SWR drops a reconnect event while a request is running, although that request may predate the change.
      onSuccess(invalidationCount: number) {
        if (invalidationCount !== store.get(invalidationCountAtom) && navigation.isFocused())
          void request.mutate();
      },
      isVisible: () => navigation.isFocused(),
      refreshInterval: isPolling ? POLL_INTERVAL_MS : 0,
      shouldRetryOnError: isPolling,
    },
  );
  const { mutate } = request;
  const refresh = useCallback(() => mutate(), [mutate]);

  // A screen can mount below another one, as Home does under a deep link.
  const wasUnfocused = useRef(!navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      if (wasUnfocused.current) void refresh();
      return () => void (wasUnfocused.current = true);
    }, [refresh]),
  );

  const [previousData, setPreviousData] = useState<Data>();
  const data = storedData ?? (keepPreviousData ? previousData : undefined);
  const dataToKeep = keepPreviousData ? data : undefined;
  if (dataToKeep !== previousData) setPreviousData(dataToKeep);
  // Reading `isValidating` subscribes to it, so a screen with data doesn't render for each request.
  const isLoading = data === undefined && request.isValidating;
  return { data, error: isLoading ? undefined : request.error, isLoading, refresh };
}

/** The stored response of `endpoint`, kept current. A null `endpoint` fetches nothing. */
export function useQuery<Data>(
  endpoint: Endpoint<Data> | null,
  options: QueryOptions<Data> = {},
): Query<Data> {
  const { responses } = useAccount();
  const { isPersisted = true, isRevalidated = true } = options;
  const data = useAtomValue(endpoint ? responses.getAtom(endpoint) : ABSENT_ATOM);
  const key = endpoint && (isRevalidated || data === undefined) ? endpoint.path : null;
  return useRevalidation(key, async () => endpoint && responses.fetch(endpoint, isPersisted), data, options);
}
