import { basename } from "node:path";
import { resolveMetadata } from "../../catalog/precedence";
import { parseYear, type Metadata } from "../../formats/metadata";
import { parseNfo, parseNfoWithIds } from "../../formats/nfo";
import { groupBy } from "../../utilities/group-by";
import { createNaturalSortKey } from "../../utilities/natural-order";
import { hasAbsoluteNumbers, isEpisodeExtra, splitDoubtfulVersions } from "../naming/episode-groups";
import {
  groupEpisodeParts,
  parseEpisodeName,
  parseSeasonDirectory,
  type EpisodeName,
} from "../naming/episodes";
import { isExtrasDirectory } from "../naming/ignored";
import { getStem, parseProviderIds } from "../naming/names";
import { describeLateStart, type VersionName } from "../naming/parts";
import { createNaturalKey, foldTitle } from "../natural-keys";
import { findImage, findSidecar } from "../sidecars";
import type { UnitReader } from "../unit-reader";
import type { DirectoryListing } from "../walk";
import { getFileName, type ItemDraft, type KindScanner, type ScanUnit } from "../works";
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
} from "./videos";

/** Specials follow the numbered seasons. */
const SPECIALS_ORDER = 9_999_999;

function getSeasonOrder(seasonNumber: number): number {
  return seasonNumber === 0 ? SPECIALS_ORDER : seasonNumber;
}

interface Video {
  version: VersionName;
  name: EpisodeName;
}

function createEpisodeKey({ version, name }: Video, distinction?: string): string {
  const { episodeNumber, airDate, title } = name;
  const position = episodeNumber ?? `${airDate} ${foldTitle(title ?? (airDate ? "" : version.fileName))}`;
  const distinctions = [
    name.lastEpisodeNumber,
    ...name.sections,
    episodeNumber === undefined ? name.videoId : undefined,
    describeLateStart(version),
    distinction,
  ];
  return createNaturalKey("episode", [
    foldTitle(name.seriesTitle),
    name.seriesYear,
    name.seasonNumber,
    position,
    ...distinctions.filter(Boolean),
  ]);
}

function parseVideo(
  version: VersionName,
  { segments, rootPath }: Pick<ScanUnit, "segments" | "rootPath">,
  isAbsolute?: boolean,
): Video {
  return { version, name: parseEpisodeName(version.fileName, segments, basename(rootPath), isAbsolute) };
}

function removeExtras(videos: Video[]): Video[] {
  const episodes = groupBy(
    videos,
    ({ name }) => `${name.seasonNumber} ${name.episodeNumber} ${name.airDate}`,
  );
  return [...episodes.values()].flatMap((group) => {
    const names = group.map(({ name }) => name);
    return group.filter(({ version, name }) => !isEpisodeExtra(version.fileName, name, names));
  });
}

function findSeriesListing(
  listing: DirectoryListing | undefined,
  name: EpisodeName,
): DirectoryListing | undefined {
  if (!listing || listing.segments.length === name.seriesDirectoryIndex + 1) return listing;
  return findSeriesListing(listing.parent, name);
}

function findParentSidecars(listing: DirectoryListing, name: EpisodeName): ScanUnit["sidecars"] {
  const series = findSeriesListing(listing, name);
  const isSeasonDirectory =
    listing !== series && parseSeasonDirectory(listing.segments.at(-1) ?? "") === name.seasonNumber;
  const season = isSeasonDirectory ? listing : undefined;
  const seasonStem =
    name.seasonNumber === 0 ? "season-specials" : `season${String(name.seasonNumber).padStart(2, "0")}`;
  return {
    seriesNfo: findSidecar(series, ["tvshow.nfo"]),
    seriesPoster: findImage(series, ["poster", "folder", "cover", "show"]),
    seriesBackdrop: findImage(series, ["fanart", "backdrop", "background", "art", "landscape"]),
    seasonNfo: findSidecar(season, ["season.nfo"]),
    seasonPoster:
      findImage(series, [`${seasonStem}-poster`, seasonStem]) ??
      findImage(season, ["poster", "folder", "cover", seasonStem]),
  };
}

async function describeParents(
  { sidecars }: ScanUnit,
  reader: UnitReader,
  name: EpisodeName,
  seasonNumber: number,
  seriesMetadata: Metadata | undefined,
): Promise<[season: ItemDraft, series: ItemDraft]> {
  const keyParts = [foldTitle(name.seriesTitle), name.seriesYear];
  const series: ItemDraft = {
    kind: "series",
    naturalKey: createNaturalKey("series", keyParts),
    metadata: resolveMetadata({
      sidecar: seriesMetadata,
      path: { title: name.seriesTitle, year: name.seriesYear },
    }),
    artwork: reader.createArtwork(sidecars.seriesPoster),
    backdrop: reader.createArtwork(sidecars.seriesBackdrop),
  };
  // The episode's NFO may move it to another season than the one whose sidecars were found.
  const { seasonNfo, seasonPoster }: ScanUnit["sidecars"] =
    seasonNumber === name.seasonNumber ? sidecars : {};
  const season: ItemDraft = {
    kind: "season",
    naturalKey: createNaturalKey("season", [...keyParts, seasonNumber]),
    metadata: resolveMetadata({
      sidecar: await reader.readSidecar(seasonNfo, (text) => parseNfo(text, "season")),
      path: { title: seasonNumber === 0 ? "Specials" : `Season ${seasonNumber}`, seasonNumber },
    }),
    orderKey: createNaturalSortKey(String(getSeasonOrder(seasonNumber))),
    artwork: reader.createArtwork(seasonPoster),
  };
  return [season, series];
}

export const seriesScanner: KindScanner = {
  extensions: VIDEO_LIBRARY_EXTENSIONS,
  batchSize: VIDEO_BATCH_SIZE,

  classifyDirectory(name, depth, parentName) {
    // Directly below the root, "Extras" is a series.
    if (depth > 1 && isExtrasDirectory(name, depth)) return "skip";
    return isSubtitleDirectory(name, depth, parentName) || (depth > 1 && name === "metadata")
      ? "merge"
      : undefined;
  },

  *planUnits(listing) {
    const allVersions = groupEpisodeParts(listVideoNames(listing));
    const findSubtitles = indexSubtitles(listing, allVersions);
    const parsedVideos = removeExtras(allVersions.map((version) => parseVideo(version, listing)));
    const isAbsolute = hasAbsoluteNumbers(parsedVideos.map(({ name }) => name));
    const videos = parsedVideos.map((video) =>
      isAbsolute && video.name.isSeasonPrefixed
        ? { ...parseVideo(video.version, listing, true), hasAbsoluteNumbers: true as const }
        : { ...video, hasAbsoluteNumbers: undefined },
    );
    const episodes = [...groupBy(videos, (video) => createEpisodeKey(video)).values()];
    for (const [distinction, group] of episodes.flatMap((episode) => [...splitDoubtfulVersions(episode)])) {
      const versions = group.map(({ version }) => version);
      const stems = listSidecarStems(versions);
      yield {
        files: listVersionEntries(listing, versions),
        subtitles: findSubtitles(versions, false),
        hasAbsoluteNumbers: group[0].hasAbsoluteNumbers,
        distinction,
        sidecars: {
          nfo: findSidecar(
            listing,
            stems.map((stem) => `${stem}.nfo`),
          ),
          still: findImage(
            listing,
            stems.flatMap((stem) => [`${stem}-thumb`, stem, `metadata/${stem}`]),
          ),
          ...findParentSidecars(listing, group[0].name),
        },
      };
    }
  },

  async describeUnit(unit, reader) {
    const fileNames = unit.files.map((file) => getFileName(unit, file));
    const [firstVersion, ...otherVersions] = await readVersions(unit, groupEpisodeParts(fileNames), reader);
    if (!firstVersion) return [];
    const video = describeVideo([firstVersion, ...otherVersions], reader);
    const { version, name } = parseVideo(firstVersion.name, unit, unit.hasAbsoluteNumbers);
    const { fileName } = version;
    const { title, airDate, lastEpisodeNumber } = name;
    const metadata = resolveMetadata({
      sidecar: await reader.readSidecar(unit.sidecars.nfo, (text) => parseNfo(text, "episodedetails")),
      path: {
        title,
        year: parseYear(airDate),
        seasonNumber: name.seasonNumber,
        episodeNumber: name.episodeNumber,
        lastEpisodeNumber,
      },
    });
    const { seasonNumber = name.seasonNumber, episodeNumber } = metadata;
    // Two episodes with one number need titles that tell them apart.
    const isNumberUnique = episodeNumber !== undefined && !unit.distinction;
    metadata.title ??= isNumberUnique ? `Episode ${episodeNumber}` : (airDate ?? getStem(fileName));
    const seriesNfo = await reader.readSidecar(unit.sidecars.seriesNfo, (text) =>
      parseNfoWithIds(text, "tvshow"),
    );
    return [
      {
        item: {
          kind: "episode",
          naturalKey: createEpisodeKey(
            { version, name: { ...name, seasonNumber, episodeNumber } },
            unit.distinction,
          ),
          metadata,
          orderKey: createNaturalSortKey(
            `${getSeasonOrder(seasonNumber)} ${episodeNumber ?? airDate ?? `x ${fileName}`}`,
          ),
          artwork: reader.createArtwork(unit.sidecars.still) ?? video.frame,
          ...video.fields,
        },
        ancestors: await describeParents(unit, reader, name, seasonNumber, seriesNfo?.metadata),
        files: [firstVersion, ...otherVersions].flatMap((each) => createFileDrafts(each)),
        chapters: video.chapters,
        providerIds: {
          ...seriesNfo?.providerIds,
          ...parseProviderIds(unit.segments[name.seriesDirectoryIndex] ?? ""),
        },
      },
    ];
  },
};
