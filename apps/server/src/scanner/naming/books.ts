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
const PERSON_NAME_PATTERN =
  /^\p{Lu}[\p{L}.'’-]*,?(?: (?:\p{Lu}[\p{L}.'’-]*|v[ao]n|de[lr]?|d[aiu]|l[ae])){1,3}$/u;
const CATEGORY_PATTERN =
  /\b(the|my|new|to|fiction|books?|ebooks?|library|manuals?|magazines?|papers?|stories|series|science|comics?)\b/i;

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
    people.find((directory) => PERSON_NAME_PATTERN.test(directory) && !CATEGORY_PATTERN.test(directory)) ??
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
