/** A page that is over three times as tall as it is wide, such as a webtoon's, is a strip. */
const MAXIMUM_STRIP_ASPECT_RATIO = 1 / 3;
/** Keeps a slice within the 4,096 pixels of a phone's texture, for any usual width. */
const MINIMUM_SLICE_ASPECT_RATIO = 2 / 3;
export const MAXIMUM_SLICE_COUNT = 999;
/** Enough for a pixel of a strip of 100,000. */
const OFFSET_DIGIT_COUNT = 5;

/** `aspectRatio` is width divided by height. */
export function isStrip(aspectRatio: number): boolean {
  return aspectRatio < MAXIMUM_STRIP_ASPECT_RATIO;
}

/** The number of slices of equal height in which a page is served and drawn. */
export function countSlices(aspectRatio: number): number {
  if (!isStrip(aspectRatio)) return 1;
  return Math.min(MAXIMUM_SLICE_COUNT, Math.ceil(MINIMUM_SLICE_ASPECT_RATIO / aspectRatio));
}

export interface PageLocation {
  pageIndex: number;
  /** The fraction of the page's height that lies above the screen, from 0 to below 1. */
  offset: number;
}

/** The part of a page that a screen shows, as fractions of the page's height. */
export interface PageSpan {
  top: number;
  bottom: number;
}
export const WHOLE_PAGE: PageSpan = { top: 0, bottom: 1 };

/** "3" for the top of the page with index 3, and "3.25" for a quarter of the way down it. */
export function formatPageLocator({ pageIndex, offset }: PageLocation): string {
  const boundedOffset = Math.min(Math.max(0, offset), 1 - 10 ** -OFFSET_DIGIT_COUNT);
  return String(Number((pageIndex + boundedOffset).toFixed(OFFSET_DIGIT_COUNT)));
}

/** Null for any other locator, such as an EPUB's. */
export function parsePageLocator(locator: string | null): PageLocation | null {
  const [, pageIndex, fraction = "0"] = /^(\d+)(\.\d+)?$/.exec(locator ?? "") ?? [];
  return pageIndex === undefined ? null : { pageIndex: Number(pageIndex), offset: Number(fraction) };
}
