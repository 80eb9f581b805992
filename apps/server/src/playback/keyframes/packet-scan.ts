import { createInterface } from "node:readline";
import { createInputArguments } from "../../formats/ffmpeg";
import { startMediaProcess } from "../../formats/ffmpeg-process";
import type { VideoStream } from "../../formats/media-streams";
import { MINIMUM_JUMP_SECONDS } from "../../formats/recordings/timestamp-jumps";

const PACKET_ENTRIES = "packet=stream_index,pts_time,flags";
const FRAME_ENTRIES = "frame=stream_index,width,height,channels";
/** Fewer frames in another format are reception errors. AC-3 and AAC have about 40 a second. */
const MINIMUM_AUDIO_CHANGE_FRAME_COUNT = 20;

type Entry = Partial<Record<string, string>>;

/** A line of ffprobe's compact format, such as `packet|stream_index=0|flags=K_`. */
function parseEntry(line: string): Entry {
  const [section, ...fields] = line.split("|");
  return { ...(Object.fromEntries(fields.map((field) => field.split("="))) as Entry), section };
}

/** Returns a function that takes each frame, and tells whether its stream has left its first format. */
function createFormatChangeDetector(): (frame: Entry) => boolean {
  const streams = new Map<string | undefined, { format: string; changedFrameCount: number }>();
  return ({ stream_index: streamIndex, width, height, channels }) => {
    const format = [width, height, channels].join();
    const stream = streams.get(streamIndex) ?? { format, changedFrameCount: 0 };
    streams.set(streamIndex, stream);
    stream.changedFrameCount = format === stream.format ? 0 : stream.changedFrameCount + 1;
    return stream.changedFrameCount >= (channels ? MINIMUM_AUDIO_CHANGE_FRAME_COUNT : 1);
  };
}

/**
 * Reads the whole file. Empty if it can't be remuxed: when a packet has no presentation time, as in AVI, or when a
 * recording has a jump that the scan missed, or changes its picture size or channel count, which an init segment
 * states once. To see that, it decodes a recording's keyframes and audio.
 */
export async function scanKeyframes(
  filePath: string,
  video: VideoStream,
  isRecording: boolean,
  abortSignal: AbortSignal,
): Promise<number[]> {
  const selection = isRecording
    ? [
        "-skip_frame:v",
        "nokey",
        "-skip_loop_filter:v",
        "all",
        "-show_entries",
        `${PACKET_ENTRIES}:${FRAME_ENTRIES}`,
      ]
    : ["-select_streams", String(video.index), "-show_entries", PACKET_ENTRIES];
  const probe = startMediaProcess(
    "ffprobe",
    [...selection, "-of", "compact", ...createInputArguments(filePath, video.stretchList)],
    { abortSignal, inputPath: filePath, isLowPriority: isRecording },
  );
  const hasFormatChanged = createFormatChangeDetector();
  const timesMs: number[] = [];
  let previousSeconds: number | undefined;
  let isRemuxable = true;
  for await (const line of createInterface(probe.stdout)) {
    const entry = parseEntry(line);
    if (entry.section === "frame" && hasFormatChanged(entry)) isRemuxable = false;
    if (entry.section !== "packet" || entry.stream_index !== String(video.index)) continue;
    const seconds = Number(entry.pts_time);
    const isJump = isRecording && Math.abs(seconds - (previousSeconds ?? seconds)) > MINIMUM_JUMP_SECONDS;
    previousSeconds = seconds;
    if (Number.isNaN(seconds) || isJump) isRemuxable = false;
    else if (entry.flags?.startsWith("K")) timesMs.push(seconds * 1000);
  }
  await probe.waitForExit();
  return isRemuxable ? timesMs : [];
}
