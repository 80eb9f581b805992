import pLimit from "p-limit";
import { runExternalRead } from "../storage/external-reads";
import { createInputArguments, runMediaTool } from "./ffmpeg";
import { UnreadableFileError } from "./limits";
import type { StretchList, VideoStream } from "./media-streams";
import { createToneMapFilter } from "./tone-map";

export interface FrameSelection {
  streamIndex: number;
  timeMs: number;
  hdrFormat: VideoStream["hdrFormat"];
  stretchList?: StretchList;
}

const SCALE_FILTER = "scale='min(1920,iw*sar)':'ow/dar',setsar=1";
/** A JPEG decoder assumes this matrix and range, whatever the video had. */
const JPEG_COLOR_FILTER = "scale=out_color_matrix=bt601:out_range=pc";

const limitExtraction = pLimit(2);

function extractFrameAt(
  path: string,
  { streamIndex, timeMs, stretchList }: FrameSelection,
  filter: string,
  abortSignal: AbortSignal,
): Promise<Buffer> {
  return runMediaTool(
    "ffmpeg",
    [
      ...["-nostdin", "-threads", "1", "-filter_threads", "1"],
      ...(timeMs > 0 ? ["-noaccurate_seek", "-ss", String(timeMs / 1000)] : []),
      ...createInputArguments(path, stretchList),
      ...["-map", `0:${streamIndex}`, "-frames:v", "1", "-vf", `${filter},${JPEG_COLOR_FILTER}`],
      ...["-c:v", "mjpeg", "-q:v", "3", "-f", "image2pipe", "pipe:1"],
    ],
    abortSignal,
  );
}

async function extractFrameOrFirst(
  path: string,
  selection: FrameSelection,
  abortSignal: AbortSignal,
): Promise<Buffer> {
  const { hdrFormat } = selection;
  const filter = hdrFormat ? `${SCALE_FILTER},${createToneMapFilter(hdrFormat)}` : SCALE_FILTER;
  const frame = await extractFrameAt(path, selection, filter, abortSignal).catch(() => undefined);
  if (frame?.length) return frame;
  abortSignal.throwIfAborted();
  // A file without an index may not seek, and some ffmpeg builds lack zscale.
  const firstFrame = await extractFrameAt(path, { ...selection, timeMs: 0 }, SCALE_FILTER, abortSignal);
  if (firstFrame.length === 0) throw new UnreadableFileError("The video has no decodable frame");
  return firstFrame;
}

/** A JPEG of the keyframe before `timeMs`. */
export function extractVideoFrame(
  path: string,
  selection: FrameSelection,
  abortSignal = new AbortController().signal,
): Promise<Buffer> {
  return runExternalRead(
    path,
    (timeoutSignal) => extractFrameOrFirst(path, selection, AbortSignal.any([abortSignal, timeoutSignal])),
    { limit: limitExtraction, abortSignal },
  );
}
