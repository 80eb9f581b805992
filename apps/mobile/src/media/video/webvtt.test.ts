import { getTextAt, parseCues, splitIntoSpans } from "./webvtt";

const CUES = parseCues(
  "WEBVTT\n\n00:01.500 --> 00:03.000\nFirst line\nSecond line\n\n00:02.000 --> 00:04.000\nOverlap\n\n01:00:00.000 --> 01:00:02.000\nLate\n",
);

test.each([
  [1499, ""],
  [1500, "First line\nSecond line"],
  [2500, "First line\nSecond line\nOverlap"],
  [4000, ""],
  [3_601_000, "Late"],
])("the text at %i ms is %j", (positionMs, expectedText) => {
  expect(getTextAt(CUES, positionMs)).toBe(expectedText);
});

test("style tags become spans", () => {
  expect(splitIntoSpans("<i>Listen, <b>now</b></i>.")).toEqual([
    { text: "Listen, ", isItalic: true, isBold: false },
    { text: "now", isItalic: true, isBold: true },
    { text: ".", isItalic: false, isBold: false },
  ]);
});

test("other markup stays text", () => {
  expect(splitIntoSpans("<img src=x> 1 < 2 &amp; &lt;i&gt;")).toMatchObject([
    { text: "<img src=x> 1 < 2 & <i>" },
  ]);
});
