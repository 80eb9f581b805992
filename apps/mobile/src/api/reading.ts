import {
  pageTextSchema,
  photoListSchema,
  readingManifestSchema,
  type PhotoList,
  type ReadingManifest,
} from "@mantel/contract/reading";
import { useQuery, type Query } from "./query";

/** A longer list would push most other responses out of the cache. */
const MAXIMUM_PERSISTED_PHOTO_COUNT = 2000;

export function useReadingManifest(itemId: string): Query<ReadingManifest> {
  return useQuery(`/api/items/${encodeURIComponent(itemId)}/reading`, readingManifestSchema);
}

export function usePageText(itemId: string | null, pageIndex: number): string | undefined {
  const path = itemId === null ? null : `/api/items/${itemId}/pages/${pageIndex}/text`;
  return useQuery(path, pageTextSchema, { isPersisted: false }).data?.text;
}

export function usePhotoList(galleryId: string, photoCount = 0): Query<PhotoList> {
  return useQuery(`/api/items/${encodeURIComponent(galleryId)}/photos`, photoListSchema, {
    isPersisted: photoCount <= MAXIMUM_PERSISTED_PHOTO_COUNT,
  });
}
