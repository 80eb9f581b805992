import { collapseWhitespace } from "../../formats/metadata";
import { createProviderIds, PROVIDER_NAMES, type ProviderIds } from "../../formats/provider-ids";

export const YEAR = String.raw`(?:18|19|20)\d\d`;

const PROVIDER_TAG_PATTERN = new RegExp(
  String.raw`[[{](${PROVIDER_NAMES.join("|")}|edition)(?:id)?[-=]([^\]}]*)[\]}]`,
  "gi",
);
/** Words that tell versions of one video apart, but that a title may have too. */
const EDITION_WORD_PATTERN = new RegExp(
  String.raw`\b(?:sd|f?hd|3d|h?sbs|dvd|vhs|web|imax|proper|repack|internal|extended|remastered|restored|uncut|theatrical|original|final|special|dubbed|subbed|cut|edition|version|copy|v\d` +
    String.raw`|criterion|ultimate|(?:collector|director)'?s|\d+th anniversary|(?:german|french|italian|spanish) dl|(?:e?ac3|aac|dts)(?: ?[257][ .][01])?)\b`,
  "gi",
);
const BRACKETED_YEAR_PATTERN = new RegExp(String.raw`^(.+?)\s*[([](${YEAR})(?:[-–]\d{0,4})?[)\]](.*)$`, "s");
const BARE_YEAR_PATTERN = new RegExp(String.raw`(?<=\S[\s.])(${YEAR})(?=[\s.]|$)`, "g");
/** Words that describe a release. Ordinary words, such as "web" or "proper", count only beside another. */
const RELEASE_PATTERN = new RegExp(
  String.raw`(?:^|[\s.[(-])(?:(?:proper|repack|internal|limited|multi|extended|remastered|uncut|(?:amzn|nf|dsnp|hmax|atvp))[\s.])*` +
    String.raw`(?:\d{3,4}[pi]|[48]k|uhd|blu-?ray|b[dr]rip|dvd(?:rip|scr)|web-?(?:dl|rip)|web[\s.][hx][\s.]?26[45]|hd(?:tv|rip)|sdtv|remux|[hx][\s.]?26[45]|hevc|xvid|divx|10bit|hdr(?:10)?` +
    String.raw`|director'?s[\s.]cut|(?:extended|theatrical|special)[\s.](?:cut|edition)|unrated)(?![\p{L}\p{N}])`,
  "iu",
);
const DISC_PATTERN = /(?:^|[\s._([-])(?:cd|dis[ck])[\s._-]*(\d{1,3})(?:\s*(?:of|\/)\s*\d+)?[)\]]?$/i;

export function getExtension(fileName: string): string {
  const index = fileName.lastIndexOf(".");
  return index < 0 ? "" : fileName.slice(index + 1).toLowerCase();
}

/** The last segment of `path`, without its extension. */
export function getStem(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1).replace(/\.[^.]*$/, "");
}

export function trimSeparators(text: string): string {
  return collapseWhitespace(text).replace(/^[-–—_.,: ]+(?<!^\.\.\.)|[-–—_,: ]+$/g, "");
}

/** Composes Unicode, and turns the underscores of a name without spaces into spaces. */
export function cleanName(name: string): string {
  return collapseWhitespace((name.includes(" ") ? name : name.replaceAll("_", " ")).normalize());
}

/** Also drops provider IDs, and turns the dots of a release name into spaces, except in "S.W.A.T.". */
export function cleanVideoName(name: string): string {
  const untagged = name.replace(PROVIDER_TAG_PATTERN, "").trim();
  if (untagged.includes(" ")) return cleanName(untagged);
  return cleanName(untagged).replace(/(?<![\p{L}\p{N}])(?:\p{Lu}\.){2,}|\./gu, (dots) =>
    dots === "." ? " " : `${dots} `,
  );
}

/** Reads "[imdbid-tt1]" and "{tmdb-1}". */
export function parseProviderIds(name: string): ProviderIds {
  return createProviderIds(
    [...name.matchAll(PROVIDER_TAG_PATTERN)].map(([, provider, id]) => [provider, id]),
  );
}

export function removeEditionWords(text: string): string {
  return trimSeparators(text.replace(EDITION_WORD_PATTERN, " "));
}

/** Splits a name before the first word that describes the release. */
export function splitReleaseDetails(name: string): [title: string, details: string] {
  const index = name.search(RELEASE_PATTERN);
  return index < 0 ? [name, ""] : [name.slice(0, index), name.slice(index)];
}

export function removeBracketedText(name: string): string {
  return trimSeparators(name.replace(/\([^()]*\)|\[[^[\]]*\]|\{[^{}]*\}/g, " "));
}

export interface TitleAndYear {
  title: string;
  year?: number;
  /** What follows the title and the year. */
  suffix: string;
}

export function parseBracketedYear(name: string): TitleAndYear {
  const [, title, year, suffix = ""] = BRACKETED_YEAR_PATTERN.exec(name) ?? [];
  return title
    ? { title: trimSeparators(title) || title, year: Number(year), suffix }
    : { title: name, suffix: "" };
}

/** Reads "Title (2019) - 1080p" and "Title.2019.1080p". A number past next year belongs to the title. */
export function parseVideoName(rawName: string): TitleAndYear {
  const name = cleanVideoName(rawName).replace(/^\[[^\]]*\]\s*(?=[^\s([])/, "");
  const bracketed = parseBracketedYear(name);
  if (bracketed.year) return bracketed;

  const title = splitReleaseDetails(name)[0] || name;
  const latestYear = new Date().getFullYear() + 1;
  const year = [...title.matchAll(BARE_YEAR_PATTERN)].findLast((match) => Number(match[0]) <= latestYear);
  if (!year)
    return {
      title: trimSeparators(title.replace(/\[[^\]]*\]?\s*$/, "")) || name,
      suffix: name.slice(title.length),
    };
  return {
    title: trimSeparators(title.slice(0, year.index)) || name,
    year: Number(year[0]),
    suffix: name.slice(year.index + 4),
  };
}

/** Splits "Album (Disc 2)" or "CD2". */
export function splitDiscNumber(name: string): { title: string; discNumber?: number } {
  const match = DISC_PATTERN.exec(name);
  return match
    ? { title: trimSeparators(name.slice(0, match.index)), discNumber: Number(match[1]) }
    : { title: name };
}

/** The number of a directory such as "CD1", "Disc 2 - Live" or "Title (Disc 2)". */
export function parseDiscDirectory(name: string): number | undefined {
  const leadingNumber = /^(?:cd|dis[ck])[\s._-]*(\d{1,3})(?!\d)/i.exec(name)?.[1];
  return leadingNumber ? Number(leadingNumber) : splitDiscNumber(name).discNumber;
}
