import type { DownloadFailure } from "../../data/downloads/download-index";
import type { ColorName } from "../../ui/palettes";
import { formatDuration, joinMetadataFields } from "../item-text";
import type { DownloadStatus } from "./download-status";

const FAILURE_TEXTS: Record<DownloadFailure, string> = {
  connectionLost: "the connection dropped",
  serverError: "the server couldn’t send it",
  deviceDiskFull: "not enough space on this device",
  serverDiskFull: "the server’s disk is full",
  conversionFailed: "the server couldn’t convert it",
  itemRemoved: "it’s no longer on the server",
};

export const STATUS_COLORS: Record<DownloadStatus["type"], ColorName> = {
  none: "textSecondary",
  queued: "textSecondary",
  paused: "textSecondary",
  waitingForWifi: "textSecondary",
  waitingForServer: "textSecondary",
  preparing: "info",
  transferring: "accent",
  failed: "danger",
  complete: "success",
};

export function formatSize(sizeBytes: number): string {
  if (sizeBytes >= 999.5e6) return `${(sizeBytes / 1e9).toFixed(1)} GB`;
  return sizeBytes >= 1e6 ? `${Math.round(sizeBytes / 1e6)} MB` : `${Math.ceil(sizeBytes / 1e3)} KB`;
}

/** Empty for an item without a download. */
export function describeStatus(status: DownloadStatus): string {
  switch (status.type) {
    case "none":
      return "";
    case "queued":
      return "Waiting for its turn";
    case "paused":
      return "Paused";
    case "waitingForWifi":
      return "Waiting for Wi-Fi";
    case "waitingForServer":
      return "Waiting for the server";
    case "preparing":
      return status.percent > 0 ? `Preparing · ${status.percent}%` : "Preparing on the server";
    case "transferring": {
      const { receivedBytes, totalBytes, remainingSeconds } = status;
      const percent = Math.floor((100 * receivedBytes) / Math.max(1, totalBytes));
      const timeText =
        remainingSeconds !== null &&
        remainingSeconds >= 60 &&
        `about ${formatDuration(remainingSeconds * 1000)}`;
      return joinMetadataFields(`${percent}% of ${formatSize(totalBytes)}`, timeText);
    }
    case "failed":
      return `Failed: ${FAILURE_TEXTS[status.failure]}`;
    case "complete":
      return joinMetadataFields("Downloaded", formatSize(status.sizeBytes));
  }
}
