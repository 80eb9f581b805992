import { parseInteger, type Metadata } from "../../formats/metadata";
import {
  cleanName,
  getStem,
  parseBracketedYear,
  parseDiscDirectory,
  splitDiscNumber,
  trimSeparators,
  YEAR,
} from "./names";

const TRACK_PATTERNS = [
  /^(?<disc>\d{1,2})[-.](?<track>\d{2,3})(?:[\s._-]+(?<title>.*))?$/s,
  /^(?:track\s*)?(?<track>\d{1,3})(?:(?:\s*[-–._)]\s*|\s+)(?<title>.*))?$/is,
  /\s-\s(?:(?<disc>\d{1,2})-)?(?<track>\d{2,3})(?:\s-\s|\.?\s)(?<title>.+)$/s,
];
const LEADING_YEAR_PATTERN = new RegExp(
  String.raw`^(?:[([](${YEAR})[)\]]\s*-?|(${YEAR})\s*[-–.]\s)\s*(.+)$`,
  "s",
);

/** `path` is a file name, possibly below a disc directory. */
export function parseTrackName(path: string): Metadata & { title: string } {
  const name = cleanName(getStem(path));
  const groups = TRACK_PATTERNS.map((pattern) => pattern.exec(name)).find(Boolean)?.groups;
  const directoryDisc = path.includes("/") ? parseDiscDirectory(path.slice(0, path.indexOf("/"))) : undefined;
  return {
    title: trimSeparators(groups?.title ?? "") || name,
    discNumber: directoryDisc ?? parseInteger(groups?.disc),
    trackNumber: parseInteger(groups?.track),
  };
}

/** Reads "Title (2012)", "2012 - Title" and "(2012) Title". */
export function parseDatedTitle(name: string): { title: string; year?: number } {
  const [, bracketedYear, bareYear, title] = LEADING_YEAR_PATTERN.exec(name) ?? [];
  return title ? { title, year: Number(bracketedYear ?? bareYear) } : parseBracketedYear(name);
}

export interface AlbumName {
  title?: string;
  artist?: string;
  year?: number;
  discNumber?: number;
}

/** Reads "Artist/Album (2012)" and "Artist - Album". */
export function parseAlbumName(directories: string[]): AlbumName {
  const [albumDirectory, artistDirectory] = directories.slice(-2).reverse().map(cleanName);
  if (albumDirectory === undefined) return {};
  const { title: name, discNumber } = splitDiscNumber(
    albumDirectory.replace(/\s*\[(?!\d{4}\])[^\]]*\]$/, ""),
  );
  const [prefix, ...rest] = name.split(" - ");
  const startsWithArtist =
    rest.length > 0 && (artistDirectory ? prefix === artistDirectory : !/^\d{4}$/.test(prefix ?? ""));
  const { title, year } = parseDatedTitle(startsWithArtist ? rest.join(" - ") : name);
  return {
    title: title || albumDirectory,
    year,
    discNumber,
    artist: startsWithArtist ? prefix : artistDirectory,
  };
}
