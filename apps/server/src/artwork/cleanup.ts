import { rm } from "node:fs/promises";
import { sql } from "drizzle-orm";
import { lockCatalog } from "../catalog/catalog-lock";
import type { ServerContext } from "../context";
import { getCacheDirectory } from "./cache";

/** Deletes scanned artwork that no item uses, with its renditions. Stored images stay, as a rescan can't rebuild them. */
export async function deleteUnusedArtwork({ database, settings }: ServerContext): Promise<void> {
  const { rows } = await database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    return transaction.execute<{ id: string }>(sql`
      delete from artwork where source ->> 'type' <> 'stored' and not exists (
        select from (
          select unnest(array[artwork_id, backdrop_id, own_backdrop_id, scanned_metadata ->> 'artworkId']) as id from items
        ) as used where used.id = artwork.id
      ) returning id`);
  });
  for (const { id } of rows) {
    await rm(getCacheDirectory(settings.dataDirectory, id), { recursive: true, force: true });
  }
}
