import { relative, sep } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import parcelWatcher, { type AsyncSubscription } from "@parcel/watcher";
import pLimit from "p-limit";
import { listLibraryRows } from "../catalog/libraries";
import type { ServerContext } from "../context";
import { trackBlockingCall } from "../storage/external-reads";
import { readdir, realpath, stat, statfs } from "../storage/media-file-system";
import type { Volume } from "../storage/volume";
import { listVolumesOfRoot, volumeEvents } from "../storage/volumes";
import { SETTLE_TIME_MS } from "./discovery";
import { isSystemName } from "./naming/ignored";
import { queueScan } from "./scan-jobs";

/** A steady stream of changes, such as a long copy, starts a scan this often. */
const MAXIMUM_DELAY_MS = 60_000;
const REFRESH_INTERVAL_MS = 10 * 60_000;
/** A subscription that began before its mount hung blocks every later call of the library. */
const STOP_TIMEOUT_MS = 1000;
/** Left to choose on Linux, the library first starts a shell to look for Watchman. */
const BACKEND = process.platform === "linux" ? "inotify" : undefined;

export interface LibraryWatcher {
  /** Follows the libraries' current roots. */
  refresh: () => Promise<void>;
  stop: () => Promise<void>;
}

/**
 * A root that was mounted or created again is another directory, which needs a new subscription. Undefined unless
 * every mount of the root answers, because subscribing visits all its directories under one process-wide lock.
 */
async function identifyRoot(rootPath: string): Promise<string | undefined> {
  const directories = listVolumesOfRoot(rootPath).map(({ directory }) => directory);
  const [stats] = await Promise.all([
    stat(rootPath).catch(() => undefined),
    Promise.allSettled(directories.flatMap((directory) => [statfs(directory), readdir(directory)])),
  ]);
  const isResponsive = !listVolumesOfRoot(rootPath).some(({ isUnresponsive }) => isUnresponsive);
  return stats && isResponsive ? `${stats.dev}:${stats.ino}` : undefined;
}

/** Queues a scan of a library once its directories have been quiet for a moment. */
export function createLibraryWatcher({ database, logger }: ServerContext): LibraryWatcher {
  const subscriptions = new Map<string, AsyncSubscription>();
  const pendingScans = new Map<string, { timer: NodeJS.Timeout; deadline: number }>();
  const runExclusively = pLimit(1);
  let isStopped = false;

  function scheduleScan(libraryId: string): void {
    if (isStopped) return;
    const pending = pendingScans.get(libraryId);
    clearTimeout(pending?.timer);
    const deadline = pending?.deadline ?? Date.now() + MAXIMUM_DELAY_MS;
    const timer = setTimeout(
      () => {
        pendingScans.delete(libraryId);
        queueScan(database, libraryId, "watcher").catch((error: unknown) =>
          logger.warn({ err: error, libraryId }, "Can't queue a scan"),
        );
      },
      Math.max(Math.min(SETTLE_TIME_MS, deadline - Date.now()), 0),
    );
    pendingScans.set(libraryId, { timer, deadline });
  }

  async function subscribeToRoot(libraryId: string, rootPath: string): Promise<AsyncSubscription> {
    const directory = await realpath(rootPath);
    const isRelevant = ({ path }: { path: string }): boolean =>
      !relative(directory, path).split(sep).some(isSystemName);
    // An error means that events were dropped.
    return trackBlockingCall(
      parcelWatcher.subscribe(
        directory,
        (error, events) => (error || events.some(isRelevant)) && scheduleScan(libraryId),
        { backend: BACKEND },
      ),
    );
  }

  async function updateSubscriptions(): Promise<void> {
    const rows = isStopped ? [] : await listLibraryRows(database);
    const roots = new Map<string, { libraryId: string; rootPath: string }>();
    const allRoots = rows.flatMap(({ id, paths }) => paths.map((rootPath) => ({ libraryId: id, rootPath })));
    const identities = await Promise.all(allRoots.map(({ rootPath }) => identifyRoot(rootPath)));
    for (const [index, root] of allRoots.entries()) {
      if (identities[index]) roots.set(`${root.libraryId}:${identities[index]}`, root);
    }
    for (const [libraryId, { timer }] of pendingScans) {
      if (rows.some(({ id }) => id === libraryId)) continue;
      clearTimeout(timer);
      pendingScans.delete(libraryId);
    }
    for (const [key, subscription] of subscriptions) {
      if (roots.has(key)) continue;
      subscriptions.delete(key);
      await trackBlockingCall(subscription.unsubscribe()).catch((error: Error) =>
        logger.debug(`Can't stop a watcher: ${error.message}`),
      );
    }
    for (const [key, { libraryId, rootPath }] of roots) {
      if (subscriptions.has(key)) continue;
      await subscribeToRoot(libraryId, rootPath).then(
        (subscription) => subscriptions.set(key, subscription),
        (error: Error) =>
          logger.warn(`Can't watch ${rootPath}, so only scheduled scans find its changes: ${error.message}`),
      );
    }
  }

  function refreshSubscriptions(): Promise<void> {
    return runExclusively(updateSubscriptions).catch((error: unknown) =>
      logger.warn({ err: error }, "Can't update the watchers"),
    );
  }

  async function scanLibrariesOfVolume(volume: Volume): Promise<void> {
    for (const { id, paths } of await listLibraryRows(database)) {
      if (paths.flatMap(listVolumesOfRoot).includes(volume)) scheduleScan(id);
    }
  }

  /** The volume's changes were missed meanwhile, and its last scan may have failed. */
  function handleRecovery(volume: Volume): void {
    void refreshSubscriptions();
    scanLibrariesOfVolume(volume).catch((error: unknown) =>
      logger.warn({ err: error }, "Can't queue a scan"),
    );
  }

  volumeEvents.on("recovery", handleRecovery);
  const refreshTimer = setInterval(() => void refreshSubscriptions(), REFRESH_INTERVAL_MS).unref();
  return {
    refresh: refreshSubscriptions,
    stop() {
      isStopped = true;
      clearInterval(refreshTimer);
      volumeEvents.off("recovery", handleRecovery);
      return Promise.race([refreshSubscriptions(), sleep(STOP_TIMEOUT_MS, undefined, { ref: false })]);
    },
  };
}
