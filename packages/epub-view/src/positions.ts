import { fromRange, joinIndir } from "foliate-js/epubcfi.js";
import { createPathKey } from "./archive";
import { getElementKey, type Book, type BookSection } from "./book";
import type { BookPosition, Target } from "./messages";
import { createCollapsedRange, findTextOffset, getContentRoot, getTextOffset } from "./text-offsets";

/** A point in the book that doesn't depend on the layout, or on a loaded document. */
export interface Anchor {
  section: BookSection;
  createRange: (document: Document) => Range;
}

/** An anchor whose text offset in its section is known without a document. */
interface MeasuredAnchor extends Anchor {
  offset: number;
}

function createOffsetAnchor(section: BookSection, offset: number): MeasuredAnchor {
  const createRange = (document: Document): Range =>
    offset === 0 ? createCollapsedRange(getContentRoot(document)) : findTextOffset(document, offset);
  return { section, offset, createRange };
}

/** Converts between anchors and the positions that the app stores. */
export class Positions {
  private readonly chapters: (MeasuredAnchor | undefined)[];

  constructor(
    private readonly book: Book,
    chapterLocators: string[],
  ) {
    this.chapters = chapterLocators.map((locator) => this.resolveHref(locator));
  }

  /** `href` is `path` or `path#id`, relative to the archive's root. */
  resolveHref(href: string): MeasuredAnchor | undefined {
    const [pathKey, idKey = ""] = href.split("#").map(createPathKey);
    const section = this.book.sections.find(({ source }) => createPathKey(source.id) === pathKey);
    const offset = section?.offsetsById.get(idKey);
    if (!section || offset === undefined) return section && createOffsetAnchor(section, 0);
    function createRange(document: Document): Range {
      const elements = [...document.querySelectorAll("[id], [name]")];
      const element = elements.find((candidate) => getElementKey(candidate) === idKey);
      return createCollapsedRange(element ?? getContentRoot(document));
    }
    return { section, offset, createRange };
  }

  resolveTarget({ locator, chapterIndex, chapterFraction, percent }: Target): Anchor {
    const estimate =
      this.resolveChapter(chapterIndex ?? -1, chapterFraction ?? 0) ?? this.resolvePercent(percent);
    return (locator ? this.resolveCfi(locator, estimate) : undefined) ?? estimate;
  }

  /** A CFI can be malformed, or from a file that has since been replaced; `estimate` applies then. */
  private resolveCfi(cfi: string, estimate: MeasuredAnchor): Anchor | undefined {
    try {
      const { index, anchor } = this.book.epub.resolveCFI(cfi);
      const section = this.book.sections.find(({ source }) => source === this.book.epub.sections[index]);
      if (!section) return undefined;
      const fallback = section === estimate.section ? estimate : createOffsetAnchor(section, 0);
      const createRange = (document: Document): Range => {
        try {
          return anchor(document);
        } catch {
          return fallback.createRange(document);
        }
      };
      return { section, createRange };
    } catch {
      return undefined;
    }
  }

  describeRange(section: BookSection, document: Document, range: Range): BookPosition {
    const offset = getTextOffset(document, range);
    const chapterIndex = this.findChapterIndex(section, offset);
    const { start, end } = this.getChapterRange(chapterIndex);
    const fraction = end > start ? Math.min(1, (section.textStart + offset - start) / (end - start)) : 0;
    const isAtRoot = range.startContainer === document.documentElement;
    return {
      locator: isAtRoot ? section.source.cfi : joinIndir(section.source.cfi, fromRange(range)),
      percent: this.calculatePercent(section, offset),
      chapterIndex,
      chapterFraction: chapterIndex === null ? null : fraction,
    };
  }

  calculatePercent(section: BookSection, offset: number): number {
    return (100 * (section.weightStart + offset)) / this.book.totalWeight;
  }

  listChapterPercents(): number[] {
    return this.chapters.map((chapter) =>
      chapter ? this.calculatePercent(chapter.section, chapter.offset) : 100,
    );
  }

  /** The chapter that starts last at or before the point. Sections are compared first, as they may have no text. */
  findChapterIndex(section: BookSection, offset: number): number | null {
    const comparePoints = (first: Omit<MeasuredAnchor, "createRange">, second: typeof first): number =>
      first.section.index - second.section.index || first.offset - second.offset;
    let foundIndex: number | null = null;
    for (const [index, chapter] of this.chapters.entries()) {
      if (!chapter || comparePoints(chapter, { section, offset }) > 0) continue;
      if (comparePoints(chapter, this.chapters[foundIndex ?? index] ?? chapter) >= 0) foundIndex = index;
    }
    return foundIndex;
  }

  /** In the book's text offsets. A null `chapterIndex` gives the text before the first chapter. */
  getChapterRange(chapterIndex: number | null): { start: number; end: number } {
    const { textLength } = this.book;
    const starts = this.chapters.map((chapter) =>
      chapter ? chapter.section.textStart + chapter.offset : textLength,
    );
    const start = starts[chapterIndex ?? -1] ?? 0;
    return { start, end: Math.min(textLength, ...starts.filter((offset) => offset > start)) };
  }

  private resolveChapter(chapterIndex: number, fraction: number): MeasuredAnchor | undefined {
    const chapter = this.chapters[chapterIndex];
    if (!chapter || fraction === 0) return chapter;
    const { start, end } = this.getChapterRange(chapterIndex);
    const offset = Math.max(start, Math.min(end - 1, Math.round(start + fraction * (end - start))));
    const section = this.book.sections.findLast(({ textStart }) => textStart <= offset) ?? chapter.section;
    return createOffsetAnchor(section, offset - section.textStart);
  }

  private resolvePercent(percent: number): MeasuredAnchor {
    const weight = Math.round((percent / 100) * this.book.totalWeight);
    const section = this.book.sections.findLast(({ weightStart }) => weightStart <= weight);
    if (!section) throw new RangeError(`percent must be at least 0, received ${percent}`);
    return createOffsetAnchor(section, weight - section.weightStart);
  }
}
