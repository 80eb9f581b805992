import exifr from "exifr";
import pLimit from "p-limit";
import type sharp from "sharp";
import type { Sharp, SharpOptions } from "sharp";
import { getVolume } from "../storage/volumes";
import { VolumeTimeoutError } from "../storage/volume";
import { runDecodeTask } from "./decode-pool";
import { readFileRanges, readWholeFile } from "./file-bytes";
import { embedIccProfile } from "./jpeg-profile";
import { enforceLimit, LIMITS, UnreadableFileError } from "./limits";
import type { Bitmap } from "./worker/bitmap";

export interface ImageDescription {
  format: string;
  /** Display size, after orientation. */
  width: number;
  height: number;
  /** sharp reads the header of such a file, but can't decode it. */
  isHeic: boolean;
  capturedAt: Date | undefined;
}

const SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF....WEBP|....ftyp(avi[fs]|mif1))/s;
const MAPPED_SIGNATURE_PATTERN = /^(\xff\xd8|GIF8|RIFF)/;
const USUAL_HEADER_BYTES = 128 * 1024;

/** Bounds the CPU and the memory that sharp takes for requests. */
export const limitEncoding = pLimit(4);

let sharpPromise: Promise<typeof sharp> | undefined;

async function loadSharp(): Promise<typeof sharp> {
  const { default: library } = await import("sharp");
  // Results are cached on disk, and libvips's own cache would serve a replaced file's old pixels.
  library.cache(false);
  // An SVG that is loaded by path may include its neighbours; one that is loaded from bytes can't.
  library.block({ operation: ["VipsForeignLoadSvgFile", "VipsForeignLoadVips"] });
  return library;
}

/** Opens a path or encoded bytes, upright and within the pixel limit. */
export async function openImage(
  input: string | Uint8Array | Uint8ClampedArray,
  options?: SharpOptions,
): Promise<Sharp> {
  const createImage = await (sharpPromise ??= loadSharp());
  return createImage(input, {
    autoOrient: true,
    failOn: "none",
    limitInputPixels: LIMITS.imagePixels,
    ...options,
  });
}

/** Drops `encode` if `abortSignal` fires while it waits for `limitEncoding`. */
export function runEncoding<Result>(
  encode: () => Promise<Result>,
  abortSignal: AbortSignal,
): Promise<Result> {
  return limitEncoding(() => {
    abortSignal.throwIfAborted();
    return encode();
  });
}

export function openBitmap({ data, width, height }: Bitmap): Promise<Sharp> {
  return openImage(data, { raw: { width, height, channels: 4 } });
}

/** The JPEG that `encodeJpeg` makes of a HEIC's pixels, with the HEIC's ICC profile, which sharp applies on opening it. */
export async function convertHeicToJpeg(
  path: string,
  encodeJpeg: (image: Sharp) => Promise<Buffer>,
  abortSignal?: AbortSignal,
): Promise<Buffer> {
  const bitmap = await runDecodeTask("decodeHeic", { path }, abortSignal);
  const jpeg = await encodeJpeg(await openBitmap(bitmap));
  return bitmap.iccProfile ? embedIccProfile(jpeg, bitmap.iccProfile) : jpeg;
}

/** A capture time without an offset is read as UTC, so that it doesn't depend on the server's zone. */
async function parseCaptureTime(exif: Buffer): Promise<Date | undefined> {
  const tiff = exif.toString("latin1", 0, 4) === "Exif" ? exif.subarray(6) : exif;
  const options = { pick: ["DateTimeOriginal", "CreateDate", "OffsetTimeOriginal"], reviveValues: false };
  // Damaged EXIF data costs the photo only its date.
  const tags = (await exifr.parse(tiff, options).catch(() => undefined)) as
    Record<string, unknown> | undefined;
  const match = /^([12]\d{3}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(
    String(tags?.DateTimeOriginal ?? tags?.CreateDate),
  );
  if (!match) return undefined;
  const offset = /^[+-]\d\d:\d\d/.exec(String(tags?.OffsetTimeOriginal))?.[0] ?? "Z";
  const date = new Date(`${match[1]}-${match[2]}-${match[3]}T${match[4]}${offset}`);
  return Number.isNaN(date.getTime()) ? undefined : date;
}

/** libvips would map a JPEG, WebP or GIF into memory, and the process gets SIGBUS if that file is then truncated. */
export function readImageBytes(path: string): Promise<Buffer> {
  return readWholeFile(path, "The image", LIMITS.imageBytes);
}

/** Reads only the header where it can. See `readImageBytes` for the formats whose path sharp must not get. */
export async function readImage(input: string | Uint8Array): Promise<ImageDescription> {
  if (typeof input !== "string") return describeImage(input);
  const header = await readFileRanges(input, [0], USUAL_HEADER_BYTES);
  // The file may be in the middle of being written, and be a JPEG by the time that sharp opens it.
  if (header.length === 0) throw new UnreadableFileError("The file is empty");
  const signature = header.toString("latin1", 0, 12);
  if (!MAPPED_SIGNATURE_PATTERN.test(signature)) return describeImage(input);
  // A JPEG's metadata precedes its pixels, but may be longer than `header`.
  const description = signature.startsWith("\xff")
    ? await describeImage(header).catch(() => undefined)
    : undefined;
  return description ?? describeImage(await readImageBytes(input));
}

async function describeImage(input: string | Uint8Array): Promise<ImageDescription> {
  const image = await openImage(input, { limitInputPixels: false });
  const metadata =
    typeof input === "string" ? getVolume(input).runCall(() => image.metadata()) : image.metadata();
  const { format, autoOrient, compression, exif } = await metadata.catch((error: unknown) => {
    if (error instanceof VolumeTimeoutError) throw error;
    throw new UnreadableFileError("The file is damaged or isn't a supported image", { cause: error });
  });
  const isHeic = compression === "hevc";
  const pixelCount = autoOrient.width * autoOrient.height;
  enforceLimit("The image's pixel count", pixelCount, isHeic ? LIMITS.heicPixels : LIMITS.imagePixels);
  return { format, ...autoOrient, isHeic, capturedAt: exif && (await parseCaptureTime(exif)) };
}

/** A check that costs far less than `readImage`, for files such as an error page saved as poster.jpg. */
export async function assertImageSignature(path: string): Promise<void> {
  const header = (await readFileRanges(path, [0], 12)).toString("latin1");
  if (!SIGNATURE_PATTERN.test(header))
    throw new UnreadableFileError("The file isn't a JPEG, PNG, WebP, AVIF or GIF image");
}
