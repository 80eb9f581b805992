import type { ImageSource } from "expo-image";
import { useAtomValue } from "jotai";
import { useEffect, useMemo, useState } from "react";
import { useAccount, useIsOffline } from "../data/account-provider";
import { usePlatform } from "../platform/context";

/** A file on the device, or a signed `path` on the server with a `cacheKey` that outlives its signature. */
export type ImageReference = { uri: string } | { path: string; cacheKey: string };

export function getImageLocation(image: ImageReference): string {
  return "uri" in image ? image.uri : image.path;
}

/**
 * An expo-image source for `image`. While the address in use isn't trusted, only the disk cache supplies one.
 * Undefined while that is being decided, and null when there is no image to show.
 */
export function useImageSource(image: ImageReference | null | undefined): ImageSource | null | undefined {
  const { findCachedImage } = usePlatform();
  const { url: baseUrl, trust } = useAtomValue(useAccount().addressAtom);
  const isOffline = useIsOffline();
  const cacheKey = image && "cacheKey" in image ? image.cacheKey : undefined;
  const uri = image && (cacheKey === undefined ? "" : baseUrl) + getImageLocation(image);
  const isWithheld = cacheKey !== undefined && trust !== "trusted";

  const [lookup, setLookup] = useState<{ cacheKey: string; uri: string | null }>();
  useEffect(() => {
    if (!isWithheld || !uri) return;
    let isCurrent = true;
    void findCachedImage({ uri, cacheKey }).then((cachedUri) => {
      if (isCurrent) setLookup({ cacheKey, uri: cachedUri });
    });
    return () => void (isCurrent = false);
  }, [findCachedImage, isWithheld, uri, cacheKey]);
  const cachedUri = lookup?.cacheKey === cacheKey ? lookup?.uri : undefined;

  // A view that has its image keeps it during the lookup, so that a network event makes nothing flicker.
  const [releasedUri, setReleasedUri] = useState<string | null>();
  if (!isWithheld && uri !== releasedUri) setReleasedUri(uri);
  if (!isWithheld && cachedUri === null) setLookup(undefined);
  const isAllowed = !isWithheld || (cachedUri === undefined && uri === releasedUri);

  const shownUri = cachedUri ?? (isAllowed ? uri : undefined);
  const source = useMemo(() => (shownUri ? { uri: shownUri, cacheKey } : undefined), [shownUri, cacheKey]);
  return source ?? (!image || (cachedUri === null && isOffline) ? null : undefined);
}
