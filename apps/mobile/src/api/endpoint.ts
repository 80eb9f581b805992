import { z } from "zod";

/** A request and the schema of its response. `ApiClient.send`, a query or the pending writes send it. */
export interface Endpoint<Data = unknown> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Starts with `/api/`, and includes the query string. */
  path: string;
  body?: unknown;
  schema: z.ZodType<Data>;
  /** Whether it may be sent again, to another address, when it got no answer. Default: unless it is a POST. */
  isRepeatable?: boolean;
  /** Default: 8 s. */
  timeoutMs?: number;
}

/** For a response whose body the app ignores. */
export const ANY_BODY = z.unknown();

type QueryValue = string | number | boolean | null | undefined;

/** Appends `query` in key order, so that equal queries give equal cache keys. Empty values are omitted. */
export function buildPath(pathname: string, query: Record<string, QueryValue | QueryValue[]>): string {
  const parameters = new URLSearchParams();
  for (const name of Object.keys(query).sort()) {
    for (const value of [query[name]].flat()) {
      if (value !== undefined && value !== null && value !== "") parameters.append(name, String(value));
    }
  }
  const queryString = parameters.toString();
  return queryString ? `${pathname}?${queryString}` : pathname;
}

/** One page of a paged list. `page` starts at 1. */
export function getPage<Data>(list: Endpoint<Data>, page: number): Endpoint<Data> {
  return { ...list, path: `${list.path}${list.path.includes("?") ? "&" : "?"}page=${page}` };
}
