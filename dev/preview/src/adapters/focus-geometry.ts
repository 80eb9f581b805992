import type { Direction } from "@mantel/mobile/src/platform/remote-types";

interface Measurement {
  element: HTMLElement;
  /** Distances along the direction, from the centre of the focused control to the element's edges. */
  nearDistance: number;
  farDistance: number;
  /** The gap across the direction. It is negative when the element lies in line with the focused control. */
  crossGap: number;
  crossDistance: number;
}

type Interval = [start: number, end: number];

/** A focused control is scaled up, so it may overlap a neighbour by this fraction of its size. */
const OVERLAP_FRACTION = 0.2;

const isHorizontal = (direction: Direction): boolean => direction === "left" || direction === "right";

/** The element's extent along `direction`, with values that increase in it, and across it. */
function projectElement(element: Element, direction: Direction): { along: Interval; across: Interval } {
  const { left, right, top, bottom } = element.getBoundingClientRect();
  const [start, end] = isHorizontal(direction) ? [left, right] : [top, bottom];
  return {
    along: direction === "right" || direction === "down" ? [start, end] : [-end, -start],
    across: isHorizontal(direction) ? [top, bottom] : [left, right],
  };
}

/**
 * The element that `direction` leads to from `origin`. A vertical move goes to the nearest row; a horizontal
 * move needs an element in line with `origin`, so that focus stops at the end of a row.
 */
export function findNeighbor(
  origin: Element,
  elements: HTMLElement[],
  direction: Direction,
): HTMLElement | undefined {
  const {
    along: [originStart, originEnd],
    across: originAcross,
  } = projectElement(origin, direction);
  const center = (originStart + originEnd) / 2;
  const minimumDistance = (originEnd - originStart) * (0.5 - OVERLAP_FRACTION);

  const measurements = elements
    .map((element): Measurement => {
      const { along, across } = projectElement(element, direction);
      return {
        element,
        nearDistance: along[0] - center,
        farDistance: along[1] - center,
        crossGap: Math.max(across[0] - originAcross[1], originAcross[0] - across[1]),
        crossDistance: Math.abs(across[0] - originAcross[0]),
      };
    })
    .filter(({ nearDistance }) => nearDistance >= minimumDistance)
    .filter(({ crossGap }) => crossGap < 0 || !isHorizontal(direction));

  const rowEnd = Math.min(...measurements.map(({ farDistance }) => farDistance));
  const [nearest] = measurements
    .filter(({ nearDistance }) => nearDistance < rowEnd - 1)
    .sort(
      (first, second) =>
        Math.max(0, first.crossGap + 1) - Math.max(0, second.crossGap + 1) ||
        first.crossDistance - second.crossDistance,
    );
  return nearest?.element;
}
