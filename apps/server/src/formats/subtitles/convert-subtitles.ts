import { parseAss } from "./ass";
import { formatWebVtt, type Cue } from "./cues";
import { decodeSubtitleText } from "./decode-text";
import { parseMicroDvd } from "./microdvd";
import { parseSrt, parseWebVtt } from "./timed-blocks";

/** That of most films, for a video that states none. */
const DEFAULT_FRAME_RATE = 24_000 / 1001;

export interface SubtitleInput {
  /** Of the file that `bytes` come from. */
  path: string;
  bytes: Uint8Array;
  /** Those of the track's language, if it has one. */
  legacyEncodings?: string[];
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
function parseSubtitles({ bytes, legacyEncodings, frameRate }: SubtitleInput): Cue[] {
  const text = normalizeLines(decodeSubtitleText(Buffer.from(bytes), legacyEncodings));
  if (/^webvtt/i.test(text)) return parseWebVtt(text);
  if (/^\[Events\]/im.test(text)) return parseAss(text);
  const srtCues = parseSrt(text);
  return srtCues.length > 0 ? srtCues : parseMicroDvd(text, frameRate ?? DEFAULT_FRAME_RATE);
}

/** `cueCount` includes the cues that `webVtt` omits because they have no text. */
export function convertSubtitles(input: SubtitleInput): { webVtt: string; cueCount: number } {
  const cues = parseSubtitles(input);
  return { webVtt: formatWebVtt(cues), cueCount: cues.length };
}
