import { getAbsolutePath } from "../catalog/media-files";
import type { MediaFileRow } from "../catalog/schema";
import { withArchive } from "../formats/archive";
import { listComicPages } from "../formats/comic";
import { openImage, readImage, runEncoding } from "../formats/image";
import { readPdf, readPdfPageAspectRatio, renderPdfPage } from "../formats/pdf";
import { createNotFoundError } from "../http/errors";

const MAXIMUM_WIDTH = 4096;
/** The limit of many GPUs' textures. */
const MAXIMUM_HEIGHT = 16_383;
const QUALITY = 88;
const DEFAULT_ASPECT_RATIO = 2 / 3;
/** Every client decodes these. */
const PASS_THROUGH_FORMATS = ["jpeg", "png", "webp", "gif"];

export interface PageImage {
  bytes: Buffer;
  contentType: string;
  /** The image shows a notice in place of some text, until a font is installed. */
  isFontMissing?: boolean;
}

export async function renderPdfPageImage(
  path: string,
  index: number,
  width: number,
  abortSignal: AbortSignal,
): Promise<PageImage> {
  const { image, isFontMissing } = await renderPdfPage(
    path,
    index,
    Math.min(width, MAXIMUM_WIDTH),
    abortSignal,
  );
  return {
    bytes: await runEncoding(() => image.jpeg({ quality: QUALITY }).toBuffer(), abortSignal),
    contentType: "image/jpeg",
    isFontMissing,
  };
}

/** A page that is at most `width` pixels wide is sent as it is stored. */
export async function readComicPageImage(
  path: string,
  index: number,
  width: number,
  abortSignal: AbortSignal,
): Promise<PageImage> {
  const bytes = await withArchive(path, (archive) => {
    const page = listComicPages(archive)[index];
    if (!page) throw createNotFoundError("page");
    return archive.readEntry(page);
  });
  const original = await readImage(bytes);
  const size = { width: Math.min(width, MAXIMUM_WIDTH), height: MAXIMUM_HEIGHT };
  if (
    PASS_THROUGH_FORMATS.includes(original.format) &&
    original.width <= size.width &&
    original.height <= size.height
  ) {
    return { bytes, contentType: `image/${original.format}` };
  }
  const image = (await openImage(bytes)).resize({ ...size, fit: "inside", withoutEnlargement: true });
  return {
    bytes: await runEncoding(
      () => image.flatten({ background: "white" }).jpeg({ quality: QUALITY }).toBuffer(),
      abortSignal,
    ),
    contentType: "image/jpeg",
  };
}

/** Measures the second page, since a cover often differs. A damaged page doesn't make the file unreadable. */
export async function describePages(file: MediaFileRow): Promise<{ count: number; aspectRatio: number }> {
  const path = getAbsolutePath(file);
  if (file.container === "pdf") {
    const { pageCount } = await readPdf(path);
    const aspectRatio = readPdfPageAspectRatio(path, Math.min(1, pageCount - 1));
    return { count: pageCount, aspectRatio: await aspectRatio.catch(() => DEFAULT_ASPECT_RATIO) };
  }
  return withArchive(path, async (archive) => {
    const pages = listComicPages(archive);
    const page = pages[Math.min(1, pages.length - 1)];
    // An entry of a solid RAR can cost as much as the whole archive.
    const canMeasure = page && archive.format === "zip";
    return {
      count: pages.length,
      aspectRatio: canMeasure
        ? await archive
            .readEntry(page)
            .then(readImage)
            .then(({ width, height }) => width / height)
            .catch(() => DEFAULT_ASPECT_RATIO)
        : DEFAULT_ASPECT_RATIO,
    };
  });
}
