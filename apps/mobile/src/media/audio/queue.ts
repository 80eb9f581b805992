import type { Queue, QueueEntry } from "../../data/queue-storage";
import type { RepeatMode } from "../../platform/audio-types";

export type QueueTrack = Omit<QueueEntry, "key">;
export type QueuePlacement = "next" | "last";

const getKey = ({ key }: QueueEntry): number => key;

export function getCurrentEntry(queue: Queue): QueueEntry | undefined {
  return queue.entries[queue.currentIndex];
}

/** Replaces the entries, and keeps the current one current. */
function replaceEntries(queue: Queue, entries: QueueEntry[], unshuffledKeys: number[] | null): Queue {
  const currentKey = getCurrentEntry(queue)?.key;
  const currentIndex = entries.findIndex(({ key }) => key === currentKey);
  return { entries, unshuffledKeys, currentIndex: Math.max(0, currentIndex) };
}

export function createQueue(tracks: QueueTrack[], currentIndex = 0): Queue {
  return { entries: tracks.map((track, key) => ({ ...track, key })), currentIndex, unshuffledKeys: null };
}

/** Starts at a random track when `isShuffled`; otherwise at `firstTrackId`, or at the first track. */
export function createStartQueue(tracks: QueueTrack[], isShuffled: boolean, firstTrackId?: string): Queue {
  if (isShuffled) return shuffleQueue(createQueue(tracks, Math.floor(Math.random() * tracks.length)));
  const firstIndex = tracks.findIndex(({ id }) => id === firstTrackId);
  return createQueue(tracks, Math.max(0, firstIndex));
}

/** Puts the current entry first and every other entry after it in random order. */
export function shuffleQueue(queue: Queue, getRandom: () => number = Math.random): Queue {
  const entries = queue.entries
    .map((entry, index) => ({ entry, rank: index === queue.currentIndex ? -1 : getRandom() }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ entry }) => entry);
  return { entries, currentIndex: 0, unshuffledKeys: queue.unshuffledKeys ?? queue.entries.map(getKey) };
}

export function unshuffleQueue(queue: Queue): Queue {
  if (!queue.unshuffledKeys) return queue;
  const entriesByKey = new Map(queue.entries.map((entry) => [entry.key, entry]));
  const entries = queue.unshuffledKeys.flatMap((key) => entriesByKey.get(key) ?? []);
  return replaceEntries(queue, entries, null);
}

function insertAt<Value>(values: Value[], index: number, insertedValues: Value[]): Value[] {
  return [...values.slice(0, index), ...insertedValues, ...values.slice(index)];
}

export function addTracks(queue: Queue, tracks: QueueTrack[], placement: QueuePlacement): Queue {
  const firstKey = queue.entries.reduce((maximum, { key }) => Math.max(maximum, key + 1), 0);
  const addedEntries = tracks.map((track, index) => ({ ...track, key: firstKey + index }));
  const getInsertionIndex = (keys: number[]): number =>
    placement === "last" ? keys.length : keys.indexOf(getCurrentEntry(queue)?.key ?? -1) + 1;
  const { entries, unshuffledKeys } = queue;
  return replaceEntries(
    queue,
    insertAt(entries, getInsertionIndex(entries.map(getKey)), addedEntries),
    unshuffledKeys && insertAt(unshuffledKeys, getInsertionIndex(unshuffledKeys), addedEntries.map(getKey)),
  );
}

/** Moves the entry with `key` by `offset` positions, no further than the ends of the queue. */
export function moveEntry(queue: Queue, key: number, offset: number): Queue {
  const index = queue.entries.findIndex((entry) => entry.key === key);
  const entry = queue.entries[index];
  if (!entry) return queue;
  const otherEntries = queue.entries.filter((candidate) => candidate !== entry);
  return replaceEntries(
    queue,
    insertAt(otherEntries, Math.max(0, index + offset), [entry]),
    queue.unshuffledKeys,
  );
}

/** The current entry is never removed. */
export function removeEntries(queue: Queue, shouldRemove: (key: number) => boolean): Queue {
  const isKept = (key: number): boolean => key === getCurrentEntry(queue)?.key || !shouldRemove(key);
  const entries = queue.entries.filter(({ key }) => isKept(key));
  return replaceEntries(queue, entries, queue.unshuffledKeys?.filter(isKept) ?? null);
}

/** If the current entry fails `isKept`, the next one that passes becomes current, or else the first. */
export function filterEntries(queue: Queue, isKept: (entry: QueueEntry) => boolean): Queue {
  const entries = queue.entries.filter(isKept);
  const keptKeys = new Set(entries.map(getKey));
  const precedingCount = queue.entries.slice(0, queue.currentIndex).filter(isKept).length;
  return {
    entries,
    currentIndex: precedingCount < entries.length ? precedingCount : 0,
    unshuffledKeys: queue.unshuffledKeys?.filter((key) => keptKeys.has(key)) ?? null,
  };
}

/** The index that Next or Previous leads to; null past an end of a queue that doesn't repeat. */
export function getAdjacentIndex(queue: Queue, direction: 1 | -1, repeatMode: RepeatMode): number | null {
  const { length } = queue.entries;
  const index = queue.currentIndex + direction;
  if (index >= 0 && index < length) return index;
  return repeatMode === "off" || length === 0 ? null : (index + length) % length;
}
