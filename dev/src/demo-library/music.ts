import { randomUUID } from "node:crypto";
import path from "node:path";
import { ALBUMS, type Album } from "./catalog/albums";
import { createTagArguments, loadArtworkAsJpeg, padNumber, runFfmpeg } from "./files";
import { writeMelody } from "./melody";
import type { DemoTitle } from "./types";

const SAMPLE_RATE = 22_050;
const BAR_COUNT = 4;
const REPEAT_COUNT = 3;

const ENCODER_ARGUMENTS = {
  flac: ["-sample_fmt", "s16"],
  mp3: ["-b:a", "48k", "-compression_level", "9", "-id3v2_version", "3"],
};

async function writeAlbum(album: Album, directory: string, temporaryDirectory: string): Promise<void> {
  await loadArtworkAsJpeg(`album/${album.artworkId}`).toFile(path.join(directory, "cover.jpg"));
  const tracks = album.discs.flatMap((titles, discIndex) =>
    titles.map((title, index) => ({
      title,
      discNumber: discIndex + 1,
      trackNumber: index + 1,
      trackCount: titles.length,
    })),
  );

  // One process writes the whole album, because starting ffmpeg costs as much as encoding a track.
  const inputs: string[][] = [];
  const outputs: (string | number)[][] = [];
  for (const [inputIndex, { title, discNumber, trackNumber, trackCount }] of tracks.entries()) {
    const loopSeconds = 11 + (title.length % 7);
    const melodyInput = await writeMelody(path.join(temporaryDirectory, randomUUID()), {
      seed: title,
      sampleRate: SAMPLE_RATE,
      barCount: BAR_COUNT,
      sampleCount: loopSeconds * SAMPLE_RATE,
    });
    const discPrefix = album.discs.length > 1 ? `${discNumber}-` : "";
    inputs.push(melodyInput);
    outputs.push([
      ...["-map", inputIndex, ...ENCODER_ARGUMENTS[album.extension]],
      ...[
        "-af",
        `aloop=${REPEAT_COUNT - 1}:${loopSeconds * SAMPLE_RATE},afade=out:st=${loopSeconds * REPEAT_COUNT - 3}:d=3`,
      ],
      ...createTagArguments({
        title,
        artist: album.artist,
        album_artist: album.artist,
        album: album.title,
        date: album.year,
        genre: album.genre,
        track: `${trackNumber}/${trackCount}`,
        disc: `${discNumber}/${album.discs.length}`,
      }),
      path.join(directory, `${discPrefix}${padNumber(trackNumber)} ${title}.${album.extension}`),
    ]);
  }
  await runFfmpeg(...inputs, ...outputs);
}

export const musicTitles: DemoTitle[] = ALBUMS.map((album) => ({
  directoryName: path.join(album.artist, `${album.title} (${album.year})`),
  write: (directory, temporaryDirectory) => writeAlbum(album, directory, temporaryDirectory),
}));
