import type { Sharp } from "sharp";
import { withArchive } from "../formats/archive";
import { listComicPages } from "../formats/comic";
import { openImage, readImage, runEncoding } from "../formats/image";
import { renderPdfPage } from "../formats/pdf";
import { createNotFoundError } from "../http/errors";

export const MAXIMUM_WIDTH = 4096;
/** JPEG's limit. A strip keeps its width, and a client that can't draw it whole asks for slices. */
const MAXIMUM_HEIGHT = 65_500;
const QUALITY = 88;
/** Every client decodes these. */
const PASS_THROUGH_FORMATS = ["jpeg", "png", "webp", "gif"];

export interface PageImage {
  bytes: Buffer;
  contentType: string;
  /** The image shows a notice in place of some text, until a font is installed. */
  isFontMissing?: boolean;
}

/** The slice with `sliceIndex`, of `sliceCount` of equal height, at most `width` pixels wide. */
export interface PageRegion {
  width: number;
  sliceIndex: number;
  sliceCount: number;
}

async function encodeRegion(image: Sharp, region: PageRegion, abortSignal: AbortSignal): Promise<PageImage> {
  const { width, height } = (await image.metadata()).autoOrient;
  const { sliceIndex, sliceCount } = region;
  const top = Math.floor((height * sliceIndex) / sliceCount);
  const bottom = Math.max(top + 1, Math.floor((height * (sliceIndex + 1)) / sliceCount));
  // After `extract`, libvips no longer shrinks a JPEG while it decodes it.
  const slice = sliceCount > 1 ? image.extract({ left: 0, top, width, height: bottom - top }) : image;
  const output = slice
    .resize(Math.min(region.width, MAXIMUM_WIDTH), MAXIMUM_HEIGHT, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg({ quality: QUALITY });
  return { bytes: await runEncoding(() => output.toBuffer(), abortSignal), contentType: "image/jpeg" };
}

export async function renderPdfPageImage(
  path: string,
  index: number,
  region: PageRegion,
  abortSignal: AbortSignal,
): Promise<PageImage> {
  const width = Math.min(region.width, MAXIMUM_WIDTH);
  const { image, isFontMissing } = await renderPdfPage(path, index, width, abortSignal);
  return { ...(await encodeRegion(image, region, abortSignal)), isFontMissing };
}

/** A whole page that fits `region` is returned as it is stored. */
export async function createComicPageImage(
  bytes: Buffer,
  region: PageRegion,
  abortSignal: AbortSignal,
): Promise<PageImage> {
  const { format, width } = await readImage(bytes);
  const fitsRegion = region.sliceCount === 1 && width <= Math.min(region.width, MAXIMUM_WIDTH);
  if (fitsRegion && PASS_THROUGH_FORMATS.includes(format)) return { bytes, contentType: `image/${format}` };
  return encodeRegion(await openImage(bytes), region, abortSignal);
}

export async function readComicPageImage(
  path: string,
  index: number,
  region: PageRegion,
  abortSignal: AbortSignal,
): Promise<PageImage> {
  const bytes = await withArchive(path, (archive) => {
    const page = listComicPages(archive)[index];
    if (!page) throw createNotFoundError("page");
    return archive.readEntry(page);
  });
  return createComicPageImage(bytes, region, abortSignal);
}
