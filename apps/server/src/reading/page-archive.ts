import { createWriteStream } from "node:fs";
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat, utimes } from "node:fs/promises";
import { extname, join } from "node:path";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { ZipFile } from "yazl";
import { getFileRevision } from "../catalog/file-revision";
import { getAbsolutePath } from "../catalog/media-files";
import type { MediaFileRow } from "../catalog/schema";
import { extractRarEntries, withArchive } from "../formats/archive";
import type { ArchiveEntry } from "../formats/archive-entries";
import { listComicPages } from "../formats/comic";
import type { Job } from "../jobs/job";
import type { Settings } from "../settings";
import { createSingleFlight } from "../utilities/single-flight";

const UNUSED_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const shareConversion = createSingleFlight<void>();

function getCacheDirectory({ dataDirectory }: Settings): string {
  return join(dataDirectory, "cache", "comics");
}

/** A ZIP of `pages`, named by index, that holds one page in memory at a time. */
export function createPageArchive(
  pages: ArchiveEntry[],
  readPage: (page: ArchiveEntry, index: number) => Promise<Buffer>,
): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on("error", (error: Error) => output.destroy(error));
  for (const [index, page] of pages.entries()) {
    const name = `${String(index).padStart(5, "0")}${extname(page.name).toLowerCase()}`;
    zip.addReadStreamLazy(name, { compress: false }, (provideStream) => {
      readPage(page, index).then(
        (bytes) => provideStream(null, Readable.from(bytes)),
        (error: Error) => output.destroy(error),
      );
    });
  }
  zip.end();
  return output;
}

async function convertRar(rarPath: string, cacheDirectory: string, outputPath: string): Promise<void> {
  const pages = await withArchive(rarPath, listComicPages);
  await mkdir(cacheDirectory, { recursive: true });
  const temporaryDirectory = await mkdtemp(join(cacheDirectory, "unpacking-"));
  try {
    await extractRarEntries(
      rarPath,
      pages.map(({ name }) => name),
      temporaryDirectory,
    );
    const temporaryPath = join(temporaryDirectory, "pages.cbz");
    const archive = createPageArchive(pages, (_page, index) =>
      readFile(join(temporaryDirectory, String(index))),
    );
    await pipeline(archive, createWriteStream(temporaryPath));
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

/** The file's own path, except that a RAR is converted once into a cached CBZ. */
export async function getReadablePath(settings: Settings, file: MediaFileRow): Promise<string> {
  if (file.container !== "cbr") return getAbsolutePath(file);
  const cacheDirectory = getCacheDirectory(settings);
  const cachedPath = join(cacheDirectory, `${file.id}_${getFileRevision(file)}.cbz`);

  // The access time marks the last use; the modification time must stay, as it is part of the ETag.
  await shareConversion(cachedPath, () =>
    stat(cachedPath)
      .then(({ mtime }) => utimes(cachedPath, new Date(), mtime))
      .catch(() => convertRar(getAbsolutePath(file), cacheDirectory, cachedPath)),
  );
  return cachedPath;
}

export const deleteUnusedComicsJob: Job<undefined> = {
  name: "delete_unused_comics",
  schedule: "35 4 * * *",
  async run({ settings }) {
    const cacheDirectory = getCacheDirectory(settings);
    await mkdir(cacheDirectory, { recursive: true });
    for (const name of await readdir(cacheDirectory)) {
      const path = join(cacheDirectory, name);
      if ((await stat(path)).atimeMs < Date.now() - UNUSED_LIFETIME_MS)
        await rm(path, { recursive: true, force: true });
    }
  },
};
