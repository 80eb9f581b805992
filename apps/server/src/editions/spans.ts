import type { AlignedSpan, ChapterPair } from "@mantel/contract/editions";
import type { Timeline } from "./timeline";

interface Range {
  start: number;
  end: number;
}

/**
 * A chapter runs through the unpaired chapters and tracks after it, up to the next pair or any matter.
 * A chapter that doesn't exist starts at NaN.
 */
function listRanges({ entries, length }: Timeline, chapterIndexes: number[]): Range[] {
  const startsByIndex = new Map(entries.map(({ index, start }) => [index, start]));
  const matterStarts = entries.filter(({ title }) => title.isFrontOrBackMatter).map(({ start }) => start);
  const starts = chapterIndexes.map((chapterIndex) => startsByIndex.get(chapterIndex) ?? NaN);
  return starts.map((start, index) => {
    const nextMatterStart = matterStarts.find((matterStart) => matterStart > start) ?? length;
    return { start, end: Math.min(nextMatterStart, starts[index + 1] ?? length) };
  });
}

/** Undefined when a pair names a chapter that doesn't exist, or the pairs aren't in order in both editions. */
export function createSpans(
  text: Timeline,
  audio: Timeline,
  pairs: ChapterPair[],
): AlignedSpan[] | undefined {
  const textRanges = listRanges(
    text,
    pairs.map(({ textChapterIndex }) => textChapterIndex),
  );
  const audioRanges = listRanges(
    audio,
    pairs.map(({ audioChapterIndex }) => audioChapterIndex),
  );
  const spans = pairs.map((pair, index) => ({
    ...pair,
    textStart: textRanges[index]?.start ?? NaN,
    textEnd: textRanges[index]?.end ?? NaN,
    startMs: audioRanges[index]?.start ?? NaN,
    endMs: audioRanges[index]?.end ?? NaN,
  }));
  return spans.every((span) => span.textEnd > span.textStart && span.endMs > span.startMs)
    ? spans
    : undefined;
}
