import { randomUUID } from "node:crypto";
import type { ItemKind } from "@mantel/contract/items";
import { sql, type SQL } from "drizzle-orm";
import { resolveMetadata } from "../../catalog/precedence";
import { items, type ItemRow } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import { groupBy } from "../../utilities/group-by";
import type { ItemDraft, Work } from "../works";
import type { KnownFile } from "./files";
import { isAnyOf, isFoundByAnyOf } from "./lookups";

/** Two copies of such a work are two items. For every other kind, a natural key has one item. */
const SINGLE_COPY_KINDS = new Set<ItemKind>(["track", "audiobook", "ebook", "comic", "image"]);

const knownItemColumns = {
  id: items.id,
  libraryId: items.libraryId,
  kind: items.kind,
  naturalKey: items.naturalKey,
  parentId: items.parentId,
  missing: items.missing,
  childCount: items.childCount,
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

export function isSharedKind(kind: ItemKind): boolean {
  return !SINGLE_COPY_KINDS.has(kind);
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

/** Those of `itemIds` that still have a file, of their own or of a descendant, other than `batchFileIds`. */
async function findItemsWithPresentFiles(
  database: Database,
  itemIds: string[],
  batchFileIds: string[],
): Promise<Set<string>> {
  if (itemIds.length === 0) return new Set();
  const { rows } = await database.execute<{ id: string }>(sql`
    select root.id from unnest(${sql.param([...new Set(itemIds)])}::uuid[]) as root(id) where exists (
      with recursive family(id) as (
        select root.id union all select child.id from family join items as child on child.parent_id = family.id
      )
      select from family, lateral (
        select from media_files as file
        where file.item_id = family.id and file.status <> 'missing' and file.id <> all(${sql.param(batchFileIds)}::uuid[])
        limit 1
      ) as present
    )`);
  return new Set(rows.map(({ id }) => id));
}

/** Decides which existing item each work and each of its parents continues, so that progress and collections survive. */
export async function identifyItems(
  database: Database,
  libraryId: string,
  works: Work[],
  knownFiles: Map<string, KnownFile>,
): Promise<ItemNode[]> {
  const files = [...knownFiles.values()];
  const itemsById = await loadWithAncestors(
    database,
    files.map(({ itemId }) => itemId),
  );
  const getPreviousItems = (work: Work): KnownItem[] =>
    work.files.flatMap(({ entry }) => itemsById.get(knownFiles.get(entry.path)?.itemId ?? null) ?? []);
  const nodes = buildNodes(works, getPreviousItems, itemsById);

  const claimedIds = new Set<string>();
  function claimItems(getCandidates: (node: ItemNode) => KnownItem[]): ItemNode[] {
    for (const node of nodes) {
      node.known ??= getCandidates(node).find(({ id }) => !claimedIds.has(id));
      if (node.known) claimedIds.add((node.id = node.known.id));
    }
    return nodes.filter(({ known }) => !known);
  }

  // 1. Unchanged: the files' previous item has the same key.
  let unclaimed = claimItems(({ draft, previousItems }) =>
    [...previousItems].filter(({ naturalKey }) => naturalKey === draft.naturalKey),
  );
  const rowsWithKey = await selectItems(
    database,
    isFoundByAnyOf(
      items.naturalKey,
      unclaimed.map(({ draft }) => draft.naturalKey),
    ),
  );
  const itemsByKey = groupBy(
    rowsWithKey.filter((row) => row.libraryId === libraryId),
    ({ naturalKey }) => naturalKey,
  );
  const getItemsWithKey = ({ draft }: ItemNode): KnownItem[] => itemsByKey.get(draft.naturalKey) ?? [];

  // 2. Added version or child: a visible item has the same key.
  unclaimed = claimItems((node) =>
    getItemsWithKey(node).filter(({ kind, missing }) => isSharedKind(kind) && !missing),
  );
  const candidateIds = unclaimed.flatMap((node) =>
    [...node.previousItems, ...getItemsWithKey(node)].map(({ id }) => id),
  );
  const idsWithPresentFiles = await findItemsWithPresentFiles(
    database,
    candidateIds,
    files.map(({ id }) => id),
  );

  // 3. Renamed or retagged: no other file is left in the previous item.
  claimItems(({ previousItems }) => [...previousItems].filter(({ id }) => !idsWithPresentFiles.has(id)));
  // 4. Replacement: an item with the same key has no file left.
  claimItems((node) =>
    getItemsWithKey(node).filter(({ id, kind }) => isSharedKind(kind) || !idsWithPresentFiles.has(id)),
  );
  return nodes;
}
