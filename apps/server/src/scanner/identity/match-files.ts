import { basename } from "node:path";
import type { MediaFileRow } from "../../catalog/schema";
import { groupBy } from "../../utilities/group-by";

/** A file as a scan found it. `contentHash` is null if the file can't be read. */
export type FoundFile = Pick<MediaFileRow, "libraryId" | "rootPath" | "relativePath" | "contentHash">;

export interface CatalogFile extends FoundFile, Pick<MediaFileRow, "id" | "itemId" | "status"> {
  /** Of the file's item. */
  naturalKey: string | null;
  /** True if `contentHash` is that of damaged content. A file that can't be opened keeps its earlier hash. */
  isDamaged: boolean;
}

export function createLocationKey(file: Omit<FoundFile, "contentHash">): string {
  return `${file.libraryId}\0${file.rootPath}\0${file.relativePath}`;
}

/** Among rows of identical content, the one whose path is most alike is the one that moved. */
const PATH_LIKENESSES: ((file: FoundFile) => string)[] = [
  createLocationKey,
  ({ relativePath }) => relativePath,
  ({ relativePath }) => relativePath.split("/").slice(-2).join("/"),
  ({ relativePath }) => basename(relativePath),
  () => "",
];

/**
 * Gives each of `foundFiles` at most one row of `candidates`: by content, and then by path. `candidates` are the
 * rows that are missing, or whose path has vanished or changed. `otherRows` are the remaining rows with the content
 * of a found file. A file that is absent from the result is new.
 */
export function matchFiles(
  foundFiles: FoundFile[],
  candidates: CatalogFile[],
  otherRows: CatalogFile[],
): Map<FoundFile, CatalogFile> {
  const matches = new Map<FoundFile, CatalogFile>();
  const isMissing = ({ status }: CatalogFile): number => Number(status === "missing");
  const unmatchedRows = new Set(candidates.toSorted((first, second) => isMissing(first) - isMissing(second)));

  function matchByKey(
    createKey: (file: FoundFile) => string | null,
    isAllowed: (file: FoundFile, row: CatalogFile) => boolean = () => true,
  ): void {
    const rowsByKey = groupBy(unmatchedRows, createKey);
    rowsByKey.delete(null);
    for (const file of foundFiles) {
      const row = matches.has(file) ? undefined : rowsByKey.get(createKey(file))?.shift();
      if (!row || !isAllowed(file, row)) continue;
      matches.set(file, row);
      unmatchedRows.delete(row);
    }
  }

  for (const getLikeness of PATH_LIKENESSES) {
    matchByKey((file) => file.contentHash && `${file.contentHash}\0${getLikeness(file)}`);
  }

  // The path of a missing file says nothing about an item whose content was just found.
  const foundItemIds = new Set([...matches.values()].map(({ itemId }) => itemId));
  for (const row of unmatchedRows)
    if (isMissing(row) && foundItemIds.has(row.itemId)) unmatchedRows.delete(row);

  const rowsByHash = groupBy([...candidates, ...otherRows], ({ contentHash }) => contentHash);
  rowsByHash.delete(null);
  // Whatever replaces a damaged file repairs it.
  matchByKey(
    createLocationKey,
    (file, row) => row.isDamaged || !isOtherWork(rowsByHash.get(file.contentHash) ?? [], row.naturalKey),
  );
  return matches;
}

/** True if `rowsWithContent` show that the content belongs to works other than the one with `naturalKey`. */
export function isOtherWork(
  rowsWithContent: Pick<CatalogFile, "naturalKey">[],
  naturalKey: string | null,
): boolean {
  const knownKeys = rowsWithContent.flatMap((row) => row.naturalKey ?? []);
  return naturalKey !== null && knownKeys.length > 0 && !knownKeys.includes(naturalKey);
}
