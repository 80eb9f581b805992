import type { Item } from "@mantel/contract/items";
import type { ImageSource } from "expo-image";
import { useAccount } from "../data/account-provider";
import { usePlatform } from "../platform/context";
import { getPixelsPerPoint } from "../ui/canvas-scale";
import { useImageSource, type ImageReference } from "./use-image-source";

/** Few widths, so that cards of similar sizes share one cached image. */
const PIXEL_WIDTHS = [160, 240, 360, 480, 720, 1080, 1440, 1920];
const MAXIMUM_PIXEL_WIDTH = 2560;

export type ArtworkOwner = Pick<Item, "id" | "artworkUrl" | "backdropUrl" | "artworkVersion">;

type ArtworkRequest = [
  item: ArtworkOwner | null | undefined,
  image: "artwork" | "backdrop",
  displayWidth: number,
];

/**
 * The item's `image` for a view `displayWidth` points wide, or null when it has none.
 * Its cache key excludes the URL's signature, so cached artwork outlives a login and an address.
 */
export function useArtworkReference(...[item, image, displayWidth]: ArtworkRequest): ImageReference | null {
  const connectionKey = useAccount().key;
  const path = image === "artwork" ? item?.artworkUrl : item?.backdropUrl;
  const requiredWidth = displayWidth * getPixelsPerPoint(usePlatform().isTelevision);
  if (!item || !path) return null;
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
