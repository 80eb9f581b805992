import type { Files, Unzip } from "@mantel/mobile/src/platform/types";
import { Asset } from "expo-asset";
import { unzipSync } from "fflate";
import { del, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

async function listPaths(directoryPath: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directoryPath}/`));
}

async function listBlobs(directoryPath: string): Promise<Blob[]> {
  const blobs = await getMany<Blob>(await listPaths(directoryPath));
  return blobs.filter((blob) => blob !== undefined);
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`No file is cached at "${path}"`);
  return blob;
}

/** Stores each file as a Blob in IndexedDB, keyed by its path. */
export const browserFiles: Files = {
  exists: async (path) => (await get(path)) !== undefined,
  async download(url, path, signal) {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`The download of "${path}" returned status ${response.status}`);
    await set(path, await response.blob());
  },
  async readBase64(path) {
    const reader = new FileReader();
    reader.readAsDataURL(await readBlob(path));
    await new Promise((resolve) => reader.addEventListener("loadend", resolve));
    return (reader.result as string).split(",")[1] ?? "";
  },
  async listFiles(directoryPath) {
    const files = (await listPaths(directoryPath)).map(async (path) => ({
      name: path.slice(directoryPath.length + 1),
      uri: URL.createObjectURL(await readBlob(path)),
    }));
    return Promise.all(files);
  },
  getSizeBytes: async (directoryPath) =>
    (await listBlobs(directoryPath)).reduce((sum, { size }) => sum + size, 0),
  removeDirectory: async (directoryPath) => delMany(await listPaths(directoryPath)),
  readAssetText: async (assetId) => (await fetch(Asset.fromModule(assetId).uri)).text(),
};

export const unzipBrowserFile: Unzip = async (archivePath, directoryPath) => {
  const entries = unzipSync(new Uint8Array(await (await readBlob(archivePath)).arrayBuffer()));
  await setMany(
    Object.entries(entries).map(([name, bytes]) => [`${directoryPath}/${name}`, new Blob([bytes])]),
  );
  await del(archivePath);
};
