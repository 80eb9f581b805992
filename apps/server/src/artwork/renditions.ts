import { join } from "node:path";
import type { Sharp } from "sharp";
import type { Artwork } from "../catalog/artwork-schema";
import type { ServerContext } from "../context";
import { getCacheDirectory, readOrCreateCachedFile } from "./cache";
import { processArtwork } from "./decode";

const MAXIMUM_WIDTH = 4096;
const WIDTHS = [96, 160, 240, 320, 400, 480, 640, 800, 960, 1280, 1920, 2560, MAXIMUM_WIDTH];
/** The limit of WebP, and of many GPUs' textures. */
const MAXIMUM_HEIGHT = 16_383;
const QUALITY = 82;

export interface Rendition {
  bytes: Buffer;
  contentType: string;
}

/** Rounds up to one of a few widths, which bounds the cache. */
export function roundUpWidth(width: number): number {
  return WIDTHS.find((candidate) => candidate >= width) ?? MAXIMUM_WIDTH;
}

/** Encodes and caches the rendition, unless it is cached. The result carries no EXIF data, so no location. */
export async function getRendition(
  context: ServerContext,
  artwork: Artwork,
  requestedWidth: number,
  abortSignal: AbortSignal,
): Promise<Rendition> {
  const width = roundUpWidth(requestedWidth);
  const isAnimated = artwork.source.type === "animation";
  const format = isAnimated ? "webp" : "jpeg";

  function encodeImage(image: Sharp): Promise<Buffer> {
    const output = isAnimated
      ? image.webp({ quality: QUALITY, effort: 0 })
      : image.flatten({ background: "white" }).jpeg({ quality: QUALITY });
    return output
      .resize({ width, height: MAXIMUM_HEIGHT, fit: "inside", withoutEnlargement: true })
      .toBuffer();
  }

  const path = join(getCacheDirectory(context.cache, artwork.id), `${width}.${format}`);
  const bytes = await readOrCreateCachedFile(context, path, abortSignal, (sharedSignal) =>
    processArtwork(context, artwork, { abortSignal: sharedSignal, isAnimated, encode: encodeImage }),
  );
  return { bytes, contentType: `image/${format}` };
}
