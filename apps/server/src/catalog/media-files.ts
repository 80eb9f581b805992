import path from "node:path";
import type { MediaVersion } from "@mantel/contract/items";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { prepareOnce } from "../database/queries";
import { findDefaultAudio } from "../formats/media-streams";
import { mediaFiles, type MediaFileRow } from "./schema";

const getFilesStatement = prepareOnce((database) =>
  database
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.itemId, sql.placeholder("itemId")), ne(mediaFiles.status, "missing")))
    .orderBy(
      mediaFiles.startMs,
      sql`(${mediaFiles.streams} -> 'video' ->> 'width')::numeric desc nulls last`,
      sql`${mediaFiles.bitrate} desc nulls last`,
      mediaFiles.relativePath,
    )
    .prepare("files_of_item"),
);

/** An audiobook's parts in timeline order, or a video's versions with the best first. Includes unreadable files. */
export function listPresentFiles(database: Database, itemId: string): Promise<MediaFileRow[]> {
  return getFilesStatement(database).execute({ itemId });
}

export function getAbsolutePath(file: Pick<MediaFileRow, "rootPath" | "relativePath">): string {
  return path.join(file.rootPath, file.relativePath);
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
