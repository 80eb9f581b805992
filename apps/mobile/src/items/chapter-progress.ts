import type { Chapter, ItemDetail } from "@mantel/contract/items";
import { getProgressFraction } from "./item-text";
import { KINDS } from "./kinds";

/** More segments than this are too narrow to read. */
const MAXIMUM_SEGMENT_COUNT = 24;

interface ChapterProgress {
  /** Where chapters start, as fractions of the book. */
  boundaries: number[];
  currentChapter: Chapter | undefined;
}

/** Locates the position among the chapters. The bar has segments only where its percentage follows a narration. */
export function calculateChapterProgress(item: ItemDetail): ChapterProgress {
  const position = getProgressFraction(item) === null ? null : item.progress;
  const durationMs = item.linkMode === "shared" ? item.alignment?.durationMs : item.durationMs;
  const timedChapters = item.chapters.filter(
    (chapter): chapter is Chapter & { startMs: number } => chapter.startMs !== null,
  );
  const hasSegments = durationMs && timedChapters.length <= MAXIMUM_SEGMENT_COUNT;
  const textChapter =
    KINDS[item.kind].activity === "read" ? item.chapters[position?.chapterIndex ?? -1] : undefined;
  return {
    boundaries: hasSegments
      ? timedChapters
          .map(({ startMs }) => startMs / durationMs)
          .filter((fraction) => fraction > 0 && fraction < 1)
      : [],
    currentChapter:
      textChapter ?? timedChapters.findLast(({ startMs }) => startMs <= (position?.positionMs ?? -1)),
  };
}
