import { text } from "node:stream/consumers";
import { createInputArguments } from "../../formats/ffmpeg";
import { MediaProcessError, startMediaProcess } from "../../formats/ffmpeg-process";
import type { PlaybackPlan } from "../plan";

/** Each seek reads this much of the file before its position, so a cue that began earlier is missed. */
const LOOKBACK_SECONDS = 30;
/** In MPEG-TS, one cue is several packets whose times differ slightly. */
const CUE_SPREAD_SECONDS = 0.5;
/** The packets that only clear the screen hold no bitmap. */
const MAXIMUM_CLEARING_BYTES = 100;

interface SubtitledSource {
  filePath: string;
  originSeconds: number;
  plan: PlaybackPlan;
}

interface Packet {
  startSeconds: number;
  /** NaN if the cue lasts until the next packet. */
  endSeconds: number;
  sizeBytes: number;
}

async function listPacketsBefore(
  { filePath, originSeconds, plan }: SubtitledSource,
  streamIndex: number,
  positionSeconds: number,
  abortSignal: AbortSignal,
): Promise<Packet[]> {
  const endTimestamp = originSeconds + positionSeconds;
  const startTimestamp = positionSeconds > LOOKBACK_SECONDS ? endTimestamp - LOOKBACK_SECONDS : undefined;
  const probe = startMediaProcess(
    "ffprobe",
    [
      // With `select_streams`, ffprobe would read on until the next cue, however distant.
      ...["-read_intervals", `${startTimestamp?.toFixed(3) ?? ""}%${endTimestamp.toFixed(3)}`],
      ...["-show_entries", "packet=stream_index,pts_time,duration_time,size", "-of", "csv=p=0"],
      ...createInputArguments(filePath, plan.video?.source.stretchList),
    ],
    { abortSignal, inputPath: filePath },
  );
  const lines = (await text(probe.stdout)).split("\n");
  // A seek that ffprobe can't make costs only the cue.
  await probe.waitForExit().catch((error: unknown) => {
    if (!(error instanceof MediaProcessError)) throw error;
  });
  return lines
    .filter((line) => line.startsWith(`${streamIndex},`))
    .map((line) => {
      const [, timestamp = NaN, durationSeconds = NaN, sizeBytes = 0] = line.split(",").map(Number);
      const startSeconds = timestamp - originSeconds;
      return { startSeconds, endSeconds: startSeconds + durationSeconds, sizeBytes };
    })
    .filter(({ startSeconds }) => startSeconds <= positionSeconds);
}

/** Where a seek must land so that ffmpeg reads the embedded bitmap cue that is shown at `positionSeconds`, if any. */
export async function findSpanningCueStart(
  source: SubtitledSource,
  positionSeconds: number,
  abortSignal: AbortSignal,
): Promise<number | undefined> {
  const subtitle = source.plan.video?.encoding?.burnedSubtitle;
  if (subtitle?.sidecarPath !== null || positionSeconds === 0) return undefined;
  const packets = await listPacketsBefore(source, subtitle.index, positionSeconds, abortSignal);
  const lastPacket = packets.at(-1);
  if (!lastPacket || lastPacket.endSeconds < positionSeconds) return undefined;
  const cueStartSeconds = lastPacket.startSeconds - CUE_SPREAD_SECONDS;
  const cueBytes = packets
    .filter(({ startSeconds }) => startSeconds >= cueStartSeconds)
    .reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  return cueBytes > MAXIMUM_CLEARING_BYTES ? cueStartSeconds : undefined;
}
