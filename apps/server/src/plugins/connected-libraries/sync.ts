import { isDeepStrictEqual } from "node:util";
import { pickMetadataFields } from "@mantel/contract/metadata-fields";
import { and, eq } from "drizzle-orm";
import { isLibraryActive } from "../../catalog/libraries";
import { updateMetadataLayer } from "../../catalog/metadata-layers";
import { items, type EditableMetadata } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import { HttpError } from "../../http/errors";
import { enqueueJob, type Job } from "../../jobs/job";
import { getEnabledPlugin } from "../calls";
import type { PluginHostContext } from "../host-context";
import { importArtwork } from "./artwork";
import { createItemIndex } from "./item-index";
import { explainWrongMapping, mapRemotePath } from "./path-mapping";
import { listRemoteItems, type ValidRemoteItem } from "./remote-items";
import { connectedLibraries, type ConnectedLibraryRow } from "./schema";

const LIST_LIMITS = { timeoutMs: 15 * 60_000, maximumCount: 500_000 };

async function applyMetadata(database: Database, itemId: string, metadata: EditableMetadata): Promise<void> {
  const change = Object.fromEntries(Object.entries(metadata).filter(([, value]) => value !== undefined));
  const [item] = await database
    .select({ layer: items.connectedMetadata })
    .from(items)
    .where(eq(items.id, itemId));
  if (item && !isDeepStrictEqual({ ...item.layer, ...change }, item.layer)) {
    await updateMetadataLayer(database, itemId, "connectedMetadata", change);
  }
}

/** Only adds and updates, so neither an outage nor an empty reply can remove anything. Returns the matched count. */
async function syncLibrary(
  context: PluginHostContext,
  connection: ConnectedLibraryRow,
  abortSignal: AbortSignal,
): Promise<number> {
  const { libraryId, pluginId, remoteLibraryId } = connection;
  const configured = await getEnabledPlugin(context, pluginId);
  const remoteItems = await listRemoteItems(context, configured, remoteLibraryId, {
    ...LIST_LIMITS,
    abortSignal,
  });
  const findItemId = await createItemIndex(context.database, libraryId);

  // Of the episodes that share a file, the first one describes it.
  const matches = new Map<string, ValidRemoteItem>();
  for (const remoteItem of remoteItems) {
    const itemId = findItemId(remoteItem.kind, mapRemotePath(connection, remoteItem.path) ?? "");
    if (itemId && !matches.has(itemId)) matches.set(itemId, remoteItem);
  }
  if (remoteItems[0] && matches.size === 0) {
    throw new HttpError(
      400,
      "wrong_path_mapping",
      explainWrongMapping(configured.plugin.name, connection, remoteItems[0].path),
    );
  }

  for (const [itemId, remoteItem] of matches) {
    abortSignal.throwIfAborted();
    const { artworkReference } = remoteItem;
    const artworkId =
      artworkReference &&
      (await importArtwork(context, configured, libraryId, artworkReference, abortSignal));
    await applyMetadata(context.database, itemId, { ...pickMetadataFields(remoteItem), artworkId });
  }
  return matches.size;
}

export const syncLibraryJob: Job<{ libraryId: string }, PluginHostContext> = {
  name: "sync_connected_library",
  isBackground: true,
  async run(context, { libraryId }, abortSignal) {
    const isThisLibrary = and(
      eq(connectedLibraries.libraryId, libraryId),
      isLibraryActive(connectedLibraries.libraryId),
    );
    const [connection] = await context.database.select().from(connectedLibraries).where(isThisLibrary);
    if (!connection) return;
    const outcome = await syncLibrary(context, connection, abortSignal).then(
      (matchedItemCount) => ({ matchedItemCount, syncedAt: new Date(), error: null }),
      (error: unknown) => {
        if (error instanceof HttpError) return { error: error.message };
        throw error;
      },
    );
    await context.database.update(connectedLibraries).set(outcome).where(isThisLibrary);
    await context.onLibrarySynced();
  },
};

/** Queues the sync of one connected library, or of all. Does nothing for a library that isn't connected. */
export async function queueSyncs(database: Database, libraryId?: string): Promise<void> {
  const condition = libraryId === undefined ? undefined : eq(connectedLibraries.libraryId, libraryId);
  for (const { libraryId: id } of await database.select().from(connectedLibraries).where(condition)) {
    await enqueueJob(
      database,
      syncLibraryJob,
      { libraryId: id },
      { jobKey: `sync:${id}`, queueName: "sync" },
    );
  }
}

export const scheduleSyncsJob: Job<undefined> = {
  name: "schedule_syncs",
  schedule: "15 * * * *",
  run: ({ database }) => queueSyncs(database),
};
