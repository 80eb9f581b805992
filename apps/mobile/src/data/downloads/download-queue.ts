import { atom, type Atom } from "jotai";
import { ApiError, hasStatus, isConnectionError, isNotFound } from "../../api/errors";
import type { Store } from "../storage";
import type { DownloadEntry, DownloadFailure, DownloadIndex } from "./download-index";
import {
  DownloadError,
  DownloadRunner,
  waitForDelay,
  type DownloadActivity,
  type DownloadRunOptions,
} from "./download-run";

/** Most of them wait: for the server's preparation, or for a turn to transfer. */
const MAXIMUM_RUN_COUNT = 40;
/** Counted from the last attempt that received more bytes than any before it. */
const MAXIMUM_ATTEMPT_COUNT = 4;
const RETRY_DELAY_MS = 1000;

interface DownloadQueueOptions extends Omit<DownloadRunOptions, "reportActivity"> {
  store: Store;
  index: DownloadIndex;
  /** Whether the account, the network and the address allow `entry` to run now. */
  canRun: (entry: DownloadEntry) => boolean;
  onEnd: (itemId: string, failure: DownloadFailure | null) => Promise<void>;
}

/** Null when another attempt may succeed. */
function findLastingFailure(error: unknown): DownloadFailure | null {
  if (error instanceof DownloadError) return error.failure;
  if (hasStatus(error, 422)) return "conversionFailed";
  return null;
}

/** For the last attempt. A 404 is retried first, because an expired download on the server gives one too. */
function describeFailure(error: unknown): DownloadFailure {
  if (isNotFound(error)) return "itemRemoved";
  return error instanceof ApiError && !isConnectionError(error) ? "serverError" : "connectionLost";
}

/** Runs the queued entries in their order, and retries each. */
export class DownloadQueue {
  /** By item ID, for the runs that are being prepared or transferred. */
  readonly activitiesAtom: Atom<ReadonlyMap<string, DownloadActivity>>;
  private readonly writableActivitiesAtom = atom<ReadonlyMap<string, DownloadActivity>>(new Map());
  private readonly runs = new Map<string, { abortController: AbortController; end: Promise<void> }>();
  private readonly runner: DownloadRunner;

  constructor(private readonly options: DownloadQueueOptions) {
    this.activitiesAtom = this.writableActivitiesAtom;
    this.runner = new DownloadRunner({
      ...options,
      reportActivity: (itemId, activity) => this.setActivity(itemId, activity),
    });
  }

  /** Aborts the runs that may not go on, and starts those that may. Call it after any change of either. */
  updateRuns(): void {
    const { index, canRun } = this.options;
    const isRunnable = (entry?: DownloadEntry): boolean => entry?.state === "queued" && canRun(entry);
    for (const [itemId, { abortController }] of this.runs) {
      if (!isRunnable(index.getEntry(itemId))) abortController.abort();
    }
    for (const entry of index.listEntries()) {
      if (this.runs.size >= MAXIMUM_RUN_COUNT) break;
      if (isRunnable(entry) && !this.runs.has(entry.itemId)) this.startRun(entry);
    }
  }

  /** Resolves once they write nothing more. A run that is still allowed starts again. */
  async abortRuns(itemIds: string[] = [...this.runs.keys()]): Promise<void> {
    const runs = itemIds.flatMap((itemId) => this.runs.get(itemId) ?? []);
    for (const { abortController } of runs) abortController.abort();
    await Promise.all(runs.map(({ end }) => end));
  }

  private startRun(entry: DownloadEntry): void {
    const abortController = new AbortController();
    const { signal } = abortController;
    const end = this.runAttempts(entry, signal)
      .then((failure) => (signal.aborted ? undefined : this.options.onEnd(entry.itemId, failure)))
      .then(
        () => this.endRun(entry.itemId),
        // Storage failed, so the entry is still queued. Its run stays registered, or it would start again at once.
        (error: unknown) => console.warn(`Recording the download of ${entry.itemId} failed`, error),
      );
    this.runs.set(entry.itemId, { abortController, end });
  }

  private endRun(itemId: string): void {
    this.runs.delete(itemId);
    this.setActivity(itemId, undefined);
    this.updateRuns();
  }

  /** Resolves with null on success, and when `signal` has aborted. */
  private async runAttempts(entry: DownloadEntry, signal: AbortSignal): Promise<DownloadFailure | null> {
    let mostReceivedBytes = 0;
    let attemptCount = 0;
    while (!signal.aborted) {
      try {
        await this.runner.runDownload(entry, signal);
        return null;
      } catch (error) {
        if (signal.aborted) return null;
        const lastingFailure = findLastingFailure(error);
        if (lastingFailure) return lastingFailure;
        const receivedBytes = this.getReceivedBytes(entry.itemId);
        attemptCount = receivedBytes > mostReceivedBytes ? 0 : attemptCount + 1;
        mostReceivedBytes = Math.max(mostReceivedBytes, receivedBytes);
        if (attemptCount === MAXIMUM_ATTEMPT_COUNT) return describeFailure(error);
        await waitForDelay(attemptCount * RETRY_DELAY_MS, signal);
      }
    }
    return null;
  }

  private getReceivedBytes(itemId: string): number {
    const activity = this.options.store.get(this.activitiesAtom).get(itemId);
    return activity?.phase === "transferring" ? activity.receivedBytes : 0;
  }

  private setActivity(itemId: string, activity: DownloadActivity | undefined): void {
    const { store } = this.options;
    const activities = new Map(store.get(this.activitiesAtom));
    if (activity) activities.set(itemId, activity);
    else activities.delete(itemId);
    store.set(this.writableActivitiesAtom, activities);
  }
}
