import { runExternalRead } from "../storage/external-reads";
import { createInputArguments, runMediaTool } from "./ffmpeg";

interface PacketProbe {
  packets?: { pts_time?: string; duration_time?: string; data?: string }[];
  streams?: { extradata?: string }[];
}

export async function probePackets(path: string, options: string[]): Promise<PacketProbe> {
  const output = await runExternalRead(path, (signal) =>
    runMediaTool("ffprobe", [...options, "-of", "json=compact=1", ...createInputArguments(path)], signal),
  );
  return JSON.parse(output.toString()) as PacketProbe;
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
