import type { Item } from "@mantel/contract/items";
import { atom, useAtomValue, type Atom, type Getter } from "jotai";
import { useMemo } from "react";
import { z } from "zod";
import { getItem } from "../../api/items";
import type { AccountStores } from "../../data/account-stores";
import type { Preference } from "../../data/preference-store";
import type { ProgressHandle } from "../../data/progress/progress-handle";
import { EMPTY_QUEUE } from "../../data/queue-storage";
import type { RepeatMode } from "../../platform/audio-types";
import type { MediaSource } from "../resolve-media-source";
import { getCurrentEntry } from "./queue";
import type { SleepTimer } from "./sleep-timer";
import { createAudioChapters, findSpan, getTimeMs, type AudioChapter } from "./timeline";

export const MINIMUM_SPEED = 0.5;
/** expo-audio's limit. */
export const MAXIMUM_SPEED = 2;

export const REPEAT_MODE: Preference<RepeatMode> = {
  key: "audio.repeatMode",
  schema: z.enum(["off", "all", "one"]),
  defaultValue: "off",
};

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

// Only the engine writes these atoms.
/** The account that is listening. It changes only after the previous account's audio has stopped. */
export const audioStoresAtom = atom<AccountStores | null>(null);
export const queueAtom = atom(EMPTY_QUEUE);
/** Within the queue's current song, also while a book has the player. */
export const trackPositionMsAtom = atom(0);
/** While a book is open, it has the player and the queue waits. */
export const openBookAtom = atom<{ itemAtom: Atom<Item>; progress: ProgressHandle } | null>(null);
/** `one` repeats the chapter and `all` the book. Each book opens with it off. */
export const bookRepeatModeAtom = atom<RepeatMode>("off");
/** True from Play to Pause, also while loading. */
export const isPlayingAtom = atom(false);
export const isBufferingAtom = atom(false);
export const sourceAtom = atom<MediaSource | null>(null);
export const sleepTimerAtom = atom<SleepTimer | null>(null);
/** Why playback stopped, in the user's words. Play tries again. */
export const failureAtom = atom<string | null>(null);

export const currentEntryAtom = atom((get) => getCurrentEntry(get(queueAtom)));
export const isShuffledAtom = atom((get) => get(queueAtom).unshuffledKeys !== null);
const queueLengthAtom = atom((get) => get(queueAtom).entries.length - get(queueAtom).currentIndex);

export const bookAtom = atom((get): OpenBook | null => {
  const book = get(openBookAtom);
  if (!book) return null;
  const item = get(book.itemAtom);
  const detailAtom = get(audioStoresAtom)?.responses.getAtom(getItem(item.id));
  const chapters = get(sourceAtom)?.chapters ?? (detailAtom && get(detailAtom)?.chapters) ?? [];
  return { item, progress: book.progress, chapters: createAudioChapters(item, chapters) };
});

/** A book's is the progress store's. It changes on every tick, so only scrubbers and time labels may read it. */
export const positionMsAtom = atom((get) => {
  const book = get(bookAtom);
  return book
    ? getTimeMs(get(book.progress.positionAtom), book.item.durationMs ?? 0)
    : get(trackPositionMsAtom);
});

/** Each book has a speed of its own, and all music has one. */
export const speedPreferenceAtom = atom((get): Preference<number> => ({
  key: `audio.speed.${get(bookAtom)?.item.id ?? "music"}`,
  schema: z.number().min(MINIMUM_SPEED).max(MAXIMUM_SPEED),
  defaultValue: 1,
}));

function readPreference<Value>(get: Getter, preference: Preference<Value>): Value {
  const stores = get(audioStoresAtom);
  return stores ? get(stores.preferences.getAtom(preference)) : preference.defaultValue;
}

export const speedAtom = atom((get) => readPreference(get, get(speedPreferenceAtom)));
export const repeatModeAtom = atom((get) => readPreference(get, REPEAT_MODE));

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
  const items = get(audioStoresAtom)?.items;
  const track = entry && items && get(items.getAtom(entry.id));
  if (!track) return null;
  const source = get(items.getAtom(entry.albumId)) ?? track;
  const { id, title, artist, durationMs } = track;
  return { itemId: id, isBook: false, title, artist, source, startMs: 0, endMs: durationMs ?? 0 };
});

/** The time that the rest of the song or the chapter takes at the current speed. It changes on every tick. */
export const remainingMsAtom = atom(
  (get) => ((get(nowPlayingAtom)?.endMs ?? 0) - get(positionMsAtom)) / get(speedAtom),
);

/**
 * The current entry while the server is reachable and the item store lacks its track or its album's library, as
 * after a purged cache or a migration.
 */
export const unknownEntryAtom = atom((get) => {
  const stores = get(audioStoresAtom);
  const entry = get(currentEntryAtom);
  if (!stores || !entry || get(stores.isOfflineAtom)) return null;
  const isKnown = get(stores.items.getAtom(entry.id)) && get(stores.items.getAtom(entry.albumId))?.libraryId;
  return isKnown ? null : entry;
});

/** The current song and those after it. */
export function useQueueLength(): number {
  return useAtomValue(queueLengthAtom);
}

export function useIsCurrentTrack(trackId: string): boolean {
  return useAtomValue(useMemo(() => atom((get) => get(nowPlayingAtom)?.itemId === trackId), [trackId]));
}
