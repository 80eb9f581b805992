import type { VideoStream } from "../../formats/media-streams";
import { createToneMapFilter } from "../../formats/tone-map";
import type { VideoEncoding } from "../plan";
import { FRAME_RATE_DENOMINATOR, getOutputFrameRate } from "./segments";

/** How long the last frame is held when audio or subtitles outlast the video. */
const MAXIMUM_FREEZE_SECONDS = 60;
/** 704 and 720 pixels of a line differ by less. */
const ASPECT_RATIO_TOLERANCE = 0.05;

/** For `select` and `aselect`. It drops a recording's frame whose damaged timestamp the stream would be padded up to. */
export const PLAUSIBLE_TIMESTAMP_EXPRESSION = "'not(gt(t-prev_t,30))'";

export interface VideoFilterOptions {
  source: VideoStream;
  isRecording: boolean;
  encoding: VideoEncoding;
  /** The time of the first output frame. */
  startSeconds: number;
  durationSeconds: number;
  outputFilter: string;
}

/**
 * Gives every frame the stored size, so that later filters needn't be rebuilt when the size changes. A frame of that size
 * passes unchanged. A recording also changes between 4:3 and 16:9, so its frames get bars instead of being stretched.
 */
function createSizeFilters({ source, isRecording }: VideoFilterOptions): string[] {
  const { storedWidth, storedHeight, width, height, interlaced, rotationDegrees } = source;
  if (rotationDegrees !== 0) return [];
  const scaleOptions = `interl=${interlaced ? 1 : 0}`;
  if (!isRecording) return [`scale=${storedWidth}:${storedHeight}:${scaleOptions}`];
  const createFittedSize = (size: number, ratio: string): string =>
    `'if(lt(${ratio},${1 - ASPECT_RATIO_TOLERANCE}),4*round(${size}*${ratio}/4),${size})'`;
  const fittedWidth = createFittedSize(storedWidth, `dar*${height}/${width}`);
  const fittedHeight = createFittedSize(storedHeight, `${width}/${height}/dar`);
  return [
    `scale=${fittedWidth}:${fittedHeight}:eval=frame:${scaleOptions}`,
    `pad=${storedWidth + (storedWidth % 2)}:${storedHeight + (storedHeight % 2)}:-1:-1:eval=frame`,
  ];
}

/** A graph from input 0 (and input 1, for a sidecar subtitle) to `[video]`. It contains only numbers, never names. */
export function createVideoFilterGraph(options: VideoFilterOptions): string {
  const { source, encoding, startSeconds, durationSeconds, outputFilter } = options;
  const { width, height, burnedSubtitle } = encoding;
  const frameRateNumerator = Math.round(getOutputFrameRate(source) * FRAME_RATE_DENOMINATOR);
  // ffmpeg inserts the rotation before these filters. `fps` drops or repeats frames to start on time.
  const pictureFilters = [
    ...createSizeFilters(options),
    ...(options.isRecording ? [`select=${PLAUSIBLE_TIMESTAMP_EXPRESSION}`] : []),
    `tpad=stop_mode=clone:stop_duration=${MAXIMUM_FREEZE_SECONDS}`,
    // `trim` spares `bwdif` the frames between the seek's keyframe and the start.
    ...(source.interlaced ? [`trim=start=${(startSeconds - 0.5).toFixed(6)}`, "bwdif=mode=send_field"] : []),
    `fps=${frameRateNumerator}/${FRAME_RATE_DENOMINATOR}:start_time=${startSeconds.toFixed(6)}:eof_action=pass`,
    `trim=end=${durationSeconds}`,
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
