import type * as Downloads from "@mantel/contract/downloads";
import { downloadAccessSchema, downloadEstimatesSchema, downloadSchema } from "@mantel/contract/downloads";
import { ANY_BODY, type Endpoint } from "./endpoint";
import { MEDIA_TIMEOUT_MS } from "./playback";

const REPEATABLE_POST = { method: "POST", isRepeatable: true, timeoutMs: MEDIA_TIMEOUT_MS } as const;

export function postDownload(body: Downloads.DownloadRequest): Endpoint<Downloads.Download> {
  return { ...REPEATABLE_POST, path: "/api/downloads", body, schema: downloadSchema };
}

export function getDownload(downloadId: string): Endpoint<Downloads.Download> {
  return { method: "GET", path: `/api/downloads/${downloadId}`, schema: downloadSchema };
}

/** Cancels the preparation, or frees the prepared files. */
export function deleteDownload(downloadId: string): Endpoint {
  return { method: "DELETE", path: `/api/downloads/${downloadId}`, schema: ANY_BODY };
}

export function postDownloadEstimates(
  body: Downloads.DownloadEstimateRequest,
): Endpoint<Downloads.DownloadEstimates> {
  return { ...REPEATABLE_POST, path: "/api/download-estimates", body, schema: downloadEstimatesSchema };
}

export function postDownloadAccess(itemIds: string[]): Endpoint<Downloads.DownloadAccess> {
  return {
    ...REPEATABLE_POST,
    path: "/api/download-access",
    body: { itemIds },
    schema: downloadAccessSchema,
  };
}
