import type { Download, DownloadRequest } from "@mantel/contract/downloads";
import pLimit, { type LimitFunction } from "p-limit";
import type { ApiClient } from "../../api/client";
import { getDownload, postDownload } from "../../api/downloads";
import type { DownloadDirectory } from "./download-directory";
import type { DownloadEntry, DownloadFailure } from "./download-index";
import type { DownloadPins } from "./download-pins";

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
  directory: DownloadDirectory;
  pins: DownloadPins;
  createRequest: (entry: DownloadEntry) => DownloadRequest;
  /** The space that must stay free. */
  reservedBytes: number;
  /** Called with each answer of the server, before any of its files is transferred. */
  reportDownload: (itemId: string, download: Download) => void;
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

export function sumFileBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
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
  async runDownload(entry: DownloadEntry, signal: AbortSignal): Promise<Download> {
    const download = await this.prepareDownload(entry, signal);
    try {
      await this.transferFiles(entry, download, signal);
      return download;
    } finally {
      this.claimedBytes.delete(entry.itemId);
    }
  }

  private async prepareDownload(entry: DownloadEntry, signal: AbortSignal): Promise<Download> {
    const { client, pins, createRequest, reportActivity, reportDownload } = this.options;
    let download = await this.limitRequests(async () => {
      assertNotAborted(signal);
      await pins.pinResponses(entry);
      return client.send(postDownload(createRequest(entry)));
    });
    reportDownload(entry.itemId, download);
    for (let delayMs = FIRST_POLL_DELAY_MS; download.status === "preparing"; delayMs *= 2) {
      assertNotAborted(signal);
      reportActivity(entry.itemId, { phase: "preparing", percent: download.percent });
      await waitForDelay(Math.min(delayMs, POLL_INTERVAL_MS), signal);
      assertNotAborted(signal);
      download = await client.send(getDownload(download.id));
      reportDownload(entry.itemId, download);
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
    if (requiredBytes + otherBytes + this.options.reservedBytes > freeBytes)
      throw new DownloadError("deviceDiskFull");
    this.claimedBytes.set(itemId, requiredBytes);
  }

  private async transferFiles(
    { itemId, groupId }: DownloadEntry,
    { files }: Download,
    signal: AbortSignal,
  ): Promise<void> {
    const { client, directory, reportActivity } = this.options;
    const totalBytes = sumFileBytes(files);
    const missingBytes = await Promise.all(files.map((file) => directory.getMissingBytes(groupId, file)));
    const initialMissingBytes = missingBytes.reduce((total, bytes) => total + bytes, 0);
    // An archive and its entries are both on disk for a moment.
    const unpackedBytes = sumFileBytes(files.filter(({ isArchive }) => isArchive));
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
    if ((await directory.files.getFreeBytes()) < this.options.reservedBytes)
      throw new DownloadError("deviceDiskFull");
    throw errors[0];
  }
}
