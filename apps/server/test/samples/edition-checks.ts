import { mapTextOffsetToMs } from "@mantel/contract/position-mapping";
import { pairChapters } from "../../src/editions/chapter-pairing";
import { createSpans } from "../../src/editions/spans";
import { measureEpubText } from "../../src/editions/text-layout";
import { createTimeline } from "../../src/editions/timeline";
import { readEpub } from "../../src/formats/epub";

const CREDITS_MS = 20_000;
const MILLISECONDS_PER_CHARACTER = 75;
/** A narrator reads a heading or a short note together with the chapter before it. */
const MINIMUM_NARRATED_LENGTH = 300;

/** The ways to divide a narration: each gives a chapter's tracks as [title, share of its duration]. */
const DIVISIONS: Record<string, (title: string, chapterNumber: number) => [string, number][]> = {
  "the book's titles": (title) => [[title, 1]],
  "numbered chapters": (_title, chapterNumber) => [[`Chapter ${chapterNumber}`, 1]],
  "untitled tracks": (_title, chapterNumber) => [[`Track ${chapterNumber}`, 1]],
  "several tracks per chapter": (title) => [
    [`${title} (1 of 2)`, 0.6],
    [`${title} (2 of 2)`, 0.4],
  ],
};

async function readText(filePath: string) {
  const { chapters } = await readEpub(filePath, () => undefined);
  const layout = await measureEpubText(
    filePath,
    chapters.map(({ textLocator }) => textLocator),
  );
  const marks = chapters.map(({ title }, index) => ({ index, title, start: layout.chapterOffsets[index] }));
  const timeline = createTimeline({ marks, length: layout.textLength });
  const narratedChapters = [];
  for (const { index, title, start, length } of timeline.entries) {
    if (title.isFrontOrBackMatter) continue;
    const previous = narratedChapters.at(-1);
    if (length >= MINIMUM_NARRATED_LENGTH)
      narratedChapters.push({ title: chapters[index].title, start, length });
    else if (previous && previous.start + previous.length === start) previous.length += length;
  }
  return { layout, timeline, narratedChapters };
}

/** A narration with credits, whose speed varies by up to 4% between chapters. */
function createNarration(narratedChapters, divideChapter) {
  const marks = [{ index: 0, title: "Opening Credits", start: 0 }];
  let timeMs = CREDITS_MS;
  const chapterTimes = narratedChapters.map(({ title, length }, index) => {
    const times = {
      startMs: timeMs,
      durationMs: length * MILLISECONDS_PER_CHARACTER * (1 + 0.04 * Math.sin(index * 2)),
    };
    for (const [trackTitle, share] of divideChapter(title, index + 1)) {
      marks.push({ index: marks.length, title: trackTitle, start: timeMs });
      timeMs += times.durationMs * share;
    }
    return times;
  });
  marks.push({ index: marks.length, title: "End Credits", start: timeMs });
  return { chapterTimes, timeline: createTimeline({ marks, length: timeMs + CREDITS_MS }) };
}

/** Aligns a real book with simulated narrations. Returns a list of problems for each, or none for a short book. */
export async function checkAlignments(filePath: string): Promise<string[][]> {
  const { layout, timeline, narratedChapters } = await readText(filePath);
  if (narratedChapters.length < 3) return [];

  const results = Object.entries(DIVISIONS).map(([divisionName, divideChapter]) => {
    const narration = createNarration(narratedChapters, divideChapter);
    const spans = createSpans(timeline, narration.timeline, pairChapters(timeline, narration.timeline)) ?? [];
    const alignment = { ...layout, durationMs: narration.timeline.length, spans };
    return narratedChapters.flatMap(({ title, start, length }, index) => {
      const { startMs, durationMs } = narration.chapterTimes[index];
      const fraction = (mapTextOffsetToMs(alignment, start + length / 2) - startMs) / durationMs;
      return Math.abs(fraction - 0.5) <= 0.05
        ? []
        : [`with ${divisionName}, the midpoint of "${title}" maps to ${fraction.toFixed(2)}`];
    });
  });
  const unmarkedPairs = pairChapters(timeline, createTimeline({ marks: [], length: 3_600_000 }));
  return [...results, unmarkedPairs.length === 0 ? [] : ["an audiobook without markers has chapter pairs"]];
}
