import type { ItemKind } from "@mantel/contract/items";
import type { ItemState } from "./item-states";

/** Two copies of such a work are two items. For every other kind, a natural key has one item in a library. */
export const SINGLE_COPY_KINDS: ItemKind[] = ["track", "audiobook", "ebook", "comic", "image"];

export function isSharedKind(kind: ItemKind): boolean {
  return !SINGLE_COPY_KINDS.includes(kind);
}

export interface Candidate {
  id: string;
  /** True if the item has the claim's natural key, in the claim's library. */
  hasSameKey: boolean;
  /** Without the batch's own files. */
  state: ItemState;
}

/** What a batch knows about one work, or one parent of works, that needs an item. */
export interface Claim {
  kind: ItemKind;
  isParent: boolean;
  /** True if the catalog knows the content as that of another work. */
  isOtherWork: boolean;
  /** The items that its files, or its descendants' files, belonged to. */
  previousItems: Candidate[];
  itemsWithKey: Candidate[];
}

const isAnchored = ({ state }: Candidate): boolean => state === "anchored";

/** In order of precedence. An item follows its files before it follows its natural key. */
const RULES: ((claim: Claim) => Candidate[])[] = [
  // Unchanged, or moved without a change of key.
  ({ kind, previousItems }) =>
    previousItems.filter((item) => item.hasSameKey && (isSharedKind(kind) || !isAnchored(item))),
  // Children that were added to a parent, or moved into it.
  ({ isParent, itemsWithKey }) => (isParent ? itemsWithKey.filter(isAnchored) : []),
  // Renamed, retagged or moved to another library.
  ({ previousItems }) => previousItems.filter((item) => !isAnchored(item)),
  // An added version.
  ({ kind, itemsWithKey }) => (isSharedKind(kind) ? itemsWithKey.filter(isAnchored) : []),
  // A replacement.
  ({ isOtherWork, itemsWithKey }) =>
    isOtherWork ? [] : itemsWithKey.filter(({ state }) => state === "vacant"),
];

/** The ID of the item that each of `claims` continues. An earlier claim wins a tie, and an absent one is new. */
export function claimItems(claims: Claim[]): Map<Claim, string> {
  const itemIds = new Map<Claim, string>();
  const claimedIds = new Set<string>();
  for (const listCandidates of RULES) {
    for (const claim of claims) {
      const item = itemIds.has(claim)
        ? undefined
        : listCandidates(claim).find(({ id }) => !claimedIds.has(id));
      if (!item) continue;
      itemIds.set(claim, item.id);
      claimedIds.add(item.id);
    }
  }
  return itemIds;
}
