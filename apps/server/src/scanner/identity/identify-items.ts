import { randomUUID } from "node:crypto";
import type { SQL } from "drizzle-orm";
import type { LibraryRow } from "../../catalog/library-schema";
import { resolveMetadata } from "../../catalog/precedence";
import { items, type ItemRow } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import { groupBy } from "../../utilities/group-by";
import type { KnownFile, ScannedFile } from "../store/files";
import { isAnyOf, isFoundByAnyOf } from "../store/lookups";
import type { FileDraft, ItemDraft, Work } from "../works";
import { findFilesWithContent } from "./catalog-files";
import { claimItems, isSharedKind, type Candidate, type Claim } from "./claim-items";
import { loadItemStates } from "./item-states";
import { isOtherWork } from "./match-files";
import type { ItemPair } from "./merge-items";

const knownItemColumns = {
  id: items.id,
  libraryId: items.libraryId,
  kind: items.kind,
  naturalKey: items.naturalKey,
  parentId: items.parentId,
  missing: items.missing,
  childCount: items.childCount,
  durationMs: items.durationMs,
  artworkId: items.artworkId,
  ownBackdropId: items.ownBackdropId,
  scannedMetadata: items.scannedMetadata,
  connectedMetadata: items.connectedMetadata,
  edits: items.edits,
};
type KnownItem = Pick<ItemRow, keyof typeof knownItemColumns>;

/** An item of a batch. */
export interface ItemNode {
  id: string;
  draft: ItemDraft;
  parent: ItemNode | undefined;
  /** The works whose own item this is; empty for a parent. */
  works: Work[];
  /** The items that the node's files, or its descendants' files, belonged to. */
  previousItems: Set<KnownItem>;
  /** The existing row whose ID the node takes. */
  known?: KnownItem;
}

function selectItems(database: Database, condition: SQL): Promise<KnownItem[]> {
  return database.select(knownItemColumns).from(items).where(condition).orderBy(items.missing, items.addedAt);
}

async function loadWithAncestors(
  database: Database,
  itemIds: (string | null)[],
): Promise<Map<string | null, KnownItem>> {
  const itemsById = new Map<string | null, KnownItem>();
  let pendingIds = itemIds.filter(Boolean);
  while (pendingIds.length > 0) {
    const rows = await selectItems(database, isAnyOf(items.id, pendingIds));
    for (const row of rows) itemsById.set(row.id, row);
    pendingIds = rows.map(({ parentId }) => parentId).filter((id) => id !== null && !itemsById.has(id));
  }
  return itemsById;
}

/** Parents precede their children. */
function buildNodes(
  works: Work[],
  getPreviousItems: (work: Work) => KnownItem[],
  itemsById: Map<string | null, KnownItem>,
): ItemNode[] {
  const nodes = new Map<string | ItemDraft, ItemNode>();

  function addNode(draft: ItemDraft, parent: ItemNode | undefined): ItemNode {
    const key = isSharedKind(draft.kind) ? draft.naturalKey : draft;
    const node = nodes.get(key) ?? { id: randomUUID(), draft, parent, works: [], previousItems: new Set() };
    if (node.draft !== draft) {
      const { metadata, artwork = draft.artwork, backdrop = draft.backdrop } = node.draft;
      node.draft = {
        ...node.draft,
        artwork,
        backdrop,
        metadata: resolveMetadata({ sidecar: metadata, path: draft.metadata }),
      };
    }
    nodes.set(key, node);
    return node;
  }

  for (const work of works) {
    const leaf = addNode(
      work.item,
      work.ancestors.reduceRight<ItemNode | undefined>((parent, draft) => addNode(draft, parent), undefined),
    );
    leaf.works.push(work);
    for (const previousLeaf of getPreviousItems(work)) {
      let [node, previous]: [ItemNode | undefined, KnownItem | undefined] = [leaf, previousLeaf];
      while (node && previous?.kind === node.draft.kind) {
        node.previousItems.add(previous);
        [node, previous] = [node.parent, itemsById.get(previous.parentId)];
      }
    }
  }
  return [...nodes.values()];
}

function listPreviousItems(work: Work, getItem: (file: FileDraft) => KnownItem | undefined): KnownItem[] {
  return [...groupBy(work.files, getItem)].flatMap(([item, files]) => {
    if (!item) return [];
    if (item.kind !== "audiobook" || item.naturalKey === work.item.naturalKey) return item;
    // One part in common, such as a publisher's introduction, doesn't make an audiobook continue another.
    const commonMs = files.reduce((totalMs, { durationMs }) => totalMs + (durationMs ?? 0), 0);
    return 2 * commonMs >= Math.min(item.durationMs ?? 0, work.item.durationMs ?? 0) ? item : [];
  });
}

/** Those of `nodes` whose files all have content that the catalog knows as another work's. */
async function findOtherWorks(
  database: Database,
  library: LibraryRow,
  nodes: ItemNode[],
  files: ScannedFile[],
): Promise<Set<ItemNode>> {
  if (nodes.length === 0) return new Set();
  const hashesByPath = new Map(files.map(({ entry, contentHash }) => [entry.path, contentHash]));
  const listHashes = ({ works }: ItemNode): (string | null)[] =>
    works.flatMap((work) => work.files.map(({ entry }) => hashesByPath.get(entry.path) ?? null));
  const rows = await findFilesWithContent(database, library.kind, nodes.flatMap(listHashes));
  const rowsByHash = groupBy(rows, ({ contentHash }) => contentHash);
  return new Set(
    nodes.filter((node) =>
      listHashes(node).every((hash) => isOtherWork(rowsByHash.get(hash) ?? [], node.draft.naturalKey)),
    ),
  );
}

/**
 * Loads what `claimItems` needs to decide which existing item each work and each of its parents continues.
 * `abandonedItems` pairs each item whose last files go to another item with that one.
 */
export async function identifyItems(
  database: Database,
  library: LibraryRow,
  works: Work[],
  files: ScannedFile[],
  knownFiles: Map<string, KnownFile>,
): Promise<{ nodes: ItemNode[]; abandonedItems: ItemPair[] }> {
  const listKnownFiles = (someWorks: Work[]): KnownFile[] =>
    someWorks.flatMap((work) => work.files.flatMap(({ entry }) => knownFiles.get(entry.path) ?? []));
  const describedFiles = listKnownFiles(works);
  const itemsById = await loadWithAncestors(
    database,
    describedFiles.map(({ itemId }) => itemId),
  );
  const getItem = ({ entry }: FileDraft): KnownItem | undefined =>
    itemsById.get(knownFiles.get(entry.path)?.itemId ?? null);
  const nodes = buildNodes(works, (work) => listPreviousItems(work, getItem), itemsById);

  const naturalKeys = nodes.map(({ draft }) => draft.naturalKey);
  const rowsWithKey = await selectItems(database, isFoundByAnyOf(items.naturalKey, naturalKeys));
  const itemsWithKey = rowsWithKey.filter(({ libraryId }) => libraryId === library.id);
  for (const item of itemsWithKey) if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  const itemsByKey = groupBy(itemsWithKey, ({ naturalKey }) => naturalKey);
  const states = await loadItemStates(
    database,
    [...itemsById.values()].map(({ id }) => id),
    describedFiles.map(({ id }) => id),
  );
  const isVacant = ({ id }: KnownItem): boolean => states.get(id) === "vacant";
  const replacements = nodes.filter(
    (node) => node.works.length > 0 && itemsByKey.get(node.draft.naturalKey)?.some(isVacant),
  );
  const otherWorks = await findOtherWorks(database, library, replacements, files);

  function createClaim(node: ItemNode): Claim {
    const { kind, naturalKey } = node.draft;
    const createCandidate = (item: KnownItem): Candidate => ({
      id: item.id,
      hasSameKey: item.naturalKey === naturalKey && item.libraryId === library.id,
      state: states.get(item.id) ?? "vacant",
    });
    return {
      kind,
      isParent: node.works.length === 0,
      isOtherWork: otherWorks.has(node),
      previousItems: [...node.previousItems].map(createCandidate),
      itemsWithKey: (itemsByKey.get(naturalKey) ?? []).map(createCandidate),
    };
  }

  // If two works had files of one item, the work whose files stayed in place keeps it.
  const getRank = (node: ItemNode): number =>
    Number(listKnownFiles(node.works).some((file) => file.hasMoved));
  const nodesByClaim = new Map(
    nodes
      .toSorted((first, second) => getRank(first) - getRank(second))
      .map((node) => [createClaim(node), node]),
  );
  const itemIds = claimItems([...nodesByClaim.keys()]);
  for (const [claim, node] of nodesByClaim) {
    node.id = itemIds.get(claim) ?? node.id;
    node.known = itemsById.get(node.id);
  }

  const claimedIds = new Set(itemIds.values());
  const abandonedItems = nodes.flatMap((node) =>
    [...node.previousItems]
      .filter((item) => isVacant(item) && !claimedIds.has(item.id))
      .map(({ id }) => ({ lostId: id, presentId: node.id })),
  );
  return { nodes, abandonedItems };
}
