import { parseDecimal, parseYear, splitGenres, type Metadata } from "./metadata";
import {
  convertToParagraphs,
  getChildren,
  getChildText,
  getChildTexts,
  getDescendants,
  parseXml,
} from "./xml";

export async function parseComicInfo(text: string): Promise<Metadata> {
  const [root] = getDescendants(await parseXml(text), "comicinfo");
  const volume = getChildText(root, "volume");
  return {
    title: getChildText(root, "title"),
    seriesTitle: getChildText(root, "series"),
    issueNumber: parseDecimal(getChildText(root, "number")),
    // American comics put the year in which the series began in Volume.
    volumeNumber: parseYear(volume) ? undefined : parseDecimal(volume),
    year: parseYear(getChildText(root, "year")),
    overview: await convertToParagraphs(getChildren(root, "summary")[0]),
    author: getChildText(root, "writer"),
    genres: splitGenres(getChildTexts(root, "genre")),
    readingDirection: getChildText(root, "manga")?.toLowerCase() === "yesandrighttoleft" ? "rtl" : undefined,
  };
}
