import { normalizeSearchText } from "@mantel/contract/text";
import { parseInteger } from "../../formats/metadata";
import {
  cleanVideoName,
  getStem,
  parseBracketedYear,
  parseVideoName,
  splitReleaseDetails,
  trimSeparators,
  YEAR,
} from "./names";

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
/** In order of reliability. */
const EPISODE_PATTERNS = [
  String.raw`(?<![a-z\d])s(?<season>\d{1,4})[\s._x-]{0,3}ep?\s?(?<episode>\d{1,4})${RANGE}`,
  String.raw`${WORD_START}(?<season>\d{1,2}|${YEAR}(?=x\d\d(?!\d)))x(?<episode>\d{2,3})(?!\d)${RANGE}`,
  String.raw`${WORD_START}(?:${SEASON_WORD})\s*(?<season>\d{1,4})[\s,-]*(?:episode|folge|ep)\s*(?<episode>\d{1,4})`,
  String.raw`${WORD_START}(?<date>${YEAR}[\s.-](?:0[1-9]|1[0-2])[\s.-][0-3]\d)(?!\d)`,
  String.raw`${WORD_START}(?:[eé]pisod(?:e|io)|folge|cap[ií]tulo|серия|ep?)\.?\s?(?<episode>\d{1,4})(?!\d)${RANGE}`,
  String.raw`第(?<episode>\d{1,4})[話话集]`,
  String.raw`^(?<episode>0\d{1,2})(?:-(?<last>\d{1,3}))?(?![\p{L}\p{N}])`,
  String.raw`(?:\ss(?<season>\d{1,2}))?\s-\s(?<episode>\d{1,3}|[01][0-8]\d\d)(?:-(?<last>\d{1,4}))?(?:v\d)?(?=\s*(?:$|[-[(]))`,
  String.raw`^(?<episode>\d{1,3})(?:-(?<last>\d{1,3}))?(?![\p{L}\p{N}])`,
  String.raw`(?:\s|\bpart\s?)(?<episode>\d{1,3})(?:v\d)?(?=\s*(?:$|[-[(]|\d{3,4}p|hdtv))`,
].map((pattern) => new RegExp(pattern, "iu"));
const MAXIMUM_RANGE_LENGTH = 20;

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
}

export function parseSeasonDirectory(name: string): number | undefined {
  if (/^specials?$/i.test(name)) return 0;
  const match = SEASON_DIRECTORY_PATTERN.exec(cleanVideoName(name));
  return parseInteger(match?.[1] ?? match?.[2] ?? match?.[3]);
}

/** A bare year, as in "Space 1999", stays in the title. */
function parseSeriesName(name: string): { title: string; year?: number } {
  const cleaned = cleanVideoName(name).replace(/^\[[^\]]*\]\s*(?=\S)/, "");
  const title = splitReleaseDetails(cleaned.replace(SEASON_SUFFIX_PATTERN, ""))[0];
  return parseBracketedYear(trimSeparators(title));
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
export function parseEpisodeName(fileName: string, directories: string[], rootName: string): EpisodeName {
  const name = cleanVideoName(getStem(fileName));
  // An obfuscated file takes its numbers from its release directory.
  const match = findEpisodeMatch(name) ?? EPISODE_PATTERNS[0]?.exec(cleanVideoName(directories.at(-1) ?? ""));
  const prefix = match ? match.input.slice(0, match.index) : name;
  const seriesDirectoryIndex = findSeriesDirectoryIndex(directories, prefix);
  const series = parseSeriesName(directories[seriesDirectoryIndex] ?? prefix);
  const directorySeason = findDirectorySeason(directories, seriesDirectoryIndex);

  const groups: Partial<Record<string, string>> = match?.groups ?? {};
  const airDate = groups.date?.replace(/\D/g, "-");
  let episodeNumber = parseInteger(groups.episode);
  // "Season 3/305.mkv" is episode 5.
  if (
    !groups.season &&
    episodeNumber &&
    episodeNumber > 100 &&
    Math.trunc(episodeNumber / 100) === directorySeason
  ) {
    episodeNumber %= 100;
  }
  const rangeLength = Number(groups.last) - Number(groups.episode);
  return {
    seriesTitle: series.title || parseSeriesName(rootName).title || rootName,
    seriesYear: series.year,
    seriesDirectoryIndex,
    seasonNumber: parseInteger(groups.season) ?? directorySeason ?? parseInteger(airDate) ?? 1,
    episodeNumber,
    lastEpisodeNumber:
      rangeLength > 0 && rangeLength <= MAXIMUM_RANGE_LENGTH ? (episodeNumber ?? 0) + rangeLength : undefined,
    airDate,
    title: parseEpisodeTitle(match ? match.input.slice(match.index + match[0].length) : name),
  };
}
