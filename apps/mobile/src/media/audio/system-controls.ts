import { atom } from "jotai";
import type { Store } from "../../data/storage";
import { resolveLockScreenArtwork } from "../resolve-media-source";
import type { AudioOutput } from "./audio-output";
import {
  audioStoresAtom,
  isPlayingAtom,
  isShuffledAtom,
  nowPlayingAtom,
  repeatModeAtom,
} from "./audio-state";

const audioAddressAtom = atom((get) => {
  const stores = get(audioStoresAtom);
  return stores && get(stores.addressAtom);
});

/** Keeps the lock screen and the media notification current. A restored queue doesn't take them until it plays. */
export function synchronizeSystemControls(store: Store, output: AudioOutput): void {
  /** Null while the controls are inactive. */
  let shown: { isBook: boolean; content: string; artworkUrl?: string } | null = null;

  function updateControls(): void {
    const nowPlaying = store.get(nowPlayingAtom);
    const stores = store.get(audioStoresAtom);
    if (!shown && !output.isPlaying) return;
    if (!nowPlaying || !stores) {
      if (shown) output.player.setActiveForLockScreen(false);
      shown = null;
      return;
    }
    const { title, artist, source, isBook } = nowPlaying;
    const artworkUrl = resolveLockScreenArtwork(stores, source, shown?.artworkUrl);
    const metadata = { title, artist: artist ?? "", albumTitle: source.title, artworkUrl };
    const modes = [store.get(isShuffledAtom), store.get(repeatModeAtom)] as const;
    // Each progress write changes a book's item, but nothing that the controls show.
    const content = JSON.stringify([metadata, modes, isBook, output.isPlaying]);
    if (content === shown?.content) return;
    if (isBook === shown?.isBook) output.player.updateLockScreenMetadata(metadata);
    else
      output.player.setActiveForLockScreen(true, metadata, {
        showSeekBackward: isBook,
        showSeekForward: isBook,
      });
    output.player.setQueueModes(...modes);
    shown = { isBook, content, artworkUrl };
  }

  for (const shownAtom of [nowPlayingAtom, isPlayingAtom, isShuffledAtom, repeatModeAtom, audioAddressAtom])
    store.sub(shownAtom, updateControls);
}
