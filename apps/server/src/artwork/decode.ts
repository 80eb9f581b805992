import { readFile } from "node:fs/promises";
import { join } from "node:path";
import pLimit from "p-limit";
import type { Sharp } from "sharp";
import type { Artwork } from "../catalog/artwork-schema";
import type { ServerContext } from "../context";
import { readArchiveEntry } from "../formats/archive";
import { readAudioCover } from "../formats/audio-parser";
import { decodeHeic, openImage } from "../formats/image";
import { UnreadableFileError } from "../formats/limits";
import { renderPdfCover } from "../formats/pdf";
import { extractVideoFrame } from "../formats/video-frame";
import { createCachedFile, getCacheDirectory } from "./cache";

const PDF_COVER_WIDTH = 1280;
const MASTER_QUALITY = 92;

const limitFrameExtraction = pLimit(2);

function encodeMaster(image: Sharp): Promise<Buffer> {
  return image.flatten({ background: "white" }).jpeg({ quality: MASTER_QUALITY }).toBuffer();
}

/** Opens the artwork at full size. One that is slow to decode is kept in the cache as a JPEG. */
export async function openArtwork(
  { settings, logger }: ServerContext,
  { id, source }: Artwork,
): Promise<Sharp> {
  async function openMaster(create: () => Promise<Buffer>): Promise<Sharp> {
    const path = join(getCacheDirectory(settings.dataDirectory, id), "master.jpg");
    const logWriteError = (error: unknown): void => logger.warn({ err: error }, "Can't cache artwork");
    return openImage(await readFile(path).catch(() => createCachedFile(path, create, logWriteError)));
  }

  switch (source.type) {
    case "image":
    case "animation":
      return openImage(source.path);
    case "stored":
      return openImage(await readFile(join(settings.dataDirectory, source.path)));
    case "archive-entry":
      return openImage(await readArchiveEntry(source.path, source.entryName));
    case "audio-cover": {
      const cover = await readAudioCover(source.path, source.sizeBytes);
      if (!cover) throw new UnreadableFileError("The file no longer holds a cover");
      return openImage(cover);
    }
    case "heic":
      return openMaster(() => decodeHeic(source.path).then(encodeMaster));
    case "pdf-page":
      return openMaster(() => renderPdfCover(source.path, PDF_COVER_WIDTH).then(encodeMaster));
    case "video-frame":
      return openMaster(() => limitFrameExtraction(() => extractVideoFrame(source.path, source)));
  }
}
