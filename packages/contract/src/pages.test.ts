import { expect, test } from "vitest";
import { countSlices, formatPageLocator, parsePageLocator } from "./pages";

test.each([
  [800, 1200, 1],
  [800, 2400, 1],
  [800, 2500, 3],
  [800, 30_000, 25],
])("a page of %i × %i has %i slices", (width, height, sliceCount) => {
  expect(countSlices(width / height)).toBe(sliceCount);
});

test.each([
  [0, "3"],
  [0.25, "3.25"],
  [0.000001, "3"],
  [1, "3.99999"],
  [-0.1, "3"],
])("the offset %f in page 3 is the locator %s", (offset, locator) => {
  expect(formatPageLocator({ pageIndex: 3, offset })).toBe(locator);
});

test.each([
  ["12", { pageIndex: 12, offset: 0 }],
  ["0.25", { pageIndex: 0, offset: 0.25 }],
  ["epubcfi(/6/2)", null],
  [null, null],
])("the locator %s", (locator, expected) => {
  expect(parsePageLocator(locator)).toEqual(expected);
});
