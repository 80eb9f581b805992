import { sql } from "drizzle-orm";
import { queueArtworkAnalysis } from "../artwork/analysis-job";
import { deleteUnusedArtwork } from "../artwork/cleanup";
import { queueSyncs } from "../connected-libraries/sync";
import type { ServerContext } from "../context";
import { updateEditionLinks } from "../editions/automatic-links";
import type { LibraryRow } from "../libraries/schema";
import { fulfilRequests } from "../requests/fulfilment";
import { lockCatalog } from "./store/catalog-lock";
import { updateDerivedFields, updateMissingItems } from "./store/derived-fields";
import { adoptReplacements } from "./store/survivors";
import { markLibraryChanged } from "../catalog/revision-cache";
import { queueStatisticsUpdate } from "../catalog/statistics";

type CompletionStep = (context: ServerContext, library: LibraryRow) => Promise<void>;

async function updateCatalog({ database }: ServerContext, library: LibraryRow): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    await markLibraryChanged(transaction, library.id);
    await adoptReplacements(transaction, library.id);
    const scope = sql`item.library_id = ${library.id}`;
    await updateMissingItems(transaction, scope);
    await updateDerivedFields(transaction, scope);
  });
}

/**
 * These run in order after a scan that changed the catalog has indexed its files, and before it is `completed`.
 * A crash repeats them, so each must be idempotent.
 */
export const COMPLETION_STEPS: CompletionStep[] = [
  updateCatalog,
  updateEditionLinks,
  ({ database }) => fulfilRequests(database),
  ({ database }, library) => queueSyncs(database, library.id),
  deleteUnusedArtwork,
  ({ database }) => queueArtworkAnalysis(database),
  ({ database }) => queueStatisticsUpdate(database),
];
