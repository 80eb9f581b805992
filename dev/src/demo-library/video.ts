import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { encodeAudioLoop } from "./audio-loop";
import { getArtworkPath, runFfmpeg } from "./files";
import { formatSubtitles, type SubtitleLanguage } from "./subtitles";

const FRAME_RATE = 8;
const CLIP_FRAME_COUNT = 64;

const ENCODER_ARGUMENTS = {
  h264: ["-c:v", "libx264", "-preset", "veryfast", "-crf", "34"],
  // MPEG-4 Part 2 is in no device profile.
  mpeg4: ["-c:v", "mpeg4", "-q:v", "9"],
};

export interface ClipOptions {
  artworkName: string;
  height: number;
  codec?: keyof typeof ENCODER_ARGUMENTS;
}

/** Encodes one group of pictures that pans across the artwork and back, and returns its path. */
export async function encodeClip(temporaryDirectory: string, options: ClipOptions): Promise<string> {
  const { artworkName, height, codec = "h264" } = options;
  const width = 2 * Math.round((height * 8) / 9);
  const outputPath = path.join(temporaryDirectory, `${randomUUID()}.mp4`);
  // Whole-pixel motion costs almost no bits; an even offset keeps the chroma planes aligned too.
  const filters = [
    `scale=${width + CLIP_FRAME_COUNT}:-2`,
    "format=yuv420p",
    "loop=-1:1",
    `setpts=N/${FRAME_RATE}/TB`,
    `crop=${width}:${height}:2*abs(n-${CLIP_FRAME_COUNT / 2})`,
    "setsar=1",
  ];
  await runFfmpeg(
    ["-i", getArtworkPath(artworkName), "-vf", filters.join(), "-r", FRAME_RATE],
    ENCODER_ARGUMENTS[codec],
    ["-frames:v", CLIP_FRAME_COUNT, "-g", CLIP_FRAME_COUNT, "-bf", 0, "-threads", 1, outputPath],
  );
  return outputPath;
}

interface VideoOptions {
  outputPath: string;
  clipPath: string;
  durationMinutes: number;
  /** ISO 639-2 codes; each track gets its own melody. */
  audioLanguages?: string[];
  embeddedSubtitles?: SubtitleLanguage[];
}

/** Loops the clip and the audio by stream copy, so that a running time of hours takes about a second. */
export async function writeVideo(temporaryDirectory: string, options: VideoOptions): Promise<void> {
  const { outputPath, clipPath, durationMinutes, audioLanguages = ["eng"], embeddedSubtitles = [] } = options;
  const inputs = [["-stream_loop", "-1", "-i", clipPath]];
  const trackArguments: string[] = ["-disposition:a:0", "default"];

  for (const [index, language] of audioLanguages.entries()) {
    inputs.push(await encodeAudioLoop(temporaryDirectory, path.basename(outputPath) + language));
    trackArguments.push(`-metadata:s:a:${index}`, `language=${language}`);
  }
  for (const [index, language] of embeddedSubtitles.entries()) {
    const subtitlePath = path.join(temporaryDirectory, `${randomUUID()}.srt`);
    await writeFile(subtitlePath, formatSubtitles(language, durationMinutes));
    inputs.push(["-i", subtitlePath]);
    trackArguments.push(`-metadata:s:s:${index}`, `language=${language}`);
  }

  await runFfmpeg(
    ...inputs,
    inputs.flatMap((_input, index) => ["-map", index]),
    trackArguments,
    outputPath.endsWith(".mp4") ? ["-movflags", "+faststart"] : [],
    ["-c", "copy", "-t", durationMinutes * 60, outputPath],
  );
}
