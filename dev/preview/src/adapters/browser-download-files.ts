import type { DownloadFiles, Transfer } from "@mantel/mobile/src/platform/download-types";
import { unzipSync } from "fflate";
import { createStore, delMany, entries, get, promisifyRequest, set, setMany } from "idb-keyval";

const PROGRESS_INTERVAL_MS = 100;

const store = createStore("download-files", "files");
const objectUrls = new Map<string, string>();

/** `path` itself, and the paths below it. "0" is the character after "/". */
async function listPaths(path: string): Promise<string[]> {
  const range = IDBKeyRange.bound(path, `${path}0`, false, true);
  const paths = await store("readonly", (files) => {
    const request = files.getAllKeys(range);
    return promisifyRequest(request) as Promise<string[]>;
  });
  return paths.filter((other) => other === path || other.startsWith(`${path}/`));
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error(`No downloaded file has the path "${path}"`);
  return blob;
}

async function removePath(path: string): Promise<void> {
  const paths = await listPaths(path);
  for (const removedPath of paths) objectUrls.delete(removedPath);
  await delMany(paths, store);
}

/** As on Android, the bytes of an interrupted transfer stay. A reload of the page loses those of the running one. */
async function transferFile({ url, path, signal, onProgress }: Transfer): Promise<void> {
  const earlierBlob = await get<Blob>(path, store);
  const headers = earlierBlob?.size ? { range: `bytes=${earlierBlob.size}-` } : undefined;
  const response = await fetch(url, { signal, headers, cache: "no-store" });
  if (!response.ok || !response.body)
    throw new Error(`The transfer to "${path}" returned status ${response.status}`);
  const parts: BlobPart[] = response.status === 206 && earlierBlob ? [earlierBlob] : [];
  let receivedBytes = new Blob(parts).size;
  let progressTimeMs = 0;
  try {
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      parts.push(chunk.value);
      receivedBytes += chunk.value.length;
      if (Date.now() - progressTimeMs < PROGRESS_INTERVAL_MS) continue;
      progressTimeMs = Date.now();
      onProgress(receivedBytes);
    }
  } finally {
    await set(path, new Blob(parts, { type: response.headers.get("content-type") ?? "" }), store);
  }
}

/** Stores each file as a Blob in IndexedDB, keyed by its path. Unlike OPFS, that works at a LAN address. */
export const browserDownloadFiles: DownloadFiles = {
  continuesInBackground: false,
  transfer: transferFile,
  getSizeBytes: async (path) => (await get<Blob>(path, store))?.size ?? null,
  async listNames(directoryPath) {
    const paths = (await listPaths(directoryPath)).filter((path) => path !== directoryPath);
    return [...new Set(paths.map((path) => path.slice(directoryPath.length + 1).split("/")[0] ?? ""))].sort();
  },
  async rename(path, name) {
    const newPath = path.slice(0, path.lastIndexOf("/") + 1) + name;
    const movedEntries = (await listPaths(path)).map(async (oldPath): Promise<[string, Blob]> => [
      newPath + oldPath.slice(path.length),
      await readBlob(oldPath),
    ]);
    await setMany(await Promise.all(movedEntries), store);
    await removePath(path);
  },
  remove: removePath,
  async unzip(archivePath, directoryPath) {
    const archiveEntries = unzipSync(new Uint8Array(await (await readBlob(archivePath)).arrayBuffer()));
    await setMany(
      Object.entries(archiveEntries).map(([name, bytes]) => [`${directoryPath}/${name}`, new Blob([bytes])]),
      store,
    );
  },
  async resolveUri(path) {
    const url = objectUrls.get(path) ?? URL.createObjectURL(await readBlob(path));
    objectUrls.set(path, url);
    return url;
  },
  getUri: (path) => objectUrls.get(path) ?? null,
  readText: async (path) => (await readBlob(path)).text(),
  async readBase64(path) {
    const reader = new FileReader();
    reader.readAsDataURL(await readBlob(path));
    await new Promise((resolve) => reader.addEventListener("loadend", resolve));
    return (reader.result as string).split(",")[1] ?? "";
  },
  async adoptFormerBook(formerPath, path) {
    const movedEntries = (await entries<string, Blob>()).filter(([key]) => key.startsWith(formerPath));
    if (movedEntries.length === 0) return null;
    await setMany(
      movedEntries.map(([key, blob]) => [path + key.slice(formerPath.length), blob]),
      store,
    );
    await delMany(movedEntries.map(([key]) => key));
    return movedEntries.reduce((total, [, { size }]) => total + size, 0);
  },
  async getFreeBytes() {
    // `navigator.storage` is undefined at a LAN address.
    const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota - usage;
  },
};
