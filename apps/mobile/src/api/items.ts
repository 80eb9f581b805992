import {
  itemDetailSchema,
  itemGroupPageSchema,
  itemPageSchema,
  type Item,
  type ItemDetail,
  type ItemGroup,
  type ItemGroupQuery,
  type ItemQuery,
} from "@mantel/contract/items";
import { z } from "zod";
import { buildPath } from "./client";
import { usePagedQuery, type PagedQuery } from "./paged-query";
import { useQuery, type Query, type SingleQueryOptions } from "./query";

const genresSchema = z.array(z.string());
export const getItemId = (item: Item): string => item.id;
const getGroupName = (group: ItemGroup): string => group.name;

export function useItem(itemId: string | null, options?: SingleQueryOptions<ItemDetail>): Query<ItemDetail> {
  return useQuery(
    itemId === null ? null : `/api/items/${encodeURIComponent(itemId)}`,
    itemDetailSchema,
    options,
  );
}

export function useItemPages(query: Omit<ItemQuery, "page"> | null): PagedQuery<Item> {
  return usePagedQuery(query && buildPath("/api/items", query), itemPageSchema, getItemId, {
    isPersisted: !query?.q,
    keepPreviousData: Boolean(query?.q),
  });
}

export function useItemCount(query: Omit<ItemQuery, "page">): number | undefined {
  return useQuery(buildPath("/api/items", query), itemPageSchema, { isPersisted: false }).data?.totalCount;
}

export function useItemGroups(query: Omit<ItemGroupQuery, "page"> | null): PagedQuery<ItemGroup> {
  return usePagedQuery(query && buildPath("/api/item-groups", query), itemGroupPageSchema, getGroupName);
}

export function useGenres(filter: Pick<ItemQuery, "libraryId" | "libraryKind"> | null): Query<string[]> {
  return useQuery(filter && buildPath("/api/genres", filter), genresSchema);
}
