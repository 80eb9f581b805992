import { MediaProcessError, startMediaProcess } from "../../formats/ffmpeg-process";
import { findSubtitleSeek } from "../subtitles/bitmap-seek";
import { createStreamArguments, type RunOptions, type StreamSource } from "./ffmpeg-arguments";
import { readFragmentTimes, type FragmentTimes } from "./fragment-times";
import { createInitSegment, readTimescale } from "./init-segment";
import { getDescendant, readBoxes, type Box } from "./mp4-boxes";
import { findSegmentIndex } from "./segments";
import type { VideoEncoder } from "./video-encoders";

export const INIT_SEGMENT_INDEX = -1;

export interface Segment {
  index: number;
  chunks: Buffer[];
}

/** The midpoint decides, so that a rounding error in a boundary can't move a fragment to another segment. */
function findSegmentOfFragment({ boundaries }: StreamSource, times: FragmentTimes): number {
  return findSegmentIndex(
    boundaries,
    (times.startSeconds + times.lastSampleSeconds + times.shortestSampleSeconds) / 2,
  );
}

/** True when no further sample fits before the segment's end, which saves waiting for the next fragment. */
function completesSegment({ boundaries }: StreamSource, segmentIndex: number, times: FragmentTimes): boolean {
  const isLastSegment = segmentIndex === boundaries.length - 2;
  return (
    !isLastSegment &&
    times.lastSampleSeconds + 1.5 * times.shortestSampleSeconds > (boundaries[segmentIndex + 1] ?? 0)
  );
}

/** One ffmpeg process. Fragments are grouped by their own timestamps, so a segment is the same wherever it started. */
async function* generateProcessSegments(
  source: StreamSource,
  firstIndex: number,
  encoder: VideoEncoder,
  abortSignal: AbortSignal,
  allowsAudioFormatChange: boolean,
): AsyncGenerator<Segment> {
  const subtitleSeekSeconds = await findSubtitleSeek(source, source.boundaries[firstIndex] ?? 0, abortSignal);
  const options: RunOptions = { subtitleSeekSeconds, allowsAudioFormatChange };
  const ffmpeg = startMediaProcess("ffmpeg", createStreamArguments(source, firstIndex, encoder, options), {
    abortSignal,
    inputPath: source.filePath,
  });
  let previousBox: Box | undefined;
  let timescale = 0;
  let segment: Segment = { index: firstIndex, chunks: [] };
  let isInPreroll = true;

  for await (const box of readBoxes(ffmpeg.stdout)) {
    const headerBox = previousBox;
    previousBox = box;
    if (box.type === "moov" && headerBox) {
      timescale = readTimescale(getDescendant(box, "trak"));
      yield { index: INIT_SEGMENT_INDEX, chunks: [createInitSegment(headerBox, box, source.plan)] };
    }
    if (box.type !== "mdat" || !headerBox) continue;

    const times = readFragmentTimes(headerBox, timescale);
    const fragmentIndex = times ? findSegmentOfFragment(source, times) : segment.index;
    isInPreroll &&= fragmentIndex < firstIndex;
    if (isInPreroll) continue;

    if (fragmentIndex > segment.index) {
      if (segment.chunks.length > 0) yield segment;
      segment = { index: fragmentIndex, chunks: [] };
    }
    segment.chunks.push(headerBox.bytes, box.bytes);
    if (times && completesSegment(source, segment.index, times)) {
      yield segment;
      segment = { index: segment.index + 1, chunks: [] };
    }
  }

  // After a crash the last segment is incomplete, so it is yielded only after a clean exit.
  await ffmpeg.waitForExit();
  if (segment.chunks.length > 0) yield segment;
}

/**
 * Runs ffmpeg, and yields the init segment, then segment `firstIndex` and those after it. ffmpeg blocks on its pipe
 * while the caller doesn't ask for more. If it exits at a change of the audio's format, a second process continues.
 */
export async function* generateSegments(
  source: StreamSource,
  firstIndex: number,
  encoder: VideoEncoder,
  abortSignal: AbortSignal,
): AsyncGenerator<Segment> {
  let nextIndex = firstIndex;
  try {
    for await (const segment of generateProcessSegments(source, firstIndex, encoder, abortSignal, false)) {
      nextIndex = Math.max(nextIndex, segment.index + 1);
      yield segment;
    }
  } catch (error) {
    // The exit code doesn't name the cause, and a recording's decoding errors can fill the retained error text.
    const hasErrorExit = error instanceof MediaProcessError && error.exit.code !== null;
    if (!hasErrorExit || !source.plan.audio?.encoding) throw error;
    yield* generateProcessSegments(source, nextIndex, encoder, abortSignal, true);
  }
}
