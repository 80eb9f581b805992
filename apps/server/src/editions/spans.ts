import type { AlignedSpan, ChapterPair } from "@mantel/contract/editions";
import type { Timeline } from "./timeline";

/** A chapter runs through the unpaired chapters and tracks after it, up to the next pair or any matter. */
function findEnd({ entries, length }: Timeline, start: number, nextStart = length): number {
  const matter = entries.find((entry) => entry.start > start && entry.title.isFrontOrBackMatter);
  return Math.min(matter?.start ?? length, nextStart);
}

/** Undefined when a pair names a chapter that doesn't exist, or the pairs aren't in order in both editions. */
export function createSpans(
  text: Timeline,
  audio: Timeline,
  pairs: ChapterPair[],
): AlignedSpan[] | undefined {
  const findStart = ({ entries }: Timeline, chapterIndex: number): number =>
    entries.find(({ index }) => index === chapterIndex)?.start ?? NaN;
  const starts = pairs.map((pair) => ({
    ...pair,
    textStart: findStart(text, pair.textChapterIndex),
    startMs: findStart(audio, pair.audioChapterIndex),
  }));
  const spans = starts.map((span, index) => ({
    ...span,
    textEnd: findEnd(text, span.textStart, starts[index + 1]?.textStart),
    endMs: findEnd(audio, span.startMs, starts[index + 1]?.startMs),
  }));
  return spans.every((span) => span.textEnd > span.textStart && span.endMs > span.startMs)
    ? spans
    : undefined;
}
