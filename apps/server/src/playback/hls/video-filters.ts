import type { VideoStream } from "../../formats/media-streams";
import { createToneMapFilter } from "../../formats/tone-map";
import type { VideoEncoding } from "../plan";
import { FRAME_RATE_DENOMINATOR, getOutputFrameRate } from "./segments";

/** How long the last frame is held when audio or subtitles outlast the video. */
const MAXIMUM_FREEZE_SECONDS = 60;

export interface VideoFilterOptions {
  source: VideoStream;
  encoding: VideoEncoding;
  /** The time of the first output frame. */
  startSeconds: number;
  durationSeconds: number;
  outputFilter: string;
}

/** A graph from input 0 (and input 1, for a sidecar subtitle) to `[video]`. It contains only numbers, never names. */
export function createVideoFilterGraph(options: VideoFilterOptions): string {
  const { source, encoding, startSeconds, durationSeconds, outputFilter } = options;
  const { width, height, burnedSubtitle } = encoding;
  const frameRateNumerator = Math.round(getOutputFrameRate(source) * FRAME_RATE_DENOMINATOR);
  // ffmpeg inserts the rotation before these filters. `fps` drops or repeats frames to start on time.
  const pictureFilters = [
    `tpad=stop_mode=clone:stop_duration=${MAXIMUM_FREEZE_SECONDS}`,
    `fps=${frameRateNumerator}/${FRAME_RATE_DENOMINATOR}:start_time=${startSeconds.toFixed(6)}:eof_action=pass`,
    `trim=end=${durationSeconds}`,
    ...(source.interlaced ? ["bwdif=mode=send_frame"] : []),
    `scale=${width}:${height}`,
    "setsar=1",
    ...(source.hdrFormat ? [createToneMapFilter(source.hdrFormat)] : []),
  ];
  const picture = `[0:${source.index}]${pictureFilters.join(",")}`;
  if (!burnedSubtitle) return `${picture},${outputFilter}[video]`;

  // The subtitle's canvas keeps the uncropped shape, so it is fitted inside the picture instead of covering it.
  const subtitleInput =
    burnedSubtitle.sidecarPath === null
      ? `0:${burnedSubtitle.index}`
      : `1:s:${burnedSubtitle.sidecarStreamIndex ?? 0}`;
  return [
    `${picture}[picture]`,
    `[${subtitleInput}]scale=${width}:${height}:force_original_aspect_ratio=decrease[subtitle]`,
    `[picture][subtitle]overlay=x=(W-w)/2:y=H-h:eof_action=pass,${outputFilter}[video]`,
  ].join(";");
}
