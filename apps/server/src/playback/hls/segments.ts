import type { VideoStream } from "../../formats/media-streams";
import type { PlaybackPlan } from "../plan";

/** A player waits for one whole segment at the start and after each seek, so segments are short. */
const ENCODED_VIDEO_SEGMENT_SECONDS = 2;
const COPIED_VIDEO_MINIMUM_SEGMENT_SECONDS = 2;
const COPIED_AUDIO_SEGMENT_SECONDS = 4;

/** A multiple of AAC's and FLAC's frame sizes, so that every ffmpeg run cuts audio frames at the same samples. */
export const AUDIO_GRID_SAMPLE_COUNT = 4096;
export const AUDIO_FRAGMENT_SAMPLE_COUNT = AUDIO_GRID_SAMPLE_COUNT * 6;
const AUDIO_SEGMENT_SAMPLE_COUNT = AUDIO_FRAGMENT_SAMPLE_COUNT * 8;

/** Every common rate, 23.976 as well as 25, is a whole number of frames in this many seconds. */
export const FRAME_RATE_DENOMINATOR = 1001;

/** Segment `index` lasts from `boundaries[index]` to `boundaries[index + 1]`, in seconds. */
export type SegmentBoundaries = number[];

/** An interlaced stream that states a higher rate counts its fields already. */
const MAXIMUM_INTERLACED_FRAME_RATE = 31;

/** Encoded video has a constant frame rate, so that a segment is a whole number of frames. Each field becomes a frame. */
export function getOutputFrameRate({ frameRate, interlaced }: VideoStream): number {
  const sourceRate = frameRate ?? 25;
  const pictureRate = interlaced && sourceRate <= MAXIMUM_INTERLACED_FRAME_RATE ? 2 * sourceRate : sourceRate;
  const boundedRate = Math.min(60, Math.max(5, pictureRate));
  return Math.round(boundedRate * FRAME_RATE_DENOMINATOR) / FRAME_RATE_DENOMINATOR;
}

export function getSegmentFrameCount(video: VideoStream): number {
  return Math.round(getOutputFrameRate(video) * ENCODED_VIDEO_SEGMENT_SECONDS);
}

/** The last segment absorbs a short remainder, since a stream often ends just before its container does. */
function divideEvenly(durationSeconds: number, segmentSeconds: number): SegmentBoundaries {
  const segmentCount = Math.max(1, Math.round(durationSeconds / segmentSeconds));
  return [...Array.from({ length: segmentCount }, (_, index) => index * segmentSeconds), durationSeconds];
}

function divideAtKeyframes(durationSeconds: number, keyframeSeconds: number[]): SegmentBoundaries {
  const boundaries = [0];
  let previousBoundary = Math.max(0, keyframeSeconds[0] ?? 0);
  for (const time of keyframeSeconds) {
    if (time - previousBoundary < COPIED_VIDEO_MINIMUM_SEGMENT_SECONDS || time > durationSeconds - 0.5)
      continue;
    boundaries.push(time);
    previousBoundary = time;
  }
  return [...boundaries, durationSeconds];
}

export function calculateBoundaries(
  { video, audio }: PlaybackPlan,
  durationSeconds: number,
  keyframeSeconds: number[],
): SegmentBoundaries {
  if (video?.encoding) {
    return divideEvenly(
      durationSeconds,
      getSegmentFrameCount(video.source) / getOutputFrameRate(video.source),
    );
  }
  if (video) return divideAtKeyframes(durationSeconds, keyframeSeconds);
  const segmentSeconds = audio?.encoding
    ? AUDIO_SEGMENT_SAMPLE_COUNT / audio.encoding.sampleRate
    : COPIED_AUDIO_SEGMENT_SECONDS;
  return divideEvenly(durationSeconds, segmentSeconds);
}

/** A time outside the stream belongs to the first or the last segment. */
export function findSegmentIndex(boundaries: SegmentBoundaries, seconds: number): number {
  const index = boundaries.findLastIndex((boundary) => boundary <= seconds);
  return Math.min(Math.max(index, 0), boundaries.length - 2);
}
