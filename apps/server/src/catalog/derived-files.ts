import { readdir, rm } from "node:fs/promises";
import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../context";
import { parseId } from "../database/queries";
import type { DiskCache } from "../disk-cache";
import type { Job } from "../jobs/job";
import { getFileRevision } from "./file-revision";
import { mediaFiles, type MediaFileRow } from "./schema";

function getEntryName(file: MediaFileRow): string {
  return `${file.id}_${getFileRevision(file)}`;
}

/** Where a video's extracted subtitles and seek previews are cached. */
export function getDerivedPath(cache: DiskCache, file: MediaFileRow, fileName: string): string {
  return cache.getPath("videos", getEntryName(file), fileName);
}

/** Where a CBR is cached as a CBZ. */
export function getConvertedComicPath(cache: DiskCache, file: MediaFileRow): string {
  return cache.getPath("comics", `${getEntryName(file)}.cbz`);
}

/** Deletes the cache entries of files that have changed or are no longer in the catalog. */
export async function deleteOutdatedDerivedFiles({ database, cache }: ServerContext): Promise<void> {
  for (const cacheName of ["videos", "comics"] as const) {
    // The name of an unfinished conversion has no revision.
    const names = (await readdir(cache.getPath(cacheName)).catch(() => [])).filter((name) =>
      name.includes("_"),
    );
    const fileIds = names.map((name) => parseId(name.split("_")[0] ?? ""));
    const files = await database
      .select()
      .from(mediaFiles)
      .where(eq(mediaFiles.id, sql`any(${sql.param(fileIds)}::uuid[])`));
    const currentNames = new Set(files.map(getEntryName));
    for (const name of names) {
      if (!currentNames.has(name.replace(/\.cbz$/, "")))
        await rm(cache.getPath(cacheName, name), { recursive: true, force: true });
    }
  }
}

export const deleteOutdatedDerivedFilesJob: Job<undefined> = {
  name: "delete_outdated_derived_files",
  schedule: "25 4 * * *",
  run: deleteOutdatedDerivedFiles,
};
