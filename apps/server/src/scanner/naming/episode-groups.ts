import { normalizeSearchText } from "@mantel/contract/text";
import { groupBy } from "../../utilities/group-by";
import type { EpisodeName } from "./episodes";
import { isExtraFile } from "./ignored";
import { getStem, removeEditionWords } from "./names";

// What the name of an episode means beside the other names in its directory.

const EXTRA_TITLE_PATTERN =
  /(?:^|\W)(?:trailer|sample|featurette|behindthescenes|deleted(?:scene)?|interview|scene|short|clip|other|extra)\d*$/i;

/**
 * True if "Season 1/101.mkv" is episode 101 and not episode 1: the directory also has a number, such as 99, 100 or
 * 245, that can't be its season followed by an episode.
 */
export function hasAbsoluteNumbers(names: EpisodeName[]): boolean {
  const seasonlessNames = names.filter((name) => !name.hasOwnSeason && name.episodeNumber !== undefined);
  return (
    seasonlessNames.some((name) => name.isSeasonPrefixed) &&
    seasonlessNames.some((name) => !name.isSeasonPrefixed)
  );
}

/**
 * True for a sample or a trailer. In "Show - S01E02 - The Sample", the word ends the episode's title, unless
 * `sameEpisodeNames` show that the episode has a file with another title.
 */
export function isEpisodeExtra(
  fileName: string,
  name: EpisodeName,
  sameEpisodeNames: EpisodeName[],
): boolean {
  if (!isExtraFile(getStem(fileName))) return false;
  // "The Interview" is another title than "The Interview-sample".
  const hasExtraTitle = ({ title = "" }: EpisodeName): boolean =>
    EXTRA_TITLE_PATTERN.test(title) && !name.title?.startsWith(`${title}-`);
  const isNumbered = name.episodeNumber !== undefined || name.airDate !== undefined;
  return !isNumbered || !sameEpisodeNames.every(hasExtraTitle);
}

function foldWords(text: string | undefined): string {
  return normalizeSearchText(removeEditionWords(text ?? "").replace(/ and /gi, " & "));
}

/** True if each of `texts` is the start of the longest, as when some names lack the title or shorten it. */
function areTextsCompatible(texts: string[]): boolean {
  const longest = texts.reduce((first, second) => (second.length > first.length ? second : first));
  return texts.every((text) => text === "" || `${longest} `.startsWith(`${text} `));
}

/**
 * Splits `videos` of one episode number whose names contradict each other, as "S01E01a" and "S01E01b" or "Show - 01"
 * and "Show OVA - 01" do. The keys are what tells the groups apart, or undefined if all are versions of one episode.
 */
export function splitDoubtfulVersions<Video extends { name: EpisodeName }>(
  videos: Video[],
): Map<string | undefined, [Video, ...Video[]]> {
  // With its season, a number identifies the episode whatever the series is called before it.
  const getPrefix = ({ name }: Video): string => (name.hasOwnSeason ? "" : foldWords(name.prefix));
  const getTitle = ({ name }: Video): string => foldWords(name.title);
  const areVersions =
    videos.length === 1 ||
    (new Set(videos.map(getPrefix).filter(Boolean)).size <= 1 && areTextsCompatible(videos.map(getTitle)));
  return groupBy(videos, (video) => (areVersions ? undefined : `${getPrefix(video)}/${getTitle(video)}`));
}
