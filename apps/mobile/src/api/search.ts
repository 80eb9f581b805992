import { searchResultsSchema, type SearchResults } from "@mantel/contract/items";
import { buildPath } from "./client";
import { useQuery, type Query } from "./query";

/** Fetches nothing for a blank `text`. The previous results stay while the next ones load. */
export function useSearch(text: string): Query<SearchResults> {
  const q = text.trim();
  return useQuery(q ? buildPath("/api/search", { q }) : null, searchResultsSchema, {
    isPersisted: false,
    keepPreviousData: q !== "",
  });
}
