import type { Chapter, Item } from "@mantel/contract/items";
import { getProgressFraction } from "../cards/item-text";

/** More segments than this are too narrow to read. */
const MAXIMUM_SEGMENT_COUNT = 24;

interface ChapterProgress {
  /** Where chapters start, as fractions of the book. */
  boundaries: number[];
  currentChapter: Chapter | undefined;
}

/** Locates the position among the chapters that have a start time. `durationMs` is that of the narration. */
export function calculateChapterProgress(
  item: Item,
  chapters: Chapter[],
  durationMs: number | null,
): ChapterProgress {
  const timedChapters = chapters.filter(
    (chapter): chapter is Chapter & { startMs: number } => chapter.startMs !== null,
  );
  const positionMs = getProgressFraction(item) === null ? null : (item.progress?.positionMs ?? null);
  const hasSegments = durationMs && timedChapters.length <= MAXIMUM_SEGMENT_COUNT;
  return {
    boundaries: hasSegments
      ? timedChapters
          .map(({ startMs }) => startMs / durationMs)
          .filter((fraction) => fraction > 0 && fraction < 1)
      : [],
    currentChapter:
      positionMs === null ? undefined : timedChapters.findLast(({ startMs }) => startMs <= positionMs),
  };
}
