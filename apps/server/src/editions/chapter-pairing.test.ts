import { expect, test } from "vitest";
import { pairChapters } from "./chapter-pairing";
import { createTimeline } from "./timeline";

function createEdition(chapters) {
  let length = 0;
  const marks = chapters.map(([title, chapterLength], index) => ({
    index,
    title,
    start: (length += chapterLength) - chapterLength,
  }));
  return createTimeline({ marks, length });
}

function pairTitles(textChapters, audioChapters) {
  return pairChapters(createEdition(textChapters), createEdition(audioChapters)).map(
    (pair) => `${textChapters[pair.textChapterIndex][0]} = ${audioChapters[pair.audioChapterIndex][0]}`,
  );
}

const BOOK = [
  ["Title Page", 1],
  ["Dedication", 1],
  ["I. Neap", 100],
  ["II. Soundings", 240],
  ["III. Landfall", 150],
  ["IV. Flood", 310],
  ["About the Author", 9],
];

test("numbers pair chapters, whatever their lengths, and matter stays unpaired", () => {
  const audio = [
    ["Opening Credits", 5],
    ["One", 300],
    ["Two", 60],
    ["Three", 500],
    ["Four", 90],
    ["End Credits", 5],
  ];

  expect(pairTitles(BOOK, audio)).toEqual([
    "I. Neap = One",
    "II. Soundings = Two",
    "III. Landfall = Three",
    "IV. Flood = Four",
  ]);
});

test("names outweigh track numbers", () => {
  const audio = [
    ["01 Welcome", 5],
    ["02 Neap", 100],
    ["03 Soundings", 240],
    ["04 Landfall", 150],
    ["05 Flood", 310],
  ];

  expect(pairTitles(BOOK, audio)).toEqual([
    "I. Neap = 02 Neap",
    "II. Soundings = 03 Soundings",
    "III. Landfall = 04 Landfall",
    "IV. Flood = 05 Flood",
  ]);
});

test("a chapter of several tracks pairs with the first", () => {
  const audio = [
    ["Chapter 1", 100],
    ["Chapter 2, part 1", 120],
    ["Chapter 2, part 2", 120],
    ["Chapter 3", 150],
    ["Chapter 4 (1/2)", 10],
    ["Chapter 4 (2/2)", 300],
  ];

  expect(pairTitles(BOOK, audio)).toEqual([
    "I. Neap = Chapter 1",
    "II. Soundings = Chapter 2, part 1",
    "III. Landfall = Chapter 3",
    "IV. Flood = Chapter 4 (1/2)",
  ]);
});

test("lengths decide when a store has numbered the credits as chapters", () => {
  const audio = [3, 104, 236, 147, 318, 4].map((length, index) => [`Chapter ${index + 1}`, length]);

  expect(pairTitles(BOOK, audio)).toEqual([
    "I. Neap = Chapter 2",
    "II. Soundings = Chapter 3",
    "III. Landfall = Chapter 4",
    "IV. Flood = Chapter 5",
  ]);
});

test("lengths group untitled tracks into chapters", () => {
  const audio = [102, 130, 108, 149, 160, 155].map((length, index) => [`Track ${index + 1}`, length]);

  expect(pairTitles(BOOK, audio)).toEqual([
    "I. Neap = Track 1",
    "II. Soundings = Track 2",
    "III. Landfall = Track 4",
    "IV. Flood = Track 5",
  ]);
});

test("chapter numbers may start again in each part", () => {
  const text = [
    ["Part One", 0.1],
    ["1", 100],
    ["2", 200],
    ["Part Two", 0.1],
    ["Chapter 1", 150],
    ["Chapter 2", 80],
  ];
  const audio = [
    ["One", 100],
    ["Two", 200],
    ["I", 150],
    ["II", 80],
  ];

  expect(pairTitles(text, audio)).toEqual(["1 = One", "2 = Two", "Chapter 1 = I", "Chapter 2 = II"]);
});

test.each([
  ["no markers", []],
  [
    "equal files cut without regard to chapters",
    [200, 200, 200, 200].map((length, index) => [`Track ${index + 1}`, length]),
  ],
])("an audiobook with %s has no pairs", (_description, audio) => {
  expect(pairTitles(BOOK, audio)).toEqual([]);
});

test("names pair chapters that lie far from their proportional position", () => {
  const chapters = Array.from({ length: 40 }, (_, index) => [`The Gate ${index}`, 100]);
  const interviews = Array.from({ length: 40 }, (_, index) => [`An Interview ${index}`, 100]);

  expect(pairTitles(chapters, [...interviews, ...chapters])).toEqual(
    chapters.map(([title]) => `${title} = ${title}`),
  );
});
