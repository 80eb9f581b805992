import { createPosition } from "@mantel/contract/progress";
import { isAtEnd, isFinished } from "./completion";
import { createTimePosition } from "./positions";

const MINUTE_MS = 60_000;
const MOVIE = { kind: "movie", durationMs: 200 * MINUTE_MS };
const BOOK = { kind: "audiobook", durationMs: 1200 * MINUTE_MS };
const addChapter = (title, minutes) => ({ ...MOVIE, chapters: [{ title, startMs: minutes * MINUTE_MS }] });
const createPositionAt = (minutes, durationMinutes = 200) =>
  createTimePosition(minutes * MINUTE_MS, durationMinutes * MINUTE_MS);
const createCutPosition = (...parameters) => ({ ...createPositionAt(...parameters), versionId: "cut" });

test.each([
  ["a half-played movie", MOVIE, createPositionAt(100), false],
  ["a movie marked done", MOVIE, createPosition({ percent: 50, completed: true }), true],
  ["a completed movie with 7 minutes left", MOVIE, createPositionAt(193), false],
  ["that movie marked done", MOVIE, { ...createPositionAt(193), markedDone: true }, true],
  ["a movie with 2 minutes left", MOVIE, createPositionAt(198), true],
  ["a movie in its credits", addChapter("End Credits", 192), createPositionAt(193), true],
  ["a movie before its credits", addChapter("End Credits", 194), createPositionAt(193), false],
  ["a movie whose only credits open it", addChapter("Credits", 1), createPositionAt(193), false],
  [
    "a longer cut past the default one's credits",
    addChapter("Credits", 192),
    createCutPosition(290, 300),
    false,
  ],
  ["a short cut in Continue with 83 s left", MOVIE, createCutPosition(5.62, 7), false],
  ["a 20-hour book with 57 minutes left", BOOK, createPositionAt(1143, 1200), false],
  ["a 20-hour book with a minute left", BOOK, createPositionAt(1199, 1200), true],
  ["a PDF with 12 pages left", { pageCount: 300 }, createPosition({ locator: "287", percent: 96 }), false],
  ["a PDF with 3 pages left", { pageCount: 300 }, createPosition({ locator: "296", percent: 99 }), true],
  [
    "a comic with 30 screens of its last strip left",
    { pageCount: 20 },
    createPosition({ locator: "19.225", percent: 96.25 }),
    false,
  ],
  [
    "a comic with 2 screens of its last strip left",
    { pageCount: 20 },
    createPosition({ locator: "19.925", percent: 99.75 }),
    true,
  ],
  ["an EPUB at 96%", {}, createPosition({ locator: "epubcfi(/6)", percent: 96 }), false],
  ["an EPUB at its end", {}, createPosition({ locator: "epubcfi(/6)", percent: 100 }), true],
])("isFinished for %s", (_name, item, position, expected) => {
  expect(isFinished(item, position)).toBe(expected);
});

test("an open player with a minute left isn't at its end", () => {
  expect(isAtEnd(BOOK, createPositionAt(1199, 1200))).toBe(false);
});
