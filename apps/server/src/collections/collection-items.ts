import { PAGE_SIZE, type Page } from "@mantel/contract/common";
import type { Item } from "@mantel/contract/items";
import { and, count, eq, gte, max, sql, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import type { Login } from "../accounts/logins";
import { items } from "../catalog/schema";
import { getAllowedItemRow, isItemVisible, resolveItemAlias } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { getOnlyRow, parseId } from "../database/queries";
import { createNotFoundError } from "../http/errors";
import { loadItems } from "../progress/item-selection";
import { isOwnCollection } from "./collections";
import { collectionItems, collections } from "./schema";

interface Membership {
  publicId: string;
  itemId: string;
}

async function getCollectionId(database: Database, account: Account, publicId: string): Promise<string> {
  const [row] = await database
    .select({ id: collections.id })
    .from(collections)
    .where(isOwnCollection(account, publicId));
  if (!row) throw createNotFoundError("collection");
  return row.id;
}

function isEntry(collectionId: string, itemId: string): SQL | undefined {
  return and(
    eq(collectionItems.collectionId, collectionId),
    eq(collectionItems.itemId, resolveItemAlias(sql`${parseId(itemId)}::uuid`)),
  );
}

export async function listCollectionItems(
  database: Database,
  login: Login,
  publicId: string,
  page: number,
): Promise<Page<Item>> {
  const collectionId = await getCollectionId(database, login.account, publicId);
  const entries = database
    .select({ itemId: collectionItems.itemId, position: collectionItems.position })
    .from(collectionItems)
    .innerJoin(items, eq(items.id, collectionItems.itemId))
    .where(and(eq(collectionItems.collectionId, collectionId), isItemVisible(login.account)))
    .as("entries");
  const [rows, totals] = await Promise.all([
    database
      .select()
      .from(entries)
      .orderBy(entries.position)
      .limit(PAGE_SIZE)
      .offset((page - 1) * PAGE_SIZE),
    database.select({ totalCount: count() }).from(entries),
  ]);
  const itemIds = rows.map(({ itemId }) => itemId);
  return {
    ...getOnlyRow(totals),
    items: await loadItems(database, login, itemIds),
    page,
    pageSize: PAGE_SIZE,
  };
}

/** Returns an unused position: that of `beforeItemId`, which moves up with its successors, or the last. */
async function allocatePosition(
  database: Database,
  collectionId: string,
  beforeItemId = "",
): Promise<number> {
  const isInCollection = eq(collectionItems.collectionId, collectionId);
  const [successor] = await database
    .select()
    .from(collectionItems)
    .where(isEntry(collectionId, beforeItemId));
  if (successor) {
    await database
      .update(collectionItems)
      .set({ position: sql`${collectionItems.position} + 1` })
      .where(and(isInCollection, gte(collectionItems.position, successor.position)));
    return successor.position;
  }
  const rows = await database
    .select({ lastPosition: max(collectionItems.position) })
    .from(collectionItems)
    .where(isInCollection);
  return (getOnlyRow(rows).lastPosition ?? 0) + 1;
}

/** An item that the collection already has keeps its position. */
export async function addCollectionItem(
  database: Database,
  account: Account,
  { publicId, itemId, beforeItemId }: Membership & { beforeItemId?: string },
): Promise<void> {
  const item = await getAllowedItemRow(database, account, itemId);
  await database.transaction(async (transaction) => {
    // The lock keeps two concurrent additions from taking one position.
    const [collection] = await transaction
      .select({ id: collections.id })
      .from(collections)
      .where(isOwnCollection(account, publicId))
      .for("update");
    if (!collection) throw createNotFoundError("collection");
    const position = await allocatePosition(transaction, collection.id, beforeItemId);
    await transaction
      .insert(collectionItems)
      .values({ collectionId: collection.id, itemId: item.id, position })
      .onConflictDoNothing();
  });
}

export async function removeCollectionItem(
  database: Database,
  account: Account,
  { publicId, itemId }: Membership,
): Promise<void> {
  const collectionId = await getCollectionId(database, account, publicId);
  await database.delete(collectionItems).where(isEntry(collectionId, itemId));
}
