import { buildPath } from "../../api/client";
import type { PendingWrite, PendingWriteQueue } from "../../api/pending-writes";
import { collectionEditSchema, incrementName, type CollectionEdit } from "./collection-edits";

export const COLLECTIONS_PATH = "/api/collections";
const WRITE_TYPE = "collection";

function buildPayload(edit: CollectionEdit): PendingWrite["payload"] {
  const path = `${COLLECTIONS_PATH}/${edit.collectionId}`;
  switch (edit.action) {
    case "create":
      return { method: "POST", path: COLLECTIONS_PATH, body: { id: edit.collectionId, name: edit.name } };
    case "rename":
      return { method: "PATCH", path, body: { name: edit.name } };
    case "delete":
      return { method: "DELETE", path };
    case "addItem":
      return {
        method: "PUT",
        path: buildPath(`${path}/items/${edit.item.id}`, { beforeItemId: edit.beforeItemId }),
      };
    case "removeItem":
      return { method: "DELETE", path: `${path}/items/${edit.itemId}` };
  }
}

function describeEdit(edit: CollectionEdit): string {
  switch (edit.action) {
    case "create":
      return `New collection “${edit.name}”`;
    case "rename":
      return `Rename to “${edit.name}”`;
    case "delete":
      return "Delete a collection";
    case "addItem":
      return `Add “${edit.item.title}” to a collection`;
    case "removeItem":
      return "Remove from a collection";
  }
}

/** Writes aren't coalesced: whether a name is free depends on their order. */
export function enqueueEdit(queue: PendingWriteQueue, edit: CollectionEdit): void {
  const payload = buildPayload(edit);
  queue.enqueue({
    type: WRITE_TYPE,
    payload,
    context: edit,
    description: describeEdit(edit),
    expectedStatuses: payload.method === "DELETE" ? [404] : undefined,
  });
}

/** Undefined for another feature's write. */
export function readEdit(write: PendingWrite): CollectionEdit | undefined {
  return write.type === WRITE_TYPE ? collectionEditSchema.safeParse(write.context).data : undefined;
}

/**
 * After a creation was refused for its name, queues it again under a numbered name, followed by the
 * collection's later edits, so that the items added offline aren't lost. Returns the new name.
 */
export function requeueWithNextName(
  queue: PendingWriteQueue,
  creation: Extract<CollectionEdit, { action: "create" }>,
): string {
  const isForCollection = (write: PendingWrite): boolean =>
    readEdit(write)?.collectionId === creation.collectionId;
  const oldWrites = queue.getState().writes.filter(isForCollection);
  const name = incrementName(creation.name);
  for (const edit of oldWrites.flatMap((write) => readEdit(write) ?? [])) {
    enqueueEdit(queue, edit.action === "create" ? { ...edit, name } : edit);
  }
  queue.remove((write) => oldWrites.includes(write));
  return name;
}
