import type { ConnectedDatabase } from "@mantel/server/database/connection";
import { DEMO_LIBRARY_DIRECTORY } from "../paths";

/**
 * One scan adds every item at the same moment, and no route changes that. This dates each demo item,
 * and its ancestors, by its newest file, which gives "Recently added" the order of the demo catalog.
 */
export async function backdateItems(database: ConnectedDatabase): Promise<void> {
  await database.$client.query(
    `with recursive file_times (item_id, modified_at_ms) as (
       select item_id, modified_at_ms from media_files where starts_with(root_path, $1)
       union
       select parent_id, modified_at_ms from file_times join items on id = item_id
     )
     update items set added_at = to_timestamp(newest_ms / 1000.0)
     from (select item_id, max(modified_at_ms) as newest_ms from file_times group by item_id) as newest_times
     where id = item_id`,
    [DEMO_LIBRARY_DIRECTORY],
  );
}
