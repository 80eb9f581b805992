import type { Alignment } from "@mantel/contract/editions";
import type { Chapter } from "@mantel/contract/items";

/** Gives each paired chapter of an ebook its `startMs`. */
export function addStartTimes(textChapters: Chapter[], { spans }: Alignment): Chapter[] {
  const startTimes = new Map(spans.map((span) => [span.textChapterIndex, span.startMs]));
  return textChapters.map((chapter) => ({ ...chapter, startMs: startTimes.get(chapter.index) ?? null }));
}

/** Gives each paired chapter of an audiobook its `textLocator`. */
export function addTextLocators(
  audioChapters: Chapter[],
  textChapters: Chapter[],
  { spans }: Alignment,
): Chapter[] {
  const locators = new Map(
    spans.map((span) => [span.audioChapterIndex, textChapters[span.textChapterIndex]?.textLocator]),
  );
  return audioChapters.map((chapter) => ({ ...chapter, textLocator: locators.get(chapter.index) ?? null }));
}
