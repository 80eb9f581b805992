import { applyOverrides, type OverrideState } from "./ass";
import { parseTimestamp, type Cue, type Span } from "./cues";

const TIMESTAMP = String.raw`-?\d{1,4}(?:: ?\d{1,2}){1,2}(?:[.,:] ?\d{1,6})?`;
const TIMING_PATTERN = new RegExp(String.raw`^(${TIMESTAMP})[ \t]*--?>[ \t]*(${TIMESTAMP}).*`, "m");
/** Any other word in angle brackets, such as `<whispering>`, is text. */
const TAG_NAMES = "b|i|u|s|br|c|v|p|em|div|font|lang|rt|ruby|span|strong";
/** An HTML or WebVTT tag, a WebVTT timestamp, or ASS or MicroDVD codes that a converter left in. */
const MARKUP_PATTERN = new RegExp(
  String.raw`(<\/?(?:${TAG_NAMES})(?:[ ./][^<>\n]*)?>|<[\d:.]{9,}>|\{(?:\\|[a-z]:)[^{}\n]*\})`,
  "i",
);
const STYLE_TAG_PATTERN = /^<(\/?)([biu])\b/i;

function parseMarkup(cueText: string): Span[] {
  const spans: Span[] = [];
  let state: OverrideState = { style: {}, isDrawing: false };
  // `split` puts each piece of markup at an odd index.
  cueText.split(MARKUP_PATTERN).forEach((token, index) => {
    const [, slash, tag] = STYLE_TAG_PATTERN.exec(token) ?? [];
    if (index % 2 === 0) {
      const text = token.replaceAll("\\N", "\n").replaceAll("\\h", " ");
      if (!state.isDrawing) spans.push({ text, style: state.style });
    } else if (tag) state = { ...state, style: { ...state.style, [tag.toLowerCase()]: !slash } };
    else if (/^<br\b/i.test(token)) spans.push({ text: "\n", style: state.style });
    else if (token.startsWith("{")) state = applyOverrides(state, token, () => ({}));
  });
  return spans;
}

/** `extractText` gets everything between a cue's timing line and the next one. */
function parseBlocks(subtitleText: string, extractText: (block: string, isLast: boolean) => string): Cue[] {
  // After the header, each cue has three tokens: its start, its end and its block.
  const tokens = subtitleText.split(TIMING_PATTERN).slice(1);
  const cueCount = tokens.length / 3;
  return Array.from({ length: cueCount }, (_, index) => {
    const [start = "", end = "", block = ""] = tokens.slice(3 * index, 3 * index + 3);
    const spans = parseMarkup(extractText(block, index === cueCount - 1));
    return { startMs: parseTimestamp(start), endMs: parseTimestamp(end), spans };
  });
}

/** A cue's text may hold empty lines, so it lasts until the next cue's number. */
export function parseSrt(subtitleText: string): Cue[] {
  return parseBlocks(subtitleText, (block, isLast) => (isLast ? block : block.replace(/\n\d+\n$/, "")));
}

/** What follows an empty line is a note, a style or the next cue's identifier. */
export function parseWebVtt(subtitleText: string): Cue[] {
  return parseBlocks(subtitleText, (block) => block.split("\n\n", 1)[0] ?? "");
}
