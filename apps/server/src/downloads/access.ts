import type { DownloadAccess } from "@mantel/contract/downloads";
import { sql } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import { isLibraryActive } from "../catalog/libraries";
import { items } from "../catalog/schema";
import { isItemAllowed, isItemVisible, resolveItemAlias } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";
import { parseId } from "../database/queries";
import { downloadedItems } from "./schema";

/** A removed library revokes nothing: its items are missing, as they are when its disk is. */
export async function listDownloadAccess(
  database: Database,
  account: Account,
  itemIds: string[],
): Promise<DownloadAccess> {
  const wasDownloaded = sql`exists (select from ${downloadedItems}
    where ${downloadedItems.accountId} = ${account.id} and ${downloadedItems.itemId} = ${items.id})`;
  const { rows } = await database.execute<{ access: DownloadAccess[number] }>(sql`
    select case
      when ${items.id} is null then 'missing'
      when ${isItemVisible(account)} then 'allowed'
      when ${isLibraryActive(items.libraryId)} and not ${isItemAllowed(account)} and ${wasDownloaded} then 'revoked'
      else 'missing'
    end as access
    from unnest(${sql.param(itemIds.map(parseId))}::uuid[]) with ordinality as given (id, position)
    left join ${items} on ${items.id} = ${resolveItemAlias(sql`given.id`)}
    order by given.position`);
  return rows.map(({ access }) => access);
}
