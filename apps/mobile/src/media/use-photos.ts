import type { PhotoList } from "@mantel/contract/reading";
import { useMemo } from "react";
import { usePhotoList } from "../data/use-items";
import type { Query } from "../data/use-query";
import type { ArtworkOwner } from "./use-artwork-source";

/** Pass it to `useArtworkSource` for its image. */
export type Photo = PhotoList["photos"][number] & ArtworkOwner;

export function usePhotos(galleryId: string, photoCount?: number): Query<Photo[]> {
  const { data: photoList, ...query } = usePhotoList(galleryId, photoCount);
  const data = useMemo(
    () =>
      photoList?.photos.map((photo) => {
        const artworkUrl = photoList.urlTemplate.replace("{artworkId}", photo.artworkId);
        return {
          ...photo,
          parentId: galleryId,
          artworkUrl,
          backdropUrl: null,
          artworkVersion: photo.artworkId,
        };
      }),
    [photoList, galleryId],
  );
  return { ...query, data };
}
