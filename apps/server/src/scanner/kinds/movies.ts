import { resolveMetadata } from "../../catalog/precedence";
import { parseNfoWithIds, type Nfo } from "../../formats/nfo";
import { compareProviderIds, type ProviderIds } from "../../formats/provider-ids";
import { groupBy, type NonEmptyArray } from "../../utilities/group-by";
import type { FileEntry } from "../directory-contents";
import { isExtraFile, isExtrasDirectory } from "../naming/ignored";
import {
  areLabelsOfWorks,
  findOwnDiscNumber,
  groupMovieParts,
  parseMovieName,
  type MovieName,
} from "../naming/movies";
import { getStem, parseProviderIds } from "../naming/names";
import { describeLateStart, isPartDirectory, type VersionName } from "../naming/parts";
import { createNaturalKey, foldTitle } from "../natural-keys";
import { findImage, findSidecar, type Sidecars } from "../sidecars";
import type { UnitReader } from "../unit-reader";
import type { DirectoryListing } from "../walk";
import { getFileName, type KindScanner, type ScanUnit, type Work } from "../works";
import { indexSubtitles, isSubtitleDirectory } from "./video-subtitles";
import {
  createFileDrafts,
  describeVideo,
  listSidecarStems,
  listVersionEntries,
  listVideoNames,
  readVersions,
  VIDEO_BATCH_SIZE,
  VIDEO_LIBRARY_EXTENSIONS,
  type Version,
} from "./videos";

type Location = Pick<ScanUnit, "segments" | "siblingCount" | "distinction">;

function parseVersionName(
  { fileName }: VersionName,
  { segments, siblingCount = 1, distinction }: Location,
): MovieName {
  const name = parseMovieName(fileName, segments.at(-1), siblingCount);
  const discNumber = findOwnDiscNumber(name.title, segments);
  // Namesakes are listed side by side, so their titles must differ.
  const title = [name.title, discNumber && `Disc ${discNumber}`, distinction].filter(Boolean).join(" - ");
  return { ...name, title };
}

/** Without a year, equal titles in different directories are different movies, as home videos often are. */
function createMovieKey(version: VersionName, location: Location): string {
  const { title, year, doubtfulText } = parseVersionName(version, location);
  const distinctions = [doubtfulText && foldTitle(doubtfulText), describeLateStart(version)].filter(Boolean);
  return createNaturalKey("movie", [
    foldTitle(title),
    year ?? location.segments.join("/").normalize(),
    ...distinctions,
  ]);
}

/** The versions of each movie in a directory, with the text that tells it from others of its title and year. */
function groupVersionsByMovie(
  videos: VersionName[],
  location: Location,
): { versions: VersionName[]; distinction?: string }[] {
  const getName = (version: VersionName): MovieName => parseVersionName(version, location);
  const namesakeGroups = groupBy(videos, (version) => {
    const { title, year } = getName(version);
    return `${year} ${foldTitle(title)}`;
  });
  return [...namesakeGroups.values()].flatMap((namesakes) => {
    if (namesakes.length === 1) return { versions: namesakes };
    const fileNames = namesakes.map(({ fileName }) => fileName);
    const areWorks = areLabelsOfWorks(fileNames, location.segments.at(-1));
    const getKey = (version: VersionName): string =>
      createMovieKey(version, location) + (areWorks ? getName(version).versionLabel : "");
    const movies = [...groupBy(namesakes, getKey).values()];
    return movies.map((versions) => {
      const { versionLabel, doubtfulText } = getName(versions[0]);
      const distinction = areWorks ? versionLabel : doubtfulText?.trim();
      return { versions, distinction: movies.length > 1 ? distinction : undefined };
    });
  });
}

/** A name such as poster.jpg counts only if the movie has `ownDirectory`. */
function findSidecars(listing: DirectoryListing, stems: string[], ownDirectory?: DirectoryListing): Sidecars {
  const addSuffixes = (suffixes: string[]): string[] =>
    stems.flatMap((stem) => suffixes.map((suffix) => stem + suffix));
  return {
    nfo: findSidecar(listing, addSuffixes([".nfo"])) ?? findSidecar(ownDirectory, ["movie.nfo"]),
    poster:
      findImage(listing, addSuffixes(["-poster", "-cover", ""])) ??
      findImage(ownDirectory, ["poster", "folder", "cover", "movie", "default"]),
    backdrop:
      findImage(listing, addSuffixes(["-fanart", "-backdrop", "-landscape"])) ??
      findImage(ownDirectory, ["fanart", "backdrop", "background", "art", "backdrop1", "landscape"]),
  };
}

function getOwnRole(role: string, version: VersionName): string {
  return `${role} ${version.fileName}`;
}

/** Each version's own sidecars, since their NFO files may show that they are different movies. */
function findOwnSidecars(listing: DirectoryListing, versions: VersionName[]): Sidecars {
  return Object.fromEntries(
    versions.flatMap((version) =>
      Object.entries(findSidecars(listing, listSidecarStems([version]))).map(([role, file]) => [
        getOwnRole(role, version),
        file,
      ]),
    ),
  );
}

interface Movie {
  versions: NonEmptyArray<Version>;
  providerIds: ProviderIds;
  ownNfo: Nfo | undefined;
}

/** Splits the `versions` of one title and year where their names or NFO files state different provider IDs. */
async function groupByProviderIds(
  unit: ScanUnit,
  versions: Version[],
  commonNfo: Nfo | undefined,
  reader: UnitReader,
): Promise<Movie[]> {
  const movies: Movie[] = [];
  for (const version of versions) {
    const nfoFile = unit.sidecars[getOwnRole("nfo", version.name)];
    const ownNfo = await reader.readSidecar(nfoFile, (text) => parseNfoWithIds(text, "movie"));
    const providerIds = {
      ...(ownNfo ?? commonNfo)?.providerIds,
      ...parseProviderIds(unit.segments.at(-1) ?? ""),
      ...parseProviderIds(version.name.fileName),
    };
    const movie = movies.find((other) => compareProviderIds(other.providerIds, providerIds) !== "different");
    movie?.versions.push(version);
    if (movie) movie.providerIds = { ...providerIds, ...movie.providerIds };
    else movies.push({ versions: [version], providerIds, ownNfo });
  }
  return movies;
}

function describeMovie(
  unit: ScanUnit,
  { versions, providerIds }: Movie,
  { nfo, poster, backdrop }: { nfo?: Nfo; poster?: FileEntry; backdrop?: FileEntry },
  reader: UnitReader,
): Work {
  const video = describeVideo(versions, reader);
  const { title, year } = parseVersionName(versions[0].name, unit);
  return {
    item: {
      kind: "movie",
      naturalKey: createMovieKey(versions[0].name, unit),
      metadata: resolveMetadata({ sidecar: nfo?.metadata, path: { title, year } }),
      artwork: reader.createArtwork(poster) ?? video.embeddedCover,
      backdrop: reader.createArtwork(backdrop) ?? video.frame,
      ...video.fields,
    },
    ancestors: [],
    files: versions.flatMap((version) =>
      createFileDrafts(version, parseVersionName(version.name, unit).versionLabel),
    ),
    chapters: video.chapters,
    providerIds,
  };
}

export const movieScanner: KindScanner = {
  extensions: VIDEO_LIBRARY_EXTENSIONS,
  batchSize: VIDEO_BATCH_SIZE,

  classifyDirectory(name, depth, parentName) {
    if (isExtrasDirectory(name, depth)) return "skip";
    return isSubtitleDirectory(name, depth, parentName) || (depth > 1 && isPartDirectory(name))
      ? "merge"
      : undefined;
  },

  *planUnits(listing) {
    const { segments } = listing;
    const allVersions = groupMovieParts(listVideoNames(listing), segments.at(-1));
    const videos = allVersions.filter(({ fileName }) => !isExtraFile(getStem(fileName)));
    const siblingCount = Math.min(videos.length, 2);
    const movies = groupVersionsByMovie(videos, { segments, siblingCount });
    const findSubtitles = indexSubtitles(listing, allVersions);
    const isOnlyMovie = movies.length === 1;
    for (const { versions, distinction } of movies) {
      const stems = [...listSidecarStems(versions), ...(isOnlyMovie ? segments.slice(-1) : [])];
      yield {
        files: listVersionEntries(listing, versions),
        siblingCount,
        distinction,
        subtitles: findSubtitles(versions, isOnlyMovie),
        sidecars: {
          ...findSidecars(listing, stems, isOnlyMovie ? listing : undefined),
          ...(versions.length > 1 && findOwnSidecars(listing, versions)),
        },
      };
    }
  },

  async describeUnit(unit, reader) {
    const fileNames = unit.files.map((file) => getFileName(unit, file));
    const versions = await readVersions(unit, groupMovieParts(fileNames, unit.segments.at(-1)), reader);
    if (versions.length === 0) return [];
    const commonNfo = await reader.readSidecar(unit.sidecars.nfo, (text) => parseNfoWithIds(text, "movie"));
    const movies = await groupByProviderIds(unit, versions, commonNfo, reader);
    return movies.map((movie) => {
      const getOwnSidecar = (role: string): FileEntry | undefined =>
        unit.sidecars[getOwnRole(role, movie.versions[0].name)];
      const sidecars =
        movies.length === 1
          ? { ...unit.sidecars, nfo: commonNfo }
          : { nfo: movie.ownNfo, poster: getOwnSidecar("poster"), backdrop: getOwnSidecar("backdrop") };
      return describeMovie(unit, movie, sidecars, reader);
    });
  },
};
