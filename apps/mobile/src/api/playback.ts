import { playbackSessionSchema, type PlaybackRequest, type PlaybackSession } from "@mantel/contract/playback";
import { z } from "zod";
import type { ApiClient } from "./client";

/** Asks the server how to play an item. The answer is never cached, as its URLs belong to one login. */
export function requestPlayback(
  client: ApiClient,
  itemId: string,
  body: PlaybackRequest,
): Promise<PlaybackSession> {
  return client.send({ method: "POST", path: `/api/playback/${itemId}`, body }, playbackSessionSchema);
}

/** Stops the session's ffmpeg and frees its segments. */
export async function endPlaybackSession(client: ApiClient, sessionId: string): Promise<void> {
  await client.send({ method: "DELETE", path: `/api/playback-sessions/${sessionId}` }, z.unknown());
}
