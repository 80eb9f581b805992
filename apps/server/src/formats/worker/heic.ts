import { readFileSync, statSync } from "node:fs";
import { enforceLimit, LIMITS, UnreadableFileError } from "../limits";
import type { Bitmap } from "./bitmap";

/** libheif applies the file's rotation and mirroring. Synchronous calls block only this thread on a hung mount. */
export async function decodeHeic({ path }: { path: string }): Promise<Bitmap> {
  enforceLimit("The HEIC file's size in bytes", statSync(path).size, LIMITS.heicBytes);
  const { default: decode } = await import("heic-decode");
  const images = await decode.all({ buffer: readFileSync(path) });
  try {
    const [image] = images;
    if (!image) throw new UnreadableFileError("The HEIC file holds no image");
    enforceLimit("The HEIC image's pixel count", image.width * image.height, LIMITS.heicPixels);
    return await image.decode();
  } finally {
    images.dispose();
  }
}
