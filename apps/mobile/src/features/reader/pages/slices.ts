/** In points from the top of the page. */
export interface Slice {
  sliceIndex: number;
  top: number;
  height: number;
}

/** The slices of a strip meet at whole points, as a fraction would show as a seam. */
export function layOutSlices(pageHeight: number, sliceCount: number): Slice[] {
  if (sliceCount === 1) return [{ sliceIndex: 0, top: 0, height: pageHeight }];
  const getTop = (sliceIndex: number): number => Math.round((pageHeight * sliceIndex) / sliceCount);
  return Array.from({ length: sliceCount }, (_, sliceIndex) => ({
    sliceIndex,
    top: getTop(sliceIndex),
    height: getTop(sliceIndex + 1) - getTop(sliceIndex),
  }));
}
