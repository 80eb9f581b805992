import { sql } from "drizzle-orm";
import { lockCatalog } from "../../catalog/catalog-lock";
import { updateDerivedFields, updateMissingItems } from "../../catalog/derived-fields";
import type { LibraryRow } from "../../catalog/library-schema";
import type { Database } from "../../database/connection";
import { adoptReplacements } from "./outdated-files";

/** Updates what depends on all files of `library`, once a scan has stored its last batch. */
export async function updateCatalog(database: Database, library: LibraryRow): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    await adoptReplacements(transaction, library.id);
    const scope = sql`item.library_id = ${library.id}`;
    await updateMissingItems(transaction, scope);
    await updateDerivedFields(transaction, scope);
  });
}
