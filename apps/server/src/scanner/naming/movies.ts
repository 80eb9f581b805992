import { normalizeSearchText } from "@mantel/contract/text";
import { collapseWhitespace } from "../../formats/metadata";
import {
  cleanVideoName,
  getStem,
  parseVideoName,
  removeEditionWords,
  splitReleaseDetails,
  trimSeparators,
  YEAR,
  type TitleAndYear,
} from "./names";
import { groupParts, type VersionName } from "./parts";

const GENERIC_NAME_PATTERN =
  /^(movie|film|video|main|feature|title|(cd|dis[ck]|part))?[\s_t]*\d{0,2}$|^0{3}\d\d$/i;
const BRACKETED_YEAR_PATTERN = new RegExp(String.raw`[([]${YEAR}[)\]]`);
const NUMBERED_SECTION_PATTERN =
  /\b(?:cd|dis[ck]|part|pt|teil|vol(?:ume)?|chapter|ep(?:isode)?|act|day|night|side|tape)[\s._-]*(?:\d+|[a-d]|[ivx]+|one|two|three)\b/i;

export interface MovieName {
  title: string;
  year?: number;
  versionLabel?: string;
  /** Text after the title that may name another work, as in "Holiday 2019 Beach" or "Concert (2019) - Day 2". */
  doubtfulText?: string;
}

/** A label with a running number names a section of a work, and not a version of the whole. */
function findNumberedSection(label: string | undefined): string | undefined {
  return NUMBERED_SECTION_PATTERN.exec(label ?? "")?.[0];
}

/** A label follows a year in brackets, and a release name has tags. Other text after a title is doubtful. */
function findDoubtfulText(stem: string, { year, suffix }: TitleAndYear): string | undefined {
  const [text, details] = splitReleaseDetails(suffix);
  if (BRACKETED_YEAR_PATTERN.test(stem)) return findNumberedSection(text);
  // "Planet.2006.02.Mountains.1080p"
  if (details && !stem.includes(" ")) return findNumberedSection(text) ?? /^\s*\d{1,3}\b/.exec(text)?.[0];
  // The title of "Holiday [Beach]" lacks the brackets.
  const bracketedText =
    year === undefined ? /\[[^\]]*\]\s*$/.exec(splitReleaseDetails(cleanVideoName(stem))[0]) : null;
  const words = bracketedText?.[0] ?? (details ? text.replace(/\b[A-Z]{2,}\b/g, " ") : text);
  return removeEditionWords(words.replace(/[[\]()]/g, " ")) || undefined;
}

function createVersionLabel(stem: string, suffix: string): string | undefined {
  const edition = /\{edition-([^}]+)\}/i.exec(stem)?.[1];
  if (edition) return edition.normalize().trim();
  // The tail of a release name lists codecs and a group, which the version's own fields say better.
  const label = /^\s*[-–[]/.test(suffix) ? suffix : splitReleaseDetails(suffix)[0];
  return trimSeparators(collapseWhitespace(label.replace(/[[\]]/g, " "))) || undefined;
}

function isMovieDirectory(directoryName: string, directory: TitleAndYear): boolean {
  return (
    BRACKETED_YEAR_PATTERN.test(directoryName) || (directory.year !== undefined && directory.suffix !== "")
  );
}

/** `videoCount` is the number of videos in the file's directory, which is undefined for the root. */
export function parseMovieName(
  fileName: string,
  directoryName: string | undefined,
  videoCount: number,
): MovieName {
  const stem = getStem(fileName);
  const file = parseVideoName(stem);
  const fileMovie = {
    title: file.title,
    year: file.year,
    versionLabel: createVersionLabel(stem, file.suffix),
    doubtfulText: findDoubtfulText(stem, file),
  };
  if (directoryName === undefined) return fileMovie;

  const directory = parseVideoName(directoryName);
  const directoryMovie = {
    ...fileMovie,
    title: directory.title,
    year: directory.year,
    doubtfulText: findNumberedSection(file.suffix),
  };
  const directoryTitle = normalizeSearchText(directory.title);
  if (videoCount === 1 && GENERIC_NAME_PATTERN.test(stem)) return directoryMovie;
  if (!isMovieDirectory(directoryName, directory)) return fileMovie;
  // In a movie's own directory, a file of that title is a version whatever else its name says.
  if (normalizeSearchText(file.title) === directoryTitle)
    fileMovie.doubtfulText = findNumberedSection(file.suffix);
  // "Wonder Woman 1984 (2020)/Wonder Woman 1984.mkv": the file's number is part of the title.
  if (normalizeSearchText(`${file.title} ${file.year ?? ""}`) === directoryTitle) return directoryMovie;
  if (file.year !== undefined) return fileMovie;
  if (videoCount === 1) return directoryMovie;

  const [title = "", ...labels] = file.title.split(" - ");
  if (normalizeSearchText(title) !== directoryTitle) return fileMovie;
  const versionLabel = labels.join(" - ");
  return { ...directoryMovie, versionLabel, doubtfulText: findNumberedSection(versionLabel) };
}

/** "Dune Part 1" and "Dune Part 2" are two movies, unless a year or a movie's own directory precedes the marker. */
export function groupMovieParts(names: string[], directoryName: string | undefined): VersionName[] {
  const isInMovieDirectory =
    directoryName !== undefined && isMovieDirectory(directoryName, parseVideoName(directoryName));
  const versions = groupParts(names, ({ prefix, mayBeTitle }) => {
    if (prefix === "" && directoryName === undefined) return false;
    return !mayBeTitle || isInMovieDirectory || parseVideoName(prefix).year !== undefined;
  });
  // "Film (2001)/cd1.avi" has no name of its own.
  return versions.map((version) =>
    getStem(version.fileName) === "" ? { ...version, fileName: directoryName + version.fileName } : version,
  );
}
