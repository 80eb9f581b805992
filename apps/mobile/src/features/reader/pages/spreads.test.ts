import { getPageIndex } from "../../../media/reading/page-controller";
import { divideStrips, findSpreadIndex, groupPages } from "./spreads";

test("the cover stands alone and later pages face each other", () => {
  expect(groupPages(6, true)).toEqual([[0], [1, 2], [3, 4], [5]]);
});

test("an odd page count ends with a full spread", () => {
  expect(groupPages(3, true)).toEqual([[0], [1, 2]]);
});

test("a position without a locator opens at its percentage", () => {
  expect(getPageIndex({ locator: null, percent: 50 }, 10)).toBe(5);
});

test("a locator past the end of a replaced file opens at the last page", () => {
  expect(getPageIndex({ locator: "40", percent: 50 }, 10)).toBe(9);
});

describe("a strip of which a quarter fits on the screen", () => {
  const wholeSpreads = groupPages(3, true).map((pageIndexes) => ({ pageIndexes, top: 0, bottom: 1 }));
  const spreads = divideStrips(wholeSpreads, (pageIndex) => (pageIndex === 1 ? 0.25 : 1));

  test("has overlapping screens from its top to its bottom, and no facing page", () => {
    expect(spreads.map(({ pageIndexes, top, bottom }) => [pageIndexes, top, bottom])).toEqual([
      [[0], 0, 1],
      [[1], 0, 0.25],
      [[1], 0.1875, 0.4375],
      [[1], 0.375, 0.625],
      [[1], 0.5625, 0.8125],
      [[1], 0.75, 1],
      [[2], 0, 1],
    ]);
  });

  test.each([
    [0.3, 2],
    [0.37499, 3],
    [0.99, 5],
  ])("opens at offset %f on screen %i", (offset, spreadIndex) => {
    expect(findSpreadIndex(spreads, { pageIndex: 1, offset })).toBe(spreadIndex);
  });
});
