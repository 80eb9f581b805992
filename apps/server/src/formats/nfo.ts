import { parseDecimal, parseInteger, parseYear, splitGenres, type Metadata } from "./metadata";
import { createProviderIds, PROVIDER_NAMES, type ProviderIds } from "./provider-ids";
import {
  convertToParagraphs,
  getChildren,
  getChildText,
  getChildTexts,
  getDescendants,
  getText,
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

  const episodeNumber = parseDecimal(getChildText(root, "episode"));
  const lastEpisodeNumber = parseInteger(
    getChildText(root, "episodenumberend") ?? getChildText(roots.at(-1), "episode"),
  );
  return {
    ...metadata,
    seasonNumber: parseInteger(getChildText(root, "season")),
    episodeNumber,
    lastEpisodeNumber: lastEpisodeNumber === parseInteger(episodeNumber) ? undefined : lastEpisodeNumber,
  };
}

const PROVIDER_URL_PATTERNS = {
  imdb: /imdb\.com\/title\/(tt\d+)/i,
  tmdb: /themoviedb\.org\/(?:movie|tv)\/(\d+)/i,
};

function parseNfoProviderIds(text: string, rootName: NfoRootName): ProviderIds {
  if (!text.toLowerCase().includes(`<${rootName}`)) {
    return createProviderIds(
      Object.entries(PROVIDER_URL_PATTERNS).map(([provider, pattern]) => [provider, pattern.exec(text)?.[1]]),
    );
  }
  const [root] = getDescendants(parseXml(text), rootName);
  type Entry = [provider?: string, id?: string];
  return createProviderIds([
    ...getChildren(root, "uniqueid").map((element): Entry => [
      element.attributes.get("type"),
      getText(element),
    ]),
    ...PROVIDER_NAMES.map((provider): Entry => [
      provider,
      getChildText(root, `${provider}id`) ?? getChildText(root, `${provider}_id`),
    ]),
    // Any provider's ID may be in `<id>`, and only IMDb's shows whose it is.
    ["imdb", getChildTexts(root, "id").find((id) => id.startsWith("tt"))],
  ]);
}

export interface Nfo {
  metadata: Metadata;
  providerIds: ProviderIds;
}

/** As `parseNfo`, with the provider IDs, which an NFO of only a URL has too. */
export function parseNfoWithIds(text: string, rootName: "movie" | "tvshow"): Nfo {
  return { metadata: parseNfo(text, rootName), providerIds: parseNfoProviderIds(text, rootName) };
}
