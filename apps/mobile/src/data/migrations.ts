import { itemSchema } from "@mantel/contract/items";
import { trackAlbumSchema, trackSchema } from "@mantel/contract/tracks";
import { z } from "zod";
import { parseJson } from "../api/parse-response";
import type { Connection } from "./connection";
import type { ItemStore } from "./item-store";
import { QUEUE_KEY, storedQueueSchema } from "./queue-storage";
import type { ResponseStore } from "./response-store";
import { readJson, writeJson } from "./storage";

const FORMAT_KEY = "format";

const firstQueueSchema = storedQueueSchema.extend({
  albums: z.record(z.string(), trackAlbumSchema.omit({ libraryId: true })),
  entries: z.array(trackSchema.extend({ key: z.number(), albumId: z.string() })),
});

/** Format 1 had copies of items in the play queue, in collection edits and in each response. */
function moveItemsToStore(
  { storage, cache, pendingWrites }: Connection,
  items: ItemStore,
  responses: ResponseStore,
): void {
  const queue = readJson(storage, QUEUE_KEY, firstQueueSchema);
  if (queue) {
    const tracks = queue.entries.map(({ key, albumId, ...track }) => ({
      ...track,
      kind: "track" as const,
      parentId: albumId,
    }));
    items.receive([...Object.values(queue.albums), ...tracks], true);
    writeJson(storage, QUEUE_KEY, storedQueueSchema.parse(queue));
  }

  pendingWrites.replaceAll((write) => {
    const addition = z.looseObject({ item: itemSchema }).safeParse(write.context).data;
    if (!addition) return write;
    const { item, ...edit } = addition;
    items.receive([item], true);
    return { ...write, context: { ...edit, itemId: item.id } };
  });

  // Oldest first, so that the newest copy of each item wins.
  for (const path of [...responses.index.sizes.keys()]) {
    const data = parseJson(cache.getItem(path));
    if (data !== undefined) responses.receive(path, data);
  }
}

/** Brings an account's storage to the current format. Each step can run again after an interruption. */
export function migrateStorage(connection: Connection, items: ItemStore, responses: ResponseStore): void {
  const format = readJson(connection.storage, FORMAT_KEY, z.number()) ?? 1;
  if (format >= 2) return;
  moveItemsToStore(connection, items, responses);
  writeJson(connection.storage, FORMAT_KEY, 2);
}
