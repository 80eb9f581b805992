import { expect, test } from "vitest";
import { compareNaturally, comparePaths, createNaturalSortKey } from "./natural-order";

const ORDERED_NAMES = ["2", "10", "disc 2", "Disc 10", "Disc 10 b", "Élan", "zebra"];

test("the comparison orders numbers by value, in any letter case", () => {
  expect(ORDERED_NAMES.toReversed().sort(compareNaturally)).toEqual(ORDERED_NAMES);
});

test("the sort keys have the order of the comparison", () => {
  const keys = ORDERED_NAMES.map(createNaturalSortKey);

  expect(keys.toReversed().sort()).toEqual(keys);
});

test("a path that starts with punctuation precedes a numbered one", () => {
  expect(["001.jpg", "!cover.jpg"].sort(comparePaths)).toEqual(["!cover.jpg", "001.jpg"]);
});
