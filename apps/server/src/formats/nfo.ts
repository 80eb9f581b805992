import { parseInteger, parseYear, splitGenres, type Metadata } from "./metadata";
import {
  convertToParagraphs,
  getChildren,
  getChildText,
  getChildTexts,
  getDescendants,
  parseXml,
} from "./xml";

export type NfoRootName = "movie" | "tvshow" | "season" | "episodedetails" | "album" | "artist";

const OVERVIEW_ELEMENTS = ["plot", "outline", "review", "biography"];
const DATE_ELEMENTS = ["year", "premiered", "aired", "releasedate"];

/** Reads a Kodi or Jellyfin NFO. One that holds only a URL or release notes gives no fields. */
export function parseNfo(text: string, rootName: NfoRootName): Metadata {
  if (!text.toLowerCase().includes(`<${rootName}`)) return {};
  // A file of several episodes has one root element for each.
  const roots = getDescendants(parseXml(text), rootName);
  const [root] = roots;
  const overviewName = OVERVIEW_ELEMENTS.find((name) => getChildText(root, name));
  const metadata: Metadata = {
    title: getChildText(root, "title"),
    year: DATE_ELEMENTS.map((name) => parseYear(getChildText(root, name))).find(Boolean),
    overview: overviewName && convertToParagraphs(getChildren(root, overviewName)[0]),
    genres: splitGenres(getChildTexts(root, "genre")),
  };
  if (rootName !== "episodedetails") return metadata;

  const episodeNumber = parseInteger(getChildText(root, "episode"));
  const lastEpisodeNumber = parseInteger(
    getChildText(root, "episodenumberend") ?? getChildText(roots.at(-1), "episode"),
  );
  return {
    ...metadata,
    seasonNumber: parseInteger(getChildText(root, "season")),
    episodeNumber,
    lastEpisodeNumber: lastEpisodeNumber === episodeNumber ? undefined : lastEpisodeNumber,
  };
}
