import { createWriteStream } from "node:fs";
import { mkdir, mkdtemp, readFile, rename, rm, stat } from "node:fs/promises";
import { dirname, extname, join } from "node:path";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { ZipFile } from "yazl";
import { getConvertedComicPath } from "../catalog/derived-files";
import { getAbsolutePath } from "../catalog/media-files";
import type { MediaFileRow } from "../catalog/schema";
import type { DiskCache } from "../disk-cache";
import { extractRarEntries, withArchive } from "../formats/archive";
import type { ArchiveEntry } from "../formats/archive-entries";
import { listComicPages } from "../formats/comic";
import { createSingleFlight } from "../utilities/single-flight";

const shareConversion = createSingleFlight<void>();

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

async function convertRar(rarPath: string, outputPath: string): Promise<void> {
  const pages = await withArchive(rarPath, listComicPages);
  const cacheDirectory = dirname(outputPath);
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
export async function getReadablePath(cache: DiskCache, file: MediaFileRow): Promise<string> {
  if (file.container !== "cbr") return getAbsolutePath(file);
  const cachedPath = getConvertedComicPath(cache, file);
  await shareConversion(cachedPath, async () => {
    if (await cache.markUsed(cachedPath)) return;
    await convertRar(getAbsolutePath(file), cachedPath);
    await cache.markUsed(cachedPath);
    cache.recordWrite((await stat(cachedPath)).size);
  });
  return cachedPath;
}
