import { createInputArguments, runMediaTool } from "./ffmpeg";
import { UnreadableFileError } from "./limits";
import type { VideoStream } from "./media-streams";
import { createToneMapFilter } from "./tone-map";

export interface FrameSelection {
  streamIndex: number;
  timeMs: number;
  hdrFormat: VideoStream["hdrFormat"];
}

const SCALE_FILTER = "scale='min(1920,iw*sar)':'ow/dar',setsar=1";

function extractFrameAt(path: string, streamIndex: number, timeMs: number, filter: string): Promise<Buffer> {
  return runMediaTool("ffmpeg", [
    ...["-nostdin", "-threads", "1", "-filter_threads", "1"],
    ...(timeMs > 0 ? ["-noaccurate_seek", "-ss", String(timeMs / 1000)] : []),
    ...createInputArguments(path),
    ...["-map", `0:${streamIndex}`, "-frames:v", "1", "-vf", filter],
    ...["-c:v", "mjpeg", "-q:v", "3", "-f", "image2pipe", "pipe:1"],
  ]);
}

/** A JPEG of the keyframe before `timeMs`. */
export async function extractVideoFrame(path: string, selection: FrameSelection): Promise<Buffer> {
  const { streamIndex, timeMs, hdrFormat } = selection;
  const filter = hdrFormat ? `${SCALE_FILTER},${createToneMapFilter(hdrFormat)}` : SCALE_FILTER;
  const frame = await extractFrameAt(path, streamIndex, timeMs, filter).catch(() => undefined);
  if (frame?.length) return frame;
  // A file without an index may not seek, and some ffmpeg builds lack zscale.
  const firstFrame = await extractFrameAt(path, streamIndex, 0, SCALE_FILTER);
  if (firstFrame.length === 0) throw new UnreadableFileError("The video has no decodable frame");
  return firstFrame;
}
