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
import { createComicPageImage, MAXIMUM_WIDTH } from "./pages";

const shareConversion = createSingleFlight<void>();

interface PageEntry {
  name: string;
  readBytes: () => Promise<Buffer>;
}

type NamedPage = Pick<ArchiveEntry, "name">;
type ReadPage<Page> = (page: Page, index: number) => Promise<Buffer>;

/** For the pages with an entry above 1 in `sliceCounts`. */
interface PageSlicing {
  sliceCounts: number[];
  abortSignal: AbortSignal;
}

/** A page is named by its index, as "00007.png", and a slice by both indexes, as "00007-012.jpg". */
function listPageEntries<Page extends NamedPage>(
  page: Page,
  index: number,
  readPage: ReadPage<Page>,
  slicing?: PageSlicing,
): PageEntry[] {
  const stem = String(index).padStart(5, "0");
  const sliceCount = slicing?.sliceCounts[index] ?? 1;
  if (!slicing || sliceCount === 1)
    return [{ name: stem + extname(page.name).toLowerCase(), readBytes: () => readPage(page, index) }];
  return Array.from({ length: sliceCount }, (_, sliceIndex) => ({
    name: `${stem}-${String(sliceIndex).padStart(3, "0")}.jpg`,
    async readBytes() {
      const region = { width: MAXIMUM_WIDTH, sliceIndex, sliceCount };
      return (await createComicPageImage(await readPage(page, index), region, slicing.abortSignal)).bytes;
    },
  }));
}

/** A ZIP of `pages`, whose names sort in reading order, that holds one page in memory at a time. */
export function createPageArchive<Page extends NamedPage>(
  pages: Page[],
  readPage: ReadPage<Page>,
  slicing?: PageSlicing,
): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  zip.on("error", (error: Error) => output.destroy(error));
  const entries = pages.flatMap((page, index) => listPageEntries(page, index, readPage, slicing));
  for (const { name, readBytes } of entries) {
    zip.addReadStreamLazy(name, { compress: false }, (provideStream) => {
      readBytes().then(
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
