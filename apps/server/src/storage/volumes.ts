import { EventEmitter } from "node:events";
import { statfs } from "node:fs/promises";
import { join } from "node:path";
import { getMounts } from "./mount-table";
import { Semaphore } from "./semaphore";
import { THREAD_LIMITS } from "./thread-pool";
import { Volume } from "./volume";

// The thread pool and the mounts belong to the process, so this state does too.

const STATE_UPDATE_INTERVAL_MS = 100;

const rootPaths = new Set<string>();
const volumes = new Map<string, Volume>();
const threadsByMountId = new Map<string, Semaphore>();
const allThreads = new Semaphore(THREAD_LIMITS.total);
let timeoutMs = Infinity;

export const volumeEvents = new EventEmitter<{ timeout: [Volume]; recovery: [Volume] }>().setMaxListeners(0);

/** Also applies to the calls that are running. */
export function setVolumeTimeout(newTimeoutMs: number): void {
  timeoutMs = newTimeoutMs;
}

/** Makes each of the libraries' `paths` a volume of its own. */
export function registerRoots(paths: string[]): void {
  for (const path of paths) rootPaths.add(path);
}

/** The longest of `directories` that is `path` or contains it. */
function findAncestor(path: string, directories: { has: (path: string) => boolean }): string | undefined {
  for (let end = path.length; end > 0; end = path.lastIndexOf("/", end - 1)) {
    const ancestor = path.slice(0, end);
    if (directories.has(ancestor)) return ancestor;
  }
  return undefined;
}

/** The mount on "/" has no limit of its own, because links lead from it to any other mount. */
function getSharedThreads(mountId: string | undefined): Semaphore {
  if (mountId === undefined) return allThreads;
  const threads = threadsByMountId.get(mountId) ?? new Semaphore(THREAD_LIMITS.mount, allThreads);
  threadsByMountId.set(mountId, threads);
  return threads;
}

/**
 * The volume of the nearest library root or mount point at or above the absolute `path`. Without either, the
 * first two segments of `path` name the volume.
 */
export function getVolume(path: string): Volume {
  const mounts = getMounts();
  const directory =
    findAncestor(path, { has: (ancestor) => rootPaths.has(ancestor) || mounts.has(ancestor) }) ??
    path.split("/", 3).join("/");
  const mountId = mounts.get(findAncestor(directory, mounts) ?? "")?.id;
  // After a forced unmount, the old mount's calls may stay blocked. The new mount gets a new volume.
  const key = `${mountId}:${directory}`;
  const volume = volumes.get(key) ?? new Volume(directory, mountId, getSharedThreads(mountId));
  volumes.set(key, volume);
  return volume;
}

/** The volume of `rootPath`, and those of the mounts and other roots below it. */
export function listVolumesOfRoot(rootPath: string): Volume[] {
  registerRoots([rootPath]);
  const prefix = join(rootPath, "/");
  const innerPaths = [...getMounts().keys(), ...rootPaths].filter((path) => path.startsWith(prefix));
  return [...new Set([rootPath, ...innerPaths].map(getVolume))];
}

/** Only the volumes that are still mounted. */
export function listUnresponsiveVolumes(): Volume[] {
  return [...volumes.values()].filter(
    (volume) => volume.isUnresponsive && getVolume(volume.directory) === volume,
  );
}

export function hasRunningCalls(): boolean {
  return [...volumes.values()].some((volume) => volume.hasRunningCalls);
}

/** Roots on one mount usually hang together. Without this, each would time out only after its own first use. */
function probeRootsOfMount(mountId: string): void {
  for (const rootPath of rootPaths) {
    const volume = getVolume(rootPath);
    if (volume.mountId === mountId) volume.runCall(() => statfs(rootPath)).catch(() => undefined);
  }
}

function updateStates(): void {
  for (const volume of volumes.values()) {
    const previousState = volume.state;
    volume.updateState(timeoutMs);
    if (volume.state === previousState) continue;
    if (previousState === "responsive" && volume.mountId) probeRootsOfMount(volume.mountId);
    if (volume.state === "unresponsive") volumeEvents.emit("timeout", volume);
    if (previousState === "unresponsive") volumeEvents.emit("recovery", volume);
  }
}

setInterval(updateStates, STATE_UPDATE_INTERVAL_MS).unref();
