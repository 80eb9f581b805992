import type { Item } from "@mantel/contract/items";
import { normalizeSearchText } from "@mantel/contract/text";
import { useSearch } from "../../data/use-items";
import { MAXIMUM_QUERY_LENGTH } from "../../ui/search-field";
import { REQUEST_KINDS } from "./request-text";

const MAXIMUM_ITEM_COUNT = 2;

function createComparisonKey(title: string): string {
  return normalizeSearchText(title).replace(/^(the|an|a) /, "");
}

/** The library's items with this title, of any kind that can be requested. A leading article doesn't count. */
export function useOwnedItems(typedTitle: string): Item[] {
  const title = typedTitle.replace(/\(\d{4}\)\s*$/, "").slice(0, MAXIMUM_QUERY_LENGTH);
  const key = createComparisonKey(title);
  return (useSearch(key).data ?? [])
    .filter(({ kind }) => REQUEST_KINDS.includes(kind))
    .flatMap(({ items }) => items)
    .filter((item) => createComparisonKey(item.title) === key)
    .slice(0, MAXIMUM_ITEM_COUNT);
}
