import { normalizeSearchText } from "@mantel/contract/text";
import { collapseWhitespace } from "../../formats/metadata";
import {
  cleanVideoName,
  getStem,
  parseVideoName,
  removeEditionWords,
  splitDiscNumber,
  splitReleaseDetails,
  trimSeparators,
  YEAR,
  type TitleAndYear,
} from "./names";
import { groupParts, type VersionName } from "./parts";

const GENERIC_NAME_PATTERN =
  /^(movie|film|video|main|feature|title|(cd|dis[ck]|part))?[\s_t]*\d{0,2}$|^0{3}\d\d$/i;
const BRACKETED_YEAR_PATTERN = new RegExp(String.raw`[([]${YEAR}[)\]]`);
const EDITION_TAG_PATTERN = /\{edition-([^}]+)\}/i;
const NUMBERED_SECTION_PATTERN =
  /\b(?:cd|dis[ck]|part|pt|teil|vol(?:ume)?|chapter|ep(?:isode)?|act|day|night|side|tape)[\s._-]*(?:\d+|[a-d]|[ivx]+|one|two|three)\b|\b\d\d?\s?of\s?\d\d?\b/i;
/** All of a label such as "- 02", "(2)" or "-b", or the start of "- 02 - Speeches". */
const BARE_SECTION_PATTERN = /^[\s-]*(?:\d\d?|\(\d\d?\))(?=\s*$| - )|^-[a-d]$/;

export interface MovieName {
  title: string;
  year?: number;
  versionLabel?: string;
  /** Text after the title that may name another work, as in "Holiday 2019 Beach" or "Concert (2019) - Day 2". */
  doubtfulText?: string;
}

/** A label with a running number names a section of a work, and not a version of the whole. */
function findNumberedSection(label: string | undefined): string | undefined {
  const section = NUMBERED_SECTION_PATTERN.exec(label ?? "") ?? BARE_SECTION_PATTERN.exec(label ?? "");
  return section ? trimSeparators(section[0]) : undefined;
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
  const words =
    bracketedText?.[0] ?? (details ? removeEditionWords(text).replace(/\b[A-Z]{2,}\b/g, " ") : text);
  return removeEditionWords(words.replace(/[[\]()]/g, " ")) || undefined;
}

function createVersionLabel(stem: string, suffix: string): string | undefined {
  const edition = EDITION_TAG_PATTERN.exec(stem)?.[1];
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

/** The number of the disc directory that holds a part of `title`, as "Title (1985)/Disc 2" and "Title (1985) CD2" do. */
export function findOwnDiscNumber(title: string, directories: string[]): number | undefined {
  const disc = splitDiscNumber(directories.at(-1) ?? "");
  if (disc.discNumber === undefined) return undefined;
  const owner = parseVideoName(disc.title || (directories.at(-2) ?? ""));
  return normalizeSearchText(owner.title) === normalizeSearchText(title) ? disc.discNumber : undefined;
}

/**
 * True if the labels of `fileNames`, which have one title and year, name different works, as "Ceremony" and "Reception"
 * do: none is absent or describes an edition. In a movie's own directory, any label is that of a version.
 */
export function areLabelsOfWorks(fileNames: string[], directoryName = ""): boolean {
  if (isMovieDirectory(directoryName, parseVideoName(directoryName))) return false;
  return fileNames.map(getStem).every((stem) => {
    const label = createVersionLabel(stem, parseVideoName(stem).suffix);
    return (
      label && !EDITION_TAG_PATTERN.test(stem) && removeEditionWords(splitReleaseDetails(label)[0]) === label
    );
  });
}

/** "Dune Part 1" and "Dune Part 2" are two movies, unless a year or a movie's own directory precedes the marker. */
export function groupMovieParts(names: string[], directoryName: string | undefined): VersionName[] {
  const directory = parseVideoName(directoryName ?? "");
  const isInOwnDirectory = (prefix: string): boolean =>
    isMovieDirectory(directoryName ?? "", directory) &&
    ["", normalizeSearchText(directory.title)].includes(normalizeSearchText(prefix));
  const versions = groupParts(names, ({ prefix, mayBeTitle }) => {
    if (prefix === "" && directoryName === undefined) return false;
    return !mayBeTitle || isInOwnDirectory(prefix) || parseVideoName(prefix).year !== undefined;
  });
  // "Film (2001)/cd1.avi" has no name of its own.
  return versions.map((version) =>
    getStem(version.fileName) === "" ? { ...version, fileName: directoryName + version.fileName } : version,
  );
}
