import type { Library } from "@mantel/contract/libraries";
import { and, eq, isSQLWrapper, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Account } from "../accounts/accounts";
import type { Database } from "../database/connection";
import { parseId, prepareOnce } from "../database/queries";
import { createNotFoundError } from "../http/errors";
import { isLibraryActive } from "./libraries";
import { libraries } from "./library-schema";
import { itemAliases, items, mediaFiles, type ItemRow, type MediaFileRow } from "./schema";

export interface VisibleLibrary extends Library {
  revision: string;
}

// This module alone decides what an account may see. A new restriction is a field of `ViewerValues` and a
// condition in `isItemAllowed`, and thereby reaches every query, total, cache key and request match.

type ViewerValues = Pick<Account, "id" | "isAdmin" | "libraryIds">;

/** An account, `VIEWER_PLACEHOLDERS` in a prepared statement, or the `accounts` table in a join. */
export type Viewer = { [Name in keyof ViewerValues]: ViewerValues[Name] | SQLWrapper };

/** The `items` table, or an alias of it. */
type ItemColumns = Record<"missing" | "libraryId", PgColumn>;

export const VIEWER_PLACEHOLDERS: Viewer = {
  id: sql.placeholder("accountId"),
  isAdmin: sql.placeholder("isAdmin"),
  libraryIds: sql.placeholder("libraryIds"),
};

/** The values of `VIEWER_PLACEHOLDERS`. */
export function bindViewer(account: Account): Record<string, unknown> {
  return { accountId: account.id, isAdmin: account.isAdmin, libraryIds: account.libraryIds };
}

/** For a cache key. It differs between accounts, and changes with an account's restrictions. */
export function createViewerKey(account: Account): string {
  return JSON.stringify(bindViewer(account));
}

/** An administrator's `libraryIds` stay stored, and apply again when the role is taken away. */
export function isLibraryVisible({ isAdmin, libraryIds }: Viewer, libraryId: SQLWrapper): SQL {
  const allowedIds = sql`${isSQLWrapper(libraryIds) ? libraryIds : sql.param(libraryIds)}::uuid[]`;
  const isAllowed = sql`${isAdmin}::boolean or ${allowedIds} is null or ${libraryId} = any(${allowedIds})`;
  return sql`(${isLibraryActive(libraryId)} and (${isAllowed}))`;
}

/** As `isItemVisible`, but also true for a missing item. A write for one is kept, since its file may return. */
export function isItemAllowed(viewer: Viewer, item: ItemColumns = items): SQL {
  return isLibraryVisible(viewer, item.libraryId);
}

/** The filter of every query that reads `items` for an account. */
export function isItemVisible(viewer: Viewer, item: ItemColumns = items): SQL {
  return sql`(not ${item.missing} and ${isItemAllowed(viewer, item)})`;
}

const getLibrariesStatement = prepareOnce((database) =>
  database
    .select({ id: libraries.id, name: libraries.name, kind: libraries.kind, revision: libraries.revision })
    .from(libraries)
    .where(isLibraryVisible(VIEWER_PLACEHOLDERS, libraries.id))
    .orderBy(libraries.createdAt, libraries.id)
    .prepare("visible_libraries"),
);

export function listVisibleLibraries(database: Database, account: Account): Promise<VisibleLibrary[]> {
  return getLibrariesStatement(database).execute(bindViewer(account));
}

const getItemStatement = prepareOnce((database) =>
  database
    .select()
    .from(items)
    .where(and(eq(items.id, sql.placeholder("itemId")), isItemVisible(VIEWER_PLACEHOLDERS)))
    .prepare("visible_item"),
);

/** Throws 404 unless the item exists and the account may see it. */
export async function getVisibleItemRow(
  database: Database,
  account: Account,
  itemId: string,
): Promise<ItemRow> {
  const [item] = await getItemStatement(database).execute({
    ...bindViewer(account),
    itemId: parseId(itemId),
  });
  if (!item) throw createNotFoundError("item");
  return item;
}

/** The ID of the item that `itemId` was merged into, or else `itemId`. */
export function resolveItemAlias(itemId: SQLWrapper): SQL {
  return sql`coalesce((select ${itemAliases.itemId} from ${itemAliases} where ${itemAliases.id} = ${itemId}), ${itemId})`;
}

const getAllowedItemStatement = prepareOnce((database) =>
  database
    .select()
    .from(items)
    .where(and(eq(items.id, resolveItemAlias(sql.placeholder("itemId"))), isItemAllowed(VIEWER_PLACEHOLDERS)))
    .prepare("allowed_item"),
);

/** For an account's own data about an item, which may be missing, or merged into one with another ID. */
export async function getAllowedItemRow(
  database: Database,
  account: Account,
  itemId: string,
): Promise<ItemRow> {
  const [item] = await getAllowedItemStatement(database).execute({
    ...bindViewer(account),
    itemId: parseId(itemId),
  });
  if (!item) throw createNotFoundError("item");
  return item;
}

const getFileStatement = prepareOnce((database) =>
  database
    .select({ file: mediaFiles })
    .from(mediaFiles)
    .innerJoin(items, eq(items.id, mediaFiles.itemId))
    .where(
      and(
        eq(mediaFiles.id, sql.placeholder("fileId")),
        eq(mediaFiles.status, "indexed"),
        isItemVisible(VIEWER_PLACEHOLDERS),
      ),
    )
    .prepare("visible_file"),
);

/** Throws 404 unless the file is indexed and the account may see its item. */
export async function getVisibleFileRow(
  database: Database,
  account: Account,
  fileId: string,
): Promise<MediaFileRow> {
  const [row] = await getFileStatement(database).execute({ ...bindViewer(account), fileId: parseId(fileId) });
  if (!row) throw createNotFoundError("file");
  return row.file;
}
