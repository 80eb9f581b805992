import type { Page } from "@mantel/contract/common";
import { homeSchema, type Home } from "@mantel/contract/home";
import type * as Items from "@mantel/contract/items";
import {
  itemDetailSchema,
  itemGroupPageSchema,
  itemPageSchema,
  searchResultsSchema,
} from "@mantel/contract/items";
import { librarySchema, type Library } from "@mantel/contract/libraries";
import { photoListSchema, type PhotoList } from "@mantel/contract/reading";
import { trackListSchema, type TrackList, type TrackQuery } from "@mantel/contract/tracks";
import { z } from "zod";
import { buildPath, type Endpoint } from "./endpoint";

const librariesSchema = librarySchema.array();
const genresSchema = z.string().array();

export function getHome(): Endpoint<Home> {
  return { method: "GET", path: "/api/home", schema: homeSchema };
}

export function getLibraries(): Endpoint<Library[]> {
  return { method: "GET", path: "/api/libraries", schema: librariesSchema };
}

export function getItem(itemId: string): Endpoint<Items.ItemDetail> {
  return { method: "GET", path: `/api/items/${encodeURIComponent(itemId)}`, schema: itemDetailSchema };
}

export function getItems(query: Omit<Items.ItemQuery, "page">): Endpoint<Page<Items.Item>> {
  return { method: "GET", path: buildPath("/api/items", query), schema: itemPageSchema };
}

export function getItemGroups(query: Omit<Items.ItemGroupQuery, "page">): Endpoint<Page<Items.ItemGroup>> {
  return { method: "GET", path: buildPath("/api/item-groups", query), schema: itemGroupPageSchema };
}

export function getGenres(filter: Pick<Items.ItemQuery, "libraryId" | "libraryKind">): Endpoint<string[]> {
  return { method: "GET", path: buildPath("/api/genres", filter), schema: genresSchema };
}

export function getSearchResults(q: string): Endpoint<Items.SearchResults> {
  return { method: "GET", path: buildPath("/api/search", { q }), schema: searchResultsSchema };
}

export function getTracks(query: TrackQuery): Endpoint<TrackList> {
  return { method: "GET", path: buildPath("/api/tracks", query), schema: trackListSchema };
}

export function getPhotos(galleryId: string): Endpoint<PhotoList> {
  return { method: "GET", path: `${getItem(galleryId).path}/photos`, schema: photoListSchema };
}
