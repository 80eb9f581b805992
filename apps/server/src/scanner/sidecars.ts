import { getExtension, getStem } from "./naming/names";
import type { FileEntry } from "./directory-contents";
import type { DirectoryListing } from "./walk";

export const ARTWORK_EXTENSIONS = ["jpg", "jpeg", "png", "webp", "avif", "tbn"];

/** By role, such as "nfo" or "poster". */
export type Sidecars = Partial<Record<string, FileEntry>>;

const foldedIndexes = new WeakMap<DirectoryListing, Map<string, FileEntry>>();

export function foldName(name: string): string {
  return name.normalize().toLowerCase();
}

function getFoldedIndex(listing: DirectoryListing): Map<string, FileEntry> {
  let index = foldedIndexes.get(listing);
  if (!index) {
    const nonEmptyFiles = [...listing.files].filter(([, file]) => file.sizeBytes > 0);
    index = new Map(nonEmptyFiles.map(([name, file]) => [foldName(name), file]));
    foldedIndexes.set(listing, index);
  }
  return index;
}

/** The first of `names` that the directory holds, in any letter case or Unicode form. */
export function findSidecar(listing: DirectoryListing | undefined, names: string[]): FileEntry | undefined {
  if (!listing || listing.files.size === 0) return undefined;
  const index = getFoldedIndex(listing);
  return names.map((name) => index.get(foldName(name))).find(Boolean);
}

export function findImage(listing: DirectoryListing | undefined, stems: string[]): FileEntry | undefined {
  if (!listing || listing.files.size === 0) return undefined;
  const index = getFoldedIndex(listing);
  for (const stem of stems.map(foldName)) {
    const extension = ARTWORK_EXTENSIONS.find((candidate) => index.has(`${stem}.${candidate}`));
    if (extension) return index.get(`${stem}.${extension}`);
  }
  return undefined;
}

/** Pairs of a path relative to the directory and its file. */
export function listFiles(
  listing: DirectoryListing,
  extensions: string[],
): [name: string, file: FileEntry][] {
  return [...listing.files].filter(([name]) => extensions.includes(getExtension(name)));
}

/** A cover by a usual name, or else an image named "front" or "cover", or else the directory's only image. */
export function findCoverImage(listing: DirectoryListing): FileEntry | undefined {
  const images = listFiles(listing, ARTWORK_EXTENSIONS).filter(
    ([name, file]) =>
      file.sizeBytes > 0 && !/back|artist|fanart|banner|logo|^(disc|cd|cdart)$/i.test(getStem(name)),
  );
  if (images.length === 0) return undefined;
  return (
    findImage(listing, ["cover", "folder", "front", "poster", "album"]) ??
    images.find(([name]) => /front|cover|folder/i.test(getStem(name)))?.[1] ??
    (images.length === 1 ? images[0]?.[1] : undefined)
  );
}
