import { randomUUID } from "node:crypto";
import { basename } from "node:path";
import { and, eq } from "drizzle-orm";
import { mediaFiles, type MediaFileRow } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import { groupBy } from "../../utilities/group-by";
import type { FileEntry } from "../directory-contents";
import type { FileDraft } from "../works";
import { isFoundByAnyOf } from "./lookups";

export interface ScannedFile extends Pick<
  MediaFileRow,
  "rootPath" | "fingerprint" | "scannerVersion" | "hasTransientError" | "contentHash" | "status" | "error"
> {
  entry: FileEntry;
}

export type KnownFile = Pick<MediaFileRow, "id" | "itemId" | "relativePath" | "contentHash"> & {
  hasMoved?: boolean;
};

const knownFileColumns = {
  id: mediaFiles.id,
  itemId: mediaFiles.itemId,
  relativePath: mediaFiles.relativePath,
  contentHash: mediaFiles.contentHash,
};

/** Finds the row of each file, all of one root: by its path, or else a missing file with its content. Keyed by path. */
export async function matchFiles(
  database: Database,
  libraryId: string,
  files: ScannedFile[],
): Promise<Map<string, KnownFile>> {
  const isInLibrary = eq(mediaFiles.libraryId, libraryId);
  const isInRoot = and(isInLibrary, eq(mediaFiles.rootPath, files[0]?.rootPath ?? ""));
  const paths = files.map(({ entry }) => entry.path);
  const rowsAtPath = await database
    .select(knownFileColumns)
    .from(mediaFiles)
    .where(isFoundByAnyOf(mediaFiles.relativePath, paths, isInRoot));
  const matches = new Map<string, KnownFile>(rowsAtPath.map((row) => [row.relativePath, row]));

  const newFiles = files.filter(({ entry }) => !matches.has(entry.path));
  const contentHashes = newFiles.map(({ contentHash }) => contentHash);
  const missingRows = await database
    .select(knownFileColumns)
    .from(mediaFiles)
    .where(
      isFoundByAnyOf(
        mediaFiles.contentHash,
        contentHashes,
        and(isInLibrary, eq(mediaFiles.status, "missing")),
      ),
    )
    .orderBy(mediaFiles.relativePath);
  const matchedIds = new Set(rowsAtPath.map(({ id }) => id));
  const candidatesByHash = groupBy(
    missingRows.filter(({ id }) => !matchedIds.has(id)),
    ({ contentHash }) => contentHash,
  );
  for (const { entry, contentHash } of newFiles) {
    const candidates: KnownFile[] = candidatesByHash.get(contentHash) ?? [];
    // Among identical copies, the one of the same name is the one that moved.
    const index = candidates.findIndex(({ relativePath }) => basename(relativePath) === basename(entry.path));
    const [row] = candidates.splice(Math.max(index, 0), 1);
    if (row) matches.set(entry.path, { ...row, hasMoved: true });
  }
  return matches;
}

export function createFileRow(
  libraryId: string,
  { entry, ...file }: ScannedFile,
  known: KnownFile | undefined,
  draft: (FileDraft & { itemId: string }) | undefined,
): MediaFileRow {
  return {
    id: known?.id ?? randomUUID(),
    libraryId,
    // A file that has become unreadable keeps its item, for when it is repaired.
    itemId: draft?.itemId ?? known?.itemId ?? null,
    ...file,
    relativePath: entry.path,
    sizeBytes: entry.sizeBytes,
    modifiedAtMs: entry.modifiedAtMs,
    versionLabel: draft?.versionLabel || null,
    startMs: draft?.startMs ?? 0,
    durationMs: draft?.durationMs ?? null,
    container: draft?.container ?? null,
    bitrate: draft?.bitrate ?? null,
    streams: draft?.streams ?? null,
  };
}
