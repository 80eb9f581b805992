import { UnreadableFileError } from "../limits";
import type { Cue, Span, Style } from "./cues";

/** The start frame, the end frame, which may be empty, and the text. */
const MICRODVD_CUE_PATTERN = /^[ \t]*\{(\d+)\}\{(\d*)\}(.*)/m;
const CONTROL_CODE_PATTERN = /\{[a-z]:[^{}]*\}/gi;
/** For a cue without an end frame, unless the next one starts earlier. */
const OPEN_CUE_DURATION_MS = 5000;

function parseStyle(text: string, codePattern: RegExp): Style {
  const letters = [...text.matchAll(codePattern)].map(([, value]) => value).join();
  return Object.fromEntries([...letters.toLowerCase()].map((letter) => [letter, true]));
}

/** `{Y:i}` styles the whole cue, and `{y:i}` or a leading slash one line. */
function parseText(cueText: string): Span[] {
  const cueStyle = parseStyle(cueText, /\{Y:([^{}]*)\}/g);
  return cueText.split("|").map((line) => {
    const text = line.replace(CONTROL_CODE_PATTERN, "");
    const style = { i: text.startsWith("/"), ...cueStyle, ...parseStyle(line, /\{y:([^{}]*)\}/g) };
    return { text: `${text.replace(/^\//, "")}\n`, style };
  });
}

/** Its times are frame numbers. A first cue at frame 0 or 1 whose text is a number states the frame rate. */
export function parseMicroDvd(subtitleText: string, videoFrameRate: number): Cue[] {
  const entries = subtitleText.split("\n").flatMap((line) => {
    const [match, start, end, text = ""] = MICRODVD_CUE_PATTERN.exec(line) ?? [];
    return match ? [{ startFrame: Number(start), endFrame: end ? Number(end) : undefined, text }] : [];
  });
  const [first] = entries;
  const statedRate = first && first.startFrame <= 1 ? Number(first.text.replace(",", ".")) : NaN;
  const hasStatedRate = statedRate >= 1 && statedRate <= 120;
  const convertFrame = (frame: number): number =>
    Math.round((1000 * frame) / (hasStatedRate ? statedRate : videoFrameRate));

  return entries.slice(hasStatedRate ? 1 : 0).map(({ startFrame, endFrame, text }, index, cueEntries) => {
    const startMs = convertFrame(startFrame);
    const nextStartMs = convertFrame(cueEntries[index + 1]?.startFrame ?? Infinity);
    const endMs =
      endFrame === undefined ? Math.min(nextStartMs, startMs + OPEN_CUE_DURATION_MS) : convertFrame(endFrame);
    return { startMs, endMs, spans: parseText(text) };
  });
}

/** A `.sub` file may also be a VobSub that has lost its index, or SRT under another extension. */
export function assertTextSubtitle(text: string): true {
  if (MICRODVD_CUE_PATTERN.test(text) || /\d --> \d/.test(text)) return true;
  throw new UnreadableFileError("The file holds no MicroDVD cues. A VobSub needs its .idx file beside it.");
}
