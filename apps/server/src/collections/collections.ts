import { randomUUID } from "node:crypto";
import {
  COVER_ITEM_COUNT,
  NAME_TAKEN_MESSAGE,
  type Collection,
  type CreateCollection,
} from "@mantel/contract/collections";
import { createNameKey } from "@mantel/contract/text";
import { and, desc, eq, type SQL, sql } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import type { Login } from "../accounts/logins";
import { items } from "../catalog/schema";
import { isItemAllowed, isItemVisible, resolveItemAlias } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { isUniqueViolation, parseId } from "../database/queries";
import { createNotFoundError, HttpError } from "../http/errors";
import { preloadItems } from "../progress/item-selection";
import { collectionItems, collections, NAME_CONSTRAINT } from "./schema";

export function isOwnCollection(account: Account, publicId: string): SQL | undefined {
  return and(eq(collections.accountId, account.id), eq(collections.publicId, publicId));
}

function createNameTakenError(): HttpError {
  return new HttpError(409, "collection_name_taken", NAME_TAKEN_MESSAGE);
}

async function loadCollections(database: Database, login: Login, filter?: SQL): Promise<Collection[]> {
  const visibleItemIds = database
    .select({ itemId: collectionItems.itemId })
    .from(collectionItems)
    .innerJoin(items, eq(items.id, collectionItems.itemId))
    .where(and(eq(collectionItems.collectionId, collections.id), isItemVisible(login.account)))
    .orderBy(collectionItems.position);
  const rows = await database
    .select({
      id: collections.publicId,
      accountId: collections.accountId,
      name: collections.name,
      createdAt: collections.createdAt,
      // The driver parses JSON several times faster than an array literal.
      itemIds: sql<string[]>`to_json(array(${visibleItemIds}))`,
    })
    .from(collections)
    .where(filter)
    .orderBy(desc(collections.createdAt), collections.id);

  const coverIds = rows.flatMap(({ itemIds }) => itemIds.slice(0, COVER_ITEM_COUNT));
  const resolveItems = await preloadItems(database, login, coverIds);
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    coverItems: resolveItems(row.itemIds.slice(0, COVER_ITEM_COUNT)),
  }));
}

export function listCollections(database: Database, login: Login): Promise<Collection[]> {
  return loadCollections(database, login, eq(collections.accountId, login.account.id));
}

export async function getCollection(database: Database, login: Login, publicId: string): Promise<Collection> {
  const [collection] = await loadCollections(database, login, isOwnCollection(login.account, publicId));
  if (!collection) throw createNotFoundError("collection");
  return collection;
}

/** Throws 404 unless every item `isItemAllowed`. */
async function insertInitialItems(
  database: Database,
  account: Account,
  collectionId: string,
  itemIds: string[],
): Promise<void> {
  const allowedItems = sql`unnest(${sql.param(itemIds.map(parseId))}::uuid[]) with ordinality as given (id, position)
    join ${items} on ${items.id} = ${resolveItemAlias(sql`given.id`)} where ${isItemAllowed(account)}`;
  const { rowCount } = await database.execute(sql`select from ${allowedItems}`);
  if (rowCount !== itemIds.length) throw createNotFoundError("item");
  await database
    .insert(collectionItems)
    .select(
      sql`select ${collectionId}::uuid, ${items.id}, min(given.position) from ${allowedItems} group by ${items.id}`,
    );
}

/** When the account already has a collection with the given `id`, returns that one unchanged. */
export async function createCollection(
  database: Database,
  login: Login,
  { id: publicId = randomUUID(), name, itemIds }: CreateCollection,
): Promise<Collection> {
  const { account } = login;
  await database.transaction(async (transaction) => {
    const [created] = await transaction
      .insert(collections)
      .values({ accountId: account.id, publicId, name, nameKey: createNameKey(name) })
      .onConflictDoNothing()
      .returning({ id: collections.id });
    if (created) await insertInitialItems(transaction, account, created.id, itemIds);
  });
  const [collection] = await loadCollections(database, login, isOwnCollection(account, publicId));
  if (!collection) throw createNameTakenError();
  return collection;
}

export async function renameCollection(
  database: Database,
  login: Login,
  publicId: string,
  name: string,
): Promise<Collection> {
  try {
    await database
      .update(collections)
      .set({ name, nameKey: createNameKey(name) })
      .where(isOwnCollection(login.account, publicId));
  } catch (error) {
    throw isUniqueViolation(error, NAME_CONSTRAINT) ? createNameTakenError() : error;
  }
  return getCollection(database, login, publicId);
}

export async function deleteCollection(
  database: Database,
  account: Account,
  publicId: string,
): Promise<void> {
  const deletedRows = await database
    .delete(collections)
    .where(isOwnCollection(account, publicId))
    .returning();
  if (deletedRows.length === 0) throw createNotFoundError("collection");
}
