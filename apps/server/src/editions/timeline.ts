import { parseChapterTitle, type ChapterTitle } from "./chapter-titles";

/** A chapter's start: a text offset in an ebook, or milliseconds in an audiobook. */
export interface ChapterMark {
  index: number;
  title: string;
  start: number;
}

export interface Edition {
  marks: ChapterMark[];
  length: number;
}

export interface TimelineEntry {
  index: number;
  title: ChapterTitle;
  start: number;
  length: number;
  /** How much precedes the entry, not counting front and back matter. */
  contentStart: number;
}

export interface Timeline {
  /** In order of `start`. */
  entries: TimelineEntry[];
  contentLength: number;
  length: number;
}

export function createTimeline({ marks, length }: Edition): Timeline {
  const sortedMarks = marks
    .filter(({ start }) => start < length)
    .sort((left, right) => left.start - right.start);
  let contentLength = 0;
  const entries = sortedMarks.map(({ index, title, start }, markIndex) => {
    const end = sortedMarks[markIndex + 1]?.start ?? length;
    const entry = {
      index,
      title: parseChapterTitle(title),
      start,
      length: end - start,
      contentStart: contentLength,
    };
    if (!entry.title.isFrontOrBackMatter) contentLength += entry.length;
    return entry;
  });
  return { entries, contentLength, length };
}
