import {
  MAXIMUM_DOWNLOAD_ITEM_COUNT,
  type Download,
  type DownloadEstimates,
  type DownloadRequest,
  type DownloadTarget,
} from "@mantel/contract/downloads";
import type { Item } from "@mantel/contract/items";
import { atom } from "jotai";
import { AppState } from "react-native";
import { deleteDownload, postDownloadAccess } from "../../api/downloads";
import type { DownloadFiles } from "../../platform/download-types";
import type { NetworkState, PlatformAdapters } from "../../platform/types";
import type { Connection } from "../connection";
import type { ItemStore } from "../item-store";
import type { Quality } from "../playback-preferences";
import type { PreferenceStore } from "../preference-store";
import type { ResponseStore } from "../response-store";
import { BookDownloads } from "./book-downloads";
import { DownloadDirectory } from "./download-directory";
import {
  DownloadIndex,
  type DownloadEntry,
  type DownloadFailure,
  type DownloadManifest,
} from "./download-index";
import { DownloadPins } from "./download-pins";
import { DOWNLOAD_ONLY_ON_WIFI } from "./download-preferences";
import { DownloadQueue } from "./download-queue";
import { createDownloadRequest, fetchDownloadEstimates } from "./download-requests";
import { sumFileBytes } from "./download-run";
import { EpisodeRules } from "./episode-rules";

/** Left free for the system and for the app's own databases. */
export const RESERVED_BYTES = 200 * 1024 ** 2;

/** After these, a retry continues from the bytes that have arrived. Any other failure removes them. */
function isResumable(failure: DownloadFailure | undefined): boolean {
  return failure === "connectionLost" || failure === "serverError";
}

export type DownloadChoices = Pick<
  DownloadEntry,
  "quality" | "versionId" | "audioTrack" | "allowsCellular" | "isFromRule"
>;

export interface DownloadStoreOptions extends Connection {
  items: ItemStore;
  responses: ResponseStore;
  preferences: PreferenceStore;
  files: DownloadFiles;
  platform: Pick<PlatformAdapters, "network" | "deviceProfile">;
}

/** One account's downloads. The queue runs only between `start` and the call of its result. */
export class DownloadStore {
  readonly index: DownloadIndex;
  readonly directory: DownloadDirectory;
  readonly queue: DownloadQueue;
  readonly books: BookDownloads;
  readonly episodeRules: EpisodeRules;
  /** Null while the store is stopped. */
  readonly networkAtom = atom<NetworkState | null>(null);
  /** The IDs of the downloads that the server reported as missing at the last check, and of their parents. */
  readonly missingIdsAtom = atom<ReadonlySet<string>>(new Set<string>());
  private readonly pins: DownloadPins;
  /** One for each source that is open on a download. */
  private readonly playingIds: string[] = [];

  constructor(private readonly options: DownloadStoreOptions) {
    const { key, store, client, downloadStorage, items, responses, files } = options;
    this.index = new DownloadIndex(store, downloadStorage);
    this.directory = new DownloadDirectory(files, key);
    this.pins = new DownloadPins(items, responses);
    const createRequest = (entry: DownloadEntry): DownloadRequest => createDownloadRequest(options, entry);
    const runOptions = { client, directory: this.directory, pins: this.pins, createRequest };
    this.queue = new DownloadQueue({
      ...runOptions,
      store,
      index: this.index,
      reservedBytes: RESERVED_BYTES,
      reportDownload: (itemId, download) => this.recordDownload(itemId, download),
      canRun: (entry) => this.canRun(entry),
      onEnd: (itemId, failure) => this.endDownload(itemId, failure),
    });
    this.books = new BookDownloads(this, options, runOptions);
    this.episodeRules = new EpisodeRules(this, options);
  }

  /** Returns the function that stops it. */
  start(): () => void {
    const { store, addressAtom, isOfflineAtom, invalidationCountAtom, preferences, platform } = this.options;
    let isStopped = false;
    let baseUrl = store.get(addressAtom).url;
    const updateRuns = (): void => this.queue.updateRuns();
    const setNetwork = (state: NetworkState | null): void => {
      store.set(this.networkAtom, isStopped ? null : state);
      updateRuns();
    };
    const synchronizeDownloads = (): void => {
      // Without an answer, every download stays.
      this.checkAccess().catch(() => {});
      this.retryInterrupted();
      this.episodeRules.refill();
    };
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") synchronizeDownloads();
    });
    const unsubscribers = [
      platform.network.subscribe(setNetwork),
      store.sub(preferences.getAtom(DOWNLOAD_ONLY_ON_WIFI), updateRuns),
      store.sub(isOfflineAtom, () => {
        updateRuns();
        if (!store.get(isOfflineAtom)) synchronizeDownloads();
      }),
      // It changes once the pending writes have reached the server, such as a finished episode's.
      store.sub(invalidationCountAtom, () => this.episodeRules.refill()),
      () => appStateSubscription.remove(),
      store.sub(addressAtom, () => {
        const { url, trust } = store.get(addressAtom);
        // A running transfer holds a signed URL of the previous address.
        if (url !== baseUrl || trust === "untrusted") void this.queue.abortRuns();
        baseUrl = url;
      }),
    ];
    // An event that arrives first is newer than this answer.
    void platform.network.getState().then((state) => setNetwork(store.get(this.networkAtom) ?? state));
    synchronizeDownloads();
    void this.removeOrphanedFiles();
    return () => {
      isStopped = true;
      for (const unsubscribe of unsubscribers) unsubscribe();
      setNetwork(null);
    };
  }

  isComplete(itemId: string): boolean {
    return this.index.getEntry(itemId)?.state === "complete";
  }

  /** Undefined unless the download is complete. One whose file has left the disk is fetched again. */
  async openDownload(
    itemId: string,
  ): Promise<{ entry: DownloadEntry; manifest: DownloadManifest } | undefined> {
    const entry = this.index.getEntry(itemId);
    if (entry?.state !== "complete") return undefined;
    const manifest = this.index.getManifest(itemId);
    const file = manifest?.files[0];
    if (file && (await this.directory.hasFile(entry.groupId, file))) return { entry, manifest };
    if (entry.isEvictable) await this.remove([itemId]);
    else this.index.updateEntries([itemId], { state: "queued" });
    this.queue.updateRuns();
    return undefined;
  }

  /** Keeps "next three unwatched" from removing the item while it plays. Returns the function that ends this. */
  retainForPlayback(itemId: string): () => void {
    this.playingIds.push(itemId);
    return () => {
      this.playingIds.splice(this.playingIds.indexOf(itemId), 1);
      if (this.index.getEntry(itemId)?.isFromRule) this.episodeRules.refill();
    };
  }

  isPlaying(itemId: string): boolean {
    return this.playingIds.includes(itemId);
  }

  fetchEstimates(
    target: DownloadTarget,
    qualities: readonly Quality[],
    versionId?: string,
  ): Promise<DownloadEstimates> {
    return fetchDownloadEstimates(this.options, target, qualities, versionId);
  }

  /** Queues each item that has no download yet, and keeps one that was evictable. `sizeBytes` may be approximate. */
  add(requests: { item: Item; sizeBytes: number }[], choices: DownloadChoices): void {
    const evictableIds = requests
      .map(({ item }) => item.id)
      .filter((id) => this.index.getEntry(id)?.isEvictable);
    this.index.updateEntries(evictableIds, { isEvictable: undefined });
    for (const entry of evictableIds.flatMap((id) => this.index.getEntry(id) ?? []))
      this.pins.pinResponses(entry).catch(() => {});
    const newRequests = requests.filter(({ item }) => !this.index.getEntry(item.id));
    const newItems = newRequests.map(({ item }) => item);
    this.options.items.receive(newItems, false);
    this.options.items.pin(newItems.map(({ id }) => id));
    const firstSequenceNumber = this.index.createSequenceNumber();
    this.index.setEntries(
      newRequests.map(({ item: { id, kind, parentId, seriesId }, sizeBytes }, requestIndex) => ({
        ...choices,
        itemId: id,
        kind,
        groupId: (kind !== "gallery" && parentId) || id,
        rootId: seriesId ?? undefined,
        state: "queued",
        sizeBytes,
        sequenceNumber: firstSequenceNumber + requestIndex,
      })),
    );
    this.queue.updateRuns();
  }

  pause(itemIds: string[]): void {
    const queuedIds = itemIds.filter((itemId) => this.index.getEntry(itemId)?.state === "queued");
    this.index.updateEntries(queuedIds, { state: "paused" });
    this.queue.updateRuns();
  }

  /** Continues paused downloads, and retries failed ones. */
  resume(itemIds: string[], changes: Pick<DownloadEntry, "allowsCellular"> = {}): void {
    const incompleteIds = itemIds.filter((itemId) => this.index.getEntry(itemId)?.state !== "complete");
    this.index.updateEntries(incompleteIds, { ...changes, state: "queued", failure: undefined });
    this.queue.updateRuns();
  }

  /** Cancels the downloads, or deletes their files. */
  async remove(itemIds: string[]): Promise<void> {
    const entries = itemIds.flatMap((itemId) => this.index.getEntry(itemId) ?? []);
    if (entries.length === 0) return;
    this.index.removeEntries(entries);
    await this.queue.abortRuns(itemIds);
    for (const { downloadId } of entries) this.releaseOnServer(downloadId);
    this.pins.unpinExcept(this.index.listEntries());
    for (const groupId of new Set(entries.map((entry) => entry.groupId)))
      await this.removeUnusedFiles(groupId);
  }

  /** For the user's own removal. It also ends "next three unwatched" for their series, which would add them again. */
  discard(itemIds: string[]): Promise<void> {
    const ruleEntries = itemIds
      .map((itemId) => this.index.getEntry(itemId))
      .filter((entry) => entry?.isFromRule);
    this.episodeRules.removeRules(ruleEntries.map((entry) => entry?.rootId));
    return this.remove(itemIds);
  }

  /** Removes the downloads that the account may no longer see. One that the server has lost stays. */
  private async checkAccess(): Promise<void> {
    const { store, client } = this.options;
    const entries = this.index.listEntries();
    const missingIds: string[] = [];
    for (let start = 0; start < entries.length; start += MAXIMUM_DOWNLOAD_ITEM_COUNT) {
      const batch = entries.slice(start, start + MAXIMUM_DOWNLOAD_ITEM_COUNT);
      const batchIds = batch.map(({ itemId }) => itemId);
      const access = await client.send(postDownloadAccess(batchIds));
      for (const { itemId, groupId, rootId } of batch.filter((_, index) => access[index] === "missing"))
        missingIds.push(itemId, groupId, rootId ?? groupId);
      await this.remove(batchIds.filter((_, index) => access[index] === "revoked"));
    }
    store.set(this.missingIdsAtom, new Set(missingIds));
  }

  /** A poor connection or a restarting server can use up a download's attempts. */
  private retryInterrupted(): void {
    const entries = this.index.listEntries().filter(({ failure }) => isResumable(failure));
    this.resume(entries.map(({ itemId }) => itemId));
  }

  /** Deletes the directories that a kill has left, during a removal or while a book was being cached. */
  private async removeOrphanedFiles(): Promise<void> {
    await this.books.migration;
    const storedGroupIds = await this.directory.listGroupIds();
    const groupIds = new Set(this.index.listEntries().map(({ groupId }) => groupId));
    for (const groupId of storedGroupIds)
      if (!groupIds.has(groupId) && !this.books.isFetching(groupId)) await this.removeUnusedFiles(groupId);
  }

  /** For a sign-out. */
  async destroy(): Promise<void> {
    this.index.removeEntries(this.index.listEntries());
    await this.queue.abortRuns();
    await this.directory.removeAll();
  }

  /** Whether `entry` is held back only because the device is on cellular. */
  isWaitingForWifi(entry: DownloadEntry): boolean {
    const { store, preferences } = this.options;
    const isCellular = store.get(this.networkAtom)?.isCellular ?? false;
    return isCellular && !entry.allowsCellular && preferences.get(DOWNLOAD_ONLY_ON_WIFI);
  }

  private canRun(entry: DownloadEntry): boolean {
    const { store, isOfflineAtom } = this.options;
    const isConnected = store.get(this.networkAtom)?.isConnected ?? false;
    return isConnected && !store.get(isOfflineAtom) && !this.isWaitingForWifi(entry);
  }

  private recordDownload(itemId: string, download: Download): void {
    const entry = this.index.getEntry(itemId);
    // It was removed while the request ran, so nothing else knows of this download.
    if (!entry) return this.releaseOnServer(download.id);
    // The group's item is known from here on, as its response is pinned before the request.
    const rootId = this.options.items.get(entry.groupId)?.parentId ?? undefined;
    if (entry.downloadId !== download.id)
      this.index.updateEntries([itemId], { downloadId: download.id, rootId });
    if (download.status !== "ready") return;
    this.index.setManifest(itemId, download);
    this.index.updateEntries([itemId], { sizeBytes: sumFileBytes(download.files) });
  }

  private async endDownload(itemId: string, failure: DownloadFailure | null): Promise<void> {
    const entry = this.index.getEntry(itemId);
    if (!entry) return;
    if (failure && isResumable(failure)) {
      return this.index.updateEntries([itemId], { state: "failed", failure });
    }
    if (failure) {
      // First, because a full disk has no room for the entry's new state.
      await this.removeUnusedFiles(entry.groupId, itemId);
      this.index.removeManifests([itemId]);
    }
    const state = failure ? "failed" : "complete";
    this.index.updateEntries([itemId], { state, failure: failure ?? undefined, downloadId: undefined });
    this.releaseOnServer(entry.downloadId);
    // An earlier attempt may have received files of a source that has changed since.
    if (!failure) await this.removeUnusedFiles(entry.groupId);
  }

  /** The server also deletes a download after seven days, so a failure needs no handling. */
  releaseOnServer(downloadId: string | undefined): void {
    if (downloadId) this.options.client.send(deleteDownload(downloadId)).catch(() => {});
  }

  removeUnusedFiles(groupId: string, discardedItemId?: string): Promise<void> {
    return this.directory.removeOtherFiles(groupId, () =>
      this.index
        .listEntries()
        .filter((entry) => entry.groupId === groupId && entry.itemId !== discardedItemId)
        .flatMap(({ itemId }) => this.index.getManifest(itemId)?.files ?? []),
    );
  }
}
