import type { RowMapping } from "../../ui/scroll-anchor";

/** A tile is cropped to this range, so that a panorama or a long strip doesn't become a sliver. */
const MINIMUM_ASPECT_RATIO = 0.5;
const MAXIMUM_ASPECT_RATIO = 3;
/** How much taller than the target the last row may grow to fill the width. */
const LAST_ROW_SCALE = 1.5;

export interface JustifiedRow<Photo> {
  height: number;
  tiles: { photo: Photo; width: number }[];
}

/** Fills rows of exactly `width`, in order, each as near to `targetHeight` as its photos allow. */
export function justifyRows<Photo extends { aspectRatio: number }>(
  photos: Photo[],
  { width, targetHeight, gap }: { width: number; targetHeight: number; gap: number },
): JustifiedRow<Photo>[] {
  const getRatio = ({ aspectRatio }: Photo): number =>
    Math.min(MAXIMUM_ASPECT_RATIO, Math.max(MINIMUM_ASPECT_RATIO, aspectRatio));
  const calculateHeight = (row: Photo[]): number =>
    (width - gap * (row.length - 1)) / row.reduce((sum, photo) => sum + getRatio(photo), 0);
  const calculateDeviation = (row: Photo[]): number =>
    Math.abs(Math.log(calculateHeight(row) / targetHeight));

  const groups: Photo[][] = [];
  for (const photo of photos) {
    const group = groups.at(-1);
    if (group && calculateDeviation([...group, photo]) < calculateDeviation(group)) group.push(photo);
    else groups.push([photo]);
  }
  return groups.map((group, index) => {
    const fullHeight = calculateHeight(group);
    const isUnderfilled = index === groups.length - 1 && fullHeight > targetHeight * LAST_ROW_SCALE;
    const height = isUnderfilled ? targetHeight : fullHeight;
    return { height, tiles: group.map((photo) => ({ photo, width: height * getRatio(photo) })) };
  });
}

export function createRowMapping(rows: JustifiedRow<unknown>[]): RowMapping {
  return {
    getEntryIndex: (rowIndex) => rows.slice(0, rowIndex).reduce((sum, { tiles }) => sum + tiles.length, 0),
    getRowIndex(entryIndex) {
      let entryCount = 0;
      return rows.findIndex(({ tiles }) => (entryCount += tiles.length) > entryIndex);
    },
  };
}
