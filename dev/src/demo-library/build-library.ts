import type { LibraryKind } from "@mantel/contract/libraries";
import { mkdir, readdir, rm, utimes } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import pLimit from "p-limit";
import { ensureGeneratedDirectory, hashSources } from "../generated-directory";
import { DEMO_LIBRARY_DIRECTORY } from "../paths";
import { audiobookTitles } from "./audiobooks";
import { bookTitles } from "./books";
import { comicTitles } from "./comics";
import { movieTitles } from "./movies";
import { musicTitles } from "./music";
import { photoTitles } from "./photos";
import { seriesTitles } from "./series";
import type { DemoTitle } from "./types";

const HOUR_MS = 3_600_000;

/** `name` is also the library's directory. Each `titles` array starts with the most recently added. */
export const DEMO_LIBRARIES: { name: string; kind: LibraryKind; titles: DemoTitle[] }[] = [
  { name: "Movies", kind: "movies", titles: movieTitles },
  { name: "Series", kind: "series", titles: seriesTitles },
  { name: "Music", kind: "music", titles: musicTitles },
  { name: "Audiobooks", kind: "audiobooks", titles: audiobookTitles },
  { name: "Books", kind: "books", titles: bookTitles },
  { name: "Comics", kind: "comics", titles: comicTitles },
  { name: "Photos", kind: "images", titles: photoTitles },
];

type ProgressListener = (completedCount: number, totalCount: number) => void;

/** A library's first scan takes each item's date added from its files' modification time. */
async function setModificationTimes(directory: string, time: Date): Promise<void> {
  for (const name of await readdir(directory, { recursive: true })) {
    await utimes(path.join(directory, name), time, time);
  }
}

async function writeLibraries(outputDirectory: string, onProgress: ProgressListener): Promise<void> {
  const temporaryDirectory = path.join(outputDirectory, "temporary");
  await mkdir(temporaryDirectory);
  const tasks = DEMO_LIBRARIES.flatMap(({ name, titles }, libraryIndex) =>
    titles.map((title, titleIndex) => ({
      title,
      directory: path.join(outputDirectory, name, title.directoryName),
      addedAt: new Date(Date.now() - (1 + libraryIndex + titleIndex * 48) * HOUR_MS),
    })),
  );

  let completedCount = 0;
  onProgress(completedCount, tasks.length);
  await pLimit(availableParallelism()).map(tasks, async ({ title, directory }) => {
    await mkdir(directory, { recursive: true });
    await title.write(directory, temporaryDirectory);
    onProgress(++completedCount, tasks.length);
  });
  for (const { directory, addedAt } of tasks) await setModificationTimes(directory, addedAt);
  await rm(temporaryDirectory, { recursive: true });
}

/** Generates the demo library unless it is current, and returns the hash of its sources. */
export async function ensureDemoLibrary(onProgress: ProgressListener): Promise<string> {
  const sourceHash = await hashSources(["dev/src/demo-library", "dev/demo-artwork"]);
  await ensureGeneratedDirectory(DEMO_LIBRARY_DIRECTORY, sourceHash, (outputDirectory) =>
    writeLibraries(outputDirectory, onProgress),
  );
  return sourceHash;
}
