import { createInterface } from "node:readline";
import { createInputArguments } from "../../formats/ffmpeg";
import { startMediaProcess } from "../../formats/ffmpeg-process";

/** Reads the whole file. Empty when a packet has no presentation time, as in AVI, which rules out a remux. */
export async function scanKeyframes(
  filePath: string,
  streamIndex: number,
  abortSignal: AbortSignal,
): Promise<number[]> {
  const probe = startMediaProcess(
    "ffprobe",
    [
      ...["-select_streams", String(streamIndex), "-show_entries", "packet=pts_time,flags", "-of", "csv=p=0"],
      ...createInputArguments(filePath),
    ],
    { abortSignal, inputPath: filePath },
  );
  const timesMs: number[] = [];
  let hasEveryTimestamp = true;
  for await (const line of createInterface(probe.stdout)) {
    const [seconds, flags] = line.split(",");
    if (seconds === "N/A") hasEveryTimestamp = false;
    else if (flags?.startsWith("K")) timesMs.push(Number(seconds) * 1000);
  }
  await probe.waitForExit();
  return hasEveryTimestamp ? timesMs : [];
}
