import type { PageLocation, PageSpan } from "@mantel/contract/pages";

/** The page indexes that each screen shows. The cover stands alone, so that facing pages stay together. */
export function groupPages(pageCount: number, hasSpreads: boolean): number[][] {
  if (!hasSpreads) return Array.from({ length: pageCount }, (_, pageIndex) => [pageIndex]);
  return Array.from({ length: Math.floor(pageCount / 2) + 1 }, (_, spreadIndex) =>
    [2 * spreadIndex - 1, 2 * spreadIndex].filter((pageIndex) => pageIndex >= 0 && pageIndex < pageCount),
  );
}

/** Consecutive screens of a strip share at least this much of their height, so that no line of text is only cut. */
const SCREEN_OVERLAP = 0.12;
/** A locator rounds its offset. */
const OFFSET_TOLERANCE = 0.0001;

/** One or two pages, or the part of a strip between two fractions of its height. */
export interface Spread extends PageSpan {
  pageIndexes: number[];
}

/** The screens of a page of which `visibleFraction` fits on one. */
function dividePage(pageIndex: number, visibleFraction: number): Spread[] {
  const hiddenFraction = 1 - visibleFraction;
  const stepCount = Math.ceil(hiddenFraction / (visibleFraction * (1 - SCREEN_OVERLAP)));
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const top = step === 0 ? 0 : (hiddenFraction * step) / stepCount;
    return { pageIndexes: [pageIndex], top, bottom: step === stepCount ? 1 : top + visibleFraction };
  });
}

/** Replaces each strip, whose `getVisibleFraction` is below 1, with its screens. Without one, it returns `spreads`. */
export function divideStrips(spreads: Spread[], getVisibleFraction: (pageIndex: number) => number): Spread[] {
  const hasStrip = ({ pageIndexes }: Spread): boolean =>
    pageIndexes.some((index) => getVisibleFraction(index) < 1);
  if (!spreads.some(hasStrip)) return spreads;
  return spreads.flatMap((spread) =>
    hasStrip(spread)
      ? spread.pageIndexes.flatMap((index) => dividePage(index, getVisibleFraction(index)))
      : spread,
  );
}

/** The last screen that starts at or above `offset`, so that nothing unread is skipped. */
export function findSpreadIndex(spreads: Spread[], { pageIndex, offset }: PageLocation): number {
  return spreads.findLastIndex(
    ({ pageIndexes, top }) => pageIndexes.includes(pageIndex) && top <= offset + OFFSET_TOLERANCE,
  );
}
