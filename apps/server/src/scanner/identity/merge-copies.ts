import type { LibraryKind } from "@mantel/contract/libraries";
import { and, eq, not, sql } from "drizzle-orm";
import { accounts } from "../../accounts/schema";
import type { ItemMergeStep } from "../../catalog/item-merge";
import type { LibraryRow } from "../../catalog/library-schema";
import { isLibraryVisible } from "../../catalog/viewer-policy";
import type { Database } from "../../database/connection";
import { progressRecords } from "../../progress/schema";
import { createFileLocator } from "../file-locator";
import { loadItemStates } from "./item-states";
import { mergeItems, type ItemPair } from "./merge-items";
import { listContentCopies, listDuplicateItems, takeNamedSuccessors, type ContentCopy } from "./successors";

/** Bounds the rows that one `mergeItems` holds in memory. */
const MAXIMUM_PAIR_COUNT = 1000;

async function wouldHideProgress(
  database: Database,
  { lostId, presentLibraryId }: ContentCopy,
): Promise<boolean> {
  const rows = await database
    .select({ id: accounts.id })
    .from(progressRecords)
    .innerJoin(accounts, eq(accounts.id, progressRecords.accountId))
    .where(
      and(
        eq(progressRecords.itemId, lostId),
        not(isLibraryVisible(accounts, sql`${presentLibraryId}::uuid`)),
      ),
    );
  return rows.length > 0;
}

/** Pairs each item whose files are gone with the items that have its content. It reads directories, so hold no lock. */
export async function findContentCopies(database: Database, kind: LibraryKind): Promise<ItemPair[]> {
  const locateFile = createFileLocator();
  const pairs: ItemPair[] = [];
  for (const copy of await listContentCopies(database, kind)) {
    // The copy may have gone too, in a library that hasn't been scanned since.
    if ((await locateFile(...copy.presentFile)).state !== "present") continue;
    // If the file may only be on an absent mount, no account's position moves to a library that it can't open.
    const mayReturn =
      copy.lostLibraryId !== copy.presentLibraryId && (await locateFile(...copy.lostFile)).state !== "gone";
    if (!mayReturn || !(await wouldHideProgress(database, copy))) pairs.push(copy);
  }
  return pairs;
}

/**
 * Keeps the pairs whose `lostId` has no file and whose `presentId` has one. Two parents must also have one title, or
 * the present one must hold only children that are older than itself, which came from elsewhere. A gallery that
 * merely received the last photo of another thus stays as it is.
 */
async function selectSuccessions(transaction: Database, pairs: ItemPair[]): Promise<ItemPair[]> {
  const { rows } = await transaction.execute<ItemPair>(sql`
    select pair.* from json_to_recordset(${JSON.stringify(pairs)}::json) as pair("lostId" uuid, "presentId" uuid)
    join items as lost on lost.id = pair."lostId"
    join items as present on present.id = pair."presentId" and present.kind = lost.kind
    where lost.scanned_metadata -> 'title' = present.scanned_metadata -> 'title'
      or not exists (select from items where parent_id = present.id and added_at >= present.added_at)`);
  const states = await loadItemStates(
    transaction,
    rows.flatMap(({ lostId, presentId }) => [lostId, presentId]),
  );
  return rows.filter(
    ({ lostId, presentId }) => states.get(lostId) === "vacant" && states.get(presentId) !== "vacant",
  );
}

/** A moving item's key may be outdated, and a vacant one may be another work whose name was taken. */
async function selectAnchoredPairs(transaction: Database, pairs: ItemPair[]): Promise<ItemPair[]> {
  const states = await loadItemStates(
    transaction,
    pairs.flatMap(({ lostId, presentId }) => [lostId, presentId]),
  );
  return pairs.filter(({ lostId, presentId }) =>
    [lostId, presentId].every((id) => states.get(id) === "anchored"),
  );
}

/** Splits off the first pairs in which no item occurs twice. */
function splitOffDisjointPairs(pairs: ItemPair[]): [disjointPairs: ItemPair[], remainingPairs: ItemPair[]] {
  const usedIds = new Set<string>();
  const [disjointPairs, remainingPairs]: [ItemPair[], ItemPair[]] = [[], []];
  for (const pair of pairs) {
    if (
      disjointPairs.length === MAXIMUM_PAIR_COUNT ||
      usedIds.has(pair.lostId) ||
      usedIds.has(pair.presentId)
    ) {
      remainingPairs.push(pair);
    } else {
      disjointPairs.push(pair);
      usedIds.add(pair.lostId).add(pair.presentId);
    }
  }
  return [disjointPairs, remainingPairs];
}

/**
 * Merges every item that has lost its files into its successor, likewise its parents, and then the items of `library`
 * that share a natural key. Returns the IDs of the libraries that changed. Call it under `lockCatalog`.
 */
export async function mergeCopies(
  transaction: Database,
  library: LibraryRow,
  contentCopies: ItemPair[],
  steps: ItemMergeStep[],
): Promise<string[]> {
  const libraryIds = new Set<string>();
  const keptIds = new Map<string, string>();
  const resolveId = (id: string): string => (keptIds.has(id) ? resolveId(keptIds.get(id) ?? id) : id);

  /** Returns the pairs of the merged items' parents. */
  async function mergePairs(pairs: ItemPair[], selectPairs: typeof selectSuccessions): Promise<ItemPair[]> {
    const parentPairs = new Map<string, ItemPair>();
    for (let remainingPairs = pairs; remainingPairs.length > 0;) {
      const currentPairs = remainingPairs
        .map(({ lostId, presentId }) => ({ lostId: resolveId(lostId), presentId: resolveId(presentId) }))
        .filter(({ lostId, presentId }) => lostId !== presentId);
      const [disjointPairs, laterPairs] = splitOffDisjointPairs(currentPairs);
      const mergedPairs = await mergeItems(transaction, await selectPairs(transaction, disjointPairs), steps);
      for (const { lost, present, keptId, removedId } of mergedPairs) {
        keptIds.set(removedId, keptId);
        libraryIds.add(lost.libraryId).add(present.libraryId);
        if (lost.parentId && present.parentId)
          parentPairs.set(lost.parentId, { lostId: lost.parentId, presentId: present.parentId });
      }
      remainingPairs = laterPairs;
    }
    return [...parentPairs.values()];
  }

  let pairs = [...contentCopies, ...(await takeNamedSuccessors(transaction, library.kind))];
  while (pairs.length > 0) pairs = await mergePairs(pairs, selectSuccessions);
  await mergePairs(await listDuplicateItems(transaction, library.id), selectAnchoredPairs);
  return [...libraryIds];
}
