import { readFileSync, statSync } from "node:fs";
import { enforceLimit, LIMITS, UnreadableFileError } from "../limits";
import type { Bitmap } from "./bitmap";
import { readHeifColor } from "./heif-color";
import { convertToSrgb, isHdr } from "./srgb-conversion";

export interface HeicBitmap extends Bitmap {
  /** The pixels' colour space. Without it, they are sRGB. */
  iccProfile?: Uint8Array;
}

/** libheif applies the file's rotation and mirroring. Synchronous calls block only this thread on a hung mount. */
export async function decodeHeic({ path }: { path: string }): Promise<HeicBitmap> {
  enforceLimit("The HEIC file's size in bytes", statSync(path).size, LIMITS.heicBytes);
  const { default: decode } = await import("heic-decode");
  const buffer = readFileSync(path);
  const images = await decode.all({ buffer });
  try {
    const [image] = images;
    if (!image) throw new UnreadableFileError("The HEIC file holds no image");
    enforceLimit("The HEIC image's pixel count", image.width * image.height, LIMITS.heicPixels);
    const bitmap = await image.decode();
    const { iccProfile, description } = readHeifColor(buffer);
    // A copy, because a view would take the whole file to the main thread.
    if (iccProfile && !(description && isHdr(description)))
      return { ...bitmap, iccProfile: Uint8Array.from(iccProfile) };
    if (description) convertToSrgb(bitmap, description);
    return bitmap;
  } finally {
    images.dispose();
  }
}
