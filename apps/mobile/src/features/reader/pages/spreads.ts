/** The page indexes that each screen shows. The cover stands alone, so that facing pages stay together. */
export function groupPages(pageCount: number, hasSpreads: boolean): number[][] {
  if (!hasSpreads) return Array.from({ length: pageCount }, (_, pageIndex) => [pageIndex]);
  return Array.from({ length: Math.floor(pageCount / 2) + 1 }, (_, spreadIndex) =>
    [2 * spreadIndex - 1, 2 * spreadIndex].filter((pageIndex) => pageIndex >= 0 && pageIndex < pageCount),
  );
}
