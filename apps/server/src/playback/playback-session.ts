import { randomUUID } from "node:crypto";
import type { PlaybackRequest, PlaybackSession } from "@mantel/contract/playback";
import type { Login } from "../accounts/logins";
import { getDefaultAudioStream, listPresentFiles } from "../catalog/media-files";
import type { MediaFileRow } from "../catalog/schema";
import { getVisibleItemRow } from "../catalog/visibility";
import type { Database } from "../database/connection";
import { createNotFoundError, HttpError } from "../http/errors";
import { createSignedUrl } from "../http/signed-urls";

function createDirectUrl(login: Login, file: MediaFileRow): string {
  return createSignedUrl(login, `/api/files/${file.id}/original`);
}

export async function createPlaybackSession(
  database: Database,
  login: Login,
  itemId: string,
  request: PlaybackRequest,
): Promise<PlaybackSession> {
  const item = await getVisibleItemRow(database, login.account, itemId);
  if (item.format !== "video" && item.format !== "audio") {
    throw new HttpError(400, "not_playable", `An item of kind ${item.kind} has no audio or video`);
  }
  const files = (await listPresentFiles(database, item.id)).filter(({ status }) => status === "indexed");
  const file = files.find(({ id }) => request.versionId === undefined || id === request.versionId);
  if (!file) throw createNotFoundError("version");

  const hasParts = item.kind === "audiobook" && files.length > 1;
  return {
    id: randomUUID(),
    itemId: item.id,
    mode: "direct",
    streamUrl: createDirectUrl(login, file),
    versionId: file.id,
    audioTrack: getDefaultAudioStream(file)?.index ?? null,
    subtitleTrack: null,
    audioTracks: file.streams?.audio ?? [],
    subtitleTracks: [],
    parts: hasParts
      ? files.map((part) => ({ streamUrl: createDirectUrl(login, part), startMs: part.startMs }))
      : undefined,
  };
}
