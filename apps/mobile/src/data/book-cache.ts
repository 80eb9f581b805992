import type { ReadingManifest } from "@mantel/contract/reading";
import { z } from "zod";
import type { Files, KeyValueStorage, Unzip } from "../platform/types";
import type { Connection } from "./connection";
import { readJson, writeJson } from "./storage";

const CACHE_LIMIT_BYTES = 2 * 1024 ** 3;
const RECENT_ITEM_IDS_KEY = "reader/recentItemIds";

export interface CacheRequest {
  files: Files;
  connection: Connection;
  itemId: string;
  manifest: Pick<ReadingManifest, "revision" | "downloadUrl">;
  signal: AbortSignal;
}

function getPath({ connection, itemId, manifest }: CacheRequest, name: string): string {
  return `${connection.key}/${itemId}/${manifest.revision}/${name}`;
}

/** Least recently opened first. */
export function listCachedBookIds(storage: KeyValueStorage): string[] {
  return readJson(storage, RECENT_ITEM_IDS_KEY, z.array(z.string())) ?? [];
}

/** Marks the item as the most recently opened, and removes the least recent ones while the cache is over its limit. */
async function trimCache({ files, connection, itemId }: CacheRequest): Promise<void> {
  const otherIds = listCachedBookIds(connection.storage).filter((id) => id !== itemId);
  while (otherIds.length > 0 && (await files.getSizeBytes(connection.key)) > CACHE_LIMIT_BYTES) {
    await files.removeDirectory(`${connection.key}/${otherIds.shift()}`);
  }
  writeJson(connection.storage, RECENT_ITEM_IDS_KEY, [...otherIds, itemId]);
}

/** Replaces whatever is cached of the item, such as an earlier revision. */
async function downloadItem(request: CacheRequest, path: string): Promise<void> {
  const { files, connection, itemId, manifest, signal } = request;
  await files.removeDirectory(`${connection.key}/${itemId}`);
  await files.download(connection.client.resolveUrl(manifest.downloadUrl), path, signal);
}

/** Resolves with the EPUB as base64, and downloads it unless it is cached. */
export async function loadEpub(request: CacheRequest): Promise<string> {
  const path = getPath(request, "book.epub");
  await trimCache(request);
  if (!(await request.files.exists(path))) await downloadItem(request, path);
  return request.files.readBase64(path);
}

/** The URIs of a comic's cached pages, by page index. Empty when it isn't cached. */
export async function listCachedPages(request: CacheRequest): Promise<string[]> {
  await trimCache(request);
  return request.files.listUris(getPath(request, "pages"));
}

export async function downloadComic(request: CacheRequest, unzip: Unzip): Promise<void> {
  const archivePath = getPath(request, "pages.cbz");
  await downloadItem(request, archivePath);
  await unzip(archivePath, getPath(request, "pages"));
}
