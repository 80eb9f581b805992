import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { createCueSheet } from "../../test/cue-sheets";
import { parseCueSheet } from "./cue-sheet";

const parseLines = (...lines: string[]) => parseCueSheet(Buffer.from(lines.join("\r\n")));

test("the header describes the album", () => {
  const { album } = parseLines(
    'REM GENRE "Folk"',
    "REM DATE 1999",
    "REM DISCNUMBER 2",
    createCueSheet("a.wav", { One: "00:00:00" }),
  );

  expect(album).toEqual({
    albumTitle: "Night Set",
    albumArtist: "Ann Reed",
    year: 1999,
    genres: ["Folk"],
    discNumber: 2,
  });
});

test("a track starts after its pregap", () => {
  const { tracks } = parseLines(
    "FILE a.wav WAVE",
    "TRACK 02 AUDIO",
    "INDEX 00 100:00:00",
    "INDEX 01 100:02:05",
  );

  expect(tracks).toMatchObject([{ fileName: "a.wav", trackNumber: 2, startFrame: 450_155 }]);
});

test("a track whose pregap ends one file belongs to the next", () => {
  const { tracks } = parseLines(
    ...['FILE "a.wav" WAVE', "TRACK 01 AUDIO", "INDEX 01 00:00:00", "TRACK 02 AUDIO", "INDEX 00 03:00:00"],
    ...['FILE "b.wav" WAVE', "INDEX 01 00:00:00", 'FILE "c.wav" WAVE', "TRACK 03 AUDIO", "INDEX 01 00:00:00"],
  );

  expect(tracks.map(({ fileName }) => fileName)).toEqual(["a.wav", "b.wav", "c.wav"]);
});

test("a data track is left out", () => {
  const { tracks } = parseLines(
    createCueSheet("a.wav", { One: "00:00:00" }),
    "TRACK 02 MODE1/2352",
    "INDEX 01 40:00:00",
  );

  expect(tracks).toHaveLength(1);
});

test.each([
  ['title "The "Blue" One"', 'The "Blue" One'],
  ["TITLE No Quotes", "No Quotes"],
  ['\tTITLE   "Unclosed', "Unclosed"],
  ['TITLE "Kept"\nREM TITLE "Other"', "Kept"],
  ['REM TRACK 9 is live\nREM TITLE "Other"\nTITLE "Kept"', "Kept"],
])("%s", (line, title) => {
  expect(parseLines("FILE a.wav WAVE", "TRACK 01 AUDIO", line, "INDEX 01 00:00:00").tracks).toMatchObject([
    { title },
  ]);
});

test.each([
  ["utf-16", "Début"],
  ["windows-1252", "Début"],
  ["shift_jis", "夜のソナタ"],
  ["gbk", "清晨的歌"],
])("a sheet in %s", (encoding, title) => {
  const bytes = iconv.encode(createCueSheet("a.wav", { [title]: "00:00:00" }), encoding);

  expect(parseCueSheet(bytes).tracks[0].title).toBe(title);
});

test.each([
  ["", "The cue sheet has no audio track"],
  ["TRACK 01 AUDIO", "The TRACK in line 1 has no INDEX"],
  [createCueSheet("a.wav", { One: "00:05:00", Two: "00:05:00" }), "Track 2 doesn't start after track 1"],
])("refuses %j", (text, message) => {
  expect(() => parseLines(text)).toThrow(message);
});
