import { randomUUID } from "node:crypto";
import { mkdir, rename, rm, stat } from "node:fs/promises";
import { basename, dirname } from "node:path";
import pLimit from "p-limit";
import { getDerivedPath } from "../catalog/derived-files";
import { getAbsolutePath } from "../catalog/media-files";
import type { MediaFileRow } from "../catalog/schema";
import type { ServerContext } from "../context";
import type { DiskCache } from "../disk-cache";
import { createExcerptArguments } from "../formats/audio-excerpt";
import { createInputArguments } from "../formats/ffmpeg";
import { MediaProcessError, startMediaProcess } from "../formats/ffmpeg-process";
import type { AudioExcerpt, AudioStream } from "../formats/media-streams";
import { createFileUnavailableError, HttpError } from "../http/errors";
import { createSingleFlight } from "../utilities/single-flight";

const shareExtraction = createSingleFlight<void>();
/** A player that skips through an album asks for many tracks at once. */
const limitExtraction = pLimit(2);

/** ffmpeg writes to a file, not a pipe, since it completes the header with the length at the end. */
async function writeExcerpt(
  inputPath: string,
  audio: AudioStream,
  excerpt: AudioExcerpt,
  outputPath: string,
): Promise<void> {
  const temporaryPath = `${outputPath}.${randomUUID()}.tmp`;
  const excerptArguments = createExcerptArguments(createInputArguments(inputPath), audio, excerpt);
  await mkdir(dirname(outputPath), { recursive: true });
  try {
    const { stdout, waitForExit } = startMediaProcess(
      "ffmpeg",
      ["-nostdin", ...excerptArguments, `file:${temporaryPath}`],
      { inputPath },
    );
    stdout.resume();
    await waitForExit();
    await rename(temporaryPath, outputPath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    if (!(error instanceof MediaProcessError)) throw createFileUnavailableError(error);
    throw new HttpError(422, "unreadable_file", "This track can't be cut from its file", { cause: error });
  }
}

/** Starts `resolveExcerpt`, so that the next song of a queue is ready when the player asks for it. */
export function prepareExcerpt({ cache, logger }: ServerContext, file: MediaFileRow): void {
  // The failure recurs at the player's own request.
  resolveExcerpt(cache, file).catch((error: unknown) =>
    logger.debug({ err: error }, "The excerpt wasn't prepared"),
  );
}

/** `file` itself, except that an excerpt is written to the cache once, and then stands in with its own path. */
export async function resolveExcerpt(cache: DiskCache, file: MediaFileRow): Promise<MediaFileRow> {
  const { excerpt, audio: [audio] = [] } = file.streams ?? {};
  if (!excerpt || !audio) return file;
  const fileName = `excerpt-${excerpt.startSeconds}-${excerpt.endSeconds ?? "end"}.${file.container}`;
  const path = getDerivedPath(cache, file, fileName);
  await shareExtraction(path, async () => {
    if (await cache.markUsed(path)) return;
    await limitExtraction(() => writeExcerpt(getAbsolutePath(file), audio, excerpt, path));
    await cache.markUsed(path);
    cache.recordWrite((await stat(path)).size);
  });
  return { ...file, rootPath: dirname(path), relativePath: basename(path) };
}
