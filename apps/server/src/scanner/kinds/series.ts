import { basename } from "node:path";
import { resolveMetadata } from "../../catalog/precedence";
import { parseYear } from "../../formats/metadata";
import { parseNfo } from "../../formats/nfo";
import { groupBy } from "../../utilities/group-by";
import { createNaturalSortKey } from "../../utilities/natural-order";
import { parseEpisodeName, parseSeasonDirectory, type EpisodeName } from "../naming/episodes";
import { isExtrasDirectory } from "../naming/ignored";
import { getStem } from "../naming/names";
import { createNaturalKey, foldTitle } from "../natural-keys";
import { findImage, findSidecar } from "../sidecars";
import type { UnitReader } from "../unit-reader";
import type { DirectoryListing } from "../walk";
import type { ItemDraft, KindScanner, ScanUnit } from "../works";
import {
  indexSubtitles,
  isSubtitleDirectory,
  listVideos,
  readVersions,
  VIDEO_BATCH_SIZE,
  VIDEO_LIBRARY_EXTENSIONS,
} from "./videos";

/** Specials follow the numbered seasons. */
const SPECIALS_ORDER = 9_999_999;

function getSeasonOrder(seasonNumber: number): number {
  return seasonNumber === 0 ? SPECIALS_ORDER : seasonNumber;
}

function createEpisodeKey(name: EpisodeName, fileName: string): string {
  const position =
    name.episodeNumber ?? `${name.airDate} ${foldTitle(name.title ?? (name.airDate ? "" : fileName))}`;
  return createNaturalKey("episode", [
    foldTitle(name.seriesTitle),
    name.seriesYear,
    name.seasonNumber,
    position,
  ]);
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
): Promise<[season: ItemDraft, series: ItemDraft]> {
  const keyParts = [foldTitle(name.seriesTitle), name.seriesYear];
  const series: ItemDraft = {
    kind: "series",
    naturalKey: createNaturalKey("series", keyParts),
    metadata: resolveMetadata({
      sidecar: await reader.readSidecar(sidecars.seriesNfo, (text) => parseNfo(text, "tvshow")),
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
    const videos = listVideos(listing).map(([fileName, file]) => {
      return {
        fileName,
        file,
        name: parseEpisodeName(fileName, listing.segments, basename(listing.rootPath)),
      };
    });
    const findSubtitles = indexSubtitles(listing);
    for (const versions of groupBy(videos, ({ name, fileName }) =>
      createEpisodeKey(name, fileName),
    ).values()) {
      const fileNames = versions.map(({ fileName }) => fileName);
      const stems = fileNames.map(getStem);
      yield {
        files: versions.map(({ file }) => file),
        subtitles: findSubtitles(fileNames, false),
        sidecars: {
          nfo: findSidecar(
            listing,
            stems.map((stem) => `${stem}.nfo`),
          ),
          still: findImage(
            listing,
            stems.flatMap((stem) => [`${stem}-thumb`, stem, `metadata/${stem}`]),
          ),
          ...findParentSidecars(listing, versions[0].name),
        },
      };
    }
  },

  async describeUnit(unit, reader) {
    const video = await readVersions(unit, reader);
    const fileName = basename(video?.files[0]?.entry.path ?? "");
    if (!video) return [];
    const name = parseEpisodeName(fileName, unit.segments, basename(unit.rootPath));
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
    metadata.title ??=
      episodeNumber === undefined ? (airDate ?? getStem(fileName)) : `Episode ${episodeNumber}`;
    return [
      {
        item: {
          kind: "episode",
          naturalKey: createEpisodeKey({ ...name, seasonNumber, episodeNumber }, fileName),
          metadata,
          orderKey: createNaturalSortKey(
            `${getSeasonOrder(seasonNumber)} ${episodeNumber ?? airDate ?? `x ${fileName}`}`,
          ),
          artwork: reader.createArtwork(unit.sidecars.still) ?? video.frame,
          ...video.fields,
        },
        ancestors: await describeParents(unit, reader, name, seasonNumber),
        files: video.files,
        chapters: video.chapters,
      },
    ];
  },
};
