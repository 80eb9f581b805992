import { z } from "zod";
import { getItem } from "../../api/items";
import { getReadingManifest } from "../../api/playback";
import type { KeyValueStorage } from "../../platform/types";
import type { ResponseStore } from "../response-store";
import { readJson } from "../storage";
import type { DownloadDirectory } from "./download-directory";
import type { DownloadEntry, DownloadManifest } from "./download-index";

const CACHE_LIMIT_BYTES = 2 * 1024 ** 3;
/** Format 1 listed its cached books here, least recently opened first. */
const FORMER_INDEX_KEY = "reader/recentItemIds";

/** The evictable entries past the limit. The most recently opened one always stays. */
export function listExcessEntries(entries: DownloadEntry[]): DownloadEntry[] {
  let totalBytes = 0;
  return entries
    .filter(({ isEvictable }) => isEvictable)
    .reverse()
    .filter(({ sizeBytes }, index) => (totalBytes += sizeBytes) > CACHE_LIMIT_BYTES && index > 0);
}

export function listFormerBookIds(storage: KeyValueStorage): string[] {
  return readJson(storage, FORMER_INDEX_KEY, z.array(z.string())) ?? [];
}

export function removeFormerIndex(storage: KeyValueStorage): void {
  storage.removeItems([FORMER_INDEX_KEY]);
}

/** Moves a book of format 1's cache into `directory`. Null when its files or its responses were purged. */
export async function adoptFormerBook(
  { key, responses }: { key: string; responses: ResponseStore },
  directory: DownloadDirectory,
  itemId: string,
): Promise<DownloadManifest | null> {
  const reading = responses.get(getReadingManifest(itemId));
  if (!reading || !responses.get(getItem(itemId))) return null;
  const isArchive = reading.pages !== null;
  const file = { role: "media" as const, itemId, name: isArchive ? "cached.zip" : "cached.epub", isArchive };
  const formerPath = [key, itemId, reading.revision, isArchive ? "pages" : "book.epub"].join("/");
  const path = directory.getPath(itemId, { ...file, sizeBytes: 0 });
  const sizeBytes = await directory.files.adoptFormerBook(formerPath, path);
  return sizeBytes === null ? null : { files: [{ ...file, sizeBytes }], playback: null, reading };
}
