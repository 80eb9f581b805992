import { decodeSubtitleText } from "../encodings";
import { parseAss } from "./ass";
import type { Cue } from "./cues";
import { parseMicroDvd } from "./microdvd";
import { parseSrt, parseWebVtt } from "./timed-blocks";

export const MAXIMUM_SUBTITLE_BYTES = 32 * 1024 * 1024;

/** That of most films, for a video that states none. */
const DEFAULT_FRAME_RATE = 24_000 / 1001;

export interface SubtitleContext {
  language: string | null;
  /** The video's. */
  frameRate?: number | null;
}

function normalizeLines(subtitleText: string): string {
  return subtitleText
    .replaceAll("\0", "")
    .trimStart()
    .split(/\r{1,3}\n|[\r\n]/)
    .map((line) => line.trim())
    .join("\n");
}

/** The content decides the format, because subtitle files are often saved under another format's extension. */
export function parseSubtitles(bytes: Buffer, { language, frameRate }: SubtitleContext): Cue[] {
  const text = normalizeLines(decodeSubtitleText(bytes, language));
  if (/^webvtt/i.test(text)) return parseWebVtt(text);
  if (/^\[Events\]/im.test(text)) return parseAss(text);
  const srtCues = parseSrt(text);
  return srtCues.length > 0 ? srtCues : parseMicroDvd(text, frameRate ?? DEFAULT_FRAME_RATE);
}
