import { sql } from "drizzle-orm";
import { lockCatalog } from "../../catalog/catalog-lock";
import { updateDerivedFields, updateMissingItems } from "../../catalog/derived-fields";
import type { LibraryRow } from "../../catalog/library-schema";
import { mergeCopies } from "../identity/merge-copies";
import type { ItemPair } from "../identity/merge-items";
import type { ScannerContext } from "../scanner-context";

/** Updates what depends on all files of `library`, once a scan has stored its last batch. */
export async function updateCatalog(
  { database, itemMergeSteps }: ScannerContext,
  library: LibraryRow,
  contentCopies: ItemPair[],
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    const changedLibraryIds = await mergeCopies(transaction, library, contentCopies, itemMergeSteps);
    for (const libraryId of new Set([library.id, ...changedLibraryIds])) {
      const scope = sql`item.library_id = ${libraryId}`;
      await updateMissingItems(transaction, scope);
      await updateDerivedFields(transaction, scope);
    }
  });
}
