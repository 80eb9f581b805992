import { atom } from "jotai";
import { AppState } from "react-native";
import { getHome, getLibraries } from "../../api/items";
import type { AccountStores } from "../../data/account-stores";
import type { Store } from "../../data/storage";
import { audioStoresAtom, bookAtom, failureAtom, queueAtom } from "./audio-state";

/** Changes with the account, on reconnection, when playback fails, and when a response lists other libraries. */
const checkKeyAtom = atom((get) => {
  const stores = get(audioStoresAtom);
  if (!stores || get(stores.isOfflineAtom)) return null;
  const homeIds = get(stores.responses.getAtom(getHome()))?.recentlyAdded.map(({ library }) => library.id);
  const listedIds = get(stores.responses.getAtom(getLibraries()))?.map(({ id }) => id);
  return JSON.stringify([stores.key, get(failureAtom), homeIds, listedIds]);
});

/** The libraries of the queue's albums and of the open book. */
function listUsedLibraryIds({ store, items }: AccountStores): Set<string> {
  const albumIds = new Set(store.get(queueAtom).entries.map(({ albumId }) => albumId));
  const sources = [...[...albumIds].map((albumId) => items.get(albumId)), store.get(bookAtom)?.item];
  return new Set(sources.flatMap((item) => item?.libraryId || []));
}

/**
 * Calls `onLost` with the libraries that are in use and that the server no longer lists. A stored list may predate
 * a new library, so only a new response decides.
 */
export function watchLostLibraries(store: Store, onLost: (libraryIds: Set<string>) => void): void {
  async function checkLibraries(): Promise<void> {
    const stores = store.get(audioStoresAtom);
    if (!stores || store.get(stores.isOfflineAtom)) return;
    const lostIds = listUsedLibraryIds(stores);
    if (lostIds.size === 0) return;
    const libraries = await stores.client.send(getLibraries()).catch(() => null);
    if (!libraries || stores !== store.get(audioStoresAtom)) return;
    for (const { id } of libraries) lostIds.delete(id);
    if (lostIds.size > 0) onLost(lostIds);
  }

  store.sub(checkKeyAtom, () => void checkLibraries());
  AppState.addEventListener("change", (appState) => void (appState === "active" && checkLibraries()));
}
