import { editionLinks } from "../catalog/edition-link-schema";
import { moveReferences, type ItemMerge } from "../catalog/item-merge";
import type { Database } from "../database/connection";
import { copyLinkToItems, deactivateLinks, isActiveLinkOf } from "./links";
import { mergeDivergentProgress } from "./merge-progress";

/** An `ItemMergeStep`. If both items have a link, that of the kept item stays. */
export async function mergeEditionLinks(transaction: Database, merges: ItemMerge[]): Promise<void> {
  const { ebookId, audiobookId } = editionLinks;
  const keptIds = merges.map(({ keptId }) => keptId);
  const keptLinks = await transaction.select().from(editionLinks).where(isActiveLinkOf(keptIds));
  const linkedIds = new Set(keptLinks.flatMap((link) => [link.ebookId, link.audiobookId]));
  const listRemovedIds = (someMerges: ItemMerge[]): string[] => someMerges.map(({ removedId }) => removedId);
  await deactivateLinks(transaction, listRemovedIds(merges.filter(({ keptId }) => linkedIds.has(keptId))));
  await moveReferences(transaction, merges, ebookId, [audiobookId]);
  await moveReferences(transaction, merges, audiobookId, [ebookId]);
  // A link stays behind if an administrator has unlinked the kept item from the same edition.
  await deactivateLinks(transaction, listRemovedIds(merges));

  for (const link of await transaction.select().from(editionLinks).where(isActiveLinkOf(keptIds))) {
    await copyLinkToItems(transaction, link);
    if (link.linkMode === "shared") await mergeDivergentProgress(transaction, link, link.alignment);
  }
}
