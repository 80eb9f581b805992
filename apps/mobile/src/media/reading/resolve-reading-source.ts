import type { PageSize, ReadingManifest } from "@mantel/contract/reading";
import { getReadingManifest } from "../../api/playback";
import type { AccountStores } from "../../data/account-stores";
import type { StoredBook } from "../../data/downloads/book-downloads";
import type { PlatformAdapters } from "../../platform/types";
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

/** What a reader needs of a revision. A download has no `urlTemplate`. */
interface Revision {
  revision: string;
  pages: (Omit<NonNullable<ReadingManifest["pages"]>, "urlTemplate"> & { urlTemplate?: string }) | null;
}

/**
 * The EPUB or the pages of `itemId`: what is stored, without a request, or else the server's. A newer revision
 * replaces a downloaded one only once it is on disk.
 */
export async function resolveReadingSource(
  stores: AccountStores,
  itemId: string,
  { network, isTelevision }: PlatformAdapters,
): Promise<ReadingSource> {
  const { key, client, responses, items, downloads } = stores;
  const books = downloads?.books;
  const endpoint = getReadingManifest(itemId);
  const abortController = new AbortController();
  const release = (): void => abortController.abort();
  const storedBook = await books?.openBook(itemId);

  async function loadBase64(revision: string): Promise<string> {
    if (!books) throw new Error("An EPUB requires downloads, which this device lacks");
    return (await books.fetchBook(itemId, revision, abortController.signal)).readBase64();
  }

  async function createSource({ revision, pages }: Revision, book?: StoredBook): Promise<ReadingSource> {
    if (!pages)
      return {
        type: "epub",
        revision,
        release,
        loadBase64: book?.readBase64 ?? (() => loadBase64(revision)),
      };
    const { urlTemplate, ...layout } = pages;
    const storedUris = (await book?.listPageUris()) ?? [];
    const listImages: PageSource["listImages"] = (
      pageIndex,
      displayWidth,
      { sliceIndex, sliceCount } = WHOLE_IMAGE,
    ) => {
      const uri = storedUris[pageIndex]?.[sliceIndex];
      const storedImages = uri ? [{ uri }] : [];
      if (urlTemplate === undefined) return storedImages;
      const stepCount = Math.ceil((displayWidth * getPixelsPerPoint(isTelevision)) / PIXEL_WIDTH_STEP);
      const width = Math.min(stepCount * PIXEL_WIDTH_STEP, MAXIMUM_PIXEL_WIDTH);
      const sliceQuery = sliceCount > 1 ? `&sliceIndex=${sliceIndex}&sliceCount=${sliceCount}` : "";
      const serverImage = {
        path: `${urlTemplate.replace("{index}", String(pageIndex))}&width=${width}${sliceQuery}`,
        cacheKey: [key, itemId, revision, pageIndex, `${width}${sliceQuery}`].join("/"),
      };
      return [...storedImages, serverImage];
    };
    const getCachedSliceCount = (pageIndex: number): number | undefined => storedUris[pageIndex]?.length;
    async function resolveRenewal(): Promise<PageSource | null> {
      const source = await createSource(await client.send(endpoint), book);
      return source.type === "pages" && source.revision === revision ? source : null;
    }
    return { type: "pages", revision, release, ...layout, getCachedSliceCount, listImages, resolveRenewal };
  }

  /** Off cellular, a comic downloads so that it opens offline. A PDF does so only if the user has downloaded it. */
  async function cachePages(manifest: ReadingManifest): Promise<ReadingSource | null> {
    if (!books || (!storedBook && items.get(itemId)?.format === "pdf")) return null;
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_DELAY_MS));
    if ((await network.getState()).isCellular || abortController.signal.aborted) return null;
    // The pages that are on screen need none of this, so its refusal doesn't close them.
    const book = await books.fetchBook(itemId, manifest.revision, abortController.signal).catch(() => null);
    return book?.revision === manifest.revision ? createSource(manifest, book) : null;
  }

  async function fetchSource(): Promise<ReadingSource> {
    const manifest = await client.send(endpoint);
    responses.receive(endpoint.path, manifest);
    if (manifest.revision === storedBook?.revision) return createSource(manifest, storedBook);
    if (manifest.pages)
      return { ...(await createSource(manifest)), resolveUpdate: () => cachePages(manifest) };
    // The stored revision stays open until the newer one is on disk.
    const newBook = storedBook && (await books?.fetchBook(itemId, manifest.revision, abortController.signal));
    return createSource(manifest, newBook);
  }

  if (storedBook) {
    // A book that the user downloaded stays open whatever the server answers.
    const resolveUpdate = storedBook.isEvictable ? fetchSource : () => fetchSource().catch(() => null);
    return { ...(await createSource(storedBook, storedBook)), resolveUpdate };
  }
  // Without a download, pages can still come from the image cache.
  const storedManifest = responses.get(endpoint);
  return storedManifest?.pages
    ? { ...(await createSource(storedManifest)), resolveUpdate: fetchSource }
    : fetchSource();
}
