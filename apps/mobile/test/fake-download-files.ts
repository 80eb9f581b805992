import { unzipSync } from "fflate";
import { Platform } from "react-native";

/**
 * Transfers with `fetch`, so msw answers. `entries` maps each path to its bytes. After a lost connection, Android
 * keeps the bytes and continues with a range (FileSystemDownloadTask.kt); iOS does so only after a pause
 * (FileSystemDownloadTask.swift).
 */
export function createFakeDownloadFiles(fetchFile = (url, init) => fetch(url, init)) {
  const entries = new Map<string, Buffer>();
  const listPaths = (path) => [...entries.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
  const files = {
    entries,
    /** Format 1's cache of books. */
    formerEntries: new Map<string, Buffer>(),
    capacityBytes: 64 * 1024 ** 3,
    continuesInBackground: Platform.OS === "ios",
    async transfer({ url, path, signal, onProgress }) {
      const offset = entries.get(path)?.length ?? 0;
      try {
        const response = await fetchFile(url, {
          signal,
          headers: offset ? { range: `bytes=${offset}-` } : {},
        });
        if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
        if (response.status !== 206) entries.set(path, Buffer.alloc(0));
        for await (const chunk of response.body) {
          if (chunk.length > (await files.getFreeBytes())) throw new Error("No space left on device");
          entries.set(path, Buffer.concat([entries.get(path), chunk]));
          onProgress(entries.get(path).length);
        }
      } catch (error) {
        if (Platform.OS === "ios" && !signal.aborted) entries.delete(path);
        throw error;
      }
    },
    getSizeBytes: async (path) => entries.get(path)?.length ?? null,
    async listNames(directoryPath) {
      const childPaths = listPaths(directoryPath).filter((path) => path !== directoryPath);
      return [
        ...new Set(childPaths.map((path) => path.slice(directoryPath.length + 1).split("/")[0])),
      ].sort();
    },
    async rename(path, name) {
      const newPath = path.replace(/[^/]+$/, name);
      for (const oldPath of listPaths(path)) {
        entries.set(newPath + oldPath.slice(path.length), entries.get(oldPath));
        entries.delete(oldPath);
      }
    },
    remove: async (path) => listPaths(path).forEach((key) => entries.delete(key)),
    async unzip(archivePath, directoryPath) {
      for (const [name, bytes] of Object.entries(unzipSync(entries.get(archivePath))))
        entries.set(`${directoryPath}/${name}`, Buffer.from(bytes));
    },
    resolveUri: async (path) => `file:///downloads/${path}`,
    getUri: (path) => `file:///downloads/${path}`,
    readText: async (path) => entries.get(path).toString(),
    readBase64: async (path) => entries.get(path).toString("base64"),
    async adoptFormerBook(formerPath, path) {
      const movedEntries = [...files.formerEntries].filter(([key]) => key.startsWith(formerPath));
      for (const [key, bytes] of movedEntries) {
        entries.set(path + key.slice(formerPath.length), bytes);
        files.formerEntries.delete(key);
      }
      return movedEntries.length > 0 ? Buffer.concat(movedEntries.map(([, bytes]) => bytes)).length : null;
    },
    getFreeBytes: async () =>
      [...entries.values()].reduce((freeBytes, { length }) => freeBytes - length, files.capacityBytes),
  };
  return files;
}
