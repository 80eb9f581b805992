import type { Item } from "@mantel/contract/items";
import type { PlaybackSession } from "@mantel/contract/playback";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import type { ProgressHandle } from "../../data/progress/progress-handle";
import { EMPTY_QUEUE } from "../../data/queue-storage";
import { activeStoresAtom } from "../../data/session";
import type { RepeatMode } from "../../platform/audio-types";
import { getCurrentEntry } from "./queue";
import type { SleepTimer } from "./sleep-timer";
import { findSpan, type AudioChapter } from "./timeline";

// Only the engine writes these atoms.

export interface OpenBook {
  item: Item;
  chapters: AudioChapter[];
  progress: ProgressHandle;
}

export interface NowPlaying {
  itemId: string;
  isBook: boolean;
  /** The song or the chapter. */
  title: string;
  artist: string | null;
  /** The album or the book. */
  source: Item;
  /** The scrubber's range: the song, or the chapter on the book's timeline. */
  startMs: number;
  endMs: number;
}

export const queueAtom = atom(EMPTY_QUEUE);
export const repeatModeAtom = atom<RepeatMode>("off");
/** `one` repeats the chapter and `all` the book. Each book opens with it off. */
export const bookRepeatModeAtom = atom<RepeatMode>("off");
/** While a book is open, it has the player and the queue waits. */
export const bookAtom = atom<OpenBook | null>(null);
/** True from Play to Pause, also while loading. */
export const isPlayingAtom = atom(false);
export const isBufferingAtom = atom(false);
/** Changes on every tick, so only scrubbers and time labels may read it. */
export const positionMsAtom = atom(0);
export const speedAtom = atom(1);
export const sessionAtom = atom<PlaybackSession | null>(null);
export const sleepTimerAtom = atom<SleepTimer | null>(null);
/** Why playback stopped, in the user's words. Play tries again. */
export const failureAtom = atom<string | null>(null);

export const currentEntryAtom = atom((get) => getCurrentEntry(get(queueAtom)));
export const isShuffledAtom = atom((get) => get(queueAtom).unshuffledKeys !== null);
const queueLengthAtom = atom((get) => get(queueAtom).entries.length - get(queueAtom).currentIndex);

export const chapterAtom = atom((get) => {
  const book = get(bookAtom);
  return book ? findSpan(book.chapters, get(positionMsAtom)) : undefined;
});

export const nowPlayingAtom = atom((get): NowPlaying | null => {
  const book = get(bookAtom)?.item;
  const chapter = get(chapterAtom);
  if (book && chapter)
    return { ...chapter, itemId: book.id, isBook: true, artist: book.author, source: book };
  const entry = get(currentEntryAtom);
  const items = get(activeStoresAtom)?.items;
  const track = entry && items && get(items.getAtom(entry.id));
  if (!track) return null;
  const source = get(items.getAtom(entry.albumId)) ?? track;
  const { id, title, artist, durationMs } = track;
  return { itemId: id, isBook: false, title, artist, source, startMs: 0, endMs: durationMs ?? 0 };
});

/** The current song and those after it. */
export function useQueueLength(): number {
  return useAtomValue(queueLengthAtom);
}

export function useIsCurrentTrack(trackId: string): boolean {
  return useAtomValue(useMemo(() => atom((get) => get(nowPlayingAtom)?.itemId === trackId), [trackId]));
}
