export interface Transfer {
  url: string;
  path: string;
  signal: AbortSignal;
  /** `receivedBytes` includes what an earlier transfer to `path` received. */
  onProgress: (receivedBytes: number) => void;
}

/**
 * The directory of downloads, which the system neither purges nor backs up. Paths are relative to it, because iOS
 * moves an app's container.
 */
export interface DownloadFiles {
  /** Whether a started transfer goes on while the app is suspended. */
  continuesInBackground: boolean;
  /**
   * Writes `url` to `path`, and continues an earlier transfer to `path` if the platform can. Rejects on a status
   * other than 2xx, a lost connection or an abort, once nothing more is written. It may keep state in files whose
   * names start with that of `path`.
   */
  transfer: (transfer: Transfer) => Promise<void>;
  /** Null when no file has this path. */
  getSizeBytes: (path: string) => Promise<number | null>;
  /** The files and directories in it, sorted. Empty when the directory doesn't exist. */
  listNames: (directoryPath: string) => Promise<string[]>;
  /** Of a file or a directory, within its parent. */
  rename: (path: string, name: string) => Promise<void>;
  /** A file, or a directory with its contents. Does nothing when there is none. */
  remove: (path: string) => Promise<void>;
  unzip: (archivePath: string, directoryPath: string) => Promise<void>;
  /** A URI that a player or an image loads. */
  resolveUri: (path: string) => Promise<string>;
  /** The same without waiting, for the lock screen. Null where a URI must be resolved first. */
  getUri: (path: string) => string | null;
  readText: (path: string) => Promise<string>;
  readBase64: (path: string) => Promise<string>;
  /** Moves a file or a directory out of format 1's cache of books. Resolves with its size, or null if it is gone. */
  adoptFormerBook: (formerPath: string, path: string) => Promise<number | null>;
  getFreeBytes: () => Promise<number>;
}
