import { expect, test } from "vitest";
import { parseChapterTitle } from "./chapter-titles";

test.each([
  ["Chapter 3", 3, ""],
  ["III. Landfall", 3, "landfall"],
  ["Three", 3, ""],
  ["CHAPTER TWENTY-ONE: The Ebb", 21, "the ebb"],
  ["03 - Landfall", 3, "landfall"],
  ["04 - Chapter 3", 3, ""],
  ["Part 1, Chapter 3", 3, ""],
  ["Third Act", 3, ""],
  ["Chapter 3 (2 of 4)", 3, ""],
  ["Landfall, part 2", undefined, "landfall"],
  ["Track 07", undefined, ""],
  ["Mild Weather", undefined, "mild weather"],
])("%s has the number %s and the name '%s'", (title, number, name) => {
  expect(parseChapterTitle(title)).toMatchObject({ number, name });
});

test("a part isn't a chapter", () => {
  expect(parseChapterTitle("Part 2")).toMatchObject({ level: "part", number: 2 });
});

test.each(["Title Page", "Dedication", "01 - Opening Credits", "About the Author"])(
  "%s is front or back matter",
  (title) => {
    expect(parseChapterTitle(title).isFrontOrBackMatter).toBe(true);
  },
);
