import type { Item } from "@mantel/contract/items";
import type { ImageSource } from "expo-image";
import { useEffect, useState } from "react";
import { useAccount } from "../data/account-provider";
import { findDownloadedImage, type ImageOwner } from "../data/downloads/downloaded-images";
import { useIsServedByDevice } from "../data/downloads/use-downloads";
import { usePlatform } from "../platform/context";
import { getPixelsPerPoint } from "../ui/canvas-scale";
import { useImageSource, type ImageReference } from "./use-image-source";

/** Few widths, so that cards of similar sizes share one cached image. */
const PIXEL_WIDTHS = [160, 240, 360, 480, 720, 1080, 1440, 1920];
const MAXIMUM_PIXEL_WIDTH = 2560;

export type ArtworkOwner = Pick<Item, "id" | "artworkUrl" | "backdropUrl" | "artworkVersion"> & ImageOwner;

type ArtworkRequest = [
  item: ArtworkOwner | null | undefined,
  image: "artwork" | "backdrop",
  displayWidth: number,
];

/** While the server is unreachable or has lost the item, the URI of the image's downloaded copy. */
function useDownloadedImage(
  owner: ImageOwner | null | undefined,
  image: "artwork" | "backdrop",
): string | undefined {
  const { downloads } = useAccount();
  // A photo has no download of its own.
  const isLocal = useIsServedByDevice(owner?.parentId ?? owner?.id);
  const path = isLocal && owner && downloads ? findDownloadedImage(downloads, owner, image) : undefined;
  const [resolved, setResolved] = useState<{ path: string; uri: string }>();
  useEffect(() => {
    if (!path) return;
    // Without its file, the image comes from the image cache like any other.
    downloads?.directory.files.resolveUri(path).then(
      (uri) => setResolved({ path, uri }),
      () => {},
    );
  }, [downloads, path]);
  return resolved?.path === path ? resolved?.uri : undefined;
}

/**
 * The item's `image` for a view `displayWidth` points wide, or null when it has none.
 * Its cache key excludes the URL's signature, so cached artwork outlives a login and an address.
 */
export function useArtworkReference(...[item, image, displayWidth]: ArtworkRequest): ImageReference | null {
  const connectionKey = useAccount().key;
  const downloadedUri = useDownloadedImage(item, image);
  const path = image === "artwork" ? item?.artworkUrl : item?.backdropUrl;
  const requiredWidth = displayWidth * getPixelsPerPoint(usePlatform().isTelevision);
  if (!item || !path) return null;
  if (downloadedUri) return { uri: downloadedUri };
  const width = PIXEL_WIDTHS.find((pixelWidth) => pixelWidth >= requiredWidth) ?? MAXIMUM_PIXEL_WIDTH;
  return {
    path: `${path}${path.includes("?") ? "&" : "?"}width=${width}`,
    cacheKey: [connectionKey, item.id, image, item.artworkVersion, width].join("/"),
  };
}

/** `useImageSource` of that image. */
export function useArtworkSource(...request: ArtworkRequest): ImageSource | null | undefined {
  return useImageSource(useArtworkReference(...request));
}
