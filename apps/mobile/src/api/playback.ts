import { playbackSessionSchema, type PlaybackRequest, type PlaybackSession } from "@mantel/contract/playback";
import { pageTextSchema, readingManifestSchema, type ReadingManifest } from "@mantel/contract/reading";
import { ANY_BODY, type Endpoint } from "./endpoint";
import { getItem } from "./items";

/** For a request that opens a media file. It exceeds a disk's spin-up and the server's default media timeout of 15 s. */
export const MEDIA_TIMEOUT_MS = 20_000;

/** Asks the server how to play an item. The response's URLs belong to one login. */
export function postPlayback(itemId: string, body: PlaybackRequest): Endpoint<PlaybackSession> {
  const path = `/api/playback/${itemId}`;
  return {
    method: "POST",
    path,
    body,
    schema: playbackSessionSchema,
    isRepeatable: true,
    timeoutMs: MEDIA_TIMEOUT_MS,
  };
}

/** Stops the session's ffmpeg and frees its segments. */
export function deletePlaybackSession(sessionId: string): Endpoint {
  return { method: "DELETE", path: `/api/playback-sessions/${sessionId}`, schema: ANY_BODY };
}

export function getReadingManifest(itemId: string): Endpoint<ReadingManifest> {
  return {
    method: "GET",
    path: `${getItem(itemId).path}/reading`,
    schema: readingManifestSchema,
    timeoutMs: MEDIA_TIMEOUT_MS,
  };
}

export function getPageText(itemId: string, pageIndex: number): Endpoint<{ text: string }> {
  return { method: "GET", path: `${getItem(itemId).path}/pages/${pageIndex}/text`, schema: pageTextSchema };
}
