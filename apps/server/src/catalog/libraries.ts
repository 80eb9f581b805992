import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "../database/connection";
import { parseId } from "../database/queries";
import { createNotFoundError } from "../http/errors";
import { libraries, removedLibraries, type LibraryRow } from "./library-schema";

/** False for a library that was removed, although its rows still exist. */
export function isLibraryActive(libraryId: SQLWrapper): SQL {
  return sql`${libraryId} not in (select ${removedLibraries.libraryId} from ${removedLibraries})`;
}

/** The active libraries, oldest first. */
export function listLibraryRows(database: Database, condition?: SQL): Promise<LibraryRow[]> {
  return database
    .select()
    .from(libraries)
    .where(and(isLibraryActive(libraries.id), condition))
    .orderBy(libraries.createdAt, libraries.id);
}

export async function findLibraryRow(database: Database, libraryId: string): Promise<LibraryRow | undefined> {
  const [library] = await listLibraryRows(database, eq(libraries.id, parseId(libraryId)));
  return library;
}

export async function getLibraryRow(database: Database, libraryId: string): Promise<LibraryRow> {
  const library = await findLibraryRow(database, libraryId);
  if (!library) throw createNotFoundError("library");
  return library;
}
