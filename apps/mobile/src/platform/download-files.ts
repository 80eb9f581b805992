import { Directory, DownloadTask, File, Paths, type DownloadPauseState } from "expo-file-system";
import { Platform } from "react-native";
import { unzip } from "react-native-zip-archive";
import type { DownloadFiles, Transfer } from "./download-types";

/** `with-backup-exclusion.ts` has the same name. */
const ROOT_NAME = "downloads";
const FORMER_ROOT_NAME = "books";

const getFile = (path: string): File => new File(Paths.document, ROOT_NAME, path);
const getDirectory = (path: string): Directory => new Directory(Paths.document, ROOT_NAME, path);
const getPauseStateFile = (path: string): File => getFile(`${path}.paused`);

function findEntry(path: string): File | Directory | undefined {
  return [getFile(path), getDirectory(path)].find(({ exists }) => exists);
}

/** Android writes into the destination, so its size is the offset. iOS has resume data only after a pause. */
async function takeResumeData({ url, path }: Transfer): Promise<string | undefined> {
  if (Platform.OS === "android") return getFile(path).exists ? String(getFile(path).size) : undefined;
  const stateFile = getPauseStateFile(path);
  if (!stateFile.exists) return undefined;
  const stateText = await stateFile.text();
  stateFile.delete();
  const state = JSON.parse(stateText) as DownloadPauseState;
  // iOS requests the URL inside the resume data, whose address may no longer be the server's.
  return state.url === url ? state.resumeData : undefined;
}

async function transferFile(transfer: Transfer): Promise<void> {
  const { url, path, signal, onProgress } = transfer;
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  const resumeData = await takeResumeData(transfer);
  if (signal.aborted) throw new Error(`The transfer to "${path}" was aborted`);
  const options = { onProgress: ({ bytesWritten }: { bytesWritten: number }) => onProgress(bytesWritten) };
  const task = resumeData
    ? DownloadTask.fromSavable({ url, fileUri: file.uri, isDirectory: false, resumeData }, options)
    : new DownloadTask(url, file, options);
  // Not `cancel`, which discards the bytes on iOS, and may leave the promise pending on Android.
  const pauseTask = (): void => task.pause();
  signal.addEventListener("abort", pauseTask);
  try {
    if (await (resumeData ? task.resumeAsync() : task.downloadAsync())) return;
    if (Platform.OS === "ios") getPauseStateFile(path).write(JSON.stringify(task.savable()));
    throw new Error(`The transfer to "${path}" was paused`);
  } finally {
    signal.removeEventListener("abort", pauseTask);
    task.release();
  }
}

export const downloadFiles: DownloadFiles = {
  continuesInBackground: Platform.OS === "ios",
  transfer: transferFile,
  getSizeBytes: (path) => Promise.resolve(getFile(path).exists ? getFile(path).size : null),
  listNames(directoryPath) {
    const directory = getDirectory(directoryPath);
    const entries = directory.exists ? directory.list() : [];
    return Promise.resolve(entries.map(({ name }) => name).sort());
  },
  rename: (path, name) => Promise.resolve(findEntry(path)?.rename(name)),
  remove: (path) => Promise.resolve(findEntry(path)?.delete()),
  async unzip(archivePath, directoryPath) {
    // The library takes paths, not percent-encoded URIs.
    await unzip(decodeURI(getFile(archivePath).uri), decodeURI(getDirectory(directoryPath).uri));
  },
  resolveUri: (path) => Promise.resolve(getFile(path).uri),
  getUri: (path) => getFile(path).uri,
  readText: (path) => getFile(path).text(),
  readBase64: (path) => getFile(path).base64(),
  async adoptFormerBook(formerPath, path) {
    const formerFile = new File(Paths.cache, FORMER_ROOT_NAME, formerPath);
    const formerDirectory = new Directory(Paths.cache, FORMER_ROOT_NAME, formerPath);
    if (!formerFile.exists && !formerDirectory.exists) return null;
    getFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
    // A directory that is moved to a path where there is none gets that path.
    await (formerFile.exists ? formerFile.move(getFile(path)) : formerDirectory.move(getDirectory(path)));
    return findEntry(path)?.size ?? 0;
  },
  getFreeBytes: () => Promise.resolve(Paths.availableDiskSpace),
};
