import type { Account } from "../accounts/accounts";
import type { ItemRow } from "../catalog/schema";
import { getVisibleItemRow } from "../catalog/visibility";
import type { Database } from "../database/connection";

/** Identifies a progress record and its history. */
export interface RecordKey {
  accountId: string;
  itemId: string;
}

/** The one place that decides which record an item uses. Throws 404 unless the account may see the item. */
export async function resolveRecordKey(
  database: Database,
  account: Account,
  itemId: string,
): Promise<{ item: ItemRow; key: RecordKey }> {
  const item = await getVisibleItemRow(database, account, itemId);
  return { item, key: { accountId: account.id, itemId: item.id } };
}
