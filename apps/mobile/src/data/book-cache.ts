import { z } from "zod";
import type { Files, KeyValueStorage } from "../platform/types";
import type { Connection } from "./connection";
import { readJson, writeJson } from "./storage";

const CACHE_LIMIT_BYTES = 2 * 1024 ** 3;
const RECENT_ITEM_IDS_KEY = "reader/recentItemIds";

/** Least recently opened first. The files of each are under `connection.key/itemId`. */
export function listCachedBookIds(storage: KeyValueStorage): string[] {
  return readJson(storage, RECENT_ITEM_IDS_KEY, z.array(z.string())) ?? [];
}

/** Marks `itemId` as the most recently opened. Removes the books past the limit, and those without files. */
export async function recordBookUse(
  { key, storage }: Connection,
  files: Files,
  itemId: string,
): Promise<void> {
  const listIdsExcept = (excludedId: string): string[] =>
    listCachedBookIds(storage).filter((id) => id !== excludedId);
  writeJson(storage, RECENT_ITEM_IDS_KEY, [...listIdsExcept(itemId), itemId]);
  let totalBytes = 0;
  for (const id of listCachedBookIds(storage).reverse()) {
    const sizeBytes = await files.getSizeBytes(`${key}/${id}`);
    totalBytes += sizeBytes;
    if (id === itemId || (sizeBytes > 0 && totalBytes <= CACHE_LIMIT_BYTES)) continue;
    await files.removeDirectory(`${key}/${id}`);
    writeJson(storage, RECENT_ITEM_IDS_KEY, listIdsExcept(id));
  }
}
