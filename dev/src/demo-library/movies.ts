import { writeFile } from "node:fs/promises";
import path from "node:path";
import { MOVIES, type Movie } from "./catalog/movies";
import { formatXml, loadArtworkAsJpeg } from "./files";
import { formatSubtitles } from "./subtitles";
import type { DemoTitle } from "./types";
import { encodeClip, writeVideo } from "./video";

function getMovieName({ title, year }: Movie): string {
  return `${title} (${year})`;
}

async function writeMovie(movie: Movie, directory: string, temporaryDirectory: string): Promise<void> {
  const {
    title,
    year,
    overview,
    genres,
    director,
    durationMinutes,
    heights = [720],
    extension = "mp4",
  } = movie;
  const basePath = path.join(directory, getMovieName(movie));
  const backdropName = `movie/${movie.artworkId}-backdrop`;

  await loadArtworkAsJpeg(`movie/${movie.artworkId}`).toFile(path.join(directory, "poster.jpg"));
  await loadArtworkAsJpeg(backdropName).toFile(path.join(directory, "fanart.jpg"));
  await writeFile(
    path.join(directory, "movie.nfo"),
    formatXml({ movie: { title, year, plot: overview, genre: genres, director, runtime: durationMinutes } }),
  );
  for (const language of movie.sidecarSubtitles ?? []) {
    await writeFile(`${basePath}.${language}.srt`, formatSubtitles(language, durationMinutes));
  }
  for (const height of heights) {
    await writeVideo(temporaryDirectory, {
      ...movie,
      outputPath: heights.length > 1 ? `${basePath} - ${height}p.${extension}` : `${basePath}.${extension}`,
      clipPath: await encodeClip(temporaryDirectory, {
        artworkName: backdropName,
        height,
        codec: movie.codec,
      }),
    });
  }
}

export const movieTitles: DemoTitle[] = MOVIES.map((movie) => ({
  directoryName: getMovieName(movie),
  write: (directory, temporaryDirectory) => writeMovie(movie, directory, temporaryDirectory),
}));
