import type { PlatformAdapters } from "@mantel/mobile/src/platform/types";

/** A page can't read the browser's HTTP cache without a request. Only an image that it has loaded needs none. */
export const findLoadedImage: PlatformAdapters["findCachedImage"] = ({ uri }) => {
  const isLoaded = [...document.images].some((image) => image.src === uri && image.naturalWidth > 0);
  return Promise.resolve(isLoaded ? uri : null);
};
