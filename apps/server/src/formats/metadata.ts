import type { MetadataValues } from "@mantel/contract/metadata-fields";

/** What one source (a path, tags or a sidecar) says about a work. An unknown field is undefined. */
export interface Metadata extends Partial<MetadataValues> {
  artworkId?: string;
  artist?: string;
  author?: string;
  narrator?: string;
  albumTitle?: string;
  seriesTitle?: string;
  /** The year in which a comic's run began. The scanner makes it part of `seriesTitle`. */
  runYear?: number;
  seasonNumber?: number;
  episodeNumber?: number;
  lastEpisodeNumber?: number;
  discNumber?: number;
  trackNumber?: number;
  volumeNumber?: number;
  issueNumber?: number;
  readingDirection?: "ltr" | "rtl";
}

export interface ChapterEntry {
  title: string;
  depth?: number;
  startMs?: number;
  textLocator?: string;
}

const MAXIMUM_NUMBER = 1_000_000;

/** Negative numbers, which Kodi and ComicInfo.xml write for "unknown", give undefined. */
export function parseDecimal(value: string | number | null | undefined): number | undefined {
  const number = typeof value === "string" ? Number.parseFloat(value.replace(",", ".")) : (value ?? NaN);
  return number >= 0 && number <= MAXIMUM_NUMBER ? number : undefined;
}

export function parseInteger(value: string | number | null | undefined): number | undefined {
  const number = parseDecimal(value);
  return number === undefined ? undefined : Math.trunc(number);
}

/** Finds the year in a date of any order. calibre's "0101" for an unknown date gives undefined. */
export function parseYear(date: string | number | null | undefined): number | undefined {
  return parseInteger(/(?<!\d)(1\d{3}|2[01]\d\d)(?:\d{4})?(?!\d)/.exec(String(date))?.[1]);
}

export function splitGenres(values: string[]): string[] {
  const genres = values.flatMap((value) => value.split(/\s\/\s|[;|,]/)).map((genre) => genre.trim());
  return [...new Set(genres.filter(Boolean))];
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}
