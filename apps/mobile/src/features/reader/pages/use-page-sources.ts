import type { ItemDetail } from "@mantel/contract/items";
import type { ReadingManifest } from "@mantel/contract/reading";
import type { ImageSource } from "expo-image";
import { useCallback, useEffect, useState } from "react";
import { PixelRatio } from "react-native";
import { useAccount } from "../../../data/account-provider";
import { downloadComic, listCachedPages } from "../../../data/book-cache";
import { usePlatform } from "../../../platform/context";

const PIXEL_WIDTH_STEP = 400;
const MAXIMUM_PIXEL_WIDTH = 3200;
/** Lets the first pages load before the download competes with them. */
const DOWNLOAD_DELAY_MS = 1500;

/** The sources of a page that is shown `displayWidth` points wide, in the order in which to try them. */
export type GetPageSources = (pageIndex: number, displayWidth: number) => ImageSource[];

/** Null until the cache has been checked. Off cellular, a comic also downloads, so that it opens offline. */
export function usePageSources(
  { id: itemId, format }: ItemDetail,
  { revision, downloadUrl }: ReadingManifest,
  urlTemplate: string,
): GetPageSources | null {
  const { files, unzip, network } = usePlatform();
  const connection = useAccount();
  const [cachedUris, setCachedUris] = useState<string[] | null>(format === "pdf" ? [] : null);

  useEffect(() => {
    if (format === "pdf") return;
    const controller = new AbortController();
    const request = {
      files,
      connection,
      itemId,
      manifest: { revision, downloadUrl },
      signal: controller.signal,
    };

    async function fillCache(): Promise<void> {
      const uris = await listCachedPages(request);
      setCachedUris(uris);
      if (uris.length > 0 || !unzip) return;
      await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_DELAY_MS));
      if ((await network.getState()).isCellular || controller.signal.aborted) return;
      await downloadComic(request, unzip);
      setCachedUris(await listCachedPages(request));
    }
    // Without the cache, pages still come from the server.
    fillCache().catch(() => setCachedUris([]));
    return () => controller.abort();
  }, [files, unzip, network, connection, itemId, format, revision, downloadUrl]);

  const getSources = useCallback<GetPageSources>(
    (pageIndex, displayWidth) => {
      const stepCount = Math.ceil((displayWidth * PixelRatio.get()) / PIXEL_WIDTH_STEP);
      const width = Math.min(stepCount * PIXEL_WIDTH_STEP, MAXIMUM_PIXEL_WIDTH);
      const serverSource = {
        uri: connection.client.resolveUrl(
          `${urlTemplate.replace("{index}", String(pageIndex))}&width=${width}`,
        ),
        cacheKey: [connection.key, itemId, revision, pageIndex, width].join("/"),
      };
      const uri = cachedUris?.[pageIndex];
      return uri ? [{ uri }, serverSource] : [serverSource];
    },
    [connection, itemId, revision, urlTemplate, cachedUris],
  );
  return cachedUris && getSources;
}
