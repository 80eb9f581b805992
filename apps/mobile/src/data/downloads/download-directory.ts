import type { DownloadFile } from "@mantel/contract/downloads";
import type { DownloadFiles } from "../../platform/download-types";

const PARTIAL_SUFFIX = ".partial";
const UNPACKED_SUFFIX = ".pages";

type StoredFile = Pick<DownloadFile, "name" | "sizeBytes" | "isArchive">;

export interface FileTransfer {
  groupId: string;
  file: StoredFile;
  resolveUrl: () => Promise<string>;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** An archive is kept as a directory of its entries. */
function getStoredName({ name, isArchive }: StoredFile): string {
  return isArchive ? name + UNPACKED_SUFFIX : name;
}

/**
 * One account's downloaded files, in a directory for each group. The downloads of a group share the files that have
 * the same name, such as an album's cover. A file gets its name only once its size has been verified.
 */
export class DownloadDirectory {
  /** By path. A second transfer of a shared file waits for the first. */
  private readonly runningTransfers = new Map<string, Promise<void>>();

  constructor(
    readonly files: DownloadFiles,
    private readonly rootPath: string,
  ) {}

  /** For an archive, the directory of its entries. */
  getPath(groupId: string, file: StoredFile): string {
    return `${this.rootPath}/${groupId}/${getStoredName(file)}`;
  }

  async hasFile(groupId: string, file: StoredFile): Promise<boolean> {
    const path = this.getPath(groupId, file);
    if (file.isArchive) return (await this.files.listNames(path)).length > 0;
    return (await this.files.getSizeBytes(path)) === file.sizeBytes;
  }

  /** What an interrupted transfer has left on disk counts as received. */
  async getMissingBytes(groupId: string, file: StoredFile): Promise<number> {
    if (await this.hasFile(groupId, file)) return 0;
    const partialBytes = await this.files.getSizeBytes(this.getPartialPath(groupId, file));
    return Math.max(0, file.sizeBytes - (partialBytes ?? 0));
  }

  async fetchFile(transfer: FileTransfer): Promise<void> {
    const path = this.getPath(transfer.groupId, transfer.file);
    const result = Promise.allSettled([this.runningTransfers.get(path)]).then(() =>
      this.receiveFile(transfer),
    );
    this.runningTransfers.set(path, result);
    try {
      await result;
    } finally {
      if (this.runningTransfers.get(path) === result) this.runningTransfers.delete(path);
    }
  }

  listGroupIds(): Promise<string[]> {
    return this.files.listNames(this.rootPath);
  }

  /** `listRetainedFiles` is called after the directory is read, so that it includes a transfer that has begun since. */
  async removeOtherFiles(groupId: string, listRetainedFiles: () => StoredFile[]): Promise<void> {
    const groupPath = `${this.rootPath}/${groupId}`;
    const names = await this.files.listNames(groupPath);
    const retainedNames = new Set(listRetainedFiles().map(({ name }) => name));
    if (retainedNames.size === 0) return this.files.remove(groupPath);
    // A file's name has one dot, and its partial and unpacked forms add suffixes to it.
    const otherNames = names.filter((name) => !retainedNames.has(name.split(".", 2).join(".")));
    await Promise.all(otherNames.map((name) => this.files.remove(`${groupPath}/${name}`)));
  }

  removeAll(): Promise<void> {
    return this.files.remove(this.rootPath);
  }

  private getPartialPath(groupId: string, { name }: StoredFile): string {
    return `${this.rootPath}/${groupId}/${name}${PARTIAL_SUFFIX}`;
  }

  private async receiveFile({ groupId, file, resolveUrl, signal, onProgress }: FileTransfer): Promise<void> {
    if (await this.hasFile(groupId, file)) return;
    const { files } = this;
    const path = this.getPartialPath(groupId, file);
    // The server would refuse a range that starts at the end.
    if (((await files.getSizeBytes(path)) ?? -1) < file.sizeBytes) {
      await files.transfer({ url: await resolveUrl(), path, signal, onProgress });
    }
    const sizeBytes = await files.getSizeBytes(path);
    if (sizeBytes !== file.sizeBytes) {
      await files.remove(path);
      throw new Error(`"${file.name}" has ${sizeBytes} bytes, expected ${file.sizeBytes}`);
    }
    if (!file.isArchive) return files.rename(path, file.name);

    const unpackingPath = this.getPath(groupId, file) + PARTIAL_SUFFIX;
    await files.remove(unpackingPath);
    await files.unzip(path, unpackingPath);
    await files.rename(unpackingPath, getStoredName(file));
    await files.remove(path);
  }
}
