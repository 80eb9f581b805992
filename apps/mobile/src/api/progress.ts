import type * as Progress from "@mantel/contract/progress";
import {
  episodeCompletionResponseSchema,
  historyEntrySchema,
  progressSchema,
} from "@mantel/contract/progress";
import { ANY_BODY, type Endpoint } from "./endpoint";

const historySchema = historyEntrySchema.array();

const getPath = (itemId: string): string => `/api/progress/${encodeURIComponent(itemId)}`;

/** The `itemId` in the path of any endpoint of this module. */
export function parseProgressItemId(path: string): string {
  return decodeURIComponent(path.split("/")[3] ?? "");
}

export function getProgress(itemId: string): Endpoint<Progress.Progress> {
  return { method: "GET", path: getPath(itemId), schema: progressSchema };
}

export function putProgress(itemId: string, body: Progress.ProgressWrite): Endpoint {
  return { method: "PUT", path: getPath(itemId), body, schema: ANY_BODY };
}

export function getHistory(itemId: string): Endpoint<Progress.HistoryEntry[]> {
  return { method: "GET", path: `${getPath(itemId)}/history`, schema: historySchema };
}

export function putHistoryEntry(itemId: string, entryId: string, body: Progress.HistoryWrite): Endpoint {
  return { method: "PUT", path: `${getPath(itemId)}/history/${entryId}`, body, schema: ANY_BODY };
}

export function putHiddenFlag(itemId: string, body: Progress.HideFromContinueRequest): Endpoint {
  return { method: "PUT", path: `${getPath(itemId)}/hidden`, body, schema: ANY_BODY };
}

export function deleteHiddenFlag(itemId: string): Endpoint {
  return { method: "DELETE", path: `${getPath(itemId)}/hidden`, schema: ANY_BODY };
}

/** Marks the episodes of the series or season `parentId`. */
export function putEpisodeCompletion(
  parentId: string,
  body: Progress.EpisodeCompletionRequest,
): Endpoint<{ changedEpisodeIds: string[] }> {
  const path = `${getPath(parentId)}/episodes`;
  return { method: "PUT", path, body, schema: episodeCompletionResponseSchema };
}
