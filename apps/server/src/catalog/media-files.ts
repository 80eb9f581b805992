import path from "node:path";
import type { MediaVersion } from "@mantel/contract/items";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { prepareOnce } from "../database/queries";
import { findDefaultAudio } from "../formats/media-streams";
import { groupBy, type NonEmptyArray } from "../utilities/group-by";
import { mediaFiles, type MediaFileRow } from "./schema";
import { removeTrackSuffix } from "./track-paths";

/** Parts in timeline order, and among the first parts, the best version's first. */
export const VERSION_ORDER = [
  mediaFiles.startMs,
  mediaFiles.hasMissingPart,
  sql`(${mediaFiles.streams} -> 'video' ->> 'width')::numeric desc nulls last`,
  sql`${mediaFiles.bitrate} desc nulls last`,
  mediaFiles.relativePath,
];

const getFilesStatement = prepareOnce((database) =>
  database
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.itemId, sql.placeholder("itemId")), ne(mediaFiles.status, "missing")))
    .orderBy(...VERSION_ORDER)
    .prepare("files_of_item"),
);

/** An audiobook's parts in timeline order, or a video's versions with the best first. Includes unreadable files. */
export function listPresentFiles(database: Database, itemId: string): Promise<MediaFileRow[]> {
  return getFilesStatement(database).execute({ itemId });
}

/** The files of one version: a whole video, or its parts in order. The first one's ID is the version's. */
export type VersionFiles = NonEmptyArray<MediaFileRow>;

/** Keeps the order of `files`, which is `VERSION_ORDER`. */
export function groupVersions(files: MediaFileRow[]): VersionFiles[] {
  return [...groupBy(files, ({ id, partGroup }) => partGroup ?? id).values()];
}

/** The indexed files of the version that has `file`. */
export async function listVersionFiles(database: Database, file: MediaFileRow): Promise<VersionFiles> {
  if (file.partGroup === null || file.itemId === null) return [file];
  const [firstPart = file, ...laterParts] = (await listPresentFiles(database, file.itemId)).filter(
    ({ partGroup, status }) => partGroup === file.partGroup && status === "indexed",
  );
  return [firstPart, ...laterParts];
}

export function sumDurationsMs(files: Pick<MediaFileRow, "durationMs">[]): number {
  return files.reduce((totalMs, { durationMs }) => totalMs + (durationMs ?? 0), 0);
}

export function getAbsolutePath(file: Pick<MediaFileRow, "rootPath" | "relativePath">): string {
  return path.join(file.rootPath, removeTrackSuffix(file.relativePath));
}

export function serializeVersion(itemId: string, file: MediaFileRow): MediaVersion {
  const video = file.streams?.video;
  const audio = findDefaultAudio(file.streams?.audio ?? []);
  return {
    id: file.id,
    itemId,
    label: file.versionLabel,
    container: file.container ?? "",
    videoCodec: video?.codec ?? null,
    audioCodec: audio?.codec ?? null,
    audioChannelCount: audio?.channelCount ?? null,
    width: video?.width ?? null,
    height: video?.height ?? null,
    bitrate: file.bitrate ?? 0,
    hdr: Boolean(video?.hdrFormat),
    lossless: audio?.lossless ?? false,
    sizeBytes: file.sizeBytes,
    durationMs: file.durationMs,
  };
}
