import { readFileSync, statSync } from "node:fs";
import { enforceLimit, LIMITS, UnreadableFileError } from "../limits";
import type { Bitmap } from "./bitmap";
import { readHeifColor } from "./heif-color";
import { convertToSrgb, isHdr, type SourcePixels } from "./srgb-conversion";

const CHANNEL_COUNT = 4;

export interface HeicBitmap extends Bitmap {
  /** The pixels' colour space. Without it, they are sRGB. */
  iccProfile?: Uint8Array;
}

/** A copy of `data` without the padding of its rows. */
function packRows(data: Uint8Array, stride: number, rowBytes: number, height: number): Uint8Array {
  const packed = new Uint8Array(rowBytes * height);
  for (let row = 0; row < height; row += 1)
    packed.set(data.subarray(row * stride, row * stride + rowBytes), row * rowBytes);
  return packed;
}

/** libheif applies the file's rotation and mirroring. Its reduction to 8 bits would tint and band an HDR picture. */
async function decodePrimaryImage(file: Buffer, keepsBitDepth: boolean): Promise<SourcePixels> {
  const { default: libheif } = await import("libheif-js/wasm-bundle.js");
  const parser = new libheif.HeifDecoder();
  const images = parser.decode(file);
  try {
    const primary = images.find((image) => image.is_primary()) ?? images[0];
    if (!primary) throw new UnreadableFileError("The HEIC file holds no image");
    enforceLimit(
      "The HEIC image's pixel count",
      primary.get_width() * primary.get_height(),
      LIMITS.heicPixels,
    );
    const { heif_chroma: chromas, heif_colorspace: colorspaces } = libheif;
    const { image, channels, message } = libheif.heif_js_decode_image2(
      primary.handle,
      colorspaces.heif_colorspace_RGB,
      keepsBitDepth ? chromas.heif_chroma_interleaved_RRGGBBAA_LE : chromas.heif_chroma_interleaved_RGBA,
    );
    if (!image || !channels?.[0])
      throw new UnreadableFileError(`The HEIC image can't be decoded: ${message}`);
    const { data, stride, width, height, bits_per_pixel: bitDepth } = channels[0];
    const bytes = packRows(data, stride, width * CHANNEL_COUNT * (keepsBitDepth ? 2 : 1), height);
    libheif.heif_image_release(image);
    return keepsBitDepth
      ? { width, height, data: new Uint16Array(bytes.buffer), bitDepth }
      : { width, height, data: bytes, bitDepth: 8 };
  } finally {
    for (const image of images) image.free();
    parser.decoder?.delete();
  }
}

/** Synchronous calls block only this thread on a hung mount. */
export async function decodeHeic({ path }: { path: string }): Promise<HeicBitmap> {
  enforceLimit("The HEIC file's size in bytes", statSync(path).size, LIMITS.heicBytes);
  const file = readFileSync(path);
  const { iccProfile, description } = readHeifColor(file);
  const needsToneMap = description !== undefined && isHdr(description);
  const pixels = await decodePrimaryImage(file, needsToneMap);
  if (needsToneMap || !iccProfile) return convertToSrgb(pixels, description);
  // A copy, because a view would take the whole file to the main thread.
  return { ...pixels, data: pixels.data as Uint8Array, iccProfile: Uint8Array.from(iccProfile) };
}
