import { trackAlbumSchema, trackSchema } from "@mantel/contract/tracks";
import { z } from "zod";
import { readJson, writeJson } from "../../../api/storage";
import type { KeyValueStorage } from "../../../platform/types";
import { EMPTY_QUEUE, getCurrentEntry, type Queue } from "../queue";

// Two keys, so that a tick or a track change doesn't rewrite thousands of entries.
const ENTRIES_KEY = "audio/queue";
const CURSOR_KEY = "audio/queue-cursor";

const storedQueueSchema = z.object({
  albums: z.record(z.string(), trackAlbumSchema),
  entries: z.array(trackSchema.extend({ key: z.number(), albumId: z.string() })),
  unshuffledKeys: z.array(z.number()).nullable(),
});
const cursorSchema = z.object({ key: z.number().optional(), positionMs: z.number() });

/** A queue longer than `maximumLength` is stored from its current entry on. */
export function writeQueueEntries(storage: KeyValueStorage, queue: Queue, maximumLength: number): void {
  const startIndex = queue.entries.length > maximumLength ? queue.currentIndex : 0;
  const entries = queue.entries.slice(startIndex, startIndex + maximumLength);
  const storedKeys = new Set(entries.map(({ key }) => key));
  writeJson(storage, ENTRIES_KEY, {
    albums: Object.fromEntries(entries.map(({ album }) => [album.id, album])),
    entries: entries.map(({ album, ...entry }) => ({ ...entry, albumId: album.id })),
    unshuffledKeys: queue.unshuffledKeys?.filter((key) => storedKeys.has(key)) ?? null,
  } satisfies z.infer<typeof storedQueueSchema>);
}

export function writeQueueCursor(storage: KeyValueStorage, queue: Queue, positionMs: number): void {
  writeJson(storage, CURSOR_KEY, { key: getCurrentEntry(queue)?.key, positionMs });
}

export function readQueue(storage: KeyValueStorage): { queue: Queue; positionMs: number } {
  const storedQueue = readJson(storage, ENTRIES_KEY, storedQueueSchema);
  if (!storedQueue) return { queue: EMPTY_QUEUE, positionMs: 0 };
  const entries = storedQueue.entries.flatMap(({ albumId, ...entry }) => {
    const album = storedQueue.albums[albumId];
    return album ? [{ ...entry, album }] : [];
  });
  const cursor = readJson(storage, CURSOR_KEY, cursorSchema);
  const currentIndex = entries.findIndex(({ key }) => key === cursor?.key);
  return {
    queue: { entries, currentIndex: Math.max(0, currentIndex), unshuffledKeys: storedQueue.unshuffledKeys },
    positionMs: cursor && currentIndex >= 0 ? cursor.positionMs : 0,
  };
}
