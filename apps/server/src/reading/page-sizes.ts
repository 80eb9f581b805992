import { setTimeout as sleep } from "node:timers/promises";
import { isStrip } from "@mantel/contract/pages";
import type { PageSize } from "@mantel/contract/reading";
import { getDerivedPath } from "../catalog/derived-files";
import { getAbsolutePath } from "../catalog/media-files";
import type { MediaFileRow } from "../catalog/schema";
import type { DiskCache } from "../disk-cache";
import { withArchive, type Archive } from "../formats/archive";
import type { ArchiveEntry } from "../formats/archive-entries";
import { listComicPages } from "../formats/comic";
import { readImage } from "../formats/image";
import { readPdf, readPdfPageAspectRatio } from "../formats/pdf";
import { VolumeTimeoutError } from "../storage/volume";
import { createSingleFlight } from "../utilities/single-flight";
import { getReadablePath } from "./page-archive";

const DEFAULT_ASPECT_RATIO = 2 / 3;
/** Holds the header of most JPEG and PNG pages. */
const HEADER_BYTES = 16 * 1024;
/** The first page waits for the manifest, so a slower measurement only serves the next opening. */
const ORDINARY_TIMEOUT_MS = 150;
/** Strips differ too much for a typical size. The first page of a RAR waits for its conversion anyway. */
const STRIP_TIMEOUT_MS = 5000;

/** Null for a damaged page. */
type PageSizes = (PageSize | null)[];

const shareMeasurement = createSingleFlight<PageSizes>();

async function measurePage(archive: Archive, page: ArchiveEntry): Promise<PageSize | null> {
  try {
    const { width, height } = await archive
      .readEntry(page, HEADER_BYTES)
      .then(readImage)
      .catch(() => archive.readEntry(page).then(readImage));
    return { width, height };
  } catch (error) {
    // These say nothing about the page, and the result is cached.
    if (error instanceof VolumeTimeoutError || (error instanceof Error && "syscall" in error)) throw error;
    return null;
  }
}

/** In pixels, by page index. Measured once for each revision of the comic. */
export function getPageSizes(cache: DiskCache, file: MediaFileRow): Promise<PageSizes> {
  const cachedPath = getDerivedPath(cache, file, "page-sizes.json");
  return shareMeasurement(cachedPath, async () => {
    const cachedBytes = await cache.readFile(cachedPath);
    if (cachedBytes) return JSON.parse(cachedBytes.toString()) as PageSizes;
    const sizes: PageSizes = [];
    await withArchive(await getReadablePath(cache, file), async (archive) => {
      for (const page of listComicPages(archive)) sizes.push(await measurePage(archive, page));
    });
    // A comic also opens while the disk is full.
    await cache.writeFile(cachedPath, Buffer.from(JSON.stringify(sizes))).catch(() => undefined);
    return sizes;
  });
}

/** The typical page is the second, since a cover often differs. A damaged page doesn't make the file unreadable. */
export async function describePages(
  cache: DiskCache,
  file: MediaFileRow,
): Promise<{ count: number; aspectRatio: number; sizes?: PageSizes }> {
  const path = getAbsolutePath(file);
  if (file.container === "pdf") {
    const { pageCount } = await readPdf(path);
    const aspectRatio = readPdfPageAspectRatio(path, Math.min(1, pageCount - 1));
    return { count: pageCount, aspectRatio: await aspectRatio.catch(() => DEFAULT_ASPECT_RATIO) };
  }
  return withArchive(path, async (archive) => {
    const pages = listComicPages(archive);
    const typicalIndex = Math.min(1, pages.length - 1);
    // An entry of a solid RAR can cost as much as the whole archive.
    const page = archive.format === "zip" ? pages[typicalIndex] : undefined;
    const typicalSize = page && (await measurePage(archive, page));
    const isOrdinary = typicalSize && !isStrip(typicalSize.width / typicalSize.height);
    const sizes = await Promise.race([
      getPageSizes(cache, file).catch(() => undefined),
      sleep(isOrdinary ? ORDINARY_TIMEOUT_MS : STRIP_TIMEOUT_MS, undefined, { ref: false }),
    ]);
    const size = typicalSize ?? sizes?.[typicalIndex];
    return {
      count: pages.length,
      aspectRatio: size ? size.width / size.height : DEFAULT_ASPECT_RATIO,
      sizes,
    };
  });
}
