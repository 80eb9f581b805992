import { sql } from "drizzle-orm";
import { accounts } from "../accounts/schema";
import { items } from "../catalog/schema";
import { isItemVisible } from "../catalog/viewer-policy";
import type { Database } from "../database/connection";

/**
 * Makes each approved request available, and links it, when its account may see an item of the same kind and
 * title. Case, accents and punctuation don't count, and the requested title may end with the item's year.
 * An available request whose item the account can't see is linked again by the same rule.
 */
export async function fulfilRequests(database: Database): Promise<void> {
  await database.execute(sql`
    with matches as (
      select distinct on (request.id) request.id as request_id, items.id as item_id
      from requests as request
      join ${accounts} on accounts.id = request.account_id
      join ${items} on items.kind = request.kind and ${isItemVisible(accounts)}
        and items.search_title in (request.search_title, regexp_replace(request.search_title, ' [0-9]{4}$', ''))
        and request.search_title in (items.search_title, items.search_title || ' ' || items.year)
        and (request.search_title <> '' or items.title = request.title)
      where request.status in ('approved', 'available')
        and not exists (select from ${items} where items.id = request.item_id and ${isItemVisible(accounts)})
      order by request.id, items.added_at desc
    )
    update requests set status = 'available', item_id = matches.item_id
    from matches where requests.id = matches.request_id and requests.status in ('approved', 'available')`);
}
