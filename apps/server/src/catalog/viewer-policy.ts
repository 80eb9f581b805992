import type { Library } from "@mantel/contract/libraries";
import { and, eq, sql, type Placeholder, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Account } from "../accounts/accounts";
import type { Database } from "../database/connection";
import { parseId, prepareOnce } from "../database/queries";
import { createNotFoundError } from "../http/errors";
import { libraries } from "./library-schema";
import { items, mediaFiles, type ItemRow, type MediaFileRow } from "./schema";

export interface VisibleLibrary extends Library {
  revision: string;
}

/** An account, or placeholders for one in a prepared statement. */
export interface Viewer {
  id: string | Placeholder;
  libraryIds: string[] | null | Placeholder;
}

export const VIEWER_PLACEHOLDERS: Viewer = {
  id: sql.placeholder("accountId"),
  libraryIds: sql.placeholder("libraryIds"),
};

export function bindViewer(account: Account): Record<string, unknown> {
  return { accountId: account.id, libraryIds: account.libraryIds };
}

function isLibraryVisible({ libraryIds }: Viewer, libraryIdColumn: PgColumn): SQL {
  if (libraryIds === null) return sql`true`;
  const allowedIds = sql`${sql.param(libraryIds)}::uuid[]`;
  return sql`(${allowedIds} is null or ${libraryIdColumn} = any(${allowedIds}))`;
}

/** The one filter that every query on `items` passes through. */
export function isItemVisible(viewer: Viewer): SQL {
  return sql`(not ${items.missing} and ${isLibraryVisible(viewer, items.libraryId)})`;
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
