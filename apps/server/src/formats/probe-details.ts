import { runExternalRead } from "../storage/external-reads";
import { createInputArguments, runMediaTool } from "./ffmpeg";
import type { ProbeStream } from "./probe-streams";

/** An AudioSpecificConfig is shorter unless it has a program config element or padding. */
const MINIMUM_PROGRAM_CONFIG_BYTES = 8;
const ESCAPED_OBJECT_TYPE = 31;
const EXPLICIT_SAMPLE_RATE_INDEX = 15;

interface PacketProbe {
  packets?: { pts_time?: string; duration_time?: string; data?: string }[];
  streams?: { extradata?: string }[];
}

async function probePackets(path: string, options: string[]): Promise<PacketProbe> {
  const output = await runExternalRead(path, (signal) =>
    runMediaTool("ffprobe", [...options, "-of", "json=compact=1", ...createInputArguments(path)], signal),
  );
  return JSON.parse(output.toString()) as PacketProbe;
}

/** The bits of the first line of ffprobe's hex dump. */
function parseBits(hexDump = ""): string {
  const hexDigits = /^0{8}: ([\da-f ]{1,39})/m.exec(hexDump)?.[1]?.replaceAll(" ", "") ?? "";
  return [...hexDigits].map((digit) => parseInt(digit, 16).toString(2).padStart(4, "0")).join("");
}

/** From the AudioSpecificConfig (ISO/IEC 14496-3, 1.6.2.1), or else from the first frame's ADTS header. */
function readChannelConfiguration({ streams, packets }: PacketProbe): number | undefined {
  const configBits = parseBits(streams?.[0]?.extradata);
  const frameBits = parseBits(packets?.[0]?.data);
  if (!configBits)
    return frameBits.startsWith("1".repeat(12)) ? parseInt(frameBits.slice(23, 26), 2) : undefined;
  const readField = (start: number, length: number): number =>
    parseInt(configBits.slice(start, start + length), 2);
  const rateStart = readField(0, 5) === ESCAPED_OBJECT_TYPE ? 11 : 5;
  return readField(rateStart + (readField(rateStart, 4) === EXPLICIT_SAMPLE_RATE_INDEX ? 28 : 4), 4);
}

/** Whether an AAC stream has channel configuration 0. Only a stream that may have it costs a probe. */
export async function hasCustomAacLayout(path: string, stream: ProbeStream): Promise<boolean> {
  const { index, codec_name: codec, extradata_size: configBytes, channels = 2 } = stream;
  const isCandidate = configBytes ? configBytes >= MINIMUM_PROGRAM_CONFIG_BYTES : channels > 2;
  if (codec !== "aac" || !isCandidate) return false;
  const probe = await probePackets(path, [
    ...["-select_streams", String(index), "-read_intervals", "%+#1"],
    ...["-show_data", "-show_entries", "stream=extradata:packet=data"],
  ]);
  return readChannelConfiguration(probe) === 0;
}

/**
 * The end of the last packet, on the container's timeline. Muxers disagree on whether the stated duration counts from
 * 0 or from the first timestamp. Either way, `statedSeconds` isn't past the end.
 */
export async function measureEndSeconds(path: string, statedSeconds: number): Promise<number> {
  const { packets = [] } = await probePackets(path, [
    ...["-read_intervals", `${statedSeconds}%`, "-show_entries", "packet=pts_time,duration_time"],
  ]);
  return packets.reduce(
    (end, packet) => Math.max(end, (Number(packet.pts_time) || 0) + (Number(packet.duration_time) || 0)),
    statedSeconds,
  );
}
