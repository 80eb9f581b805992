export interface Cue {
  startMs: number;
  endMs: number;
  /** With its `<i>`, `<b>` and `<u>` tags. */
  text: string;
}

export interface CueSpan {
  text: string;
  isItalic: boolean;
  isBold: boolean;
}

const CUE_PATTERN = /^([\d:.]+) --> ([\d:.]+).*\n((?:.+\n?)*)/gm;
const STYLE_TAG_PATTERN = /(<\/?[ibu]>)/;
const ENTITIES: Record<string, string> = { "&amp;": "&", "&lt;": "<", "&gt;": ">", "&nbsp;": "\u00A0" };

function parseTimestamp(timestamp: string): number {
  return Math.round(timestamp.split(":").reduce((seconds, field) => seconds * 60 + Number(field), 0) * 1000);
}

/** Reads the WebVTT that the server writes: LF line endings, and no markup but the three style tags. */
export function parseCues(webVtt: string): Cue[] {
  return [...webVtt.matchAll(CUE_PATTERN)].map(([, start = "", end = "", text = ""]) => ({
    startMs: parseTimestamp(start),
    endMs: parseTimestamp(end),
    text: text.trim(),
  }));
}

/** Overlapping cues are stacked. Repeats are dropped, since ASS draws an outline as a second cue. */
export function getTextAt(cues: Cue[], positionMs: number): string {
  const activeCues = cues.filter(({ startMs, endMs }) => startMs <= positionMs && positionMs < endMs);
  return [...new Set(activeCues.map(({ text }) => text))].join("\n").trim();
}

/** Anything but a style tag stays text. */
export function splitIntoSpans(cueText: string): CueSpan[] {
  const spans: CueSpan[] = [];
  const openTags = new Set<string>();
  for (const token of cueText.split(STYLE_TAG_PATTERN)) {
    if (!STYLE_TAG_PATTERN.test(token)) {
      const text = token.replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity);
      if (text) spans.push({ text, isItalic: openTags.has("<i>"), isBold: openTags.has("<b>") });
    } else if (token.includes("/")) openTags.delete(token.replace("/", ""));
    else openTags.add(token);
  }
  return spans;
}
