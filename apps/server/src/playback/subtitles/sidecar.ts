import { text } from "node:stream/consumers";
import { startMediaProcess } from "../../formats/ffmpeg-process";
import { readWholeFile } from "../../formats/file-bytes";
import { LIMITS, UnreadableFileError } from "../../formats/limits";
import { decodeText } from "../../formats/text";
import { listLegacyEncodings } from "./encodings";

export const MAXIMUM_SUBTITLE_BYTES = 32 * 1024 * 1024;

/** ffmpeg recognizes these only in this letter case. */
const ASS_KEYWORDS = ["[Script Info]", "[V4 Styles]", "[V4+ Styles]", "[Events]", "Format:", "Dialogue:"];
const ASS_EVENTS_PATTERN = /^\[Events\]/im;

function restoreKeywordCase(subtitleText: string): string {
  if (!ASS_EVENTS_PATTERN.test(subtitleText)) return subtitleText.replace(/^webvtt/i, "WEBVTT");
  return subtitleText.replace(
    /^(\[[\w +]{1,20}\]|\w{1,20}:)/gm,
    (text) => ASS_KEYWORDS.find((keyword) => keyword.toLowerCase() === text.toLowerCase()) ?? text,
  );
}

function normalizeSubtitleText(subtitleText: string): string {
  const trimmedText = subtitleText
    // ffmpeg stops reading at a NUL.
    .replaceAll("\0", "")
    .trimStart()
    .replace(/\r{1,3}\n|\r/g, "\n")
    // Without the lookbehind, a long run of spaces takes quadratic time.
    .replace(/^[ \t]+|(?<![ \t])[ \t]+$/gm, "");
  return restoreKeywordCase(trimmedText);
}

/** By content, because subtitle files are often saved under another format's extension. */
function detectFormat(subtitleText: string): string {
  if (subtitleText.startsWith("WEBVTT")) return "webvtt";
  return ASS_EVENTS_PATTERN.test(subtitleText) ? "ass" : "srt";
}

/** Converts an SRT, ASS or WebVTT file in any common encoding to WebVTT. */
export async function convertSidecarSubtitle(filePath: string, language: string | null): Promise<string> {
  const bytes = await readWholeFile(filePath, "The subtitle file", MAXIMUM_SUBTITLE_BYTES);
  const decodedText = decodeText(bytes, listLegacyEncodings(language));
  const input = normalizeSubtitleText(decodedText);
  const ffmpeg = startMediaProcess(
    "ffmpeg",
    ["-copyts", "-f", detectFormat(input), "-i", "pipe:0", "-f", "webvtt", "pipe:1"],
    { input, abortSignal: AbortSignal.timeout(LIMITS.decodeTimeoutMs) },
  );
  const webVtt = await text(ffmpeg.stdout);
  const hasCues = await ffmpeg.waitForExit().then(
    () => webVtt.includes("-->"),
    () => false,
  );
  if (!hasCues) throw new UnreadableFileError("The file holds no SRT, ASS or WebVTT cues");
  return webVtt;
}
