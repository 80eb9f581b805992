import { randomUUID } from "node:crypto";
import { mediaFiles, type MediaFileRow } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import type { ProviderIds } from "../../formats/provider-ids";
import type { FileEntry } from "../directory-contents";
import { isPresentInLibrary } from "../indexed-files";
import type { FileDraft } from "../works";
import { isFoundByAnyOf } from "./lookups";

export interface ScannedFile extends Pick<
  MediaFileRow,
  | "rootPath"
  | "fingerprint"
  | "groupKey"
  | "scannerVersion"
  | "hasTransientError"
  | "contentHash"
  | "status"
  | "error"
> {
  entry: FileEntry;
}

export type KnownFile = Pick<
  MediaFileRow,
  "id" | "itemId" | "contentHash" | "hasMoved" | "partGroup" | "scannerVersion"
>;

/** The rows at the paths of `files`, which are all of one root, by path. */
export async function findKnownFiles(
  database: Database,
  libraryId: string,
  files: ScannedFile[],
): Promise<Map<string, KnownFile>> {
  const { id, itemId, relativePath, contentHash, hasMoved, partGroup, scannerVersion } = mediaFiles;
  const paths = files.map(({ entry }) => entry.path);
  const rows = await database
    .select({ id, itemId, relativePath, contentHash, hasMoved, partGroup, scannerVersion })
    .from(mediaFiles)
    .where(isFoundByAnyOf(relativePath, paths, isPresentInLibrary(libraryId, files[0]?.rootPath ?? "")));
  return new Map(rows.map((row) => [row.relativePath, row]));
}

export function createFileRow(
  libraryId: string,
  { entry, ...file }: ScannedFile,
  known: KnownFile | undefined,
  draft: (FileDraft & { itemId: string; providerIds?: ProviderIds }) | undefined,
): MediaFileRow {
  return {
    id: known?.id ?? randomUUID(),
    libraryId,
    ...file,
    // A file that has become unreadable keeps its item and its hash, for when it is repaired or moved.
    itemId: draft?.itemId ?? known?.itemId ?? null,
    contentHash: file.contentHash ?? known?.contentHash ?? null,
    hasMoved: !draft && known?.hasMoved === true,
    relativePath: entry.path,
    sizeBytes: entry.sizeBytes,
    modifiedAtMs: entry.modifiedAtMs,
    versionLabel: draft?.versionLabel || null,
    partGroup: draft?.partGroup ?? null,
    hasMissingPart: draft?.hasMissingPart ?? false,
    providerIds: draft?.providerIds ?? null,
    startMs: draft?.startMs ?? 0,
    durationMs: draft?.durationMs ?? null,
    container: draft?.container ?? null,
    bitrate: draft?.bitrate ?? null,
    streams: draft?.streams ?? null,
  };
}
