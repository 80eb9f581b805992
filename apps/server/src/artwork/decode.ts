import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Sharp } from "sharp";
import type { Artwork } from "../catalog/artwork-schema";
import type { ServerContext } from "../context";
import { readArchiveEntry } from "../formats/archive";
import { readAudioCover } from "../formats/audio-parser";
import { convertHeicToJpeg, limitEncoding, openImage, readImageBytes, runEncoding } from "../formats/image";
import { UnreadableFileError } from "../formats/limits";
import { renderPdfCover } from "../formats/pdf";
import { extractVideoFrame } from "../formats/video-frame";
import { getVolume } from "../storage/volumes";
import { raceWithSignal } from "../utilities/abort";
import { createKeyedLimit } from "../utilities/keyed-limit";
import { getCacheDirectory, readOrCreateCachedFile } from "./cache";

const PDF_COVER_WIDTH = 1280;
const MASTER_QUALITY = 92;

/**
 * Per volume and source type. Further artwork waits here, before any read, where dropping it costs nothing. sharp
 * can't be interrupted, so one slot of `limitEncoding` stays free for the request that follows abandoned ones.
 */
const limitSources = createKeyedLimit(limitEncoding.concurrency - 1);

export interface ArtworkProcessing<Result> {
  abortSignal: AbortSignal;
  /** Whether an animation is opened with all its frames. */
  isAnimated?: boolean;
  /** Gets the artwork at full size. */
  encode: (image: Sharp) => Promise<Result>;
}

function encodeMaster(image: Sharp): Promise<Buffer> {
  return image.flatten({ background: "white" }).jpeg({ quality: MASTER_QUALITY }).toBuffer();
}

/** An image that is slow to decode is kept in the cache as a JPEG. */
async function extractImage(
  context: ServerContext,
  { id, source }: Artwork,
  abortSignal: AbortSignal,
): Promise<Uint8Array> {
  function readMaster(create: (abortSignal: AbortSignal) => Promise<Buffer>): Promise<Buffer> {
    const path = join(getCacheDirectory(context.cache, id), "master.jpg");
    return readOrCreateCachedFile(context, path, abortSignal, create);
  }

  switch (source.type) {
    case "image":
    case "animation":
      return readImageBytes(source.path);
    case "stored":
      return readFile(join(context.settings.dataDirectory, source.path));
    case "archive-entry":
      return readArchiveEntry(source.path, source.entryName);
    case "audio-cover": {
      const cover = await readAudioCover(source.path, source.sizeBytes);
      if (!cover) throw new UnreadableFileError("The file no longer holds a cover");
      return cover;
    }
    case "heic":
      return readMaster((signal) => convertHeicToJpeg(source.path, encodeMaster, signal));
    case "pdf-page":
      return readMaster((signal) => renderPdfCover(source.path, PDF_COVER_WIDTH, signal).then(encodeMaster));
    case "video-frame":
      return readMaster((signal) => extractVideoFrame(source.path, source, signal));
  }
}

/** Each step that hasn't started when `abortSignal` fires is dropped. */
export function processArtwork<Result>(
  context: ServerContext,
  artwork: Artwork,
  { abortSignal, isAnimated = false, encode }: ArtworkProcessing<Result>,
): Promise<Result> {
  const { type, path } = artwork.source;
  const queueKey = type === "stored" ? type : `${type}:${getVolume(path).directory}`;
  return limitSources(queueKey, abortSignal, async () => {
    const bytes = await extractImage(context, artwork, abortSignal);
    const encodeImage = (): Promise<Result> => openImage(bytes, { animated: isAnimated }).then(encode);
    return raceWithSignal(runEncoding(encodeImage, abortSignal), abortSignal);
  });
}
