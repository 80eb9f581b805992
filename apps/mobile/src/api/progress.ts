import {
  episodeCompletionResponseSchema,
  historyEntrySchema,
  type EpisodeCompletionRequest,
  type HistoryEntry,
} from "@mantel/contract/progress";
import type { Connection } from "./connection";
import { useQuery, type Query } from "./query";

const historySchema = historyEntrySchema.array();

export function usePositionHistory(itemId: string): Query<HistoryEntry[]> {
  return useQuery(`/api/progress/${encodeURIComponent(itemId)}/history`, historySchema);
}

/**
 * Marks the episodes of a series or a season, and returns those that changed. It is never queued: replayed
 * days later, it would override what other devices have done since.
 */
export async function setEpisodesCompleted(
  connection: Connection,
  parentId: string,
  body: EpisodeCompletionRequest,
): Promise<string[]> {
  await connection.pendingWrites.flush();
  const { changedEpisodeIds } = await connection.client.send(
    { method: "PUT", path: `/api/progress/${parentId}/episodes`, body },
    episodeCompletionResponseSchema,
  );
  connection.revalidations.emit();
  return changedEpisodeIds;
}
