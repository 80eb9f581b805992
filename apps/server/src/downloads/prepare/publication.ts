import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { countSlices } from "@mantel/contract/pages";
import { getAbsolutePath } from "../../catalog/media-files";
import type { MediaFileRow } from "../../catalog/schema";
import { withArchive } from "../../formats/archive";
import type { ArchiveEntry } from "../../formats/archive-entries";
import { listComicPages } from "../../formats/comic";
import { createPageArchive, getReadablePath } from "../../reading/page-archive";
import { describePages, getPageSizes } from "../../reading/page-sizes";
import { renderPdfPageImage } from "../../reading/pages";
import { getReadingRevision } from "../../reading/revision";
import { describeOriginal } from "../originals";
import type { PreparedContent } from "../schema";
import { writeOutputFile, type PreparationTask } from "./task";

/** Sharp on a tablet in portrait, and on a phone at twice its width. */
const PDF_REGION = { width: 2000, sliceIndex: 0, sliceCount: 1 };

/** A device has no PDF renderer, so it gets the pages as images. */
async function writePdfPages(
  { abortSignal, reportFraction }: PreparationTask,
  file: MediaFileRow,
  pageCount: number,
  outputPath: string,
): Promise<void> {
  const pages = Array.from({ length: pageCount }, () => ({ name: "page.jpg" }));
  const archive = createPageArchive(pages, async (_page, index) => {
    reportFraction(index / pageCount);
    return (await renderPdfPageImage(getAbsolutePath(file), index, PDF_REGION, abortSignal)).bytes;
  });
  await pipeline(archive, createWriteStream(outputPath), { signal: abortSignal });
}

async function writeComicPages(
  { context: { cache }, abortSignal, reportFraction }: PreparationTask,
  file: MediaFileRow,
  outputPath: string,
): Promise<void> {
  const sizes = await getPageSizes(cache, file);
  const sliceCounts = sizes.map((size) => (size ? countSlices(size.width / size.height) : 1));
  await withArchive(await getReadablePath(cache, file), async (comic) => {
    const readPage = (page: ArchiveEntry, index: number): Promise<Buffer> => {
      reportFraction(index / sizes.length);
      return comic.readEntry(page);
    };
    const archive = createPageArchive(listComicPages(comic), readPage, { sliceCounts, abortSignal });
    await pipeline(archive, createWriteStream(outputPath), { signal: abortSignal });
  });
}

/** An EPUB as it is, and a comic or a PDF as an archive of its pages. */
export async function preparePublication(
  task: PreparationTask,
  file: MediaFileRow,
): Promise<PreparedContent> {
  const { context, item } = task;
  const revision = await getReadingRevision(file);
  if (file.container === "epub") {
    const original = await describeOriginal(item.id, file, "application/epub+zip");
    return { files: [original], playback: null, reading: { revision, pages: null } };
  }
  const isPdf = file.container === "pdf";
  // `describePages` doesn't wait for a slow measurement, and a device needs the sizes to find the slices.
  const sizes = isPdf ? undefined : await getPageSizes(context.cache, file);
  const pages = { ...(await describePages(context.cache, file)), sizes };
  const archive = await writeOutputFile(task, "zip", (outputPath) =>
    isPdf ? writePdfPages(task, file, pages.count, outputPath) : writeComicPages(task, file, outputPath),
  );
  return {
    files: [{ ...archive, role: "media", itemId: item.id, contentType: "application/zip", isArchive: true }],
    playback: null,
    reading: { revision, pages },
  };
}
