import { resolveMetadata } from "../../catalog/precedence";
import { parseNfo } from "../../formats/nfo";
import { groupBy } from "../../utilities/group-by";
import type { FileEntry } from "../directory-contents";
import { isExtrasDirectory } from "../naming/ignored";
import { parseMovieName, type MovieName } from "../naming/movies";
import { getStem } from "../naming/names";
import { createNaturalKey, foldTitle } from "../natural-keys";
import { findImage, findSidecar } from "../sidecars";
import type { KindScanner } from "../works";
import {
  indexSubtitles,
  isSubtitleDirectory,
  listVideos,
  readVersions,
  VIDEO_BATCH_SIZE,
  VIDEO_LIBRARY_EXTENSIONS,
} from "./videos";

/** Without a year, equal titles in different directories are different movies, as home videos often are. */
function createMovieKey({ title, year }: MovieName, segments: string[]): string {
  return createNaturalKey("movie", [foldTitle(title), year ?? segments.join("/").normalize()]);
}

export const movieScanner: KindScanner = {
  extensions: VIDEO_LIBRARY_EXTENSIONS,
  batchSize: VIDEO_BATCH_SIZE,

  classifyDirectory(name, depth, parentName) {
    if (isExtrasDirectory(name, depth)) return "skip";
    return isSubtitleDirectory(name, depth, parentName) ? "merge" : undefined;
  },

  *planUnits(listing) {
    const { segments } = listing;
    const videos = listVideos(listing);
    const siblingCount = Math.min(videos.length, 2);
    const movies = groupBy(videos, ([name]) =>
      createMovieKey(parseMovieName(name, segments.at(-1), siblingCount), segments),
    );
    const findSubtitles = indexSubtitles(listing);
    // A name such as poster.jpg belongs to a movie only in a directory of its own.
    const isOnlyMovie = movies.size === 1;
    const ownDirectory = isOnlyMovie ? listing : undefined;
    for (const versions of movies.values()) {
      const names = versions.map(([name]) => name);
      const stems = [...names.map(getStem), ...(isOnlyMovie ? segments.slice(-1) : [])];
      const addSuffixes = (suffixes: string[]): string[] =>
        stems.flatMap((stem) => suffixes.map((suffix) => stem + suffix));
      yield {
        files: versions.map(([, file]) => file),
        siblingCount,
        subtitles: findSubtitles(names, isOnlyMovie),
        sidecars: {
          nfo: findSidecar(listing, addSuffixes([".nfo"])) ?? findSidecar(ownDirectory, ["movie.nfo"]),
          poster:
            findImage(listing, addSuffixes(["-poster", "-cover", ""])) ??
            findImage(ownDirectory, ["poster", "folder", "cover", "movie", "default"]),
          backdrop:
            findImage(listing, addSuffixes(["-fanart", "-backdrop", "-landscape"])) ??
            findImage(ownDirectory, ["fanart", "backdrop", "background", "art", "backdrop1", "landscape"]),
        },
      };
    }
  },

  async describeUnit(unit, reader) {
    const video = await readVersions(unit, reader);
    if (!video?.files[0]) return [];
    const parseName = ({ path }: FileEntry): MovieName =>
      parseMovieName(path, unit.segments.at(-1), unit.siblingCount ?? 1);
    const { title, year } = parseName(video.files[0].entry);
    const sidecar = await reader.readSidecar(unit.sidecars.nfo, (text) => parseNfo(text, "movie"));
    return [
      {
        item: {
          kind: "movie",
          naturalKey: createMovieKey({ title, year }, unit.segments),
          metadata: resolveMetadata({ sidecar, path: { title, year } }),
          artwork: reader.createArtwork(unit.sidecars.poster) ?? video.embeddedCover,
          backdrop: reader.createArtwork(unit.sidecars.backdrop) ?? video.frame,
          ...video.fields,
        },
        ancestors: [],
        files: video.files.map((file) => ({ ...file, versionLabel: parseName(file.entry).versionLabel })),
        chapters: video.chapters,
      },
    ];
  },
};
