import { eq, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { parseId } from "../database/queries";
import { createNotFoundError } from "../http/errors";
import { lockCatalog } from "./catalog-lock";
import { updateDerivedFields } from "./derived-fields";
import { resolveItemColumns } from "./item-columns";
import { items, type EditableMetadata } from "./schema";

/** The item, its ancestors, and the descendants that can inherit from it or from them. */
async function listRelatedItemIds(database: Database, itemId: string): Promise<string[]> {
  const { rows } = await database.execute<{ id: string }>(sql`
    with recursive lineage as (
      select id, kind, parent_id from items where id = ${itemId}
      union all select parent.id, parent.kind, parent.parent_id from lineage join items as parent on parent.id = lineage.parent_id
    )
    select id from lineage
    union all select track.id from lineage join items as track on lineage.kind = 'album' and track.parent_id = lineage.id
    union all select part.id from lineage join items as part on part.series_id = lineage.id`);
  return rows.map(({ id }) => id);
}

/**
 * Changes an administrator's edits or a connected library's metadata, and applies the result without a rescan.
 * An absent field stays, an undefined one leaves the layer, and a null edit clears the field for viewers.
 * Null for `change` removes the whole layer. `artworkId` comes from `storeArtwork`.
 */
export async function updateMetadataLayer(
  database: Database,
  itemId: string,
  layerName: "edits" | "connectedMetadata",
  change: EditableMetadata | null,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    const [item] = await transaction
      .select()
      .from(items)
      .where(eq(items.id, parseId(itemId)));
    if (!item) throw createNotFoundError("item");
    const layer = { [layerName]: change && { ...item[layerName], ...change } };
    const resolved = resolveItemColumns({ ...item, ...layer });
    await transaction
      .update(items)
      .set({ ...layer, ...resolved, artworkId: resolved.ownArtworkId })
      .where(eq(items.id, item.id));
    const relatedIds = await listRelatedItemIds(transaction, item.id);
    await updateDerivedFields(transaction, sql`item.id = any(${sql.param(relatedIds)}::uuid[])`);
  });
}
