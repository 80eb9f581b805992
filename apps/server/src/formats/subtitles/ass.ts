import { parseTimestamp, type Cue, type Span, type Style } from "./cues";

const DEFAULT_EVENT_FORMAT = "layer,start,end,style,name,marginl,marginr,marginv,effect,text".split(",");
const LINE_PATTERN = /^(format|style|dialogue) *:(.*)/i;
/** A block of override tags or a comment. A brace that is escaped or never closed is text. */
const BLOCK_PATTERN = /(?<!\\)\{([^{}]*)\}/;
/** A digit or the tag's end must follow, which tells `\b` from `\blur` and `\p` from `\pos`. */
const OVERRIDE_PATTERN = /\\(?:([ibup])(\d*)(?![a-z])|r([^\\]*))/g;
const ESCAPES: Record<string, string> = { N: "\n", n: "\n", h: " ", "{": "{", "}": "}" };
/** A style has 23. */
const MAXIMUM_FIELD_COUNT = 32;
const MINIMUM_BOLD_WEIGHT = 600;

/** The state of an event's text. In drawing mode, the text is vector commands. */
export interface OverrideState {
  style: Style;
  isDrawing: boolean;
}

/** `getStyle` gives the style with a name, or without one the event's own. */
export function applyOverrides(
  state: OverrideState,
  block: string,
  getStyle: (name?: string) => Style,
): OverrideState {
  let { style, isDrawing } = state;
  for (const [, tag, digits, styleName] of block.matchAll(OVERRIDE_PATTERN)) {
    const value = Number(digits);
    if (tag === "p") isDrawing = value > 0;
    else if (tag === "b" || tag === "i" || tag === "u")
      style = { ...style, [tag]: digits ? value === 1 || value >= MINIMUM_BOLD_WEIGHT : getStyle()[tag] };
    else style = getStyle(styleName);
  }
  return { style, isDrawing };
}

function parseEventText(eventText: string, getStyle: (name?: string) => Style): Span[] {
  const spans: Span[] = [];
  let state: OverrideState = { style: getStyle(), isDrawing: false };
  // `split` puts the content of each block at an odd index.
  eventText.split(BLOCK_PATTERN).forEach((token, index) => {
    if (index % 2 === 1) state = applyOverrides(state, token, getStyle);
    else if (!state.isDrawing) {
      const text = token.replace(/\\([Nnh{}])/g, (_escape, name: string) => ESCAPES[name] ?? "");
      spans.push({ text, style: state.style });
    }
  });
  return spans;
}

/** The last field keeps its commas. */
function parseFields(values: string, format: string[]): Partial<Record<string, string>> {
  const parts = values.split(",");
  return Object.fromEntries(
    format.map((name, index) => [
      name,
      index === format.length - 1 ? parts.slice(index).join(",") : parts[index]?.trim(),
    ]),
  );
}

/** Reads ASS and SSA. */
export function parseAss(script: string): Cue[] {
  const stylesByName = new Map<string | undefined, Style>();
  const cues: Cue[] = [];
  let styleFormat: string[] = [];
  let eventFormat = DEFAULT_EVENT_FORMAT;
  for (const line of script.split("\n")) {
    const [, keyword = "", values = ""] = LINE_PATTERN.exec(line) ?? [];
    if (/^format/i.test(keyword)) {
      const names = values.split(",", MAXIMUM_FIELD_COUNT).map((name) => name.trim().toLowerCase());
      if (names.includes("text")) eventFormat = names;
      else styleFormat = names;
    } else if (/^style/i.test(keyword)) {
      const { name, bold, italic, underline } = parseFields(values, styleFormat);
      const isSet = (flag = ""): boolean => Boolean(Number(flag));
      stylesByName.set(name, { b: isSet(bold), i: isSet(italic), u: isSet(underline) });
    } else if (keyword) {
      const { start = "", end = "", style, text = "" } = parseFields(values, eventFormat);
      const getStyle = (name?: string): Style => stylesByName.get(name) ?? stylesByName.get(style) ?? {};
      cues.push({
        startMs: parseTimestamp(start),
        endMs: parseTimestamp(end),
        spans: parseEventText(text, getStyle),
      });
    }
  }
  return cues;
}
