import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import type { Files } from "./types";

const ROOT_NAME = "books";

export function getFile(path: string): File {
  return new File(Paths.cache, ROOT_NAME, path);
}

export function getDirectory(path: string): Directory {
  return new Directory(Paths.cache, ROOT_NAME, path);
}

export const files: Files = {
  exists: (path) => Promise.resolve(getFile(path).exists),
  async download(url, path, signal) {
    // Android writes straight into the destination, so a failed download leaves a part of the file.
    const partialFile = getFile(`${path}.partial`);
    partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(url, partialFile, { idempotent: true, signal });
    await partialFile.move(getFile(path), { overwrite: true });
  },
  readBase64: (path) => getFile(path).base64(),
  listFiles(directoryPath) {
    const directory = getDirectory(directoryPath);
    return Promise.resolve(
      directory.exists
        ? directory
            .list()
            .map(({ name, uri }) => ({ name, uri }))
            .sort((first, second) => (first.name < second.name ? -1 : 1))
        : [],
    );
  },
  getSizeBytes(directoryPath) {
    const directory = getDirectory(directoryPath);
    return Promise.resolve(directory.exists ? (directory.size ?? 0) : 0);
  },
  removeDirectory(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (directory.exists) directory.delete();
    return Promise.resolve();
  },
  async readAssetText(assetId) {
    const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
    return new File(localUri ?? uri).text();
  },
};
