import { sql } from "drizzle-orm";
import type { Database } from "../database/connection";

/**
 * Serializes the transactions that write many items. Files are read in parallel, but two batches of one artist
 * must not both create it, and bulk updates in different row orders would deadlock.
 */
export async function lockCatalog(transaction: Database): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('mantel.catalog'))`);
}
