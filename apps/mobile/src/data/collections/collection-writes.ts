import { createNameKey } from "@mantel/contract/text";
import * as api from "../../api/collections";
import type { Endpoint } from "../../api/endpoint";
import { showToastAtom } from "../../ui/toast";
import type { Connection } from "../connection";
import type { PendingWrite, PendingWriteQueue, WriteResult } from "../pending-writes";
import { createEffect, type WriteEffect } from "../write-effects";
import { applyEdit, collectionEditSchema, incrementName, type CollectionEdit } from "./collection-edits";

const WRITE_TYPE = "collection";

function describeEdit(edit: CollectionEdit, itemTitle: string): [payload: Endpoint, description: string] {
  const id = edit.collectionId;
  switch (edit.action) {
    case "create":
      return [api.postCollection(id, edit.name), `New collection “${edit.name}”`];
    case "rename":
      return [api.patchCollection(id, edit.name), `Rename to “${edit.name}”`];
    case "delete":
      return [api.deleteCollection(id), "Delete a collection"];
    case "addItem":
      return [
        api.putCollectionItem(id, edit.itemId, edit.beforeItemId),
        `Add “${itemTitle}” to a collection`,
      ];
    case "removeItem":
      return [api.deleteCollectionItem(id, edit.itemId), "Remove from a collection"];
  }
}

/**
 * Writes aren't coalesced: whether a name is free depends on their order. `previousName` is the one that a rename or
 * a deletion frees.
 */
export function enqueueEdit(
  queue: PendingWriteQueue,
  edit: CollectionEdit,
  { itemTitle = "", previousName }: { itemTitle?: string; previousName?: string } = {},
): void {
  const [payload, description] = describeEdit(edit, itemTitle);
  const expectedStatuses = payload.method === "DELETE" ? [404] : undefined;
  const names = ["name" in edit ? edit.name : undefined, previousName];
  const dependencyKeys = names.flatMap((name) => (name ? `collection-name/${createNameKey(name)}` : []));
  queue.enqueue({ type: WRITE_TYPE, payload, context: edit, description, expectedStatuses, dependencyKeys });
}

/** Undefined for a write of another type. */
export function readEdit(write: PendingWrite): CollectionEdit | undefined {
  return write.type === WRITE_TYPE ? collectionEditSchema.safeParse(write.context).data : undefined;
}

export function listCollectionEffects(write: PendingWrite): WriteEffect[] {
  const edit = readEdit(write);
  const emptyList = edit?.action === "create" ? [] : undefined;
  return edit ? [createEffect(api.getCollections(), (list) => applyEdit(list, edit), emptyList)] : [];
}

/**
 * After a creation was refused for its name, queues it again under a numbered name, followed by the
 * collection's later edits, so that the items added offline aren't lost.
 */
export function retryRefusedCreation(
  { store, pendingWrites }: Connection,
  { write, error }: WriteResult,
): void {
  const creation = readEdit(write);
  if (creation?.action !== "create" || error?.code !== "collection_name_taken") return;
  const oldWrites = pendingWrites
    .getState()
    .writes.filter((other) => readEdit(other)?.collectionId === creation.collectionId);
  const name = incrementName(creation.name);
  enqueueEdit(pendingWrites, { ...creation, name });
  for (const laterWrite of oldWrites.slice(1)) pendingWrites.enqueue(laterWrite);
  pendingWrites.remove((other) => oldWrites.includes(other));
  store.set(showToastAtom, { message: `Kept as “${name}”` });
}
