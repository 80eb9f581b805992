import type { Item } from "@mantel/contract/items";
import type { ImageSource } from "expo-image";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { useAccount } from "../data/account-provider";
import { activeServerAtom } from "../data/saved-servers";
import { usePlatform } from "../platform/context";
import { getPixelsPerPoint } from "../ui/canvas-scale";

/** Few widths, so that cards of similar sizes share one cached image. */
const PIXEL_WIDTHS = [160, 240, 360, 480, 720, 1080, 1440, 1920];
const MAXIMUM_PIXEL_WIDTH = 2560;

export type ArtworkOwner = Pick<Item, "id" | "artworkUrl" | "backdropUrl" | "artworkVersion">;

const baseUrlAtom = atom((get) => get(activeServerAtom)?.baseUrl);

/**
 * An expo-image source for `image` shown `displayWidth` points wide, or null when the item has none.
 * Its cache key excludes the URL's signature, so cached artwork outlives a login and an address.
 */
export function useArtworkSource(
  item: ArtworkOwner | null | undefined,
  image: "artwork" | "backdrop",
  displayWidth: number,
): ImageSource | null {
  const baseUrl = useAtomValue(baseUrlAtom);
  const connectionKey = useAccount().key;
  const path = image === "artwork" ? item?.artworkUrl : item?.backdropUrl;
  const requiredWidth = displayWidth * getPixelsPerPoint(usePlatform().isTelevision);
  const width = PIXEL_WIDTHS.find((pixelWidth) => pixelWidth >= requiredWidth) ?? MAXIMUM_PIXEL_WIDTH;

  const uri = path && `${baseUrl}${path}${path.includes("?") ? "&" : "?"}width=${width}`;
  const cacheKey = [connectionKey, item?.id, image, item?.artworkVersion, width].join("/");
  return useMemo(() => (uri ? { uri, cacheKey } : null), [uri, cacheKey]);
}
