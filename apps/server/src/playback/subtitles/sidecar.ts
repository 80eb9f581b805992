import { readWholeFile } from "../../formats/file-bytes";
import { UnreadableFileError } from "../../formats/limits";
import { convertToWebVtt, MAXIMUM_SUBTITLE_BYTES } from "./conversion";

/** Converts an SRT, ASS, WebVTT or MicroDVD file in any common encoding to WebVTT. `frameRate` is the video's. */
export async function convertSidecarSubtitle(
  filePath: string,
  language: string | null,
  frameRate?: number | null,
): Promise<string> {
  const bytes = await readWholeFile(filePath, "The subtitle file", MAXIMUM_SUBTITLE_BYTES);
  const { webVtt, cueCount } = await convertToWebVtt({ path: filePath, bytes, frameRate }, language);
  if (cueCount === 0) throw new UnreadableFileError("The file holds no SRT, ASS or WebVTT cues");
  return webVtt;
}
