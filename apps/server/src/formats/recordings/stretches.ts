import { runExternalRead } from "../../storage/external-reads";
import { withMediaFile } from "../../storage/open-file";
import { canJoinStretches, createByteRangeInputArguments, runMediaTool } from "../ffmpeg";
import { LIMITS, UnreadableFileError } from "../limits";
import type { ByteRange, Stretch, StretchList } from "../media-streams";
import { parsePositive, type ProbeStream } from "../probe-streams";
import { CLOCK_PERIOD_SECONDS, createTransportStreamParser, parseProgramStream } from "./mpeg-timestamps";
import { findTimestampJumps } from "./timestamp-jumps";

/** A shorter stretch is a few packets with damaged timestamps. */
const MINIMUM_STRETCH_SECONDS = 0.5;

export interface RecordingProbe {
  container: string;
  startSeconds: number;
  durationSeconds: number;
  streams: ProbeStream[];
}

/** MPEG-TS and MPEG-PS state no length, and their timestamps and formats may change at any packet. */
export function isRecordingContainer(container: string): boolean {
  return container === "ts" || container === "mpg";
}

async function listByteRanges(path: string, { container, streams }: RecordingProbe): Promise<ByteRange[]> {
  const videos = streams.filter((stream) => stream.codec_type === "video" && stream.width);
  // Each programme of a multiplex has its own clock. A lone video may change its PID at a jump.
  const videoPid = videos.length > 1 ? Number(videos[0]?.id) : undefined;
  const parsePackets = container === "ts" ? createTransportStreamParser(videoPid) : parseProgramStream;
  return withMediaFile(path, async (file) => {
    const { size } = await file.readStats();
    const jumps = await findTimestampJumps(file, size, parsePackets);
    return [0, ...jumps.map(({ resumeOffset }) => resumeOffset)]
      .map((startOffset, index) => ({ startOffset, endOffset: jumps[index]?.endOffset ?? size }))
      .filter(({ startOffset, endOffset }) => endOffset > startOffset);
  });
}

/** 0 if the range holds no decodable video. */
async function measureRange(path: string, range: ByteRange): Promise<number> {
  const probeArguments = [
    ...["-select_streams", "v", "-show_entries", "format=duration:stream=width", "-of", "json"],
    ...createByteRangeInputArguments(path, range),
  ];
  try {
    const output = await runExternalRead(path, (signal) => runMediaTool("ffprobe", probeArguments, signal));
    const { format, streams = [] } = JSON.parse(output.toString()) as {
      format: { duration?: string };
      streams?: ProbeStream[];
    };
    return streams.some(({ width }) => width) ? (parsePositive(format.duration) ?? 0) : 0;
  } catch (error) {
    if (error instanceof UnreadableFileError) return 0;
    throw error;
  }
}

/** Undefined if the file's timestamps neither jump nor wrap, so that ffmpeg can read it as it is. */
export async function findStretches(path: string, probe: RecordingProbe): Promise<StretchList | undefined> {
  if (!canJoinStretches(path)) return undefined;
  const ranges = await listByteRanges(path, probe);
  // ffmpeg makes the timestamps of the last minute before a wrap negative.
  const hasWrap = probe.startSeconds < 0 || probe.startSeconds + probe.durationSeconds > CLOCK_PERIOD_SECONDS;
  if ((ranges.length < 2 && !hasWrap) || ranges.length > LIMITS.stretchCount) return undefined;

  const stretches: Stretch[] = [];
  for (const range of ranges) {
    const durationSeconds = await measureRange(path, range);
    if (durationSeconds >= MINIMUM_STRETCH_SECONDS) stretches.push({ ...range, durationSeconds });
  }
  if (stretches.length === 0) return undefined;
  return {
    stretches,
    streamIds: probe.container === "mpg" ? probe.streams.map(({ id }) => Number(id)) : [],
  };
}
