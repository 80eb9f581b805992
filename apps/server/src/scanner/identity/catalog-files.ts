import type { LibraryKind } from "@mantel/contract/libraries";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { isLibraryActive } from "../../catalog/libraries";
import { libraries } from "../../catalog/library-schema";
import { items, mediaFiles } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import { groupBy } from "../../utilities/group-by";
import { isFoundByAnyOf } from "../store/lookups";
import type { CatalogFile } from "./match-files";

export type FilePath = Pick<CatalogFile, "rootPath" | "relativePath">;

/** An item can move between the libraries of one kind. */
export function isLibraryOfKind(libraryId: PgColumn, kind: LibraryKind): SQL {
  return sql`${libraryId} in (
    select ${libraries.id} from ${libraries} where ${libraries.kind} = ${kind} and ${isLibraryActive(libraries.id)})`;
}

function selectFiles(database: Database, condition: SQL | undefined): Promise<CatalogFile[]> {
  const { id, libraryId, rootPath, relativePath, contentHash, itemId, status } = mediaFiles;
  return database
    .select({
      id,
      libraryId,
      rootPath,
      relativePath,
      contentHash,
      itemId,
      status,
      naturalKey: items.naturalKey,
      isDamaged: sql<boolean>`${status} = 'unreadable' and ${mediaFiles.sizeBytes} > 0 and not ${mediaFiles.hasTransientError}`,
    })
    .from(mediaFiles)
    .leftJoin(items, eq(items.id, itemId))
    .where(condition)
    .orderBy(relativePath);
}

/** Includes missing files, of which a path can have several. */
export async function findFilesAtPaths(
  database: Database,
  libraryId: string,
  paths: FilePath[],
): Promise<CatalogFile[]> {
  const rowsByRoot: CatalogFile[][] = [];
  for (const [rootPath, group] of groupBy(paths, (path) => path.rootPath)) {
    const isInRoot = and(eq(mediaFiles.libraryId, libraryId), eq(mediaFiles.rootPath, rootPath));
    const relativePaths = group.map(({ relativePath }) => relativePath);
    rowsByRoot.push(
      await selectFiles(database, isFoundByAnyOf(mediaFiles.relativePath, relativePaths, isInRoot)),
    );
  }
  return rowsByRoot.flat();
}

/** In every library of `kind`. Includes missing files. */
export function findFilesWithContent(
  database: Database,
  kind: LibraryKind,
  contentHashes: (string | null | undefined)[],
): Promise<CatalogFile[]> {
  return selectFiles(
    database,
    and(isFoundByAnyOf(mediaFiles.contentHash, contentHashes), isLibraryOfKind(mediaFiles.libraryId, kind)),
  );
}
