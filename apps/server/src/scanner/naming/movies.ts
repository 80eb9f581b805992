import { normalizeSearchText } from "@mantel/contract/text";
import { collapseWhitespace } from "../../formats/metadata";
import {
  getStem,
  parseVideoName,
  splitReleaseDetails,
  trimSeparators,
  YEAR,
  type TitleAndYear,
} from "./names";

const GENERIC_NAME_PATTERN =
  /^(movie|film|video|main|feature|title|(cd|dis[ck]|part))?[\s_t]*\d{0,2}$|^0{3}\d\d$/i;
const BRACKETED_YEAR_PATTERN = new RegExp(String.raw`[([]${YEAR}[)\]]`);

export interface MovieName {
  title: string;
  year?: number;
  versionLabel?: string;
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
  };
  if (directoryName === undefined) return fileMovie;

  const directory = parseVideoName(directoryName);
  const directoryMovie = { ...fileMovie, title: directory.title, year: directory.year };
  const directoryTitle = normalizeSearchText(directory.title);
  if (videoCount === 1 && GENERIC_NAME_PATTERN.test(stem)) return directoryMovie;
  if (!isMovieDirectory(directoryName, directory)) return fileMovie;
  // "Wonder Woman 1984 (2020)/Wonder Woman 1984.mkv": the file's number is part of the title.
  if (normalizeSearchText(`${file.title} ${file.year ?? ""}`) === directoryTitle) return directoryMovie;
  if (file.year !== undefined) return fileMovie;
  if (videoCount === 1) return directoryMovie;

  const [title = "", ...labels] = file.title.split(" - ");
  return normalizeSearchText(title) === directoryTitle
    ? { ...directoryMovie, versionLabel: labels.join(" - ") }
    : fileMovie;
}
