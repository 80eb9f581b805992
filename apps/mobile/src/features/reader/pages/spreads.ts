/** The page indexes that each screen shows. The cover stands alone, so that facing pages stay together. */
export function groupPages(pageCount: number, hasSpreads: boolean): number[][] {
  if (!hasSpreads) return Array.from({ length: pageCount }, (_, pageIndex) => [pageIndex]);
  return Array.from({ length: Math.floor(pageCount / 2) + 1 }, (_, spreadIndex) =>
    [2 * spreadIndex - 1, 2 * spreadIndex].filter((pageIndex) => pageIndex >= 0 && pageIndex < pageCount),
  );
}

/** The page of a stored position. Without a page `locator`, as after listening, `percent` decides. */
export function getPageIndex(
  { locator, percent }: { locator: string | null; percent: number },
  pageCount: number,
): number {
  const pageIndex = /^\d+$/.test(locator ?? "") ? Number(locator) : Math.floor((percent / 100) * pageCount);
  return Math.min(pageCount - 1, pageIndex);
}
