import { sql } from "drizzle-orm";
import type { Database } from "../database/connection";

/**
 * Makes each approved request available, and links it, when its account may see an item of the same kind and
 * title. Case, accents and punctuation don't count, and the requested title may end with the item's year.
 * An available request whose item is absent is linked again by the same rule.
 */
export async function fulfilRequests(database: Database): Promise<void> {
  await database.execute(sql`
    with matches as (
      select distinct on (request.id) request.id as request_id, item.id as item_id
      from requests as request
      join accounts as account on account.id = request.account_id
      join items as item on item.kind = request.kind and not item.missing
        and item.search_title in (request.search_title, regexp_replace(request.search_title, ' [0-9]{4}$', ''))
        and request.search_title in (item.search_title, item.search_title || ' ' || item.year)
        and (request.search_title <> '' or item.title = request.title)
        and (account.library_ids is null or item.library_id = any(account.library_ids))
      where request.status in ('approved', 'available')
        and not exists (select from items where id = request.item_id and not missing)
      order by request.id, item.added_at desc
    )
    update requests set status = 'available', item_id = matches.item_id
    from matches where requests.id = matches.request_id and requests.status in ('approved', 'available')`);
}
