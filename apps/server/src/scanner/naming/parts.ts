import { groupBy, type NonEmptyArray } from "../../utilities/group-by";
import { getExtension, getStem, YEAR } from "./names";

const PART_PATTERN =
  /(?:^|[\s._-]+|(?=[([]))[([]?(?<word>cd|dis[ck]|dvd(?![59])|part|pt|(?=\d\d?[\s._]*of[\s._]*\d))(?<gap>[\s._-]*)(?<number>0?[1-9]|[1-9]\d)(?:[\s._]*of[\s._]*(?<count>\d{1,2}))?[)\]]?(?![\p{L}\p{N}])/giu;
const PART_DIRECTORY_PATTERN = /^cd[\s._-]*(0?[1-9])$/i;
const YEAR_PATTERN = new RegExp(String.raw`(?<!\d)${YEAR}(?![\dpx])`);

export interface PartName {
  /** What the name has before the marker. */
  prefix: string;
  /** The file name without the marker and without a directory. */
  baseName: string;
  partNumber: number;
  /** From "1 of 3". */
  partCount?: number;
  /** True for "cd1", which no complete video is called. */
  isCd: boolean;
  /** True for "Part 1" as a title has it, unlike "part1" or "Disc 1". */
  mayBeTitle: boolean;
}

/** One version of a video: a whole file, or its parts in order. */
export interface VersionName {
  /** Names the video. For parts, it is their common name, which no file need have. */
  fileName: string;
  /** Each `name` is relative to the directory. `partNumber` is undefined for a whole file. */
  files: NonEmptyArray<{ name: string; partNumber?: number }>;
  /** The number of parts that the names imply. */
  partCount: number;
}

export function isPartDirectory(name: string): boolean {
  return PART_DIRECTORY_PATTERN.test(name);
}

/** Reads "Film-cd1.avi", "Film.2001.part2.XviD.avi", "Film 1of2.avi" and "CD1/Film.avi". */
export function parsePartName(name: string): PartName | undefined {
  const stem = getStem(name);
  const extension = getExtension(name);
  const directoryNumber = PART_DIRECTORY_PATTERN.exec(name.split("/").at(-2) ?? "")?.[1];
  const match = [...stem.matchAll(PART_PATTERN)].at(-1);
  const { word = "", gap, number, count } = match?.groups ?? {};
  const suffix = match ? stem.slice(match.index + match[0].length) : "";
  const isCd = directoryNumber !== undefined || word.toLowerCase() === "cd";
  // "The Long War Part 2 (2011)" is a title.
  if (!isCd && (!match || YEAR_PATTERN.test(suffix))) return undefined;
  const prefix = stem.slice(0, match?.index);
  return {
    prefix,
    baseName: `${prefix}${suffix}.${extension}`,
    partNumber: Number(directoryNumber ?? number),
    partCount: count ? Number(count) : undefined,
    isCd,
    mayBeTitle: !isCd && /^p/i.test(word) && gap !== "",
  };
}

type NamedPart = PartName & { name: string };

function hasDistinctNumbers(parts: NamedPart[]): boolean {
  return new Set(parts.map(({ partNumber }) => partNumber)).size === parts.length;
}

function createVersionOfParts(parts: NonEmptyArray<NamedPart>): VersionName {
  parts.sort((first, second) => first.partNumber - second.partNumber);
  return {
    fileName: parts[0].baseName,
    files: parts,
    partCount: Math.max(2, ...parts.map(({ partNumber, partCount = 0 }) => Math.max(partNumber, partCount))),
  };
}

/**
 * Groups the videos of a directory into versions, in the order of `names`. Files are parts of one version if
 * `isPart` accepts them and their names differ only in the marker's number.
 */
export function groupParts(names: string[], isPart: (part: PartName) => boolean): VersionName[] {
  const parts = names.flatMap((name) => {
    const part = parsePartName(name);
    return part && isPart(part) ? { ...part, name } : [];
  });
  const versions = [...groupBy(parts, ({ baseName }) => getStem(baseName).normalize().toLowerCase()).values()]
    // Two sets of parts may differ in their extension alone.
    .flatMap((group) =>
      hasDistinctNumbers(group) ? [group] : [...groupBy(group, ({ name }) => getExtension(name)).values()],
    )
    .filter((group) => hasDistinctNumbers(group) && (group.length > 1 || group[0].isCd))
    .map(createVersionOfParts);
  const versionsByName = new Map(
    versions.flatMap((version) => version.files.map(({ name }) => [name, version] as const)),
  );
  const getVersion = (name: string): VersionName =>
    versionsByName.get(name) ?? { fileName: name, files: [{ name }], partCount: 1 };
  return [...new Set(names.map(getVersion))];
}

/** For a natural key: parts that lack their first, such as a lone "cd2", are no version of the whole video. */
export function describeLateStart({ files: [{ partNumber = 1 }] }: VersionName): string | undefined {
  return partNumber > 1 ? `from part ${partNumber}` : undefined;
}
