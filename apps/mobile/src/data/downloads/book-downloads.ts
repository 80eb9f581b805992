import { getItem } from "../../api/items";
import { adoptFormerBook, listExcessEntries, listFormerBookIds, removeFormerIndex } from "./book-cache";
import type { DownloadEntry, DownloadManifest } from "./download-index";
import { DownloadRunner, sumFileBytes, type DownloadRunOptions } from "./download-run";
import type { DownloadStore, DownloadStoreOptions } from "./download-store";

export type StoredBook = NonNullable<DownloadManifest["reading"]> & {
  isEvictable: boolean;
  /** Of an EPUB. */
  readBase64: () => Promise<string>;
  /** Of a comic or a PDF, by page index. A strip has one for each slice. */
  listPageUris: () => Promise<string[][]>;
};

/** The downloads that a reader opens. A book that the user hasn't downloaded gets an evictable one. */
export class BookDownloads {
  /** Resolves once the books of format 1's cache have become downloads. It never rejects. */
  readonly migration: Promise<void>;
  /** Its own, so that a book never waits behind the queue. */
  private readonly runner: DownloadRunner;
  private readonly fetchingIds = new Set<string>();

  constructor(
    private readonly downloads: DownloadStore,
    private readonly options: DownloadStoreOptions,
    runOptions: Pick<DownloadRunOptions, "client" | "directory" | "pins" | "createRequest">,
  ) {
    this.runner = new DownloadRunner({
      ...runOptions,
      reservedBytes: 0,
      reportDownload() {},
      reportActivity() {},
    });
    this.migration = this.adoptFormerBooks().catch((error: unknown) =>
      console.warn("Moving the cached books failed", error),
    );
  }

  isFetching(itemId: string): boolean {
    return this.fetchingIds.has(itemId);
  }

  /** Undefined unless the book is on disk. It becomes the most recently opened one. */
  async openBook(itemId: string): Promise<StoredBook | undefined> {
    await this.migration;
    const { index, directory } = this.downloads;
    const { entry, manifest } = (await this.downloads.openDownload(itemId)) ?? {};
    const file = manifest?.files[0];
    if (!entry || !file || !manifest.reading) return undefined;
    if (entry.isEvictable) index.updateEntries([itemId], { sequenceNumber: index.createSequenceNumber() });
    const path = directory.getPath(entry.groupId, file);
    return {
      ...manifest.reading,
      isEvictable: entry.isEvictable ?? false,
      readBase64: () => directory.files.readBase64(path),
      listPageUris: () => this.listPageUris(path),
    };
  }

  /** Fetches the book now, on any network, unless `revision` is on disk. An earlier one stays until that succeeds. */
  async fetchBook(itemId: string, revision: string, signal: AbortSignal): Promise<StoredBook> {
    const storedBook = await this.openBook(itemId);
    if (storedBook?.revision === revision) return storedBook;
    this.fetchingIds.add(itemId);
    try {
      const download = await this.runner.runDownload(this.createEntry(itemId), signal);
      await this.storeBook(itemId, download);
      this.downloads.releaseOnServer(download.id);
    } finally {
      this.fetchingIds.delete(itemId);
    }
    const book = await this.openBook(itemId);
    if (!book) throw new Error(`The download of ${itemId} has no book`);
    return book;
  }

  getCacheSizeBytes(): number {
    return sumFileBytes(this.listEvictableEntries());
  }

  clearCache(): Promise<void> {
    return this.downloads.remove(this.listEvictableEntries().map(({ itemId }) => itemId));
  }

  private listEvictableEntries(): DownloadEntry[] {
    return this.downloads.index.listEntries().filter(({ isEvictable }) => isEvictable);
  }

  private createEntry(itemId: string): DownloadEntry {
    const { index } = this.downloads;
    const kind = this.options.items.get(itemId)?.kind ?? "ebook";
    const entry = {
      itemId,
      kind,
      groupId: itemId,
      state: "complete",
      quality: "original",
      sizeBytes: 0,
    } as const;
    return (
      index.getEntry(itemId) ?? { ...entry, sequenceNumber: index.createSequenceNumber(), isEvictable: true }
    );
  }

  /** This also completes a download of the book that is in the queue. */
  private async storeBook(itemId: string, manifest: DownloadManifest): Promise<void> {
    const { index, queue } = this.downloads;
    const entry = this.createEntry(itemId);
    index.setManifest(itemId, manifest);
    index.setEntries([
      { ...entry, state: "complete", failure: undefined, sizeBytes: sumFileBytes(manifest.files) },
    ]);
    await queue.abortRuns([itemId]);
    await this.downloads.removeUnusedFiles(entry.groupId);
    await this.downloads.remove(listExcessEntries(index.listEntries()).map((excess) => excess.itemId));
  }

  /** A file's name starts with its page's index, and the slices of a strip follow each other. */
  private async listPageUris(directoryPath: string): Promise<string[][]> {
    const { files } = this.downloads.directory;
    const pageUris: string[][] = [];
    const names = await files.listNames(directoryPath);
    const uris = await Promise.all(names.map((name) => files.resolveUri(`${directoryPath}/${name}`)));
    for (const [index, uri] of uris.entries())
      (pageUris[Number.parseInt(names[index] ?? "", 10)] ??= []).push(uri);
    return pageUris;
  }

  private async adoptFormerBooks(): Promise<void> {
    const { storage, responses } = this.options;
    const itemIds = listFormerBookIds(storage);
    for (const itemId of itemIds) {
      const manifest = await adoptFormerBook(this.options, this.downloads.directory, itemId);
      if (!manifest) continue;
      responses.pin(getItem(itemId));
      await this.storeBook(itemId, manifest);
    }
    if (itemIds.length > 0) removeFormerIndex(storage);
  }
}
