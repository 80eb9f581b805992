import { comparePaths } from "../utilities/natural-order";
import { readTextEntry, withArchive, type Archive } from "./archive";
import type { ArchiveEntry } from "./archive-entries";
import { parseComicInfo } from "./comic-info";
import { UnreadableFileError } from "./limits";
import type { Metadata } from "./metadata";

const PAGE_PATTERN = /\.(jpe?g|png|webp|avif|gif|tiff?)$/i;
const HIDDEN_ENTRY_PATTERN = /(^|\/)(__MACOSX\/|\.(?!\.?\/))/;

/** The archive's images in reading order. */
export function listComicPages(archive: Archive): ArchiveEntry[] {
  const pages = archive.entries.filter(
    ({ name }) => PAGE_PATTERN.test(name) && !HIDDEN_ENTRY_PATTERN.test(name),
  );
  if (pages.length === 0) throw new UnreadableFileError("The archive contains no images");
  return pages.sort((first, second) => comparePaths(first.name, second.name));
}

export interface ComicDescription {
  format: "cbz" | "cbr";
  pageCount: number;
  coverEntryName: string | undefined;
  metadata: Metadata;
}

/** A ComicInfo.xml that can't be read goes to `onWarning`, since the pages are still readable. */
export function readComic(path: string, onWarning: (error: unknown) => void): Promise<ComicDescription> {
  return withArchive(path, async (archive) => {
    const pages = listComicPages(archive);
    const [comicInfo] = archive.entries
      .filter(({ name }) => /(^|\/)comicinfo\.xml$/i.test(name))
      .sort((first, second) => first.name.length - second.name.length);
    const metadata =
      comicInfo && (await readTextEntry(archive, comicInfo).then(parseComicInfo).catch(onWarning));
    return {
      format: archive.format === "rar" ? "cbr" : "cbz",
      pageCount: pages.length,
      coverEntryName: pages[0]?.name,
      metadata: metadata ?? {},
    };
  });
}
