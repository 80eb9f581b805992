import { deriveSharedPosition } from "@mantel/contract/position-mapping";
import type { Position } from "@mantel/contract/progress";
import type { Account } from "../accounts/accounts";
import { findLink } from "../catalog/edition-links";
import type { ItemRow } from "../catalog/schema";
import { getAllowedItemRow } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import type { RecordKey } from "./schema";

export interface ResolvedRecord {
  item: ItemRow;
  key: RecordKey;
  /** For a shared pair, adds the other edition's position. */
  completePosition: (position: Position) => Position;
}

/** The one place that decides which record an item uses. Throws 404 unless `isItemAllowed`. */
export async function resolveRecordKey(
  database: Database,
  account: Account,
  itemId: string,
): Promise<ResolvedRecord> {
  const item = await getAllowedItemRow(database, account, itemId);
  const link = item.linkMode === "shared" ? await findLink(database, item.id) : undefined;
  if (!link)
    return {
      item,
      key: { accountId: account.id, itemId: item.id },
      completePosition: (position) => position,
    };

  const source = item.id === link.ebookId ? "ebook" : "audiobook";
  return {
    item,
    key: { accountId: account.id, itemId: link.audiobookId, copyItemId: link.ebookId },
    completePosition: (position) => deriveSharedPosition(link.alignment, position, source),
  };
}
