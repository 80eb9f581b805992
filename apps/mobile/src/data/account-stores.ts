import { getItem } from "../api/items";
import { getReadingManifest } from "../api/playback";
import { parseProgressItemId } from "../api/progress";
import { listCollectionEffects, readEdit, retryRefusedCreation } from "./collections/collection-writes";
import { createConnection, type Connection, type ConnectionOptions } from "./connection";
import { listFormerBookIds } from "./downloads/book-cache";
import { DownloadStore } from "./downloads/download-store";
import { ItemStore } from "./item-store";
import { migrateStorage } from "./migrations";
import { readOpenBookId } from "./open-book-storage";
import { createPinStore, type PinStore } from "./pin-store";
import { createPreferenceStore, type PreferenceStore } from "./preference-store";
import { listProgressEffects } from "./progress/progress-effects";
import { ProgressStore } from "./progress/progress-store";
import { listQueueItemIds } from "./queue-storage";
import type { RetainedEntries } from "./response-index";
import { ResponseStore } from "./response-store";

/** Everything that belongs to one account on one server. It stays bound to that account after a switch. */
export interface AccountStores extends Connection {
  items: ItemStore;
  responses: ResponseStore;
  progress: ProgressStore;
  preferences: PreferenceStore;
  pinStore: PinStore;
  /** Null on a television. */
  downloads: DownloadStore | null;
}

/** What the books of format 1's cache, the audio player and the pending writes need in order to work offline. */
function listRetainedEntries({ storage, pendingWrites }: Connection): RetainedEntries {
  const writtenItemIds = pendingWrites.getState().writes.flatMap((write) => {
    const edit = readEdit(write);
    if (edit?.action === "addItem") return edit.itemId;
    return write.type === "progress" ? parseProgressItemId(write.payload.path) : [];
  });
  const openBookId = readOpenBookId(storage);
  const bookPaths = listFormerBookIds(storage).flatMap((id) => [
    getItem(id).path,
    getReadingManifest(id).path,
  ]);
  return {
    paths: openBookId ? [...bookPaths, getItem(openBookId).path] : bookPaths,
    listItemIds: () => [...writtenItemIds, ...listQueueItemIds(storage)],
  };
}

export function createAccountStores(options: ConnectionOptions): AccountStores {
  const connection = createConnection(options);
  const { key, store, storage, pendingWrites } = connection;
  const progress: ProgressStore = new ProgressStore({
    ...connection,
    onRecord: (recordKey, record) => items.receiveRecord(recordKey, record),
  });
  const items = new ItemStore(connection, progress);
  const responses = new ResponseStore(connection, items, {
    listEffects: (write, source) => [...listProgressEffects(write, source), ...listCollectionEffects(write)],
    listRetainedEntries: () => listRetainedEntries(connection),
  });

  store.sub(pendingWrites.resultAtom, () => {
    const result = store.get(pendingWrites.resultAtom);
    if (!result) return;
    if (result.error) retryRefusedCreation(connection, result);
    else responses.applyAcceptedWrite(result.write);
    const stalledWrites = store.get(pendingWrites.stalledWritesAtom);
    const isLastWrite = pendingWrites
      .getState()
      .writes.every((write) => write.id === result.write.id || stalledWrites.includes(write));
    if (isLastWrite && !result.write.skipRevalidation) connection.invalidateQueries();
  });
  migrateStorage(connection, items, responses);

  const { platform } = options;
  const preferences = createPreferenceStore(store, storage);
  const files = platform.downloadFiles;
  return {
    ...connection,
    items,
    responses,
    progress,
    preferences,
    pinStore: createPinStore(store, platform, `pin.${key}`),
    downloads: files && new DownloadStore({ ...connection, items, responses, preferences, files, platform }),
  };
}
