import { PRIMARY_ITEM_KINDS } from "@mantel/contract/items";
import type { Library, LibraryKind } from "@mantel/contract/libraries";
import { inArray, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import { items } from "../catalog/schema";
import { listVisibleLibraries, type VisibleLibrary } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { createNotFoundError } from "../http/errors";

export interface LibraryFilter {
  libraryId?: string;
  libraryKind?: LibraryKind;
}

export async function selectLibraries(
  database: Database,
  account: Account,
  filter: LibraryFilter,
): Promise<VisibleLibrary[]> {
  const { libraryId, libraryKind } = filter;
  const visibleLibraries = await listVisibleLibraries(database, account);
  const identifiedLibraries = visibleLibraries.filter(
    ({ id }) => libraryId === undefined || id === libraryId,
  );
  if (libraryId !== undefined && identifiedLibraries.length === 0) throw createNotFoundError("library");
  return identifiedLibraries.filter(({ kind }) => libraryKind === undefined || kind === libraryKind);
}

export function isInLibraries(selectedLibraries: Library[]): SQL {
  return inArray(
    items.libraryId,
    selectedLibraries.map(({ id }) => id),
  );
}

export function hasPrimaryKind(selectedLibraries: Library[]): SQL {
  return inArray(items.kind, [...new Set(selectedLibraries.map(({ kind }) => PRIMARY_ITEM_KINDS[kind]))]);
}
