import { readWholeFile } from "../../formats/file-bytes";
import { UnreadableFileError } from "../../formats/limits";
import { formatWebVtt } from "./text/cues";
import { MAXIMUM_SUBTITLE_BYTES, parseSubtitles, type SubtitleContext } from "./text/parse-subtitles";

/** Converts an SRT, ASS, WebVTT or MicroDVD file in any common encoding to WebVTT. */
export async function convertSidecarSubtitle(filePath: string, context: SubtitleContext): Promise<string> {
  const bytes = await readWholeFile(filePath, "The subtitle file", MAXIMUM_SUBTITLE_BYTES);
  const cues = parseSubtitles(bytes, context);
  if (cues.length === 0) throw new UnreadableFileError("The file holds no SRT, ASS or WebVTT cues");
  return formatWebVtt(cues);
}
