import path from "node:path";
import type { ItemKind } from "@mantel/contract/items";
import { and, eq } from "drizzle-orm";
import { getAbsolutePath } from "../../catalog/media-files";
import { items, mediaFiles } from "../../catalog/schema";
import type { Database } from "../../database/connection";

export type FindItemId = (kind: ItemKind, localPath: string) => string | undefined;

/** Finds the item of a kind that has a file, or the only such item with files in a directory. */
export async function createItemIndex(database: Database, libraryId: string): Promise<FindItemId> {
  const { rootPath, relativePath } = mediaFiles;
  const files = await database
    .select({
      rootPath,
      relativePath,
      id: items.id,
      kind: items.kind,
      parentId: items.parentId,
      seriesId: items.seriesId,
    })
    .from(mediaFiles)
    .innerJoin(items, eq(items.id, mediaFiles.itemId))
    .where(and(eq(mediaFiles.libraryId, libraryId), eq(mediaFiles.status, "indexed")));

  // Null marks a directory that several items share.
  const itemIds = new Map<string, string | null>();
  function addPaths(kind: ItemKind, itemId: string, file: (typeof files)[number]): void {
    let currentPath = getAbsolutePath(file).normalize();
    while (currentPath.length > file.rootPath.length) {
      const key = `${kind} ${currentPath}`;
      itemIds.set(key, itemIds.has(key) && itemIds.get(key) !== itemId ? null : itemId);
      currentPath = path.dirname(currentPath);
    }
  }

  for (const file of files) {
    addPaths(file.kind, file.id, file);
    if (file.seriesId) addPaths("series", file.seriesId, file);
    if (file.kind === "track" && file.parentId) addPaths("album", file.parentId, file);
  }
  return (kind, localPath) => itemIds.get(`${kind} ${localPath.normalize()}`) ?? undefined;
}
