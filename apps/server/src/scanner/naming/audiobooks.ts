import { normalizeSearchText } from "@mantel/contract/text";
import { parseDecimal, type Metadata } from "../../formats/metadata";
import { isPersonName } from "./books";
import { cleanName, getStem, splitDiscNumber, trimSeparators } from "./names";
import { parseDatedTitle } from "./tracks";

const VOLUME = String.raw`(?:vol(?:ume)?\.?|book)\s*(\d{1,3}(?:\.\d+)?)`;
const LEADING_VOLUME_PATTERN = new RegExp(String.raw`^${VOLUME}(?:\s*[-–.:]\s*|\s+)(?=\S)`, "i");
const TRAILING_VOLUME_PATTERN = new RegExp(String.raw`\s*[-–,]\s*${VOLUME}(?=$|\s-\s)`, "i");
const VOLUME_NAME_PATTERN = new RegExp(`^${VOLUME}$`, "i");
const BARE_VOLUME_PATTERN = /^(\d{1,3}(?:\.\d+)?)(?:\s*[-–]\s+|\.\s+)(?=\S)/;
const PART_WORD = "audiobook|book|chapters?|ch|part|pt|track|cd|dis[ck]|teil|kapitel";
const GENERIC_NAME_PATTERN = new RegExp(String.raw`^(?:${PART_WORD})?[\s._-]*[\d\s._-]*$`, "i");
const PART_NUMBER_PATTERN =
  /^\d{1,3}\b|\b(?:chapter|ch|part|pt|track|cd|dis[ck]|teil|kapitel)[\s._-]*\d+|\d+\s*of\s*\d+|[\s_-]0\d+$/i;

/** True for a name such as "01", "Chapter 3" or "audiobook", which says nothing about the book. */
export function isGenericPartName(name: string): boolean {
  return GENERIC_NAME_PATTERN.test(name);
}

export function hasPartNumber(fileName: string): boolean {
  return PART_NUMBER_PATTERN.test(getStem(fileName));
}

/** Reads Audiobookshelf's "Vol 1 - 2004 - Title {Narrator} [ASIN]", in which all but the title is optional. */
function parseBookName(rawName: string, isInSeries: boolean): Metadata & { title: string } {
  const name = splitDiscNumber(cleanName(rawName)).title || rawName;
  const narrator = /\{([^}]+)\}/.exec(name)?.[1];
  const dated = parseDatedTitle(
    name.replace(/\s*(\{[^}]*\}|\[[A-Z\d]{10}\]|\((un)?abridged\))/gi, "").trim(),
  );
  const volume =
    LEADING_VOLUME_PATTERN.exec(dated.title) ??
    (isInSeries
      ? (TRAILING_VOLUME_PATTERN.exec(dated.title) ?? BARE_VOLUME_PATTERN.exec(dated.title))
      : null);
  const { title, year } = parseDatedTitle(volume ? dated.title.replace(volume[0], "") : dated.title);
  return {
    title: trimSeparators(title) || name,
    year: dated.year ?? year,
    narrator,
    volumeNumber: parseDecimal(volume?.[1]),
  };
}

function parseCollectionNumber(name: string): number | undefined {
  return parseDecimal(VOLUME_NAME_PATTERN.exec(name)?.[1]) ?? parseBookName(name, true).volumeNumber;
}

/** Of a book's `directories`, the outermost that names a person and leaves room for a series; else the last but one. */
function findAuthorIndex(directories: string[]): number {
  const personIndex = directories.slice(0, -1).map(cleanName).findIndex(isPersonName);
  return personIndex < 0 ? Math.max(0, directories.length - 2) : personIndex;
}

/**
 * `segments` are "Author/Series/Book", "Author/Book" or "Book"; the last may be a file's stem. Categories may precede
 * the author, and a series may have subseries, or a volume that collects several stories.
 */
export function parseAudiobookName(segments: string[]): Metadata {
  const parents = segments.slice(0, -1);
  const collectionNumber = parents.length > 2 ? parseCollectionNumber(parents.at(-1) ?? "") : undefined;
  const directories = collectionNumber === undefined ? parents : parents.slice(0, -1);
  const author = directories[findAuthorIndex(directories)];
  const seriesTitle = directories.length > 1 ? directories.at(-1) : undefined;
  // A story keeps its number in its title, which orders it within the volume.
  const book = parseBookName(
    segments.at(-1) ?? "",
    seriesTitle !== undefined && collectionNumber === undefined,
  );
  const [prefix, ...rest] = book.title.split(" - ");
  const startsWithAuthor = rest.length > 0 && (author === undefined || cleanName(author) === prefix);
  return {
    ...book,
    volumeNumber: collectionNumber ?? book.volumeNumber,
    title: startsWithAuthor ? rest.join(" - ") : book.title,
    author: startsWithAuthor ? prefix : author && cleanName(author),
    seriesTitle: seriesTitle && cleanName(seriesTitle),
  };
}

/** True for "Author/Title.m4b", where the file names the book and its directory doesn't. */
export function isNamedByFile(fileName: string, directories: string[]): boolean {
  const stem = cleanName(getStem(fileName));
  if (directories.length !== 1) return directories.length === 0;
  if (isGenericPartName(stem) || !/\.m4b$/i.test(fileName)) return false;
  const [fileKey = "", directoryKey = ""] = [stem, directories[0] ?? ""].map((name) =>
    normalizeSearchText(name).replaceAll(" ", ""),
  );
  return !directoryKey.includes(fileKey) && !fileKey.includes(directoryKey);
}
