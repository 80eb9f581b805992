import { join } from "node:path";
import pLimit from "p-limit";
import type { Artwork } from "../catalog/artwork-schema";
import type { ServerContext } from "../context";
import { openImage } from "../formats/image";
import { createCachedFile, getCacheDirectory } from "./cache";
import { openArtwork } from "./decode";

const MAXIMUM_WIDTH = 4096;
const WIDTHS = [96, 160, 240, 320, 400, 480, 640, 800, 960, 1280, 1920, 2560, MAXIMUM_WIDTH];
/** The limit of WebP, and of many GPUs' textures. */
const MAXIMUM_HEIGHT = 16_383;
const QUALITY = 82;

/** sharp works in libuv's four threads; this leaves one for file reads. */
const limitEncoding = pLimit(3);

export interface Rendition {
  path: string;
  width: number;
  contentType: string;
}

/** Rounds up to one of a few widths, which bounds the cache. */
export function roundUpWidth(width: number): number {
  return WIDTHS.find((candidate) => candidate >= width) ?? MAXIMUM_WIDTH;
}

export function getRendition(
  dataDirectory: string,
  { id, source }: Artwork,
  requestedWidth: number,
): Rendition {
  const width = roundUpWidth(requestedWidth);
  const format = source.type === "animation" ? "webp" : "jpeg";
  return {
    path: join(getCacheDirectory(dataDirectory, id), `${width}.${format}`),
    width,
    contentType: `image/${format}`,
  };
}

async function encodeRendition(context: ServerContext, artwork: Artwork, width: number): Promise<Buffer> {
  const size = { width, height: MAXIMUM_HEIGHT, fit: "inside", withoutEnlargement: true } as const;
  const image =
    artwork.source.type === "animation"
      ? (await openImage(artwork.source.path, { animated: true })).webp({ quality: QUALITY, effort: 0 })
      : (await openArtwork(context, artwork)).flatten({ background: "white" }).jpeg({ quality: QUALITY });
  return limitEncoding(() => image.resize(size).toBuffer());
}

/** Encodes the rendition and caches it. The result carries no EXIF data, so no location. */
export function createRendition(
  context: ServerContext,
  artwork: Artwork,
  { path, width }: Rendition,
): Promise<Buffer> {
  const logWriteError = (error: unknown): void => context.logger.warn({ err: error }, "Can't cache artwork");
  return createCachedFile(path, () => encodeRendition(context, artwork, width), logWriteError);
}
