import type { Download, DownloadRequest } from "@mantel/contract/downloads";
import pLimit, { type LimitFunction } from "p-limit";
import type { ApiClient } from "../../api/client";
import { deleteDownload, getDownload, postDownload } from "../../api/downloads";
import type { DownloadDirectory } from "./download-directory";
import type { DownloadEntry, DownloadFailure, DownloadIndex } from "./download-index";
import type { DownloadPins } from "./download-pins";

/** Left free for the system and for the app's own databases. */
export const RESERVED_BYTES = 200 * 1024 ** 2;
const CONCURRENT_REQUEST_COUNT = 3;
const CONCURRENT_TRANSFER_COUNT = 3;
/** Only started transfers go on while iOS has suspended the app, so a whole album starts at once. */
const CONCURRENT_BACKGROUND_TRANSFER_COUNT = 32;
const FIRST_POLL_DELAY_MS = 100;
const POLL_INTERVAL_MS = 2000;

export type DownloadActivity =
  | { phase: "preparing"; percent: number }
  | {
      phase: "transferring";
      receivedBytes: number;
      totalBytes: number;
      /** Null until bytes have arrived. */
      bytesPerSecond: number | null;
    };

/** A failure that another attempt wouldn't change. */
export class DownloadError extends Error {
  constructor(readonly failure: DownloadFailure) {
    super(`The download failed with ${failure}`);
  }
}

export interface DownloadRunOptions {
  client: ApiClient;
  index: DownloadIndex;
  directory: DownloadDirectory;
  pins: DownloadPins;
  createRequest: (entry: DownloadEntry) => DownloadRequest;
  reportActivity: (itemId: string, activity: DownloadActivity) => void;
}

/** Resolves early when `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endWait, delayMs);
    signal.addEventListener("abort", endWait);
    function endWait(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", endWait);
      resolve();
    }
  });
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("The download was aborted");
}

/** One attempt at a download: its items, the server's preparation, and the transfer of the files that are missing. */
export class DownloadRunner {
  private readonly limitRequests = pLimit(CONCURRENT_REQUEST_COUNT);
  private readonly limitTransfers: LimitFunction;
  /** By item ID, the space that each running download still needs. */
  private readonly claimedBytes = new Map<string, number>();

  constructor(private readonly options: DownloadRunOptions) {
    const { continuesInBackground } = options.directory.files;
    this.limitTransfers = pLimit(
      continuesInBackground ? CONCURRENT_BACKGROUND_TRANSFER_COUNT : CONCURRENT_TRANSFER_COUNT,
    );
  }

  /** Resolves once every file is on disk. Settles only when nothing more is written. */
  async runDownload(entry: DownloadEntry, signal: AbortSignal): Promise<void> {
    const { index } = this.options;
    const download = await this.prepareDownload(entry, signal);
    index.setManifest(entry.itemId, download);
    const sizeBytes = download.files.reduce((total, file) => total + file.sizeBytes, 0);
    index.updateEntries([entry.itemId], { sizeBytes });
    try {
      await this.transferFiles({ ...entry, sizeBytes }, download, signal);
    } finally {
      this.claimedBytes.delete(entry.itemId);
    }
  }

  private async prepareDownload(entry: DownloadEntry, signal: AbortSignal): Promise<Download> {
    const { client, index, pins, createRequest, reportActivity } = this.options;
    let download = await this.limitRequests(async () => {
      assertNotAborted(signal);
      await pins.pinResponses(entry);
      return client.send(postDownload(createRequest(entry)));
    });
    index.updateEntries([entry.itemId], { downloadId: download.id });
    // The entry was removed while the request ran, so nothing else knows of this download.
    if (!index.getEntry(entry.itemId)) await client.send(deleteDownload(download.id));
    for (let delayMs = FIRST_POLL_DELAY_MS; download.status === "preparing"; delayMs *= 2) {
      assertNotAborted(signal);
      reportActivity(entry.itemId, { phase: "preparing", percent: download.percent });
      await waitForDelay(Math.min(delayMs, POLL_INTERVAL_MS), signal);
      assertNotAborted(signal);
      download = await client.send(getDownload(download.id));
    }
    assertNotAborted(signal);
    if (download.status === "ready") return download;
    throw new DownloadError(
      download.error?.code === "server_disk_full" ? "serverDiskFull" : "conversionFailed",
    );
  }

  private async claimSpace(itemId: string, requiredBytes: number): Promise<void> {
    const freeBytes = await this.options.directory.files.getFreeBytes();
    const otherBytes = [...this.claimedBytes.values()].reduce((total, bytes) => total + bytes, 0);
    if (requiredBytes + otherBytes + RESERVED_BYTES > freeBytes) throw new DownloadError("deviceDiskFull");
    this.claimedBytes.set(itemId, requiredBytes);
  }

  private async transferFiles(
    { itemId, groupId, sizeBytes: totalBytes }: DownloadEntry,
    { files }: Download,
    signal: AbortSignal,
  ): Promise<void> {
    const { client, directory, reportActivity } = this.options;
    const missingBytes = await Promise.all(files.map((file) => directory.getMissingBytes(groupId, file)));
    const initialMissingBytes = missingBytes.reduce((total, bytes) => total + bytes, 0);
    // An archive and its entries are both on disk for a moment.
    const unpackedBytes = files.reduce((total, file) => total + (file.isArchive ? file.sizeBytes : 0), 0);
    await this.claimSpace(itemId, initialMissingBytes + unpackedBytes);

    let remainingBytes = initialMissingBytes;
    let firstSample: { timeMs: number; remainingBytes: number } | undefined;
    const reportProgress = (fileIndex: number, fileMissingBytes: number): void => {
      remainingBytes += fileMissingBytes - (missingBytes[fileIndex] ?? 0);
      missingBytes[fileIndex] = fileMissingBytes;
      this.claimedBytes.set(itemId, remainingBytes + unpackedBytes);
      firstSample ??= { timeMs: Date.now(), remainingBytes };
      const elapsedSeconds = (Date.now() - firstSample.timeMs) / 1000;
      reportActivity(itemId, {
        phase: "transferring",
        receivedBytes: totalBytes - remainingBytes,
        totalBytes,
        bytesPerSecond:
          elapsedSeconds > 0 ? (firstSample.remainingBytes - remainingBytes) / elapsedSeconds : null,
      });
    };

    const errors: unknown[] = [];
    await Promise.all(
      files.map((file, fileIndex) =>
        this.limitTransfers(async () => {
          if (signal.aborted || errors.length > 0) return;
          await directory.fetchFile({
            groupId,
            file,
            resolveUrl: () => client.resolveUrl(file.url),
            signal,
            onProgress: (receivedBytes) => reportProgress(fileIndex, file.sizeBytes - receivedBytes),
          });
          reportProgress(fileIndex, 0);
        }).catch((error: unknown) => errors.push(error)),
      ),
    );
    assertNotAborted(signal);
    if (errors.length === 0) return;
    // Neither platform reports a full disk in a form of its own.
    if ((await directory.files.getFreeBytes()) < RESERVED_BYTES) throw new DownloadError("deviceDiskFull");
    throw errors[0];
  }
}
