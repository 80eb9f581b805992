import type { Item } from "@mantel/contract/items";
import { atom, useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { useMemo } from "react";
import { useAccount } from "../../data/account-provider";
import type { DownloadEntry, DownloadFailure } from "../../data/downloads/download-index";
import { DOWNLOAD_ONLY_ON_WIFI } from "../../data/downloads/download-preferences";
import { sumFileBytes, type DownloadActivity } from "../../data/downloads/download-run";

export type DownloadStatus =
  | { type: "none" }
  | { type: "queued" | "paused" | "waitingForWifi" | "waitingForServer" }
  | { type: "preparing"; percent: number }
  | { type: "transferring"; receivedBytes: number; totalBytes: number; remainingSeconds: number | null }
  | { type: "failed"; failure: DownloadFailure }
  | { type: "complete"; sizeBytes: number; itemCount: number };

interface Conditions {
  activities: ReadonlyMap<string, DownloadActivity>;
  isOffline: boolean;
  isWaitingForWifi: (entry: DownloadEntry) => boolean;
}

const NO_DOWNLOAD: DownloadStatus = { type: "none" };

function deriveQueuedStatus(
  entries: DownloadEntry[],
  { activities, isOffline, isWaitingForWifi }: Conditions,
): DownloadStatus {
  const queuedEntries = entries.filter(({ state }) => state === "queued");
  if (queuedEntries.every(isWaitingForWifi)) return { type: "waitingForWifi" };
  if (isOffline) return { type: "waitingForServer" };
  const running = queuedEntries.flatMap(({ itemId }) => activities.get(itemId) ?? []);
  const transfers = running.filter((activity) => activity.phase === "transferring");
  const completeBytes = sumFileBytes(entries.filter(({ state }) => state === "complete"));
  if (transfers.length === 0 && (completeBytes === 0 || running.length === 0)) {
    const [activity] = running;
    return activity?.phase === "preparing"
      ? { type: "preparing", percent: activity.percent }
      : { type: "queued" };
  }
  const totalBytes = sumFileBytes(entries);
  const receivedBytes = transfers.reduce((total, transfer) => total + transfer.receivedBytes, completeBytes);
  const bytesPerSecond = transfers.reduce((total, transfer) => total + (transfer.bytesPerSecond ?? 0), 0);
  const remainingSeconds =
    bytesPerSecond > 0 ? Math.ceil((totalBytes - receivedBytes) / bytesPerSecond) : null;
  return { type: "transferring", receivedBytes, totalBytes, remainingSeconds };
}

/** One status for the downloads of an item, or of an album's songs: what still runs, then what failed or was paused. */
export function deriveStatus(entries: DownloadEntry[], conditions: Conditions): DownloadStatus {
  if (entries.length === 0) return NO_DOWNLOAD;
  if (entries.some(({ state }) => state === "queued")) return deriveQueuedStatus(entries, conditions);
  const failure = entries.find(({ state }) => state === "failed")?.failure;
  if (failure) return { type: "failed", failure };
  if (entries.some(({ state }) => state === "paused")) return { type: "paused" };
  return { type: "complete", sizeBytes: sumFileBytes(entries), itemCount: entries.length };
}

/** The downloads of the item with `itemId`, or of its descendants. A gallery's own leaves its nested ones out. */
export function selectEntries(entries: DownloadEntry[], itemId: string): DownloadEntry[] {
  const ownEntry = entries.find((entry) => entry.itemId === itemId);
  return ownEntry
    ? [ownEntry]
    : entries.filter(({ groupId, rootId }) => groupId === itemId || rootId === itemId);
}

/** Of all downloads when `itemId` is null. The component renders only when the status changes. */
export function useDownloadStatus(itemId: Item["id"] | null): DownloadStatus {
  const { downloads, isOfflineAtom, preferences } = useAccount();
  const statusAtom = useMemo(() => {
    if (!downloads) return atom<DownloadStatus>(NO_DOWNLOAD);
    const entriesAtom = atom((get) => {
      const entries = get(downloads.index.chosenEntriesAtom);
      return itemId === null ? entries : selectEntries(entries, itemId);
    });
    const currentAtom = atom((get) => {
      // `isWaitingForWifi` reads both.
      get(downloads.networkAtom);
      get(preferences.getAtom(DOWNLOAD_ONLY_ON_WIFI));
      return deriveStatus(get(entriesAtom), {
        activities: get(downloads.queue.activitiesAtom),
        isOffline: get(isOfflineAtom),
        isWaitingForWifi: (entry) => downloads.isWaitingForWifi(entry),
      });
    });
    return selectAtom(
      currentAtom,
      (status) => status,
      (left, right) => JSON.stringify(left) === JSON.stringify(right),
    );
  }, [downloads, isOfflineAtom, preferences, itemId]);
  return useAtomValue(statusAtom);
}
