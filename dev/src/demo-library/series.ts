import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { SERIES, type Series } from "./catalog/series";
import { formatXml, loadArtworkAsJpeg, padNumber } from "./files";
import { formatSubtitles } from "./subtitles";
import type { DemoTitle } from "./types";
import { encodeClip, writeVideo } from "./video";

async function writeSeries(series: Series, directory: string, temporaryDirectory: string): Promise<void> {
  const { title, year, overview, genres } = series;
  const backdropName = `series/${series.artworkId}-backdrop`;
  await loadArtworkAsJpeg(`series/${series.artworkId}`).toFile(path.join(directory, "poster.jpg"));
  await loadArtworkAsJpeg(backdropName).toFile(path.join(directory, "fanart.jpg"));
  await writeFile(
    path.join(directory, "tvshow.nfo"),
    formatXml({ tvshow: { title, year, plot: overview, genre: genres } }),
  );
  const clipPath = await encodeClip(temporaryDirectory, { artworkName: backdropName, height: 720 });

  for (const [seasonIndex, episodes] of series.seasons.entries()) {
    const season = seasonIndex + 1;
    const seasonDirectory = path.join(directory, `Season ${padNumber(season)}`);
    await mkdir(seasonDirectory);
    for (const [episodeIndex, episode] of episodes.entries()) {
      const { durationMinutes } = episode;
      const episodeCode = `S${padNumber(season)}E${padNumber(episodeIndex + 1)}`;
      const basePath = path.join(seasonDirectory, `${title} - ${episodeCode} - ${episode.title}`);
      const details = {
        title: episode.title,
        season,
        episode: episodeIndex + 1,
        plot: episode.overview,
        year: year + seasonIndex,
      };
      await writeFile(`${basePath}.nfo`, formatXml({ episodedetails: details }));
      await writeFile(`${basePath}.en.srt`, formatSubtitles("eng", durationMinutes));
      await loadArtworkAsJpeg(episode.stillName).resize(1280, 720).toFile(`${basePath}-thumb.jpg`);
      await writeVideo(temporaryDirectory, { outputPath: `${basePath}.mp4`, clipPath, durationMinutes });
    }
  }
}

export const seriesTitles: DemoTitle[] = SERIES.map((series) => ({
  directoryName: `${series.title} (${series.year})`,
  write: (directory, temporaryDirectory) => writeSeries(series, directory, temporaryDirectory),
}));
