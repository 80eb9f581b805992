import { eq, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { parseId } from "../database/queries";
import { createNotFoundError } from "../http/errors";
import { libraries, type LibraryRow } from "./library-schema";

export async function getLibraryRow(database: Database, libraryId: string): Promise<LibraryRow> {
  const [library] = await database
    .select()
    .from(libraries)
    .where(eq(libraries.id, parseId(libraryId)));
  if (!library) throw createNotFoundError("library");
  return library;
}

/** Call it in each transaction that adds, hides or redescribes a library's items. */
export async function markLibraryChanged(transaction: Database, libraryId: string): Promise<void> {
  await transaction
    .update(libraries)
    .set({ revision: sql`gen_random_uuid()` })
    .where(eq(libraries.id, libraryId));
}
