import { playbackSessionSchema, type PlaybackRequest, type PlaybackSession } from "@mantel/contract/playback";
import type { ApiClient } from "./client";

/** Asks the server how to play an item. The answer is never cached, as its URLs belong to one login. */
export function requestPlayback(
  client: ApiClient,
  itemId: string,
  body: PlaybackRequest,
): Promise<PlaybackSession> {
  return client.send({ method: "POST", path: `/api/playback/${itemId}`, body }, playbackSessionSchema);
}
