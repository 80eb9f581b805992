import { getPageIndex } from "../../../media/reading/page-controller";
import { groupPages } from "./spreads";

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
