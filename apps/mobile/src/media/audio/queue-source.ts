import { type TrackQuery } from "@mantel/contract/tracks";
import { getTracks } from "../../api/items";
import type { AccountStores } from "../../data/account-stores";
import { type Queue } from "../../data/queue-storage";
import { createQueue, shuffleQueue, type QueueTrack } from "./queue";

export async function fetchQueueTracks(
  { client, items }: AccountStores,
  query: TrackQuery,
): Promise<QueueTrack[]> {
  const groups = await client.send(getTracks(query));
  items.receiveTracks(groups);
  return groups.flatMap(({ album, tracks }) =>
    tracks.map(({ id, durationMs }) => ({ id, durationMs, albumId: album.id })),
  );
}

/** Starts at a random track when `isShuffled`; otherwise at `firstTrackId`, or at the first track. */
export function createStartQueue(tracks: QueueTrack[], isShuffled: boolean, firstTrackId?: string): Queue {
  if (isShuffled) return shuffleQueue(createQueue(tracks, Math.floor(Math.random() * tracks.length)));
  const firstIndex = tracks.findIndex(({ id }) => id === firstTrackId);
  return createQueue(tracks, Math.max(0, firstIndex));
}
