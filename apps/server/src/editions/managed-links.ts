import type { EditionLink, EditionLinkRequest } from "@mantel/contract/editions";
import type { ItemKind } from "@mantel/contract/items";
import { and, eq, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Account } from "../accounts/accounts";
import { lockCatalog } from "../catalog/catalog-lock";
import { editionLinks } from "../catalog/edition-link-schema";
import { IS_ACTIVE_LINK } from "../catalog/edition-links";
import { items } from "../catalog/schema";
import { getVisibleItemRow } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { getOnlyRow } from "../database/queries";
import { HttpError } from "../http/errors";
import { isLinkOf, saveLink } from "./links";

export async function listLinks(database: Database, condition?: SQL): Promise<EditionLink[]> {
  const audiobooks = alias(items, "audiobooks");
  const rows = await database
    .select({ link: editionLinks, ebookTitle: items.title, audiobookTitle: audiobooks.title })
    .from(editionLinks)
    .innerJoin(items, eq(items.id, editionLinks.ebookId))
    .innerJoin(audiobooks, eq(audiobooks.id, editionLinks.audiobookId))
    .where(and(IS_ACTIVE_LINK, condition))
    .orderBy(items.sortTitle);
  return rows.map(({ link, ...titles }) => ({
    ...link,
    ...titles,
    linkMode: link.linkMode ?? "separate",
    hasManualPairs: link.manualPairs !== null,
    chapterPairs: link.alignment.spans,
  }));
}

async function assertKind(
  database: Database,
  account: Account,
  itemId: string,
  expectedKind: ItemKind,
): Promise<void> {
  const { kind } = await getVisibleItemRow(database, account, itemId);
  if (kind !== expectedKind) {
    throw new HttpError(
      400,
      "wrong_item_kind",
      `${expectedKind}Id must name an ${expectedKind}, received an item of kind ${kind}`,
    );
  }
}

async function applyLinkRequest(transaction: Database, request: EditionLinkRequest): Promise<void> {
  await lockCatalog(transaction);
  const [previousLink] = await transaction.select().from(editionLinks).where(isLinkOf(request));
  const manualPairs =
    request.chapterPairs === undefined ? (previousLink?.manualPairs ?? null) : request.chapterPairs;
  const { usesManualPairs } = await saveLink(transaction, { ...request, isAutomatic: false, manualPairs });
  if (request.chapterPairs && !usesManualPairs) {
    throw new HttpError(
      400,
      "invalid_chapter_pairs",
      "Each chapter pair must name existing chapters that come after those of the pair before it",
    );
  }
}

export async function linkEditions(
  database: Database,
  account: Account,
  request: EditionLinkRequest,
): Promise<EditionLink> {
  await assertKind(database, account, request.ebookId, "ebook");
  await assertKind(database, account, request.audiobookId, "audiobook");
  await database.transaction((transaction) => applyLinkRequest(transaction, request));
  return getOnlyRow(await listLinks(database, isLinkOf(request)));
}
