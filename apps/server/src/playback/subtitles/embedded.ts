import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { getAbsolutePath } from "../../catalog/media-files";
import type { MediaFileRow } from "../../catalog/schema";
import { writeFileAtomically } from "../../formats/atomic-write";
import { createInputArguments } from "../../formats/ffmpeg";
import { startMediaProcess } from "../../formats/ffmpeg-process";
import { UnreadableFileError } from "../../formats/limits";
import type { Settings } from "../../settings";
import { createSingleFlight } from "../../utilities/single-flight";
import { isTextSubtitle } from "../decision/tracks";
import { getDerivedPath } from "../derived-files";
import { MAXIMUM_SUBTITLE_BYTES } from "./sidecar";

const FIRST_EXTRA_DESCRIPTOR = 3;

export type ReadEmbeddedSubtitle = (file: MediaFileRow, streamIndex: number) => Promise<string>;

function getSubtitlePath(settings: Settings, file: MediaFileRow, streamIndex: number): string {
  return getDerivedPath(settings, file, `subtitle-${streamIndex}.vtt`);
}

/** Cues are spread through the whole container, so one pass extracts every text track. */
async function extractAllSubtitles(
  settings: Settings,
  file: MediaFileRow,
  abortSignal: AbortSignal,
): Promise<void> {
  const subtitles = (file.streams?.subtitles ?? []).filter(
    (subtitle) => subtitle.sidecarPath === null && isTextSubtitle(subtitle),
  );
  const outputArguments = subtitles.flatMap(({ index }, outputIndex) => [
    ...["-map", `0:${index}`, "-fs", String(MAXIMUM_SUBTITLE_BYTES)],
    ...["-f", "webvtt", `pipe:${FIRST_EXTRA_DESCRIPTOR + outputIndex}`],
  ]);
  const ffmpeg = startMediaProcess(
    "ffmpeg",
    ["-nostdin", ...createInputArguments(getAbsolutePath(file)), ...outputArguments],
    {
      abortSignal,
      inputPath: getAbsolutePath(file),
      extraOutputCount: subtitles.length,
    },
  );
  ffmpeg.stdout.resume();
  const outputs = await Promise.all(ffmpeg.extraOutputs.map((output) => buffer(output)));
  await ffmpeg.waitForExit().catch((error: Error) => {
    if ("syscall" in error) throw error;
    throw new UnreadableFileError("The embedded subtitles can't be extracted", { cause: error });
  });
  for (const [outputIndex, { index }] of subtitles.entries()) {
    await writeFileAtomically(getSubtitlePath(settings, file, index), outputs[outputIndex] ?? "");
  }
}

/** Requests for one file share one extraction, which goes on when a client gives up, so that its retry is quick. */
export function createEmbeddedSubtitleReader(
  settings: Settings,
  shutdownSignal: AbortSignal,
): ReadEmbeddedSubtitle {
  const shareExtraction = createSingleFlight<void>();
  return async (file, streamIndex) => {
    const subtitlePath = getSubtitlePath(settings, file, streamIndex);
    if (!existsSync(subtitlePath)) {
      await shareExtraction(file.id, () => extractAllSubtitles(settings, file, shutdownSignal));
    }
    return readFile(subtitlePath, "utf8");
  };
}
