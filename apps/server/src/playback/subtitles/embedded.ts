import { buffer } from "node:stream/consumers";
import { getDerivedPath } from "../../catalog/derived-files";
import { getAbsolutePath } from "../../catalog/media-files";
import type { MediaFileRow } from "../../catalog/schema";
import type { ServerContext } from "../../context";
import type { DiskCache } from "../../disk-cache";
import { createInputArguments } from "../../formats/ffmpeg";
import { startMediaProcess } from "../../formats/ffmpeg-process";
import { UnreadableFileError } from "../../formats/limits";
import type { SubtitleStream } from "../../formats/media-streams";
import { createKeyedLimit } from "../../utilities/keyed-limit";
import { isFilePlaying } from "../activity";
import { runWhileNeeded } from "../background-reads";
import { isTextSubtitle } from "../decision/tracks";
import { convertToWebVtt, MAXIMUM_SUBTITLE_BYTES } from "./conversion";

const FIRST_EXTRA_DESCRIPTOR = 3;
/** Each reads its whole file as fast as the disk allows. */
const CONCURRENT_EXTRACTIONS_PER_ROOT = 2;
/** Raise it when a conversion's result changes, so that no earlier one is served from the cache. */
const CONVERTER_VERSION = 2;
/** Stands for a track above MAXIMUM_SUBTITLE_BYTES, so that a further request doesn't read the file again. */
const OVERSIZED_TRACK = Buffer.alloc(0);
/** ffmpeg's conversion to WebVTT loses text, so a track is extracted in its own format, or else as SRT. */
const EXTRACTION_ARGUMENTS: Record<string, string[]> = {
  ass: ["-c:s", "copy", "-f", "ass", "-ignore_readorder", "1"],
  subrip: ["-c:s", "copy", "-f", "srt"],
  webvtt: ["-c:s", "copy", "-f", "webvtt"],
};

/** `disconnectionSignal` fires when the client no longer waits for the result. */
export type ReadEmbeddedSubtitle = (
  file: MediaFileRow,
  streamIndex: number,
  disconnectionSignal: AbortSignal,
) => Promise<string>;

interface Extraction {
  /** WebVTT by stream index. */
  tracks: Promise<Map<number, Buffer>>;
  disconnectionSignals: AbortSignal[];
}

function getSubtitlePath(cache: DiskCache, file: MediaFileRow, streamIndex: number): string {
  return getDerivedPath(cache, file, `subtitle-${streamIndex}-v${CONVERTER_VERSION}.vtt`);
}

async function convertTrack(
  file: MediaFileRow,
  bytes: Buffer,
  { language }: SubtitleStream,
): Promise<Buffer> {
  if (bytes.length > MAXIMUM_SUBTITLE_BYTES) return OVERSIZED_TRACK;
  const { webVtt } = await convertToWebVtt({ path: getAbsolutePath(file), bytes }, language);
  return Buffer.from(webVtt);
}

function unwrapTrack(track: Buffer): string {
  if (track.equals(OVERSIZED_TRACK))
    throw new UnreadableFileError(
      `The subtitle track's size is above the limit of ${MAXIMUM_SUBTITLE_BYTES} bytes`,
    );
  return track.toString();
}

/** Cues are spread through the whole container, so one pass extracts every text track. */
async function extractAllSubtitles(
  cache: DiskCache,
  file: MediaFileRow,
  abortSignal: AbortSignal,
): Promise<Map<number, Buffer>> {
  const subtitles = (file.streams?.subtitles ?? []).filter(
    (subtitle) => subtitle.sidecarPath === null && isTextSubtitle(subtitle),
  );
  const outputArguments = subtitles.flatMap(({ index, codec }, outputIndex) => [
    ...["-map", `0:${index}`, "-fs", String(MAXIMUM_SUBTITLE_BYTES + 1)],
    ...(EXTRACTION_ARGUMENTS[codec] ?? ["-f", "srt"]),
    `pipe:${FIRST_EXTRA_DESCRIPTOR + outputIndex}`,
  ]);
  const ffmpeg = startMediaProcess(
    "ffmpeg",
    ["-nostdin", ...createInputArguments(getAbsolutePath(file)), ...outputArguments],
    {
      abortSignal,
      inputPath: getAbsolutePath(file),
      extraOutputCount: subtitles.length,
    },
  );
  ffmpeg.stdout.resume();
  const outputs = await Promise.all(ffmpeg.extraOutputs.map((output) => buffer(output)));
  await ffmpeg.waitForExit().catch((error: Error) => {
    if ("syscall" in error) throw error;
    throw new UnreadableFileError("The embedded subtitles can't be extracted", { cause: error });
  });
  const tracks = new Map<number, Buffer>();
  for (const [outputIndex, subtitle] of subtitles.entries()) {
    const track = await convertTrack(file, outputs[outputIndex] ?? Buffer.alloc(0), subtitle);
    await cache.writeFile(getSubtitlePath(cache, file, subtitle.index), track);
    tracks.set(subtitle.index, track);
  }
  return tracks;
}

/**
 * Requests for one file share one extraction. It runs while a client waits for it, or while the file is playing,
 * so that the retry of a player that timed out is quick.
 */
export function createEmbeddedSubtitleReader(
  { database, cache }: ServerContext,
  shutdownSignal: AbortSignal,
): ReadEmbeddedSubtitle {
  const extractionsByFileId = new Map<string, Extraction>();
  const limitExtractions = createKeyedLimit(CONCURRENT_EXTRACTIONS_PER_ROOT);

  function startExtraction(file: MediaFileRow): Extraction {
    const disconnectionSignals: AbortSignal[] = [];
    const isNeeded = async (): Promise<boolean> =>
      (await isFilePlaying(database, file.id)) || disconnectionSignals.some(({ aborted }) => !aborted);
    const tracks = runWhileNeeded(
      database,
      { fileId: file.id, abortSignal: shutdownSignal, isNeeded },
      (signal) => {
        // A cancelled extraction may still wait for its turn, and a new request mustn't share it.
        signal.addEventListener("abort", removeExtraction);
        return limitExtractions(file.rootPath, signal, () => extractAllSubtitles(cache, file, signal));
      },
    ).finally(removeExtraction);
    function removeExtraction(): void {
      if (extractionsByFileId.get(file.id)?.tracks === tracks) extractionsByFileId.delete(file.id);
    }
    return { tracks, disconnectionSignals };
  }

  return async (file, streamIndex, disconnectionSignal) => {
    const cachedTrack = await cache.readFile(getSubtitlePath(cache, file, streamIndex));
    if (cachedTrack) return unwrapTrack(cachedTrack);
    const extraction = extractionsByFileId.get(file.id) ?? startExtraction(file);
    extractionsByFileId.set(file.id, extraction);
    extraction.disconnectionSignals.push(disconnectionSignal);
    const track = (await extraction.tracks).get(streamIndex);
    return track ? unwrapTrack(track) : "";
  };
}
