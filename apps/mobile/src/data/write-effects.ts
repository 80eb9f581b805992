import type { Item } from "@mantel/contract/items";
import type { Endpoint } from "../api/endpoint";

/** What a write will do to the response of `endpoint`. It must be idempotent: a response may include it already. */
export interface WriteEffect {
  endpoint: Endpoint;
  apply: (data: unknown) => unknown;
}

/** Reads the stored data on which an effect depends. */
export interface EffectSource {
  getItem: (itemId: string) => Item | undefined;
  getResponse: <Data>(endpoint: Endpoint<Data>) => Data | undefined;
}

/** Without `emptyData`, the effect does nothing while there is no response. */
export function createEffect<Data>(
  endpoint: Endpoint<Data>,
  apply: (data: Data) => Data,
  emptyData?: Data,
): WriteEffect {
  return { endpoint, apply: (data = emptyData) => data && apply(data as Data) };
}
