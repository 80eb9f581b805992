import * as fs from "node:fs";
import { promisify } from "node:util";
import { getVolume } from "./volumes";

// Each function is its namesake in node:fs, for a path that may lie on a hung mount. It occupies a bounded number
// of threads, and rejects with `VolumeTimeoutError` if the path's volume is or becomes unresponsive.

// The callback API costs less CPU than node:fs/promises, which counts several times per scanned file.
const statPath = promisify(fs.stat);

export function stat(path: string): Promise<fs.Stats> {
  return getVolume(path).runCall(() => statPath(path));
}

export function readdir(path: string): Promise<fs.Dirent[]> {
  return getVolume(path).runCall(() => fs.promises.readdir(path, { withFileTypes: true }));
}

export function realpath(path: string): Promise<string> {
  return getVolume(path).runCall(() => fs.promises.realpath(path));
}

export function access(path: string, mode?: number): Promise<void> {
  return getVolume(path).runCall(() => fs.promises.access(path, mode));
}

/** A network mount answers `stat` from its cache, but sends this call to its server. */
export function statfs(path: string): Promise<fs.StatsFs> {
  return getVolume(path).runCall(() => fs.promises.statfs(path));
}
