import { z } from "zod";
import type { KeyValueStorage } from "../platform/types";
import { readJson, writeJson } from "./storage";

// Two keys, so that a tick or a track change doesn't rewrite thousands of entries.
export const QUEUE_KEY = "audio/queue";
const CURSOR_KEY = "audio/queue-cursor";

export const storedQueueSchema = z.object({
  /**
   * In playing order. `id` is a track's. `key` is unique in the queue, which may hold a track twice.
   * `durationMs` gives the length of 10,000 entries without reading their items.
   */
  entries: z.array(
    z.object({ key: z.number(), id: z.string(), albumId: z.string(), durationMs: z.number().nullable() }),
  ),
  /** The order that turning shuffle off restores; null while shuffle is off. */
  unshuffledKeys: z.array(z.number()).nullable(),
});
const cursorSchema = z.object({ key: z.number().optional(), positionMs: z.number() });

/** `currentIndex` is 0 in an empty queue. */
export type Queue = z.infer<typeof storedQueueSchema> & { currentIndex: number };
export type QueueEntry = Queue["entries"][number];

export const EMPTY_QUEUE: Queue = { entries: [], currentIndex: 0, unshuffledKeys: null };

/** A queue longer than `maximumLength` is stored from its current entry on. */
export function writeQueueEntries(storage: KeyValueStorage, queue: Queue, maximumLength: number): void {
  const startIndex = queue.entries.length > maximumLength ? queue.currentIndex : 0;
  const entries = queue.entries.slice(startIndex, startIndex + maximumLength);
  const storedKeys = new Set(entries.map(({ key }) => key));
  const unshuffledKeys = queue.unshuffledKeys?.filter((key) => storedKeys.has(key)) ?? null;
  writeJson(storage, QUEUE_KEY, { entries, unshuffledKeys });
}

export function writeQueueCursor(storage: KeyValueStorage, queue: Queue, positionMs: number): void {
  writeJson(storage, CURSOR_KEY, { key: queue.entries[queue.currentIndex]?.key, positionMs });
}

export function readQueue(storage: KeyValueStorage): { queue: Queue; positionMs: number } {
  const queue = readJson(storage, QUEUE_KEY, storedQueueSchema) ?? EMPTY_QUEUE;
  const cursor = readJson(storage, CURSOR_KEY, cursorSchema);
  const currentIndex = queue.entries.findIndex(({ key }) => key === cursor?.key);
  return {
    queue: { ...queue, currentIndex: Math.max(0, currentIndex) },
    positionMs: cursor && currentIndex >= 0 ? cursor.positionMs : 0,
  };
}

export function listQueueItemIds(storage: KeyValueStorage): string[] {
  return readQueue(storage).queue.entries.flatMap(({ id, albumId }) => [id, albumId]);
}
