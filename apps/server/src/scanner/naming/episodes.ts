import { normalizeSearchText } from "@mantel/contract/text";
import { parseDecimal, parseInteger } from "../../formats/metadata";
import {
  cleanVideoName,
  getStem,
  parseBracketedYear,
  parseVideoName,
  removeBracketedText,
  splitReleaseDetails,
  trimSeparators,
  YEAR,
} from "./names";
import { groupParts, type VersionName } from "./parts";

const SEASON_WORD =
  "season|series|staffel|saison|temporada|stagione|seizoen|säsong|sæson|sesong|sezon|kausi|сезон|시즌|シーズン";
const SEASON_DIRECTORY_PATTERN = new RegExp(
  String.raw`^(?:(?:${SEASON_WORD}|s)\s*-?(\d{1,4})(?![\de])|第?(\d{1,2})(?:季|期|\.?\s*(?:st|nd|rd|th)?\s*(?:${SEASON_WORD}))|(\d{1,2})$)`,
  "iu",
);
const SEASON_SUFFIX_PATTERN = new RegExp(
  String.raw`[\s([-]+(?:(?:${SEASON_WORD})\s*|s(?=\d\d))(\d{1,4})(?:e\d+)?(?!\w).*$`,
  "iu",
);

const WORD_START = String.raw`(?<![\p{L}\p{N}])`;
/** A range continues without spaces ("E02-E03", "E02-03") or with its letter ("E02 - E03"); "E01 1-23-45" doesn't. */
const RANGE = String.raw`(?:(?:\s?-?\s?(?:s\d{1,4})?e|-(?:\d{1,2})?x|x|-(?=\d{1,3}(?![\p{L}\p{N}]|-\d+-)))(?<last>\d{1,4})(?!\d))*`;
/** "10.5" is a recap or a special between two episodes; "10.5.1" and "10.720p" are not. */
const FRACTION = String.raw`(?:\.\d(?![\p{L}\p{N}]|\.\d\b))?`;
/** In order of reliability. */
const EPISODE_PATTERNS = [
  String.raw`(?<![a-z\d])s(?<season>\d{1,4})[\s._x-]{0,3}ep?\s?(?<episode>\d{1,4}${FRACTION})${RANGE}`,
  String.raw`${WORD_START}(?<season>\d{1,2}|${YEAR}(?=x\d\d(?!\d)))x(?<episode>\d{2,3}${FRACTION})(?!\d)${RANGE}`,
  String.raw`${WORD_START}(?:${SEASON_WORD})\s*(?<season>\d{1,4})[\s,-]*(?:episode|folge|ep)\s*(?<episode>\d{1,4}${FRACTION})`,
  String.raw`${WORD_START}(?<date>${YEAR}[\s.-](?:0[1-9]|1[0-2])[\s.-][0-3]\d)(?!\d)`,
  String.raw`${WORD_START}(?:[eé]pisod(?:e|io)|folge|cap[ií]tulo|серия|ep?)\.?\s?(?<episode>\d{1,4}${FRACTION})(?!\d)${RANGE}`,
  String.raw`第(?<episode>\d{1,4}${FRACTION})[話话集]`,
  String.raw`(?<![\p{L}\p{N}[(])(?<date>${YEAR}(?:0[1-9]|1[0-2])(?:0[1-9]|[12]\d|3[01]))(?=(?:\d{4}|\d{6})?(?!\d))`,
  String.raw`^(?<episode>0\d{1,2}${FRACTION})(?:-(?<last>\d{1,3}))?(?![\p{L}\p{N}])`,
  String.raw`(?:\ss(?<season>\d{1,2}))?\s-\s(?<episode>(?:\d{1,3}|(?:0\d|1[0-8])\d\d)${FRACTION})(?:-(?<last>\d{1,4}))?(?:v\d)?(?:\send)?(?=\s*(?:$|[-[(]))`,
  String.raw`^(?<episode>\d{1,3}${FRACTION})(?:-(?<last>\d{1,3}))?(?![\p{L}\p{N}])`,
  String.raw`(?:\s|\bpart\s?)(?<episode>\d{1,3}${FRACTION})(?:v\d)?(?=\s*(?:$|[-[(]|\d{3,4}p|hdtv))`,
].map((pattern) => new RegExp(pattern, "iu"));
const MAXIMUM_RANGE_LENGTH = 20;
const CHECKSUM_PATTERN = /[[(][\da-f]{8}[\])]/gi;
/** As yt-dlp writes it. "[WEBDL-1080p]" and "[S01E01-E102]" have its length too. */
const VIDEO_ID_PATTERN = /\[(?!s\d+e\d|episode|[^\]]*\d{3}[pi])([\w-]{11})\]/i;
const FIRST_SERIES_YEAR = 1930;

export interface EpisodeName {
  seriesTitle: string;
  seriesYear?: number;
  /** Index of the series' directory in the path; -1 for a file that has none. */
  seriesDirectoryIndex: number;
  seasonNumber: number;
  episodeNumber?: number;
  lastEpisodeNumber?: number;
  /** As YYYY-MM-DD. */
  airDate?: string;
  title?: string;
  /** What precedes the number, without brackets. Usually the series' title. */
  prefix: string;
  /** True if the file's name states the season, as "S01E02" does. */
  hasOwnSeason: boolean;
  /** True if `episodeNumber` is the rest of a number that starts with the season, as in "Season 3/305.mkv". */
  isSeasonPrefixed: boolean;
  /** For a number without `hasOwnSeason`, the directories that count their episodes apart, such as "OVA" or "Disc 2". */
  sections: string[];
  /** Of a download from a video site, whose titles may repeat. */
  videoId?: string;
}

export function parseSeasonDirectory(name: string): number | undefined {
  if (/^specials?$/i.test(name)) return 0;
  const match = SEASON_DIRECTORY_PATTERN.exec(cleanVideoName(name));
  return parseInteger(match?.[1] ?? match?.[2] ?? match?.[3]);
}

function isReleaseName(name: string): boolean {
  return /^[^\s.]+(\.[^\s.]+)+$/.test(name) || splitReleaseDetails(name)[1] !== "";
}

/** A bare year stays in the title, as in "Space 1999", except in a release name such as "Bluey.2018.S01.1080p". */
function parseSeriesName(name: string, isRelease = isReleaseName(name)): { title: string; year?: number } {
  const cleaned = cleanVideoName(name).replace(/^\[[^\]]*\]\s*(?=\S)/, "");
  const title = splitReleaseDetails(cleaned.replace(SEASON_SUFFIX_PATTERN, ""))[0];
  const series = parseBracketedYear(trimSeparators(title));
  if (series.year || !isRelease) return series;
  const release = parseVideoName(series.title);
  return (release.year ?? 0) >= FIRST_SERIES_YEAR && release.suffix === "" ? release : series;
}

function findSeriesDirectoryIndex(directories: string[], filePrefix: string): number {
  const seasonIndex = directories.findIndex(
    (name, index) => index > 0 && parseSeasonDirectory(name) !== undefined,
  );
  if (seasonIndex > 0) return seasonIndex - 1;
  const prefix = normalizeSearchText(parseVideoName(filePrefix).title);
  const namedIndex = directories.findIndex(
    (name) => normalizeSearchText(parseSeriesName(name).title) === prefix,
  );
  if (namedIndex >= 0) return namedIndex;
  // The root itself is a series when it holds season directories; "24" is a title.
  const [first] = directories;
  return first === undefined || (/\D/.test(first) && parseSeasonDirectory(first) !== undefined) ? -1 : 0;
}

function findDirectorySeason(directories: string[], seriesDirectoryIndex: number): number | undefined {
  const seasons = directories.map((name, index) => {
    const ownSeason = index > seriesDirectoryIndex ? parseSeasonDirectory(name) : undefined;
    return ownSeason ?? parseInteger(SEASON_SUFFIX_PATTERN.exec(cleanVideoName(name))?.[1]);
  });
  return seasons.findLast((season) => season !== undefined);
}

function listSections(directories: string[], seriesDirectoryIndex: number, seriesTitle: string): string[] {
  return directories
    .slice(seriesDirectoryIndex + 1)
    .filter((name) => parseSeasonDirectory(name) === undefined)
    .map((name) => normalizeSearchText(removeBracketedText(parseSeriesName(name).title)))
    .filter((name) => name !== "" && name !== normalizeSearchText(seriesTitle));
}

/** Drops checksums and video IDs, whose "E7" is no episode. */
function cleanEpisodeName(stem: string): string {
  const name = cleanVideoName(stem.replace(CHECKSUM_PATTERN, "[]").replace(VIDEO_ID_PATTERN, "[]"));
  // The dots of "Show.S01E10.5.1080p" became spaces. In "Show.S01E10.5.Days", the 5 may start the title.
  const [title, details] = splitReleaseDetails(name);
  const restoreDot = (digits: string): string =>
    stem.includes(digits.replace(" ", ".")) ? digits.replace(" ", ".") : digits;
  return title.replace(/\d \d(?=\s?(?:$|\[))/, restoreDot) + details;
}

function findEpisodeMatch(name: string): RegExpExecArray | undefined {
  for (const pattern of EPISODE_PATTERNS) {
    const match = pattern.exec(name);
    if (match) return match;
  }
  return undefined;
}

function parseEpisodeTitle(suffix: string): string | undefined {
  return trimSeparators(splitReleaseDetails(suffix.replace(/\[[^\]]*\]/g, " "))[0]) || undefined;
}

/** `directories` are the path's segments below the root, whose own name is `rootName`. */
export function parseEpisodeName(
  fileName: string,
  directories: string[],
  rootName: string,
  hasAbsoluteNumbers = false,
): EpisodeName {
  const stem = getStem(fileName);
  const name = cleanEpisodeName(stem);
  // An obfuscated file takes its numbers from its release directory.
  const match = findEpisodeMatch(name) ?? EPISODE_PATTERNS[0]?.exec(cleanVideoName(directories.at(-1) ?? ""));
  const prefix = match ? match.input.slice(0, match.index) : name;
  const seriesDirectoryIndex = findSeriesDirectoryIndex(directories, prefix);
  const seriesDirectory = directories[seriesDirectoryIndex];
  const series =
    seriesDirectory === undefined
      ? parseSeriesName(prefix, isReleaseName(stem))
      : parseSeriesName(seriesDirectory);
  const directorySeason = findDirectorySeason(directories, seriesDirectoryIndex);

  const groups: Partial<Record<string, string>> = match?.groups ?? {};
  const airDate = groups.date?.replace(/^(\d{4})\D?(\d\d)\D?/, "$1-$2-");
  const hasOwnSeason = groups.season !== undefined;
  const number = parseDecimal(groups.episode);
  const seasonPrefix = (directorySeason ?? 0) * 100;
  const isSeasonPrefixed =
    !hasOwnSeason &&
    !hasAbsoluteNumbers &&
    // A name that starts with its release group, as in "[Group] Show - 101", always counts from the first episode.
    !name.startsWith("[") &&
    seasonPrefix > 0 &&
    number !== undefined &&
    number > seasonPrefix &&
    number < seasonPrefix + 100;
  const episodeNumber = isSeasonPrefixed ? Number((number - seasonPrefix).toFixed(1)) : number;
  const rangeLength = Number(groups.last) - Number(groups.episode);
  return {
    seriesTitle: series.title || parseSeriesName(rootName).title || rootName,
    seriesYear: series.year,
    seriesDirectoryIndex,
    seasonNumber: parseInteger(groups.season) ?? directorySeason ?? parseInteger(airDate) ?? 1,
    episodeNumber,
    lastEpisodeNumber:
      rangeLength > 0 && rangeLength <= MAXIMUM_RANGE_LENGTH
        ? Math.round((episodeNumber ?? 0) + rangeLength)
        : undefined,
    airDate,
    title: parseEpisodeTitle(match ? match.input.slice(match.index + match[0].length) : name),
    prefix: removeBracketedText(prefix),
    hasOwnSeason,
    isSeasonPrefixed,
    sections: hasOwnSeason || airDate ? [] : listSections(directories, seriesDirectoryIndex, series.title),
    videoId: VIDEO_ID_PATTERN.exec(stem)?.[1],
  };
}

/** A marker counts only after the episode's number, as "Show Part 2" is episode 2 and "Disc 2 - E01" is a whole one. */
export function groupEpisodeParts(names: string[]): VersionName[] {
  return groupParts(names, ({ prefix }) => {
    const name = cleanEpisodeName(prefix);
    // The last pattern would take the number in "Room 101 Part 2".
    return EPISODE_PATTERNS.slice(0, -1).some((pattern) => pattern.test(name));
  });
}
