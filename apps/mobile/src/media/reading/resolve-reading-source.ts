import type { PageSize, ReadingManifest } from "@mantel/contract/reading";
import { getReadingManifest } from "../../api/playback";
import type { AccountStores } from "../../data/account-stores";
import { recordBookUse } from "../../data/book-cache";
import type { PlatformAdapters, StoredFile } from "../../platform/types";
import { getPixelsPerPoint } from "../../ui/canvas-scale";
import type { ImageReference } from "../use-image-source";

const PIXEL_WIDTH_STEP = 400;
const MAXIMUM_PIXEL_WIDTH = 3200;
/** Lets a comic's first pages load before its download competes with them. */
const DOWNLOAD_DELAY_MS = 1500;

const WHOLE_IMAGE = { sliceIndex: 0, sliceCount: 1 };

export interface PageSource {
  count: number;
  /** Width divided by height, of a typical page. */
  aspectRatio: number;
  /** By page index, if the server knows them. */
  sizes?: (PageSize | null)[];
  /** The number of files in which the page is cached, if it is. */
  getCachedSliceCount: (pageIndex: number) => number | undefined;
  /** The images of a page or a slice that is shown `displayWidth` points wide, in the order in which to try them. */
  listImages: (pageIndex: number, displayWidth: number, slice?: typeof WHOLE_IMAGE) => ImageReference[];
  /** The same revision with new signed URLs, or null when the file has changed. */
  resolveRenewal: () => Promise<PageSource | null>;
}

export type ReadingSource = {
  /** Changes when the file's content does. */
  revision: string;
  /** Resolves with the source that replaces this one: the server's revision, then a comic's cached pages. */
  resolveUpdate?: () => Promise<ReadingSource | null>;
  /** Aborts the downloads of this source and of its updates. */
  release: () => void;
} & ({ type: "epub"; loadBase64: () => Promise<string> } | ({ type: "pages" } & PageSource));

/** By page index. A file's name starts with that index, and the slices of a strip follow each other. */
function groupPageUris(files: StoredFile[]): string[][] {
  const pageUris: string[][] = [];
  for (const { name, uri } of files) (pageUris[Number.parseInt(name, 10)] ??= []).push(uri);
  return pageUris;
}

/**
 * The EPUB or the pages of `itemId`: what is stored, without a request, or else the server's.
 * The stored manifest describes the cached file, so a newer one replaces it only after its download.
 */
export async function resolveReadingSource(
  stores: AccountStores,
  itemId: string,
  { files, unzip, network, isTelevision }: PlatformAdapters,
): Promise<ReadingSource> {
  const { key, client, responses, items } = stores;
  const endpoint = getReadingManifest(itemId);
  const downloads = new AbortController();
  const getPath = (...segments: string[]): string => [key, itemId, ...segments].join("/");
  // If the cache can't be read, pages still come from the server.
  const listPageUris = (revision: string): Promise<string[][]> =>
    files.listFiles(getPath(revision, "pages")).then(groupPageUris, () => []);
  const isCached = async ({ revision, pages }: ReadingManifest): Promise<boolean> =>
    pages ? (await listPageUris(revision)).length > 0 : files.exists(getPath(revision, "book.epub"));
  const storedManifest = responses.get(endpoint);
  let cachedRevision = storedManifest && (await isCached(storedManifest)) ? storedManifest.revision : null;
  let hasStartedDownload = false;

  async function cacheFile(manifest: ReadingManifest): Promise<void> {
    const { revision, pages } = manifest;
    if (!(await isCached(manifest))) {
      await recordBookUse(stores, files, itemId);
      if (cachedRevision === null) await files.removeDirectory(getPath());
      const path = getPath(revision, pages ? "pages.cbz" : "book.epub");
      // The signature of `manifest.downloadUrl` may have expired by the time of a retry.
      const { downloadUrl } = hasStartedDownload ? await client.send(endpoint) : manifest;
      hasStartedDownload = true;
      const url = await client.resolveUrl(pages ? `${downloadUrl}&sliced=true` : downloadUrl);
      await files.download(url, path, downloads.signal);
      if (pages) await unzip?.(path, getPath(revision, "pages"));
    }
    if (revision === cachedRevision) return;
    responses.receive(endpoint.path, manifest);
    if (cachedRevision !== null) await files.removeDirectory(getPath(cachedRevision));
    cachedRevision = revision;
  }

  async function createSource(manifest: ReadingManifest): Promise<ReadingSource> {
    const { revision, pages } = manifest;
    const release = (): void => downloads.abort();
    if (!pages) {
      const loadBase64 = (): Promise<string> =>
        cacheFile(manifest).then(() => files.readBase64(getPath(revision, "book.epub")));
      return { type: "epub", revision, release, loadBase64 };
    }
    const { urlTemplate, ...layout } = pages;
    const cachedUris = await listPageUris(revision);
    const listImages: PageSource["listImages"] = (
      pageIndex,
      displayWidth,
      { sliceIndex, sliceCount } = WHOLE_IMAGE,
    ) => {
      const stepCount = Math.ceil((displayWidth * getPixelsPerPoint(isTelevision)) / PIXEL_WIDTH_STEP);
      const width = Math.min(stepCount * PIXEL_WIDTH_STEP, MAXIMUM_PIXEL_WIDTH);
      const sliceQuery = sliceCount > 1 ? `&sliceIndex=${sliceIndex}&sliceCount=${sliceCount}` : "";
      const serverImage = {
        path: `${urlTemplate.replace("{index}", String(pageIndex))}&width=${width}${sliceQuery}`,
        cacheKey: getPath(revision, `${pageIndex}/${width}${sliceQuery}`),
      };
      const uri = cachedUris[pageIndex]?.[sliceIndex];
      return uri ? [{ uri }, serverImage] : [serverImage];
    };
    const getCachedSliceCount = (pageIndex: number): number | undefined => cachedUris[pageIndex]?.length;
    async function resolveRenewal(): Promise<PageSource | null> {
      const source = await createSource(await client.send(endpoint));
      return source.type === "pages" && source.revision === revision ? source : null;
    }
    return { type: "pages", revision, release, ...layout, getCachedSliceCount, listImages, resolveRenewal };
  }

  /** Off cellular, a comic downloads so that it opens offline. A PDF's pages are rendered by the server. */
  async function cacheComic(manifest: ReadingManifest): Promise<ReadingSource | null> {
    if (!unzip || manifest.revision === cachedRevision || items.get(itemId)?.format === "pdf") return null;
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_DELAY_MS));
    if ((await network.getState()).isCellular || downloads.signal.aborted) return null;
    await cacheFile(manifest);
    return createSource(manifest);
  }

  async function fetchSource(): Promise<ReadingSource> {
    if (cachedRevision !== null) await recordBookUse(stores, files, itemId);
    const manifest = await client.send(endpoint);
    if ((cachedRevision ?? manifest.revision) === manifest.revision)
      responses.receive(endpoint.path, manifest);
    if (manifest.pages)
      return { ...(await createSource(manifest)), resolveUpdate: () => cacheComic(manifest) };
    // The cached revision stays open until the newer one is on disk.
    if (cachedRevision !== null) await cacheFile(manifest);
    return createSource(manifest);
  }

  // Without a cached file, pages can still come from the image cache.
  if (!storedManifest || (cachedRevision === null && !storedManifest.pages)) return fetchSource();
  return { ...(await createSource(storedManifest)), resolveUpdate: fetchSource };
}
