import path from "node:path";
import { text } from "node:stream/consumers";
import { createInputArguments } from "../../formats/ffmpeg";
import { MediaProcessError, startMediaProcess } from "../../formats/ffmpeg-process";
import type { PlaybackPlan } from "../plan";

/** A seek reads this much of the video before its position, so an embedded cue that began earlier is missed. */
const LOOKBACK_SECONDS = 30;
/** Outside Matroska, one cue is several packets whose times may differ slightly. */
const CUE_SPREAD_SECONDS = 0.5;
/** The packets that only clear the screen hold no bitmap. */
const MAXIMUM_CLEARING_BYTES = 100;

interface SubtitledSource {
  filePath: string;
  originSeconds: number;
  plan: PlaybackPlan;
}

/** On its file's timeline. */
interface Packet {
  startSeconds: number;
  /** NaN if the cue lasts until the next packet. */
  endSeconds: number;
  sizeBytes: number;
}

export function createBitmapSidecarArguments(videoPath: string, sidecarPath: string): string[] {
  return [
    // A VobSub index opens its .sub file with the MPEG demuxer.
    ...["-protocol_whitelist", "file", "-format_whitelist", "sup,vobsub,mpeg"],
    ...["-i", `file:${path.join(path.dirname(videoPath), sidecarPath)}`],
  ];
}

/** With `select_streams`, ffprobe would read past its interval until the next cue, however distant. */
async function listPackets(
  filePath: string,
  inputArguments: string[],
  streamIndex: number,
  abortSignal: AbortSignal,
): Promise<Packet[]> {
  const probe = startMediaProcess(
    "ffprobe",
    ["-show_entries", "packet=stream_index,pts_time,duration_time,size", "-of", "csv=p=0", ...inputArguments],
    { abortSignal, inputPath: filePath },
  );
  const lines = (await text(probe.stdout)).split("\n");
  // A seek that ffprobe can't make costs only the cue. The run itself reports a file that is unreadable.
  await probe.waitForExit().catch((error: unknown) => {
    if (!(error instanceof MediaProcessError)) throw error;
  });
  return lines
    .filter((line) => line.startsWith(`${streamIndex},`))
    .map((line) => {
      const [, startSeconds = NaN, durationSeconds = NaN, sizeBytes = 0] = line.split(",").map(Number);
      return { startSeconds, endSeconds: startSeconds + durationSeconds, sizeBytes };
    });
}

/** The start of the cue that is shown at `positionSeconds`, if any. Video is decoded from there, so it must be near. */
async function findEmbeddedSeek(
  { filePath, originSeconds, plan }: SubtitledSource,
  streamIndex: number,
  positionSeconds: number,
  abortSignal: AbortSignal,
): Promise<number | undefined> {
  const timestamp = originSeconds + positionSeconds;
  const intervalStart = positionSeconds > LOOKBACK_SECONDS ? (timestamp - LOOKBACK_SECONDS).toFixed(3) : "";
  const inputArguments = [
    ...["-read_intervals", `${intervalStart}%${timestamp.toFixed(3)}`],
    ...createInputArguments(filePath, plan.video?.source.stretchList),
  ];
  const packets = await listPackets(filePath, inputArguments, streamIndex, abortSignal);
  const lastPacket = packets.at(-1);
  if (!lastPacket || lastPacket.endSeconds < timestamp) return undefined;
  const cueStartSeconds = lastPacket.startSeconds - CUE_SPREAD_SECONDS;
  const cueBytes = packets
    .filter(({ startSeconds }) => startSeconds >= cueStartSeconds)
    .reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  return cueBytes > MAXIMUM_CLEARING_BYTES ? cueStartSeconds - originSeconds : undefined;
}

/** A seek in a sidecar lands inside a cue, and loses the first cue if it precedes it. So it aims at the previous one. */
function findSidecarSeek(packets: Packet[], positionSeconds: number): number | undefined {
  const findTimeBefore = (seconds: number): number | undefined =>
    packets.findLast(({ startSeconds }) => startSeconds < seconds - CUE_SPREAD_SECONDS)?.startSeconds;
  return findTimeBefore(findTimeBefore(positionSeconds) ?? 0);
}

/**
 * Where ffmpeg must start to read the burned-in subtitle, so that it shows a cue that began before `positionSeconds`.
 * Undefined if an embedded track needs no earlier start, or if a sidecar is read from its beginning.
 */
export async function findSubtitleSeek(
  source: SubtitledSource,
  positionSeconds: number,
  abortSignal: AbortSignal,
): Promise<number | undefined> {
  const subtitle = source.plan.video?.encoding?.burnedSubtitle;
  if (!subtitle || positionSeconds === 0) return undefined;
  const { index, sidecarPath, sidecarStreamIndex = 0 } = subtitle;
  if (sidecarPath === null) return findEmbeddedSeek(source, index, positionSeconds, abortSignal);
  const inputArguments = createBitmapSidecarArguments(source.filePath, sidecarPath);
  const packets = await listPackets(source.filePath, inputArguments, sidecarStreamIndex, abortSignal);
  return findSidecarSeek(packets, positionSeconds);
}
