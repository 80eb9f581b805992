import type { SeekPreviews } from "@mantel/contract/playback";
import { z } from "zod";
import type { Login } from "../../accounts/logins";
import { createSignedUrl } from "../../accounts/signed-urls";
import { getDerivedPath } from "../../catalog/derived-files";
import { getAbsolutePath } from "../../catalog/media-files";
import type { MediaFileRow } from "../../catalog/schema";
import type { ServerContext } from "../../context";
import type { DiskCache } from "../../disk-cache";
import { createInputArguments } from "../../formats/ffmpeg";
import { startMediaProcess } from "../../formats/ffmpeg-process";
import { openImage } from "../../formats/image";
import type { VideoStream } from "../../formats/media-streams";
import { createToneMapFilter } from "../../formats/tone-map";
import { enqueueJob, JOB_PRIORITY, type Job } from "../../jobs/job";
import { findActiveFile, runWhileNeeded } from "../background-reads";

export const INTERVAL_SECONDS = 10;
const LONGER_SIDE_PIXELS = 240;
export const COLUMN_COUNT = 6;
export const ROW_COUNT = 6;
const CHANNEL_COUNT = 3;
/** Lets playback start before the job reads the same file. */
const JOB_DELAY_MS = 3000;

export const sheetQuerySchema = z.object({ sheet: z.coerce.number().int().min(0) });

export function getThumbnailSize({ width, height }: VideoStream): { width: number; height: number } {
  const scale = LONGER_SIDE_PIXELS / Math.max(width, height);
  const scaleToEven = (size: number): number => Math.max(2, Math.round((size * scale) / 2) * 2);
  return { width: scaleToEven(width), height: scaleToEven(height) };
}

/** Differs wherever a scan's description of the video changes the previews, so that earlier ones aren't served. */
function getCacheName({ streams }: MediaFileRow): string {
  const { stretchList, dolbyVisionProfile, hdrFormat } = streams?.video ?? {};
  if (stretchList) return "seek-previews-joined";
  return dolbyVisionProfile ? `seek-previews-${hdrFormat ?? "sdr"}` : "seek-previews";
}

export function getSheetPath(cache: DiskCache, file: MediaFileRow, sheetIndex: number): string {
  return getDerivedPath(cache, file, `${getCacheName(file)}-${sheetIndex}.jpg`);
}

function getCompletionPath(cache: DiskCache, file: MediaFileRow): string {
  return getDerivedPath(cache, file, `${getCacheName(file)}-complete`);
}

function createSheetArguments(file: MediaFileRow, video: VideoStream): string[] {
  const { width, height } = getThumbnailSize(video);
  const filters = [
    `scale=${width}:${height}`,
    // The last keyframe stands for the rest of the video.
    `fps=1/${INTERVAL_SECONDS}:start_time=0:round=up:eof_action=pass`,
    "tpad=stop_mode=clone:stop=2",
    ...(video.hdrFormat ? [createToneMapFilter(video.hdrFormat)] : []),
    `tile=${COLUMN_COUNT}x${ROW_COUNT}`,
  ];
  return [
    ...["-nostdin", "-threads", "1", "-skip_frame", "nokey"],
    // Rebuilding the filters at a change of picture size would start the sheets again. `scale` adapts by itself.
    ...(video.rotationDegrees === 0 ? ["-reinit_filter", "0"] : []),
    ...createInputArguments(getAbsolutePath(file), video.stretchList),
    ...["-map", `0:${video.index}`, "-filter_threads", "1", "-vf", filters.join(",")],
    ...["-fps_mode", "passthrough"],
    ...["-pix_fmt", "rgb24", "-f", "rawvideo", "pipe:1"],
  ];
}

async function* readFrames(stream: AsyncIterable<Buffer>, frameBytes: number): AsyncGenerator<Buffer> {
  let pending = Buffer.alloc(0);
  for await (const chunk of stream) {
    pending = Buffer.concat([pending, chunk]);
    for (; pending.length >= frameBytes; pending = pending.subarray(frameBytes))
      yield pending.subarray(0, frameBytes);
  }
}

async function createSheets(
  cache: DiskCache,
  file: MediaFileRow,
  video: VideoStream,
  abortSignal: AbortSignal,
): Promise<void> {
  const thumbnail = getThumbnailSize(video);
  const raw = {
    width: thumbnail.width * COLUMN_COUNT,
    height: thumbnail.height * ROW_COUNT,
    channels: CHANNEL_COUNT,
  } as const;
  const ffmpeg = startMediaProcess("ffmpeg", createSheetArguments(file, video), {
    abortSignal,
    inputPath: getAbsolutePath(file),
    isLowPriority: true,
  });

  let sheetIndex = 0;
  for await (const pixels of readFrames(ffmpeg.stdout, raw.width * raw.height * CHANNEL_COUNT)) {
    const sheet = await openImage(pixels, { raw });
    await cache.writeFile(
      getSheetPath(cache, file, sheetIndex),
      await sheet.jpeg({ quality: 70 }).toBuffer(),
    );
    sheetIndex += 1;
  }
  await ffmpeg.waitForExit();
  // If the entry was evicted meanwhile, its first sheets are gone, and the next playback creates all again.
  const hasEverySheet = sheetIndex === 0 || (await cache.markUsed(getSheetPath(cache, file, 0)));
  if (hasEverySheet) await cache.writeFile(getCompletionPath(cache, file), Buffer.alloc(0));
}

export const createSeekPreviewsJob: Job<{ fileId: string }> = {
  name: "create_seek_previews",
  isBackground: true,
  async run({ database, cache }, { fileId }, abortSignal) {
    const file = await findActiveFile(database, fileId);
    const video = file?.streams?.video;
    if (!file || !video || (await cache.markUsed(getCompletionPath(cache, file)))) return;
    await runWhileNeeded(database, { fileId, abortSignal }, (signal) =>
      createSheets(cache, file, video, signal),
    );
  },
};

/** Describes a video's previews, and queues their job unless they exist. */
export async function prepareSeekPreviews(
  { database, cache, missingFfmpegComponents }: ServerContext,
  login: Login,
  file: MediaFileRow,
): Promise<SeekPreviews | null> {
  const video = file.streams?.video;
  if (!video) return null;
  if (!(await cache.markUsed(getCompletionPath(cache, file)))) {
    if (video.hdrFormat && (await missingFfmpegComponents).includes("zscale")) return null;
    await enqueueJob(
      database,
      createSeekPreviewsJob,
      { fileId: file.id },
      {
        jobKey: `seek-previews:${file.id}`,
        queueName: "seek-previews",
        priority: JOB_PRIORITY.low,
        runAt: new Date(Date.now() + JOB_DELAY_MS),
        maxAttempts: 2,
      },
    );
  }
  return {
    url: createSignedUrl(login, `/api/files/${file.id}/seek-previews`),
    intervalMs: INTERVAL_SECONDS * 1000,
    ...getThumbnailSize(video),
    columnCount: COLUMN_COUNT,
    rowCount: ROW_COUNT,
  };
}
