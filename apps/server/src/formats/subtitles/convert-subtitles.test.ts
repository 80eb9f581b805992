import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { convertSubtitles } from "./convert-subtitles";

const ASS_HEADER = `[V4+ Styles]\nFormat: Name, Bold, Italic\nStyle: Default,0,0\nStyle: Thought,0,-1
[Events]\nFormat: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text\n`;
const GREEK_ENCODINGS = ["windows-1253", "ISO-8859-7"];
const createAss = (text, style = "Default") =>
  `${ASS_HEADER}Dialogue: 0,0:00:01.00,0:00:02.00,${style},,0,0,0,,${text}\n`;
const createSrt = (text) => `1\n00:00:01,000 --> 00:00:02,000\n${text}\n`;
const createWebVtt = (text) => `WEBVTT\n${text ? `\n00:01.000 --> 00:02.000\n${text}\n` : ""}`;
const convertText = (content, context = {}) =>
  convertSubtitles({ bytes: Buffer.from(content), ...context }).webVtt;

test.each([
  [String.raw`{\an8\pos(100,20)\blur2\be1\bord3\iclip(0,0,1,1)}Top, sign`, "Top, sign"],
  [String.raw`{\p1}m 0 0 l 200 0{\p0}`, ""],
  [String.raw`Before {\pbo2\p4}m 0 0 l 9 9{\p0}after`, "Before after"],
  [String.raw`Hello\hthere{editor's note}`, "Hello there"],
  [String.raw`{\k20}Ka{\k20}ra{\k20}oke`, "Karaoke"],
  [String.raw`\NOne\N\NTwo\N \N`, "One\nTwo"],
  [String.raw`{\i1}One\Ntwo{\i0} {\b700}three{\r} four`, "<i>One</i>\n<i>two</i> <b>three</b> four"],
  [String.raw`\{kept\} and {open`, "{kept} and {open"],
  ["It&#39;s <b>1 --> 2", "It's &lt;b&gt;1 --&gt; 2"],
])("the ASS text %s gives %j", (text, expectedText) => {
  expect(convertText(createAss(text))).toBe(createWebVtt(expectedText));
});

test("an ASS style's italics are kept", () => {
  expect(convertText(createAss("Why?", "Thought"))).toBe(createWebVtt("<i>Why?</i>"));
});

test("an ASS comment line isn't shown", () => {
  expect(convertText(createAss("Hidden").replace("Dialogue", "Comment"))).toBe(createWebVtt(""));
});

test.each([
  ["It&#39;s &#x41; &eacute; &quot;R&D&quot; &amp;lt;", `It's A é "R&amp;D" &amp;lt;`],
  ['<font color="red"><I>Red</I></font><br/>{\\an8}next\\hline', "<i>Red</i>\nnext line"],
  ["<i>Never closed", "<i>Never closed</i>"],
  ["{laughs} <whispering> 1 < 2", "{laughs} &lt;whispering&gt; 1 &lt; 2"],
  ["One\n\n1984", "One\n1984"],
])("the SRT text %j gives %j", (text, expectedText) => {
  expect(convertText(createSrt(text))).toBe(createWebVtt(expectedText));
});

test("SRT cues are sorted, and lose their numbers and coordinates", () => {
  const srt = "7\n1:00:00.5 --> 1:00:02, 000 X1:1 X2:2\nLate\n8\n00:00:01,000-->00:00:02,000\nEarly";

  expect(convertText(srt)).toBe(`${createWebVtt("Early")}\n01:00:00.500 --> 01:00:02.000\nLate\n`);
});

test("WebVTT loses its notes, settings, voices and classes", () => {
  const webVtt =
    "WEBVTT\n\nintro\n00:01.000 --> 00:02.000 line:0\n<v Ann><c.red>Hi</c> <00:01.500>you\n\nNOTE no\n";

  expect(convertText(webVtt)).toBe(createWebVtt("Hi you"));
});

test.each([
  ["its own frame rate", "{1}{1}12.000\n{12}{24}Bonjour", "Bonjour"],
  ["the video's frame rate", "{25}{50}Un|deux", "Un\ndeux"],
  ["a line's style", "{25}{50}{y:i}{c:$0000ff}Un|deux|/trois", "<i>Un</i>\ndeux\n<i>trois</i>"],
  ["a cue's style", "{DEFAULT}{}{s:20}\n{25}{50}{Y:b}Un|deux", "<b>Un</b>\n<b>deux</b>"],
  ["no end frame", "{25}{}Un\n{50}{75}", "Un"],
])("MicroDVD with %s", (_name, content, expectedText) => {
  expect(convertText(content, { frameRate: 25 })).toBe(createWebVtt(expectedText));
});

test.each([
  ["windows-1253", GREEK_ENCODINGS],
  ["windows-1253", undefined],
  ["ISO-8859-7", GREEK_ENCODINGS],
  ["ISO-8859-7", undefined],
])("Greek in %s with the candidates %j", (encoding, legacyEncodings) => {
  const text = "Καλημέρα, τι κάνεις σήμερα;\nΆργησες πολύ, το πλοίο έφυγε απ’ το λιμάνι.";

  expect(convertText(iconv.encode(createSrt(text), encoding), { legacyEncodings })).toBe(createWebVtt(text));
});
