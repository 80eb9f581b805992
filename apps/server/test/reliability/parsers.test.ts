import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import fc from "fast-check";
import iconv from "iconv-lite";
import { afterAll, describe, expect, test } from "vitest";
import { parseChapterTitle } from "../../src/editions/chapter-titles";
import { parseComicInfo } from "../../src/formats/comic-info";
import { parseNfo } from "../../src/formats/nfo";
import { parseOpf } from "../../src/formats/opf";
import { decodeText } from "../../src/formats/text";
import { parseVobSubLanguages } from "../../src/formats/vobsub";
import { createBox, readBoxes } from "../../src/playback/hls/mp4-boxes";
import { readMatroskaKeyframes } from "../../src/playback/keyframes/matroska";
import { convertSidecarSubtitle } from "../../src/playback/subtitles/sidecar";
import { parseAudiobookName } from "../../src/scanner/naming/audiobooks";
import { parseBookName, parseComicName } from "../../src/scanner/naming/books";
import { parseEpisodeName } from "../../src/scanner/naming/episodes";
import { parseSubtitleName } from "../../src/scanner/naming/subtitles";
import { parseAlbumName, parseTrackName } from "../../src/scanner/naming/tracks";
import { comparePaths } from "../../src/utilities/natural-order";
import { createVideo } from "../media-fixtures";

const SEEDED = { seed: 1, numRuns: 200 };
const directory = await mkdtemp(path.join(tmpdir(), "mantel-parsers-"));
afterAll(() => rm(directory, { recursive: true }));

async function saveFile(bytes) {
  const filePath = path.join(directory, "input");
  await writeFile(filePath, bytes);
  return filePath;
}

const ENCODINGS = {
  "UTF-8": (text) => Buffer.from(text),
  "UTF-8 with a byte-order mark": (text) => Buffer.from(`\ufeff${text}`),
  "UTF-16LE": (text) => iconv.encode(text, "utf-16le", { addBOM: true }),
  "UTF-16BE": (text) => iconv.encode(text, "utf-16be", { addBOM: true }),
};
const convertToCrlf = (text) => text.replaceAll("\n", "\r\n");

describe("ordinary files", () => {
  const XML_EDITS = [
    convertToCrlf,
    (text) => text.replace(/<\/?[\w:]+| [\w:]+=/g, (name) => name.toUpperCase()),
    (text) => text.replaceAll(">", " >  ").replaceAll('="', ' = "'),
    (text) => `\n  ${text}`,
  ];

  test.each([
    [
      "NFO",
      (text) => parseNfo(text, "episodedetails"),
      "<episodedetails>\n<title>L'été 夏</title>\n<season>2</season><episode>3</episode><plot>Un.\nDeux.</plot><genre>Drame</genre>\n</episodedetails>",
    ],
    [
      "OPF",
      parseOpf,
      '<package>\n<metadata><dc:title>L\'été 夏</dc:title>\n<dc:creator opf:role="aut">Zoë</dc:creator><dc:date>2001</dc:date><meta name="calibre:series" content="Saisons"/></metadata>\n</package>',
    ],
    [
      "ComicInfo.xml",
      parseComicInfo,
      "<ComicInfo>\n<Title>L'été 夏</Title>\n<Number>4</Number><Summary>Un.\nDeux.</Summary><Manga>YesAndRightToLeft</Manga>\n</ComicInfo>",
    ],
  ])("%s reads alike in any encoding, line ending, letter case and spacing", (_name, parse, cleanText) => {
    const expected = parse(cleanText);
    const property = fc.property(
      fc.subarray(XML_EDITS),
      fc.constantFrom(...Object.values(ENCODINGS)),
      (edits, encode) => {
        const bytes = encode(edits.reduce((text, edit) => edit(text), cleanText));
        expect(parse(decodeText(bytes))).toEqual(expected);
      },
    );

    expect(expected.title).toBe("L'été 夏");
    fc.assert(property, SEEDED);
  });

  const SUBTITLES = {
    SRT: "1\n00:00:01,500 --> 00:00:03,000\nL'été 夏\n",
    WebVTT: "WEBVTT\n\n00:01.500 --> 00:03.000\nL'été 夏\n",
    ASS: "[Script Info]\nScriptType: v4.00+\n\n[Events]\nFormat: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text\nDialogue: 0,0:00:01.50,0:00:03.00,Default,,0,0,0,,L'été 夏\n",
  };
  const SUBTITLE_VARIANTS = {
    "UTF-16BE and CRLF": (text) => ENCODINGS["UTF-16BE"](convertToCrlf(text)),
    "spaces around each line": (text) => text.replace(/^.*$/gm, "  $& "),
    "keywords in another case": (text) =>
      text.replace(/WEBVTT|\[[\w ]+\]|^(Format|Dialogue):/gm, (keyword) => keyword.toLowerCase()),
  };

  describe.each(Object.entries(SUBTITLES))("%s", (_format, cleanText) => {
    test.each(Object.entries(SUBTITLE_VARIANTS))(
      "with %s gives the same cues",
      async (_name, createVariant) => {
        expect(await convertSidecarSubtitle(await saveFile(createVariant(cleanText)), null)).toBe(
          SUBTITLES.WebVTT,
        );
      },
    );
  });

  test("a VobSub index with CRLF and stray spaces gives the same languages", () => {
    expect(parseVobSubLanguages("id:  en, index: 0 \r\ntimestamp: 00:00:01:000, filepos: 0\r\n")).toEqual([
      "en",
    ]);
  });
});

describe("properties", () => {
  const fragment = fc.constantFrom(
    "S01",
    "E02",
    "x",
    "(",
    ")",
    "[",
    "]",
    "{",
    "}",
    " - ",
    ".",
    "#",
    "Vol ",
    "2019",
    "99999999999",
    "Part ",
    "IV",
  );
  const name = fc
    .array(fc.oneof(fragment, fc.string({ unit: "grapheme", maxLength: 4 })))
    .map((parts) => parts.join("").replaceAll("/", ""));

  test.each([
    ["episode", (file, parents) => parseEpisodeName(`${file}.mkv`, parents, "Series")],
    ["track", (file) => parseTrackName(`${file}.mp3`)],
    ["album", (file, parents) => parseAlbumName([...parents, file])],
    ["audiobook", (file, parents) => parseAudiobookName([...parents, file])],
    ["book", (file, parents) => parseBookName(`${file}.epub`, parents)],
    ["comic", (file, parents) => parseComicName(`${file}.cbz`, parents)],
    ["subtitle", (file) => parseSubtitleName(`Film.${file}.srt`, "Film")],
  ])("any %s name gives numbers that the catalog can store", (_kind, parse) => {
    const property = fc.property(name, fc.array(name, { maxLength: 3 }), (file, parents) => {
      const numbers = Object.values(parse(file, parents)).filter((value) => typeof value === "number");
      expect(numbers.filter((number) => !(Math.abs(number) < 2 ** 31))).toEqual([]);
    });

    fc.assert(property, SEEDED);
  });

  test("a chapter title's number doesn't depend on letter case or surrounding spaces", () => {
    const title = fc
      .array(fc.oneof(fragment, fc.constantFrom("Chapter ", "twenty ", "one ")))
      .map((parts) => parts.join(""));
    const property = fc.property(title, (text) => {
      expect(parseChapterTitle(` ${text.toUpperCase()} `).number).toBe(parseChapterTitle(text).number);
    });

    fc.assert(property, SEEDED);
  });

  test("the order of two pages doesn't depend on which comes first", () => {
    const pagePath = fc.array(name, { minLength: 1, maxLength: 3 }).map((segments) => segments.join("/"));
    const property = fc.property(pagePath, pagePath, (first, second) => {
      expect(Math.sign(comparePaths(first, second)) + Math.sign(comparePaths(second, first))).toBe(0);
    });

    fc.assert(property, SEEDED);
  });

  test("MP4 boxes are read alike however the stream is split", async () => {
    const payloads = fc.array(fc.uint8Array({ maxLength: 40 }));
    const property = fc.asyncProperty(
      payloads,
      fc.integer({ min: 1, max: 60 }),
      async (contents, chunkSize) => {
        const expected = contents.map((content) => createBox("mdat", [Buffer.from(content)]));
        const bytes = Buffer.concat(expected.map((box) => box.bytes));
        const chunks = Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) =>
          bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
        );
        const boxes = [];
        for await (const box of readBoxes(chunks)) boxes.push(box);
        expect(boxes).toEqual(expected);
      },
    );

    await fc.assert(property, SEEDED);
  });

  test("a damaged Matroska index gives storable times or a RangeError", async () => {
    const video = await createVideo("mkv");
    // The header is at the start, and the cues are at the end.
    const offset = fc.oneof(fc.nat(500), fc.integer({ min: video.length - 40, max: video.length - 1 }));
    const property = fc.asyncProperty(
      fc.array(fc.tuple(offset, fc.nat(255)), { maxLength: 4 }),
      async (changes) => {
        const bytes = Buffer.from(video);
        for (const [index, value] of changes) bytes[index] = value;
        const timesMs = await readMatroskaKeyframes(await saveFile(bytes)).catch((error) => {
          if (error instanceof RangeError) return [];
          throw error;
        });
        expect(timesMs.filter((timeMs) => !(timeMs >= 0 && timeMs < 2 ** 31))).toEqual([]);
      },
    );

    await fc.assert(property, SEEDED);
  });
});
