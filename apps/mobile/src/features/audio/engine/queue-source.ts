import { trackListSchema, type TrackQuery } from "@mantel/contract/tracks";
import { buildPath, type ApiClient } from "../../../api/client";
import { createQueue, shuffleQueue, type Queue, type QueueTrack } from "../queue";

export async function fetchQueueTracks(client: ApiClient, query: TrackQuery): Promise<QueueTrack[]> {
  const groups = await client.get(buildPath("/api/tracks", query), trackListSchema);
  return groups.flatMap(({ album, tracks }) => tracks.map((track) => ({ ...track, album })));
}

/** Starts at a random track when `isShuffled`; otherwise at `firstTrackId`, or at the first track. */
export function createStartQueue(tracks: QueueTrack[], isShuffled: boolean, firstTrackId?: string): Queue {
  if (isShuffled) return shuffleQueue(createQueue(tracks, Math.floor(Math.random() * tracks.length)));
  const firstIndex = tracks.findIndex(({ id }) => id === firstTrackId);
  return createQueue(tracks, Math.max(0, firstIndex));
}
