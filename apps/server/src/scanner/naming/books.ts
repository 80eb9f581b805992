import { normalizeSearchText } from "@mantel/contract/text";
import { parseDecimal, type Metadata } from "../../formats/metadata";
import { cleanName, getStem, parseBracketedYear, removeBracketedText, trimSeparators, YEAR } from "./names";

const NUMBER = String.raw`(\d{1,4}(?:\.\d{1,2})?)(?!\d)`;
const VOLUME_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\p{N}])(?:vol(?:ume)?\.?\s*|v|tome\s*|band\s*|t(?=\d\d\b))${NUMBER}|第?\s*${NUMBER}\s*[巻卷권]`,
  "iu",
);
const BOOK_NUMBER_PATTERN = new RegExp(String.raw`(?<=\S\s+)(?:book\s+|#)${NUMBER}`, "i");
const ISSUE_PATTERN = new RegExp(
  String.raw`(?:#\s*|(?<![\p{L}\p{N}])(?:issue\s*|no\.\s*|ch(?:apter)?\.?\s*|c(?=\d\d)))${NUMBER}|第?\s*${NUMBER}\s*[話话화]`,
  "iu",
);
const BARE_ISSUE_PATTERN = new RegExp(
  String.raw`(?:^|\s)(?!${YEAR}(?!\d))${NUMBER}(?:\s+of\s+\d+)?(?=$|\s+[-–]\s)`,
  "i",
);
const BRACKETED_YEAR_PATTERN = new RegExp(String.raw`[([](?:[a-z]+,?\s)?(${YEAR})(?:-\d\d){0,2}[)\]]`, "gi");
const VOLUME_WORD = String.raw`(?:vol(?:ume)?\.?\s*|v)`;
const RUN_PATTERN = new RegExp(
  String.raw`^(.+?)(\s${VOLUME_WORD}\d{1,2})?(?:\s*[([]${VOLUME_WORD}?(${YEAR})(?:\s?[-–]\s?(?:${YEAR})?)?[)\]]|\s${VOLUME_WORD}(${YEAR})\b)(.*)$`,
  "is",
);
const PERSON_NAME_PATTERN =
  /^\p{Lu}[\p{L}.'’-]*,?(?: (?:\p{Lu}[\p{L}.'’-]*|v[ao]n|de[lr]?|d[aiu]|l[ae])){1,3}$/u;
const CATEGORY_PATTERN =
  /\b(the|my|new|to|fiction|books?|ebooks?|library|manuals?|magazines?|papers?|stories|series|science|comics?|audiobooks?|fantasy|sci-fi|thrillers?|mystery|romance|horror|crime|history|adult)\b/i;

/** True for a directory's name such as "Nora Halvard", and false for one such as "Science Fiction". */
export function isPersonName(name: string): boolean {
  return PERSON_NAME_PATTERN.test(name) && !CATEGORY_PATTERN.test(name);
}

function isSameName(first: string | undefined, second: string | undefined): boolean {
  return (
    first !== undefined && second !== undefined && normalizeSearchText(first) === normalizeSearchText(second)
  );
}

function getMatchedNumber(match: RegExpExecArray | null): number | undefined {
  return parseDecimal(match?.[1] ?? match?.[2]);
}

/** Reads "Author/Title (2013).epub", calibre's "Author/Title (12)/Title - Author.epub" and "Series - Volume 1.pdf". */
export function parseBookName(fileName: string, directories: string[]): Metadata & { title: string } {
  const { title: name, year, suffix } = parseBracketedYear(cleanName(getStem(fileName)));
  const directoryNames = directories.map(cleanName);
  const parts = (/^\s*-\s/.test(suffix) ? name + suffix : name).split(" - ");
  const volume = VOLUME_PATTERN.exec(name) ?? BOOK_NUMBER_PATTERN.exec(name);
  const seriesPrefix = volume ? trimSeparators(name.slice(0, volume.index).replace(/[([]$/, "")) : "";

  const people = directoryNames.filter(
    (directory) =>
      !isSameName(directory, seriesPrefix) && !isSameName(removeBracketedText(directory), parts[0]),
  );
  const author =
    directoryNames.find(
      (directory) =>
        parts.length > 1 && directory === directoryNames.at(-2) && isSameName(directory, parts.at(-1)),
    ) ??
    people.find(isPersonName) ??
    directoryNames.find(
      (directory) =>
        !volume && parts.length > 1 && isSameName(directory, parts[0]) && PERSON_NAME_PATTERN.test(directory),
    );
  const title = parts.filter((part) => !isSameName(part, author)).join(" - ") || name;
  return {
    title,
    year,
    author,
    volumeNumber: getMatchedNumber(volume),
    seriesTitle: volume ? seriesPrefix || directoryNames.at(-1) : undefined,
  };
}

/** Reads "Series Vol. 4 #27 - Title (2015) (Digital)", in which any part may be absent. */
export function parseComicName(fileName: string, directories: string[]): Metadata {
  const rawName = cleanName(getStem(fileName));
  const name = removeBracketedText(rawName) || rawName;
  const directory =
    directories.length > 0 ? removeBracketedText(cleanName(directories.at(-1) ?? "")) : undefined;
  const year = parseDecimal([...rawName.matchAll(BRACKETED_YEAR_PATTERN)].at(-1)?.[1]);

  const volume = VOLUME_PATTERN.exec(name);
  // Masked, so that the volume's number isn't taken for the issue, nor the number in "Patrol 3099/Patrol 3099".
  const maskedLength = volume
    ? volume.index + volume[0].length
    : directory && name.startsWith(directory)
      ? directory.length
      : 0;
  const issue =
    ISSUE_PATTERN.exec(name) ?? BARE_ISSUE_PATTERN.exec("x".repeat(maskedLength) + name.slice(maskedLength));
  const matches = [volume, issue].filter((match) => match !== null);
  if (matches.length === 0) return { title: name, year, seriesTitle: directory };

  const start = Math.min(...matches.map(({ index }) => index));
  const end = Math.max(...matches.map((match) => match.index + match[0].length));
  const volumeNumber = getMatchedNumber(volume);
  return {
    seriesTitle: trimSeparators(name.slice(0, start)) || directory,
    title: /^\s+[-–]\s/.test(name.slice(end)) ? trimSeparators(name.slice(end)) : undefined,
    // "v2016" is the year in which the series began.
    volumeNumber: volumeNumber !== undefined && volumeNumber < 1900 ? volumeNumber : undefined,
    issueNumber: getMatchedNumber(issue),
    year,
  };
}

/** The year in "Batman (2016)", "Batman Vol. 3 (2016)" or "Batman v2016", if `name` starts so for `seriesTitle`. */
function parseRunName(
  name: string,
  seriesTitle: string,
  allowsVolume: boolean,
): { year: number; suffix: string } | undefined {
  const [, title, volume, bracketedYear, volumeYear, suffix = ""] = RUN_PATTERN.exec(cleanName(name)) ?? [];
  if (!isSameName(title, seriesTitle) || (volume && !allowsVolume)) return undefined;
  return { year: Number(bracketedYear ?? volumeYear), suffix };
}

/**
 * The year in which a comic's run began: the one between its series and its number, or else that of the nearest
 * directory that names the series. A year after the number is the issue's own.
 */
export function parseRunYear(
  { seriesTitle = "", issueNumber }: Metadata,
  fileName: string,
  directories: string[],
): number | undefined {
  // Without issue numbers, "Vol. 2 (2013)" is a book of the series and its year.
  const allowsVolume = issueNumber !== undefined;
  const fileRun = parseRunName(getStem(fileName), seriesTitle, allowsVolume);
  if (fileRun && /\d/.test(removeBracketedText(fileRun.suffix))) return fileRun.year;
  const directoryRuns = directories.flatMap((directory, index) => [
    // "Batman/Volume 3 (2016)"
    parseRunName(`${directories[index - 1] ?? ""} ${directory}`, seriesTitle, allowsVolume),
    parseRunName(directory, seriesTitle, allowsVolume),
  ]);
  return directoryRuns.findLast(Boolean)?.year;
}
