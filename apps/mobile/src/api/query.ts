import { useFocusEffect, useNavigation } from "expo-router";
import { useAtomValue } from "jotai";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import useSWR from "swr";
import type { z } from "zod";
import type { Connection } from "./connection";
import { hasStatus } from "./errors";
import { activeConnectionAtom } from "./session";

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

export interface QueryOptions {
  /** False keeps the response off the disk, as for a search. */
  isPersisted?: boolean;
  /** Shows the previous path's data while a new path loads. */
  keepPreviousData?: boolean;
}

export interface SingleQueryOptions<Data> extends QueryOptions {
  /** False fetches only when nothing is cached, for data that another query keeps current. */
  isRevalidated?: boolean;
  /** Gets each response of the server, and never cached data. */
  onResponse?: (data: Data) => void;
}

export async function fetchResource<Data>(
  { client, responseCache }: Connection,
  path: string,
  schema: z.ZodType<Data>,
  isPersisted: boolean,
): Promise<Data> {
  try {
    const data = await client.get(path, schema);
    if (isPersisted) responseCache.write(path, data);
    return data;
  } catch (error) {
    if (hasStatus(error, 404)) responseCache.remove(path);
    throw error;
  }
}

/** Refetches when the screen regains focus, and on the connection's revalidations while it has focus. */
export function useRevalidation(connection: Connection | null, mutate: () => Promise<unknown>): void {
  // A screen can mount below another one, as Home does under a deep link.
  const wasUnfocused = useRef(!useNavigation().isFocused());
  const latestMutate = useRef(mutate);
  latestMutate.current = mutate;
  useFocusEffect(
    useCallback(() => {
      const revalidate = (): void => void latestMutate.current();
      if (wasUnfocused.current) revalidate();
      const unsubscribe = connection?.revalidations.subscribe(revalidate);
      return () => {
        wasUnfocused.current = true;
        unsubscribe?.();
      };
    }, [connection]),
  );
}

/** False once the account has changed under a mounted screen, whose previous data is then someone else's. */
export function useIsInitialConnection(connection: Connection | null): boolean {
  const [initialConnection] = useState(connection);
  return connection === initialConnection;
}

/** GETs `path` for the active account; a null `path` fetches nothing. `schema` must be a constant. */
export function useQuery<Data>(
  path: string | null,
  schema: z.ZodType<Data>,
  {
    isPersisted = true,
    keepPreviousData = false,
    isRevalidated = true,
    onResponse,
  }: SingleQueryOptions<Data> = {},
): Query<Data> {
  const connection = useAtomValue(activeConnectionAtom);
  const isInitialConnection = useIsInitialConnection(connection);
  // SWR also reports a response that arrives after its hook, and perhaps its cache, has unmounted.
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  const fallbackData = useMemo(
    () => (path === null ? undefined : connection?.responseCache.read(path, schema)),
    [connection, path, schema],
  );
  const { data, error, isValidating, mutate } = useSWR<Data, Error, [string, string] | null>(
    connection && path !== null ? [connection.key, path] : null,
    connection && (([, keyPath]) => fetchResource(connection, keyPath, schema, isPersisted)),
    {
      fallbackData,
      keepPreviousData: keepPreviousData && isInitialConnection,
      revalidateIfStale: isRevalidated,
      onSuccess: (response) => isMounted.current && onResponse?.(response),
    },
  );
  const refresh = useCallback(() => mutate(), [mutate]);
  useRevalidation(connection, () => (isRevalidated || !data ? refresh() : Promise.resolve()));

  const visibleData = hasStatus(error, 404) ? undefined : data;
  const isLoading = visibleData === undefined && isValidating;
  return { data: visibleData, error: isLoading ? undefined : error, isLoading, refresh };
}
