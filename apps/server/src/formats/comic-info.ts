import { parseDecimal, parseYear, splitGenres, type Metadata } from "./metadata";
import {
  convertToParagraphs,
  getChildren,
  getChildText,
  getChildTexts,
  getDescendants,
  parseXml,
} from "./xml";

export function parseComicInfo(text: string): Metadata {
  const [root] = getDescendants(parseXml(text), "comicinfo");
  const volume = getChildText(root, "volume");
  return {
    title: getChildText(root, "title"),
    seriesTitle: getChildText(root, "series"),
    issueNumber: parseDecimal(getChildText(root, "number")),
    // American comics put the year in which the series began in Volume.
    runYear: parseYear(volume),
    volumeNumber: parseYear(volume) ? undefined : parseDecimal(volume),
    year: parseYear(getChildText(root, "year")),
    overview: convertToParagraphs(getChildren(root, "summary")[0]),
    author: getChildText(root, "writer"),
    genres: splitGenres(getChildTexts(root, "genre")),
    readingDirection: getChildText(root, "manga")?.toLowerCase() === "yesandrighttoleft" ? "rtl" : undefined,
  };
}
