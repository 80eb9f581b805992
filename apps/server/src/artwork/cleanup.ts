import { rm } from "node:fs/promises";
import { sql } from "drizzle-orm";
import { lockCatalog } from "../catalog/catalog-lock";
import type { ServerContext } from "../context";
import type { DiskCache } from "../disk-cache";
import { getCacheDirectory } from "./cache";

const IS_UNUSED = sql`not exists (
  select from (
    select unnest(array[artwork_id, backdrop_id, own_backdrop_id, scanned_metadata ->> 'artworkId']) as id from items
  ) as used where used.id = artwork.id
)`;

async function deleteRenditions(cache: DiskCache, rows: { id: string }[]): Promise<void> {
  for (const { id } of rows) await rm(getCacheDirectory(cache, id), { recursive: true, force: true });
}

/** Forgets scanned artwork that no item uses, with its renditions. Stored images stay, as a rescan can't rebuild them. */
export async function deleteUnusedArtwork({ database, cache }: ServerContext): Promise<void> {
  const { rows } = await database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    return transaction.execute<{ id: string }>(
      sql`delete from artwork where source ->> 'type' <> 'stored' and ${IS_UNUSED} returning id`,
    );
  });
  await deleteRenditions(cache, rows);
}

/** Deletes only the renditions of the stored images that no item uses. */
export async function deleteUnusedStoredRenditions({ database, cache }: ServerContext): Promise<void> {
  const { rows } = await database.execute<{ id: string }>(
    sql`select id from artwork where source ->> 'type' = 'stored' and ${IS_UNUSED}`,
  );
  await deleteRenditions(cache, rows);
}
