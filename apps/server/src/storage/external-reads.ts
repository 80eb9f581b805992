import type { LimitFunction } from "p-limit";
import { raceWithSignal } from "../utilities/abort";
import { statfs } from "./media-file-system";
import { withMediaFile } from "./open-file";
import { getVolume, hasRunningCalls } from "./volumes";

// ffmpeg, sharp and the decode threads open a path themselves, so no volume sees their calls. A probe of the same
// file stands in for those calls: when the mount hangs, the probe blocks and the volume becomes unresponsive.

const PROBE_INTERVAL_MS = 1000;

let runningReadCount = 0;

/** The page cache holds the start of the file, but rarely a random byte of it. */
async function probeFile(path: string): Promise<void> {
  await statfs(path);
  await withMediaFile(path, async (file) => {
    const { size } = await file.readStats();
    await file.readBytes(Math.floor(Math.random() * size), 1);
  });
}

/** Calls `onTimeout` if the volume of `path` is or becomes unresponsive before the returned function is called. */
export function monitorFile(path: string, onTimeout: (error: Error) => void): () => void {
  const { timeoutListeners } = getVolume(path);
  const listener = (error: Error): void => onTimeout(error);
  timeoutListeners.add(listener);
  // The reader reports every other error itself, and continues after a rename.
  const timer = setInterval(() => void probeFile(path).catch(() => undefined), PROBE_INTERVAL_MS).unref();
  return () => {
    clearInterval(timer);
    timeoutListeners.delete(listener);
  };
}

/** Rejects with the system's error when the file can't be read now, as after its mount has vanished. */
export async function assertFileReadable(path: string): Promise<void> {
  await Promise.all([statfs(path), withMediaFile(path, (file) => file.readBytes(0, 1))]);
}

/** For a call that blocks a thread outside any volume, so that a shutdown doesn't wait for it. */
export function trackBlockingCall<Result>(call: Promise<Result>): Promise<Result> {
  runningReadCount += 1;
  return call.finally(() => (runningReadCount -= 1));
}

export interface ExternalReadOptions {
  /** Shared with other volumes, so a slot is taken only once `path` has answered, and is freed at a timeout. */
  limit?: LimitFunction;
  /** Drops a read that hasn't started. */
  abortSignal?: AbortSignal;
}

/** Runs `read`, which opens `path` itself. Its signal fires at a timeout, and the result then doesn't wait for it. */
export async function runExternalRead<Result>(
  path: string,
  read: (timeoutSignal: AbortSignal) => Promise<Result>,
  { limit, abortSignal }: ExternalReadOptions = {},
): Promise<Result> {
  async function readUntilTimeout(): Promise<Result> {
    abortSignal?.throwIfAborted();
    getVolume(path).assertResponsive();
    const timeout = new AbortController();
    const stopMonitoring = monitorFile(path, (error) => timeout.abort(error));
    try {
      return await raceWithSignal(trackBlockingCall(read(timeout.signal)), timeout.signal);
    } finally {
      stopMonitoring();
    }
  }

  if (!limit) return readUntilTimeout();
  await assertFileReadable(path);
  return limit(readUntilTimeout);
}

/** True while a thread of this process may be blocked on a mount. */
export function hasUnfinishedReads(): boolean {
  return runningReadCount > 0 || hasRunningCalls();
}
