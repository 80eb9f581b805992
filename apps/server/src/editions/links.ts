import type { ChapterPair, LinkMode } from "@mantel/contract/editions";
import { and, eq, inArray, or, type SQL } from "drizzle-orm";
import { lockCatalog } from "../catalog/catalog-lock";
import { editionLinks, type EditionPair } from "../catalog/edition-link-schema";
import { findLink, IS_ACTIVE_LINK } from "../catalog/edition-links";
import { items } from "../catalog/schema";
import type { Database } from "../database/connection";
import { alignEditions } from "./alignment";
import { mergeProgress } from "./merge-progress";
import { calculateSourceDigest } from "./source-digest";

export function isLinkOf({ ebookId, audiobookId }: EditionPair): SQL | undefined {
  return and(eq(editionLinks.ebookId, ebookId), eq(editionLinks.audiobookId, audiobookId));
}

export function isActiveLinkOf(itemIds: string[]): SQL | undefined {
  return and(
    IS_ACTIVE_LINK,
    or(inArray(editionLinks.ebookId, itemIds), inArray(editionLinks.audiobookId, itemIds)),
  );
}

export async function copyLinkToItems(
  transaction: Database,
  { ebookId, audiobookId, linkMode }: EditionPair & { linkMode: LinkMode | null },
): Promise<void> {
  await transaction
    .update(items)
    .set({ linkedEditionId: audiobookId, linkMode })
    .where(eq(items.id, ebookId));
  await transaction
    .update(items)
    .set({ linkedEditionId: ebookId, linkMode })
    .where(eq(items.id, audiobookId));
}

/** Each edition keeps its copy of the progress record, so nobody loses a position. */
export async function deactivateLinks(transaction: Database, itemIds: string[]): Promise<void> {
  await lockCatalog(transaction);
  const links = await transaction
    .update(editionLinks)
    .set({ linkMode: null })
    .where(isActiveLinkOf(itemIds))
    .returning({ ebookId: editionLinks.ebookId, audiobookId: editionLinks.audiobookId });
  const linkedIds = links.flatMap(({ ebookId, audiobookId }) => [ebookId, audiobookId]);
  await transaction
    .update(items)
    .set({ linkedEditionId: null, linkMode: null })
    .where(inArray(items.id, linkedIds));
}

export interface LinkSettings extends EditionPair {
  linkMode: LinkMode;
  isAutomatic: boolean;
  manualPairs: ChapterPair[] | null;
}

/** Aligns and links a pair, in place of any link that either edition has. Call it under `lockCatalog`. */
export async function saveLink(
  transaction: Database,
  settings: LinkSettings,
): Promise<{ usesManualPairs: boolean }> {
  const { ebookId, audiobookId, linkMode, isAutomatic, manualPairs } = settings;
  const previousLink = await findLink(transaction, ebookId);
  const wasShared = previousLink?.audiobookId === audiobookId && previousLink.linkMode === "shared";
  const { alignment, usesManualPairs } = await alignEditions(transaction, settings, manualPairs);

  await deactivateLinks(transaction, [ebookId, audiobookId]);
  const values = {
    linkMode,
    isAutomatic,
    manualPairs,
    alignment,
    sourceDigest: await calculateSourceDigest(transaction, settings),
  };
  await transaction
    .insert(editionLinks)
    .values({ ebookId, audiobookId, ...values })
    .onConflictDoUpdate({ target: [editionLinks.ebookId, editionLinks.audiobookId], set: values });
  await copyLinkToItems(transaction, settings);
  if (linkMode === "shared" && !wasShared) await mergeProgress(transaction, settings, alignment);
  return { usesManualPairs };
}
