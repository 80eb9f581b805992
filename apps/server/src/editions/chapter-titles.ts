import { normalizeSearchText } from "@mantel/contract/text";
import { parseLeadingNumber } from "./number-words";

const CHAPTER_LABELS = [
  "chapter",
  "chap",
  "ch",
  "act",
  "canto",
  "letter",
  "stave",
  "kapitel",
  "chapitre",
  "capitulo",
  "capitolo",
  "hoofdstuk",
];
const PART_LABELS = ["part", "book", "volume", "teil", "partie", "livre"];
/** These number an audiobook's files, and say nothing about the text. */
const TRACK_LABELS = ["track", "disc", "disk", "cd", "file", "section", "side"];
const LABELS = [...CHAPTER_LABELS, ...PART_LABELS, ...TRACK_LABELS];

/** What marks a further track of the same chapter: "(2 of 3)", "part 2", "continued". */
const CONTINUATION_PATTERN =
  /\s*[([]?(?:(?<=\S\W+)(?:part|pt\.?)\s*\d+(?:\s*(?:of|\/)\s*\d+)?|\d+\s*(?:of|\/)\s*\d+|continued|cont\.)[)\]]?\s*$/i;

const FRONT_OR_BACK_MATTER_PATTERN = new RegExp(
  `^(the )?(${[
    "(front |back )?cover( page)?",
    "(half ?)?title( ?page)?",
    "frontispiece",
    "imprint",
    "(un)?copyright.*",
    "dedication",
    "epigraph",
    "(table of )?contents",
    "(list of )?illustrations",
    "acknowledge?ments?",
    "about the (author|publisher|narrator)s?",
    "also by.*",
    "praise for.*",
    "colophon",
    "(end|foot)?notes",
    "bibliography",
    "index",
    "(opening |end |closing )?credits",
    "(intro|outro)",
    ".*project gutenberg.*",
    "licen[cs]e",
  ].join("|")})$`,
);

export interface ChapterTitle {
  /** A part's number never matches a chapter's. */
  level: "chapter" | "part";
  number: number | undefined;
  /** The normalized title without its label and number. */
  name: string;
  /** The normalized title with them, since "One Summer" has no chapter number. */
  fullText: string;
  isFrontOrBackMatter: boolean;
}

function parseWords(words: string[]): Pick<ChapterTitle, "level" | "number" | "name"> {
  const label = LABELS.find((candidate) => candidate === words[0]);
  const numberedWords = label ? words.slice(1) : words;
  const leadingNumber = parseLeadingNumber(numberedWords);
  if (!leadingNumber) return { level: "chapter", number: undefined, name: words.join(" ") };

  const remainingWords = numberedWords.slice(leadingNumber.wordCount);
  // "First Act" has its label after the number.
  const trailingLabel =
    !label && remainingWords.length === 1
      ? LABELS.find((candidate) => candidate === remainingWords[0])
      : undefined;
  const nameWords = trailingLabel ? [] : remainingWords;
  // In "03 - Chapter 2" and "Part 1, Chapter 2", the last number is the chapter's.
  const labelledRest = CHAPTER_LABELS.includes(nameWords[0] ?? "") ? parseWords(nameWords) : undefined;
  if (labelledRest?.number !== undefined) return labelledRest;

  const usedLabel = label ?? trailingLabel ?? "";
  return {
    level: PART_LABELS.includes(usedLabel) ? "part" : "chapter",
    number: TRACK_LABELS.includes(usedLabel) ? undefined : leadingNumber.value,
    name: nameWords.join(" "),
  };
}

/** "Chapter 3", "III. Landfall" and "Three" all have the number 3. */
export function parseChapterTitle(title: string): ChapterTitle {
  const fullText = normalizeSearchText(title.replace(CONTINUATION_PATTERN, ""));
  const parsed = parseWords(fullText.split(" "));
  return { ...parsed, fullText, isFrontOrBackMatter: FRONT_OR_BACK_MATTER_PATTERN.test(parsed.name) };
}

export function haveSameName(left: ChapterTitle, right: ChapterTitle): boolean {
  if (left.name === "" || right.name === "") return false;
  return left.name === right.name || left.name === right.fullText || left.fullText === right.name;
}

export function haveSameNumber(left: ChapterTitle, right: ChapterTitle): boolean {
  return left.number !== undefined && left.number === right.number && left.level === right.level;
}
