import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { eq, sql } from "drizzle-orm";
import { getFileRevision } from "../catalog/file-revision";
import { mediaFiles, type MediaFileRow } from "../catalog/schema";
import { parseId } from "../database/queries";
import type { Job } from "../jobs/job";
import type { Settings } from "../settings";

function getRootDirectory({ dataDirectory }: Settings): string {
  return path.join(dataDirectory, "cache", "videos");
}

function getDirectoryName(file: MediaFileRow): string {
  return `${file.id}_${getFileRevision(file)}`;
}

/** Where a video's extracted subtitles and seek previews are cached. */
export function getDerivedPath(settings: Settings, file: MediaFileRow, fileName: string): string {
  return path.join(getRootDirectory(settings), getDirectoryName(file), fileName);
}

export const deleteOutdatedDerivedFilesJob: Job<undefined> = {
  name: "delete_outdated_derived_files",
  schedule: "25 4 * * *",
  async run({ database, settings }) {
    const rootDirectory = getRootDirectory(settings);
    await mkdir(rootDirectory, { recursive: true });
    const directoryNames = await readdir(rootDirectory);
    const fileIds = directoryNames.map((name) => parseId(name.split("_")[0] ?? ""));
    const files = await database
      .select()
      .from(mediaFiles)
      .where(eq(mediaFiles.id, sql`any(${sql.param(fileIds)}::uuid[])`));
    const currentNames = new Set(files.map(getDirectoryName));
    for (const name of directoryNames) {
      if (!currentNames.has(name)) await rm(path.join(rootDirectory, name), { recursive: true, force: true });
    }
  },
};
