import fc from "fast-check";
import { expect, test } from "vitest";
import { deriveSharedPosition, mapMsToTextOffset, mapTextOffsetToMs } from "./position-mapping";
import { createPosition } from "./progress";

const SEED = { seed: 8 };

/** Chapters with random lengths, each after some material that only one edition has, or both, or neither. */
const alignments = fc
  .array(
    fc.record({
      textGap: fc.nat(500),
      audioGapMs: fc.nat(30_000),
      textLength: fc.integer({ min: 100, max: 50_000 }),
      durationMs: fc.integer({ min: 60_000, max: 3_600_000 }),
    }),
    { minLength: 1, maxLength: 12 },
  )
  .map((chapters) => {
    let [textEnd, endMs] = [0, 0];
    const spans = chapters.map((chapter, index) => {
      const [textStart, startMs] = [textEnd + chapter.textGap, endMs + chapter.audioGapMs];
      [textEnd, endMs] = [textStart + chapter.textLength, startMs + chapter.durationMs];
      return { textChapterIndex: index, audioChapterIndex: index, textStart, textEnd, startMs, endMs };
    });
    return {
      textUnit: "character",
      textLength: textEnd,
      durationMs: endMs,
      chapterOffsets: spans.map(({ textStart }) => textStart),
      spans,
    };
  });
const fractions = fc.double({ min: 0, max: 1, noNaN: true });

test.each([
  ["text to audio", mapTextOffsetToMs, "textLength"],
  ["audio to text", mapMsToTextOffset, "durationMs"],
])("mapping %s is monotonic", (_direction, mapPosition, lengthField) => {
  fc.assert(
    fc.property(alignments, fractions, fractions, (alignment, first, second) => {
      const [earlier, later] = [Math.min(first, second), Math.max(first, second)].map((fraction) =>
        mapPosition(alignment, fraction * alignment[lengthField]),
      );
      expect(earlier).toBeLessThanOrEqual(later + 1e-6);
    }),
    SEED,
  );
});

test("a position in a paired chapter survives the trip to audio and back", () => {
  fc.assert(
    fc.property(
      alignments,
      fc.nat(),
      fc.double({ min: 0, max: 0.999, noNaN: true }),
      (alignment, spanSeed, fraction) => {
        const span = alignment.spans[spanSeed % alignment.spans.length];
        const textOffset = span.textStart + fraction * (span.textEnd - span.textStart);
        expect(mapMsToTextOffset(alignment, mapTextOffsetToMs(alignment, textOffset))).toBeCloseTo(
          textOffset,
          3,
        );
      },
    ),
    SEED,
  );
});

const ALIGNMENT = {
  textUnit: "character",
  textLength: 1100,
  chapterOffsets: [0, 100, 300],
  durationMs: 100_000,
  spans: [
    { textChapterIndex: 1, audioChapterIndex: 0, textStart: 100, textEnd: 300, startMs: 0, endMs: 60_000 },
    {
      textChapterIndex: 2,
      audioChapterIndex: 1,
      textStart: 300,
      textEnd: 1100,
      startMs: 60_000,
      endMs: 100_000,
    },
  ],
};
const READ_TO_MIDPOINT = createPosition({
  locator: "epubcfi(/6/6)",
  chapterIndex: 2,
  chapterFraction: 0.5,
  percent: 63,
});

test("the text midpoint of a chapter maps to its audio midpoint", () => {
  expect(deriveSharedPosition(ALIGNMENT, READ_TO_MIDPOINT, "ebook")).toMatchObject({
    positionMs: 80_000,
    percent: 80,
    locator: "epubcfi(/6/6)",
  });
});

test("listening on drops the outdated locator", () => {
  const position = deriveSharedPosition(ALIGNMENT, { ...READ_TO_MIDPOINT, positionMs: 30_000 }, "audiobook");

  expect(position).toMatchObject({ locator: null, chapterIndex: 1, chapterFraction: 0.5, percent: 30 });
});

test("an unmoved player keeps the reader's locator", () => {
  const position = deriveSharedPosition(ALIGNMENT, { ...READ_TO_MIDPOINT, positionMs: 80_000 }, "audiobook");

  expect(position.locator).toBe("epubcfi(/6/6)");
});

test("without paired chapters, the whole book's fraction maps", () => {
  const position = createPosition({ locator: "epubcfi(/6/6)", percent: 25 });

  expect(deriveSharedPosition({ ...ALIGNMENT, spans: [] }, position, "ebook").positionMs).toBe(25_000);
});

test("Mark done holds in both editions", () => {
  expect(deriveSharedPosition(ALIGNMENT, { ...READ_TO_MIDPOINT, completed: true }, "ebook").completed).toBe(
    true,
  );
});

test("a time maps to a PDF's page", () => {
  const pdf = { textUnit: "page", textLength: 10, chapterOffsets: [], durationMs: 100_000, spans: [] };

  expect(
    deriveSharedPosition(pdf, createPosition({ positionMs: 35_000, percent: 35 }), "audiobook").locator,
  ).toBe("3");
});
