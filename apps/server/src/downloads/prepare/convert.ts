import { rm, writeFile } from "node:fs/promises";
import { basename } from "node:path";
import { createInterface } from "node:readline";
import { getAbsolutePath, sumDurationsMs } from "../../catalog/media-files";
import { createInputArguments, runMediaTool } from "../../formats/ffmpeg";
import { MediaProcessError, startMediaProcess } from "../../formats/ffmpeg-process";
import { createConversionArguments } from "../../playback/hls/ffmpeg-arguments";
import { createStreamSource } from "../../playback/hls/session-stream";
import { detectVideoEncoder, SOFTWARE_ENCODER } from "../../playback/hls/video-encoders";
import type { PlannedFile } from "../../playback/plan";
import type { PreparationTask } from "./task";

type ReportTime = (outputTimeMs: number) => void;

/** At the lowest CPU priority, so that it yields to every stream. `ffmpegArguments` end with the output's options. */
async function runFfmpeg(
  ffmpegArguments: string[],
  outputPath: string,
  options: { abortSignal: AbortSignal; inputPath?: string; reportTime: ReportTime },
): Promise<void> {
  const { stdout, waitForExit } = startMediaProcess(
    "ffmpeg",
    [
      "-y",
      "-progress",
      "pipe:1",
      ...ffmpegArguments,
      "-strict",
      "experimental",
      "-f",
      "mp4",
      `file:${outputPath}`,
    ],
    { abortSignal: options.abortSignal, inputPath: options.inputPath, isLowPriority: true },
  );
  // `waitForExit` reports the same error.
  createInterface(stdout)
    .on("error", () => undefined)
    .on("line", (line) => {
      const microseconds = /^out_time_us=(\d+)/.exec(line)?.[1];
      if (microseconds) options.reportTime(Number(microseconds) / 1000);
    });
  await waitForExit();
}

/** Writes one file as MP4, with the tracks and the encodings that its stream would have. */
export async function convertFile(
  part: PlannedFile,
  outputPath: string,
  abortSignal: AbortSignal,
  reportTime: ReportTime,
): Promise<void> {
  const source = createStreamSource(part);
  const encoder = part.plan.video?.encoding ? await detectVideoEncoder() : SOFTWARE_ENCODER;
  const options = { abortSignal, inputPath: getAbsolutePath(part.file), reportTime };
  const runConversion = (allowsAudioFormatChange: boolean): Promise<void> =>
    runFfmpeg(createConversionArguments(source, encoder, { allowsAudioFormatChange }), outputPath, options);
  await runConversion(false).catch((error: unknown) => {
    // As in `generateSegments`: ffmpeg exits where the audio's format changes.
    const hasErrorExit = error instanceof MediaProcessError && error.exit.code !== null;
    if (!hasErrorExit || !part.plan.audio?.encoding) throw error;
    return runConversion(true);
  });
}

/** An MP4 track states its codec's parameters once, so only parts with equal ones can be copied into it. */
async function readVideoParameters(path: string): Promise<string> {
  const entries = ["-show_data_hash", "md5", "-show_entries", "stream=extradata_hash", "-of", "csv"];
  return String(
    await runMediaTool("ffprobe", ["-select_streams", "v", ...entries, ...createInputArguments(path)]),
  );
}

function createJoinEncodingArguments({ plan: { video } }: PlannedFile): string[] {
  const { width = 0, height = 0 } = video?.encoding ?? video?.source ?? {};
  const filter = `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2,pad=${width}:${height}:-1:-1,setsar=1`;
  return ["-vf", filter, "-c:v", SOFTWARE_ENCODER.name, ...SOFTWARE_ENCODER.createArguments(0)];
}

/** Writes the parts of a video as one MP4, in which each begins at its `startMs`. */
export async function convertVideo(
  { abortSignal, reportFraction }: PreparationTask,
  parts: [PlannedFile, ...PlannedFile[]],
  outputPath: string,
): Promise<void> {
  const durationMs = sumDurationsMs(parts.map(({ file }) => file));
  const reportTime: ReportTime = (timeMs) => reportFraction(timeMs / durationMs);
  if (parts.length === 1) return convertFile(parts[0], outputPath, abortSignal, reportTime);

  const partPaths = parts.map((_, index) => `${outputPath}.part${index}`);
  const scriptLines = ["ffconcat version 1.0"];
  for (const [index, part] of parts.entries()) {
    const partPath = partPaths[index] ?? "";
    await convertFile(part, partPath, abortSignal, (timeMs) => reportTime(part.file.startMs + timeMs));
    scriptLines.push(`file ${basename(partPath)}`, `duration ${(part.file.durationMs ?? 0) / 1000}`);
  }
  const scriptPath = `${outputPath}.ffconcat`;
  await writeFile(scriptPath, `${scriptLines.join("\n")}\n`);
  const hasEqualParameters = new Set(await Promise.all(partPaths.map(readVideoParameters))).size === 1;
  const joinArguments = [
    ...[
      "-nostdin",
      "-f",
      "concat",
      "-auto_convert",
      hasEqualParameters ? "0" : "1",
      "-i",
      `file:${scriptPath}`,
    ],
    ...["-c", "copy", ...(hasEqualParameters ? [] : createJoinEncodingArguments(parts[0]))],
  ];
  await runFfmpeg(joinArguments, outputPath, { abortSignal, reportTime: () => undefined });
  await Promise.all([scriptPath, ...partPaths].map((path) => rm(path)));
}
