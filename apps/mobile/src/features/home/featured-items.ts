import type { Item } from "@mantel/contract/items";
import { isCompleted } from "../../items/item-text";
import { KINDS } from "../../items/kinds";

const FEATURED_ITEM_COUNT = 4;

/** The newest unfinished items that aren't in Continue. Items with a backdrop are preferred to covers. */
export function selectFeaturedItems(items: Item[], continueItems: Item[]): Item[] {
  const continueIds = new Set(continueItems.map(({ id }) => id));
  const candidates = items
    .filter((item) => KINDS[item.kind].activity !== "view" && !continueIds.has(item.id) && !isCompleted(item))
    .sort((first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt));
  const itemsWithBackdrop = candidates.filter(({ backdropUrl }) => backdropUrl);
  const featuredItems =
    itemsWithBackdrop.length > 0 ? itemsWithBackdrop : candidates.filter(({ artworkUrl }) => artworkUrl);
  return featuredItems.slice(0, FEATURED_ITEM_COUNT);
}
