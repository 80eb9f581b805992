import type { PhotoList } from "@mantel/contract/reading";
import { Image, type ImageProps } from "expo-image";
import { useMemo, type ReactNode } from "react";
import { useArtworkSource } from "../../media/use-artwork-source";
import { durationsMs } from "../../ui/tokens";

export type Photo = PhotoList["photos"][number];

interface PhotoImageProps extends Pick<ImageProps, "style" | "allowDownscaling" | "onError"> {
  photo: Photo;
  urlTemplate: string;
  /** The width to request, in points. */
  displayWidth: number;
  hasPlaceholder?: boolean;
}

export function PhotoImage({
  photo,
  urlTemplate,
  displayWidth,
  hasPlaceholder = true,
  ...props
}: PhotoImageProps): ReactNode {
  const { id, artworkId, thumbhash } = photo;
  const artworkUrl = urlTemplate.replace("{artworkId}", artworkId);
  const source = useArtworkSource(
    { id, artworkUrl, backdropUrl: null, artworkVersion: artworkId },
    "artwork",
    displayWidth,
  );
  const placeholder = useMemo(
    () => (hasPlaceholder && thumbhash ? { thumbhash } : null),
    [hasPlaceholder, thumbhash],
  );
  return (
    <Image
      {...props}
      source={source}
      placeholder={placeholder}
      placeholderContentFit="cover"
      recyclingKey={id}
      transition={durationsMs.imageFade}
    />
  );
}
