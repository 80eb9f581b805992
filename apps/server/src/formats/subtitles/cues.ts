import { decodeHTMLStrict } from "entities";

const STYLE_TAGS = ["b", "i", "u"] as const;
const LINE_BREAK_PATTERN = /[\r\n\u0085\u2028\u2029]/;

/** Bold, italic and underline, by their WebVTT tag. */
export type Style = Partial<Record<(typeof STYLE_TAGS)[number], boolean>>;

export interface Span {
  /** May hold line breaks and character references, but no markup. */
  text: string;
  style: Style;
}

export interface Cue {
  startMs: number;
  endMs: number;
  spans: Span[];
}

/** `[hours:]minutes:seconds`, with any number of decimals after a point, a comma or a third colon. Negative times are 0. */
export function parseTimestamp(timestamp: string): number {
  if (timestamp.startsWith("-")) return 0;
  const [clock = "", decimals = "0"] = timestamp
    .replaceAll(" ", "")
    .replace(/^(\d+:\d+:\d+):/, "$1.")
    .split(/[.,]/);
  const seconds = clock.split(":").reduce((total, field) => total * 60 + Number(field), 0);
  return Math.round((seconds + Number(`0.${decimals}`)) * 1000);
}

function formatTimestamp(milliseconds: number): string {
  const hours = Math.floor(milliseconds / 3_600_000);
  const minutesAndSeconds = new Date(milliseconds % 3_600_000).toISOString().slice(14, 23);
  return hours > 0 ? `${String(hours).padStart(2, "0")}:${minutesAndSeconds}` : minutesAndSeconds;
}

function escapeText(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

/** Joins neighbours of one style, such as the syllables of karaoke. */
function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const { text, style } of spans.filter((span) => span.text !== "")) {
    const previous = merged.at(-1);
    if (previous && STYLE_TAGS.every((tag) => Boolean(previous.style[tag]) === Boolean(style[tag])))
      previous.text += text;
    else merged.push({ text, style });
  }
  return merged;
}

function formatSpanLine(line: string, style: Style): string {
  const tags = line.trim() === "" ? [] : STYLE_TAGS.filter((tag) => style[tag]);
  return tags.reduce((markup, tag) => `<${tag}>${markup}</${tag}>`, escapeText(line));
}

/** An empty line would end a WebVTT cue. Tags close within their line, so a style can't reach another cue. */
function formatText(spans: Span[]): string {
  return mergeSpans(spans)
    .map(({ text, style }) =>
      decodeHTMLStrict(text)
        .split(LINE_BREAK_PATTERN)
        .map((line) => formatSpanLine(line, style))
        .join("\n"),
    )
    .join("")
    .split("\n")
    .map((line) => line.trim())
    .filter((line) => line !== "")
    .join("\n");
}

/** Omits cues that have no text or no duration. The only markup is `<b>`, `<i>` and `<u>`. */
export function formatWebVtt(cues: Cue[]): string {
  const blocks = cues
    .filter(({ startMs, endMs }) => Number.isSafeInteger(endMs) && startMs >= 0 && endMs > startMs)
    .sort((left, right) => left.startMs - right.startMs)
    .flatMap(({ startMs, endMs, spans }) => {
      const text = formatText(spans);
      return text ? [`\n${formatTimestamp(startMs)} --> ${formatTimestamp(endMs)}\n${text}\n`] : [];
    });
  return `WEBVTT\n${blocks.join("")}`;
}
